import { useEffect, useEffectEvent } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useMarkupEditor } from '@/context/markup-editor-context';
import type { EditorState } from '@/lib/markup/editor-state';

/**
 * Follows the editor's state without rendering. When `selector` returns undefined the last value stays, so a
 * finished gesture remains on screen until the committed layer replaces it.
 */
export function useEditorSharedValue<Value>(
  selector: (state: EditorState) => Value | undefined,
  initialValue: Value,
): SharedValue<Value> {
  const { store } = useMarkupEditor();
  const sharedValue = useSharedValue(initialValue);
  const updateValue = useEffectEvent((state: EditorState) => {
    const value = selector(state);
    if (value !== undefined) sharedValue.set(value);
  });

  useEffect(() => {
    updateValue(store.state.getState());
    return store.state.subscribe((state) => updateValue(state));
  }, [store]);

  return sharedValue;
}

import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useMarkupEditor } from '@/context/markup-editor-context';
import type { DrawingState } from '@/lib/markup/tools/tool';

import { getLineProps } from './annotation-graphic';
import { useEditorState } from './use-editor';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The pen or highlighter stroke under the pointer. */
export function LiveStroke(): ReactElement | null {
  const stroke = useEditorState(({ toolState }) =>
    toolState.status === 'drawing' ? toolState.stroke : undefined,
  );
  return stroke ? <StrokePath key={stroke.id} stroke={stroke} /> : null;
}

/** Its path data is an animated prop, so that a pointer move causes no React render. */
function StrokePath({ stroke }: Pick<DrawingState, 'stroke'>): ReactElement {
  const { store } = useMarkupEditor();
  const path = useSharedValue('');
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));

  useEffect(() => {
    function updatePath(): void {
      const { toolState } = store.state.getState();
      if (toolState.status === 'drawing' && toolState.stroke === stroke) path.set(toolState.path);
    }
    updatePath();
    return store.state.subscribe(updatePath);
  }, [store, stroke, path]);

  return <AnimatedPath {...getLineProps(stroke)} animatedProps={animatedProps} />;
}

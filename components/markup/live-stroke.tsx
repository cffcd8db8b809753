import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import type { DrawingState } from '@/lib/markup/tools/tool';

import { getLineStyle } from './annotation-graphic';
import { useEditorState } from './use-editor';
import { useEditorSharedValue } from './use-editor-shared-value';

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
  const path = useEditorSharedValue(
    ({ toolState }) =>
      toolState.status === 'drawing' && toolState.stroke === stroke ? toolState.path : undefined,
    '',
  );
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  // The path inherits its style, so that each update has fewer props to apply.
  return (
    <G {...getLineStyle(stroke)}>
      <AnimatedPath stroke={stroke.color} animatedProps={animatedProps} />
    </G>
  );
}

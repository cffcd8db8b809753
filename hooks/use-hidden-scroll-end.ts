import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface HiddenScrollEnd {
  /** False until the scroll view has a layout. */
  isEndHidden: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onContentSizeChange' | 'onLayout' | 'onScroll'>;
}

/** Whether more than `tolerance` points of a scroll view's content are below its visible area. */
export function useHiddenScrollEnd(tolerance: number): HiddenScrollEnd {
  const metricsRef = useRef({ viewHeight: Infinity, contentHeight: 0, offset: 0 });
  const [isEndHidden, setIsEndHidden] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewHeight, contentHeight, offset } = metricsRef.current;
    setIsEndHidden(contentHeight - offset - viewHeight > tolerance);
  }

  return {
    isEndHidden,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}

import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { clamp } from '@/lib/geometry/points';

import { Icon } from './icon';

/** Rounding and padding can hide this much without hiding any of a tab. */
const OVERFLOW_TOLERANCE = 4;
const CHEVRON_SIZE = 18;

interface TabScrollViewProps extends PropsWithChildren {
  tabCount: number;
  selectedIndex: number;
  style?: StyleProp<ViewStyle>;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** A tab list on a surface. Where it overflows, it scrolls to the selected tab and marks each hidden end. */
export function TabScrollView({
  tabCount,
  selectedIndex,
  style,
  contentContainerStyle,
  children,
}: TabScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const maxOffset = viewWidth > 0 ? contentWidth - viewWidth : 0;

  const revealSelectedTab = useEffectEvent(() => {
    // Tabs differ in width, so half a tab more is revealed on each side.
    const tabWidth = contentWidth / tabCount;
    const x = clamp(offset, (selectedIndex + 1.5) * tabWidth - viewWidth, (selectedIndex - 0.5) * tabWidth);
    scrollViewRef.current?.scrollTo({ x: clamp(x, 0, maxOffset) });
  });

  useEffect(() => {
    if (maxOffset > OVERFLOW_TOLERANCE) revealSelectedTab();
  }, [selectedIndex, maxOffset]);

  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      >
        {children}
      </ScrollView>
      {Math.min(offset, maxOffset) > OVERFLOW_TOLERANCE && <OverflowChevron edge="left" />}
      {maxOffset - offset > OVERFLOW_TOLERANCE && <OverflowChevron edge="right" />}
    </View>
  );
}

function OverflowChevron({ edge }: { edge: 'left' | 'right' }): ReactElement {
  const { surface } = useColors();
  return (
    <View
      style={[styles.chevron, { [edge]: 0, backgroundColor: surface, boxShadow: `0 0 10px 8px ${surface}` }]}
    >
      <Icon name={`chevron-${edge}`} size={CHEVRON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flexGrow: 1 },
  chevron: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppBar } from '@/components/ui/app-bar';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { BottomBar } from '@/components/ui/screen-footer';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useDisabledSwipeBack } from '@/hooks/use-disabled-swipe-back';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { OpenedSource } from '@/lib/documents/open-source-file';
import { formatCount } from '@/lib/format/format-count';
import { clamp } from '@/lib/geometry/points';

import { PageGrid } from './page-grid';
import { SourcePageViewport } from './source-page-viewport';

interface PageViewerProps {
  title: string;
  /** Shown for a file of one page. */
  subtitle: string;
  source: OpenedSource;
  markedPageIndexes?: readonly number[];
  /** The main button, which should be compact. */
  renderAction: (pageIndex: number) => ReactNode;
  sheets?: ReactNode;
}

/** One page at a time, with a grid of all of them. */
export function PageViewer({
  title,
  subtitle,
  source,
  markedPageIndexes = [],
  renderAction,
  sheets,
}: PageViewerProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const [isGridOpen, setIsGridOpen] = useState(false);
  // On a phone in landscape the controls move to the app bar, which leaves the height to the page.
  const { width, height } = useWindowDimensions();
  const isPhoneLandscape = useIsShortWindow() && width > height;
  useDisabledSwipeBack();
  useAndroidBackButton(isGridOpen, () => setIsGridOpen(false));

  const { pageCount } = source;
  const hasSeveralPages = pageCount > 1;
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  const turnPage = (step: number): void => setPageIndex((index) => clamp(index + step, 0, pageCount - 1));

  if (isGridOpen) {
    return (
      <Screen isFullWidth>
        <AppBar
          title={title}
          subtitle={formatCount(pageCount, 'page')}
          navigationType="close"
          onNavigate={() => setIsGridOpen(false)}
        />
        <PageGrid
          source={source}
          currentPageIndex={pageIndex}
          markedPageIndexes={markedPageIndexes}
          onSelect={(selectedIndex) => {
            setPageIndex(selectedIndex);
            setIsGridOpen(false);
          }}
        />
      </Screen>
    );
  }

  const buttonBackground = isPhoneLandscape ? 'surface' : 'surfaceVariant';
  const controls = (
    <>
      {hasSeveralPages && (
        <>
          <RoundButton
            icon="arrow-left"
            accessibilityLabel="Previous page"
            background={buttonBackground}
            isDisabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          <RoundButton
            icon="arrow-right"
            accessibilityLabel="Next page"
            background={buttonBackground}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => turnPage(1)}
          />
        </>
      )}
      <View style={!isPhoneLandscape && styles.action}>{renderAction(pageIndex)}</View>
    </>
  );
  const bottomBar = (
    <BottomBar>
      <View style={styles.controls}>{controls}</View>
    </BottomBar>
  );

  return (
    <Screen isFullWidth footer={!isPhoneLandscape && bottomBar}>
      <AppBar title={title} subtitle={hasSeveralPages ? pageLabel : subtitle}>
        {hasSeveralPages && (
          <RoundButton
            icon="view-grid-outline"
            accessibilityLabel="All pages"
            onPress={() => setIsGridOpen(true)}
          />
        )}
        {isPhoneLandscape && controls}
      </AppBar>
      <View style={[styles.page, !isPhoneLandscape && styles.pageUnderBar]}>
        <SourcePageViewport
          key={pageIndex}
          source={source}
          pageIndex={pageIndex}
          label={hasSeveralPages ? `${title}, ${pageLabel}` : title}
          bottomInset={isPhoneLandscape ? 0 : RADIUS.bottomBar}
          onSwipe={(direction) => turnPage(direction === 'next' ? 1 : -1)}
        />
      </View>
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  pageUnderBar: { marginBottom: -RADIUS.bottomBar },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.md,
  },
  action: { flex: 1 },
});

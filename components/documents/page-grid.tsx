import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useBottomPadding } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { PAGE_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import { useFileCleanup } from '@/hooks/use-file-cleanup';
import type { OpenedSource } from '@/lib/documents/open-source-file';
import {
  createPageImageQueue,
  requestPageThumbnail,
  type PageImageQueue,
} from '@/lib/documents/request-page-image';
import type { PageImage } from '@/lib/documents/source-page';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;

interface PageGridProps {
  source: OpenedSource;
  /** The page that the grid opens at and outlines. */
  currentPageIndex?: number;
  markedPageIndexes: readonly number[];
  onSelect: (pageIndex: number) => void;
}

/** Thumbnails are rendered as their cells appear, and deleted when the grid closes. */
export function PageGrid({
  source,
  currentPageIndex,
  markedPageIndexes,
  onSelect,
}: PageGridProps): ReactElement {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const paddingBottom = useBottomPadding();
  const [queue] = useState(createPageImageQueue);
  const [thumbnails, setThumbnails] = useState<Record<number, PageImage>>({});
  useFileCleanup(Object.values(thumbnails));
  const pageIndexes = Array.from({ length: source.pageCount }, (_, pageIndex) => pageIndex);

  return (
    <FlashList
      data={pageIndexes}
      numColumns={columnCount}
      initialScrollIndex={currentPageIndex}
      keyExtractor={String}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom }}
      renderItem={({ index }) => (
        <PageCell
          source={source}
          pageIndex={index}
          queue={queue}
          thumbnail={thumbnails[index]}
          isCurrent={index === currentPageIndex}
          isMarked={markedPageIndexes.includes(index)}
          onRender={(image) => setThumbnails((previous) => ({ ...previous, [index]: image }))}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

interface PageCellProps {
  source: OpenedSource;
  pageIndex: number;
  queue: PageImageQueue;
  thumbnail: PageImage | undefined;
  isCurrent: boolean;
  isMarked: boolean;
  onRender: (image: PageImage) => void;
  onPress: () => void;
}

function PageCell({
  source,
  pageIndex,
  queue,
  thumbnail,
  isCurrent,
  isMarked,
  onRender,
  onPress,
}: PageCellProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const [failedPageIndex, setFailedPageIndex] = useState<number>();
  const storeThumbnail = useEffectEvent(onRender);

  useEffect(() => {
    if (thumbnail) return;
    return requestPageThumbnail(services, queue, {
      source,
      pageIndex,
      onRender: (image) => storeThumbnail(image),
      onError: () => setFailedPageIndex(pageIndex),
    });
  }, [services, queue, source, pageIndex, thumbnail]);

  const label = `Page ${pageIndex + 1}`;
  // A page's own size arrives with its thumbnail.
  const { width, height } = thumbnail?.rect ?? source.firstPage.size;
  const toPercentage = (side: number): `${number}%` => `${(100 * side) / Math.max(width, height)}%`;
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={isMarked ? `${label}, marked up` : label}
        aria-selected={isCurrent}
        onPress={() => onPress()}
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: isCurrent ? colors.primary : colors.surface },
        ]}
      >
        <View style={styles.square}>
          <View
            style={[
              styles.page,
              {
                width: toPercentage(width),
                height: toPercentage(height),
                borderColor: colors.surfaceVariant,
              },
            ]}
          >
            {thumbnail && (
              <Image
                source={{ uri: thumbnail.uri }}
                recyclingKey={thumbnail.uri}
                cachePolicy="none"
                contentFit="fill"
                accessible={false}
                style={StyleSheet.absoluteFill}
              />
            )}
            {!thumbnail && failedPageIndex === pageIndex && <Icon name="image-off-outline" color="outline" />}
          </View>
        </View>
        <View style={styles.caption}>
          <Typography variant="secondary" weight="semibold" isTabular>
            {label}
          </Typography>
          {isMarked && <Badge label="Marked" tone="primary" />}
        </View>
      </Touchable>
    </View>
  );
}

const CELL_PADDING = 6;

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CELL_PADDING },
  card: { flex: 1, gap: SPACING.xs, padding: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.card },
  square: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  page: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, backgroundColor: PAGE_COLOR },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
    paddingLeft: 2,
  },
});

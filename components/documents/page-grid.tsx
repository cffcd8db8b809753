import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useBottomPadding } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useFileCleanup } from '@/components/viewport/use-page-images';
import { MAX_THUMBNAIL_SIDE_PX } from '@/constants/limits';
import { PAGE_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import {
  createPageImageQueue,
  requestPageImage,
  type PageImageQueue,
} from '@/lib/documents/request-page-image';
import { getPageRect, getPixelDensity, type PageImage, type SourcePage } from '@/lib/documents/source-page';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;

interface PageGridProps {
  pages: readonly SourcePage[];
  /** The page that the grid opens at and outlines. */
  currentPageIndex?: number;
  markedPageIndexes: readonly number[];
  onSelect: (pageIndex: number) => void;
}

/** Thumbnails are rendered as their cells appear, and deleted when the grid closes. */
export function PageGrid({
  pages,
  currentPageIndex,
  markedPageIndexes,
  onSelect,
}: PageGridProps): ReactElement {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const paddingBottom = useBottomPadding();
  const [queue] = useState(createPageImageQueue);
  const [thumbnails, setThumbnails] = useState<Record<number, PageImage>>({});
  useFileCleanup(Object.values(thumbnails));

  return (
    <FlashList
      data={pages}
      numColumns={columnCount}
      initialScrollIndex={currentPageIndex}
      keyExtractor={({ pageIndex }) => String(pageIndex)}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom }}
      renderItem={({ item: page, index }) => (
        <PageCell
          page={page}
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
  page: SourcePage;
  queue: PageImageQueue;
  thumbnail: PageImage | undefined;
  isCurrent: boolean;
  isMarked: boolean;
  onRender: (image: PageImage) => void;
  onPress: () => void;
}

function PageCell({
  page,
  queue,
  thumbnail,
  isCurrent,
  isMarked,
  onRender,
  onPress,
}: PageCellProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const [failedPage, setFailedPage] = useState<SourcePage>();
  const storeThumbnail = useEffectEvent(onRender);

  useEffect(() => {
    if (thumbnail) return;
    return requestPageImage(services, queue, {
      page,
      rect: getPageRect(page),
      pixelDensity: getPixelDensity(page.size, MAX_THUMBNAIL_SIDE_PX),
      onRender: (image) => storeThumbnail(image),
      onError: () => setFailedPage(page),
    });
  }, [services, queue, page, thumbnail]);

  const label = `Page ${page.pageIndex + 1}`;
  const { width, height } = page.size;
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
            {!thumbnail && failedPage === page && <Icon name="image-off-outline" color="outline" />}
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

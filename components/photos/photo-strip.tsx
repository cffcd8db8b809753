import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { StoredImage } from '@/components/ui/stored-image';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format/format-count';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

const ITEM_SIZE = 64;
const RING_WIDTH = 2;

interface PhotoStripProps {
  photos: readonly PhotoCapture[];
  selectedId: string;
  onSelect: (photoId: string) => void;
}

/** The thumbnails of the photos added on this visit, with their count. */
export function PhotoStrip({ photos, selectedId, onSelect }: PhotoStripProps): ReactElement {
  const colors = useColors();
  const listRef = useRef<FlatList<PhotoCapture>>(null);
  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        style={styles.list}
        data={photos}
        extraData={selectedId}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        getItemLayout={(_photos, index) => ({ index, length: ITEM_SIZE, offset: index * ITEM_SIZE })}
        onContentSizeChange={() => {
          if (photos.at(-1)?.id === selectedId) listRef.current?.scrollToEnd();
        }}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            aria-selected={item.id === selectedId}
            onPress={() => {
              playHaptic('selection');
              onSelect(item.id);
            }}
            style={[styles.item, item.id === selectedId && { borderColor: colors.onPrimaryContainer }]}
          >
            <StoredImage path={item.thumbnailUri} style={styles.thumbnail} />
          </Touchable>
        )}
      />
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {formatCount(photos.length, 'photo')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  list: { flex: 1 },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 1,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail + RING_WIDTH + 1,
  },
  thumbnail: { flex: 1, borderRadius: RADIUS.thumbnail },
});

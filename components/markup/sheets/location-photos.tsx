import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardColor } from '@/components/ui/card';
import { StoredImage } from '@/components/ui/stored-image';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { RADIUS } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { formatCount } from '@/lib/format/format-count';

const TILE_COUNT = 4;

/** The latest photos of a work item, newest first. */
export function LocationPhotos({ workItemId }: { workItemId: string }): ReactElement | null {
  const { job, captures } = useJobRecord();
  const router = useRouter();
  const backgroundColor = useCardColor();
  const photos = captures
    .filter((capture) => capture.type === 'photo')
    .filter((photo) => photo.workItemId === workItemId)
    .reverse();
  if (photos.length === 0) return null;
  const overflowCount = photos.length > TILE_COUNT ? photos.length - TILE_COUNT + 1 : 0;

  return (
    <View style={styles.row}>
      {Array.from({ length: TILE_COUNT }, (_, index) => {
        const photo = photos[index];
        if (!photo) return <View key={index} style={styles.tile} />;
        const isOverflowTile = overflowCount > 0 && index === TILE_COUNT - 1;
        return (
          <Touchable
            key={photo.id}
            aria-label={
              isOverflowTile
                ? formatCount(overflowCount, 'more photo')
                : (photo.caption ?? `Photo ${index + 1} of ${photos.length}`)
            }
            onPress={() =>
              router.navigate({
                pathname: '/jobs/[jobId]/photo/[captureId]',
                params: { jobId: job.id, captureId: photo.id },
              })
            }
            style={[styles.tile, { backgroundColor }]}
          >
            {isOverflowTile ? (
              <Typography weight="bold">+{overflowCount}</Typography>
            ) : (
              <StoredImage path={photo.thumbnailUri} style={StyleSheet.absoluteFill} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
});

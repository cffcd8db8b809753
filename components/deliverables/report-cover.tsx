import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { DURATION_MS, FLOATING_SHADOW, INK_COLORS, PAGE_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import { clamp } from '@/lib/geometry/points';
import { getPaperSize } from '@/lib/report/page-layout';

import type { CoverImage } from './use-cover-image';

/** The app bar, the texts, the file card and the buttons around the cover. */
const OTHER_CONTENT_HEIGHT = 430;
const MIN_COVER_HEIGHT = 150;
const MAX_COVER_WINDOW_FRACTION = 0.4;
const CHECK_SIZE = 56;

/** The report's first page as a sheet of paper, with a check mark while the job is Delivered. */
export function ReportCover({ cover, hasCheck }: { cover: CoverImage; hasCheck: boolean }): ReactElement {
  const colors = useColors();
  const { appInfo } = useServices();
  const windowHeight = useWindowDimensions().height;
  const height = clamp(
    windowHeight - OTHER_CONTENT_HEIGHT,
    MIN_COVER_HEIGHT,
    windowHeight * MAX_COVER_WINDOW_FRACTION,
  );
  const pageSize = cover.status === 'ready' ? cover.image : getPaperSize(appInfo.regionCode);
  return (
    <View style={[styles.page, { height, width: (height * pageSize.width) / pageSize.height }]}>
      {cover.status === 'ready' && (
        <Image
          source={{ uri: cover.image.uri }}
          cachePolicy="none"
          accessible
          accessibilityLabel="First page of the PDF"
          style={StyleSheet.absoluteFill}
        />
      )}
      {cover.status === 'loading' && <Spinner color="primary" accessibilityLabel="Opening the PDF" />}
      {cover.status === 'failed' && <Icon name="file-pdf-box" color="primary" size={CHECK_SIZE} />}
      {hasCheck && (
        <Animated.View
          entering={ZoomIn.duration(DURATION_MS.long)}
          style={[styles.check, { borderColor: colors.background }]}
        >
          <Icon name="check-bold" color="onPrimary" size={CHECK_SIZE / 2} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    backgroundColor: PAGE_COLOR,
    boxShadow: FLOATING_SHADOW,
  },
  check: {
    position: 'absolute',
    right: -SPACING.lg,
    bottom: -SPACING.lg,
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.round,
    backgroundColor: INK_COLORS.green,
  },
});

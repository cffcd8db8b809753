import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { LightThemeScope } from '@/components/ui/paper-theme';
import { Spinner } from '@/components/ui/spinner';
import {
  DURATION_MS,
  FLOATING_SHADOW,
  INK_COLORS,
  PAGE_COLOR,
  RADIUS,
  SPACING,
  type ColorName,
} from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useColors } from '@/hooks/use-colors';
import type { DeliverableState } from '@/lib/deliverables/deliverable-labels';
import { clamp } from '@/lib/geometry/points';
import { getPaperSize } from '@/lib/report/page-layout';

import type { CoverImage } from './use-cover-image';

/** The app bar and the buttons around the cover. */
const CONTROLS_HEIGHT = 240;
/** The texts and the file card under the cover, at a font scale of 1. */
const TEXTS_HEIGHT = 190;
const MIN_COVER_HEIGHT = 150;
const MAX_COVER_WINDOW_FRACTION = 0.4;
const BADGE_SIZE = 56;

interface Badge {
  icon: IconName;
  iconColor: ColorName;
  backgroundColor: string;
}

const BADGES: Partial<Record<DeliverableState, Badge>> = {
  current: { icon: 'check-bold', iconColor: 'onPrimary', backgroundColor: INK_COLORS.green },
  outdated: { icon: 'exclamation-thick', iconColor: 'onSurface', backgroundColor: INK_COLORS.amber },
};

/** The report's first page as a sheet of paper, with a badge for its `state`. */
export function ReportCover({ cover, state }: { cover: CoverImage; state: DeliverableState }): ReactElement {
  const colors = useColors();
  const { appInfo } = useServices();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = clamp(
    windowHeight - CONTROLS_HEIGHT - TEXTS_HEIGHT * fontScale,
    MIN_COVER_HEIGHT,
    windowHeight * MAX_COVER_WINDOW_FRACTION,
  );
  const pageSize = cover.status === 'ready' ? cover.image : getPaperSize(appInfo.regionCode);
  const badge = BADGES[state];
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
      {cover.status === 'failed' && <Icon name="file-pdf-box" color="primary" size={BADGE_SIZE} />}
      {badge && (
        <Animated.View
          entering={ZoomIn.duration(DURATION_MS.long)}
          style={[styles.badge, { borderColor: colors.background, backgroundColor: badge.backgroundColor }]}
        >
          <LightThemeScope>
            <Icon name={badge.icon} color={badge.iconColor} size={BADGE_SIZE / 2} />
          </LightThemeScope>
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
  badge: {
    position: 'absolute',
    right: -SPACING.lg,
    bottom: -SPACING.lg,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.round,
  },
});

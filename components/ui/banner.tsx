import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Icon, type IconName } from './icon';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface BannerProps {
  title: string;
  message?: string;
  maxMessageLineCount?: number;
  /** Defaults to the limit for content. A banner that does not scroll away takes the limit for bars. */
  maxFontScale?: number;
  tone?: Tone;
  icon?: IconName;
  /** Makes the banner a button, with a chevron. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  maxMessageLineCount,
  maxFontScale = MAX_FONT_SCALE.content,
  tone = 'warning',
  icon = 'alert-circle-outline',
  onPress,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.texts}>
        <Typography
          variant="secondary"
          weight="semibold"
          color={foreground}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Typography>
        {message !== undefined && (
          <Typography
            variant="secondary"
            color={foreground}
            numberOfLines={maxMessageLineCount}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.message}
          >
            {message}
          </Typography>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
  message: { fontSize: 13, lineHeight: 18 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { DarkThemeScope } from '@/components/ui/paper-theme';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { formatInteger } from '@/lib/format/format-count';

const ZOOM_STEP = 2;
const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface FitButtonProps {
  /** 1 when the page is fitted. */
  zoomRatio: number;
  onFit: () => void;
  onZoom: (factor: number) => void;
}

export function FitButton({ zoomRatio, onFit, onZoom }: FitButtonProps): ReactElement {
  const percentage = `${formatInteger(Math.round(zoomRatio * 100))}%`;
  return (
    <DarkThemeScope>
      <Touchable
        aria-label={`Fit to screen, zoom ${percentage}`}
        accessibilityActions={ZOOM_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onZoom(nativeEvent.actionName === 'zoomIn' ? ZOOM_STEP : 1 / ZOOM_STEP)
        }
        onPress={() => onFit()}
        style={styles.button}
      >
        <Icon name="fit-to-screen-outline" size={18} />
        <Typography
          variant="secondary"
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {percentage}
        </Typography>
      </Touchable>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_COLORS.outlineVariant,
    backgroundColor: DARK_COLORS.surfaceVariant,
  },
});

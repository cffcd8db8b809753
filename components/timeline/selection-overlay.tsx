import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getCaptureDescription } from '@/lib/captures/capture-labels';
import type { Capture } from '@/lib/storage/schemas/capture';

import type { TimelineInteraction } from './timeline-interaction';

export const CHECK_SIZE = 24;

export function SelectionCheck({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.check,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.onPrimary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {isSelected && <Icon name="check-bold" color="onPrimary" size={14} />}
    </View>
  );
}

interface SelectionOverlayProps {
  capture: Capture;
  interaction: TimelineInteraction | undefined;
}

/** In selection mode, covers its parent with the capture's checkbox. */
export function SelectionOverlay({ capture, interaction }: SelectionOverlayProps): ReactElement | null {
  const colors = useColors();
  if (!interaction?.selectedIds) return null;
  const isSelected = interaction.selectedIds.has(capture.id);
  return (
    <Touchable
      role="checkbox"
      aria-label={getCaptureDescription(capture)}
      aria-checked={isSelected}
      onPress={() => interaction.toggleSelection([capture])}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { borderColor: isSelected ? colors.primary : 'transparent' },
      ]}
    >
      <SelectionCheck isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', padding: SPACING.xs, borderWidth: 2.5, borderRadius: RADIUS.thumbnail },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getCaptureDescription } from '@/lib/captures/capture-labels';
import type { Capture } from '@/lib/storage/schemas/capture';

import { useTimeLabelScale } from './time-label';
import type { TimelineInteraction } from './timeline-interaction';

const CHECK_SIZE = 22;
/** At a font scale of 1. The check takes the position of the note's menu icon, so that selecting moves no text. */
const NOTE_CHECK_TOP = 38;

interface SelectionCheckProps {
  isSelected: boolean;
  /** A white ring on a tint, which shows on any photo. */
  isOnPhoto?: boolean;
}

export function SelectionCheck({ isSelected, isOnPhoto = false }: SelectionCheckProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.check,
        { borderColor: isSelected ? colors.primary : colors.outline },
        isOnPhoto && { backgroundColor: colors.backdrop, borderColor: colors.onPrimary },
        isSelected && { backgroundColor: colors.primary },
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
  const noteCheckTop = NOTE_CHECK_TOP * useTimeLabelScale();
  if (!interaction?.selectedIds) return null;
  const isSelected = interaction.selectedIds.has(capture.id);
  const isOnImage = capture.type === 'photo' || capture.type === 'markup';
  const isOnPhoto = capture.type === 'markup' ? capture.source.type === 'image' : capture.type === 'photo';
  return (
    <Touchable
      role="checkbox"
      aria-label={getCaptureDescription(capture)}
      aria-checked={isSelected}
      onPress={() => interaction.toggleSelection([capture])}
      style={[
        StyleSheet.absoluteFill,
        isOnImage ? styles.imageOverlay : [styles.noteOverlay, { paddingTop: noteCheckTop }],
        { borderColor: isSelected ? colors.primary : 'transparent' },
      ]}
    >
      <SelectionCheck isSelected={isSelected} isOnPhoto={isOnPhoto} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  noteOverlay: { paddingLeft: SPACING.md },
  imageOverlay: {
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderWidth: 2.5,
    borderRadius: RADIUS.thumbnail,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DeviceIcon } from '@/components/markup/device-symbol';
import { useEditorAction, useEditorState, useOtherLocations } from '@/components/markup/use-editor';
import { playHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { DEVICE_SYMBOLS } from '@/lib/markup/device-symbols';
import { selectDeviceType } from '@/lib/markup/editor-actions';
import { getContent } from '@/lib/markup/editor-state';
import { getNextDeviceLabel } from '@/lib/markup/numbering';
import type { DeviceType } from '@/lib/storage/schemas/markup';

import { OptionButton } from './style-options';

const COMMON_DEVICE_TYPES: DeviceType[] = ['data_drop', 'fixed_camera', 'access_point'];
/** The window widths from which the row has room for a first, a second and a third device type. */
const MIN_WINDOW_WIDTHS = [0, 340, 385];

export function DeviceOptions({ onOpenPicker }: { onOpenPicker: () => void }): ReactElement {
  const activeType = useEditorState((state) => state.deviceType);
  const annotations = useEditorState((state) => getContent(state).annotations);
  const nextLabel = getNextDeviceLabel(activeType, annotations, useOtherLocations());
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const typeCount = isLargeText ? 1 : MIN_WINDOW_WIDTHS.filter((minWidth) => width >= minWidth).length;
  const [recentTypes, setRecentTypes] = useState(() => {
    const usedTypes = annotations.flatMap((annotation) =>
      annotation.type === 'device' ? annotation.deviceType : [],
    );
    return [...new Set([...usedTypes.reverse(), ...COMMON_DEVICE_TYPES])];
  });
  const shownTypes = recentTypes.slice(0, typeCount);
  if (!shownTypes.includes(activeType)) setRecentTypes([...new Set([activeType, ...recentTypes])]);

  return (
    <>
      <View style={styles.types}>
        {shownTypes.map((deviceType) => (
          <DeviceChip key={deviceType} deviceType={deviceType} isSelected={deviceType === activeType} />
        ))}
      </View>
      <OptionButton label="All devices" icon="dots-horizontal" onPress={onOpenPicker} />
      <View accessible aria-label={`Next label ${nextLabel}`} style={styles.next}>
        <Typography variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          Next
        </Typography>
        <Typography
          variant="secondary"
          weight="bold"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {nextLabel}
        </Typography>
      </View>
    </>
  );
}

function DeviceChip({
  deviceType,
  isSelected,
}: {
  deviceType: DeviceType;
  isSelected: boolean;
}): ReactElement {
  const applyAction = useEditorAction();
  const { name } = DEVICE_SYMBOLS[deviceType];
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic('selection');
        applyAction((state) => selectDeviceType(state, deviceType));
      }}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <DeviceIcon deviceType={deviceType} color={DARK_COLORS[color]} size={20} />
      {isSelected && (
        <Typography
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {name}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  types: { flexShrink: 1, flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: DARK_COLORS.outlineVariant,
    borderRadius: RADIUS.round,
  },
  selectedChip: {
    paddingHorizontal: 10,
    borderColor: DARK_COLORS.primaryContainer,
    backgroundColor: DARK_COLORS.primaryContainer,
  },
  next: { maxWidth: 96, marginLeft: 'auto', alignItems: 'flex-end', paddingRight: SPACING.xs },
});

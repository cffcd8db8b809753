import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DeviceIcon } from '@/components/markup/device-symbol';
import { ColorSwatches } from '@/components/markup/toolbar/color-swatches';
import { LineWidthChips } from '@/components/markup/toolbar/option-chips';
import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { useCardColor } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/touchable';
import { SectionLabel, Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { DEVICE_SYMBOLS } from '@/lib/markup/device-symbols';
import { selectDeviceType } from '@/lib/markup/editor-actions';
import { deviceTypeSchema, type DeviceType } from '@/lib/storage/schemas/markup';

export function DevicePickerSheet({
  isOpen,
  onClose,
}: Pick<BottomSheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const activeType = useEditorState((state) => state.deviceType);
  const applyAction = useEditorAction();
  const isWide = useWindowDimensions().width >= SIZE.maxContentWidth;
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Devices"
      headerAction={<ActionButton label="Done" variant="text" size="compact" onPress={onClose} />}
    >
      <View style={styles.grid}>
        {deviceTypeSchema.options.map((deviceType) => (
          <DeviceTile
            key={deviceType}
            deviceType={deviceType}
            columnCount={isWide ? 6 : 3}
            isSelected={deviceType === activeType}
            onPress={() => {
              playHaptic('selection');
              applyAction((state) => selectDeviceType(state, deviceType));
              onClose();
            }}
          />
        ))}
      </View>
      <SectionLabel style={styles.styleLabel}>{DEVICE_SYMBOLS[activeType].name} color and size</SectionLabel>
      <View style={[styles.styleOptions, isWide && styles.styleRow]}>
        <ColorSwatches />
        <LineWidthChips />
      </View>
    </BottomSheet>
  );
}

interface DeviceTileProps {
  deviceType: DeviceType;
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function DeviceTile({ deviceType, columnCount, isSelected, onPress }: DeviceTileProps): ReactElement {
  const colors = useColors();
  // The rest of the row is for the gaps.
  const flexBasis = `${90 / columnCount}%` as const;
  const cardColor = useCardColor();
  const { name } = DEVICE_SYMBOLS[deviceType];
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis, backgroundColor: isSelected ? colors.primaryContainer : cardColor }]}
    >
      <DeviceIcon deviceType={deviceType} color={colors[color]} size={28} />
      <Typography
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {name}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderRadius: RADIUS.field,
  },
  styleOptions: { gap: SPACING.md },
  styleRow: { flexDirection: 'row' },
  styleLabel: { paddingTop: SPACING.xs },
});

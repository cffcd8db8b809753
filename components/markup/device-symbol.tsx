import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DEVICE_SYMBOLS, SYMBOL_SIZE, SYMBOL_STROKE_WIDTH } from '@/lib/markup/device-symbols';
import type { DeviceType } from '@/lib/storage/schemas/markup';

interface DeviceSymbolProps {
  deviceType: DeviceType;
  color: string;
  bodyColor?: string;
}

export function DeviceSymbolPaths({
  deviceType,
  color,
  bodyColor = 'none',
}: DeviceSymbolProps): ReactElement {
  const { bodyPath, detailPath, solidPath } = DEVICE_SYMBOLS[deviceType];
  return (
    <G stroke={color} strokeWidth={SYMBOL_STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
      <Path d={bodyPath} fill={bodyColor} />
      {detailPath !== undefined && <Path d={detailPath} fill="none" />}
      {solidPath !== undefined && <Path d={solidPath} fill={color} stroke="none" />}
    </G>
  );
}

/** Decorative: the control around it carries the label. */
export function DeviceIcon({ size, ...symbolProps }: DeviceSymbolProps & { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}`}>
        <DeviceSymbolPaths {...symbolProps} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { INK_COLORS, LIGHT_COLORS, PAGE_COLOR } from '@/constants/theme';

const ASPECT_RATIO = 280 / 220;
const TASK_ROW_YS = [40, 62, 84];

function PaperSheet({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <>
      <Rect x={-3} y={3} width={width + 6} height={height + 5} rx={17} opacity={0.04} />
      <Rect x={-1} y={1} width={width + 2} height={height + 3} rx={15} opacity={0.07} />
      <Rect width={width} height={height} rx={14} fill={PAGE_COLOR} />
    </>
  );
}

/** A marked-up floor plan behind a signed report. */
export function CloseoutIllustration({ height }: { height: number }): ReactElement {
  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="0 0 280 220">
      <G transform="translate(10 42) rotate(-9)">
        <PaperSheet width={150} height={156} />
        <G fill="none" stroke={INK_COLORS.black}>
          <Path d="M12 12H138V144H12Z" strokeWidth={3} />
          <Path
            d="M58 12V70M104 12V70M12 70H26M42 70H72M88 70H138M12 98H30M46 98H138M64 98V144"
            strokeWidth={1.8}
          />
          <Path
            d="M26 70V54A16 16 0 0 1 42 70M72 70V54A16 16 0 0 1 88 70M30 98V114A16 16 0 0 0 46 98"
            strokeWidth={0.6}
          />
        </G>
        <G fill="none" stroke={INK_COLORS.blue} strokeWidth={1.8} strokeLinejoin="round">
          <Path d="M66 26H78L72 37ZM85 26H97L91 37ZM76 116H88L82 127Z" />
          <Path d="M50 46V84H130" strokeDasharray="4 3" />
        </G>
        <Path d="M20 79H31V89H20ZM31 84L37 80V88Z" fill="none" stroke={INK_COLORS.green} strokeWidth={1.8} />
        <Path d="M35 47C30 39 26 35 26 29A9 9 0 0 1 44 29C44 35 40 39 35 47Z" fill={INK_COLORS.red} />
        <Circle cx={35} cy={29} r={3.4} fill={PAGE_COLOR} />
      </G>
      <G transform="translate(126 10) rotate(6)">
        <PaperSheet width={146} height={184} />
        <Rect x={16} y={16} width={60} height={7} rx={3.5} fill={LIGHT_COLORS.primary} />
        {TASK_ROW_YS.map((y) => (
          <G key={y} transform={`translate(16 ${y})`}>
            <Circle cx={7} cy={3} r={7} fill={INK_COLORS.green} />
            <Path
              d="M3.8 3.2L6.2 5.6L10.4 0.8"
              fill="none"
              stroke={PAGE_COLOR}
              strokeWidth={1.7}
              strokeLinecap="round"
            />
            <Rect x={22} width={90} height={6} rx={3} fill={LIGHT_COLORS.surfaceVariant} />
          </G>
        ))}
        <Path
          d="M26 150C34 132 44 112 48 116C53 121 38 152 43 151C49 149 55 131 60 133C64 135 58 149 63 149C69 149 73 136 78 138C82 140 80 148 86 147C96 145 104 136 120 138"
          fill="none"
          stroke={INK_COLORS.black}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={16} y={162} width={114} height={2} rx={1} fill={LIGHT_COLORS.surfaceVariant} />
      </G>
    </Svg>
  );
}

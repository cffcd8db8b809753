import { INK_COLORS } from '@/constants/theme';
import type { DeviceType, InkColor } from '@/lib/storage/schemas/markup';

/** The side of the square that the paths are drawn in. */
export const SYMBOL_SIZE = 24;
export const SYMBOL_STROKE_WIDTH = 2;

interface DeviceSymbol {
  name: string;
  /** `D` gives the labels D-01, D-02 and so on. */
  labelPrefix: string;
  defaultColor: InkColor;
  /** Whether the symbol rotates to show where the device points. */
  isDirectional: boolean;
  /** Stroked in the ink colour with round caps and joins, and filled white. */
  bodyPath: string;
  /** Stroked like `bodyPath`, without a fill. */
  detailPath?: string;
  /** Filled in the ink colour, without a stroke. */
  solidPath?: string;
}

const TRIANGLE_PATH = 'M2.5 4H21.5L12 21Z';
const CIRCLE_PATH = getCirclePath(12, 12, 10);

export const DEVICE_SYMBOLS: Record<DeviceType, DeviceSymbol> = {
  data_drop: {
    name: 'Data drop',
    labelPrefix: 'D',
    defaultColor: INK_COLORS.blue,
    isDirectional: false,
    bodyPath: TRIANGLE_PATH,
  },
  voice_drop: {
    name: 'Voice drop',
    labelPrefix: 'V',
    defaultColor: INK_COLORS.blue,
    isDirectional: false,
    bodyPath: TRIANGLE_PATH,
    solidPath: TRIANGLE_PATH,
  },
  access_point: {
    name: 'Access point',
    labelPrefix: 'AP',
    defaultColor: INK_COLORS.blue,
    isDirectional: false,
    bodyPath: CIRCLE_PATH,
    detailPath: 'M6.6 10.2A7.8 7.8 0 0 1 17.4 10.2M9.2 13.2A4.1 4.1 0 0 1 14.8 13.2',
    solidPath: getCirclePath(12, 16.6, 1.6),
  },
  fixed_camera: {
    name: 'Fixed camera',
    labelPrefix: 'CAM',
    defaultColor: INK_COLORS.green,
    isDirectional: true,
    bodyPath: 'M1.5 6.5H16V17.5H1.5ZM16 10.5L22.5 7V17L16 13.5Z',
  },
  dome_camera: {
    name: 'Dome camera',
    labelPrefix: 'DOME',
    defaultColor: INK_COLORS.green,
    isDirectional: true,
    bodyPath: CIRCLE_PATH,
    solidPath: 'M5.5 8.8H13V11L18.5 8V16L13 13V15.2H5.5Z',
  },
  card_reader: {
    name: 'Card reader',
    labelPrefix: 'CR',
    defaultColor: INK_COLORS.purple,
    isDirectional: false,
    bodyPath: 'M5 2H19V22H5Z',
    detailPath: 'M9 6.5H15',
    solidPath: 'M8.5 10.5H15.5V18.5H8.5Z',
  },
  door_contact: {
    name: 'Door contact',
    labelPrefix: 'DC',
    defaultColor: INK_COLORS.purple,
    isDirectional: false,
    bodyPath: 'M3 4H11V20H3ZM15.5 7H21V17H15.5Z',
    solidPath: 'M15.5 7H21V17H15.5Z',
  },
  motion_sensor: {
    name: 'Motion sensor',
    labelPrefix: 'MS',
    defaultColor: INK_COLORS.purple,
    isDirectional: true,
    bodyPath: 'M2.5 4.5H4A7.5 7.5 0 0 1 4 19.5H2.5Z',
    detailPath: 'M15 6.5A12 12 0 0 1 15 17.5M19.3 3.8A17 17 0 0 1 19.3 20.2',
  },
  speaker: {
    name: 'Speaker',
    labelPrefix: 'SPK',
    defaultColor: INK_COLORS.red,
    isDirectional: true,
    bodyPath: 'M2.5 8H8.5L16.5 3V21L8.5 16H2.5Z',
    detailPath: 'M8.5 8V16M20.3 8A7 7 0 0 1 20.3 16',
  },
  display: {
    name: 'Display',
    labelPrefix: 'TV',
    defaultColor: INK_COLORS.red,
    isDirectional: false,
    bodyPath: 'M2 4H22V17H2Z',
    detailPath: 'M12 17V21M7.5 21H16.5',
  },
  rack: {
    name: 'Rack',
    labelPrefix: 'RK',
    defaultColor: INK_COLORS.black,
    isDirectional: false,
    bodyPath: 'M4 2H20V22H4Z',
    detailPath: 'M4 8.7H20M4 15.3H20',
    solidPath: [5.35, 12, 18.65].map((y) => getCirclePath(16, y, 1.1)).join(''),
  },
  junction_box: {
    name: 'Junction box',
    labelPrefix: 'JB',
    defaultColor: INK_COLORS.black,
    isDirectional: false,
    bodyPath: 'M3 3H21V21H3Z',
    detailPath: 'M14.5 7.5V14A2.75 2.75 0 0 1 9 14',
  },
};

function getCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

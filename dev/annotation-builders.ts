import { INK_COLORS } from '@/constants/theme';
import type {
  DeviceAnnotation,
  PinAnnotation,
  PolylineAnnotation,
  ShapeAnnotation,
  TextAnnotation,
} from '@/lib/markup/annotation';

const DEFAULT_POSITION = { x: 100, y: 100 };

let idCount = 0;

function createBase(): Pick<PinAnnotation, 'id' | 'color' | 'lineWidth' | 'scale'> {
  idCount += 1;
  return { id: `annotation-${idCount}`, color: INK_COLORS.red, lineWidth: 'medium', scale: 1 };
}

export function buildPolyline(overrides: Partial<PolylineAnnotation> = {}): PolylineAnnotation {
  return { ...createBase(), type: 'arrow', points: [DEFAULT_POSITION, { x: 300, y: 100 }], ...overrides };
}

export function buildShape(overrides: Partial<ShapeAnnotation> = {}): ShapeAnnotation {
  return {
    ...createBase(),
    type: 'rectangle',
    rect: { ...DEFAULT_POSITION, width: 200, height: 200 },
    ...overrides,
  };
}

export function buildText(overrides: Partial<TextAnnotation> = {}): TextAnnotation {
  return { ...createBase(), type: 'text', position: DEFAULT_POSITION, text: 'Duct in the way', ...overrides };
}

export function buildPin(overrides: Partial<PinAnnotation> = {}): PinAnnotation {
  return { ...createBase(), type: 'pin', position: DEFAULT_POSITION, number: 1, ...overrides };
}

export function buildDevice(overrides: Partial<DeviceAnnotation> = {}): DeviceAnnotation {
  return {
    ...createBase(),
    type: 'device',
    color: INK_COLORS.blue,
    position: DEFAULT_POSITION,
    deviceType: 'data_drop',
    label: 'D-01',
    rotation: 0,
    ...overrides,
  };
}

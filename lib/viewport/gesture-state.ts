import type { Point } from '@/lib/geometry/types';

import type { PointerMessage, SwipeDirection } from './pointer-event';
import type { Viewport } from './viewport';
import type { ViewportBounds } from './viewport-bounds';

export interface TouchPoint extends Point {
  id: number;
}

export interface TouchInput {
  type: 'down' | 'move' | 'up' | 'cancel';
  /** The touches that changed, in screen units. */
  touches: TouchPoint[];
  isStylus: boolean;
  timeMs: number;
}

export interface GestureState {
  /**
   * `pointer`: one touch that has not begun to pan. `transform`: the touches pan and pinch. `idle`: there is
   * no touch, or only a palm that the stylus displaced.
   */
  phase: 'idle' | 'pointer' | 'transform';
  /** The touches that take part. Any other is ignored until it lifts. */
  touches: TouchPoint[];
  /** `touches` and the viewport when a touch last landed or lifted. Movement is measured from them. */
  anchor: { touches: TouchPoint[]; viewport: Viewport };
  /** Counts first touches, so that a tool's late answer about an earlier one is ignored. */
  pointerSequence: number;
  isOfferedToTool: boolean;
  isStylusPointer: boolean;
  hasSeenStylus: boolean;
  hasMoved: boolean;
  hasPinched: boolean;
  /** In screen units a millisecond. */
  velocity: Point;
  pointerDownTimeMs: number;
  lastInputTimeMs: number;
  lastTap?: Point & { timeMs: number };
}

export interface GestureContext {
  viewport: Viewport;
  bounds: ViewportBounds;
  hasTool: boolean;
  isDoubleTapZoomEnabled: boolean;
  isQuickPanEnabled: boolean;
  /** The `pointerSequence` of the latest pointer that the tool did not claim. */
  unclaimedSequence: number;
}

export interface GestureResult {
  state: GestureState;
  /** For the tool, on the JavaScript thread. */
  message?: PointerMessage;
  /** To show at once. */
  viewport?: Viewport;
  /** To animate to and commit, because the gesture has ended. */
  restingViewport?: Viewport;
  /** One finger pushed the fitted page sideways. */
  swipeDirection?: SwipeDirection;
}

export const INITIAL_GESTURE_STATE: GestureState = {
  phase: 'idle',
  touches: [],
  anchor: { touches: [], viewport: { zoomScale: 1, offsetX: 0, offsetY: 0 } },
  pointerSequence: 0,
  isOfferedToTool: false,
  isStylusPointer: false,
  hasSeenStylus: false,
  hasMoved: false,
  hasPinched: false,
  velocity: { x: 0, y: 0 },
  pointerDownTimeMs: 0,
  lastInputTimeMs: 0,
};

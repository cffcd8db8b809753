import type { Point } from '@/lib/geometry/types';

export interface PagePointerEvent {
  /** It can lie outside the page. */
  pagePoint: Point;
  screenPoint: Point;
  zoomScale: number;
}

/** What a tool receives of a single pointer. Once a stylus has touched the page, fingers do not reach it. */
export interface PointerHandlers {
  /** True claims the pointer: `onMove` follows, then one of `onUp` and `onCancel`. False lets it pan or tap. */
  onDown(event: PagePointerEvent): boolean;
  onMove(event: PagePointerEvent): void;
  onUp(event: PagePointerEvent): void;
  /** A second finger landed, the finger began to pan, the system took it, or the tap completed a double-tap zoom. */
  onCancel(): void;
  /** An unclaimed pointer lifted without moving. */
  onTap(event: PagePointerEvent): void;
}

/** `tap` is an `up` without movement. */
export type PointerMessage =
  | { type: 'down'; pointerSequence: number; event: PagePointerEvent }
  | { type: 'move' | 'up' | 'tap'; event: PagePointerEvent }
  | { type: 'cancel' };

export type SwipeDirection = 'previous' | 'next';

export interface GestureListeners {
  /** Without them, one finger always pans. */
  pointerHandlers?: PointerHandlers;
  /** One finger pushed the fitted page sideways. */
  onSwipe?: (direction: SwipeDirection) => void;
}

/** The JavaScript thread's end of the gesture. */
export interface PointerDispatcher {
  setListeners: (listeners: GestureListeners) => void;
  dispatchMessage: (message: PointerMessage) => void;
  dispatchSwipe: (direction: SwipeDirection) => void;
}

/** `onUnclaimed` tells the UI thread that the pointer may pan. */
export function createPointerDispatcher(onUnclaimed: (pointerSequence: number) => void): PointerDispatcher {
  let listeners: GestureListeners = {};
  let isClaimed = false;

  function dispatchMessage(message: PointerMessage): void {
    const handlers = listeners.pointerHandlers;
    if (handlers === undefined) return;
    if (message.type === 'down') {
      // A stylus displaces the palm that landed before it.
      if (isClaimed) handlers.onCancel();
      isClaimed = handlers.onDown(message.event);
      if (!isClaimed) onUnclaimed(message.pointerSequence);
    } else if (isClaimed) {
      isClaimed = message.type === 'move';
      if (message.type === 'cancel') handlers.onCancel();
      else if (message.type === 'move') handlers.onMove(message.event);
      else handlers.onUp(message.event);
    } else if (message.type === 'tap') {
      handlers.onTap(message.event);
    }
  }

  return {
    dispatchMessage,
    dispatchSwipe: (direction) => listeners.onSwipe?.(direction),
    setListeners: (nextListeners) => {
      listeners = nextListeners;
    },
  };
}

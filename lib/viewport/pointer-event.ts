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
  /** A second finger landed, the system took the touch, or the tap completed a double-tap zoom. */
  onCancel(): void;
  /** An unclaimed pointer lifted without moving. */
  onTap(event: PagePointerEvent): void;
}

/** `tap` is an `up` without movement. */
export type PointerMessage =
  | { type: 'down'; pointerSequence: number; event: PagePointerEvent }
  | { type: 'move' | 'up' | 'tap'; event: PagePointerEvent }
  | { type: 'cancel' };

/** Calls the handler for `message`, and returns whether the tool holds the pointer afterwards. */
export function dispatchPointerMessage(
  message: PointerMessage,
  handlers: PointerHandlers,
  isClaimed: boolean,
): boolean {
  if (message.type === 'down') {
    // A stylus displaces the palm that landed before it.
    if (isClaimed) handlers.onCancel();
    return handlers.onDown(message.event);
  }
  if (!isClaimed) {
    if (message.type === 'tap') handlers.onTap(message.event);
    return false;
  }
  if (message.type === 'cancel') handlers.onCancel();
  else if (message.type === 'move') handlers.onMove(message.event);
  else handlers.onUp(message.event);
  return message.type === 'move';
}

const PAGE_GESTURE_SELECTOR = '[data-testid="page-viewport"] [role="img"]';

/**
 * Chromium follows a touch with a click on whatever is under the finger by then, such as the backdrop of a
 * sheet that the touch opened. A phone presses only the view where the touch began.
 */
export function suppressEmulatedClicks(): void {
  let touchedElement: Element | undefined;

  function handleTouchStart(event: TouchEvent): void {
    if (event.target instanceof Element) touchedElement = event.target;
  }

  function handleTouchEnd(event: TouchEvent): void {
    if (!touchedElement || !event.cancelable) return;
    // A gesture handler's view reads pointer events, which still arrive. Emulated ones would move the focus.
    if (getComputedStyle(touchedElement).touchAction === 'none') event.preventDefault();
  }

  function handleClick(event: PointerEvent): void {
    if (event.pointerType !== 'touch' || !(event.target instanceof Element)) return;
    const control = event.target.closest('[role]');
    if (control && touchedElement?.isConnected && !control.contains(touchedElement)) event.stopPropagation();
  }

  // Unless this listener is passive, Chromium waits for the page at every move.
  document.addEventListener('touchstart', handleTouchStart, { passive: true });
  document.addEventListener('touchend', handleTouchEnd, { passive: false });
  document.addEventListener('click', handleClick, { capture: true });
}

/**
 * The page gesture activates at the first touch. On a phone that cancels React Native's own touch handling, so
 * React receives no move. The gesture handler reads pointer events, which still arrive.
 */
export function suppressPageTouchMoves(): void {
  function handleTouchMove(event: TouchEvent): void {
    if (event.target instanceof Element && event.target.matches(PAGE_GESTURE_SELECTOR))
      event.stopPropagation();
  }

  window.addEventListener('touchmove', handleTouchMove, { capture: true });
}

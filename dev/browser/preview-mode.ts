/**
 * `framed`: a phone frame beside the control panel.
 * `bare`: only the app.
 * `paused`: as `bare`, but the app starts at `launchApp`, so that a driver can store data first.
 */
type PreviewMode = 'framed' | 'bare' | 'paused';

/** In sessionStorage, because the router drops the query string that selects a mode. */
export const PREVIEW_MODE_KEY = 'preview-mode';

const MIN_FRAMED_WIDTH_PX = 860;

export function selectPreviewMode(): PreviewMode {
  if (new URLSearchParams(location.search).has('bare')) sessionStorage.setItem(PREVIEW_MODE_KEY, 'bare');
  const storedMode = sessionStorage.getItem(PREVIEW_MODE_KEY);
  if (storedMode === 'bare' || storedMode === 'paused') return storedMode;
  const isInsideFrame = window.parent !== window;
  return isInsideFrame || window.innerWidth < MIN_FRAMED_WIDTH_PX ? 'bare' : 'framed';
}

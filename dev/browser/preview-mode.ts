/**
 * `framed`: a phone frame beside the control panel, in a wide window.
 * `bare`: only the app, at any width.
 * `paused`: as `bare`, but the app starts at `launchApp`, so that a driver can store data first.
 */
export type PreviewMode = 'framed' | 'bare' | 'paused';

/** In sessionStorage, because the router drops the query string that selects a mode. */
export const PREVIEW_MODE_KEY = 'preview-mode';

import type { Page } from 'playwright-core';

const LOCAL_PROTOCOLS = ['data:', 'blob:'];

/** The returned array grows while the page runs. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(`${message.type()}: ${message.text()}`);
  });
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack ?? error.message}`));
  return problems;
}

/** The returned array grows while the page runs. It covers the page's workers and WebSockets too. */
export function collectExternalRequests(page: Page, serverUrl: URL): string[] {
  const externalUrls: string[] = [];
  function recordUrl(url: string): void {
    const { protocol, host } = new URL(url);
    if (!LOCAL_PROTOCOLS.includes(protocol) && host !== serverUrl.host) externalUrls.push(url);
  }
  page.context().on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));
  return externalUrls;
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { createPreviewRoutes } from './preview-routes';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, 'localhost'), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error(`address ${address} has no port`);
  return address.port;
}

async function closeServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

/** Metro bundles at the first request, which would otherwise count against the first test's timeout. */
async function requestBundle(serverUrl: string, html: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, serverUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body}`);
}

/** What `npm run dev` serves, on a free port. With PREVIEW_URL set, that running preview is used instead. */
export async function startDevelopmentServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const portHolder = createServer();
  const port = await listenOnFreePort(portHolder);
  await closeServer(portHolder);
  const scriptPath = path.join(PROJECT_DIRECTORY, 'scripts', 'start-preview.js');
  // CI=1 turns off file watching, so an edit cannot reload a page in the middle of a run.
  const child = spawn(process.execPath, [scriptPath, '--port', String(port)], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const server: PreviewServer = {
    url: `http://localhost:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };

  try {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(server.url).catch(() => setTimeout(POLL_INTERVAL_MS, undefined));
      if (!response) continue;
      await requestBundle(server.url, await response.text());
      return server;
    }
    throw new Error(`the preview exited with code ${child.exitCode} before it served a page`);
  } catch (error) {
    await server.stop();
    throw error;
  }
}

/** Builds the preview as a minified production bundle, for timings, and serves it on a free port. */
export async function startProductionServer(): Promise<PreviewServer> {
  const cliArguments = [require.resolve('expo/bin/cli'), 'export', PROJECT_DIRECTORY, '--platform', 'web'];
  await promisify(execFile)(process.execPath, cliArguments, { env: { ...process.env, EXPO_OFFLINE: '1' } });
  const serveBundle = sirv(path.join(PROJECT_DIRECTORY, 'dist'), { single: true, etag: true });
  return startServer(createServer(createPreviewRoutes(serveBundle)));
}

/** Listens on a free port of the loopback interface. */
export async function startServer(server: Server): Promise<PreviewServer> {
  return { url: `http://localhost:${await listenOnFreePort(server)}`, stop: () => closeServer(server) };
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import sirv from 'sirv';
import { z } from 'zod';

import { printHtml } from './print-html';
import { HEIC_DECODER_PATH, PDFJS_PATH, PRINT_PATH } from './route-paths';

type Middleware = (request: IncomingMessage, response: ServerResponse, next?: () => void) => void;

const printRequestSchema = z.object({
  html: z.string(),
  paperSize: z.object({ width: z.number(), height: z.number() }),
  margins: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
});

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // A page of another origin cannot send this content type without a preflight, which is never granted.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'application/json') {
    response.writeHead(400).end(`${PRINT_PATH} takes a POST request of type application/json`);
    return;
  }
  try {
    const pdf = await printHtml(printRequestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}

/** The routes that the browser fakes call. Every other request goes to `fallback`. */
export function createPreviewRoutes(fallback: Middleware): Middleware {
  const packageRoutes = [
    { prefix: PDFJS_PATH, entryPath: require.resolve('pdfjs-dist/package.json') },
    { prefix: HEIC_DECODER_PATH, entryPath: require.resolve('heic-to') },
  ].map(({ prefix, entryPath }) => ({ prefix, serveFile: sirv(path.dirname(entryPath), { etag: true }) }));

  return (request, response, next) => {
    const { url = '' } = request;
    const packageRoute = packageRoutes.find(({ prefix }) => url.startsWith(`${prefix}/`));
    if (url === PRINT_PATH) {
      void handlePrintRequest(request, response);
    } else if (packageRoute) {
      request.url = url.slice(packageRoute.prefix.length);
      packageRoute.serveFile(request, response);
    } else {
      fallback(request, response, next);
    }
  };
}

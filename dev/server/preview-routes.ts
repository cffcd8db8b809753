import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import sirv from 'sirv';
import { z } from 'zod';

import { printHtml } from './print-html';
import { PDFJS_PATH, PRINT_PATH } from './route-paths';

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
  const servePdfjs = sirv(path.dirname(require.resolve('pdfjs-dist/package.json')), { etag: true });
  return (request, response, next) => {
    if (request.url === PRINT_PATH) {
      void handlePrintRequest(request, response);
    } else if (request.url?.startsWith(`${PDFJS_PATH}/`)) {
      request.url = request.url.slice(PDFJS_PATH.length);
      servePdfjs(request, response);
    } else {
      fallback(request, response, next);
    }
  };
}

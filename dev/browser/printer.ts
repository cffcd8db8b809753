import { PRINT_PATH } from '@/dev/server/route-paths';
import type { PrintRequest } from '@/lib/services/printer';

/** A browser cannot print to a file, so the dev server prints through a second Chromium. */
export async function printOnServer(request: PrintRequest): Promise<Uint8Array> {
  const response = await fetch(PRINT_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok)
    throw new Error(`printing failed with status ${response.status}: ${await response.text()}`);
  return new Uint8Array(await response.arrayBuffer());
}

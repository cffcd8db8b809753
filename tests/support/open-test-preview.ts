import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { openPreview, type Preview, type PreviewOptions } from '@/dev/driver/open-preview';

/** Closes the preview after the test, which fails if the page logged a problem or left the dev server. */
export async function openTestPreview(context: TestContext, options?: PreviewOptions): Promise<Preview> {
  const preview = await openPreview(options);
  context.after(async () => {
    await preview.close();
    assert.deepEqual(preview.consoleProblems, []);
    assert.deepEqual(preview.externalRequests, []);
  });
  return preview;
}

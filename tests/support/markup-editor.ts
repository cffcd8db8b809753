import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fake-services';
import { createJpegBytes } from '@/dev/images.fake';
import { buildDocument, buildJobRecord, buildMarkup, DEFAULT_JOB_ID } from '@/dev/record-builders';
import {
  createMarkupContent,
  markupContentSchema,
  serializeMarkupContent,
} from '@/lib/markup/markup-content';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';

import { finishFlattening, layOutViewport } from './page-touches';
import { advanceTime, pressControl, readStoredJob, renderApp } from './render-app';

export const MARKUP_ID = 'markup-1';
export const EDITOR_URL = `/jobs/${DEFAULT_JOB_ID}/markup/${MARKUP_ID}`;

/** It fits the test viewport at a zoom of 1, so a page point is its screen point minus 8 on each axis. */
const PAGE_SIZE = { width: 374, height: 556 };

const PLAN = buildDocument({
  kind: 'plan',
  fileName: 'Level 2 plan.jpg',
  localUri: `jobs/${DEFAULT_JOB_ID}/plan.jpg`,
  mimeType: 'image/jpeg',
});

/** Opens the editor on the saved markup that holds `annotations`, or without them on a new markup. */
export async function openEditor({
  annotations = undefined,
  query = '',
  captures = [],
  workItems = [],
} = {}) {
  const services = createFakeServices();
  const { files } = services;
  await files.writeFile(files.getUri(PLAN.localUri), createJpegBytes(PAGE_SIZE));
  const record = buildJobRecord({ documents: [PLAN], captures: [...captures], workItems });
  if (annotations) {
    const content = { ...createMarkupContent(PAGE_SIZE), annotations };
    const source = { type: 'image', uri: PLAN.localUri, name: 'Level 2 plan', pageIndex: 0, pageCount: 1 };
    const markup = buildMarkup({ id: MARKUP_ID, source, summary: summarizeMarkup(content) });
    await files.writeFile(files.getUri(markup.annotationsUri), serializeMarkupContent(content));
    record.captures.push(markup);
  }
  await renderApp({
    url: `${EDITOR_URL}?documentId=${PLAN.id}&pageIndex=0&${query}`,
    records: [record],
    services,
  });
  await layOutViewport();
  return services;
}

/** Ends the app, launches it again on what is stored, and opens the same markup. */
export async function relaunchEditor(services) {
  screen.unmount();
  await advanceTime(0);
  await renderApp({ url: EDITOR_URL, services });
  await layOutViewport();
}

export async function saveMarkup() {
  await pressControl('Save');
  await finishFlattening();
}

export async function readSavedContent(services) {
  const { captures } = await readStoredJob(services, DEFAULT_JOB_ID);
  const { annotationsUri } = captures.find(({ id }) => id === MARKUP_ID);
  const bytes = await services.files.readBytes(services.files.getUri(annotationsUri));
  return markupContentSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

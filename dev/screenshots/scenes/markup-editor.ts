import type { Preview } from '@/dev/driver/open-preview';
import { getWindowPoint, tapPagePoint } from '@/dev/driver/page-points';
import {
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildWorkItem,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { getPagePoint } from '@/dev/samples/documents/floor-layout';
import { FLOOR_PLAN_PAGE_SIZE } from '@/dev/samples/documents/floor-plan';
import { createSampleMarkup } from '@/dev/samples/sample-markup';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence, tapControls, waitForPageImage } from '@/dev/screenshots/scene-steps';
import { serializeMarkupContent } from '@/lib/markup/markup-content';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';

const rack = buildWorkItem({ name: 'IDF-2 rack' });
const reception = buildWorkItem({ name: 'Reception', sortIndex: 1 });
const openOffice = buildWorkItem({ name: 'Open office', sortIndex: 2 });
const content = createSampleMarkup({
  rackId: rack.id,
  receptionId: reception.id,
  openOfficeId: openOffice.id,
});
const markup = buildMarkup({
  source: {
    type: 'pdf',
    uri: `jobs/${DEFAULT_JOB_ID}/plan.pdf`,
    name: 'Level 2 plan',
    pageIndex: 1,
    pageCount: 3,
  },
  summary: summarizeMarkup(content),
  flattenedImage: { uri: `jobs/${DEFAULT_JOB_ID}/flattened.jpg`, width: 612, height: 396, bytes: 50_000 },
});
const photos = [...Array.from({ length: 9 }, () => rack.id), openOffice.id].map((workItemId, index) =>
  buildPhoto({
    workItemId,
    reportImage: { uri: `jobs/${DEFAULT_JOB_ID}/photo-${index}.jpg`, width: 400, height: 300, bytes: 20_000 },
  }),
);

function createScene(name: string, annotationId: string | undefined, prepare?: Scene['prepare']): Scene {
  return {
    name,
    path: `${JOB_PATH}/markup/${markup.id}${annotationId ? `?annotationId=${annotationId}` : ''}`,
    records: [buildJobRecord({ workItems: [rack, reception, openOffice], captures: [...photos, markup] })],
    files: { [markup.annotationsUri]: serializeMarkupContent(content) },
    supportsLandscape: true,
    async prepare(preview) {
      await waitForPageImage(preview);
      await prepare?.(preview);
    },
  };
}

async function tapBuildingPoints(
  preview: Preview,
  ...points: [xFeet: number, yFeet: number][]
): Promise<void> {
  for (const point of points) await tapPagePoint(preview, getPagePoint(...point), FLOOR_PLAN_PAGE_SIZE);
}

export const scenes: Scene[] = [
  createScene('fitted', undefined),
  createScene('pen', 'D-04', createTapSequence('Pen')),
  createScene('line-width', 'D-04', createTapSequence('Pen', 'Line width')),
  createScene('shapes', 'D-04', createTapSequence('Shape', 'Change shape')),
  createScene('selected-cloud', 'reception-cloud'),
  createScene('selected-camera', 'CAM-01'),
  createScene('magnifier', 'D-05', async (preview) => {
    await preview.tapControl('Device');
    await preview.touch.press(await getWindowPoint(preview, getPagePoint(41, 46), FLOOR_PLAN_PAGE_SIZE));
    await preview.page.getByTestId('magnifier').waitFor();
  }),
  createScene('device-picker', 'D-05', createTapSequence('Device', 'All devices')),
  createScene('pin-sheet', 'rack-pin', createTapSequence('Details')),
  createScene('pin-work-item', 'rack-pin', createTapSequence('Details', /^Work item/)),
  createScene('duplicate-label', 'D-02', async (preview) => {
    await preview.tapControl('Details');
    await preview.getControl('Label').fill('D-01');
  }),
  createScene('text', 'reception-text', createTapSequence('Edit')),
  createScene('cable-run', 'D-05', async (preview) => {
    await preview.tapControl('Cable');
    await tapBuildingPoints(preview, [26.25, 41.3], [26.25, 35], [46, 35]);
  }),
  createScene('cable-tool', 'D-05', createTapSequence('Cable')),
  createScene('calibration', undefined, createTapSequence('Cable', 'Change scale')),
  createScene('unreadable-length', undefined, async (preview) => {
    await tapControls(preview, 'Cable', 'Change scale');
    await tapBuildingPoints(preview, [0, 30], [48, 30]);
    await preview.getControl('Real length').fill('about 48');
    await preview.tapControl('Set scale');
  }),
  createScene('all-marks', undefined, createTapSequence('All marks')),
  createScene('unsaved-changes', 'D-05', createTapSequence('Duplicate', 'Close')),
  createScene('saving', 'D-05', async (preview) => {
    await preview.page.evaluate(() => {
      window.previewBridge.services.pdfRenderer.renderRegion = () => new Promise(() => {});
    });
    await tapControls(preview, 'Duplicate', 'Save');
    await preview.waitForText('Saving…');
  }),
  { ...createScene('no-annotations', undefined), files: {} },
];

import { MAX_THUMBNAIL_SIDE_PX } from '@/constants/limits';
import { createAudioBytes } from '@/dev/audio.fake';
import type { BrowserServices } from '@/dev/browser/browser-services';
import { createMarkupContent, serializeMarkupContent } from '@/lib/markup/markup-content';
import type { Capture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { MarkupDraft } from '@/lib/storage/schemas/markup';

import { createBrowserSitePhoto } from './browser-site-photo';
import { createFloorPlanPdf, FLOOR_PLAN_PAGE_SIZE } from './documents/floor-plan';
import { createWorkOrderPdf } from './documents/work-order';

type FileGenerator = () => Promise<string | Uint8Array>;
type FileEntry = [path: string | undefined, generator: FileGenerator];

/** Photos repeat after this many, so that a job of 1,000 photos is stored in seconds. */
const PHOTO_VARIANT_COUNT = 24;
const THUMBNAIL_SIZE = { width: MAX_THUMBNAIL_SIDE_PX, height: MAX_THUMBNAIL_SIDE_PX * 0.75 };
const SIGNATURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 100">' +
  '<path d="M20 70C60 0 80 110 120 50S200 90 280 40" fill="none" stroke="#11181C" stroke-width="3"/></svg>';

/** A generator of realistic contents for each file that the records refer to, by path. */
export function createFileGenerators(
  services: BrowserServices,
  records: readonly JobRecord[],
): Map<string, FileGenerator> {
  const cache = new Map<string, Promise<Uint8Array>>();

  function memoizeBytes(key: string, createBytes: () => Promise<Uint8Array>): () => Promise<Uint8Array> {
    return () => {
      const bytes = cache.get(key) ?? createBytes();
      cache.set(key, bytes);
      return bytes;
    };
  }

  async function renderFirstPage(pdfBytes: Uint8Array, widthPx: number): Promise<Uint8Array> {
    const uri = await services.writeTemporaryFile('pdf', pdfBytes);
    const { size } = await services.pdfRenderer.getPageInfo(uri, 0);
    const image = await services.pdfRenderer.renderRegion({
      uri,
      pageIndex: 0,
      region: { x: 0, y: 0, ...size },
      widthPx,
    });
    return services.files.readBytes(image.uri);
  }

  const getPlanGenerator = (pageCount: number): FileGenerator =>
    memoizeBytes(`plan ${pageCount}`, () => createFloorPlanPdf(pageCount));
  const getPlanImageGenerator = (widthPx: number): FileGenerator =>
    memoizeBytes(`plan image ${widthPx}`, async () => renderFirstPage(await createFloorPlanPdf(1), widthPx));
  const createWorkOrder = memoizeBytes('work order', createWorkOrderPdf);
  const createWorkOrderThumbnail = memoizeBytes('work order thumbnail', async () =>
    renderFirstPage(await createWorkOrder(), THUMBNAIL_SIZE.height),
  );

  function listDocumentFiles({
    kind,
    localUri,
    mimeType,
    pageCount = 1,
    thumbnailUri,
  }: JobDocument): FileEntry[] {
    const isPdf = mimeType === 'application/pdf';
    if (isPdf && kind !== 'plan' && pageCount === 1) {
      return [
        [localUri, createWorkOrder],
        [thumbnailUri, createWorkOrderThumbnail],
      ];
    }
    return [
      [localUri, isPdf ? getPlanGenerator(pageCount) : getPlanImageGenerator(FLOOR_PLAN_PAGE_SIZE.width)],
      [thumbnailUri, getPlanImageGenerator(THUMBNAIL_SIZE.width)],
    ];
  }

  function listMarkupFiles({
    source,
    annotationsUri,
  }: Pick<MarkupDraft, 'source' | 'annotationsUri'>): FileEntry[] {
    return [
      [
        source.uri,
        source.type === 'pdf'
          ? getPlanGenerator(source.pageCount)
          : getPlanImageGenerator(FLOOR_PLAN_PAGE_SIZE.width),
      ],
      [annotationsUri, async () => serializeMarkupContent(createMarkupContent(FLOOR_PLAN_PAGE_SIZE))],
    ];
  }

  function listCaptureFiles(capture: Capture, index: number): FileEntry[] {
    switch (capture.type) {
      case 'text':
        return [];
      case 'voice':
        return [[capture.localUri, async () => createAudioBytes(capture.durationMs)]];
      case 'markup':
        return [
          ...listMarkupFiles(capture),
          ...[capture.flattenedImage, ...capture.closeUpImages].map(({ uri, width }): FileEntry => [
            uri,
            getPlanImageGenerator(width),
          ]),
          [capture.thumbnailUri, getPlanImageGenerator(THUMBNAIL_SIZE.width)],
        ];
      case 'photo': {
        const variant = index % PHOTO_VARIANT_COUNT;
        const { uri, width, height } = capture.reportImage;
        const createPhoto = memoizeBytes(`photo ${variant} ${width} ${height}`, () =>
          createBrowserSitePhoto({ variant, size: { width, height } }),
        );
        const createThumbnail = memoizeBytes(`thumbnail ${variant}`, () =>
          createBrowserSitePhoto({ variant, size: THUMBNAIL_SIZE }),
        );
        return [
          [capture.localUri, createPhoto],
          [uri, createPhoto],
          [capture.thumbnailUri, createThumbnail],
        ];
      }
    }
  }

  const entries = records.flatMap((record): FileEntry[] => [
    ...record.markupDrafts.flatMap(listMarkupFiles),
    ...record.captures.flatMap(listCaptureFiles),
    ...record.documents.flatMap(listDocumentFiles),
    ...record.signatures.map(({ imageUri }): FileEntry => [imageUri, async () => SIGNATURE_SVG]),
    ...record.deliverables.map(({ pdfUri }): FileEntry => [pdfUri, createWorkOrder]),
  ]);
  return new Map(entries.flatMap(([path, generator]) => (path ? [[path, generator]] : [])));
}

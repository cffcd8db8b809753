import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { Size } from '@/lib/geometry/types';
import { PdfError, type PdfFailure, type PdfRenderer } from '@/lib/services/pdf-renderer';
import type { Services } from '@/lib/services/services';

import type { SourcePage } from './source-page';

/** A stored PDF or image. */
export interface SourceFile {
  type: SourcePage['type'];
  /** Relative to the document directory. */
  path: string;
}

type SourceFailure = PdfFailure | 'missing';

/** An opened file. `readSourcePage` reads its other pages. */
export interface OpenedSource {
  firstPage: SourcePage;
  pageCount: number;
}

export type OpenSourceResult = { status: 'ready'; source: OpenedSource } | { status: SourceFailure };

const PROBE_SIZE = { width: 64, height: 64 };

/** Accepted passwords by path. They are never stored, so each launch asks once for each file. */
const passwordsByRenderer = new WeakMap<PdfRenderer, Map<string, string>>();

/** Reads only the first page. Without `typedPassword`, it uses the one that last opened the file. */
export async function openSourceFile(
  services: Services,
  { type, path }: SourceFile,
  typedPassword?: string,
): Promise<OpenSourceResult> {
  const { files, pdfRenderer } = services;
  const uri = files.getUri(path);
  const passwords = passwordsByRenderer.get(pdfRenderer) ?? new Map<string, string>();
  const password = typedPassword ?? passwords.get(path);
  try {
    if ((await files.getFileSize(uri)) === undefined) return { status: 'missing' };
    const { size, pageCount } =
      type === 'pdf'
        ? await pdfRenderer.getPageInfo(uri, 0, password)
        : { size: await readImageSize(services, uri), pageCount: 1 };
    if (password !== undefined) passwordsByRenderer.set(pdfRenderer, passwords.set(path, password));
    return { status: 'ready', source: { firstPage: { type, uri, password, pageIndex: 0, size }, pageCount } };
  } catch (error) {
    return { status: error instanceof PdfError ? error.failure : 'damaged' };
  }
}

export async function readSourcePage(
  { pdfRenderer }: Pick<Services, 'pdfRenderer'>,
  { firstPage }: OpenedSource,
  pageIndex: number,
): Promise<SourcePage> {
  if (pageIndex === 0) return firstPage;
  const { size } = await pdfRenderer.getPageInfo(firstPage.uri, pageIndex, firstPage.password);
  return { ...firstPage, pageIndex, size };
}

/** Asks the decoder, because a header does not say whether the phone applies its orientation. */
async function readImageSize({ files, imageProcessor }: Services, uri: string): Promise<Size> {
  const probe = await imageProcessor.renderImage(uri, { maxSize: PROBE_SIZE, format: 'jpeg', quality: 0 });
  await ignoreFailure(files.deleteFile(probe.uri));
  return probe.sourceSize;
}

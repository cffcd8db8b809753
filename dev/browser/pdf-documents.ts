import type * as Pdfjs from 'pdfjs-dist';

import { PDFJS_PATH } from '@/dev/server/route-paths';
import { PdfError } from '@/lib/services/pdf-renderer';

import { readFile } from './private-file-system';

const MAX_OPEN_DOCUMENT_COUNT = 3;

/** In order of last use. */
const openDocuments = new Map<string, Pdfjs.PDFDocumentProxy>();

/** pdfjs-dist uses `import.meta` and a module worker, so the browser loads it and Metro does not. */
async function importPdfjs(): Promise<typeof Pdfjs> {
  const moduleUrl = `${location.origin}${PDFJS_PATH}/build/pdf.min.mjs`;
  const pdfjs: typeof Pdfjs = await import(/* @metro-ignore */ moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_PATH}/build/pdf.worker.min.mjs`;
  return pdfjs;
}

async function parseDocument(file: File, password: string | undefined): Promise<Pdfjs.PDFDocumentProxy> {
  const pdfjs = await importPdfjs();
  const loadingTask = pdfjs.getDocument({
    data: await file.arrayBuffer(),
    password,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_PATH}/cmaps/`,
    iccUrl: `${PDFJS_PATH}/iccs/`,
    standardFontDataUrl: `${PDFJS_PATH}/standard_fonts/`,
    wasmUrl: `${PDFJS_PATH}/wasm/`,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    const isLocked = error instanceof Error && error.name === 'PasswordException';
    throw new PdfError(isLocked ? 'locked' : 'damaged', { cause: error });
  }
}

/** Calls must not overlap: opening one document can close another. */
export async function openPdfDocument(uri: string, password?: string): Promise<Pdfjs.PDFDocumentProxy> {
  const file = await readFile(uri).catch((error: unknown) => {
    throw new PdfError('damaged', { cause: error });
  });
  const cacheKey = JSON.stringify([uri, file.size, password]);
  const pdfDocument = openDocuments.get(cacheKey) ?? (await parseDocument(file, password));
  openDocuments.delete(cacheKey);
  openDocuments.set(cacheKey, pdfDocument);

  for (const [staleKey, staleDocument] of [...openDocuments].slice(0, -MAX_OPEN_DOCUMENT_COUNT)) {
    openDocuments.delete(staleKey);
    await staleDocument.destroy();
  }
  return pdfDocument;
}

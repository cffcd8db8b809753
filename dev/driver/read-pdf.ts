import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';
import type * as Pdfjs from 'pdfjs-dist';

import type { Rect, Size } from '@/lib/geometry/types';

import { createImagePixels, type ImagePixels } from './read-image';

/** Bounds are in points, from the top-left corner of the page. */
interface PdfPage extends Size {
  /** Lines in drawing order, joined with `\n`. */
  text: string;
  textRuns: { text: string; bounds: Rect }[];
  /** In drawing order. */
  images: (ImagePixels & { bounds: Rect })[];
}

interface PdfContents {
  pages: PdfPage[];
  /** The text of every page, with each run of white space as one space. */
  text: string;
  /** The titles of the top-level bookmarks. */
  bookmarks: string[];
}

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

function importPdfjs(): Promise<typeof Pdfjs> {
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

async function openDocument(bytes: Uint8Array): Promise<Pdfjs.PDFDocumentProxy> {
  const pdfjs = await importPdfjs();
  return pdfjs.getDocument({
    // pdf.js takes ownership of the buffer.
    data: new Uint8Array(bytes),
    standardFontDataUrl: `${PACKAGE_DIRECTORY}/standard_fonts/`,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
}

async function readImages(page: Pdfjs.PDFPageProxy): Promise<PdfPage['images']> {
  const { OPS, Util } = await importPdfjs();
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: PdfPage['images'] = [];
  const savedTransforms: number[][] = [];
  let transform = page.getViewport({ scale: 1 }).transform;

  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedTransforms.push(transform);
    if (operator === OPS.restore) transform = savedTransforms.pop() ?? transform;
    if (operator === OPS.transform) transform = Util.transform(transform, argsArray[index]);
    if (operator !== OPS.paintImageXObject) continue;

    const objectId: string = argsArray[index][0];
    const objects = objectId.startsWith('g_') ? page.commonObjs : page.objs;
    const image = await new Promise<Size & { data: Uint8Array }>((resolve) => objects.get(objectId, resolve));
    const [width = 0, , , height = 0, x = 0, y = 0] = transform;
    const bounds = { x, y: Math.min(y, y + height), width, height: Math.abs(height) };
    images.push({ ...createImagePixels(image, image.data), bounds });
  }
  return images;
}

async function readPage(page: Pdfjs.PDFPageProxy): Promise<PdfPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  return {
    width,
    height,
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    textRuns: items
      .filter((item) => item.str.trim() !== '')
      .map((item) => ({
        text: item.str,
        bounds: {
          x: item.transform[4],
          y: height - item.transform[5] - item.height,
          width: item.width,
          height: item.height,
        },
      })),
    images: await readImages(page),
  };
}

/** Reads a PDF back as a viewer does, with pdf.js. */
export async function readPdf(bytes: Uint8Array): Promise<PdfContents> {
  const pdfDocument = await openDocument(bytes);
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdfDocument.getPage(pageNumber)));
  }
  const bookmarks = ((await pdfDocument.getOutline()) ?? []).map((item) => item.title);
  await pdfDocument.destroy();
  const text = pages.map((page) => page.text).join(' ');
  return { pages, bookmarks, text: text.replace(/\s+/g, ' ') };
}

/** One PNG for each page, at `scale` pixels a point. */
export async function renderPdfPages(bytes: Uint8Array, scale = 1.5): Promise<Uint8Array[]> {
  const pdfDocument = await openDocument(bytes);
  const images: Uint8Array[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const page = await pdfDocument.getPage(pageNumber);
    const viewport = page.getViewport({ scale });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    // pdf.js declares a DOM canvas, and draws on this one in Node.
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    images.push(await canvas.encode('png'));
  }
  await pdfDocument.destroy();
  return images;
}

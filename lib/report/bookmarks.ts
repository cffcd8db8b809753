import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFContext,
  type PDFDocument,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { html, type Html, type HtmlContent } from './html';

export interface Bookmark {
  /** The id given to `renderBookmarkAnchor` or `renderBookmarkMarker`. */
  id: string;
  title: string;
  children?: readonly Bookmark[];
}

const ANCHOR_URI_PREFIX = 'bookmark:';
const SPACE_ABOVE_ANCHOR_PT = 16;

/** The printer reports no positions, but it turns a link into an annotation with a page and a rectangle. */
export function renderBookmarkAnchor(bookmarkId: string, content: HtmlContent): Html {
  return html`<a href="${ANCHOR_URI_PREFIX}${bookmarkId}">${content}</a>`;
}

/**
 * An anchor without text, to put above a repeated heading. Inside one, Chromium writes an annotation for
 * every repetition on every page, which is quadratic in the page count.
 */
export function renderBookmarkMarker(bookmarkId: string): Html {
  return html`<a class="marker" href="${ANCHOR_URI_PREFIX}${bookmarkId}"></a>`;
}

/** Replaces the anchors' links with an outline. A bookmark whose anchor was not printed is left out. */
export function addBookmarks(pdf: PDFDocument, bookmarks: readonly Bookmark[]): void {
  const { context, catalog } = pdf;
  const destinations = readAnchorDestinations(pdf);
  for (const page of pdf.getPages()) page.node.delete(PDFName.Annots);

  const outlineRef = context.nextRef();
  const items = createOutlineItems(context, bookmarks, destinations, outlineRef);
  if (items.length === 0) return;
  context.assign(
    outlineRef,
    context.obj({ Type: 'Outlines', First: items[0], Last: items.at(-1), Count: items.length }),
  );
  catalog.set(PDFName.of('Outlines'), outlineRef);
}

function readAnchorDestinations(pdf: PDFDocument): Map<string, PDFArray> {
  const destinations = new Map<string, PDFArray>();
  for (const page of pdf.getPages()) {
    for (const annotationRef of page.node.Annots()?.asArray() ?? []) {
      const annotation = pdf.context.lookup(annotationRef, PDFDict);
      const action = annotation.lookupMaybe(PDFName.of('A'), PDFDict);
      const uri = action?.lookupMaybe(PDFName.of('URI'), PDFString, PDFHexString)?.decodeText();
      const bookmarkId = uri?.slice(ANCHOR_URI_PREFIX.length);
      // An anchor that wraps has one annotation a line.
      if (bookmarkId === undefined || destinations.has(bookmarkId)) continue;
      const { y, height } = annotation.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
      const top = y + height + SPACE_ABOVE_ANCHOR_PT;
      destinations.set(bookmarkId, pdf.context.obj([page.ref, 'XYZ', null, top, null]));
    }
  }
  return destinations;
}

function createOutlineItems(
  context: PDFContext,
  bookmarks: readonly Bookmark[],
  destinations: ReadonlyMap<string, PDFArray>,
  parentRef: PDFRef,
): PDFRef[] {
  const items = bookmarks
    .filter(({ id }) => destinations.has(id))
    .map((bookmark) => ({ ...bookmark, ref: context.nextRef() }));
  for (const [index, { id, title, children = [], ref }] of items.entries()) {
    const childRefs = createOutlineItems(context, children, destinations, ref);
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: destinations.get(id),
      Parent: parentRef,
      Prev: items[index - 1]?.ref,
      Next: items[index + 1]?.ref,
      First: childRefs[0],
      Last: childRefs.at(-1),
      // A negative count shows the item collapsed.
      Count: childRefs.length > 0 ? -childRefs.length : undefined,
    });
    context.assign(ref, item);
  }
  return items.map(({ ref }) => ref);
}

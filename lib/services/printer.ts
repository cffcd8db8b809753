import type { Size } from '@/lib/geometry/types';

export interface PageMargins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PrintRequest {
  /** Has a `<head>`, and no `@page` rule: the platforms take margins differently, so the printer applies `margins`. */
  html: string;
  /** In points. */
  paperSize: Size;
  /** In points. */
  margins: PageMargins;
}

export interface Printer {
  /** The longest `html`, in UTF-8 bytes, that this platform's web view loads. */
  maxHtmlBytes: number;
  /** Resolves to the URI of a temporary PDF. Calls run one at a time, and reject after a timeout. */
  printToFile(request: PrintRequest): Promise<string>;
}

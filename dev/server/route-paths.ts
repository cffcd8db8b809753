/** Takes a PrintRequest as JSON, and responds with the PDF. */
export const PRINT_PATH = '/preview/print';

/** Serves the pdfjs-dist package: the library, its worker, fonts and decoders. */
export const PDFJS_PATH = '/preview/pdfjs';

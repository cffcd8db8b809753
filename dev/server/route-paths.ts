/** Takes a PrintRequest as JSON, and responds with the PDF. */
export const PRINT_PATH = '/preview/print';

/** Each serves the files of an installed package that the browser imports itself, outside Metro's bundle. */
export const PDFJS_PATH = '/preview/pdfjs-dist';
export const HEIC_DECODER_PATH = '/preview/heic-to';

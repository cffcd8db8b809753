/** The `code` of an error thrown by an Expo module, such as `ERR_PDF_LOCKED`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

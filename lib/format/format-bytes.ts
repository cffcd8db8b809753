/** `412 KB`, `6.2 MB` or `1.4 GB`, in the decimal units that phones show. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = byteCount / 1e6;
  if (Math.round(megabytes) < 1000) return `${Number(megabytes.toFixed(megabytes < 100 ? 1 : 0))} MB`;
  return `${Number((byteCount / 1e9).toFixed(1))} GB`;
}

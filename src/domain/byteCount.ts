const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** In decimal units, as phones report storage: "0.4 MB", "37 MB", "4.3 GB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 999.5) return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  return `${megabytes.toFixed(megabytes < 9.95 ? 1 : 0)} MB`;
}

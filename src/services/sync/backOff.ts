/** 1, 2, 4… seconds, up to half a minute. */
export function backOffMs(failures: number): number {
  return Math.min(30_000, 1000 * 2 ** (failures - 1));
}

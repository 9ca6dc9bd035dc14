/** Returns the timestamp `hourCount` hours before now. */
export function getPastTimestamp(hourCount: number) {
  return new Date(Date.now() - hourCount * 3_600_000).toISOString();
}

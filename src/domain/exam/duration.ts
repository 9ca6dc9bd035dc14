export function toWholeMinutes(durationMs: number): number {
  return Math.ceil(durationMs / 60_000);
}

/** Formats `totalSeconds` as `H:MM:SS`. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

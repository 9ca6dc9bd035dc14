/** The delay before a failed background sync runs again. */
export const RETRY_INTERVAL_MS = 30_000;

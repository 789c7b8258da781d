export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The calendar date in the local time zone, as `YYYY-MM-DD`. */
export function formatDate(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return formatDateTime(timeMs - offsetMs).slice(0, 10);
}

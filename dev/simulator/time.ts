export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The calendar date in the local time zone, as `YYYY-MM-DD`. */
export function formatDate(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * minuteMs;
  return formatDateTime(timeMs - offsetMs).slice(0, 10);
}

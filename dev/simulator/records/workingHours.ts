import type { Random } from '../numbers';
import { DAY_MS, HOUR_MS } from '../time';

const SUNDAY = 0;
const SATURDAY = 6;
const SHIFT_START_HOUR = 6;

function getShiftEndHour(weekday: number): number {
  if (weekday === SUNDAY) return SHIFT_START_HOUR;
  return weekday === SATURDAY ? 12 : 18;
}

/**
 * `timeMs` if it lies in a local working shift, otherwise a time late in the shift before it.
 * The hours just before `nowMs` always count, so that a crane has recent runs on any day.
 */
export function findWorkingTime(timeMs: number, nowMs: number, random: Random): number {
  if (nowMs - timeMs < 3 * HOUR_MS) return timeMs;
  const date = new Date(timeMs);
  const hour = date.getHours();
  if (hour >= SHIFT_START_HOUR && hour < getShiftEndHour(date.getDay())) return timeMs;
  if (hour < SHIFT_START_HOUR) date.setTime(timeMs - DAY_MS / 2);
  if (date.getDay() === SUNDAY) date.setDate(date.getDate() - 1);
  const shiftEndMs = date.setHours(getShiftEndHour(date.getDay()), 0, 0, 0);
  return shiftEndMs - Math.round(random.getBetween(0.1, 4) * HOUR_MS);
}

import type { Random } from '../numbers';
import { dayMs, hourMs } from '../time';

const sunday = 0;
const saturday = 6;
const shiftStartHour = 6;

function getShiftEndHour(weekday: number): number {
  if (weekday === sunday) return shiftStartHour;
  return weekday === saturday ? 12 : 18;
}

/**
 * `timeMs` if it lies in a local working shift, otherwise a time late in the shift before it.
 * The hours just before `nowMs` always count, so that a crane has recent runs on any day.
 */
export function findWorkingTime(timeMs: number, nowMs: number, random: Random): number {
  if (nowMs - timeMs < 3 * hourMs) return timeMs;
  const date = new Date(timeMs);
  const hour = date.getHours();
  if (hour >= shiftStartHour && hour < getShiftEndHour(date.getDay())) return timeMs;
  if (hour < shiftStartHour) date.setTime(timeMs - dayMs / 2);
  if (date.getDay() === sunday) date.setDate(date.getDate() - 1);
  const shiftEndMs = date.setHours(getShiftEndHour(date.getDay()), 0, 0, 0);
  return shiftEndMs - Math.round(random.getBetween(0.1, 4) * hourMs);
}

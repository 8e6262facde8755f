import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { HELD_DAYS } from "./limits";

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A moment, as ISO 8601 in UTC with milliseconds. Instants compare as strings. */
export type Instant = string;
/** Includes both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

/** The date at a moment, in the organisation's zone. */
export function dayAt(epochMs: number, utcOffsetMinutes: number): Day {
  return toInstant(epochMs + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
}

/** The moment, in epoch milliseconds, when a day begins in the organisation's zone. */
export function startOfDay(day: Day, utcOffsetMinutes: number): number {
  return Date.parse(day) - utcOffsetMinutes * MINUTE_MS;
}

export function addDays(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY_MS, 0);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function isoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - isoWeekday(day));
}

/** `count` days that end on `day`. */
export function lastDays(day: Day, count: number): DayRange {
  return { from: addDays(day, 1 - count), to: day };
}

export function daysOf({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

export function ageOn(dob: Day, day: Day): number {
  return dayjs.utc(day).diff(dayjs.utc(dob), "year");
}

/** The earliest date whose marks and logs a phone holds. */
export function firstHeldDay(today: Day): Day {
  return lastDays(today, HELD_DAYS).from;
}

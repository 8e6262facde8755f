// Rules that depend on the day or on another row. The phone and the server both apply them.
import { ageOn, daysBetween, isoWeekday, type Day } from "./dates";
import type { Reason } from "./reasons";
import type { Batch, Enrolment } from "./rows";
import { hasEnded } from "./schemas";
import type { Fields } from "./tables";
import type { Role } from "./users";

export const AGE_RANGE = { min: 3, max: 18 } as const;
export const MARKING_WINDOW_DAYS = 7;

export function ageFault(dob: Day, today: Day): Reason | null {
  const age = ageOn(dob, today);
  return age < AGE_RANGE.min || age > AGE_RANGE.max ? "age_range" : null;
}

/** `madeOn` is the day the mark was made, not the day it arrives: a week offline loses nothing. */
export function markDateFault(role: Role, date: Day, madeOn: Day): Reason | null {
  if (role === "coordinator") return null;
  if (date > madeOn) return "date_in_future";
  return daysBetween(date, madeOn) > MARKING_WINDOW_DAYS ? "date_too_old" : null;
}

type Schedule = Pick<Batch, "startDate" | "endDate" | "weekdays">;

export function isRunning(batch: Pick<Batch, "startDate" | "endDate">, day: Day): boolean {
  return batch.startDate <= day && day <= batch.endDate;
}

export function isClassDay(batch: Schedule, day: Day): boolean {
  return isRunning(batch, day) && batch.weekdays.includes(isoWeekday(day));
}

const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

/** Fills in the dates that an enrolment was saved without. `stored` is the enrolment as it stood. */
export function enrolmentDates(
  { completion, enrolledOn, endedOn }: Pick<Fields<"enrolments">, "completion" | "enrolledOn" | "endedOn">,
  batch: Pick<Batch, "startDate" | "endDate">,
  savedOn: Day,
  stored?: Enrolment,
): Pick<Enrolment, "enrolledOn" | "endedOn"> {
  const began = enrolledOn ?? stored?.enrolledOn ?? batch.startDate;
  if (!hasEnded(completion)) return { enrolledOn: began, endedOn: null };
  if (endedOn) return { enrolledOn: earlier(began, endedOn), endedOn };
  const ended = (stored?.completion === completion && stored.endedOn) || earlier(batch.endDate, savedOn);
  return {
    enrolledOn: began,
    endedOn: laterDay(stored?.breaks.at(-1)?.returnedOn ?? began, laterDay(began, ended)),
  };
}

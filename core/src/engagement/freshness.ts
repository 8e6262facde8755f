// Whether a class day without marks was not marked, or is only waiting on a phone.
import { daysOf, isoWeekday, type Day } from "../dates";
import type { Batch } from "../rows";
import { isRunning } from "../rules";
import { watchedRange } from "./periods";
import { THRESHOLDS } from "./thresholds";
import type { DayState, Gaps, TutorSync } from "./types";

export interface Marking extends Pick<Batch, "startDate" | "endDate" | "weekdays"> {
  tutors: TutorSync[];
  /** The days of `watchedRange` that have marks, and those with someone on the roll. */
  markedDays: Day[];
  rollDays: Day[];
}

export type Freshness = Gaps & { days: DayState[] };

export const noGaps = (): Freshness => ({ days: [], waiting: [], unmarked: [] });

/** A sync on the day itself may have come before the class. */
export const mayHoldMarks = ({ syncedOn }: TutorSync, day: Day): boolean =>
  syncedOn === null || syncedOn <= day;

/** Gives the function that judges a batch's recent days. */
export function freshnessOn(today: Day): (batch: Marking) => Freshness {
  const range = watchedRange(today);
  const watched = daysOf(range).map((day, at) => ({ day, at, weekday: isoWeekday(day) }));
  const past = watched.slice(0, -1);

  return (batch) => {
    if (batch.endDate < range.from || batch.startDate > range.to) return noGaps();
    const { weekdays, tutors } = batch;
    const states = watched.map(({ day, weekday }): DayState => {
      if (batch.markedDays.includes(day)) return "marked";
      if (!weekdays.includes(weekday) || !isRunning(batch, day) || !batch.rollDays.includes(day))
        return "no_class";
      if (day === today) return "due";
      return tutors.some((tutor) => mayHoldMarks(tutor, day)) ? "waiting" : "not_marked";
    });
    // A week holds only one class of a weekly batch, which could then never be flagged.
    const earlierClass = past.filter(({ weekday }) => weekdays.includes(weekday)).at(-THRESHOLDS.missingDays);
    const checked = past.slice(Math.min(past.length - THRESHOLDS.freshnessDays, earlierClass?.at ?? 0));
    const daysThatAre = (state: DayState): Day[] =>
      checked.filter(({ at }) => states[at] === state).map(({ day }) => day);
    const unknown = daysThatAre("waiting");
    const waiting = tutors
      .map((tutor) => ({ days: unknown.filter((day) => mayHoldMarks(tutor, day)), ...tutor }))
      .filter(({ days }) => days.length > 0);
    return { days: states.slice(-THRESHOLDS.stripDays), waiting, unmarked: daysThatAre("not_marked") };
  };
}

const distinct = (days: Day[]): Day[] => [...new Set(days)].sort();

/** Each phone once, the furthest behind first, and each day once. */
export function mergeGaps(parts: readonly Gaps[]): Gaps {
  const behind = parts.filter(hasGaps);
  const phones = new Map<string, Gaps["waiting"][number]>();
  for (const phone of behind.flatMap(({ waiting }) => waiting)) {
    const known = phones.get(phone.userId)?.days ?? [];
    phones.set(phone.userId, { ...phone, days: distinct([...known, ...phone.days]) });
  }
  return {
    waiting: [...phones.values()].sort((a, b) => b.days.length - a.days.length),
    unmarked: distinct(behind.flatMap(({ unmarked }) => unmarked)),
  };
}

export function hasGaps({ waiting, unmarked }: Gaps): boolean {
  return waiting.length > 0 || unmarked.length > 0;
}

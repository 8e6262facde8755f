// Whether a class day without marks was not marked, or is only waiting on a phone.
import { daysOf, type Day } from "../dates";
import type { Batch } from "../rows";
import { isClassDay } from "../rules";
import { stripRange } from "./periods";
import { THRESHOLDS } from "./thresholds";
import type { DayState, Gaps, TutorSync } from "./types";

export interface Marking extends Pick<Batch, "startDate" | "endDate" | "weekdays"> {
  tutors: TutorSync[];
  /** Must include every marked day of the strip. */
  markedDays: Day[];
  /** When the first student joined, and when the last one left: null until each has happened. */
  firstJoinedOn: Day | null;
  lastLeftOn: Day | null;
}

/** A sync on the day itself may have come before the class. */
export const mayHoldMarks = ({ syncedOn }: TutorSync, day: Day): boolean =>
  syncedOn === null || syncedOn <= day;

function hasRoll({ firstJoinedOn, lastLeftOn }: Marking, day: Day): boolean {
  return firstJoinedOn !== null && firstJoinedOn <= day && (lastLeftOn === null || day < lastLeftOn);
}

function stateOf(batch: Marking, day: Day, today: Day): DayState {
  if (batch.markedDays.includes(day)) return "marked";
  if (!hasRoll(batch, day) || !isClassDay(batch, day)) return "no_class";
  if (day === today) return "due";
  return batch.tutors.some((tutor) => mayHoldMarks(tutor, day)) ? "waiting" : "not_marked";
}

/** Gives the function that judges a batch's recent days. */
export function freshnessOn(today: Day): (batch: Marking) => Gaps & { days: DayState[] } {
  const range = stripRange(today);
  const strip = daysOf(range);
  const firstChecked = strip.length - 1 - THRESHOLDS.freshnessDays;
  return (batch) => {
    if (batch.endDate < range.from || batch.startDate > range.to)
      return { days: [], waiting: [], unmarked: [] };
    const days = strip.map((day) => stateOf(batch, day, today));
    const checked = (state: DayState): Day[] =>
      strip.filter((_, at) => at >= firstChecked && days[at] === state);
    const unknown = checked("waiting");
    const waiting = batch.tutors.flatMap((tutor) => {
      const unsent = unknown.filter((day) => mayHoldMarks(tutor, day));
      return unsent.length > 0 ? { ...tutor, days: unsent } : [];
    });
    return { days, waiting, unmarked: checked("not_marked") };
  };
}

const distinct = (days: Day[]): Day[] => [...new Set(days)].sort();

/** Each phone once, the furthest behind first, and each day once. */
export function mergeGaps(parts: readonly Gaps[]): Gaps {
  const phones = new Map<string, Gaps["waiting"][number]>();
  for (const phone of parts.flatMap(({ waiting }) => waiting)) {
    const known = phones.get(phone.userId)?.days ?? [];
    phones.set(phone.userId, { ...phone, days: distinct([...known, ...phone.days]) });
  }
  return {
    waiting: [...phones.values()].sort((a, b) => b.days.length - a.days.length),
    unmarked: distinct(parts.flatMap(({ unmarked }) => unmarked)),
  };
}

export function isUpToDate({ waiting, unmarked }: Gaps): boolean {
  return waiting.length === 0 && unmarked.length === 0;
}

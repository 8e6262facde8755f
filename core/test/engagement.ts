// Engagement entries made from a few facts. TODAY is a Monday.
import { centerEntries, daysOf, noCounts, watchedRange } from "../src";

export const TODAY = "2026-10-12";

export const tutor = (name, syncedOn) => ({ userId: name, name, syncedOn });

/** A running batch with nothing wrong, Monday to Saturday. `missed` lists recent days that have no marks. */
export function batchFacts({ missed = [], counts = {}, ...facts }: Record<string, any> = {}) {
  return {
    batchId: "batch",
    title: "Digital basics",
    startDate: "2026-08-01",
    endDate: "2026-12-15",
    weekdays: [1, 2, 3, 4, 5, 6],
    tutors: [tutor("Imran", TODAY)],
    markedDays: daysOf(watchedRange(TODAY)).filter(
      (day) => day !== "2026-10-04" && day !== "2026-10-11" && !missed.includes(day),
    ),
    lastMarkedOn: TODAY,
    name: null,
    rollDays: daysOf(watchedRange(TODAY)),
    continuing: 10,
    counts: { ...noCounts(), enrolled: 10, girls: 4, ...counts },
    ...facts,
  };
}

export function centerOf(batches, { range = null, today = TODAY, ...center }: Record<string, any> = {}) {
  const facts = {
    centerId: "center",
    name: "Rampur",
    district: "Sitapur",
    archived: false,
    weeks: { present: [], absent: [] },
  };
  return centerEntries(range, today)({ ...facts, ...center }, batches.map(batchFacts));
}

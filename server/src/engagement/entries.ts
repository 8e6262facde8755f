// Writes each center's entry of a reply as JSON, and reuses it while nothing behind it has changed.
import {
  centerEntries,
  dayAt,
  seesBatch,
  THRESHOLDS,
  worksAtCenters,
  type BatchFacts,
  type CenterEngagement,
  type Day,
  type DayRange,
  type TutorSync,
  type User,
} from "@field/core";
import { LRUCache } from "lru-cache";
import { hash } from "node:crypto";
import type { CenterRow, ClassRow, StaffRow } from "./counts";
import { Tally } from "./tally";

/** With its center, this is all that an entry may depend on: the two together are its key. */
export interface View {
  viewer: Pick<User, "id" | "role">;
  range: DayRange | null;
  today: Day;
  utcOffsetMinutes: number;
  /** Only their batches count. */
  classes: ClassRow[];
  listsBatches: boolean;
}

/** A batch's named tutor can mark it only while they are one of these. */
function activeTutors(staff: StaffRow[], utcOffsetMinutes: number): Map<string, TutorSync> {
  return new Map(
    staff
      .filter(({ role }) => worksAtCenters(role))
      .map(({ id: userId, name, lastCleanSyncAt: syncedAt }) => [
        userId,
        { userId, name, syncedOn: syncedAt && dayAt(Date.parse(syncedAt), utcOffsetMinutes) },
      ]),
  );
}

function entriesOf(view: View): (center: CenterRow) => CenterEngagement {
  const { viewer, range, today, classes } = view;
  const titles = new Map(classes.map(({ id, title }) => [id, title]));
  const tally = new Tally(range, today);
  const entryOf = centerEntries(range, today);
  const noWeeks = (): number[] => Array<number>(THRESHOLDS.trendWeeks).fill(0);
  return ({ centerId, name, district, archived, batches, staff }) => {
    const tutors = activeTutors(staff, view.utcOffsetMinutes);
    const weeks = { present: noWeeks(), absent: noWeeks() };
    const facts: BatchFacts[] = [];
    for (const row of batches) {
      const title = titles.get(row.classId);
      if (!title || !seesBatch(viewer, row)) continue;
      const named = row.tutorIds.map((id) => tutors.get(id)).filter((tutor) => tutor !== undefined);
      facts.push(tally.factsOf(row, weeks, title, named));
    }
    const entry: CenterEngagement = entryOf({ centerId, name, district, archived, weeks }, facts);
    if (!view.listsBatches) entry.batches = undefined;
    return entry;
  };
}

const KEPT_CHARACTERS = 4_000_000;

export function entriesWriter(): (centers: CenterRow[], view: View) => string {
  const written = new LRUCache<string, string>({
    maxSize: KEPT_CHARACTERS,
    sizeCalculation: (json, key) => json.length + key.length,
  });
  return (centers, view) => {
    const viewKey = hash("sha256", JSON.stringify(view), "base64");
    const entryOf = entriesOf(view);
    const entries = centers.map((center) => {
      // Its version stands for its batches.
      const key = viewKey + JSON.stringify({ ...center, batches: undefined });
      const json = written.get(key) ?? JSON.stringify(entryOf(center));
      written.set(key, json);
      return json;
    });
    return `[${entries.join(",")}]`;
  };
}

// A write can change who sees a student, or what a user reaches. Pull learns of that from what is recorded here.
import { staffOfGroup } from "@field/core";
import type { WorkingSet } from "./working-set";

export interface Consequences {
  /** Students who may have come into someone's view; they and their assessments are stamped again. */
  arrivals: Set<string>;
  departures: Map<string, { placeId: string; studentId: string }>;
  /** Staff who gained or lost a group or batch that already had rows. */
  reassigned: { volunteer: string[]; tutor: string[] };
}

const inOnlyOne = (a: string[], b: string[]): string[] =>
  [...a, ...b].filter((id) => !a.includes(id) || !b.includes(id));

export function consequencesOf(set: WorkingSet): Consequences {
  const arrivals = new Set<string>();
  const departures: Consequences["departures"] = new Map();
  const reassigned: Consequences["reassigned"] = { volunteer: [], tutor: [] };
  const depart = (placeId: string, studentId: string): void => {
    departures.set(`${placeId}/${studentId}`, { placeId, studentId });
  };

  for (const { table, before, after } of set.writes) {
    if (table === "students" && before && before.schoolId !== after.schoolId) {
      arrivals.add(after.id);
      depart(before.schoolId, after.id);
    } else if (table === "groupMembers" && (before !== undefined && !before.leftAt) !== !after.leftAt) {
      if (after.leftAt) depart(after.groupId, after.studentId);
      else arrivals.add(after.studentId);
    } else if (table === "enrolments" && (before?.deleted ?? true) !== after.deleted) {
      // Whoever registered a student sees them exactly while no batch has them.
      arrivals.add(after.studentId);
      depart(
        after.deleted ? after.batchId : set.require("students", after.studentId).createdBy,
        after.studentId,
      );
    } else if (table === "groups" && before) {
      reassigned.volunteer.push(...inOnlyOne(staffOfGroup(before), staffOfGroup(after)));
    } else if (table === "batches" && before) {
      reassigned.tutor.push(...inOnlyOne(before.tutorIds, after.tutorIds));
    }
  }
  return { arrivals, departures, reassigned };
}

// A write can change who sees a student, or what a user reaches. Pull learns of that from what is recorded here.
import { staffOfGroup } from "@field/core";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { insertRows, isAmong } from "../../db/json";
import { assessments, departures, lapses, scopes, students, users } from "../../db/schema";
import type { Lapse, Outcome, RowWrite } from "./working-set";

export type Departure = [placeId: string, studentId: string];

export async function recordDepartures(tx: Db, left: Departure[], stamp: number): Promise<void> {
  const rows = new Map(
    left.map(([placeId, studentId]) => [placeId + studentId, { placeId, studentId, stamp }]),
  );
  if (rows.size > 0)
    await tx.execute(insertRows(departures, [...rows.values()], [departures.placeId, departures.studentId]));
}

/** Students who may have come into someone's view are stamped again, with their assessments. */
export async function recordArrivals(tx: Db, ids: string[], stamp: number): Promise<void> {
  if (ids.length === 0) return;
  await tx
    .update(students)
    .set({ stamp })
    .where(and(isAmong(students.id, ids), ne(students.stamp, stamp)));
  await tx
    .update(assessments)
    .set({ stamp })
    .where(and(isAmong(assessments.studentId, ids), ne(assessments.stamp, stamp)));
}

export async function recordMoves(
  tx: Db,
  writes: RowWrite[],
  outcomes: Outcome[],
  stamp: number,
): Promise<void> {
  const arrivals: string[] = [];
  const enrolled: string[] = [];
  const left: Departure[] = [];
  // Write by write: the sender holds a student whom one push both registers and moves away.
  for (const { table, before, after } of writes) {
    if (table !== "students" || !before || before.schoolId === after.schoolId) continue;
    arrivals.push(after.id);
    left.push([before.schoolId, after.id]);
  }
  for (const { table, before, after, live, wasLive } of outcomes) {
    if (table === "groupMembers") {
      if (after.leftAt) left.push([after.groupId, after.studentId]);
      else if (before?.leftAt !== null) arrivals.push(after.studentId);
    } else if (table === "enrolments" && !(live && wasLive)) {
      arrivals.push(after.studentId);
      if (live) enrolled.push(after.studentId);
      else left.push([after.batchId, after.studentId]);
    }
  }
  if (enrolled.length > 0) {
    // Whoever registered a student sees them exactly while no batch has them.
    const creators = await tx
      .select({ id: students.id, by: students.createdBy })
      .from(students)
      .where(isAmong(students.id, enrolled));
    left.push(...creators.map(({ id, by }): Departure => [by, id]));
  }
  await recordDepartures(tx, left, stamp);
  await recordArrivals(tx, arrivals, stamp);
}

const inOnlyOne = (a: string[], b: string[]): string[] =>
  [...a, ...b].filter((id) => !a.includes(id) || !b.includes(id));

/** Whoever gained or lost a group or batch that already had rows downloads afresh, and keeps the days of grace. */
export async function recordReassignments(
  tx: Db,
  writes: RowWrite[],
  stamp: number,
  ending: Pick<Lapse, "endedAt" | "resent">,
): Promise<void> {
  const ended: Lapse[] = [];
  for (const { table, before, after } of writes) {
    let affected;
    if (table === "groups" && before) {
      const staff = inOnlyOne(staffOfGroup(before), staffOfGroup(after));
      if (staff.length > 0) affected = and(isAmong(users.id, staff), eq(users.role, "volunteer"));
    } else if (table === "batches" && before) {
      const tutors = inOnlyOne(before.tutorIds, after.tutorIds);
      const named = and(isAmong(users.id, tutors), eq(users.role, "tutor"));
      const atOneCenter = sql`${users.id} in (select user_id from ${scopes}
        where ${isAmong(scopes.centerId, [before.centerId, after.centerId])} group by user_id having count(*) = 1)`;
      if (before.centerId !== after.centerId) affected = sql`${named} or ${atOneCenter}`;
      else if (tutors.length > 0) affected = named;
    }
    if (!affected) continue;
    await tx.update(users).set({ resetStamp: stamp }).where(affected);
    ended.push({ table: table as Lapse["table"], id: after.id, was: before, ...ending });
  }
  if (ended.length > 0) await tx.insert(lapses).values(ended);
}

import { toInstant, withoutName, type User } from "@field/core";
import { eq } from "drizzle-orm";
import { replaceMentions } from "../admin/mentions";
import { momentOf, type Context } from "../context";
import { merges, photos, students } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";
import { Actors } from "../sync/push/actors";
import { recordArrivals, recordDepartures, type Departure } from "../sync/push/consequences";
import { fill, type Lookup } from "../sync/push/lookups";
import { storeSet } from "../sync/push/store";
import { studentLookups } from "../sync/push/wanted";
import { WorkingSet } from "../sync/push/working-set";
import { moveHistory, REPOINTED } from "./history";

const placesOf = (set: WorkingSet, id: string): string[] => [
  ...set.of("groupMembers", id).map(({ groupId }) => groupId),
  ...set.of("enrolments", id).map(({ batchId }) => batchId),
];

function* everythingOf(set: WorkingSet, ids: string[]): Iterable<Lookup> {
  for (const id of ids) {
    yield* studentLookups(set, id);
    for (const table of REPOINTED) yield [table, "studentId", id];
    for (const placeId of placesOf(set, id)) yield ["attendance", "enrolment", `${placeId}/${id}`];
  }
}

/** A repeat is harmless, since its reply may have been lost. */
export function mergeStudents(context: Context, user: User, id: string, intoId: string): Promise<void> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const set = new WorkingSet();
    await fill(tx, set, () => everythingOf(set, [id, intoId]), {});
    const moment = momentOf(context);
    const actor = new Actors(set, user, moment, user.role === "admin").current;
    const repeats = set.merges.get(id)?.intoId === intoId;
    for (const named of repeats ? [intoId] : [id, intoId]) {
      const student = set.get("students", named);
      if (!student && actor.reach.everything) throw new ApiError(404, "unknown_student");
      if (!student || !actor.sees(student)) throw new ApiError(403, "out_of_reach");
      if (student.status === "deleted") throw new ApiError(409, "student_deleted");
    }
    if (repeats) return;

    const { schoolId, createdBy, creatorLeft } = set.require("students", id);
    const left = [schoolId, createdBy, ...placesOf(set, id)].map((placeId): Departure => [placeId, id]);
    const now = toInstant(moment.now);
    moveHistory(set, id, intoId, user.id, now);
    await storeSet(tx, set, stamp);
    // Notes must name the child as the remaining record does, or her deletion would miss them.
    const [{ name }, kept] = [set.require("students", id), set.require("students", intoId)];
    if (withoutName(kept.name, name) === kept.name)
      await replaceMentions(tx, { stamp, now }, { id: intoId, name }, kept.name);
    await recordDepartures(tx, left, stamp);
    await recordArrivals(tx, [intoId], stamp);
    await tx.delete(photos).where(eq(photos.studentId, id));
    await tx.delete(students).where(eq(students.id, id));
    await tx.update(merges).set({ intoId }).where(eq(merges.intoId, id));
    await tx.insert(merges).values({ id, intoId, schoolId, createdBy, creatorLeft, mergedAt: now });
  });
}

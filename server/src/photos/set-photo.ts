import { toInstant, type Instant, type PhotoReply, type User } from "@field/core";
import { eq } from "drizzle-orm";
import { hashOf } from "../auth/secrets";
import { momentOf, type Context } from "../context";
import { photos, students } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";
import { Actors } from "../sync/push/actors";
import { fill, type Lookup } from "../sync/push/lookups";
import { lapseLookups, studentLookups } from "../sync/push/wanted";
import { WorkingSet } from "../sync/push/working-set";

/** Stores a photo or removes it, unless that was done later by someone else. Answers with the one that stands. */
export function setPhoto(
  context: Context,
  user: User,
  named: string,
  jpeg: Buffer | null,
  { updatedAt, afterRestore }: { updatedAt?: Instant; afterRestore?: boolean },
): Promise<PhotoReply> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const set = new WorkingSet();
    function* wanted(): Iterable<Lookup> {
      yield* studentLookups(set, set.merges.get(named)?.intoId ?? named);
      yield* lapseLookups(set, user.id);
    }
    await fill(tx, set, wanted, {});
    const merge = set.merges.get(named);
    const student = set.get("students", merge?.intoId ?? named);
    const moment = momentOf(context);
    const now = toInstant(moment.now);
    const photoAt = updatedAt && updatedAt < now ? updatedAt : now;

    // A first photo, or its repeat, is part of its registration, and has the same days of grace.
    const registers = student?.createdBy === user.id && (!student.photoPath || student.photoAt === photoAt);
    const actors = new Actors(set, user, moment);
    const former = actors.former(photoAt, ({ resent }) => registers || (resent && Boolean(afterRestore)));
    if (!student || ![actors.current, ...former].some((actor) => actor.sees(student)))
      throw new ApiError(403, "out_of_reach");
    if (student.status === "deleted") throw new ApiError(403, "student_deleted");

    const { id } = student;
    // The path changes with the picture, which tells phones that their copy is old.
    const photoPath = jpeg && `/students/${id}/photo?v=${hashOf(jpeg).slice(0, 12)}`;
    const outdated = student.photoAt && student.photoAt > photoAt && student.photoAt <= now;
    if (outdated && photoPath !== student.photoPath) return { photoPath: student.photoPath, lost: true };
    // The photo of a merged record went with it.
    if (outdated || (merge && !jpeg)) return { photoPath: student.photoPath };
    await tx.delete(photos).where(eq(photos.studentId, id));
    if (jpeg) await tx.insert(photos).values({ studentId: id, jpeg });
    await tx.update(students).set({ photoPath, photoAt, stamp }).where(eq(students.id, id));
    return { photoPath, ...(updatedAt && updatedAt !== photoAt && { updatedAt: photoAt }) };
  });
}

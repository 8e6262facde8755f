import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { assessments, deletionRequests, photos, students, users } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";
import { applyUserChange } from "./users";

/** Enrolments, marks, gender, grade and school stay, so that no figure moves. */
async function anonymiseStudent(tx: Db, stamp: number, id: string): Promise<void> {
  await tx
    .update(students)
    .set({ status: "deleted", name: "", searchName: "", guardianName: "", dob: null, photoPath: null, stamp })
    .where(eq(students.id, id));
  await tx.delete(photos).where(eq(photos.studentId, id));
  await tx.update(assessments).set({ notes: null, stamp }).where(eq(assessments.studentId, id));
}

async function anonymiseAccount(tx: Db, stamp: number, id: string): Promise<void> {
  await applyUserChange(tx, stamp, id, { status: "disabled", name: "" });
  await tx.update(users).set({ email: "" }).where(eq(users.id, id));
}

async function closeRequests(tx: Db, stamp: number, where: SQL | undefined): Promise<void> {
  const status = sql`case when ${deletionRequests.status} = 'open' then 'done' else ${deletionRequests.status} end`;
  await tx.update(deletionRequests).set({ status, reason: "", stamp }).where(where);
}

/** Repeating a decision is harmless, since its reply may have been lost; reversing one is refused. */
export function decideRequest(context: Context, id: string, decision: "done" | "rejected"): Promise<void> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const [request] = await tx.select().from(deletionRequests).where(eq(deletionRequests.id, id));
    if (!request) throw new ApiError(404, "unknown_request");
    if (request.status === decision) return;
    if (request.status !== "open") throw new ApiError(409, "already_decided", { status: request.status });

    const { studentId, requesterId } = request;
    if (decision === "rejected") {
      await tx.update(deletionRequests).set({ status: decision, stamp }).where(eq(deletionRequests.id, id));
    } else if (studentId) {
      await anonymiseStudent(tx, stamp, studentId);
      await closeRequests(tx, stamp, eq(deletionRequests.studentId, studentId));
    } else {
      await anonymiseAccount(tx, stamp, requesterId);
      await closeRequests(
        tx,
        stamp,
        and(eq(deletionRequests.requesterId, requesterId), isNull(deletionRequests.studentId)),
      );
    }
  });
}

import { toInstant } from "@field/core";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { deletionRequests } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";
import { eraseAccount, eraseStudent } from "./erasure";

/** Whose data is deleted. */
export type Erasure = { studentId: string } | { userId: string };

const erase = (context: Context, tx: Db, stamp: number, whose: Erasure): Promise<void> =>
  "studentId" in whose
    ? eraseStudent(tx, stamp, toInstant(context.now()), whose.studentId)
    : eraseAccount(tx, stamp, toInstant(context.now()), whose.userId);

/** Repeating a decision is harmless, since its reply may have been lost; reversing one is refused. */
export function decideRequest(context: Context, id: string, decision: "done" | "rejected"): Promise<Erasure> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const [request] = await tx.select().from(deletionRequests).where(eq(deletionRequests.id, id));
    if (!request) throw new ApiError(404, "unknown_request");
    const { studentId, requesterId: userId, status } = request;
    const whose = studentId ? { studentId } : { userId };
    if (status === decision) return whose;
    if (status !== "open") throw new ApiError(409, "already_decided", { status });
    if (decision === "done") await erase(context, tx, stamp, whose);
    else
      await tx.update(deletionRequests).set({ status: decision, stamp }).where(eq(deletionRequests.id, id));
    return whose;
  });
}

/** After a restore, the request that was approved may be gone too. */
export function repeatErasure(context: Context, whose: Erasure): Promise<void> {
  return writeTransaction(context.db, context.now(), (tx, stamp) => erase(context, tx, stamp, whose));
}

// Deleting a person's data. Enrolments, marks, gender, grade and school stay, so that no figure moves.
import { blanksOf, PERSONAL_TABLES, type Instant } from "@field/core";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { deletionRequests, merges, photos, removedRows, students, users } from "../db/schema";
import { SQL_TABLES } from "../db/synced";
import { ApiError } from "../http/api";
import { searchFieldsOf } from "../sync/search";
import { replaceMentions, withValues } from "./mentions";
import { applyUserChange, requireUser } from "./users";

async function closeRequests(tx: Db, stamp: number, where: SQL | undefined): Promise<void> {
  const status = sql`case when ${deletionRequests.status} = 'open' then 'done' else ${deletionRequests.status} end`;
  await tx.update(deletionRequests).set({ status, reason: "", stamp }).where(where);
}

export async function eraseStudent(tx: Db, stamp: number, now: Instant, named: string): Promise<void> {
  const [merge] = await tx.select().from(merges).where(eq(merges.id, named));
  const id = merge?.intoId ?? named;
  const [student] = await tx.select({ name: students.name }).from(students).where(eq(students.id, id));
  if (!student) throw new ApiError(404, "unknown_student");
  await closeRequests(tx, stamp, eq(deletionRequests.studentId, id));
  await replaceMentions(tx, { stamp, now }, { id, name: student.name });
  await tx.delete(photos).where(eq(photos.studentId, id));
  await tx.update(students).set(searchFieldsOf("")).where(eq(students.id, id));
  for (const name of PERSONAL_TABLES) {
    const table = SQL_TABLES[name];
    await tx
      .update(table)
      .set({ ...blanksOf(name), stamp })
      .where(eq("studentId" in table ? table.studentId : table.id, id));
    await tx
      .update(removedRows)
      .set({ row: withValues(blanksOf(name)) })
      .where(sql`"table" = ${name} and student_id = ${id}`);
  }
}

export async function eraseAccount(tx: Db, stamp: number, now: Instant, id: string): Promise<void> {
  if ((await requireUser(tx, id)).email)
    await applyUserChange(tx, stamp, now, id, { status: "disabled", name: "", phone: null });
  await tx.update(users).set({ email: "" }).where(eq(users.id, id));
  await closeRequests(
    tx,
    stamp,
    and(eq(deletionRequests.requesterId, id), isNull(deletionRequests.studentId)),
  );
}

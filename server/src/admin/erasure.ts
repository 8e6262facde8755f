// Deleting a person's data. Enrolments, marks, gender, grade and school stay, so that no figure moves.
import { blanksOf, PERSONAL_TABLES, withoutName, type Instant } from "@field/core";
import { and, eq, isNotNull, isNull, ne, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import {
  deletionRequests,
  enrolments,
  groupMembers,
  merges,
  photos,
  removedRows,
  sessionLogs,
  students,
  users,
} from "../db/schema";
import { SQL_TABLES } from "../db/synced";
import { ApiError } from "../http/api";
import { searchFieldsOf } from "../sync/search";
import { applyUserChange, requireUser } from "./users";

async function closeRequests(tx: Db, stamp: number, where: SQL | undefined): Promise<void> {
  const status = sql`case when ${deletionRequests.status} = 'open' then 'done' else ${deletionRequests.status} end`;
  await tx.update(deletionRequests).set({ status, reason: "", stamp }).where(where);
}

const withValues = (values: object): SQL =>
  sql`(${removedRows.row}::jsonb || ${JSON.stringify(values)}::jsonb)::json`;

/** Takes the name out of the session notes of the student's groups and batches, and out of all requests. */
async function eraseMentions(tx: Db, stamp: number, id: string, name: string): Promise<void> {
  const scrubbed = <Row extends { text: string | null }>(rows: Row[]): (Row & { text: string })[] =>
    rows.flatMap((row) => {
      const text = withoutName(row.text ?? "", name);
      return text === (row.text ?? "") ? [] : { ...row, text };
    });
  const atPlace = sql`place_id = any(array(select group_id from ${groupMembers} where student_id = ${id}
    union select batch_id from ${enrolments} where student_id = ${id}
    union select place_id from ${removedRows} where student_id = ${id}))`;

  const logs = tx
    .select({ id: sessionLogs.id, text: sessionLogs.notes })
    .from(sessionLogs)
    .where(and(atPlace, isNotNull(sessionLogs.notes)));
  for (const log of scrubbed(await logs))
    await tx.update(sessionLogs).set({ notes: log.text, stamp }).where(eq(sessionLogs.id, log.id));

  const isLog = eq(removedRows.table, "sessionLogs");
  const removed = tx
    .select({ key: removedRows.key, text: sql<string | null>`"row"->>'notes'` })
    .from(removedRows)
    .where(and(atPlace, isLog));
  for (const { key, text } of scrubbed(await removed))
    await tx
      .update(removedRows)
      .set({ row: withValues({ notes: text }) })
      .where(and(isLog, eq(removedRows.key, key)));

  const requests = tx
    .select({ id: deletionRequests.id, text: deletionRequests.reason })
    .from(deletionRequests)
    .where(ne(deletionRequests.reason, ""));
  for (const request of scrubbed(await requests))
    await tx
      .update(deletionRequests)
      .set({ reason: request.text, stamp })
      .where(eq(deletionRequests.id, request.id));
}

export async function eraseStudent(tx: Db, stamp: number, named: string): Promise<void> {
  const [merge] = await tx.select().from(merges).where(eq(merges.id, named));
  const id = merge?.intoId ?? named;
  const [student] = await tx.select({ name: students.name }).from(students).where(eq(students.id, id));
  if (!student) throw new ApiError(404, "unknown_student");
  await closeRequests(tx, stamp, eq(deletionRequests.studentId, id));
  await eraseMentions(tx, stamp, id, student.name);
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

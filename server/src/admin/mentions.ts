import { replaceName, withoutName, type Instant } from "@field/core";
import { and, eq, isNotNull, ne, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { deletionRequests, enrolments, groupMembers, removedRows, sessionLogs } from "../db/schema";
import { timesAfter } from "../sync/push/field-times";

/** A removed row with these values laid over it. */
export const withValues = (values: object): SQL =>
  sql`(${removedRows.row}::jsonb || ${JSON.stringify(values)}::jsonb)::json`;

/** Takes the name out of the session notes of the student's groups and batches, and out of all requests. */
export async function replaceMentions(
  tx: Db,
  { stamp, now }: { stamp: number; now: Instant },
  { id, name }: { id: string; name: string },
  replacement?: string,
): Promise<void> {
  const scrubbed = <Row extends { text: string | null }>(rows: Row[]): (Row & { text: string })[] =>
    rows.flatMap((row) => {
      const text = replacement
        ? replaceName(row.text ?? "", name, replacement)
        : withoutName(row.text ?? "", name);
      return text === (row.text ?? "") ? [] : { ...row, text };
    });
  const atPlace = sql`place_id = any(array(select group_id from ${groupMembers} where student_id = ${id}
    union select batch_id from ${enrolments} where student_id = ${id}
    union select place_id from ${removedRows} where student_id = ${id}))`;

  const logs = tx
    .select({
      id: sessionLogs.id,
      text: sessionLogs.notes,
      updatedAt: sessionLogs.updatedAt,
      fieldTimes: sessionLogs.fieldTimes,
    })
    .from(sessionLogs)
    .where(and(atPlace, isNotNull(sessionLogs.notes)));
  // It counts as an edit, so that a stale copy of the note cannot bring the name back.
  for (const log of scrubbed(await logs))
    await tx
      .update(sessionLogs)
      .set({ notes: log.text, stamp, ...timesAfter("sessionLogs", log, ["notes"], now) })
      .where(eq(sessionLogs.id, log.id));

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

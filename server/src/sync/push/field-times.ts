// Last-write-wins, field by field. A row's `updatedAt` is its latest edit's; `fieldTimes` holds the older ones.
import { MINUTE_MS, withCompanions, writtenFields, type Instant, type WritableTable } from "@field/core";
import type { Stored } from "./working-set";

type Timed = Pick<Stored[WritableTable], "updatedAt" | "fieldTimes">;

/** A stored time that lies after `latest` came from a wrong clock, and beats nothing. */
export const beats = (stored: Instant, incoming: Instant, latest: Instant): boolean =>
  stored > incoming && Date.parse(stored) < Date.parse(latest) + MINUTE_MS;

export const timeOf = (row: Timed, field: string): Instant => row.fieldTimes?.[field] ?? row.updatedAt;

/** The row's times once `fields` are edited at `at`. A deletion edits none, and only moves `updatedAt`. */
export function timesAfter(
  table: WritableTable,
  row: Timed,
  fields: readonly string[],
  at: Instant,
): Required<Timed> {
  const edited = withCompanions(table, fields);
  const times = writtenFields(table).map(
    (field) => [field, edited.includes(field) ? at : timeOf(row, field)] as const,
  );
  const updatedAt = times.reduce((latest, [, time]) => (time > latest ? time : latest), at);
  const older = times.filter(([, time]) => time < updatedAt);
  return { updatedAt, fieldTimes: older.length > 0 ? Object.fromEntries(older) : null };
}

/** A row after the server itself changed some fields, as a consequence of an edit made at `at`. */
export function withEdit<Table extends WritableTable>(
  table: Table,
  row: Stored[Table],
  fields: Partial<Stored[Table]>,
  at: Instant,
): Stored[Table] {
  // A removed row keeps the time of its removal.
  return { ...row, ...fields, ...(!row.deleted && timesAfter(table, row, Object.keys(fields), at)) };
}

// Which row a request is about.
import { declarationOf, fieldOf, keyOf, placeIdOf, type KeyFields, type WritableTable } from "@field/core";
import type { WriteRequest } from "./parse";
import type { Merge, Stored, WorkingSet } from "./working-set";

export interface Target<Table extends WritableTable = WritableTable> extends WriteRequest<Table> {
  /** Null when the payload does not say enough. */
  key: string | null;
  /** Set when the request names a student's record that was merged into another, and was led to that one. */
  merge?: Merge;
}

export const studentIdOf = (table: WritableTable, row: KeyFields): string | null | undefined =>
  table === "students" ? row.id : row.studentId;

/** The key of the row as the sender knows it. */
export function keyNamed(set: WorkingSet, { table, named, payload, hasOwnId }: WriteRequest): string | null {
  if (table === "groupMembers" && !hasOwnId) {
    // A membership may come with no id. It then means the one with its group, student and joining day, if any.
    const same = set
      .of(table, named.studentId ?? "")
      .filter((row) => row.groupId === named.groupId && row.joinedAt === fieldOf(payload, "joinedAt"));
    const known: Stored["groupMembers"] | undefined = same.find(({ leftAt }) => !leftAt) ?? same[0];
    if (known) return known.id;
  }
  const parts = declarationOf(table).key ?? ["id"];
  if (parts.every((part) => (part === "placeId" ? placeIdOf(named) : fieldOf(named, part))))
    return keyOf(table, named);
  const row = set.withId(table, named.id ?? "");
  return row ? keyOf(table, row) : null;
}

export function targetOf(set: WorkingSet, request: WriteRequest): Target {
  const { table, named, payload } = request;
  const merge = set.merges.get(studentIdOf(table, named) ?? "");
  if (!merge) return { key: keyNamed(set, request), ...request };
  const into = { [table === "students" ? "id" : "studentId"]: merge.intoId };
  // The id of a mark or enrolment stayed with the record that is gone.
  const ownId = declarationOf(table).key && { id: undefined };
  const led = { ...request, payload: { ...payload, ...into }, named: { ...named, ...ownId, ...into } };
  return { ...led, key: keyNamed(set, led), merge };
}

// A delete takes part in last-write-wins, but must never cost the roll of someone whom the deleter knew nothing
// of, whichever syncs first. After a restore old marks arrive again, so only those newer than the one seen count.
import { fieldOf, mayWrite, type Instant, type WritableTable } from "@field/core";
import { beats, timesAfter } from "./field-times";
import { refuse, type Verdict } from "./hearing";
import { permit } from "./permit";
import type { Case } from "./rules";
import type { Stored } from "./working-set";

type Marking = Pick<Stored["attendance"], "markedBy" | "updatedAt">;

export function wasUnseen(
  mark: Marking,
  seen: { by: unknown[]; at: Instant },
  afterRestore: boolean,
): boolean {
  return !seen.by.includes(mark.markedBy) && (!afterRestore || mark.updatedAt > seen.at);
}

export function judgeDelete<Table extends WritableTable>(write: Case<Table>): Verdict {
  const { set, actors, request, stored, updatedAt, latest, afterRestore } = write;
  const { table, payload, seenAt } = request;
  const { id: by, role } = actors.current.user;
  if (!stored) return mayWrite(role, table) ? { result: "ok" } : refuse({ reason: "role_not_allowed" });
  const withMarks = stored.deleted?.withMarks || (table === "enrolments" && role === "coordinator");
  const lastEdit = stored.deleted?.seenAt ?? stored.updatedAt;
  const deleted = { by, withMarks, seenAt: seenAt && seenAt > lastEdit ? seenAt : lastEdit };
  const row = { ...stored, ...timesAfter(table, stored, [], updatedAt), deleted };
  const { fault } = permit(write, stored, row);
  if (fault) return refuse(fault);

  const isOlder = beats(stored.updatedAt, updatedAt, latest);
  if (stored.deleted && isOlder) return { result: "ok" };
  const seen = seenAt && { by: [by, fieldOf(payload, "markedBy")], at: seenAt };
  const yields = seen && "markedBy" in stored && !stored.deleted && wasUnseen(stored, seen, afterRestore);
  if (isOlder || yields) return { result: "conflict" };
  set.put(table, row);
  return { result: "ok" };
}

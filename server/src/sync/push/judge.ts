// Decides one request, and applies it to the set if it is accepted.
import { dayAt, declarationOf, fieldOf, keyOf } from "@field/core";
import { refuse, timeGiven, type Hearing, type Verdict } from "./hearing";
import { judgeDelete } from "./judge-delete";
import { judgeWrite } from "./judge-write";
import type { WriteRequest } from "./parse";
import { keyNamed, targetOf } from "./target";

export function judge(hearing: Hearing, request: WriteRequest): Verdict {
  const { set, actors } = hearing;
  const target = targetOf(set, request);
  const { table, key, named, op } = target;
  const { fixed = [], deletable, writers, key: naturalKey } = declarationOf(table);
  const writes = (holder: unknown): boolean =>
    writers.some((role) => role === fieldOf(holder as object, "role"));
  if (!writes(actors.current.user) && !set.lapses.some(({ was }) => writes(was)))
    return refuse({ reason: "role_not_allowed" });
  if (op === "delete" && !deletable) return refuse({ reason: "delete_not_allowed" });

  // The id may be that of a row with another natural key.
  const other = set.withId(table, named.id ?? "");
  if (other && keyOf(table, other) !== key) {
    const field = fixed.find((name) => (fieldOf(named, name) ?? null) !== fieldOf(other, name));
    return refuse({ reason: "fixed_field", field });
  }
  const stored = set.get(table, key ?? "");
  // The row itself may still be on the phone that made it.
  if (!stored && hearing.afterRestore && (op === "delete" || target.changed))
    return refuse({ reason: "unknown_reference" });

  const updatedAt = timeGiven(request, hearing);
  const madeOn = dayAt(Date.parse(updatedAt), hearing.utcOffsetMinutes);
  const { merge } = target;
  // The record that remains had a mark or enrolment of its own, which is not the one that the sender knows.
  const isTwin = Boolean(
    merge && naturalKey && !set.get(table, keyNamed(set, request) ?? "")?.deleted?.movedByMerge,
  );
  // Here and on the rest of a mark's path the spread comes last: Node adds fields to a copy far more slowly.
  const write = { request: target, stored, updatedAt, madeOn, ...hearing };
  if (op !== "delete") return judgeWrite(write, isTwin);
  if (!key || (!naturalKey && !request.hasOwnId)) return refuse({ reason: "required", field: "id" });
  // Taking back a duplicate's own mark or enrolment must not take that of the record that remains.
  return judgeDelete(isTwin ? { ...write, stored: undefined } : write);
}

// An insert or an update: each field wins or loses by its own time.
import {
  blanksOf,
  checkFields,
  declarationOf,
  fieldOf,
  keyOf,
  pickFields,
  sameValue,
  withCompanions,
  writtenFields,
  type Fields,
  type KeyFields,
  type WritableTable,
} from "@field/core";
import { randomUUID } from "node:crypto";
import { beats, timeOf, timesAfter } from "./field-times";
import { refuse, type Verdict } from "./hearing";
import { wasUnseen } from "./judge-delete";
import { referencesOf } from "./parse";
import { permit } from "./permit";
import { RULES, type Case, type Rule } from "./rules";
import type { Target } from "./target";
import { isOnRoll } from "./wanted";
import type { Stored } from "./working-set";

/** Enrolling someone who is already in the batch never undoes their status. */
function enrolsAgain(
  { table, op, changed, named, hasOwnId, payload }: Target,
  stored: Stored[WritableTable],
): boolean {
  const isAnother = hasOwnId ? named.id !== stored.id : op === "insert";
  return (
    table === "enrolments" &&
    (!changed || op === "insert") &&
    isAnother &&
    fieldOf(payload, "completion") === "enrolled"
  );
}

/** The fields whose stored values stand against this write. */
function outdatedAmong<Table extends WritableTable>(
  counted: string[],
  { request, stored, updatedAt, latest }: Case<Table>,
  isTwin: boolean,
): string[] {
  if (!stored) return [];
  // Of two merged enrolments any completion stands, also against what was still on a phone.
  const completed =
    isTwin && fieldOf(stored, "completion") === "completed"
      ? withCompanions(request.table, ["completion"])
      : [];
  return counted.filter(
    (field) => completed.includes(field) || beats(timeOf(stored, field), updatedAt, latest),
  );
}

/** A later delete wins, except against a mark that the deleter never saw. */
function losesToDelete<Table extends WritableTable>(found: Case<Table>): boolean {
  const { actors, request, stored, updatedAt, latest, afterRestore } = found;
  if (!stored?.deleted || !beats(stored.updatedAt, updatedAt, latest)) return false;
  const mark = { markedBy: actors.current.user.id, updatedAt };
  const seen = { by: [fieldOf(stored, "markedBy"), stored.deleted.by], at: stored.deleted.seenAt ?? "" };
  return request.table !== "attendance" || !wasUnseen(mark, seen, afterRestore);
}

export function judgeWrite<Table extends WritableTable>(found: Case<Table>, isTwin: boolean): Verdict {
  const { set, actors, request: target, updatedAt } = found;
  const { table, payload, named, changed, merge } = target;
  const { author, key: naturalKey } = declarationOf(table);
  const rule: Rule<Table> = RULES[table];
  const userId = actors.current.user.id;
  const removed = found.stored?.deleted && found.stored;
  // A mark or an enrolment that is made again starts afresh.
  const stored = removed && naturalKey && (!changed || table === "attendance") ? undefined : found.stored;
  const write = stored === found.stored ? found : { ...found, stored };

  const given = writtenFields(table).filter((field) => fieldOf(payload, field) !== undefined);
  const touched = stored && enrolsAgain(target, stored) ? [] : withCompanions(table, changed ?? given);
  const counted = given.filter((field) => !stored || touched.includes(field));
  const meant = checkFields(table, pickFields(payload, counted), stored);
  if (!stored && changed && meant.fault?.reason === "required")
    return refuse({ reason: "unknown_reference" });
  if (meant.fault) return refuse(meant.fault);
  const missing = referencesOf(table, meant.fields).find(
    ({ table: target, id }) =>
      !set.get(target, id) && !(target === "students" && isOnRoll(set, meant.fields as KeyFields)),
  );
  if (missing) return refuse({ reason: "unknown_reference", field: missing.field });

  const ofDeleted =
    table !== "students" &&
    set.get("students", fieldOf(meant.fields, "studentId") as string)?.status === "deleted";
  const id = found.stored?.id ?? named.id ?? randomUUID();
  const rowOf = (fields: Fields<Table>): Stored[Table] =>
    Object.assign(
      {},
      author && { [author]: userId },
      stored,
      fields,
      rule.owned?.(fields, write),
      ofDeleted && blanksOf(table),
      { id, deleted: undefined },
    );
  const outdated = outdatedAmong(counted, write, isTwin);
  const winning = counted.filter((field) => !outdated.includes(field));
  const kept = outdated.length > 0 ? checkFields(table, pickFields(payload, winning), stored) : meant;
  if (kept.fault) return refuse(kept.fault);
  const row = Object.assign(
    rowOf(kept.fields),
    stored ? timesAfter(table, stored, winning, updatedAt) : { updatedAt, fieldTimes: null },
  );

  const permitted = permit(write, meant.fields as KeyFields, row);
  if (permitted.fault) return refuse(permitted.fault);
  if (losesToDelete(found)) return { result: "conflict", lost: counted };
  if (winning.length > 0 || removed) {
    if (rule.store) rule.store(row, write);
    else set.put(table, row);
    if (merge && naturalKey && (!stored || "markedBy" in row)) {
      // Its sender may yet take it back, under the record that they know.
      const left = { ...row, studentId: merge.id, deleted: { by: userId, movedByMerge: true } };
      set.put(table, { ...left, id: set.get(table, keyOf(table, left))?.id ?? randomUUID() });
    }
  }

  const wanted = outdated.length > 0 ? rowOf(meant.fields) : row;
  const lost = outdated.filter((field) => !sameValue(fieldOf(wanted, field), fieldOf(row, field)));
  if (lost.length > 0) return { result: "conflict", lost };
  const result = set.require(table, keyOf(table, row));
  const rekeyed = merge && (table === "students" || naturalKey);
  return {
    result: "ok",
    row: permitted.byGrace || rekeyed || !set.isLive(table, result) ? undefined : result,
  };
}

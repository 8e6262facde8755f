// Decides one request, and applies it to the set if it is accepted.
import {
  blanksOf,
  checkFields,
  dayAt,
  declarationOf,
  fieldOf,
  keyOf,
  mayWrite,
  MINUTE_MS,
  pickFields,
  sameValue,
  toInstant,
  withCompanions,
  writtenFields,
  type Fault,
  type Fields,
  type Instant,
  type KeyFields,
  type WritableTable,
} from "@field/core";
import { randomUUID } from "node:crypto";
import type { Actors } from "./actors";
import { timeOf, timesAfter } from "./field-times";
import { referencesOf, type Request } from "./parse";
import { permit } from "./permit";
import { RULES, type Case, type Rule } from "./rules";
import { keyNamed, targetOf, type Target } from "./target";
import { isOnRoll } from "./wanted";
import type { Stored, WorkingSet } from "./working-set";

export type Verdict =
  /** `row` is as the request left it, if its writer may keep that under the key that they sent. */
  | { result: "ok"; row?: Stored[WritableTable] }
  | { result: "conflict"; lost?: string[] }
  | ({ result: "forbidden" } & Fault);

export interface Hearing {
  set: WorkingSet;
  actors: Actors;
  requests: Request[];
  now: Instant;
  /** No change can have been made after this. */
  latest: Instant;
  utcOffsetMinutes: number;
  afterRestore: boolean;
}

const refuse = (fault: Fault): Verdict => ({ result: "forbidden", ...fault });

/** A time in the future would beat every honest edit until then. */
export const timeGiven = ({ updatedAt }: Request, { now, latest }: Hearing): Instant =>
  updatedAt === null ? now : updatedAt < latest ? updatedAt : latest;

/** A stored time that still lies ahead came from a wrong clock, and beats nothing. */
const beats = (stored: Instant, incoming: Instant, { latest }: Hearing): boolean =>
  stored > incoming && stored < toInstant(Date.parse(latest) + MINUTE_MS);

export function judge(hearing: Hearing, request: Request): Verdict {
  const { set, actors, requests } = hearing;
  const target = targetOf(set, request);
  const { table, key, named, op } = target;
  const { fixed = [], deletable } = declarationOf(table);
  const roles = [actors.current.user, ...set.lapses.map(({ was }) => was)].map((holder) =>
    fieldOf(holder as object, "role"),
  );
  if (!declarationOf(table).writers.some((role) => roles.includes(role)))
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
  const write = {
    set,
    actors,
    requests,
    request: target,
    stored,
    updatedAt,
    madeOn,
    afterRestore: hearing.afterRestore,
  };
  if (op !== "delete") return judgeWrite(hearing, target, write);
  if (!key) return refuse({ reason: "required", field: "id" });
  // Taking back a duplicate's own mark or enrolment must not take that of the record that remains.
  const isTwin =
    target.merge &&
    declarationOf(table).key &&
    !set.get(table, keyNamed(set, request) ?? "")?.deleted?.movedByMerge;
  return judgeDelete(hearing, isTwin ? { ...write, stored: undefined } : write);
}

/**
 * Taking back a mark must not cost the roll of someone whom the deleter knew nothing of, whichever syncs first.
 * What is sent again after a restore had all been seen, so times alone decide it.
 */
const isUnseen = (markedBy: string, seen: unknown[], { afterRestore }: Hearing): boolean =>
  !afterRestore && !seen.includes(markedBy);

function judgeDelete<Table extends WritableTable>(hearing: Hearing, write: Case<Table>): Verdict {
  const { set, actors, request, stored, updatedAt } = write;
  const { table } = request;
  const { id: by, role } = actors.current.user;
  if (!stored) return mayWrite(role, table) ? { result: "ok" } : refuse({ reason: "role_not_allowed" });
  const withMarks = stored.deleted?.withMarks || (table === "enrolments" && role === "coordinator");
  const row = { ...stored, ...timesAfter(table, stored, [], updatedAt), deleted: { by, withMarks } };
  const { fault } = permit(write, stored, row);
  if (fault) return refuse(fault);

  const isOlder = beats(stored.updatedAt, updatedAt, hearing);
  if (stored.deleted && isOlder) return { result: "ok" };
  const seenBy = fieldOf(request.payload, "markedBy");
  const yields =
    "markedBy" in stored && !stored.deleted && seenBy && isUnseen(stored.markedBy, [seenBy, by], hearing);
  if (isOlder || yields) return { result: "conflict" };
  set.put(table, row);
  return { result: "ok" };
}

/** Enrolling someone who is already in the batch never undoes their status. */
function enrolsAgain({ table, op, changed, named, payload }: Target, stored: Stored[WritableTable]): boolean {
  const isAnother = named.id ? named.id !== stored.id : op === "insert";
  return table === "enrolments" && !changed && isAnother && fieldOf(payload, "completion") === "enrolled";
}

function judgeWrite<Table extends WritableTable>(
  hearing: Hearing,
  target: Target<Table>,
  found: Case<Table>,
): Verdict {
  const { set, actors, updatedAt } = found;
  const { table, payload, named, changed, merge } = target;
  const { author, key: naturalKey } = declarationOf(table);
  const rule: Rule<Table> = RULES[table];
  const userId = actors.current.user.id;
  const removed = found.stored?.deleted && found.stored;
  // A mark or an enrolment that is made again starts afresh.
  const stored = removed && naturalKey && !changed ? undefined : found.stored;
  const write = { ...found, stored };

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
  const rowOf = (fields: Fields<Table>): Stored[Table] =>
    ({
      ...(author && { [author]: userId }),
      ...stored,
      ...fields,
      ...rule.owned?.(fields, write),
      ...(ofDeleted && blanksOf(table)),
      id: found.stored?.id ?? named.id ?? randomUUID(),
      deleted: undefined,
    }) as unknown as Stored[Table];
  const outdated = stored ? counted.filter((field) => beats(timeOf(stored, field), updatedAt, hearing)) : [];
  const winning = counted.filter((field) => !outdated.includes(field));
  const kept = outdated.length > 0 ? checkFields(table, pickFields(payload, winning), stored) : meant;
  if (kept.fault) return refuse(kept.fault);
  const row = {
    ...rowOf(kept.fields),
    ...(stored ? timesAfter(table, stored, winning, updatedAt) : { updatedAt }),
  };

  const permitted = permit(write, meant.fields as KeyFields, row, merge);
  if (permitted.fault) return refuse(permitted.fault);
  if (removed && beats(removed.updatedAt, updatedAt, hearing)) {
    const returns =
      "markedBy" in removed && isUnseen(userId, [removed.markedBy, removed.deleted?.by], hearing);
    if (!returns) return { result: "conflict", lost: counted };
  }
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

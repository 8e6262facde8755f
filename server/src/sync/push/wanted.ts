// The rows that judging a push will ask about. What is loaded may show that more is needed.
import { declarationOf, fieldOf, keyOf, mayWrite, placeIdOf, SUBJECTS, type KeyFields } from "@field/core";
import type { Actors } from "./actors";
import type { Lookup } from "./lookups";
import { referencesOf, type WriteRequest } from "./parse";
import { studentIdOf, targetOf, type Target } from "./target";
import type { WorkingSet } from "./working-set";

/** The student, and where they belong, which decides who sees them. */
export function* studentLookups(set: WorkingSet, studentId: string): Iterable<Lookup> {
  yield ["students", "id", studentId];
  yield ["merges", "id", studentId];
  yield ["groupMembers", "studentId", studentId];
  yield ["enrolments", "studentId", studentId];
  for (const { groupId } of set.of("groupMembers", studentId)) yield ["groups", "id", groupId];
  for (const { batchId } of set.of("enrolments", studentId)) yield ["batches", "id", batchId];
}

export function* lapseLookups(set: WorkingSet, userId: string): Iterable<Lookup> {
  for (const { id } of [{ id: userId }, ...set.all("groups"), ...set.all("batches")])
    yield ["lapses", "id", id];
}

/** Whether a mark's student is known to exist from its roll alone. Most pushes then need only one statement. */
export function isOnRoll(set: WorkingSet, row: KeyFields): boolean {
  const enrolment = set.get("enrolments", keyOf("enrolments", row));
  return enrolment ? !enrolment.deleted : set.of("groupMembers", row.studentId ?? "").length > 0;
}

/** What goes or returns with a batch or an enrolment. */
function* dependants(set: WorkingSet, { table, op, payload }: Target, row: KeyFields): Iterable<Lookup> {
  const batchId = (table === "batches" ? row.id : row.batchId) ?? "";
  const batch = set.get("batches", batchId);
  if (!batch) return;
  if (batch.deleted || (table === "batches" && op === "delete")) {
    for (const child of ["enrolments", "sessionLogs", "followUps", "attendance"] as const)
      yield [child, "batchId", batchId];
  } else if (table === "batches" && (fieldOf(payload, "startDate") ?? batch.startDate) !== batch.startDate) {
    yield ["enrolments", "batchId", batchId];
  }
  const key = keyOf("enrolments", row);
  if (row.studentId && (set.get("enrolments", key)?.deleted || (table === "enrolments" && op === "delete"))) {
    yield ["attendance", "enrolment", key];
    yield ["followUps", "enrolment", key];
  }
}

function* ofTarget(set: WorkingSet, target: Target, afterFirstRound: boolean): Iterable<Lookup> {
  const { table, key, named } = target;
  if (named.id) yield [table, "id", named.id];
  if (key && declarationOf(table).key) yield [table, "key", key];
  const stored: KeyFields | undefined = set.get(table, key ?? "");
  const row = stored ? { ...stored, ...named } : named;
  for (const reference of referencesOf(table, named).concat(stored ? referencesOf(table, stored) : []))
    if (reference.table !== "students") yield [reference.table, "id", reference.id];
  // A group and a batch may not share an id.
  if (key && (table === "groups" || table === "batches"))
    yield [table === "groups" ? "batches" : "groups", "id", key];
  if (table === "levels") for (const subject of SUBJECTS) yield ["levels", "subject", subject];

  const studentId = studentIdOf(table, row);
  if (table === "attendance" && studentId) {
    yield row.batchId
      ? ["enrolments", "key", keyOf("enrolments", row)]
      : ["groupMembers", "studentId", studentId];
    if (afterFirstRound && !isOnRoll(set, row)) yield* studentLookups(set, studentId);
  } else if (studentId) {
    yield* studentLookups(set, studentId);
    if (stored?.studentId) yield* studentLookups(set, stored.studentId);
  }
  yield* dependants(set, target, row);
}

export function wantedBy(set: WorkingSet, actors: Actors, requests: WriteRequest[]): () => Iterable<Lookup> {
  let rounds = 0;
  return function* () {
    const afterFirstRound = rounds++ > 0;
    for (const request of requests) yield* ofTarget(set, targetOf(set, request), afterFirstRound);
    if (!afterFirstRound) return;
    const { user, reach } = actors.current;
    const places = new Set([...reach.groupIds, ...reach.batchIds]);
    if (
      requests.every(
        ({ table, named }) =>
          table === "attendance" && mayWrite(user.role, table) && places.has(placeIdOf(named)),
      )
    )
      return;
    yield* lapseLookups(set, user.id);
  };
}

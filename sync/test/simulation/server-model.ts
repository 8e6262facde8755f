// What the server must hold, by the rules in docs/sync.md. It shares no code with the server or the engine.
import { isDeepStrictEqual } from "node:util";

/** The fields that people decide in the simulation. The server may close a membership, so `leftAt` is not one. */
export const DECIDED = {
  attendance: ["status"],
  sessionLogs: ["minutes", "notes"],
  students: ["grade", "gender", "schoolId"],
  assessments: ["score", "type"],
  followUps: ["outcome"],
  enrolments: ["completion", "endedOn"],
  groupMembers: ["joinedAt"],
  batches: ["tutorIds", "weekdays", "centerId"],
  groups: ["volunteerIds", "name"],
  deletionRequests: [],
};

export const decidedIn = (table: string, row: object): Record<string, any> =>
  Object.fromEntries((DECIDED[table] ?? []).flatMap((field) => (field in row ? [[field, row[field]]] : [])));

export function nameOf(table: string, row) {
  if (table === "attendance") return `attendance/${row.groupId ?? row.batchId}/${row.date}/${row.studentId}`;
  if (table === "enrolments") return `enrolments/${row.batchId}/${row.studentId}`;
  return `${table}/${table === "photos" ? row.studentId : row.id}`;
}

/** The rows without which this one is in no figure. */
export function parentsOf(table: string, { batchId, studentId }: any) {
  if (!batchId) return [];
  return [
    `batches/${batchId}`,
    ...(table !== "enrolments" && studentId ? [`enrolments/${batchId}/${studentId}`] : []),
  ];
}

export const keysIn = ({ id, groupId, batchId, studentId, date }: any) => ({
  id,
  groupId,
  batchId,
  studentId,
  date,
});

interface Row {
  table: string;
  keys: ReturnType<typeof keysIn>;
  values: Record<string, any>;
  times: Record<string, number>;
  /** Of its latest edit, or its removal. */
  time: number;
  markedBy?: string;
  removed?: { by: string; withMarks: boolean; seenAt: number };
}

export interface Change {
  table: string;
  keys: Row["keys"];
  kind: "new" | "edit" | "remove";
  values: Record<string, any>;
  /** The mark that the person saw. */
  seen?: { by: string; at: number };
}

export interface Circumstances {
  userId: string;
  role: string;
  time: number;
  afterRestore: boolean;
}

const COMPLETIONS = ["dropped", "enrolled", "in_progress", "completed"];
const hasOwnKey = (table: string) => table === "attendance" || table === "enrolments";

export class ServerModel {
  rows = new Map<string, Row>();
  photos = new Map<string, { text: string | null; time: number }>();
  erased = new Set<string>();
  mergedInto = new Map<string, string>();
  /** Marks and enrolments, by their names on a merged record, that became those of the one that remains. */
  moved = new Set<string>();

  /** Gives a function that goes back to this moment. */
  backUp() {
    const copy = structuredClone({ ...this });
    return () => Object.assign(this, structuredClone(copy));
  }

  survivor(studentId: string) {
    return this.mergedInto.get(studentId) ?? studentId;
  }

  put(table: string, keys, values: object, time: number, markedBy?: string) {
    const times = Object.fromEntries(DECIDED[table].map((field) => [field, time]));
    this.rows.set(nameOf(table, keys), {
      table,
      keys: keysIn(keys),
      values: { ...values },
      times,
      time,
      markedBy,
    });
  }

  /** The decided fields of each row that counts. */
  live() {
    const counts = ({ table, keys, removed }: Row) =>
      !removed && parentsOf(table, keys).every((parent) => !this.rows.get(parent).removed);
    return Object.fromEntries(
      [...this.rows].flatMap(([name, row]) => (counts(row) ? [[name, row.values]] : [])),
    );
  }

  /** Gives the result that the server owes. */
  apply(change: Change, circumstances: Circumstances): "ok" | "conflict" {
    const { table } = change;
    const field = table === "students" ? "id" : "studentId";
    const keys = { ...change.keys, [field]: this.survivor(change.keys[field]) };
    const formerName =
      hasOwnKey(table) && keys.studentId !== change.keys.studentId && nameOf(table, change.keys);
    const row = this.rows.get(nameOf(table, keys));
    // The record that remains had one of its own, which work on the other must not take back or un-complete.
    const isTwin = formerName && !this.moved.has(formerName);
    if (change.kind === "remove") return !row || isTwin ? "ok" : this.remove(row, change, circumstances);
    const isFresh = !row || (row.removed && change.kind === "new");
    const isSettled = isTwin && row?.values.completion === "completed";
    const { result, stored } = this.write(row, { ...change, keys }, circumstances, isSettled);
    if (stored && formerName && (isFresh || table === "attendance")) this.moved.add(formerName);
    if (stored && table === "attendance") this.bringBackFor(keys);
    return result;
  }

  photo(studentId: string, text: string | null, time: number) {
    const id = this.survivor(studentId);
    if (id !== studentId && !text) return;
    if (time >= (this.photos.get(id)?.time ?? 0)) this.photos.set(id, { text, time });
  }

  merge(id: string, into: string) {
    for (const [name, row] of [...this.rows]) {
      if (row.keys.studentId !== id) continue;
      const keys = { ...row.keys, studentId: into };
      const twin = hasOwnKey(row.table) && this.rows.get(nameOf(row.table, keys));
      this.rows.delete(name);
      if (twin && !outranks(row, twin)) this.moved.delete(name);
      else this.rows.set(nameOf(row.table, keys), { ...row, keys }) && this.moved.add(name);
    }
    this.rows.delete(`students/${id}`);
    this.photos.delete(id);
    for (const [earlier, target] of this.mergedInto) if (target === id) this.mergedInto.set(earlier, into);
    this.mergedInto.set(id, into);
  }

  private remove(row: Row, { table, seen }: Change, { userId, role, time, afterRestore }: Circumstances) {
    if (row.time > time) return row.removed ? "ok" : "conflict";
    const isUnseen = table === "attendance" && ![seen.by, userId].includes(row.markedBy);
    if (isUnseen && !row.removed && (!afterRestore || row.time > seen.at)) return "conflict";
    const withMarks = row.removed?.withMarks || (table === "enrolments" && role === "coordinator");
    const seenAt = Math.max(seen.at, row.removed?.seenAt ?? row.time);
    Object.assign(row, { time, removed: { by: userId, withMarks, seenAt } });
    return "ok";
  }

  private write(
    row: Row | undefined,
    { table, keys, kind, values }: Change,
    circumstances: Circumstances,
    isSettled: boolean,
  ) {
    const { userId, time, afterRestore } = circumstances;
    if (row?.removed && row.time > time) {
      const isUnseen = table === "attendance" && ![row.markedBy, row.removed.by].includes(userId);
      if (!isUnseen || (afterRestore && time <= row.removed.seenAt))
        return { result: "conflict", stored: false } as const;
    }
    if (!row || (row.removed && kind === "new")) {
      this.put(table, keys, values, time, userId);
      return { result: "ok", stored: true } as const;
    }
    const fields = table === "enrolments" && kind === "new" ? [] : Object.keys(values);
    const winning = fields.filter((field) => !isSettled && row.times[field] <= time);
    const stored = winning.length > 0 || Boolean(row.removed);
    for (const field of winning) [row.values[field], row.times[field]] = [values[field], time];
    if (stored) Object.assign(row, { time: Math.max(row.time, time), markedBy: userId, removed: undefined });
    const agrees = fields.every((field) => isDeepStrictEqual(row.values[field], values[field]));
    return { result: agrees ? "ok" : "conflict", stored } as const;
  }

  private bringBackFor(keys) {
    const parents = parentsOf("attendance", keys).map((name) => this.rows.get(name));
    if (!parents.some(({ removed }) => removed?.withMarks))
      for (const parent of parents) parent.removed = undefined;
  }
}

/** Of two marks the later stands, and of two enrolments the one that got further. */
function outranks(row: Row, twin: Row) {
  if (row.removed || twin.removed) return !row.removed;
  if (row.table === "attendance") return row.time > twin.time;
  const rank = ({ values }: Row) => `${COMPLETIONS.indexOf(values.completion)}${values.endedOn ?? ""}`;
  return rank(row) > rank(twin);
}

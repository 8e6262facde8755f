// Turns one user action into Outbox items, by the same rules that the server will apply.
import {
  ageFault,
  asReason,
  declarationOf,
  enrolmentDates,
  keyOf,
  markDateFault,
  mayWrite,
  TABLES,
  toInstant,
  type Enrolment,
  type Fields,
  type Instant,
  type Reason,
  type Rows,
  type Student,
  type WritableTable,
} from "@field/core";
import type { Edit } from "./edits";
import { personalTo } from "./erasure";
import { InvalidChange, StorageError } from "./errors";
import type { Local } from "./local";
import { editOf, type RowContent } from "./outbox";
import type { Change, Write } from "./types";

type Row = Rows[WritableTable];

/** A change whose fields have passed their schema. */
type Checked = { key: string; id: string | undefined } & (
  | { [Table in WritableTable]: { table: Table; fields: Fields<Table> } }[WritableTable]
  | { table: "enrolments"; fields: null }
);

export async function save(local: Local, newId: () => string, changes: readonly Change[]): Promise<Row[]> {
  const checked = changes.map((change) => check(local, newId, change));
  const action = new ActionDraft(local);
  await action.lookUp(checked);
  const rows: Row[] = [];
  for (const change of checked) rows.push(await action.apply(change));
  if (action.contents.length === 0) return rows;
  try {
    await local.outbox.add(newId(), toInstant(action.now), action.contents);
  } catch (error) {
    throw new StorageError(error);
  }
  local.announce(action.contents.map(({ table }) => table));
  return rows;
}

export async function isDeleted(local: Local, studentId: string): Promise<boolean> {
  const [student] = await local.store.read("students", { id: studentId });
  return local.erased.has(studentId) || student?.status === "deleted";
}

function check(local: Local, newId: () => string, change: Change): Checked {
  const { table } = change;
  if (local.clock.doubtful) throw new InvalidChange(table, "clock_doubtful");
  if (!mayWrite(local.user.role, table)) throw new InvalidChange(table, "role_not_allowed");
  if ("remove" in change)
    return { table: change.table, key: keyOf(table, change.remove), id: undefined, fields: null };
  const fields = parse(change);
  const id = table === "attendance" ? undefined : (change.row.id ?? newId());
  return { table, key: keyOf(table, { ...fields, id }), id, fields } as Checked;
}

function parse({ table, row }: Write): object {
  const parsed = TABLES[table].schema.safeParse(row);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new InvalidChange(table, asReason(issue?.message), issue?.path[0]?.toString());
}

/** The items of one action so far. Each change sees those before it. */
class ActionDraft {
  readonly contents: RowContent[] = [];
  readonly now: number;
  private readonly seen = new Map<string, Edit>();

  constructor(private readonly local: Local) {
    this.now = local.clock.now();
  }

  /** Finds each row as the user saw it: pending, else in the store, else in a slice. */
  async lookUp(changes: Pick<Checked, "table" | "key">[]): Promise<void> {
    const { store, outbox, slices } = this.local;
    for (const table of new Set(changes.map((change) => change.table))) {
      const keys = changes.filter((change) => change.table === table).map(({ key }) => key);
      const stored = new Map((await store.read(table, { key: keys })).map((row) => [keyOf(table, row), row]));
      for (const key of keys) {
        // Other rows that a writer sees are all in the store, and there a slice's copy could only be older.
        const row =
          stored.get(key) ??
          (table === "attendance" || table === "sessionLogs" ? slices.rowAt(table, key) : undefined);
        const edit = outbox.edits.get(table)?.get(key) ?? (row && { table, row, gone: false });
        if (edit) this.seen.set(`${table}/${key}`, edit);
      }
    }
  }

  async apply(change: Checked): Promise<Row> {
    const { table, key } = change;
    const seen = this.seen.get(`${table}/${key}`);
    const held = seen && !seen.gone ? (seen.row as Row) : undefined;
    // An edit always beats what it saw, however slow this phone's clock.
    const updatedAt = toInstant(Math.max(this.now, seen ? Date.parse(seen.row.updatedAt) + 1 : 0));

    if (!change.fields) {
      if (!held) throw new InvalidChange(table, "unknown_reference");
      const { batchId, studentId } = held as Enrolment;
      const marks = await this.local.read("attendance", { batchId, studentId });
      if (marks.length > 0) throw new InvalidChange(table, "has_marks");
      return this.add(key, { table, op: "delete", payload: { ...held, updatedAt } });
    }

    const fields = change.table === "enrolments" ? await this.withDates(change.fields, held) : change.fields;
    if (held && changedFields(held, fields).length === 0) return held;
    const id = held?.id ?? change.id;
    const payload = { ...(id && { id }), ...fields, ...this.owned(table, held, updatedAt), updatedAt } as Row;
    const [reason, field] = (await this.faultOf(change, payload, held)) ?? [];
    if (reason) throw new InvalidChange(table, reason, field);
    return this.add(key, { table, op: held ? "update" : "insert", payload });
  }

  private add(key: string, content: RowContent): Row {
    this.contents.push(content);
    this.seen.set(`${content.table}/${key}`, editOf(content));
    return content.payload;
  }

  private async withDates(fields: Fields<"enrolments">, held: Row | undefined): Promise<object> {
    const [stored] = await this.local.read("batches", { id: fields.batchId });
    const batch = (this.seen.get(`batches/${fields.batchId}`)?.row as Rows["batches"] | undefined) ?? stored;
    if (!batch) throw new InvalidChange("enrolments", "unknown_reference", "batchId");
    return {
      ...fields,
      ...enrolmentDates(fields, batch, this.local.clock.today(), held as Enrolment | undefined),
    };
  }

  /** The fields that the server will fill in, so that the row can be shown before it does. */
  private owned(table: WritableTable, held: Row | undefined, updatedAt: Instant): object {
    const { author } = declarationOf(table);
    const kept = table === "attendance" ? undefined : held;
    return {
      ...(author && { [author]: kept?.[author as keyof Row] ?? this.local.user.id }),
      ...(table === "students" && { photoPath: (held as Student | undefined)?.photoPath ?? null }),
      ...(table === "deletionRequests" && { status: "open", createdAt: updatedAt }),
    };
  }

  private async faultOf(change: Checked, row: Row, held: Row | undefined): Promise<[Reason, string?] | null> {
    const { user, clock } = this.local;
    const studentId = personalTo(change.table, row);
    if (studentId && (await isDeleted(this.local, studentId))) return ["student_deleted"];
    const changed = held && changedFields(held, row);
    const fixed = declarationOf(change.table).fixed?.find((field) => changed?.includes(field));
    if (fixed) return ["fixed_field", fixed];

    if (change.table === "deletionRequests" && held) return ["insert_only"];
    if (change.table === "attendance") {
      const fault = markDateFault(user.role, change.fields.date, clock.today());
      return fault && [fault, "date"];
    }
    if (change.table === "students" && (!changed || changed.includes("dob"))) {
      const fault = ageFault(change.fields.dob, clock.today());
      return fault && [fault, "dob"];
    }
    return null;
  }
}

function changedFields(held: object, fields: object): string[] {
  return Object.entries(fields)
    .filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(held[field as keyof object]))
    .map(([field]) => field);
}

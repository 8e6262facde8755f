import {
  keyOf,
  type Instant,
  type KeyFields,
  type Rows,
  type TableName,
  type WritableTable,
} from "@field/core";
import type { lapses, merges } from "../../db/schema";

interface Bookkeeping {
  fieldTimes?: Record<string, Instant> | null;
  /** Set on a row that was itself taken back. A late mark undoes that for an enrolment, unless its marks went too. */
  deleted?: { by: string; withMarks?: boolean; movedByMerge?: boolean; seenAt?: Instant };
}

/** Rows as push handles them, with what only the server knows. */
export type Stored = { [Table in TableName]: Rows[Table] & Bookkeeping } & {
  students: { creatorLeft: boolean; photoAt?: Instant | null };
  attendance: { id: string };
};

export type Merge = typeof merges.$inferSelect;
export type Lapse = typeof lapses.$inferSelect;

export type RowWrite = {
  [Table in WritableTable]: { table: Table; before?: Stored[Table]; after: Stored[Table] };
}[WritableTable];

/** A row that must be stored: it was written, or it left or returned with its batch or enrolment. */
export type Outcome = RowWrite & { key: string; wasLive: boolean; wasRemoved: boolean; live: boolean };

type AnyRow = Stored[TableName] & KeyFields;

interface Entry {
  table: TableName;
  key: string;
  row: AnyRow;
  loaded?: { row: AnyRow; removed: boolean };
}

const ownersOf = ({ studentId, batchId }: KeyFields): string[] =>
  [studentId, batchId].filter((id) => typeof id === "string");

/** The rows that one push or merge concerns, removed ones too, as they stand after the writes so far. */
export class WorkingSet {
  readonly writes: RowWrite[] = [];
  readonly merges = new Map<string, Merge>();
  readonly lapses: Lapse[] = [];
  /** Rises whenever a group or batch is written, which may change a user's reach. */
  placesVersion = 0;
  private readonly tables = new Map<TableName, Map<string, Entry>>();
  private readonly byId = new Map<string, Entry>();
  private readonly byOwner = new Map<string, Set<Entry>>();

  /** Adds a row as the database has it. */
  load(table: TableName, row: Stored[TableName], removed: boolean): void {
    if (!this.get(table, keyOf(table, row))) this.hold(table, row).loaded = { row, removed };
  }

  get<Table extends TableName>(table: Table, key: string): Stored[Table] | undefined {
    return this.tables.get(table)?.get(key)?.row as Stored[Table] | undefined;
  }

  /** For a row whose reference has been checked. */
  require<Table extends TableName>(table: Table, key: string): Stored[Table] {
    const row = this.get(table, key);
    if (!row) throw new Error(`A row of ${table} was not loaded`);
    return row;
  }

  withId<Table extends TableName>(table: Table, id: string): Stored[Table] | undefined {
    return this.byId.get(`${table}/${id}`)?.row as Stored[Table] | undefined;
  }

  all<Table extends TableName>(table: Table): Stored[Table][] {
    return [...(this.tables.get(table)?.values() ?? [])].map(({ row }) => row as Stored[Table]);
  }

  /** The rows of one student or batch. */
  of<Table extends TableName>(table: Table, ownerId: string): Stored[Table][] {
    return [...(this.byOwner.get(`${table}/${ownerId}`) ?? [])].flatMap(({ row }) =>
      ownersOf(row).includes(ownerId) ? [row as Stored[Table]] : [],
    );
  }

  put<Table extends WritableTable>(table: Table, row: Stored[Table]): void {
    this.writes.push({ table, before: this.get(table, keyOf(table, row)), after: row } as RowWrite);
    this.hold(table, row);
  }

  /** A batch takes its enrolments and logs along when it goes, and an enrolment its marks and follow-ups. */
  isLive(table: TableName, row: Stored[TableName] & KeyFields): boolean {
    if (row.deleted) return false;
    if (!row.batchId) return true;
    const enrolment =
      table !== "enrolments" && row.studentId && this.get("enrolments", keyOf("enrolments", row));
    return !(enrolment && enrolment.deleted) && !this.get("batches", row.batchId)?.deleted;
  }

  outcomes(): Outcome[] {
    return [...this.tables.values()].flatMap((entries) =>
      [...entries.values()].flatMap(({ table, key, row, loaded }) => {
        const [live, wasLive, wasRemoved] = [
          this.isLive(table, row),
          loaded?.removed === false,
          loaded?.removed === true,
        ];
        // A removed row that is loaded without its batch or enrolment stays where it is.
        const moved = live ? wasRemoved && this.hasReturned(row) : wasLive;
        if (row === loaded?.row && !moved) return [];
        return [{ table, key, before: loaded?.row, after: row, live, wasLive, wasRemoved } as Outcome];
      }),
    );
  }

  private hasReturned(row: AnyRow): boolean {
    return (
      Boolean(this.get("batches", row.batchId ?? "")) &&
      (!row.studentId || Boolean(this.get("enrolments", keyOf("enrolments", row))))
    );
  }

  private hold(table: TableName, row: AnyRow): Entry {
    const key = keyOf(table, row);
    const entries = this.tables.get(table) ?? new Map<string, Entry>();
    const entry = entries.get(key) ?? { table, key, row };
    entry.row = row;
    this.tables.set(table, entries.set(key, entry));
    this.byId.set(`${table}/${row.id}`, entry);
    for (const ownerId of ownersOf(row)) {
      const name = `${table}/${ownerId}`;
      this.byOwner.set(name, (this.byOwner.get(name) ?? new Set<Entry>()).add(entry));
    }
    if (table === "groups" || table === "batches") this.placesVersion += 1;
    return entry;
  }
}

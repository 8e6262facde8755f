import {
  fieldOf,
  firstHeldDay,
  keyOf,
  type Batch,
  type Group,
  type GroupMember,
  type KeyFields,
  type Rows,
  type TableName,
  type WritableTable,
  type WriteFacts,
} from "@field/core";
import type { Local } from "./local";
import { edited, type Row, type RowEdit } from "./overlay";

/** A change, with the key of its row among the fields given. */
export interface KeyedChange {
  table: WritableTable;
  kind: "row" | "edit" | "remove";
  given: KeyFields;
}

/** The rows that one action changes or names, as the user saw them. Read together, so a roll costs a few queries. */
export class KnownRows {
  /** By table and key. A row that is `gone` keeps the stamp of its removal. */
  private readonly rows = new Map<string, RowEdit>();
  private readonly memberships = new Map<string, GroupMember[]>();

  private constructor(private readonly local: Local) {}

  static async load(local: Local, changes: KeyedChange[]): Promise<KnownRows> {
    const known = new KnownRows(local);
    const firstDay = firstHeldDay(local.clock.today());
    for (const table of new Set(changes.map((change) => change.table))) {
      const ofTable = changes.filter((change) => change.table === table);
      // A slice may still show a row that has been removed, and making it anew must not pass for no change.
      const isNew = ({ kind, given }: KeyedChange): boolean =>
        kind === "row" && !(given.date && given.date < firstDay);
      const keysOf = (wanted: KeyedChange[]): string[] => wanted.map(({ given }) => keyOf(table, given));
      await known.read(table, keysOf(ofTable.filter(isNew)), { orSlice: false });
      await known.read(table, keysOf(ofTable.filter((change) => !isNew(change))));
    }
    const rows = changes.map(({ table, given }) => ({ ...known.row(table, keyOf(table, given)), ...given }));
    const named = (field: string): string[] => [
      ...new Set(rows.flatMap((row) => (fieldOf(row, field) ?? []) as string[])),
    ];
    const batches = await known.read("batches", named("batchId"));
    await known.read("skillClasses", [...named("classId"), ...batches.map(({ classId }) => classId)]);
    await known.read("groups", named("groupId"));
    await known.read("students", named("studentId"));
    const groupId = named("groupId");
    for (const member of groupId.length > 0 ? await local.read("groupMembers", { groupId }) : [])
      known.addMember(member);
    return known;
  }

  row<Table extends TableName>(table: Table, key?: string | null): Rows[Table] | undefined {
    const found = this.rows.get(`${table}/${key}`);
    return found?.gone ? undefined : (found?.row as Rows[Table] | undefined);
  }

  isRemoved(table: TableName, key: string): boolean {
    return Boolean(this.rows.get(`${table}/${key}`)?.gone);
  }

  /** In epoch milliseconds; 0 for a new row. */
  lastStamp(table: TableName, key: string): number {
    return Date.parse(this.rows.get(`${table}/${key}`)?.row.updatedAt ?? "") || 0;
  }

  isDeleted(studentId: string | null): boolean {
    return this.local.erased.has(studentId ?? "") || this.row("students", studentId)?.status === "deleted";
  }

  factsOf({ batchId, groupId, studentId }: KeyFields): Pick<WriteFacts, "batch" | "student" | "memberships"> {
    return {
      batch: this.row("batches", batchId),
      student: this.row("students", studentId),
      memberships: this.memberships.get(`${groupId}/${studentId}`),
    };
  }

  placeName(table: TableName, row: Row): string | undefined {
    const group = table === "groups" ? (row as Group) : this.row("groups", (row as KeyFields).groupId);
    const batch = table === "batches" ? (row as Batch) : this.row("batches", (row as KeyFields).batchId);
    const title = this.row("skillClasses", batch?.classId)?.title;
    return group?.name ?? ([title, batch?.name].filter(Boolean).join(" · ") || undefined);
  }

  /** For the later changes of the same action. */
  apply({ table, row, gone }: RowEdit): void {
    this.rows.set(`${table}/${keyOf(table, row)}`, { table, row, gone });
    if (table === "groupMembers") this.addMember(row as GroupMember);
  }

  private addMember(member: GroupMember): void {
    const name = `${member.groupId}/${member.studentId}`;
    this.memberships.set(name, [...(this.memberships.get(name) ?? []), member]);
  }

  /** Finds each in the store, or else in a slice, and lays its pending changes over it. */
  private async read<Table extends TableName>(
    table: Table,
    keys: string[],
    { orSlice = true } = {},
  ): Promise<Rows[Table][]> {
    const { store, outbox, slices } = this.local;
    const stored = await store.readByKey(table, keys);
    for (const key of keys) {
      const saved = stored.get(key) ?? (orSlice ? slices.rowAt(table, key) : undefined);
      const edit = outbox.edits.get(table)?.get(key);
      const row = edit ? (edited(saved, edit) ?? edit.row) : saved;
      if (row) this.rows.set(`${table}/${key}`, { table, row, gone: edit?.gone });
    }
    return keys.flatMap((key) => this.row(table, key) ?? []);
  }
}

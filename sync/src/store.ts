import {
  keyOf,
  TABLE_NAMES,
  type Day,
  type HistoryMark,
  type Instant,
  type Rows,
  type TableName,
} from "@field/core";
import type { ClockSetting } from "./clock";
import { whereSql, type AnyFilter } from "./filter";
import { edited, mergedEdits, type Row, type RowEdit } from "./overlay";
import type { SqlDatabase } from "./ports";
import { migrate } from "./store-schema";

/** How far this phone has pulled. */
export interface Position {
  since: Instant | null;
  /** Where an unfinished download goes on. */
  page: string | null;
  /** Counts resets. Each row carries the copy that it last arrived in. */
  copy: number;
  /** Rows of earlier copies are still to be swept. */
  sweepDue: boolean;
  lastSyncAt: Instant | null;
  /** With no `since`: deletions after this are still news to the phone. */
  erasedSince?: Instant;
  /** Marks and logs before this day have been dropped, or were never asked for. */
  firstDay?: Day;
}

/** The next download replaces everything. Old rows stay on screen until it is whole. */
export const afresh = (position: Position): Position => ({
  ...position,
  since: null,
  page: null,
  erasedSince: position.since ?? position.erasedSince,
});

interface Notes {
  position: Position;
  clock: ClockSetting;
  /** The `serverTime` of the last sign-in. */
  signedInAt?: Instant;
  /** The tables and fields that the app knew when it last opened this file. */
  signature?: string;
  /** The furthest point of the server's history that this phone has seen. */
  history?: HistoryMark;
  /** When the phone learnt of the server's last restore, in epoch milliseconds. */
  restoredAt?: number;
}

const FIRST_NOTES: Notes = {
  position: { since: null, page: null, copy: 0, sweepDue: false, lastSyncAt: null },
  clock: { offset: 0, serverTime: 0, checkedAt: 0 },
};

/**
 * The server's rows as this phone last heard them. Pending changes are laid over them when they are read.
 * Rows cross to and from SQLite as one JSON text per statement, since each value that crosses is a native call.
 */
export class Store {
  private constructor(
    readonly db: SqlDatabase,
    public notes: Notes,
  ) {}

  static async open(db: SqlDatabase): Promise<Store> {
    await migrate(db);
    const saved = await db.getAllAsync<{ name: string; value: string }>("SELECT * FROM notes", []);
    const notes = Object.fromEntries(saved.map(({ name, value }) => [name, JSON.parse(value)]));
    return new Store(db, { ...FIRST_NOTES, ...notes });
  }

  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    const before = this.notes;
    await this.db.execAsync("BEGIN");
    try {
      const result = await work();
      await this.db.execAsync("COMMIT");
      return result;
    } catch (error) {
      this.notes = before;
      // On a full disk SQLite has already rolled back.
      await this.db.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  async note(notes: Partial<Notes>): Promise<void> {
    const texts = Object.entries(notes).map(([name, value]) => [name, JSON.stringify(value ?? null)]);
    await this.db.runAsync("INSERT OR REPLACE INTO notes SELECT key, value FROM json_each(?)", [
      JSON.stringify(Object.fromEntries(texts)),
    ]);
    this.notes = { ...this.notes, ...notes };
  }

  async read<Table extends TableName>(table: Table, filter: AnyFilter): Promise<Rows[Table][]> {
    const { where, params } = whereSql(table, filter);
    const [found] = await this.db.getAllAsync<{ list: string | null }>(
      `SELECT group_concat(json) AS list FROM "${table}" WHERE ${where}`,
      params,
    );
    return JSON.parse(`[${found?.list ?? ""}]`);
  }

  async put(table: TableName, rows: readonly Row[]): Promise<void> {
    if (rows.length === 0) return;
    await this.db.runAsync(`INSERT OR REPLACE INTO "${table}" SELECT key, ?, value FROM json_each(?)`, [
      this.notes.position.copy,
      JSON.stringify(Object.fromEntries(rows.map((row) => [keyOf(table, row), row]))),
    ]);
  }

  async readByKey(table: TableName, keys: string[]): Promise<Map<string, Row>> {
    const rows = keys.length > 0 ? await this.read(table, { key: keys }) : [];
    return new Map(rows.map((row) => [keyOf(table, row), row]));
  }

  async apply(edits: RowEdit[]): Promise<void> {
    for (const [table, merged] of mergedEdits(edits)) {
      const keysWhere = (test: (edit: RowEdit) => unknown): string[] =>
        [...merged].flatMap(([key, edit]) => (test(edit) ? [key] : []));
      const stored = await this.readByKey(
        table,
        keysWhere(({ changed }) => changed),
      );
      await this.put(
        table,
        [...merged].flatMap(([key, edit]) => edited(stored.get(key), edit) ?? []),
      );
      const goneKeys = keysWhere(({ gone }) => gone);
      if (goneKeys.length > 0) await this.remove(table, { key: goneKeys });
    }
  }

  /** Whether there was anything to remove. */
  remove(table: TableName, filter: AnyFilter): Promise<boolean> {
    const { where, params } = whereSql(table, filter);
    return deleteWhere(this.db, table, where, params);
  }

  /** Removes the rows that the latest reset did not bring, and names the tables that had any. */
  async sweep(): Promise<TableName[]> {
    const swept: TableName[] = [];
    for (const table of TABLE_NAMES) {
      if (await deleteWhere(this.db, table, "copy < ?", [this.notes.position.copy])) swept.push(table);
    }
    return swept;
  }

  /**
   * SQLite zeroes a deleted row, but not the copies left behind where it once moved rows between pages.
   * Emptying a table zeroes its pages whole, and this is far quicker than a VACUUM of every mark.
   */
  async rewrite(tables: readonly string[]): Promise<void> {
    const rewrite = (
      table: string,
    ): string => `CREATE TEMP TABLE kept AS SELECT * FROM ${table} ORDER BY rowid;
      DELETE FROM ${table}; INSERT INTO ${table} SELECT * FROM kept; DROP TABLE kept;`;
    await this.db.execAsync(tables.map(rewrite).join("\n"));
  }

  /** Leaves only the user's own work, the clock and the server's history. */
  async wipe(): Promise<void> {
    await this.transaction(async () => {
      await this.db.execAsync(
        [...TABLE_NAMES, "photos"].map((table) => `DELETE FROM "${table}";`).join("\n"),
      );
      await this.note({ position: { ...afresh(this.notes.position), lastSyncAt: null } });
    });
  }
}

/** Whether there was anything to delete. */
export async function deleteWhere(
  db: SqlDatabase,
  table: string,
  where: string,
  params: (string | number)[],
): Promise<boolean> {
  await db.runAsync(`DELETE FROM "${table}" WHERE ${where}`, params);
  const [deleted] = await db.getAllAsync<{ count: number }>("SELECT changes() AS count", []);
  return Boolean(deleted?.count);
}

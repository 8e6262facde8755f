import { keyOf, TABLE_NAMES, type Instant, type Rows, type TableName } from "@field/core";
import type { ClockSetting } from "./clock";
import { latestEdits, type Edit, type Row } from "./edits";
import { PERSONAL } from "./erasure";
import { whereSql, type AnyFilter } from "./filter";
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
}

interface Notes {
  position: Position;
  clock: ClockSetting;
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
    await this.db.runAsync("INSERT OR REPLACE INTO notes SELECT key, value FROM json_each(?)", [
      JSON.stringify(notes),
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

  async apply(edits: Edit[]): Promise<void> {
    for (const [table, latest] of latestEdits(edits)) {
      const kept = [...latest.values()].flatMap(({ row, gone }) => (gone ? [] : [row]));
      const goneKeys = [...latest].flatMap(([key, { gone }]) => (gone ? [key] : []));
      await this.put(table, kept);
      if (goneKeys.length > 0) await this.remove(table, { key: goneKeys });
    }
  }

  /** Whether there was anything to remove. */
  remove(table: TableName, filter: AnyFilter): Promise<boolean> {
    const { where, params } = whereSql(table, filter);
    return this.deleteWhere(table, where, params);
  }

  /** Removes the rows that the latest reset did not bring, and names the tables that had any. */
  async sweep(): Promise<TableName[]> {
    const swept: TableName[] = [];
    for (const table of TABLE_NAMES) {
      if (await this.deleteWhere(table, "copy < ?", [this.notes.position.copy])) swept.push(table);
    }
    return swept;
  }

  /**
   * SQLite zeroes a deleted row, but not the copies left behind where it once moved rows between pages.
   * Emptying a table zeroes its pages whole, and this is far quicker than a VACUUM of every mark.
   */
  async rewritePersonalTables(): Promise<void> {
    const rewrite = (
      table: string,
    ): string => `CREATE TEMP TABLE kept AS SELECT * FROM ${table} ORDER BY rowid;
      DELETE FROM ${table}; INSERT INTO ${table} SELECT * FROM kept; DROP TABLE kept;`;
    await this.db.execAsync([...PERSONAL, "outbox", "unsentPhotos"].map(rewrite).join("\n"));
  }

  /** Leaves only unsent work and the clock. */
  async wipe(): Promise<void> {
    await this.transaction(async () => {
      await this.db.execAsync(
        [...TABLE_NAMES, "photos"].map((table) => `DELETE FROM "${table}";`).join("\n"),
      );
      await this.note({ position: FIRST_NOTES.position });
    });
  }

  private async deleteWhere(table: TableName, where: string, params: (string | number)[]): Promise<boolean> {
    await this.db.runAsync(`DELETE FROM "${table}" WHERE ${where}`, params);
    const [deleted] = await this.db.getAllAsync<{ count: number }>("SELECT changes() AS count", []);
    return Boolean(deleted?.count);
  }
}

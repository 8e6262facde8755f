import type { SqlDatabase } from "./ports";
import { deleteWhere } from "./store";
import { fieldSql } from "./store-schema";

/** The oldest copies go beyond this, or a coordinator's phone would fill. */
const KEPT_COPIES = 200;

const isCurrent = (studentId: string, path: string): string =>
  `EXISTS (SELECT 1 FROM students WHERE key = ${studentId} AND ${fieldSql("photoPath")} = ${path})`;

/** Photos' bytes, in the store's file: those taken on this phone, and copies of the server's. */
export class PhotoFiles {
  constructor(private readonly db: SqlDatabase) {}

  async addOwn(itemId: string, jpeg: Uint8Array): Promise<void> {
    await this.db.runAsync("INSERT INTO ownPhotos VALUES (?, ?)", [itemId, jpeg]);
  }

  own(itemId: string): Promise<Uint8Array | null> {
    return this.first("SELECT jpeg FROM ownPhotos WHERE itemId = ?", [itemId]);
  }

  /** Deletes those that neither these items nor the sent work name. */
  async keepOwn(items: { id: string }[]): Promise<void> {
    await this.db.runAsync(
      `DELETE FROM ownPhotos
       WHERE itemId NOT IN (SELECT value FROM json_each(?)) AND NOT EXISTS (SELECT 1 FROM sent WHERE id = itemId)`,
      [JSON.stringify(items.map(({ id }) => id))],
    );
  }

  /** Kept only while the store holds a student with that photo, so it leaves the phone when they do. */
  async addCopy(studentId: string, path: string, jpeg: Uint8Array): Promise<void> {
    await this.db.runAsync(`INSERT OR REPLACE INTO photos SELECT ?, ?, ? WHERE ${isCurrent("?", "?")}`, [
      studentId,
      path,
      jpeg,
      studentId,
      path,
    ]);
    await this.db.runAsync(
      "DELETE FROM photos WHERE rowid NOT IN (SELECT rowid FROM photos ORDER BY rowid DESC LIMIT ?)",
      [KEPT_COPIES],
    );
  }

  copy(studentId: string, path: string): Promise<Uint8Array | null> {
    return this.first("SELECT jpeg FROM photos WHERE studentId = ? AND path = ?", [studentId, path]);
  }

  /** Whether there were any. */
  dropStaleCopies(): Promise<boolean> {
    return deleteWhere(this.db, "photos", `NOT ${isCurrent("studentId", "path")}`, []);
  }

  private async first(sql: string, params: string[]): Promise<Uint8Array | null> {
    const [found] = await this.db.getAllAsync<{ jpeg: Uint8Array }>(sql, params);
    return found ? new Uint8Array(found.jpeg) : null;
  }
}

// The layout of a user's SQLite file.
import { declarationOf, TABLE_NAMES, type TableName } from "@field/core";
import type { SqlDatabase } from "./ports";

/** The file's version is the number of steps that it has taken. Add steps; never edit one. */
const MIGRATIONS = [
  `CREATE TABLE notes (name TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE outbox (id TEXT PRIMARY KEY, item TEXT NOT NULL);
   CREATE TABLE unsentPhotos (itemId TEXT PRIMARY KEY, jpeg BLOB NOT NULL);
   CREATE TABLE photos (studentId TEXT PRIMARY KEY, path TEXT NOT NULL, jpeg BLOB NOT NULL);`,
  `ALTER TABLE unsentPhotos RENAME TO ownPhotos;
   CREATE TABLE sent (number INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, kind TEXT NOT NULL,
     sentAt INTEGER NOT NULL, due INTEGER NOT NULL, markKey TEXT, item TEXT NOT NULL);`,
];

export const fieldSql = (field: string): string => `json_extract(json, '$.${field}')`;

export const isIndexed = (table: TableName, field: string): boolean =>
  declarationOf(table).indexed?.includes(field) ?? false;

/** Rows are JSON, so a new table, field or index in core needs no migration. */
function tableSql(table: TableName): string {
  const indexes = (declarationOf(table).indexed ?? []).map((field) => {
    const fields = field !== "date" && isIndexed(table, "date") ? [field, "date"] : [field];
    return `CREATE INDEX IF NOT EXISTS ${table}_${field} ON "${table}" (${fields.map(fieldSql).join(", ")});`;
  });
  return `CREATE TABLE IF NOT EXISTS "${table}" (key TEXT PRIMARY KEY, copy INTEGER NOT NULL, json TEXT NOT NULL);
    ${indexes.join("\n")}`;
}

export async function migrate(db: SqlDatabase): Promise<void> {
  // Deleted rows are zeroed, and no write-ahead log or temporary file keeps a copy of them.
  await db.execAsync("PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE; PRAGMA temp_store = MEMORY;");
  const [header] = await db.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error("This phone's store was written by a newer app");
  await db.execAsync(`BEGIN;
    ${MIGRATIONS.slice(version).join("\n")}
    ${TABLE_NAMES.map(tableSql).join("\n")}
    ${version < MIGRATIONS.length ? `PRAGMA user_version = ${MIGRATIONS.length};` : ""}
    COMMIT;`);
}

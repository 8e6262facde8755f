import type { Db } from "../src/db/database";

/** Every row of every table, as text to search. */
export async function dumpOf(db: Db) {
  const { rows: tables } = await db.execute("select tablename from pg_tables where schemaname = 'public'");
  const dumps = [];
  for (const { tablename } of tables) dumps.push((await db.execute(`select * from "${tablename}"`)).rows);
  return JSON.stringify(dumps);
}

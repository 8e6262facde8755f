import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Db } from "../../server/src/db/database";

/** Copies every table, and gives a function that puts the copies back. Works on both databases. */
export async function backUp(db: Db) {
  const schema = `backup_${randomUUID().slice(0, 8)}`;
  const { rows } = await db.execute(sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`);
  const forEachTable = (statement: (table: any) => string, first: string) =>
    db.execute(sql.raw(`do $$ begin ${first}; ${rows.map(statement).join("; ")}; end $$`));

  await forEachTable(
    ({ name }) => `create table ${schema}.${name} as table ${name}`,
    `create schema ${schema}`,
  );
  return () =>
    forEachTable(
      ({ name, columns }) =>
        `delete from ${name}; insert into ${name} (${columns}) select ${columns} from ${schema}.${name}`,
      // Turns off triggers and foreign keys.
      "set local session_replication_role = replica",
    );
}

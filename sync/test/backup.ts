import { sql } from "drizzle-orm";
import type { Db } from "../../server/src/db/database";

const tablesOf = new WeakMap<Db, any[]>();

/** Copies every table's rows, and gives a function that puts them back. Works on both databases. */
export async function backUp(db: Db) {
  if (!tablesOf.has(db)) {
    const { rows } = await db.execute(sql`
      select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
      from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`);
    tablesOf.set(db, rows);
  }
  const tables = tablesOf.get(db);
  const copy = ({ name }) => `(select json_agg(t)::text from ${name} t) as ${name}`;
  const [copies] = (await db.execute(sql.raw(`select ${tables.map(copy).join(", ")}`))).rows;
  const putBack = ({ name, columns }) =>
    `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $rows$${copies[name]}$rows$);`;
  // `replica` turns off triggers and foreign keys.
  const statements = `set local session_replication_role = replica;
    ${tables.map(({ name }) => `delete from ${name};`).join("")}
    ${tables
      .filter(({ name }) => copies[name])
      .map(putBack)
      .join("")}`;
  return () => db.execute(sql.raw(`do $restore$ begin ${statements} end $restore$`));
}

// Rows cross the driver as JSON, many sets to a statement: one round trip, and the same types on both databases.
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgDialect, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import { hash } from "node:crypto";
import type { Db } from "./database";
import { INSTANT_TYPE } from "./schema/columns";

export type Columns = Record<string, PgColumn>;

const quoted = (name: string): string => `"${name}"`;

export function isAmong(column: SQLWrapper, ids: Iterable<string>): SQL {
  const list = [...ids];
  return list.length > 0 ? sql`${column} = any(${sql.param(list)}::uuid[])` : sql`false`;
}

/**
 * Keeps a condition out of joins and index scans. `in (select …)` is then a hash lookup: as a join, PostgreSQL
 * rereads the list for each row when it expects few.
 */
export const asFilter = (condition: SQL): SQL => sql`(${condition}) is true`;

/** A select list that names each column by its key, and gives times as Instants. */
export function selectList(columns: Columns): SQL {
  const expressions = Object.entries(columns).map(([key, column]) => {
    const name = `${quoted(getTableName(column.table))}.${quoted(column.name)}`;
    const isInstant = column.getSQLType() === INSTANT_TYPE;
    const value = isInstant ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : name;
    return `${value} as ${quoted(key)}`;
  });
  return sql.raw(expressions.join(", "));
}

/** A query's rows as one JSON array. */
export function asList<Row>(query: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;
}

const dialect = new PgDialect();

/** Planning a push of marks takes longer than running it. Each text stays on each connection, so use few. */
export interface Planning {
  planOnce?: boolean;
}

async function run(db: Db, statement: SQL, { planOnce }: Planning): Promise<unknown[]> {
  const query = dialect.sqlToQuery(statement);
  const name = planOnce ? hash("sha1", query.sql) : undefined;
  const found = await db._.session.prepareQuery(query, undefined, name, false).execute();
  return (found as { rows: unknown[] }).rows;
}

/** Evaluates each named expression, all in one statement. */
export async function readTogether<Values extends object>(
  db: Db,
  expressions: { [Name in keyof Values]: SQL<Values[Name]> },
  planning: Planning = {},
): Promise<Values> {
  const named = Object.entries<SQL>(expressions).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  const [values] = await run(db, sql`select ${sql.join(named, sql`, `)}`, planning);
  return values as Values;
}

/** A query with placeholders: built once, and planned once for each connection. One plan must suit all values. */
export function prepareRead<Row>(
  name: string,
  select: SQL,
): (db: Db, placeholders: Record<string, unknown>) => Promise<Row[]> {
  const query = dialect.sqlToQuery(select);
  return async (db, placeholders) => {
    const found = await db._.session.prepareQuery(query, undefined, name, false).execute(placeholders);
    return (found as { rows: Row[] }).rows;
  };
}

export async function readList<Row>(db: Db, list: SQL<Row[]>): Promise<Row[]> {
  return (await readTogether(db, { list })).list;
}

/** Inserts whole rows. With `key`, a row whose key exists replaces it. */
export function insertRows(table: PgTable, rows: object[], key?: PgColumn[]): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const list = (text: (key: string, column: PgColumn) => string): SQL =>
    sql.raw(columns.map(([name, column]) => text(name, column)).join(", "));
  const insert = sql`insert into ${table} (${list((_, { name }) => quoted(name))})
    select * from json_to_recordset(${JSON.stringify(rows)}::json)
    as given(${list((name, column) => `${quoted(name)} ${column.getSQLType()}`)})`;
  if (!key) return insert;
  return sql`${insert} on conflict (${sql.raw(key.map(({ name }) => quoted(name)).join(", "))})
    do update set ${list((_, { name }) => `${quoted(name)} = excluded.${quoted(name)}`)}`;
}

/** Runs writes as one statement. No two may touch the same row, and none sees another's effect. */
export async function writeTogether(db: Db, writes: SQL[], planning: Planning = {}): Promise<void> {
  if (writes.length === 0) return;
  const steps = writes.map((write, index) => sql`${sql.raw(`step${index}`)} as (${write})`);
  await run(db, sql`with ${sql.join(steps, sql`, `)} select 1`, planning);
}

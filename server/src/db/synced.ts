// How core's tables lie in the database: their keys, and the columns that go on the wire.
import { declarationOf, fields, TABLE_NAMES, type Rows, type TableName, type User } from "@field/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { asFilter, asList, selectList, type Columns } from "./json";
import * as schema from "./schema";

const { scopes, users } = schema;

export const SERVER_ONLY = [
  "stamp",
  "resetStamp",
  "placeId",
  "searchName",
  "searchKey",
  "photoAt",
  "creatorLeft",
  "fieldTimes",
] as const;
type WireRow<Table extends TableName> = Omit<
  (typeof schema)[Table]["$inferSelect"],
  (typeof SERVER_ONLY)[number]
>;

type Same<A, B> = [A, keyof A] extends [B, keyof B]
  ? [B, keyof B] extends [A, keyof A]
    ? true
    : false
  : false;
type Agrees<Table extends TableName> = Table extends "users"
  ? Same<WireRow<Table>, Omit<User, "scopes">>
  : Same<WireRow<Table>, Required<Rows[Table]>>;

/** Fails to compile, naming the table, when its columns and its row type in core differ. */
export const SQL_TABLES: {
  [Table in TableName]: Agrees<Table> extends true ? (typeof schema)[Table] : never;
} = schema;

/** In the order of the parts of core's `keyOf`. */
export function keyColumns(table: TableName): PgColumn[] {
  const columns: Columns = getTableColumns(SQL_TABLES[table]);
  return (declarationOf(table).key ?? ["id"]).map((part) => columns[part] as PgColumn);
}

/** Whether text from outside is safe to compare with the table's key. */
export function isKeyOf(table: TableName, key: string): boolean {
  const [parts, columns] = [key.split("/"), keyColumns(table)];
  const fits = (column: PgColumn, index: number): boolean =>
    (column.getSQLType() === "date" ? fields.day : fields.id).safeParse(parts[index]).success;
  return parts.length === columns.length && columns.every(fits);
}

const keyTuple = (table: TableName): SQL => sql`(${sql.join(keyColumns(table), sql`, `)})`;

export function hasKeyAmong(table: TableName, keys: Iterable<string>): SQL {
  const parts = [...keys].map((key) => key.split("/"));
  const lists = keyColumns(table).map(
    (column, index) => sql`${sql.param(parts.map((part) => part[index]))}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`${keyTuple(table)} in (select * from unnest(${sql.join(lists, sql`, `)}))`;
}

/**
 * Only the first column is offered to the index. Given a row comparison beside a list of ids, PostgreSQL 15
 * scans the rest of the index once for each id that lies before the key.
 */
export function hasKeyAfter(table: TableName, key: string): SQL {
  const parts = key.split("/");
  const isLater = asFilter(sql`${keyTuple(table)} > ${parts}`);
  return sql`${keyColumns(table)[0]} >= ${parts[0]} and ${isLater}`;
}

const SCOPES_OF_USER = asList(
  sql`select ${selectList(getTableColumns(scopes))} from ${scopes} where ${scopes.userId} = ${users.id} order by ${scopes.id}`,
);

/** The select list of a table's wire row, less the fields in `without`. */
export function wireList(table: TableName, without: readonly string[] = []): SQL {
  const hidden = new Set([...SERVER_ONLY, ...without]);
  const columns: Columns = getTableColumns(SQL_TABLES[table]);
  const list = selectList(Object.fromEntries(Object.entries(columns).filter(([key]) => !hidden.has(key))));
  return table === "users" ? sql`${list}, ${SCOPES_OF_USER} as scopes` : list;
}

const WHOLE_ROWS = Object.fromEntries(TABLE_NAMES.map((table) => [table, wireList(table)]));

/** Whole rows, whoever asks: filter them with `visibleTo` before they go to a user. */
export function rowsWhere<Table extends TableName>(
  table: Table,
  where: SQL | undefined,
): SQL<(Table extends "users" ? User : Rows[Table])[]> {
  return asList(sql`select ${WHOLE_ROWS[table]} from ${SQL_TABLES[table]} where ${where ?? sql`true`}`);
}

// All of an organisation's data as files that need no program of ours.
import { csvFile, csvRows, declarationOf, TABLE_NAMES, type CsvCell, type TableName } from "@field/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { createWriteStream } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Db } from "../db/database";
import { selectList, type Columns } from "../db/json";
import { photos, scopes } from "../db/schema";
import { SERVER_ONLY, SQL_TABLES } from "../db/synced";
import { snapshot } from "../db/transactions";

const FETCHED_ROWS = 1000;
const FETCHED_PHOTOS = 20;
/** The files hold children's data. */
const PRIVATE = { folder: 0o700, file: 0o600 };

/** For each table that others refer to, its ids with their names. */
const NAMES: { [Table in TableName]?: string } = {
  programs: "select id, name_en as name from programs",
  levels: "select id, label_en as name from levels",
  activities: "select id, label_en as name from activities",
  schools: "select id, name from schools",
  centers: "select id, name from centers",
  cohorts: "select id, name from cohorts",
  users: "select id, name from users",
  skillClasses: "select id, title as name from skill_classes",
  groups: "select id, name from groups",
  students: "select id, name from students",
  batches: `select batches.id, concat_ws(', ', coalesce(batches.name, title), centers.name, start_date) as name
    from batches join skill_classes on skill_classes.id = class_id join centers on centers.id = center_id`,
};

interface Source {
  name: string;
  table: PgTable;
  references: Partial<Record<string, TableName>>;
}

const SOURCES: Source[] = [
  ...TABLE_NAMES.map((name) => {
    const { references, author } = declarationOf(name);
    const others: Source["references"] = {
      ...(author && { [author]: "users" }),
      ...(name === "sessionLogs" && { activities: "activities" }),
    };
    return { name, table: SQL_TABLES[name], references: { ...references, ...others } };
  }),
  {
    name: "scopes",
    table: scopes,
    references: { userId: "users", schoolId: "schools", centerId: "centers" },
  },
];

function queryOf({ table, references }: Source): { headings: string[]; query: SQL } {
  const hidden: readonly string[] = SERVER_ONLY;
  const columns: Columns = getTableColumns(table);
  const shown = Object.entries(columns).filter(([field]) => !hidden.includes(field));
  const cells: [heading: string, value: string][] = [];
  const joins: string[] = [];
  for (const [field, column] of shown) {
    const value = `source."${field}"`;
    const isList = column.getSQLType().endsWith("[]");
    if (field === "photoPath")
      cells.push(["photo", `case when ${value} is not null then 'photos/' || source.id || '.jpg' end`]);
    else cells.push([field, isList ? `array_to_string(${value}, '; ')` : `${value}::text`]);

    const target = references[field];
    if (!target) continue;
    const heading = `${field.replace(/Ids?$/, "")}${isList ? "Names" : "Name"}`;
    if (isList) {
      cells.push([
        heading,
        `(select string_agg(coalesce(name, listed), '; ' order by at)
        from unnest(${value}::text[]) with ordinality as list (listed, at)
        left join (${NAMES[target]}) named on named.id::text = listed)`,
      ]);
    } else {
      cells.push([heading, `"${heading}".name`]);
      joins.push(`left join (${NAMES[target]}) "${heading}" on "${heading}".id = ${value}`);
    }
  }
  return {
    headings: cells.map(([heading]) => heading),
    query: sql`select ${sql.raw(cells.map(([heading, value]) => `${value} as "${heading}"`).join(", "))}
      from (select ${selectList(Object.fromEntries(shown))} from ${table}) source ${sql.raw(joins.join(" "))}`,
  };
}

async function* fetchAll<Row extends Record<string, unknown>>(
  tx: Db,
  query: SQL,
  count: number,
): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare exported no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute<Row>(sql.raw(`fetch ${count} from exported`));
    if (rows.length === 0) break;
    yield rows as Row[];
  }
  await tx.execute(sql`close exported`);
}

async function writeTable(tx: Db, source: Source, folder: string): Promise<number> {
  const { headings, query } = queryOf(source);
  let count = 0;
  async function* chunks(): AsyncGenerator<string> {
    yield csvFile(headings);
    for await (const rows of fetchAll<Record<string, CsvCell>>(tx, query, FETCHED_ROWS)) {
      count += rows.length;
      yield csvRows(rows.map(Object.values));
    }
  }
  await pipeline(chunks, createWriteStream(join(folder, `${source.name}.csv`), { mode: PRIVATE.file }));
  return count;
}

async function writePhotos(tx: Db, folder: string): Promise<number> {
  await mkdir(folder, { mode: PRIVATE.folder });
  let count = 0;
  const query = sql`select ${photos.studentId} as id, ${photos.jpeg} from ${photos}`;
  for await (const rows of fetchAll<{ id: string; jpeg: Uint8Array }>(tx, query, FETCHED_PHOTOS)) {
    for (const { id, jpeg } of rows) await writeFile(join(folder, `${id}.jpg`), jpeg, { mode: PRIVATE.file });
    count += rows.length;
  }
  return count;
}

/** Writes the database as it stands at one moment, and returns a line for each file with its count of rows. */
export async function exportEverything(db: Db, folder: string): Promise<string> {
  await mkdir(folder, { recursive: true, mode: PRIVATE.folder });
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Name a new or empty folder.`);
  return snapshot(db, async (tx) => {
    // Every row is wanted, not the first few soon.
    await tx.execute(sql`set local cursor_tuple_fraction = 1`);
    const lines = [];
    for (const source of SOURCES) lines.push(`${source.name}.csv: ${await writeTable(tx, source, folder)}`);
    lines.push(`photos: ${await writePhotos(tx, join(folder, "photos"))}`);
    return [...lines, `Exported to ${folder}. It holds children's data: keep it safe.`].join("\n");
  });
}

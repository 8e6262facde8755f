import {
  LIMITS,
  indexOfWhole,
  indexOfWord,
  readQuery,
  wordsOf,
  type NameIndex,
  type Probe,
} from "@field/core";
import { and, gt, isNull, or, sql, type SQL } from "drizzle-orm";
import { visibleTo, type Sight } from "../access/visibility";
import type { Db } from "../db/database";
import { students } from "../db/schema";

const FILLED_AT_ONCE = 2000;

/** What is stored beside a student's name, for search. */
export function searchFieldsOf(name: string): NameIndex {
  const words = wordsOf(name);
  const indexes = words.length > 0 ? [...words.map(indexOfWord), indexOfWhole(words)] : [];
  const textOf = (within: keyof NameIndex): string => indexes.map((index) => index[within]).join("");
  return { searchName: textOf("searchName"), searchKey: textOf("searchKey") };
}

/** Indexes the names that have no key yet. Phones never see these columns, so no row is stamped. */
export async function fillSearchFields(db: Db): Promise<void> {
  for (let after: string | undefined; ;) {
    const rows = await db
      .select({ id: students.id, name: students.name })
      .from(students)
      .where(and(isNull(students.searchKey), after ? gt(students.id, after) : undefined))
      .orderBy(students.id)
      .limit(FILLED_AT_ONCE);
    if (rows.length === 0) return;
    const filled = JSON.stringify(rows.map(({ id, name }) => ({ id, ...searchFieldsOf(name) })));
    // A name that another process changed meanwhile has its key already.
    await db.execute(sql`update ${students} set search_name = "searchName", search_key = "searchKey"
      from json_to_recordset(${filled}::text::json) as filled (id uuid, "searchName" text, "searchKey" text)
      where ${students.id} = filled.id and search_key is null`);
    after = rows.at(-1)?.id;
  }
}

const holds = (within: Probe["within"], text: string): SQL => sql`strpos(${students[within]}, ${text}) > 0`;

/** Null when the probe does not match. */
function distanceBy({ within, text, asWord, asStart, inside }: Probe): SQL {
  return sql`case when not ${holds(within, text)} then null
    when ${holds(within, ` ${text} `)} then ${asWord}::int
    when ${holds(within, ` ${text}`)} then ${asStart ?? null}::int
    else ${inside ?? null}::int end`;
}

/** The ids of the nearest matches, as core's `studentFinder` ranks them. */
export function matching(reach: Sight, typed: string): SQL {
  const { words, wholeName, idStart } = readQuery(typed);
  const nearest = words.map((probes) => sql`least(${sql.join(probes.map(distanceBy), sql`, `)})`);
  const distance = words.length > 0 ? sql.join(nearest, sql` + `) : sql`null::int`;
  // Word by word, so that most rows fail on the first.
  const byName = and(...nearest.map((ofWord) => sql`${ofWord} is not null`)) ?? sql`false`;
  const byId = idStart
    ? sql`id between ${idStart.padEnd(32, "0")} and ${idStart.padEnd(32, "f")}`
    : undefined;
  return sql`select id from ${students} where ${or(byName, byId)} and ${visibleTo(reach, "students")}
    order by ${holds("searchName", wholeName)} desc, ${distance} nulls last, search_name collate "C", id
    limit ${LIMITS.searchResults}`;
}

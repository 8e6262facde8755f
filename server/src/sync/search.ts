import { foldName, LIMITS } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import { visibleTo, type Sight } from "../access/visibility";
import { students } from "../db/schema";

/** What is stored beside a student's name, for search. */
export function searchFieldsOf(name: string): { searchName: string; searchKey: string | null } {
  return { searchName: foldName(name), searchKey: null };
}

/** The ids of the closest matches: an ID, then names that start with the text, then the rest. */
export function matching(reach: Sight, q: string): SQL {
  const wanted = foldName(q);
  const at = sql`strpos(search_name, ${wanted})`;
  const byId = /^[0-9a-f]{1,8}$/.test(wanted)
    ? sql`id between ${wanted.padEnd(32, "0")} and ${wanted.padEnd(32, "f")}`
    : sql`false`;
  return sql`select id from ${students} where (${at} > 0 or ${byId}) and ${visibleTo(reach, "students")}
    order by ${at}, search_name, id limit ${LIMITS.searchResults}`;
}

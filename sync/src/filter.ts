// A Filter, as SQL for the store and as a test for rows in memory.
import type { DayRange, TableName } from "@field/core";
import { fieldSql, isIndexed } from "./store-schema";

type Condition = string | readonly string[] | Partial<DayRange>;
export type AnyFilter = Partial<Record<string, Condition>>;

const isList = (condition: Condition): condition is readonly string[] => Array.isArray(condition);
const bounds = ({ from = "0000", to = "9999" }: Partial<DayRange>): [string, string] => [from, to];

const conditionsOf = (filter: AnyFilter): [string, Condition][] =>
  Object.entries(filter).filter((entry): entry is [string, Condition] => entry[1] !== undefined);

export function whereSql(table: TableName, filter: AnyFilter): { where: string; params: string[] } {
  const clauses = ["1"];
  const params: string[] = [];
  for (const [field, condition] of conditionsOf(filter)) {
    if (!isIndexed(table, field) && field !== "id" && field !== "key") {
      throw new Error(`${table} has no index on ${field}`);
    }
    const column = isIndexed(table, field) ? fieldSql(field) : "key";
    if (typeof condition === "string") {
      clauses.push(`${column} = ?`);
      params.push(condition);
    } else if (isList(condition)) {
      clauses.push(`${column} IN (SELECT value FROM json_each(?))`);
      params.push(JSON.stringify(condition));
    } else {
      clauses.push(`${column} BETWEEN ? AND ?`);
      params.push(...bounds(condition));
    }
  }
  return { where: clauses.join(" AND "), params };
}

export function matcher(filter: AnyFilter): (row: object) => boolean {
  const tests = conditionsOf(filter).map(([field, condition]) => {
    const passes = valueTest(condition);
    return (row: object) => passes((row as Record<string, string>)[field] ?? "");
  });
  return (row) => tests.every((test) => test(row));
}

function valueTest(condition: Condition): (value: string) => boolean {
  if (typeof condition === "string") return (value) => value === condition;
  if (isList(condition)) {
    const values = new Set(condition);
    return (value) => values.has(value);
  }
  const [from, to] = bounds(condition);
  return (value) => from <= value && value <= to;
}

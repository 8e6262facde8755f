// An edit changes only what the person changed. The phone and the server both work it out here.
import { z } from "zod";
import { asReason, type Fault } from "./reasons";
import type { WritableTable } from "./rows";
import { declarationOf, TABLES, type Fields } from "./tables";

export const fieldOf = (row: object, name: string): unknown => (row as Record<string, unknown>)[name];

export function sameValue(a: unknown, b: unknown): boolean {
  return (
    a === b || (typeof a === "object" && typeof b === "object" && JSON.stringify(a) === JSON.stringify(b))
  );
}

/** Those of `names` that the row has. */
export function pickFields<Row extends object>(row: Row, names: Iterable<string>): Partial<Row> {
  const picked: Record<string, unknown> = {};
  for (const name of names) if (fieldOf(row, name) !== undefined) picked[name] = fieldOf(row, name);
  return picked as Partial<Row>;
}

/** The names of the fields that a person writes. */
export function writtenFields(table: WritableTable): string[] {
  return Object.keys(TABLES[table].schema.shape);
}

/** The fields of `after` that differ from `before`. One that is left out has not changed. */
export function changedFields(before: object, after: object): string[] {
  return Object.keys(after).filter(
    (name) => fieldOf(after, name) !== undefined && !sameValue(fieldOf(before, name), fieldOf(after, name)),
  );
}

/** Adds the fields that win or lose together with any of these. */
export function withCompanions(table: WritableTable, names: readonly string[]): string[] {
  const { together = [] } = declarationOf(table);
  return [...new Set(together.some((name) => names.includes(name)) ? [...names, ...together] : names)];
}

export function faultOf({ issues: [issue] }: z.ZodError): Fault {
  return { reason: asReason(issue?.message), field: String(issue?.path[0] ?? "payload") };
}

export type Checked<Table extends WritableTable> =
  { fields: Fields<Table>; fault?: undefined } | { fields?: undefined; fault: Fault };

/**
 * The fields of `stored` with `given` laid over them, or of a new row. Only values that change are judged, so a
 * rule that is newer than a row blocks no other edit of it; but the whole must hold together.
 */
export function checkFields<Table extends WritableTable>(
  table: Table,
  given: object,
  stored?: object,
): Checked<Table> {
  const schema: z.ZodObject = TABLES[table].schema;
  if (!stored) {
    const whole = schema.safeParse(given);
    return whole.success ? { fields: whole.data as Fields<Table> } : { fault: faultOf(whole.error) };
  }
  const fields = pickFields(stored as Record<string, unknown>, writtenFields(table));
  for (const field of changedFields(stored, pickFields(given, writtenFields(table)))) {
    const parsed = (schema.shape[field] as z.ZodType).safeParse(fieldOf(given, field));
    if (!parsed.success) return { fault: { ...faultOf(parsed.error), field } };
    fields[field] = parsed.data;
  }
  const { error } = wholeRowChecks(schema).safeParse(fields);
  return error ? { fault: faultOf(error) } : { fields: fields as Fields<Table> };
}

const checksBySchema = new Map<z.ZodObject, z.ZodType>();

function wholeRowChecks(schema: z.ZodObject): z.ZodType {
  const checks =
    checksBySchema.get(schema) ??
    z.any().check(...((schema.def.checks ?? []) as z.core.$ZodCheck<unknown>[]));
  checksBySchema.set(schema, checks);
  return checks;
}

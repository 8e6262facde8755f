import {
  declarationOf,
  faultOf,
  fieldOf,
  fields,
  isWritableTable,
  rowIdentitySchema,
  type Fault,
  type Instant,
  type KeyFields,
  type PushItem,
  type TableName,
  type WritableTable,
} from "@field/core";
import { randomUUID } from "node:crypto";
import { z } from "zod";

export interface RawItem {
  id: string;
  table?: unknown;
  op?: unknown;
  payload?: unknown;
  changed?: unknown;
}

/** A request to write one row. Its values are checked later, against the row as it stands. */
export interface WriteRequest<Table extends WritableTable = WritableTable> {
  table: Table;
  op: PushItem["op"];
  payload: object;
  changed: string[] | null;
  updatedAt: Instant | null;
  /** In the delete of a mark: the time of the one that its sender saw. */
  seenAt?: Instant;
  /** The payload's well-formed id, references and date, which are safe to look up. */
  named: KeyFields;
  /** False when the payload has no id. A table without a natural key then gets one made up. */
  hasOwnId: boolean;
}

export type ParsedItem = { id: string } & (
  { request: WriteRequest; fault?: undefined } | { request?: undefined; fault: Fault }
);

const envelope = z.object({
  op: z.enum(["insert", "update", "delete"]),
  changed: z.array(z.string()).nullish(),
});

const wellFormed = (schema: z.ZodType<string>, value: unknown): string | undefined =>
  typeof value === "string" ? schema.safeParse(value).data : undefined;

function namedIn(table: WritableTable, payload: object): KeyFields {
  const named: Record<string, unknown> = {};
  for (const field of Object.keys(declarationOf(table).references ?? {})) {
    const value = fieldOf(payload, field);
    const ids =
      field.endsWith("Ids") && Array.isArray(value)
        ? value.flatMap((id) => wellFormed(fields.id, id) ?? [])
        : null;
    const found = ids ?? wellFormed(fields.id, value);
    if (found) named[field] = found;
  }
  const date = wellFormed(fields.day, fieldOf(payload, "date"));
  if (date) named.date = date;
  return named;
}

export function parseItem(item: RawItem): ParsedItem {
  const { id, table } = item;
  if (!isWritableTable(table)) return { id, fault: { reason: "unknown_table" } };
  const outer = envelope.safeParse(item);
  if (!outer.success) return { id, fault: faultOf(outer.error) };
  const identity = rowIdentitySchema.safeParse(item.payload);
  if (!identity.success) return { id, fault: faultOf(identity.error) };
  const payload = item.payload as object;
  const { id: ownId, updatedAt } = identity.data;
  const rowId = ownId ?? (declarationOf(table).key ? null : randomUUID());
  const named = namedIn(table, payload);
  if (rowId) named.id = rowId;
  const seenAt = wellFormed(fields.instant, fieldOf(payload, "seenAt"));
  const { op, changed = null } = outer.data;
  return { id, request: { table, op, payload, changed, updatedAt, seenAt, named, hasOwnId: ownId !== null } };
}

/** Each id that a row names, with the field that holds it and the table it belongs to. */
export function referencesOf(
  table: TableName,
  row: object,
): { field: string; table: TableName; id: string }[] {
  const { references = {} } = declarationOf(table);
  const found = [];
  for (const field in references) {
    const value = fieldOf(row, field);
    for (const id of Array.isArray(value) ? value : [value])
      if (id) found.push({ field, table: references[field] as TableName, id: id as string });
  }
  return found;
}

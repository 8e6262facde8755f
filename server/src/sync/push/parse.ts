import {
  asReason,
  declarationOf,
  fields,
  isWritableTable,
  keyOf,
  rowIdentitySchema,
  TABLES,
  type Fields,
  type Instant,
  type Reason,
  type TableName,
  type WritableTable,
} from "@field/core";
import { randomUUID } from "node:crypto";
import { z } from "zod";
import { hasNaturalKey, isKeyOf } from "../../db/synced";

export interface Fault {
  reason: Reason;
  field?: string;
}

/** A well-formed request to write one row. */
export interface Change<Table extends WritableTable = WritableTable> {
  table: Table;
  key: string;
  deletes: boolean;
  id: string | null;
  /** False when the id was made up here. */
  hasOwnId: boolean;
  updatedAt: Instant | null;
  fields: Fields<Table>;
}

export interface RawItem {
  id: string;
  table?: unknown;
  op?: unknown;
  payload?: unknown;
}

export interface ParsedItem {
  id: string;
  /** The row that the item is about, known even for most invalid items, so a refusal can carry the server's copy. */
  table: WritableTable | null;
  key: string | null;
  payload: unknown;
  change: Change | Fault;
}

const operation = z.enum(["insert", "update", "delete"]);

const anyId = fields.id.nullable().catch(null);
const keyFields = z.object({
  id: anyId,
  studentId: anyId,
  groupId: anyId,
  batchId: anyId,
  date: fields.day.nullable().catch(null),
});

function keyOfInvalid(table: WritableTable, payload: unknown): string | null {
  const key = keyOf(table, keyFields.safeParse(payload).data ?? {});
  return isKeyOf(table, key) ? key : null;
}

function faultOf({ issues: [issue] }: z.ZodError): Fault {
  return { reason: asReason(issue?.message), field: String(issue?.path[0] ?? "payload") };
}

function changeOf(table: WritableTable, { op, payload }: RawItem): Change | Fault {
  if (!operation.safeParse(op).success) return { reason: "invalid", field: "op" };
  if (op === "delete" && table !== "enrolments") return { reason: "delete_not_allowed" };
  const identity = rowIdentitySchema.safeParse(payload);
  if (!identity.success) return faultOf(identity.error);
  const written = TABLES[table].schema.safeParse(payload);
  if (!written.success) return faultOf(written.error);
  const id = identity.data.id ?? (hasNaturalKey(table) ? null : randomUUID());
  const key = keyOf(table, { ...written.data, id });
  return {
    table,
    key,
    id,
    hasOwnId: identity.data.id !== null,
    deletes: op === "delete",
    updatedAt: identity.data.updatedAt,
    fields: written.data,
  };
}

export function parseItem(item: RawItem): ParsedItem {
  const { id, table, payload } = item;
  if (!isWritableTable(table))
    return { id, payload, table: null, key: null, change: { reason: "unknown_table" } };
  const change = changeOf(table, item);
  return { id, payload, table, change, key: isFault(change) ? keyOfInvalid(table, payload) : change.key };
}

export function isFault(value: object): value is Fault {
  return "reason" in value;
}

/** Each id that a change names, with the field that holds it and the table it belongs to. */
export function referencesOf({
  table,
  fields: written,
}: Change): { field: string; table: TableName; id: string }[] {
  return Object.entries(declarationOf(table).references ?? {}).flatMap(([field, target]) =>
    [(written as Record<string, unknown>)[field] ?? []]
      .flat()
      .map((id) => ({ field, table: target as TableName, id: id as string })),
  );
}

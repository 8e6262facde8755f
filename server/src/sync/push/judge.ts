import { dayAt, declarationOf, mayWrite, type Instant, type WritableTable } from "@field/core";
import { randomUUID } from "node:crypto";
import { referencesOf, type Change, type Fault } from "./parse";
import { RULES, type Case, type Rule } from "./rules";
import type { Held, WorkingSet } from "./working-set";

export type Verdict = { result: "ok" | "conflict" } | ({ result: "forbidden" } & Fault);

export interface ServerMoment {
  instant: Instant;
  utcOffsetMinutes: number;
}

const fieldOf = (row: object, name: string): unknown => (row as Record<string, unknown>)[name];

/** The checks that follow from the table's declaration alone. */
function declaredFault(set: WorkingSet, change: Change): Fault | null {
  const { table, key, id, fields } = change;
  if (!mayWrite(set.user.role, table)) return { reason: "role_not_allowed" };
  const missing = referencesOf(change).find((reference) => !set.get(reference.table, reference.id));
  if (missing) return { reason: "unknown_reference", field: missing.field };
  // The id may be that of a row with another natural key.
  const standing = set.get(table, (id && set.keyOfId(table, id)) ?? key);
  const moved =
    standing && declarationOf(table).fixed?.find((name) => fieldOf(standing, name) !== fieldOf(fields, name));
  return moved ? { reason: "fixed_field", field: moved } : null;
}

/** Decides one change, and applies it to the set if it is accepted. */
export function judge<Table extends WritableTable>(
  set: WorkingSet,
  change: Change<Table>,
  now: ServerMoment,
): Verdict {
  const declared = declaredFault(set, change);
  if (declared) return { result: "forbidden", ...declared };

  const { table, fields, deletes } = change;
  const held = set.get(table, change.key);
  // A time in the future would beat every honest edit until then.
  const updatedAt = change.updatedAt && change.updatedAt < now.instant ? change.updatedAt : now.instant;
  const madeOn = dayAt(Date.parse(updatedAt), now.utcOffsetMinutes);
  const write: Case<Table> = { set, fields, held, deletes, updatedAt, madeOn };
  const rule: Rule<Table> = RULES[table] ?? {};
  const { author } = declarationOf(table);
  const row = {
    ...fields,
    id: held?.id ?? change.id ?? randomUUID(),
    updatedAt,
    ...(author && { [author]: held ? fieldOf(held, author) : set.user.id }),
    ...rule.owned?.(write),
  } as unknown as Held[Table];

  const fault = rule.fault?.(row, write);
  if (fault) return { result: "forbidden", ...fault };
  if (held && held.updatedAt > updatedAt) return { result: "conflict" };
  if (rule.store) rule.store(row, set);
  else set.put(table, row);
  return { result: "ok" };
}

// Whether the writer may make a change, as they stand or as they stood when they made it.
import { writeFault, type Fault, type KeyFields, type WritableTable } from "@field/core";
import type { Actor } from "./actors";
import { RULES, type Case, type Rule } from "./rules";
import type { Stored } from "./working-set";

export type Permit = { fault: Fault } | { fault?: undefined; byGrace: boolean };

/** `fields` are as the person meant them, and `row` is what would be stored. */
export function permit<Table extends WritableTable>(
  write: Case<Table>,
  fields: KeyFields,
  row: Stored[Table],
): Permit {
  const { set, actors, request, stored, updatedAt, madeOn } = write;
  const rule: Rule<Table> = RULES[request.table];
  const { batchId, groupId, studentId } = fields;
  const facts = {
    madeOn,
    stored,
    deletes: request.op === "delete",
    batch: set.get("batches", batchId ?? ""),
    student: set.get("students", studentId ?? ""),
    memberships: groupId
      ? set.of("groupMembers", studentId ?? "").filter((other) => other.groupId === groupId)
      : [],
  };
  const faultOf = (actor: Actor): Fault | null => {
    const shared = writeFault(request.table, fields, { user: actor.user, ...facts });
    // A date or an author is not worth mentioning to someone who may not write there at all.
    const first = shared?.reason === "role_not_allowed" || shared?.reason === "fixed_field";
    return (first ? shared : rule.fault(row, actor, write)) ?? shared;
  };

  const fault = faultOf(actors.current);
  if (!fault) return { byGrace: false };
  const date = facts.deletes ? null : rule.graceDate?.(row, write);
  // An ending that was sent again after a restore may have overtaken work of any kind that came before it.
  const overtaken = write.afterRestore ? actors.former(updatedAt, ({ resent }) => resent) : [];
  const former = date
    ? [...actors.former(updatedAt, ({ endedOn }) => endedOn >= date, request.merge), ...overtaken]
    : overtaken;
  return former.some((actor) => !faultOf(actor)) ? { byGrace: true } : { fault };
}

// Turns one user action into Outbox items, by the same rules that the server will apply.
import {
  changedFields,
  checkFields,
  declarationOf,
  enrolmentDates,
  fieldOf,
  keyOf,
  mayWrite,
  personalTo,
  toInstant,
  withCompanions,
  writeFault,
  type Batch,
  type Enrolment,
  type Fault,
  type Fields,
  type Instant,
  type KeyFields,
  type Rows,
  type WritableTable,
  type WriteFacts,
} from "@field/core";
import { InvalidChange, StorageError } from "./errors";
import type { RowContent } from "./items";
import { KnownRows, type KeyedChange } from "./known-rows";
import type { Local } from "./local";
import { affectedTables, editOf } from "./overlay";
import type { RowChange } from "./types";

type Row = Rows[WritableTable];

export async function save(
  local: Local,
  newId: () => string,
  changes: readonly RowChange[],
): Promise<(Row | undefined)[]> {
  const keyed = changes.map((change) => keyedChange(local, newId, change));
  const action = new ActionDraft(local, await KnownRows.load(local, keyed));
  const rows: (Row | undefined)[] = [];
  for (const change of keyed)
    rows.push(await (change.kind === "remove" ? action.remove(change) : action.write(change, newId)));
  if (action.contents.length === 0) return rows;
  try {
    await local.outbox.add(newId(), toInstant(action.now), action.contents);
  } catch (error) {
    throw new StorageError(error);
  }
  local.announce(action.contents.flatMap(affectedTables));
  return rows;
}

function keyedChange(local: Local, newId: () => string, change: RowChange): KeyedChange {
  const { table } = change;
  if (local.clock.doubtful) throw new InvalidChange(table, "clock_doubtful");
  if (!mayWrite(local.user.role, table)) throw new InvalidChange(table, "role_not_allowed");
  if ("remove" in change) return { table, kind: "remove", given: change.remove };
  if ("edit" in change) return { table, kind: "edit", given: change.edit };
  const id = change.row.id ?? (declarationOf(table).key ? undefined : newId());
  return { table, kind: "row", given: { ...change.row, id } };
}

function refuse(table: WritableTable, { reason, field }: Fault): never {
  throw new InvalidChange(table, reason, field);
}

/** The items of one action so far. Each change sees those before it. */
class ActionDraft {
  readonly contents: RowContent[] = [];
  readonly now: number;

  constructor(
    private readonly local: Local,
    private readonly known: KnownRows,
  ) {
    this.now = local.clock.now();
  }

  write({ table, kind, given }: KeyedChange, newId: () => string): Row {
    const stored = this.known.row(table, keyOf(table, given));
    if (!stored && kind === "edit") refuse(table, { reason: "unknown_reference" });
    if (stored && kind === "row" && enrolsAgain(table, given, stored)) return stored;
    const checked = checkFields(table, given, stored);
    if (checked.fault) refuse(table, checked.fault);
    const fields = table === "enrolments" ? this.withDates(checked.fields, stored) : checked.fields;
    const changed = stored && withCompanions(table, changedFields(stored, fields));
    if (stored && changed?.length === 0) return stored;

    const updatedAt = this.stampFor(table, given);
    const id = table !== "attendance" && { id: stored?.id ?? given.id ?? newId() };
    const payload = {
      ...id,
      ...stored,
      ...fields,
      ...this.serverFields(table, stored, updatedAt),
      updatedAt,
    } as Row;
    if (this.known.isDeleted(personalTo(table, payload))) refuse(table, { reason: "student_deleted" });
    this.check(table, fields, { stored });
    this.add({
      table,
      op: stored ? "update" : "insert",
      payload,
      ...(table !== "attendance" && { changed }),
    });
    return payload;
  }

  async remove({ table, given }: KeyedChange): Promise<undefined> {
    const stored = this.known.row(table, keyOf(table, given));
    // Someone else took it back first.
    if (!stored) return;
    this.check(table, stored, { stored, deletes: true });
    if (table === "batches" && (await this.hasMarks({ batchId: stored.id })))
      refuse(table, { reason: "batch_has_marks" });
    if (table === "enrolments" && this.local.user.role !== "coordinator") {
      const { batchId, studentId } = stored as Enrolment;
      if (await this.hasMarks({ batchId, studentId })) refuse(table, { reason: "has_marks" });
    }
    const seenAt = table === "attendance" ? stored.updatedAt : undefined;
    this.add({ table, op: "delete", seenAt, payload: { ...stored, updatedAt: this.stampFor(table, given) } });
  }

  private add(content: RowContent): void {
    const { table, payload } = content;
    this.contents.push({ ...content, placeName: this.known.placeName(table, payload) });
    this.known.apply(editOf(content));
  }

  private check(table: WritableTable, fields: object, facts: Pick<WriteFacts, "stored" | "deletes">): void {
    const { user, clock } = this.local;
    const fault = writeFault(table, fields, {
      user,
      madeOn: clock.today(),
      ...this.known.factsOf(fields),
      ...facts,
    });
    if (fault) refuse(table, fault);
  }

  /** A change always beats what it saw, however slow this phone's clock. */
  private stampFor(table: WritableTable, key: KeyFields): Instant {
    return toInstant(Math.max(this.now, this.known.lastStamp(table, keyOf(table, key)) + 1));
  }

  private async hasMarks(filter: { batchId?: string; studentId?: string }): Promise<boolean> {
    const marks = await this.local.read("attendance", filter);
    return marks.some((mark) => !this.known.isRemoved("attendance", keyOf("attendance", mark)));
  }

  private withDates(checked: object, stored: Row | undefined): object {
    const fields = checked as Fields<"enrolments">;
    const batch = this.known.row("batches", fields.batchId) as Batch | undefined;
    if (!batch) refuse("enrolments", { reason: "unknown_reference", field: "batchId" });
    return {
      ...fields,
      ...enrolmentDates(fields, batch, this.local.clock.today(), stored as Enrolment | undefined),
    };
  }

  /** The fields that the server will fill in, so that the row can be shown before it does. */
  private serverFields(table: WritableTable, stored: Row | undefined, updatedAt: Instant): object {
    // A corrected mark belongs to whoever corrected it.
    if (stored && table !== "attendance") return {};
    const { author } = declarationOf(table);
    return {
      ...(author && { [author]: this.local.user.id }),
      ...(table === "students" && { photoPath: null }),
      ...(table === "assessments" && { createdAt: updatedAt }),
      ...(table === "deletionRequests" && { status: "open", createdAt: updatedAt }),
    };
  }
}

const enrolsAgain = (table: WritableTable, given: KeyFields, stored: Row): boolean =>
  table === "enrolments" && given.id !== stored.id && fieldOf(given, "completion") === "enrolled";

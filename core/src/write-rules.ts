// What a write must meet beyond its schema. The phone checks it at a save, and the server again.
import { daysBetween, type Day } from "./dates";
import { changedFields, fieldOf } from "./edits";
import type { Fault, Reason } from "./reasons";
import type { Batch, GroupMember, Rows, Student, WritableTable } from "./rows";
import { ageFault, markDateFault } from "./rules";
import { declarationOf, mayWrite, type Fields } from "./tables";
import type { StaffMember } from "./users";

/** A date further than this from its batch or membership is a slip of the year. */
const SLACK_DAYS = 366;

export interface WriteFacts {
  user: Pick<StaffMember, "id" | "role">;
  /** The organisation's date when the person made the change. */
  madeOn: Day;
  /** The row as it stands, unless it is new. */
  stored?: Rows[WritableTable];
  deletes?: boolean;
  /** The rows that it names. A check whose row is missing is skipped. */
  batch?: Pick<Batch, "startDate" | "endDate">;
  student?: Pick<Student, "dob">;
  /** The student's, in the row's group. */
  memberships?: readonly Pick<GroupMember, "joinedAt" | "leftAt">[];
}

type DateCheck = (date: Day, facts: WriteFacts) => Reason | null;

const isNear = (date: Day, from: Day, to: Day): boolean =>
  (from <= date || daysBetween(date, from) <= SLACK_DAYS) &&
  (date <= to || daysBetween(to, date) <= SLACK_DAYS);

const inWindow: DateCheck = (date, { user, madeOn }) => markDateFault(user.role, date, madeOn);
const notFuture: DateCheck = (date, { madeOn }) => (date > madeOn ? "date_in_future" : null);
const afterBirth: DateCheck = (date, { student }) =>
  date < (student?.dob ?? "") ? "date_before_birth" : null;
const notYearsAhead: DateCheck = (date, { madeOn }) =>
  daysBetween(madeOn, date) > SLACK_DAYS ? "date_too_far" : null;

const nearBatch: DateCheck = (date, { batch }) =>
  batch && !isNear(date, batch.startDate, batch.endDate) ? "date_too_far" : null;

const nearMembership: DateCheck = (date, { memberships = [], madeOn }) =>
  memberships.length > 0 &&
  !memberships.some(({ joinedAt, leftAt }) => isNear(date, joinedAt, leftAt ?? madeOn))
    ? "date_too_far"
    : null;

/** A group has no dates of its own. */
const nearBatchOrToday: DateCheck = (date, facts) =>
  nearBatch(date, { ...facts, batch: facts.batch ?? { startDate: facts.madeOn, endDate: facts.madeOn } });

const DATE_CHECKS: { [Table in WritableTable]?: { [Field in keyof Fields<Table>]?: DateCheck[] } } = {
  students: { dob: [(dob, { madeOn }) => ageFault(dob, madeOn)] },
  assessments: { assessedAt: [notFuture, afterBirth] },
  groupMembers: { joinedAt: [afterBirth, notYearsAhead], leftAt: [notYearsAhead] },
  enrolments: { enrolledOn: [nearBatch], endedOn: [nearBatch], breaks: [nearBatch] },
  followUps: { date: [notFuture, nearBatch] },
  sessionLogs: { date: [inWindow, nearBatchOrToday] },
  attendance: { date: [inWindow, nearBatch, nearMembership] },
};

function daysIn(value: unknown): Day[] {
  if (typeof value === "string") return [value];
  return Object.values(value ?? {}).flatMap(daysIn);
}

/** Whether this user may edit or take back a row that exists, as far as its author decides that. */
export function mayChange(user: WriteFacts["user"], table: WritableTable, row: object): boolean {
  const { author = "", deletable } = declarationOf(table);
  if (!mayWrite(user.role, table)) return false;
  return deletable !== "author" || user.role === "coordinator" || fieldOf(row, author) === user.id;
}

export function writeFault(table: WritableTable, fields: object, facts: WriteFacts): Fault | null {
  const { user, stored, deletes } = facts;
  const { fixed, deletable } = declarationOf(table);
  if (!mayWrite(user.role, table)) return { reason: "role_not_allowed" };
  if (deletes && !deletable) return { reason: "delete_not_allowed" };
  if (stored && table === "deletionRequests") return { reason: "insert_only" };
  if (stored && !mayChange(user, table, stored)) return { reason: "not_author" };

  const changed = stored ? changedFields(stored, fields) : Object.keys(fields);
  const moved = stored && fixed?.find((field) => changed.includes(field));
  if (moved) return { reason: "fixed_field", field: moved };

  // A mark's date never changes, but says who may correct it. A slip of the year can always be taken back.
  const isMark = table === "attendance";
  const checks = isMark && stored ? { date: [inWindow] } : (DATE_CHECKS[table] ?? {});
  for (const [field, ofField] of Object.entries<DateCheck[]>(checks)) {
    if (!isMark && !changed.includes(field)) continue;
    for (const date of daysIn(fieldOf(fields, field))) {
      const reason = ofField.map((check) => check(date, facts)).find(Boolean);
      if (reason) return { reason, field };
    }
  }
  return null;
}

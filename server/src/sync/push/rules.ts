// What each table asks of a write beyond its declaration in core.
import {
  ageFault,
  enrolmentDates,
  keyOf,
  laterDay,
  markDateFault,
  placeIdOf,
  type Day,
  type Fields,
  type GroupMember,
  type Instant,
  type Reason,
  type Subject,
  type WritableTable,
} from "@field/core";
import type { Fault } from "./parse";
import type { Held, WorkingSet } from "./working-set";

export interface Case<Table extends WritableTable> {
  set: WorkingSet;
  fields: Fields<Table>;
  /** The row as it stands. */
  held: Held[Table] | undefined;
  deletes: boolean;
  updatedAt: Instant;
  /** The organisation's date when the person made the change. */
  madeOn: Day;
}

export interface Rule<Table extends WritableTable> {
  /** The fields that the server decides, whatever the payload says. */
  owned?(write: Case<Table>): Partial<Held[Table]>;
  fault?(row: Held[Table], write: Case<Table>): Fault | null;
  /** Stores an accepted row, when that takes more than putting it. */
  store?(row: Held[Table], set: WorkingSet): void;
}

const unless = (allowed: boolean, reason: Reason, field?: string): Fault | null =>
  allowed ? null : { reason, field };
const on = (field: string, reason: Reason | null): Fault | null => reason && { reason, field };

function studentFault(set: WorkingSet, studentId: string): Fault | null {
  const student = set.require("students", studentId);
  return unless(student.status !== "deleted", "student_deleted") ?? unless(set.sees(student), "out_of_reach");
}

function placeFault(
  { reach }: WorkingSet,
  row: { groupId?: string | null; batchId?: string | null },
): Fault | null {
  return unless((row.groupId ? reach.groupIds : reach.batchIds).includes(placeIdOf(row)), "out_of_reach");
}

/** Marks and logs are found by their place's id alone, so a group with a batch's id would open that batch's. */
function sharedIdFault(set: WorkingSet, other: "groups" | "batches", { id }: { id: string }): Fault | null {
  return unless(!set.get(other, id), "invalid", "id");
}

function levelFault(set: WorkingSet, row: { levelId: string; subject: Subject }): Fault | null {
  return unless(set.require("levels", row.levelId).subject === row.subject, "wrong_subject", "levelId");
}

/** One active group per student and subject: of two moves the later wins, and the other is closed. */
function storeMembership(row: GroupMember, set: WorkingSet): void {
  const subjectOf = ({ groupId }: GroupMember): Subject => set.require("groups", groupId).subject;
  const rival = set
    .membershipsOf(row.studentId)
    .find((other) => other.id !== row.id && !other.leftAt && subjectOf(other) === subjectOf(row));
  if (row.leftAt || !rival) return set.put("groupMembers", row);
  const [winner, loser] = rival.updatedAt > row.updatedAt ? [rival, row] : [row, rival];
  set.put("groupMembers", { ...loser, leftAt: laterDay(winner.joinedAt, loser.joinedAt) });
  if (winner === row) set.put("groupMembers", row);
}

export const RULES: { [Table in WritableTable]?: Rule<Table> } = {
  groups: {
    fault: (row, { set }) =>
      unless(set.reach.schoolIds.includes(row.schoolId), "out_of_reach") ??
      sharedIdFault(set, "batches", row) ??
      levelFault(set, row),
  },

  batches: {
    fault: (row, { set }) =>
      unless(set.reach.centerIds.includes(row.centerId), "out_of_reach") ?? sharedIdFault(set, "groups", row),
  },

  students: {
    owned: ({ fields, held }) => ({
      photoPath: held?.photoPath ?? null,
      status: fields.status === "deleted" ? (held?.status ?? "active") : fields.status,
    }),
    fault: (row, { set, fields, held, madeOn }) =>
      (held && studentFault(set, held.id)) ??
      unless(set.sees(row), "out_of_reach") ??
      (held?.dob === fields.dob ? null : on("dob", ageFault(fields.dob, madeOn))),
  },

  assessments: {
    fault: (row, { set }) => studentFault(set, row.studentId) ?? levelFault(set, row),
  },

  groupMembers: {
    fault(row, { set, held }) {
      const joins = !held || (held.leftAt && !row.leftAt);
      return placeFault(set, row) ?? (joins ? studentFault(set, row.studentId) : null);
    },
    store: storeMembership,
  },

  enrolments: {
    owned: ({ set, fields, held, deletes, madeOn }) => ({
      ...enrolmentDates(
        fields,
        set.require("batches", fields.batchId),
        madeOn,
        held?.deleted ? undefined : held,
      ),
      deleted: deletes,
    }),
    fault(row, { set, held }) {
      const joins = !held || (held.deleted && !row.deleted);
      return (
        placeFault(set, row) ??
        (joins ? studentFault(set, row.studentId) : null) ??
        unless(!(row.deleted && set.hasMarks(row)), "has_marks")
      );
    },
  },

  sessionLogs: {
    fault: (row, { set }) => placeFault(set, row),
  },

  attendance: {
    // A corrected mark belongs to whoever corrected it.
    owned: ({ set }) => ({ markedBy: set.user.id }),
    fault(row, { set, madeOn }) {
      // A deleted enrolment counts: a roll taken offline before the deletion must not be lost.
      const belongs = row.groupId
        ? set.membershipsOf(row.studentId).some(({ groupId }) => groupId === row.groupId)
        : set.get("enrolments", keyOf("enrolments", row)) !== undefined;
      return (
        placeFault(set, row) ??
        unless(belongs, "not_on_roster") ??
        on("date", markDateFault(set.user.role, row.date, madeOn))
      );
    },
  },

  deletionRequests: {
    owned: ({ fields, updatedAt }) => ({
      status: "open",
      createdAt: fields.createdAt && fields.createdAt < updatedAt ? fields.createdAt : updatedAt,
    }),
    fault: (row, { set, held }) =>
      unless(!held, "insert_only") ?? (row.studentId ? studentFault(set, row.studentId) : null),
  },
};

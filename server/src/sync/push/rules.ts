// What each table asks of a write beyond core's rules: above all, that it lies in the writer's reach.
import {
  enrolmentDates,
  fieldOf,
  keyOf,
  placeIdOf,
  type Day,
  type Fault,
  type Fields,
  type Instant,
  type KeyFields,
  type Reason,
  type Subject,
  type WritableTable,
} from "@field/core";
import type { Actor } from "./actors";
import { bringBackFor, leaveGroupsAt, makeRoomFor, moveFirstEnrolments, putMembership } from "./effects";
import type { Hearing } from "./hearing";
import type { Target } from "./target";
import type { Stored, WorkingSet } from "./working-set";

export interface Case<Table extends WritableTable> extends Hearing {
  request: Target<Table>;
  /** The row that is edited or deleted. */
  stored: Stored[Table] | undefined;
  updatedAt: Instant;
  /** The organisation's date when the person made the change. */
  madeOn: Day;
}

export interface Rule<Table extends WritableTable> {
  fault(row: Stored[Table], actor: Actor, write: Case<Table>): Fault | null;
  /** The fields that the server decides, whatever the payload says. */
  owned?(fields: Fields<Table>, write: Case<Table>): Partial<Stored[Table]>;
  /** The date of the work, if it is of a kind that is still accepted after its assignment has ended. */
  graceDate?(row: Stored[Table], write: Case<Table>): Day | null;
  /** Stores an accepted row, when that takes more than putting it. */
  store?(row: Stored[Table], write: Case<Table>): void;
}

const unless = (allowed: boolean, reason: Reason, field?: string): Fault | null =>
  allowed ? null : { reason, field };

type Occasion = Pick<Case<WritableTable>, "set" | "afterRestore">;

/** After a restore the deletion may be sent again before earlier work, whose figures must not move for that. */
const deletedFault = ({ set, afterRestore }: Occasion, studentId: string): Fault | null =>
  unless(afterRestore || set.require("students", studentId).status !== "deleted", "student_deleted");

const studentFault = (write: Occasion, actor: Actor, studentId: string): Fault | null =>
  deletedFault(write, studentId) ??
  unless(actor.sees(write.set.require("students", studentId)), "out_of_reach");

/** Nothing that is about the child herself is taken once her data is deleted, restore or not. */
const personFault = (set: WorkingSet, actor: Actor, studentId: string): Fault | null =>
  studentFault({ set, afterRestore: false }, actor, studentId);

const placeFault = (actor: Actor, row: KeyFields): Fault | null =>
  unless(actor.reaches(row.groupId ? "groupIds" : "batchIds", placeIdOf(row)), "out_of_reach");

/** A removed enrolment counts: a roll taken offline before the removal must not be lost. */
function rosterFault(set: WorkingSet, row: KeyFields & { studentId: string }): Fault | null {
  const belongs = row.groupId
    ? set.of("groupMembers", row.studentId).some(({ groupId }) => groupId === row.groupId)
    : set.get("enrolments", keyOf("enrolments", row)) !== undefined;
  return unless(belongs, "not_on_roster");
}

/** Marks and logs are found by their place's id alone, so a group with a batch's id would open that batch's. */
const sharedIdFault = (set: WorkingSet, other: "groups" | "batches", id: string): Fault | null =>
  unless(!set.get(other, id), "invalid", "id");

const levelFault = (set: WorkingSet, row: { levelId: string; subject: Subject }): Fault | null =>
  unless(set.require("levels", row.levelId).subject === row.subject, "wrong_subject", "levelId");

const hasMarks = (set: WorkingSet, batchId: string, studentId?: string): boolean =>
  set
    .of("attendance", studentId ?? batchId)
    .some((mark) => mark.batchId === batchId && set.isLive("attendance", mark));

/** A move closes one membership and opens another. When the second is refused, the child stays where she was. */
function leavesForArchived(row: Stored["groupMembers"], { set, requests }: Case<"groupMembers">): boolean {
  return requests.some(({ table, named, payload }) => {
    if (table !== "groupMembers" || named.studentId !== row.studentId || set.get(table, named.id ?? ""))
      return false;
    const group = set.get("groups", named.groupId ?? "");
    return (
      group?.archived &&
      group.subject === set.require("groups", row.groupId).subject &&
      !fieldOf(payload, "leftAt")
    );
  });
}

function isOwnRegistration(
  { studentId }: Stored["enrolments"],
  { set, actors, request }: Case<"enrolments">,
): boolean {
  return (request.merge ?? set.require("students", studentId)).createdBy === actors.current.user.id;
}

/** For rows that belong to the whole organisation, whose writers' role is all that counts. */
const SHARED = { fault: (): null => null };

export const RULES: { [Table in WritableTable]: Rule<Table> } = {
  programs: SHARED,
  activities: SHARED,
  schools: SHARED,
  centers: SHARED,
  cohorts: SHARED,
  skillClasses: SHARED,

  levels: {
    ...SHARED,
    store(row, { set, stored, updatedAt }) {
      set.put("levels", row);
      if (row.order !== stored?.order) makeRoomFor(set, row, updatedAt);
    },
  },

  groups: {
    fault: (row, actor, { set }) =>
      unless(actor.reaches("schoolIds", row.schoolId), "out_of_reach") ??
      sharedIdFault(set, "batches", row.id) ??
      levelFault(set, row),
  },

  batches: {
    fault: (row, actor, { set, stored = row }) =>
      unless(
        actor.reaches("centerIds", row.centerId) && actor.reaches("centerIds", stored.centerId),
        "out_of_reach",
      ) ??
      sharedIdFault(set, "groups", row.id) ??
      unless(!row.deleted || !hasMarks(set, row.id), "batch_has_marks"),
    store(row, { set, stored = row, updatedAt }) {
      set.put("batches", row);
      if (row.startDate !== stored.startDate)
        moveFirstEnrolments(set, row.id, stored.startDate, row.startDate, updatedAt);
    },
  },

  students: {
    owned: ({ status }, { actors, stored, updatedAt }) => ({
      photoPath: stored?.photoPath ?? null,
      creatorLeft: stored?.creatorLeft ?? actors.lostScopeAfter(updatedAt),
      status: status === "deleted" ? (stored?.status ?? "active") : status,
    }),
    fault: (row, actor, { set, stored }) =>
      stored ? personFault(set, actor, stored.id) : unless(actor.sees(row), "out_of_reach"),
    graceDate: (_, { stored, madeOn }) => (stored ? null : madeOn),
    store(row, { set, stored = row, madeOn, updatedAt }) {
      set.put("students", row);
      if (row.schoolId !== stored.schoolId) leaveGroupsAt(set, row.id, stored.schoolId, madeOn, updatedAt);
    },
  },

  assessments: {
    owned: (_, { stored, updatedAt }) => ({ createdAt: stored?.createdAt ?? updatedAt }),
    fault: (row, actor, write) => studentFault(write, actor, row.studentId) ?? levelFault(write.set, row),
    graceDate: (row) => row.assessedAt,
  },

  groupMembers: {
    fault(row, actor, write) {
      const { set, stored } = write;
      const joins = !stored || (stored.leftAt && !row.leftAt);
      const strands = row.leftAt
        ? stored?.leftAt === null && leavesForArchived(row, write)
        : joins && set.require("groups", row.groupId).archived;
      return (
        placeFault(actor, row) ??
        (joins ? studentFault(write, actor, row.studentId) : null) ??
        unless(!strands, "group_archived")
      );
    },
    store: (row, { set, latest }) => putMembership(set, row, latest),
  },

  enrolments: {
    owned(fields, { set, stored, request, madeOn }) {
      // A new status does not keep the date of the old one.
      const undated = fields.completion !== stored?.completion && !fieldOf(request.payload, "endedOn");
      const given = undated ? { ...fields, endedOn: null } : fields;
      return enrolmentDates(
        given,
        set.require("batches", fields.batchId),
        madeOn,
        stored && { ...stored, breaks: fields.breaks },
      );
    },
    fault(row, actor, write) {
      const { set, stored } = write;
      const joins = !row.deleted && (!stored || stored.deleted);
      // A registration that reached the server as its writer lost a Scope must still be able to join her batch.
      const awaits = (): boolean =>
        isOwnRegistration(row, write) &&
        set.of("enrolments", row.studentId).length === 0 &&
        write.actors.lostScopeAfter("");
      const finds = (): boolean => actor.finds(set.require("students", row.studentId)) || awaits();
      return (
        placeFault(actor, row) ??
        (joins ? (deletedFault(write, row.studentId) ?? unless(finds(), "out_of_reach")) : null) ??
        unless(
          !row.deleted || row.deleted.withMarks || !hasMarks(set, row.batchId, row.studentId),
          "has_marks",
        )
      );
    },
    graceDate(row, write) {
      const { stored, madeOn } = write;
      if (stored)
        return !stored.deleted && row.enrolledOn === stored.enrolledOn ? (row.endedOn ?? madeOn) : null;
      return isOwnRegistration(row, write) ? madeOn : null;
    },
  },

  followUps: {
    fault: (row, actor, write) =>
      placeFault(actor, row) ?? rosterFault(write.set, row) ?? deletedFault(write, row.studentId),
    graceDate: (row) => row.date,
  },

  sessionLogs: {
    fault: (row, actor) => placeFault(actor, row),
    graceDate: (row) => row.date,
  },

  attendance: {
    // A corrected mark belongs to whoever corrected it.
    owned: (_, { actors }) => ({ markedBy: actors.current.user.id }),
    fault: (row, actor, { set }) => placeFault(actor, row) ?? rosterFault(set, row),
    graceDate: (row) => row.date,
    store(row, { set }) {
      // A mark has one value, so its `updatedAt` says all.
      set.put("attendance", { ...row, fieldTimes: null });
      bringBackFor(set, row);
    },
  },

  deletionRequests: {
    owned: ({ createdAt }, { updatedAt }) => ({
      status: "open",
      createdAt: createdAt && createdAt < updatedAt ? createdAt : updatedAt,
    }),
    fault: (row, actor, { set }) => (row.studentId ? personFault(set, actor, row.studentId) : null),
  },
};

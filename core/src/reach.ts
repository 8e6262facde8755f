import type { Batch, Enrolment, Group, GroupMember, Student } from "./rows";
import type { Role, Scope, StaffMember } from "./users";

/** What a user may see, as lists of ids. Queries filter by these and never test a role. */
export interface Reach {
  userId: string;
  /** Head office reads every row; its lists stay empty. */
  everything: boolean;
  /** Schools whose every student the user sees. */
  schoolIds: string[];
  centerIds: string[];
  groupIds: string[];
  batchIds: string[];
  /** Center staff may register at any school, and see that child until a batch enrols them. */
  registersAnywhere: boolean;
  seesAssessments: boolean;
  seesEngagement: boolean;
  seesGuardianPhones: boolean;
  seesStaffPhones: boolean;
  /** Staff emails, and everyone's deletion requests. */
  administers: boolean;
}

type Holder = Pick<StaffMember, "id" | "role" | "scopes">;

export function isHeadOffice(role: Role): boolean {
  return role === "director" || role === "admin";
}

/** Whether a center Scope counts for this role. */
export function worksAtCenters(role: Role): boolean {
  return role === "tutor" || role === "coordinator";
}

export function scopedIds(user: Pick<Holder, "scopes">, kind: "schoolId" | "centerId"): string[] {
  return user.scopes.flatMap((scope) => scope[kind] ?? []);
}

type Site = Pick<Scope, "schoolId" | "centerId">;

/** Whether `these` name a school or center that `those` lack. */
export function hasScopeBeyond(these: readonly Site[], those: readonly Site[]): boolean {
  const known = new Set(those.map(({ schoolId, centerId }) => schoolId ?? centerId));
  return these.some(({ schoolId, centerId }) => !known.has(schoolId ?? centerId));
}

export function staffOfGroup(group: Pick<Group, "tutorId" | "volunteerIds">): string[] {
  return group.tutorId ? [group.tutorId, ...group.volunteerIds] : group.volunteerIds;
}

/** For a batch at a center that the user reaches. */
export function seesBatch(user: Pick<Holder, "id" | "role">, batch: Pick<Batch, "tutorIds">): boolean {
  return user.role !== "tutor" || batch.tutorIds.includes(user.id);
}

/** `groups` and `batches` must include all those in the user's Scopes; others are ignored. */
export function reachOf(
  user: Holder,
  groups: Iterable<Pick<Group, "id" | "schoolId" | "tutorId" | "volunteerIds">>,
  batches: Iterable<Pick<Batch, "id" | "centerId" | "tutorIds">>,
): Reach {
  const everything = isHeadOffice(user.role);
  const volunteer = user.role === "volunteer";
  const schools = new Set(everything ? [] : scopedIds(user, "schoolId"));
  const centers = new Set(worksAtCenters(user.role) ? scopedIds(user, "centerId") : []);
  return {
    userId: user.id,
    everything,
    schoolIds: volunteer ? [] : [...schools],
    centerIds: [...centers],
    groupIds: [...groups]
      .filter((group) => schools.has(group.schoolId) && (!volunteer || staffOfGroup(group).includes(user.id)))
      .map((group) => group.id),
    batchIds: [...batches]
      .filter((batch) => centers.has(batch.centerId) && seesBatch(user, batch))
      .map((batch) => batch.id),
    registersAnywhere: centers.size > 0,
    seesAssessments: !volunteer,
    seesEngagement: !volunteer,
    seesGuardianPhones: !volunteer,
    seesStaffPhones: everything || user.role === "coordinator",
    administers: user.role === "admin",
  };
}

/** `memberships` and `enrolments` are all of this student's. `creatorLeft`: their creator has since lost a Scope. */
export function seesStudent(
  reach: Reach,
  student: Pick<Student, "schoolId" | "createdBy"> & { creatorLeft?: boolean },
  memberships: readonly Pick<GroupMember, "groupId" | "leftAt">[],
  enrolments: readonly Pick<Enrolment, "batchId">[],
): boolean {
  return (
    reach.everything ||
    reach.schoolIds.includes(student.schoolId) ||
    memberships.some(({ groupId, leftAt }) => !leftAt && reach.groupIds.includes(groupId)) ||
    enrolments.some(({ batchId }) => reach.batchIds.includes(batchId)) ||
    (reach.registersAnywhere &&
      student.createdBy === reach.userId &&
      !student.creatorLeft &&
      enrolments.length === 0)
  );
}

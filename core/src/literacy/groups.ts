import type { Day } from "../dates";
import { scopedIds, staffOfGroup } from "../reach";
import type { Group, GroupMember, Level, Student } from "../rows";
import { laterDay } from "../rules";
import type { Subject } from "../schemas";
import type { Fields } from "../tables";
import { sortedByName } from "../text";
import type { StaffMember } from "../users";

/** By name. A student who dropped out or was deleted no longer counts. */
export function currentMembers(memberships: readonly GroupMember[], students: readonly Student[]): Student[] {
  const open = new Set(memberships.filter(({ leftAt }) => !leftAt).map(({ studentId }) => studentId));
  return sortedByName(
    students.filter(({ id, status }) => open.has(id) && status === "active"),
    ({ name }) => name,
  );
}

/** How many current members each group has, by its id. `students` need hold only those who are not active. */
export function groupSizes(
  memberships: readonly GroupMember[],
  students: readonly Student[],
): Map<string, number> {
  const gone = new Set(students.filter(({ status }) => status !== "active").map(({ id }) => id));
  const sizes = new Map<string, number>();
  for (const { groupId, studentId, leftAt } of memberships) {
    if (!leftAt && !gone.has(studentId)) sizes.set(groupId, (sizes.get(groupId) ?? 0) + 1);
  }
  return sizes;
}

/** Each student's active group in a subject, by the student's id. */
export function activeGroups(
  subject: Subject,
  groups: readonly Group[],
  memberships: readonly GroupMember[],
): Map<string, Group> {
  const byId = new Map(groups.map((group) => [group.id, group]));
  return new Map(
    memberships.flatMap(({ groupId, studentId, leftAt }) => {
      const group = byId.get(groupId);
      return !leftAt && group?.subject === subject && !group.archived ? [[studentId, group] as const] : [];
    }),
  );
}

/** A student who could join a group, with where they stand in its subject. */
export interface Candidate {
  student: Student;
  level: Level | null;
  group: Group | null;
}

export function isSuggestedFor(group: Group, candidate: Candidate): boolean {
  return !candidate.group && candidate.level?.id === group.levelId;
}

/** At the group's level now, but in a group of another. */
export function isDueToMoveTo(group: Group, candidate: Candidate): boolean {
  return (
    candidate.level?.id === group.levelId &&
    Boolean(candidate.group && candidate.group.levelId !== group.levelId)
  );
}

/** The open ones among these memberships, ended on `day`. */
export function closedOn(day: Day, memberships: readonly GroupMember[]): GroupMember[] {
  return memberships
    .filter(({ leftAt }) => !leftAt)
    .map((membership) => ({ ...membership, leftAt: laterDay(day, membership.joinedAt) }));
}

/**
 * The rows to save when students join a group: each leaves any other group of its subject that day.
 * Nobody joins before their last move, which would put them in two groups at once.
 */
export function membershipsToJoin(
  group: Group,
  studentIds: readonly string[],
  known: { groups: readonly Group[]; memberships: readonly GroupMember[] },
  day: Day,
): { ended: GroupMember[]; begun: Fields<"groupMembers">[] } {
  const ofStudent = new Map(studentIds.map((id) => [id, [] as GroupMember[]]));
  for (const membership of membershipsInSubject(group.subject, known.groups, known.memberships))
    ofStudent.get(membership.studentId)?.push(membership);
  const moves = [...ofStudent]
    .filter(([, own]) => !own.some(({ groupId, leftAt }) => groupId === group.id && !leftAt))
    .map(([studentId, own]) => {
      const joinedAt = own.reduce((latest, other) => laterDay(latest, other.leftAt ?? other.joinedAt), day);
      return {
        ended: closedOn(joinedAt, own),
        begun: { groupId: group.id, studentId, joinedAt, leftAt: null },
      };
    });
  return { ended: moves.flatMap(({ ended }) => ended), begun: moves.map(({ begun }) => begun) };
}

export function membershipsInSubject(
  subject: Subject,
  groups: readonly Group[],
  memberships: readonly GroupMember[],
): GroupMember[] {
  const groupIds = new Set(groups.filter((group) => group.subject === subject).map(({ id }) => id));
  return memberships.filter(({ groupId }) => groupIds.has(groupId));
}

type GroupDuty = "tutor" | "volunteer";

/** Someone who was disabled, moved or given another role is still named on a group, but no longer does the job. */
export function canServeAs(
  duty: GroupDuty,
  user: Pick<StaffMember, "role" | "status" | "scopes">,
  schoolId: string,
): boolean {
  const hasRole = user.role === duty || (duty === "tutor" && user.role === "coordinator");
  return hasRole && user.status !== "disabled" && scopedIds(user, "schoolId").includes(schoolId);
}

/** A report shows levels, which volunteers do not see. A tutor gets those of their own groups. */
export function seesGroupReport(user: Pick<StaffMember, "id" | "role">, group: Group): boolean {
  return user.role === "tutor" ? staffOfGroup(group).includes(user.id) : user.role !== "volunteer";
}

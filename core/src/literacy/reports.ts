import { isWithin, lastDays, type Day, type DayRange } from "../dates";
import { attendanceOfStudents, type StudentAttendance } from "../engagement";
import { countMarks, type MarkCounts } from "../formulas";
import type { Group, Level, Mark, RowSets } from "../rows";
import { SUBJECTS, type MarkStatus, type Subject } from "../schemas";
import { placeIdOf } from "../tables";
import { currentMembers, membershipsInSubject } from "./groups";
import { inSubject, ladderOf, latestLevels, stepsOf, termOn, type Step } from "./progression";
import { termProgress } from "./term";

export const reportRange = (today: Day): DayRange => lastDays(today, 30);

export interface RecentAttendance {
  range: DayRange;
  counts: MarkCounts;
}

function recentAttendance(marks: readonly Mark[], today: Day): RecentAttendance {
  const range = reportRange(today);
  return { range, counts: countMarks(marks.filter(({ date }) => isWithin(date, range))) };
}

const STANDS_OVER: Record<MarkStatus, number> = { present: 2, absent: 1, excused: 0 };

/** On the day of a move both groups of a subject may mark a child, who had one lesson. */
function oneADayPerSubject(marks: readonly Mark[], groups: readonly Group[]): Mark[] {
  const subjectOf = new Map(groups.map(({ id, subject }) => [id, subject]));
  const lessonOf = (mark: Mark): string =>
    `${subjectOf.get(mark.groupId ?? "") ?? placeIdOf(mark)}/${mark.date}`;
  const weakestFirst = [...marks].sort((a, b) => STANDS_OVER[a.status] - STANDS_OVER[b.status]);
  return [...new Map(weakestFirst.map((mark) => [lessonOf(mark), mark])).values()];
}

export interface Timeline {
  subject: Subject;
  ladder: Level[];
  /** Oldest first. */
  steps: Step[];
}

export interface StudentReport {
  attendance: RecentAttendance;
  timelines: Timeline[];
  /** Both subjects, newest first. */
  assessments: Step[];
}

/** `rows` hold this student's marks and assessments, and the groups that marked them. */
export function studentReport(
  rows: Pick<RowSets, "attendance" | "assessments" | "levels" | "groups">,
  today: Day,
): StudentReport {
  const steps = stepsOf(rows.assessments, rows.levels);
  const inUse = steps.map(({ level }) => level.id);
  return {
    attendance: recentAttendance(oneADayPerSubject(rows.attendance, rows.groups), today),
    timelines: SUBJECTS.map((subject) => ({
      subject,
      ladder: ladderOf(rows.levels, subject, inUse),
      steps: inSubject(steps, subject),
    })),
    assessments: [...steps].reverse(),
  };
}

export interface MemberProgress extends StudentAttendance {
  level: Level | null;
  progressed: boolean;
  regressed: boolean;
}

export interface GroupReport {
  /** Pooled over every mark made in the group, so it stands when a student moves on. */
  attendance: RecentAttendance;
  term: DayRange;
  /** Those who are in it now, lowest attendance first. */
  members: MemberProgress[];
  /** How many were in it this term, whether or not they still are. `progressed` and `regressed` are of these. */
  taught: number;
  progressed: number;
  regressed: number;
  distribution: { level: Level; count: number }[];
  notAssessed: number;
}

/**
 * `rows` hold this group's marks; its past and present students, with their assessments and their memberships
 * of the school's groups; and the literacy cohorts.
 */
export function groupReport(
  group: Pick<Group, "id" | "subject">,
  rows: Pick<
    RowSets,
    "groups" | "groupMembers" | "students" | "assessments" | "attendance" | "levels" | "cohorts"
  >,
  today: Day,
): GroupReport {
  const term = termOn(today, rows.cohorts);
  const steps = inSubject(stepsOf(rows.assessments, rows.levels), group.subject);
  const latest = latestLevels(steps);
  const memberships = membershipsInSubject(group.subject, rows.groups, rows.groupMembers);
  const { taught, progressed, regressed } = termProgress(group.id, term, {
    memberships,
    steps,
    students: rows.students,
  });
  const open = memberships.filter(({ groupId, leftAt }) => groupId === group.id && !leftAt);
  const joinedOn = new Map(open.map(({ studentId, joinedAt }) => [studentId, joinedAt]));
  const members = attendanceOfStudents(currentMembers(open, rows.students), rows.attendance, {
    range: reportRange(today),
    today,
    expectedFrom: ({ id }) => joinedOn.get(id) ?? null,
  }).map((line) => ({
    ...line,
    level: latest.get(line.student.id) ?? null,
    progressed: progressed.has(line.student.id),
    regressed: regressed.has(line.student.id),
  }));
  const levelIds = members.flatMap(({ level }) => level?.id ?? []);
  return {
    attendance: recentAttendance(rows.attendance, today),
    term,
    members,
    taught: taught.size,
    progressed: progressed.size,
    regressed: regressed.size,
    distribution: ladderOf(rows.levels, group.subject, levelIds).map((level) => ({
      level,
      count: levelIds.filter((id) => id === level.id).length,
    })),
    notAssessed: members.length - levelIds.length,
  };
}

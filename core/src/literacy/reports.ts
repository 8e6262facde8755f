import { isWithin, lastDays, type Day, type DayRange } from "../dates";
import { countMarks, type MarkCounts } from "../formulas";
import type { Group, Level, Mark, RowSets, Student } from "../rows";
import { SUBJECTS, type Subject } from "../schemas";
import { currentMembers } from "./groups";
import {
  inSubject,
  ladderOf,
  latestLevels,
  stepsOf,
  studentsWhoWent,
  termOn,
  type Step,
} from "./progression";

export const reportRange = (today: Day): DayRange => lastDays(today, 30);

export interface RecentAttendance {
  range: DayRange;
  counts: MarkCounts;
}

function recentAttendance(marks: readonly Mark[], today: Day): RecentAttendance {
  const range = reportRange(today);
  return { range, counts: countMarks(marks.filter(({ date }) => isWithin(date, range))) };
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

/** `rows` hold this student's marks and assessments. */
export function studentReport(
  rows: Pick<RowSets, "attendance" | "assessments" | "levels">,
  today: Day,
): StudentReport {
  const steps = stepsOf(rows.assessments, rows.levels);
  const inUse = steps.map(({ level }) => level.id);
  return {
    attendance: recentAttendance(rows.attendance, today),
    timelines: SUBJECTS.map((subject) => ({
      subject,
      ladder: ladderOf(rows.levels, subject, inUse),
      steps: inSubject(steps, subject),
    })),
    assessments: [...steps].reverse(),
  };
}

export interface MemberProgress {
  student: Student;
  level: Level | null;
  progressed: boolean;
  regressed: boolean;
}

export interface GroupReport {
  /** Pooled over every mark made in the group, so it stands when a student moves on. */
  attendance: RecentAttendance;
  term: DayRange;
  members: MemberProgress[];
  progressed: number;
  regressed: number;
  distribution: { level: Level; count: number }[];
  notAssessed: number;
}

/** `rows` hold this group's memberships and marks, its students with their assessments, and the literacy cohorts. */
export function groupReport(
  group: Pick<Group, "subject">,
  rows: Pick<RowSets, "groupMembers" | "students" | "assessments" | "attendance" | "levels" | "cohorts">,
  today: Day,
): GroupReport {
  const term = termOn(today, rows.cohorts);
  const steps = inSubject(stepsOf(rows.assessments, rows.levels), group.subject);
  const latest = latestLevels(steps);
  const up = studentsWhoWent("up", steps, term);
  const down = studentsWhoWent("down", steps, term);
  const members = currentMembers(rows.groupMembers, rows.students).map((student) => ({
    student,
    level: latest.get(student.id) ?? null,
    progressed: up.has(student.id),
    regressed: down.has(student.id),
  }));
  const levelIds = members.flatMap(({ level }) => level?.id ?? []);
  return {
    attendance: recentAttendance(rows.attendance, today),
    term,
    members,
    progressed: members.filter(({ progressed }) => progressed).length,
    regressed: members.filter(({ regressed }) => regressed).length,
    distribution: ladderOf(rows.levels, group.subject, levelIds).map((level) => ({
      level,
      count: levelIds.filter((id) => id === level.id).length,
    })),
    notAssessed: members.length - levelIds.length,
  };
}

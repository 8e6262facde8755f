// The dashboard's SQL. It returns counts only; docs/dashboard.md says what each one means.
import type { Dashboard, Day, MarkCounts, Movement, TrendStep } from "@field/core";
import { and, sql, type SQL } from "drizzle-orm";
import { inReach, isSeenStudent } from "../access/visibility";
import { asList, isAmong } from "../db/json";
import {
  assessments,
  batches,
  cohorts,
  enrolments,
  groupMembers,
  groups,
  levels,
  markDays,
  schools,
  scopes,
  skillClasses,
  students,
  users,
} from "../db/schema";
import type { Selection } from "./selection";

/** A filter that is not set is null, and holds for every row. */
const all = (...conditions: (SQL | null | "")[]): SQL =>
  and(...conditions.map((condition) => condition || undefined)) ?? sql`true`;

const during = ({ from, to }: Selection, start: SQL, end = start): SQL =>
  all(from && sql`${end} >= ${from}`, to && sql`${start} <= ${to}`);

/** Groups and assessments belong to a program through their level. */
const atProgramLevel = ({ program }: Selection): SQL | null =>
  program && sql`level_id in (select id from ${levels} where ${isAmong(levels.programId, program.ids)})`;

function programGroups(selection: Selection): SQL {
  return sql`select id from ${groups} where ${all(inReach(selection.reach, "groupIds", groups.id), atProgramLevel(selection))}`;
}

function programBatches({ reach, program }: Selection): SQL {
  const inProgram =
    program &&
    sql`class_id in (select id from ${skillClasses} where ${isAmong(skillClasses.programId, program.ids)})`;
  return sql`select id from ${batches} where ${all(inReach(reach, "batchIds", batches.id), inProgram)}`;
}

function seenStudents({ reach, school }: Selection, columns: SQL): SQL {
  return sql`select ${columns} from ${students} seen
    where ${all(isSeenStudent(reach, sql`seen.id`), school && sql`school_id = ${school.id}`)}`;
}

/** Every status, so that a deletion moves nothing. */
function countedStudents(selection: Selection): SQL {
  const seen = seenStudents(selection, sql`id, school_id, cohort_id`);
  const enrolled = sql`select from ${enrolments} where student_id = seen.id`;
  switch (selection.program?.code) {
    case "skills":
      return sql`${seen} and exists (${enrolled} and batch_id in (${programBatches(selection)}))`;
    case "literacy_numeracy":
      // Everyone but those who are known only through a batch.
      return sql`${seen} and not exists (${enrolled}
        and not exists (select from ${groupMembers}
          where student_id = ${enrolments.studentId} and group_id in (${programGroups(selection)}))
        and not exists (select from ${assessments}
          where student_id = ${enrolments.studentId} and ${atProgramLevel(selection)}))`;
    default:
      return seen;
  }
}

function activeTutors({ reach, program, school }: Selection): SQL {
  const tutors = sql`select count(*) from ${users} where role = 'tutor' and status = 'active'`;
  if (reach.everything && !program && !school) return tutors;
  const atSchool = all(
    sql`school_id is not null`,
    inReach(reach, "schoolIds", scopes.schoolId),
    school && sql`school_id = ${school.id}`,
  );
  const atCenter = all(
    sql`center_id is not null`,
    inReach(reach, "centerIds", scopes.centerId),
    school && isAmong(scopes.centerId, school.centerIds),
  );
  const placed = program
    ? program.code === "skills"
      ? atCenter
      : atSchool
    : sql`${atSchool} or ${atCenter}`;
  return sql`${tutors} and id in (select user_id from ${scopes} where ${placed})`;
}

export function headCounts(selection: Selection): SQL<Dashboard["counts"]> {
  const { reach, program, school } = selection;
  const schoolCounts = all(
    inReach(reach, "schoolIds", schools.id),
    school && sql`id = ${school.id}`,
    program && sql`id in (select school_id from counted)`,
  );
  const cohortCounts = all(
    during(selection, sql`start_date`, sql`end_date`),
    program && isAmong(cohorts.programId, program.ids),
    reach.everything && !school ? null : sql`id in (select cohort_id from counted)`,
  );
  return sql`(with counted as (
      select school_id, cohort_id, count(*) as students from (${countedStudents(selection)}) student group by 1, 2)
    select json_build_object(
      'schools', (select count(*) from ${schools} where ${schoolCounts}),
      'cohorts', (select count(*) from ${cohorts} where ${cohortCounts}),
      'students', (select coalesce(sum(students), 0) from counted),
      'activeTutors', (${activeTutors(selection)})))`;
}

export function marksByDay(selection: Selection): SQL<(MarkCounts & { date: Day })[]> {
  const { reach, program, school } = selection;
  const places = sql`place_id in (
    ${programGroups(selection)} and ${all(school && sql`school_id = ${school.id}`)}
    union all ${programBatches(selection)} and ${all(school && isAmong(batches.centerId, school.centerIds))})`;
  return asList(sql`select date, sum(present) as present, sum(absent) as absent, sum(excused) as excused
    from ${markDays} where ${all(during(selection, sql`date`), reach.everything && !program && !school ? null : places)}
    group by date`);
}

const ofSeenStudent = (selection: Selection): SQL =>
  selection.school
    ? sql`student_id in (${seenStudents(selection, sql`id`)})`
    : isSeenStudent(selection.reach, sql`student_id`);

const isCountedTest = (selection: Selection): SQL =>
  all(sql`type = 'level'`, during(selection, sql`assessed_at`), atProgramLevel(selection));

/** The first and last day with a level assessment; both null when there is none. */
export function assessedDays(selection: Selection): SQL<(Day | null)[]> {
  return sql`(select json_build_array(min(assessed_at), max(assessed_at)) from ${assessments}
    where ${all(ofSeenStudent(selection), isCountedTest(selection))})`;
}

/** Counts as core's `stepsOf` and `studentsWhoWent` do. The row whose `start` is null is the whole period's. */
export function movementByStep(
  selection: Selection,
  step: TrendStep,
): SQL<(Movement & { start: Day | null })[]> {
  // Ordering every history is the dear part, so a period keeps to the students who were assessed in it.
  const assessedInPeriod =
    selection.from &&
    sql`student_id in (select student_id from ${assessments} where ${isCountedTest(selection)})`;
  return asList(sql`with moves as (
      select student_id, type, level_id, assessed_at, level."order" - lag(level."order")
        over (partition by student_id, taken.subject
          order by assessed_at, type = 'level', taken.updated_at, taken.id) as rise
      from ${assessments} taken join ${levels} level on level.id = level_id
      where ${all(ofSeenStudent(selection), assessedInPeriod)})
    select start,
      count(distinct student_id) filter (where rise > 0) as progressed,
      count(distinct student_id) filter (where rise < 0) as regressed
    from (select student_id, rise, date_trunc(${step}, assessed_at::timestamp)::date as start
      from moves where rise <> 0 and ${isCountedTest(selection)}) moved
    group by rollup (start)`);
}

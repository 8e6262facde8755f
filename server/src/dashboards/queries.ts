// The dashboard's SQL. It returns counts only; docs/dashboard.md says what each one means.
import type { Dashboard, Day, LevelCount, MarkCounts, Movement, TrendStep } from "@field/core";
import { and, sql, type SQL } from "drizzle-orm";
import { inReach, isSeenStudent } from "../access/visibility";
import { asList, isAmong } from "../db/json";
import {
  assessments,
  assessmentSteps,
  attendance,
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
import type { ResolvedFilters } from "./filters";

/** A filter that is not set is null, and holds for every row. */
const all = (...conditions: (SQL | null | "")[]): SQL =>
  and(...conditions.map((condition) => condition || undefined)) ?? sql`true`;

const during = ({ from, to }: ResolvedFilters, start: SQL, end = start): SQL =>
  all(from && sql`${end} >= ${from}`, to && sql`${start} <= ${to}`);

/** Groups and assessments belong to a program through their level. */
const atProgramLevel = ({ program }: ResolvedFilters): SQL | null =>
  program && sql`level_id in (select id from ${levels} where ${isAmong(levels.programId, program.ids)})`;

function programGroups(filters: ResolvedFilters): SQL {
  return sql`select id from ${groups} where ${all(inReach(filters.reach, "groupIds", groups.id), atProgramLevel(filters))}`;
}

function programBatches({ reach, program }: ResolvedFilters): SQL {
  const inProgram =
    program &&
    sql`class_id in (select id from ${skillClasses} where ${isAmong(skillClasses.programId, program.ids)})`;
  return sql`select id from ${batches} where ${all(inReach(reach, "batchIds", batches.id), inProgram)}`;
}

function seenStudents({ reach, school }: ResolvedFilters, columns: SQL): SQL {
  const isSeen = isSeenStudent({ ...reach, narrowed: school !== null }, sql`seen.id`);
  return sql`select ${columns} from ${students} seen
    where ${all(isSeen, school && sql`school_id = ${school.id}`)}`;
}

/** Every status, so that a deletion moves nothing. */
function countedStudents(filters: ResolvedFilters): SQL {
  const seen = seenStudents(filters, sql`id, school_id, cohort_id`);
  const enrolled = sql`select from ${enrolments} where student_id = seen.id`;
  switch (filters.program?.code) {
    case "skills":
      return sql`${seen} and exists (${enrolled} and batch_id in (${programBatches(filters)}))`;
    case "literacy_numeracy":
      // Everyone but those who are known only through a batch.
      return sql`${seen} and not exists (${enrolled}
        and not exists (select from ${groupMembers}
          where student_id = ${enrolments.studentId} and group_id in (${programGroups(filters)}))
        and not exists (select from ${assessments}
          where student_id = ${enrolments.studentId} and ${atProgramLevel(filters)}))`;
    default:
      return seen;
  }
}

function activeTutors({ reach, program, school }: ResolvedFilters): SQL {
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

export function headCounts(
  filters: ResolvedFilters,
): SQL<Omit<Dashboard["counts"], "cohorts"> & Pick<Dashboard, "cohortIds">> {
  const { reach, program, school } = filters;
  const schoolCounts = all(
    inReach(reach, "schoolIds", schools.id),
    school && sql`id = ${school.id}`,
    program && sql`id in (select school_id from counted)`,
  );
  const cohortCounts = all(
    during(filters, sql`start_date`, sql`end_date`),
    program && isAmong(cohorts.programId, program.ids),
    reach.everything && !school ? null : sql`id in (select cohort_id from counted)`,
  );
  return sql`(with counted as (${countedStudents(filters)})
    select json_build_object(
      'schools', (select count(*) from ${schools} where ${schoolCounts}),
      'cohortIds', array(select id from ${cohorts} where ${cohortCounts} order by start_date desc, id),
      'students', (select count(*) from counted),
      'activeTutors', (${activeTutors(filters)})))`;
}

export function marksByDay(filters: ResolvedFilters): SQL<(MarkCounts & { date: Day })[]> {
  const { reach, program, school } = filters;
  const counted = all(
    during(filters, sql`date`),
    reach.everything && !program
      ? null
      : sql`place_id in (${programGroups(filters)} union all ${programBatches(filters)})`,
  );
  if (!school) {
    return asList(sql`select date, sum(present) as present, sum(absent) as absent, sum(excused) as excused
      from ${markDays} where ${counted} group by date having sum(present + absent + excused) > 0`);
  }
  // A mark follows its student's school, which the kept counts do not know. Marks are indexed by group or batch.
  return asList(sql`with pupils as (${seenStudents(filters, sql`id`)})
    select date, count(*) filter (where status = 'present') as present,
      count(*) filter (where status = 'absent') as absent, count(*) filter (where status = 'excused') as excused
    from ${attendance}
    where ${counted} and student_id in (select id from pupils) and place_id = any(array(
      select group_id from ${groupMembers} where student_id in (select id from pupils)
      union select batch_id from ${enrolments} where student_id in (select id from pupils)))
    group by date`);
}

function isCountedStep(filters: ResolvedFilters): SQL {
  const { reach, program, school } = filters;
  return all(
    school ? sql`student_id in (${seenStudents(filters, sql`id`)})` : isSeenStudent(reach, sql`student_id`),
    during(filters, sql`assessed_at`),
    program && isAmong(assessmentSteps.programId, program.ids),
  );
}

export function daysWithMovement(filters: ResolvedFilters): SQL<Day[]> {
  return sql`to_json(array(
    select distinct assessed_at from ${assessmentSteps} where direction <> 0 and ${isCountedStep(filters)}))`;
}

/**
 * For each day, the students who went each way for the first time in the period, and in that point of the trend.
 * These add up to distinct students, as core's `studentsWhoWent` counts them.
 */
export function firstMovesByDay(
  filters: ResolvedFilters,
  step: TrendStep,
): SQL<{ date: Day; way: keyof Movement; inPeriod: number; inPoint: number }[]> {
  const movedBefore = filters.program?.ids.length === 1 ? sql`also_moved_in_program_on` : sql`also_moved_on`;
  const isFirstInPeriod = sql`${movedBefore} is null or ${movedBefore} < ${filters.from}::date`;
  return asList(sql`select assessed_at as date, case direction when 1 then 'progressed' else 'regressed' end as way,
      count(*) filter (where ${isFirstInPeriod}) as "inPeriod",
      count(*) filter (where ${isFirstInPeriod} or ${movedBefore} < date_trunc(${step}, assessed_at::timestamp)) as "inPoint"
    from ${assessmentSteps} where direction <> 0 and ${isCountedStep(filters)} group by assessed_at, direction`);
}

/** Counts, by `schoolId` and level, each student's last assessment of a subject in the period, and their first ever. */
function countLevels(filters: ResolvedFilters, schoolId: SQL): SQL {
  const isLast = sql`(next_assessed_at is null or next_assessed_at > ${filters.to}::date)`;
  return sql`select "schoolId", "levelId", sum(baseline) as baseline, sum(now) as now
    from (select ${schoolId} as "schoolId", first_level_id, level_id, count(*) as students
      from ${assessmentSteps} left join ${students} on ${students.id} = student_id
      where ${isLast} and ${isCountedStep(filters)} group by 1, 2, 3) paths,
      lateral (values (first_level_id, students, 0), (level_id, 0, students)) ends ("levelId", baseline, now)
    group by 1, 2 order by 1, 2`;
}

export function levelCounts(filters: ResolvedFilters): SQL<LevelCount[]> {
  return asList(sql`select "levelId", baseline, now from (${countLevels(filters, sql`null::uuid`)}) counts`);
}

export function levelCountsBySchool(filters: ResolvedFilters): SQL<(LevelCount & { schoolId: string })[]> {
  return asList(countLevels(filters, sql`${students.schoolId}`));
}

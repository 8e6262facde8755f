import { isWithin, type Day, type DayRange, type Instant } from "../dates";
import type { Assessment, Cohort, Level } from "../rows";
import type { Subject } from "../schemas";
import { compareText } from "../text";

export type Direction = "up" | "same" | "down";

/** An assessment beside the one before it, of the same student and subject. */
export interface Step {
  assessment: Assessment;
  level: Level;
  previous: Level | null;
  /** Only the first can be a baseline: a second one, as from another offline phone, counts as a level assessment. */
  type: Assessment["type"];
  /** Null when nothing came before. */
  direction: Direction | null;
}

export function directionOf(previous: Pick<Level, "order">, next: Pick<Level, "order">): Direction {
  if (next.order === previous.order) return "same";
  return next.order > previous.order ? "up" : "down";
}

type Occasion = Pick<Assessment, "assessedAt" | "type">;

/** A baseline comes first on its day, so that correcting it does not put it after that day's test. */
const byOccasion = (a: Occasion, b: Occasion): number =>
  compareText(a.assessedAt, b.assessedAt) || Number(a.type === "level") - Number(b.type === "level");

const oldestFirst = (a: Assessment, b: Assessment): number =>
  byOccasion(a, b) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** Oldest first. Takes any number of students and both subjects. */
export function stepsOf(assessments: readonly Assessment[], levels: readonly Level[]): Step[] {
  const levelById = new Map(levels.map((level) => [level.id, level]));
  const reached = new Map<string, Level>();
  return [...assessments].sort(oldestFirst).flatMap((assessment) => {
    const level = levelById.get(assessment.levelId);
    // A download that is under way may not have brought the level yet.
    if (!level) return [];
    const ladder = `${assessment.studentId}/${assessment.subject}`;
    const previous = reached.get(ladder) ?? null;
    reached.set(ladder, level);
    const type = previous ? "level" : assessment.type;
    return { assessment, level, previous, type, direction: previous && directionOf(previous, level) };
  });
}

export function inSubject(steps: readonly Step[], subject: Subject): Step[] {
  return steps.filter(({ assessment }) => assessment.subject === subject);
}

/** Of one student's steps, the one that an assessment would follow. One that is not saved yet has no `createdAt`. */
export function stepBefore(
  draft: Occasion & Pick<Assessment, "id" | "subject"> & { createdAt?: Instant },
  steps: readonly Step[],
): Step | undefined {
  const comesFirst = (other: Assessment): boolean =>
    (byOccasion(other, draft) || compareText(other.createdAt, draft.createdAt ?? other.createdAt)) <= 0;
  return inSubject(steps, draft.subject)
    .filter(({ assessment }) => assessment.id !== draft.id && comesFirst(assessment))
    .at(-1);
}

/** Each student's latest level, from the steps of one subject. */
export function latestLevels(steps: readonly Step[]): Map<string, Level> {
  return new Map(steps.map(({ assessment, level }) => [assessment.studentId, level]));
}

/** The ids of students with at least one such step in the range. */
export function studentsWhoWent(direction: Direction, steps: readonly Step[], range: DayRange): Set<string> {
  const matching = steps.filter(
    (step) => step.direction === direction && isWithin(step.assessment.assessedAt, range),
  );
  return new Set(matching.map(({ assessment }) => assessment.studentId));
}

/** A subject's levels, lowest first. An archived one stays only while it is `inUse`. */
export function ladderOf(levels: readonly Level[], subject: Subject, inUse: readonly string[] = []): Level[] {
  return levels
    .filter((level) => level.subject === subject && (!level.archived || inUse.includes(level.id)))
    .sort((a, b) => a.order - b.order);
}

/** Of one program's cohorts, the one that contains the day and began last. */
export function cohortOn(day: Day, cohorts: readonly Cohort[]): Cohort | undefined {
  return cohorts
    .filter((cohort) => !cohort.archived && isWithin(day, { from: cohort.startDate, to: cohort.endDate }))
    .sort((a, b) => compareText(b.startDate, a.startDate) || compareText(a.id, b.id))[0];
}

/** "This term": the running literacy cohort, else the school year from 1 April. */
export function termOn(day: Day, literacyCohorts: readonly Cohort[]): DayRange {
  const cohort = cohortOn(day, literacyCohorts);
  if (cohort) return { from: cohort.startDate, to: cohort.endDate };
  const year = Number(day.slice(0, 4)) - (day.slice(5) < "04-01" ? 1 : 0);
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}

// Schools, cohorts, levels, groups and batches by the names that a file gives them.
import type { Batch, Cohort, Day, Group, ImportProblem, Level, Reach, School, Subject } from "@field/core";
import type { Db } from "../db/database";
import { readTogether } from "../db/json";
import { rowsWhere } from "../db/synced";
import { wholeDigits } from "./values";
import { wordKey } from "./words";

export type Found<Row> =
  { row: Row; reason?: undefined } | { row?: undefined; reason: ImportProblem["reason"] };

export interface Directory {
  /** Of schools that share a name, `likelyId` is meant. */
  findSchool(name: string | undefined, code: string | undefined, likelyId?: string): Found<School>;
  findCohort(name: string, likelyId?: string | null): Found<Cohort>;
  findLevel(name: string, subject: Subject): Found<Level>;
  findGroup(name: string, schoolId: string, joinedIds: string[]): Found<Group>;
  findBatch(name: string, joinedIds: string[]): Found<Batch>;
  schools: Map<string, School>;
  cohorts: Map<string, Cohort>;
  levels: Map<string, Level>;
  /** What an export calls a group or a batch. */
  labelOf(id: string): string;
}

const SUBJECT_WORDS = { literacy: ["literacy", "पढ़ना-लिखना"], numeracy: ["numeracy", "गणित"] };
const UDISE_DIGITS = 11;

function indexBy<Row>(
  rows: Row[],
  namesOf: (row: Row) => (string | null | undefined)[],
): (name: string) => Row[] {
  const index = new Map<string, Set<Row>>();
  for (const row of rows) {
    for (const key of namesOf(row).flatMap((name) => (name ? wordKey(name) : [])))
      index.set(key, (index.get(key) ?? new Set<Row>()).add(row));
  }
  return (name) => [...(index.get(wordKey(name)) ?? [])];
}

/** The only row that is left once each preference that any row meets has been applied. */
function theOne<Row>(rows: Row[], ...preferences: ((row: Row) => boolean)[]): Found<Row> {
  const [row, rival] = preferences.reduce(
    (left, prefers) => (left.some(prefers) ? left.filter(prefers) : left),
    rows,
  );
  if (!row) return { reason: "unknown_name" };
  return rival ? { reason: "ambiguous_name" } : { row };
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));
const isInUse = ({ archived }: { archived: boolean }): boolean => !archived;

export async function loadDirectory(db: Db, reach: Reach, today: Day): Promise<Directory> {
  const { schools, cohorts, levels, groups, batches, centers, classes } = await readTogether(db, {
    schools: rowsWhere("schools", undefined),
    cohorts: rowsWhere("cohorts", undefined),
    levels: rowsWhere("levels", undefined),
    groups: rowsWhere("groups", undefined),
    batches: rowsWhere("batches", undefined),
    centers: rowsWhere("centers", undefined),
    classes: rowsWhere("skillClasses", undefined),
  });
  const reached = new Set([...reach.schoolIds, ...reach.groupIds, ...reach.batchIds]);
  const isReached = ({ id }: { id: string }): boolean => reach.everything || reached.has(id);
  const [centersById, classesById] = [byId(centers), byId(classes)];
  const titleOf = (batch: Batch): string | undefined => classesById.get(batch.classId)?.title;
  const fullName = (batch: Batch, name = batch.name ?? titleOf(batch)): (string | undefined)[] => [
    name,
    centersById.get(batch.centerId)?.name,
    batch.startDate,
  ];
  const labels = new Map([
    ...groups.map(({ id, name }) => [id, name] as const),
    ...batches.map((batch) => [batch.id, fullName(batch).join(", ")] as const),
  ]);

  const schoolsNamed = indexBy(schools, ({ name, district }) => [name, `${name}, ${district}`]);
  const schoolsCoded = indexBy(schools, ({ udiseCode }) => [udiseCode]);
  const withCode = (code: string): School[] => schoolsCoded(wholeDigits(code).padStart(UDISE_DIGITS, "0"));
  const cohortsNamed = indexBy(cohorts, ({ name }) => [name]);
  const levelsNamed = indexBy(levels, ({ label_en, label_hi }) => [
    ...[label_en, label_hi, `${label_en}s`],
    // "1-9" for "Numbers 1–9", and "Para" for "Paragraph".
    /\d+\D\d+|^Para(?=graph$)/.exec(label_en)?.[0],
  ]);
  const groupsNamed = indexBy(groups, ({ schoolId, name, subject }) =>
    ["", ...SUBJECT_WORDS[subject]].map((word) => `${schoolId}: ${name} ${word}`),
  );
  const batchesNamed = indexBy(batches, (batch) =>
    [batch.name ?? titleOf(batch), titleOf(batch), `${titleOf(batch)} ${batch.name ?? ""}`].flatMap((name) =>
      [1, 2, 3].map((parts) => fullName(batch, name).slice(0, parts).join(", ")),
    ),
  );

  return {
    schools: byId(schools),
    cohorts: byId(cohorts),
    levels: byId(levels),
    // A semicolon parts the groups or batches in one cell.
    labelOf: (id) => (labels.get(id) ?? "").replaceAll(";", ","),
    findSchool(name, code, likelyId) {
      const named = name ? [...new Set([...schoolsNamed(name), ...withCode(name)])] : [];
      const coded = code ? withCode(code) : [];
      // A school that has another code is not the one meant, whatever its name.
      const fitting = named.filter(
        (school) => !code || coded.includes(school) || (coded.length === 0 && !school.udiseCode),
      );
      if (named.length > 0 && fitting.length === 0) return { reason: "school_mismatch" };
      return theOne(named.length > 0 ? fitting : coded, ({ id }) => id === likelyId, isReached, isInUse);
    },
    findCohort: (name, likelyId) => theOne(cohortsNamed(name), ({ id }) => id === likelyId, isInUse),
    findLevel: (name, subject) =>
      theOne(
        levelsNamed(name).filter((level) => level.subject === subject),
        isInUse,
      ),
    findGroup(name, schoolId, joinedIds) {
      if (!isReached({ id: schoolId })) return { reason: "out_of_reach" };
      return theOne(groupsNamed(`${schoolId}: ${name}`), ({ id }) => joinedIds.includes(id), isInUse);
    },
    findBatch(name, joinedIds) {
      const named = batchesNamed(name);
      if (named.length > 0 && !named.some(isReached)) return { reason: "out_of_reach" };
      return theOne(
        named,
        isReached,
        ({ endDate }) => endDate >= today,
        ({ id }) => joinedIds.includes(id),
      );
    },
  };
}

// The writes that one row asks for, or why it is refused.
import {
  ageFault,
  faultOf,
  studentSchema,
  SUBJECTS,
  type Day,
  type Fields,
  type ImportProblem,
  type PushItem,
  type Student,
  type StudentColumn,
} from "@field/core";
import { currentGroupIds, type KnownChild } from "./children";
import type { Directory, Found } from "./directory";
import { idFrom, type Matched } from "./match";
import { tidyCell, wordKey } from "./words";

export interface PlannedWrite extends Omit<PushItem, "id"> {
  /** The columns that it comes from. */
  columns: StudentColumn[];
}

export interface Plan {
  row: Matched;
  writes: PlannedWrite[];
  problems: ImportProblem[];
  /** Columns that are not written, since someone changed them after the export. */
  outdated: StudentColumn[];
}

export interface PlanFacts {
  directory: Directory;
  today: Day;
  /** The importer confirms consent for new children whose cell is empty. */
  consent: boolean;
}

type Planner = (plan: Plan, child: KnownChild | undefined, facts: PlanFacts) => void;

/** The column behind each field that the server may find fault with. */
export const COLUMN_OF_FIELD: Partial<Record<string, StudentColumn>> = {
  name: "name",
  gender: "gender",
  dob: "dob",
  grade: "grade",
  guardianName: "guardianName",
  guardianPhone: "guardianPhone",
  status: "status",
  schoolId: "school",
  cohortId: "cohort",
  assessedAt: "assessedOn",
  joinedAt: "joinedOn",
  enrolledOn: "joinedOn",
};

function required<Row>(plan: Plan, column: StudentColumn, found: Found<Row>): Row | undefined {
  if (found.reason) plan.problems.push({ column, reason: found.reason });
  return found.row;
}

function isSame(field: string, given: unknown, stored: Student): boolean {
  const value = stored[field as keyof Student];
  // A spreadsheet drops a number's leading zeros.
  if (field === "guardianPhone") return Number(given) === Number(value ?? NaN);
  return given === value || (typeof value === "string" && tidyCell(`${given}`) === tidyCell(value));
}

function reasonAgainst(field: string, value: unknown, today: Day): ImportProblem["reason"] | null {
  // Excel's plain CSV writes a question mark for each Hindi letter.
  if (typeof value === "string" && /^\?\?[? .]*$/.test(value)) return "hindi_lost";
  const { error } = studentSchema.shape[field as keyof Fields<"students">].safeParse(value);
  if (error) return faultOf(error).reason;
  return field === "dob" ? ageFault(value as Day, today) : null;
}

const planStudent: Planner = (plan, child, { directory, today, consent }) => {
  const { fields, studentId, schoolId } = plan.row;
  const stored = child?.student;
  const cohort =
    fields.cohort && required(plan, "cohort", directory.findCohort(fields.cohort, stored?.cohortId));
  const given = {
    // A child who was found by name keeps its stored spelling.
    name: stored && !fields.id ? undefined : fields.name,
    gender: fields.gender,
    dob: fields.dob,
    grade: fields.grade,
    guardianName: fields.guardianName,
    guardianPhone: fields.guardianPhone,
    status: fields.status,
    schoolId,
    cohortId: cohort ? cohort.id : undefined,
  };
  const written = Object.entries(given).filter(
    ([field, value]) => !stored || (value !== undefined && !isSame(field, value, stored)),
  );
  const columns = written.flatMap(([field]) => COLUMN_OF_FIELD[field] ?? []);
  for (const [field, value] of written) {
    const column = COLUMN_OF_FIELD[field];
    const isKnown = plan.problems.some((problem) => problem.column === column) || field === "schoolId";
    const reason = isKnown ? null : reasonAgainst(field, value, today);
    if (column && reason) plan.problems.push({ column, reason });
  }
  if (fields.consent === "no") plan.problems.push({ column: "consent", reason: "consent_refused" });
  if (!stored && !fields.consent && !consent)
    plan.problems.push({ column: "consent", reason: "consent_unconfirmed" });

  const payload = { id: studentId, ...Object.fromEntries(written) };
  if (!stored)
    plan.writes.push({ table: "students", op: "insert", payload: { ...payload, consent: true }, columns });
  else if (written.length > 0)
    plan.writes.push({
      table: "students",
      op: "update",
      payload: { ...payload, updatedAt: fields.exportedAt },
      changed: written.map(([field]) => field),
      columns,
    });
};

const planBaselines: Planner = (plan, child, { directory, today }) => {
  const { fields, studentId } = plan.row;
  for (const subject of SUBJECTS) {
    const column = `${subject}Level` as const;
    const name = fields[column];
    if (!name || child?.baselines.some((baseline) => baseline.subject === subject)) continue;
    if (child && fields.exportedAt && child.unassessedAt > Date.parse(fields.exportedAt)) {
      plan.outdated.push(column);
      continue;
    }
    const level = required(plan, column, directory.findLevel(name, subject));
    if (!level) continue;
    const id = idFrom(studentId, subject, child?.unassessedAt ?? 0);
    const payload = {
      id,
      studentId,
      subject,
      type: "baseline",
      levelId: level.id,
      assessedAt: fields.assessedOn ?? today,
    };
    plan.writes.push({ table: "assessments", op: "insert", payload, columns: [column] });
  }
};

/** The names in a cell, less those that an export gives to the places in `joinedIds`. */
function otherNames(cell: string | undefined, joinedIds: string[], directory: Directory): string[] {
  if (!cell) return [];
  const joined = joinedIds.map((id) => wordKey(tidyCell(directory.labelOf(id))));
  return cell.split(";").filter((name) => name.trim() && !joined.includes(wordKey(name)));
}

const planGroups: Planner = (plan, child, { directory, today }) => {
  const { fields, studentId, schoolId } = plan.row;
  // A change of school ends the old school's memberships.
  const joinedIds = schoolId === child?.student.schoolId ? currentGroupIds(child) : [];
  const names = otherNames(fields.group, joinedIds, directory);
  if (names.length === 0 || !schoolId) return;
  const { exportedAt, joinedOn = today } = fields;
  if (exportedAt && child?.memberships.some(({ updatedAt }) => updatedAt > exportedAt))
    return void plan.outdated.push("group");

  const groups = new Set(
    names.flatMap((name) => required(plan, "group", directory.findGroup(name, schoolId, joinedIds)) ?? []),
  );
  if (new Set([...groups].map(({ subject }) => subject)).size < groups.size)
    plan.problems.push({ column: "group", reason: "two_groups" });
  for (const { id: groupId } of groups) {
    if (joinedIds.includes(groupId)) continue;
    const payload = { groupId, studentId, joinedAt: joinedOn, leftAt: null, updatedAt: exportedAt };
    plan.writes.push({ table: "groupMembers", op: "insert", payload, columns: ["group"] });
  }
};

const planBatches: Planner = (plan, child, { directory }) => {
  const { fields, studentId } = plan.row;
  const joinedIds = child?.enrolments.map(({ batchId }) => batchId) ?? [];
  for (const name of otherNames(fields.batch, joinedIds, directory)) {
    const batch = required(plan, "batch", directory.findBatch(name, joinedIds));
    if (!batch || joinedIds.includes(batch.id)) continue;
    const { joinedOn: enrolledOn, exportedAt: updatedAt } = fields;
    const payload = { batchId: batch.id, studentId, completion: "enrolled", enrolledOn, updatedAt };
    plan.writes.push({ table: "enrolments", op: "insert", payload, columns: ["batch"] });
  }
};

export function planRow(row: Matched, child: KnownChild | undefined, facts: PlanFacts): Plan {
  const plan: Plan = { row, writes: [], problems: [...row.problems], outdated: [] };
  if (row.kind !== "gone")
    for (const planner of [planStudent, planBaselines, planGroups, planBatches]) planner(plan, child, facts);
  return plan;
}

import { fieldOf, shortId, type Fields, type WritableTable } from "@field/core";
import type { DiscardDetails, ListedChange } from "@field/sync";
import type { TFunction } from "i18next";
import type { Format } from "@/locales/format";
import type { Names } from "@/queries/changes";

export interface Wording {
  t: TFunction;
  format: Format;
  names: Names;
}

/** Pending, or with the details of its discard. */
export type ShownChange = ListedChange & Partial<DiscardDetails>;

type FieldName = { [Table in WritableTable]: keyof Fields<Table> }[WritableTable];
type Part = string | false | null | undefined;
const joined = (parts: Part[]): string => parts.filter(Boolean).join(", ");

/** Fields whose value reads as it was typed, so that a lost one can be entered again. */
const TYPED: string[] = [
  "name",
  "title",
  "guardianName",
  "guardianPhone",
  "grade",
  "score",
  "minutes",
  "notes",
  "note",
] satisfies FieldName[];

/** Where a change belongs (shared by a roll's marks), whom or what it is about, and what it said. */
function wordsOf(
  change: ListedChange,
  { t, format, names }: Wording,
): { heading?: Part[]; subject?: Part; content?: Part[] } {
  const student = (id: string): string => {
    const row = names.students.get(id);
    return row ? format.studentName(row) : `${t("common.student")} ${shortId(id)}`;
  };
  if (change.table === "photos") return { subject: student(change.studentId) };
  const place = (row: { groupId?: string | null; batchId?: string | null }): Part =>
    names.groups.get(row.groupId ?? "")?.name ?? names.batchNames.get(row.batchId ?? "") ?? change.placeName;

  const { table, row } = change;
  switch (table) {
    case "attendance":
      return {
        heading: [place(row), format.date(row.date)],
        subject: student(row.studentId),
        content: [t(`common.marks.${row.status}`)],
      };
    case "sessionLogs":
      return {
        heading: [place(row), format.date(row.date)],
        content: [t("settings.changes.minutes", { count: row.minutes }), row.notes],
      };
    case "followUps":
      return {
        heading: [place(row), format.date(row.date)],
        subject: student(row.studentId),
        content: [t(`settings.changes.outcomes.${row.outcome}`), row.note],
      };
    case "enrolments":
      return {
        heading: [place(row)],
        subject: student(row.studentId),
        content: [t(`common.completions.${row.completion}`)],
      };
    case "groupMembers":
      return {
        heading: [place(row)],
        subject: student(row.studentId),
        content: [t(row.leftAt ? "settings.changes.left" : "settings.changes.joined")],
      };
    case "assessments": {
      const level = names.levels.get(row.levelId);
      return {
        heading: [t(`common.subjects.${row.subject}`), format.date(row.assessedAt)],
        subject: student(row.studentId),
        content: [level && format.label(level), row.score?.toString()],
      };
    }
    case "students":
      return { subject: row.name || t("common.deletedStudent") };
    case "deletionRequests":
      return { subject: row.studentId ? student(row.studentId) : t("settings.deletion.myAccount") };
    case "batches":
      return {
        heading: [names.classes.get(row.classId)?.title, row.name],
        subject: format.range({ from: row.startDate, to: row.endDate }),
      };
    case "skillClasses":
      return { subject: row.title };
    case "programs":
    case "levels":
    case "activities":
      return { subject: format.label(row) };
    case "schools":
    case "centers":
    case "cohorts":
    case "groups":
      return { subject: row.name };
  }
}

function describe(
  change: ListedChange,
  wording: Wording,
): { heading: string; subject: string; content: string } {
  const { t } = wording;
  const { heading = [], subject, content = [] } = wordsOf(change, wording);
  return {
    heading: joined([t(`settings.changes.kinds.${change.table}`), ...heading]),
    subject: subject || "",
    content: change.op === "delete" ? t("settings.changes.removed") : joined(content),
  };
}

/** One line for each kind of change in an action, such as "Attendance, Digital basics, 6 Jan: 30 marks". */
export function summaryLines(changes: readonly ListedChange[], wording: Wording): string[] {
  const byHeading = new Map<string, { isRoll: boolean; lines: string[] }>();
  for (const change of changes) {
    const { heading, subject, content } = describe(change, wording);
    const entry = byHeading.get(heading) ?? { isRoll: change.table === "attendance", lines: [] };
    entry.lines.push(joined([subject, content]));
    byHeading.set(heading, entry);
  }
  return [...byHeading].map(([heading, { isRoll, lines }]) => {
    const count = wording.t(`settings.changes.${isRoll ? "marks" : "records"}`, { count: lines.length });
    return `${heading}: ${lines.length === 1 ? lines[0] : count}`;
  });
}

/** What was lost to a colleague's newer change: the mark that stands and whose it is, or the fields. */
export function lossLine(change: ShownChange, wording: Wording): string | null {
  const { t, names } = wording;
  const { subject, content } = describe(change, wording);
  if (change.replacedBy) {
    const { status, userId } = change.replacedBy;
    const who = names.staff.get(userId ?? "")?.name || t("common.someoneElse");
    return status
      ? t("settings.changes.replaced", { subject, mine: content, theirs: t(`common.marks.${status}`), who })
      : t("settings.changes.takenBack", { subject, mine: content });
  }
  if (change.table === "photos" || !change.lost?.length) return null;
  const fields = change.lost.map((field) => {
    const value = TYPED.includes(field) ? fieldOf(change.row, field) : null;
    const label = t(`settings.changes.fields.${field as FieldName}`);
    return value === null || value === "" ? label : `${label} (${value})`;
  });
  return [subject, t("settings.changes.lost", { fields: joined([...new Set(fields)]) })]
    .filter(Boolean)
    .join(": ");
}

/** What a change said, so that discarded work can be entered again. */
export function detailLine(change: ShownChange, wording: Wording): string {
  const { subject, content } = describe(change, wording);
  return lossLine(change, wording) ?? joined([subject, content]);
}

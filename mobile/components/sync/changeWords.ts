import { shortId } from "@field/core";
import type { Said } from "@field/sync";
import type { TFunction } from "i18next";
import type { Format } from "@/locales/format";
import type { Names } from "@/queries/changes";

export interface Wording {
  t: TFunction;
  format: Format;
  names: Names;
}

type Part = string | false | null | undefined;
const joined = (parts: Part[]): string => parts.filter(Boolean).join(", ");

/** What a change is about, and what it said. */
function wordsOf(change: Said, { t, format, names }: Wording): { about: Part[]; said: Part[] } {
  const student = (id: string): string => {
    const row = names.students.get(id);
    return row ? format.studentName(row) : `${t("common.student")} ${shortId(id)}`;
  };
  const className = (id = ""): Part => names.classes.get(id)?.title;
  const place = (row: { groupId?: string | null; batchId?: string | null }): Part =>
    names.groups.get(row.groupId ?? "")?.name ?? className(names.batches.get(row.batchId ?? "")?.classId);

  if (change.table === "photos") return { about: [], said: [student(change.studentId)] };
  const { table, row, op } = change;
  switch (table) {
    case "attendance":
      return {
        about: [place(row), format.date(row.date)],
        said: [student(row.studentId), t(`common.marks.${row.status}`)],
      };
    case "sessionLogs":
      return {
        about: [place(row), format.date(row.date)],
        said: [t("settings.changes.minutes", { count: row.minutes }), row.notes],
      };
    case "enrolments":
      return {
        about: [place(row)],
        said: [
          student(row.studentId),
          op === "delete" ? t("settings.changes.removed") : t(`common.completions.${row.completion}`),
        ],
      };
    case "groupMembers":
      return {
        about: [place(row)],
        said: [student(row.studentId), t(row.leftAt ? "settings.changes.left" : "settings.changes.joined")],
      };
    case "assessments": {
      const level = names.levels.get(row.levelId);
      return {
        about: [t(`common.subjects.${row.subject}`), format.date(row.assessedAt)],
        said: [student(row.studentId), level && format.label(level), row.score?.toString()],
      };
    }
    case "students":
      return { about: [], said: [row.name || t("common.deletedStudent")] };
    case "deletionRequests":
      return { about: [], said: [row.studentId ? student(row.studentId) : t("settings.deletion.myAccount")] };
    case "batches":
      return {
        about: [className(row.classId)],
        said: [format.range({ from: row.startDate, to: row.endDate })],
      };
    case "skillClasses":
      return { about: [], said: [row.title] };
    case "programs":
    case "levels":
    case "activities":
      return { about: [], said: [format.label(row)] };
    case "schools":
    case "centers":
    case "cohorts":
    case "groups":
      return { about: [], said: [row.name] };
  }
}

/** One line for each kind of change in an action, such as "Attendance, Digital basics, 6 Jan: 30 marks". */
export function summaryLines(changes: readonly Said[], wording: Wording): string[] {
  const { t } = wording;
  const byHeading = new Map<string, { table: Said["table"]; said: string[] }>();
  for (const change of changes) {
    const { about, said } = wordsOf(change, wording);
    const heading = joined([t(`settings.changes.kinds.${change.table}`), ...about]);
    const line = byHeading.get(heading) ?? { table: change.table, said: [] };
    line.said.push(joined(said));
    byHeading.set(heading, line);
  }
  return [...byHeading].map(([heading, { table, said }]) => {
    const count = t(table === "attendance" ? "settings.changes.marks" : "settings.changes.records", {
      count: said.length,
    });
    return `${heading}: ${said.length === 1 ? said[0] : count}`;
  });
}

/** What each change said, so that discarded work can be entered again. */
export function detailLines(changes: readonly Said[], wording: Wording): string[] {
  return changes.map((change) => joined(wordsOf(change, wording).said));
}

import {
  attendancePct,
  countMarks,
  csvFile,
  MARK_STATUSES,
  sortedByName,
  type CsvRow,
  type Day,
  type Language,
  type MarkCounts,
  type MarkStatus,
  type Student,
} from "@field/core";
import { CSV_WORDS } from "./words";

export interface Register {
  kind: "batch" | "group";
  name: string;
  /** Its center or school. */
  site: string;
  days: Day[];
  students: Pick<Student, "id" | "name" | "status">[];
  /** By student id. */
  marksOf: Map<string, Record<Day, MarkStatus>>;
}

const LETTERS: Record<MarkStatus, string> = { present: "P", absent: "A", excused: "E" };

const count = (statuses: (MarkStatus | undefined)[]): MarkCounts =>
  countMarks(statuses.flatMap((status) => (status ? { status } : [])));

/** Children by days, then a row of totals for each status. Every row names its batch or group. */
export function registerSheet(
  { kind, name, site, days, students, marksOf }: Register,
  language: Language,
): string {
  const words = CSV_WORDS[language];
  const childRows = sortedByName(students, (student) => [student.name, student.id]).map((student): CsvRow => {
    const statuses = days.map((day) => marksOf.get(student.id)?.[day]);
    const counts = count(statuses);
    return [
      student.status === "deleted" ? words.deletedStudent : student.name,
      // Whole, since a spreadsheet takes a short ID such as 12345e67 for a number.
      student.id,
      ...statuses.map((status) => status && LETTERS[status]),
      ...MARK_STATUSES.map((status) => counts[status]),
      attendancePct(counts) ?? "—",
    ];
  });
  const byDay = days.map((day) => [...marksOf.values()].map((marks) => marks[day]));
  const [dayCounts, total] = [byDay.map(count), count(byDay.flat())];
  const totalRows = MARK_STATUSES.map((status): CsvRow => [
    words[status],
    null,
    ...dayCounts.map((counts) =>
      counts.present + counts.absent + counts.excused > 0 ? counts[status] : null,
    ),
    ...MARK_STATUSES.map((column) => (column === status ? total[status] : null)),
    status === "present" ? (attendancePct(total) ?? "—") : null,
  ]);
  const headings = [
    words.name,
    words.id,
    ...days,
    ...MARK_STATUSES.map((status) => words[status]),
    words.attendancePct,
    words[kind],
    words[kind === "batch" ? "center" : "school"],
  ];
  return csvFile(
    headings,
    [...childRows, ...totalRows].map((row) => [...row, name, site]),
  );
}

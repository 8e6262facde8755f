import Papa from "papaparse";
import { sortBatches } from "./sorting";
import { changeInPoints, totalOf } from "./totals";
import type { BatchEngagement, CenterEngagement, EngagementFigures, Standing } from "./types";

const BATCH_COLUMNS = ["batch", "start", "end", "tutors"] as const;
const FIGURE_COLUMNS = [
  "enrolled",
  "avgAttendancePct",
  "completionPct",
  "present",
  "absent",
  "excused",
  "completed",
  "dropped",
  "girls",
] as const;
const CONTEXT_COLUMNS = ["period", "covers", "countedAt"] as const;

export type CsvColumn =
  | "center"
  | "district"
  | "change"
  | "flags"
  | (typeof BATCH_COLUMNS | typeof FIGURE_COLUMNS | typeof CONTEXT_COLUMNS)[number];

/** The file's words, in the reader's language. Its context goes on every row, so that a filtered sheet keeps it. */
export interface CsvWords extends Record<(typeof CONTEXT_COLUMNS)[number], string> {
  heading(column: CsvColumn): string;
  total: string;
  archived: string;
  remarks(standing: Standing): string[];
}

type Cells = Partial<Record<CsvColumn, string | number | null>>;

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = "\ufeff";

export function engagementCsv(
  centers: readonly CenterEngagement[],
  by: "center" | "batch",
  words: CsvWords,
): string {
  const { period, covers, countedAt } = words;
  const figures = (counted: EngagementFigures): Cells => ({
    ...Object.fromEntries(FIGURE_COLUMNS.map((column) => [column, counted[column] ?? "—"])),
    change: changeInPoints(counted) ?? "—",
    period,
    covers,
    countedAt,
  });
  const row = (center: CenterEngagement, batch?: BatchEngagement): Cells => ({
    center: center.name,
    district: center.district,
    batch: batch?.title,
    start: batch?.startDate,
    end: batch?.endDate,
    tutors: batch?.tutors.map(({ name }) => name).join("; "),
    ...figures(batch ?? center),
    flags: [...(center.archived ? [words.archived] : []), ...words.remarks(batch ?? center)].join("; "),
  });
  const rows = centers.flatMap((center) =>
    by === "center" ? row(center) : sortBatches(center).map((batch) => row(center, batch)),
  );
  const total: Cells = { center: words.total, ...figures(totalOf(centers)) };
  const columns: CsvColumn[] = [
    "center",
    "district",
    ...(by === "batch" ? BATCH_COLUMNS : []),
    ...FIGURE_COLUMNS,
    "change",
    "flags",
    ...CONTEXT_COLUMNS,
  ];
  const data = [...rows, total].map((cells) => columns.map((column) => cells[column]));
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields: columns.map(words.heading), data }, { escapeFormulae: true })
  );
}

import { csvFile, type CsvCell } from "../csv";
import { attendancePct, completionPct } from "../formulas";
import type { EngagementOverview } from "./overview";
import { sortBatches } from "./sorting";
import { changeInPoints } from "./totals";
import type { BatchEngagement, CenterEngagement, EngagementFigures, EngagementSummary } from "./types";

const BATCH_COLUMNS = ["batch", "start", "end", "tutors"] as const;
const CONTEXT_COLUMNS = ["period", "covers", "countedAt"] as const;

/** The period's figures, then today's. */
const FIGURES = {
  enrolled: (figures) => figures.enrolled,
  avgAttendancePct: attendancePct,
  completionPct,
  finishedPct: ({ finished }) => completionPct(finished),
  present: (figures) => figures.present,
  absent: (figures) => figures.absent,
  excused: (figures) => figures.excused,
  completed: (figures) => figures.completed,
  dropped: (figures) => figures.dropped,
  girls: (figures) => figures.girls,
  change: changeInPoints,
  recentPct: ({ recent }) => attendancePct(recent.latest),
  recentChange: ({ recent }) => changeInPoints(recent),
  slipping: (figures) => figures.slipping,
} satisfies Record<string, (figures: EngagementFigures) => number | null>;

type FigureColumn = keyof typeof FIGURES;

export type CsvColumn =
  "center" | "district" | "flags" | FigureColumn | (typeof BATCH_COLUMNS | typeof CONTEXT_COLUMNS)[number];

/** The file's words, in the reader's language. Its context goes on every row, so that a filtered sheet keeps it. */
export interface CsvWords extends Record<(typeof CONTEXT_COLUMNS)[number], string> {
  /** All time has no period before it, so its only change is the recent one. */
  isAllTime: boolean;
  heading(column: CsvColumn): string;
  total: string;
  archived: string;
  batchName(batch: BatchEngagement): string;
  concerns(summary: EngagementSummary): string[];
}

type Cells = Partial<Record<CsvColumn, CsvCell>>;

export function engagementCsv(
  { centers, total }: Pick<EngagementOverview, "centers" | "total">,
  by: "center" | "batch",
  words: CsvWords,
): string {
  const { period, covers, countedAt } = words;
  const figureColumns = (Object.keys(FIGURES) as FigureColumn[]).filter(
    (column) => column !== "change" || !words.isAllTime,
  );
  const figures = (counted: EngagementFigures): Cells => ({
    ...Object.fromEntries(figureColumns.map((column) => [column, FIGURES[column](counted) ?? "—"])),
    period,
    covers,
    countedAt,
  });
  const row = (center: CenterEngagement, batch?: BatchEngagement): Cells => ({
    center: center.name,
    district: center.district,
    batch: batch && words.batchName(batch),
    start: batch?.startDate,
    end: batch?.endDate,
    tutors: batch?.tutors.map(({ name }) => name).join("; "),
    ...figures(batch ?? center),
    flags: (center.archived ? [words.archived] : words.concerns(batch ?? center)).join("; "),
  });
  const rows = centers.flatMap((center) =>
    by === "center" ? row(center) : sortBatches(center).map((batch) => row(center, batch)),
  );
  rows.push({ center: words.total, ...figures(total) });
  const columns: CsvColumn[] = [
    "center",
    "district",
    ...(by === "batch" ? BATCH_COLUMNS : []),
    ...figureColumns,
    "flags",
    ...CONTEXT_COLUMNS,
  ];
  return csvFile(
    columns.map(words.heading),
    rows.map((cells) => columns.map((column) => cells[column])),
  );
}

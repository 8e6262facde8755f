import { compareText, csvFile, sortedByName, type Language } from "@field/core";
import type { Context } from "../context";
import { readTogether } from "../db/json";
import { rowsWhere } from "../db/synced";
import { snapshot } from "../db/transactions";
import { CSV_WORDS } from "../reports/words";
import { resolveFilters, type DashboardFilter } from "./filters";
import { levelCountsBySchool } from "./queries";

/** The dashboard's children per level, with a row for each school and level that has any. */
export function levelsCsv(
  context: Context,
  userId: string,
  asked: DashboardFilter,
  language: Language,
): Promise<string> {
  return snapshot(context.db, async (tx) => {
    const { counts, schools, levels } = await readTogether(tx, {
      counts: levelCountsBySchool(await resolveFilters(tx, userId, asked)),
      schools: rowsWhere("schools", undefined),
      levels: rowsWhere("levels", undefined),
    });
    const words = CSV_WORDS[language];
    const countOf = new Map(counts.map((count) => [`${count.schoolId}/${count.levelId}`, count]));
    levels.sort((a, b) => compareText(a.subject, b.subject) || a.order - b.order);
    const rows = sortedByName(schools, ({ district, name, id }) => [district, name, id]).flatMap((school) =>
      levels.flatMap((level) => {
        const count = countOf.get(`${school.id}/${level.id}`);
        if (!count) return [];
        const label = (language === "hi" && level.label_hi) || level.label_en;
        return [
          [
            school.district,
            school.name,
            school.udiseCode,
            school.id,
            words[level.subject],
            level.order,
            label,
            count.baseline,
            count.now,
            asked.from,
            asked.to,
          ],
        ];
      }),
    );
    const columns = [
      "district",
      "school",
      "udiseCode",
      "schoolId",
      "subject",
      "order",
      "level",
      "baseline",
      asked.to ? "atEnd" : "now",
      "from",
      "to",
    ] as const;
    return csvFile(
      columns.map((column) => words[column]),
      rows,
    );
  });
}

import { fields, PROGRAM_CODES } from "@field/core";
import type { Context } from "../context";
import type { Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { openPeriod, optionalId } from "../http/query";
import { csvLanguage, sendCsv } from "../reports/csv-reply";
import { dashboard } from "./dashboard";
import { levelsCsv } from "./levels-csv";

const filters = openPeriod.safeExtend({
  program: fields
    .orElse(fields.label.toLowerCase(), null)
    .describe(`An id, or one of ${PROGRAM_CODES.join(", ")}`),
  school: optionalId,
});

export function dashboardRoutes(api: Api, context: Context): void {
  api.get(
    "/dashboards",
    {
      schema: {
        summary: "Counts, children per level, and attendance and progression trends, within the user's reach",
        querystring: filters,
      },
    },
    async ({ user, query }, reply) => sendIfChanged(reply, await dashboard(context, user.id, query)),
  );

  api.get(
    "/dashboards/levels",
    {
      schema: {
        summary: "The dashboard's children per level, by school, as a CSV",
        querystring: filters.safeExtend({ language: csvLanguage }),
      },
    },
    async ({ user, query }, reply) =>
      sendCsv(
        reply,
        "levels-by-school",
        await levelsCsv(context, user.id, query, query.language ?? user.language),
      ),
  );
}

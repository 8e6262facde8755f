import { endingAt, fields, fitsRegister, inOrder, MOST_REGISTER_DAYS } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { optionalId, period, rangeAsked } from "../http/query";
import { childrenReport } from "./children";
import { csvLanguage, sendCsv } from "./csv-reply";
import { registerCsv } from "./register";

const childrenQuery = period.safeExtend({ programId: fields.id, classId: optionalId });

const registerQuery = z
  .object({
    batchId: optionalId,
    groupId: optionalId,
    from: fields.day,
    to: fields.day,
    language: csvLanguage,
  })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

export function reportRoutes(api: Api, context: Context): void {
  api.get(
    "/reports/children",
    {
      schema: {
        summary: "Distinct children, girls and boys in reach: in all, by district and by center",
        querystring: childrenQuery,
      },
    },
    async ({ user, query }, reply) =>
      sendIfChanged(reply, await childrenReport(context, user.id, { ...query, range: rangeAsked(query) })),
  );

  api.get(
    "/reports/register",
    {
      schema: {
        summary: `A batch's or a group's marks, children by days, as a CSV of at most ${MOST_REGISTER_DAYS} days`,
        querystring: registerQuery,
      },
    },
    async ({ user, query: { batchId, groupId, language, ...range } }, reply) => {
      const id = batchId ?? groupId;
      if (!id || (batchId && groupId)) throw new ApiError(400, "one_place_required");
      if (!fitsRegister(range)) throw new ApiError(400, "range_too_long", { mostDays: MOST_REGISTER_DAYS });
      const kind = batchId ? "batch" : "group";
      const csv = await registerCsv(context, user.id, {
        kind,
        id,
        range,
        language: language ?? user.language,
      });
      return sendCsv(reply, `register-${range.from}-to-${range.to}`, csv);
    },
  );
}

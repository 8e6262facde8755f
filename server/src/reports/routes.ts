import { endingAt, fields, fitsRegister, inOrder, MOST_REGISTER_DAYS } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { childrenReport } from "./children";
import { csvLanguage, sendCsv } from "./csv-reply";
import { registerCsv } from "./register";

const optionalId = fields.orElse(fields.id, null);
const optionalDay = fields.orElse(fields.day, null);

const childrenQuery = z
  .object({ programId: fields.id, classId: optionalId, from: optionalDay, to: optionalDay })
  .refine(({ from, to }) => from || !to, { error: "required", path: ["from"] })
  .refine(({ from, to }) => to || !from, { error: "required", path: ["to"] })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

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
    async ({ user, query: { from, to, ...choice } }, reply) => {
      const range = from && to ? { from, to } : null;
      return sendIfChanged(
        reply,
        JSON.stringify(await childrenReport(context, user.id, { ...choice, range })),
      );
    },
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

import { endingAt, fields, inOrder, PROGRAM_CODES } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import type { Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { dashboard } from "./dashboard";

const querystring = z
  .object({
    program: fields
      .orElse(fields.label.toLowerCase(), null)
      .describe(`An id, or one of ${PROGRAM_CODES.join(", ")}`),
    school: fields.orElse(fields.id, null),
    from: fields.orElse(fields.day, null),
    to: fields.orElse(fields.day, null),
  })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

export function dashboardRoutes(api: Api, context: Context): void {
  api.get(
    "/dashboards",
    {
      schema: {
        summary: "Counts, with attendance and progression trends, within the user's reach",
        querystring,
      },
    },
    async ({ user, query }, reply) =>
      sendIfChanged(reply, JSON.stringify(await dashboard(context, user.id, query))),
  );
}

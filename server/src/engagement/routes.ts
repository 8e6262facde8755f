import { endingAt, fields, inOrder, THRESHOLDS } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import type { Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { engagement } from "./engagement";
import { slipping } from "./slipping";

const optionalId = fields.orElse(fields.id, null);
const optionalDay = fields.orElse(fields.day, null);

const choiceSchema = z.object({ programId: fields.id, classId: optionalId, centerId: optionalId });

const querystring = choiceSchema
  .extend({
    from: optionalDay,
    to: optionalDay,
    batches: z
      .stringbool()
      .optional()
      .describe(
        `Lists each center's batches. The default is true up to ${THRESHOLDS.centersWithBatches} centers.`,
      ),
  })
  .refine(({ from, to }) => from || !to, { error: "required", path: ["from"] })
  .refine(({ from, to }) => to || !from, { error: "required", path: ["to"] })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

export function engagementRoutes(api: Api, context: Context): void {
  api.get(
    "/engagement",
    { schema: { summary: "Enrolment, attendance and completion for each center in reach", querystring } },
    async ({ user, query: { from, to, ...choice } }, reply) => {
      const range = from && to ? { from, to } : null;
      return sendIfChanged(reply, JSON.stringify(await engagement(context, user, { ...choice, range })));
    },
  );
  api.get(
    "/engagement/slipping",
    {
      schema: {
        summary: "Students in reach who are slipping, with their latest follow-up",
        querystring: choiceSchema,
      },
    },
    async ({ user, query }, reply) =>
      sendIfChanged(reply, JSON.stringify(await slipping(context, user, query))),
  );
}

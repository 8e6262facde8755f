import { fields, THRESHOLDS } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import type { Api } from "../http/api";
import { sendIfChanged } from "../http/etag";
import { optionalId, period, rangeAsked } from "../http/query";
import { engagement } from "./engagement";
import { slipping } from "./slipping";

const choiceSchema = z.object({ programId: fields.id, classId: optionalId, centerId: optionalId });

const querystring = period.safeExtend({
  ...choiceSchema.shape,
  batches: z
    .stringbool()
    .optional()
    .describe(
      `Lists each center's batches. The default is true up to ${THRESHOLDS.centersWithBatches} centers.`,
    ),
});

export function engagementRoutes(api: Api, context: Context): void {
  api.get(
    "/engagement",
    { schema: { summary: "Enrolment, attendance and completion for each center in reach", querystring } },
    async ({ user, query }, reply) =>
      sendIfChanged(reply, await engagement(context, user, { ...query, range: rangeAsked(query) })),
  );
  api.get(
    "/engagement/slipping",
    {
      schema: {
        summary: "Students in reach who are slipping, with their latest follow-up",
        querystring: choiceSchema,
      },
    },
    async ({ user, query }, reply) => sendIfChanged(reply, await slipping(context, user, query)),
  );
}

import { fields, LANGUAGES } from "@field/core";
import type { FastifyReply } from "fastify";
import type { Readable } from "node:stream";
import { z } from "zod";

export const csvLanguage = fields
  .orElse(z.enum(LANGUAGES), null)
  .describe("Of the headings. The default is the user's");

/** `name` goes into a header, so it must hold nothing that a user typed. */
export function sendCsv(reply: FastifyReply, name: string, csv: string | Readable): FastifyReply {
  return reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${name}.csv"`)
    .send(csv);
}

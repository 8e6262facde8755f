import { fields, IMPORT_LIMITS, mayImport, type ImportProgress } from "@field/core";
import PQueue from "p-queue";
import { z } from "zod";
import type { Context } from "../context";
import { exportStudents } from "../export/students";
import { ApiError, type Api } from "../http/api";
import { csvLanguage, sendCsv } from "../reports/csv-reply";
import { importStudents } from "./import";

const MOST_WAITING = 4;

const flag = z.stringbool().default(false);

export function importRoutes(signedIn: Api, context: Context): void {
  // One file at a time bounds the memory, and makes a repeat wait for the send that it repeats.
  const queue = new PQueue({ concurrency: 1 });
  const progress = new Map<string, ImportProgress>();

  void signedIn.register(async (api: Api) => {
    api.addHook("onRequest", async ({ user }) => {
      if (!mayImport(user.role)) throw new ApiError(403, "role_not_allowed");
    });
    // Phones and browsers disagree on a spreadsheet's type, so only its bytes count.
    api.removeAllContentTypeParsers();
    api.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

    api.post(
      "/imports/students",
      {
        bodyLimit: IMPORT_LIMITS.bytes,
        schema: {
          summary: "Add and change students from an .xlsx or CSV file",
          consumes: ["application/octet-stream"],
          querystring: z.object({
            dryRun: flag,
            schoolId: fields.id.optional(),
            consent: flag,
            duplicates: z.literal("add").optional(),
          }),
        },
      },
      ({ user, body, query: { duplicates, ...options } }) => {
        if (queue.size >= MOST_WAITING) throw new ApiError(429, "too_many_requests");
        return queue.add(() =>
          importStudents(context, user, Buffer.isBuffer(body) ? body : Buffer.alloc(0), {
            ...options,
            addDuplicates: duplicates === "add",
            onProgress: (reached) => progress.set(user.id, reached),
          }).finally(() => progress.delete(user.id)),
        );
      },
    );

    api.get(
      "/imports/progress",
      { schema: { summary: "How far this process has got with the user's import" } },
      ({ user }): ImportProgress => progress.get(user.id) ?? { done: 0, total: 0 },
    );

    api.get(
      "/reports/students",
      {
        schema: {
          summary: "The students in reach, in the import's columns",
          produces: ["text/csv"],
          querystring: z.object({
            schoolId: fields.id.optional(),
            language: csvLanguage,
          }),
        },
      },
      async ({ user, query: { schoolId, language } }, reply) =>
        sendCsv(reply, "students", await exportStudents(context, user, language ?? user.language, schoolId)),
    );
  });
}

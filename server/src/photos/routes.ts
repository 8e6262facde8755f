import { fields, LIMITS, mayWrite } from "@field/core";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { loadViewer } from "../access/viewer";
import { visibleTo } from "../access/visibility";
import type { Context } from "../context";
import { photos, students } from "../db/schema";
import { snapshot } from "../db/transactions";
import { ApiError, type Api } from "../http/api";
import { historyQuery, joinHistory } from "../sync/history";
import { setPhoto } from "./set-photo";

const params = z.object({ id: fields.id });
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const querystring = historyQuery.extend({
  afterRestore: z.stringbool().optional(),
  updatedAt: fields.instant.optional().describe("When the photo was taken or removed"),
});

async function onRequest({ user }: FastifyRequest): Promise<void> {
  if (!mayWrite(user.role, "students")) throw new ApiError(403, "role_not_allowed");
}

function writeRoutes(api: Api, context: Context): void {
  joinHistory(api, context);
  // A removal has no body, though many clients name a type for every call.
  api.removeContentTypeParser("application/json");
  api.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, _body, done) => done(null));
  api.addContentTypeParser(
    "image/jpeg",
    { parseAs: "buffer", bodyLimit: LIMITS.photoBytes },
    (_request, body, done) => done(null, body),
  );

  api.put(
    "/students/:id/photo",
    {
      onRequest,
      bodyLimit: LIMITS.photoBytes,
      schema: { summary: "Store a student's photo", consumes: ["image/jpeg"], params, querystring },
    },
    ({ user, body: jpeg, params: { id }, query }) => {
      if (!Buffer.isBuffer(jpeg) || !jpeg.subarray(0, JPEG_START.length).equals(JPEG_START))
        throw new ApiError(400, "not_a_jpeg");
      return setPhoto(context, user, id, jpeg, query);
    },
  );

  api.delete(
    "/students/:id/photo",
    { onRequest, schema: { summary: "Remove a student's photo", params, querystring } },
    ({ user, params: { id }, query }) => setPhoto(context, user, id, null, query),
  );
}

export function photoRoutes(api: Api, context: Context): void {
  api.register(async (writes: Api) => writeRoutes(writes, context));

  api.get(
    "/students/:id/photo",
    { compress: false, schema: { summary: "Get a student's photo", produces: ["image/jpeg"], params } },
    async ({ user, params: { id } }, reply) => {
      const [photo] = await snapshot(context.db, async (tx) => {
        const { reach } = await loadViewer(tx, user.id);
        // An unknown student and a hidden one get the same answer.
        if (!(await tx.$count(students, and(eq(students.id, id), visibleTo(reach, "students")))))
          throw new ApiError(403, "out_of_reach");
        return tx.select().from(photos).where(eq(photos.studentId, id));
      });
      if (!photo) throw new ApiError(404, "no_photo");
      return reply
        .type("image/jpeg")
        .header("x-content-type-options", "nosniff")
        .send(Buffer.from(photo.jpeg));
    },
  );
}

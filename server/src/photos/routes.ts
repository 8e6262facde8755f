import { fields, LIMITS, mayWrite, toInstant, type Instant, type PhotoReply, type User } from "@field/core";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { loadViewer } from "../access/viewer";
import { visibleTo } from "../access/visibility";
import { hashOf } from "../auth/secrets";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { merges, photos, students } from "../db/schema";
import { snapshot, writeTransaction } from "../db/transactions";
import { ApiError, type Api } from "../http/api";
import { historyQuery, joinHistory } from "../sync/history";

const params = z.object({ id: fields.id });
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const querystring = historyQuery.extend({
  updatedAt: fields.instant.optional().describe("When the photo was taken or removed"),
});

/** An unknown student and a hidden one get the same answer. */
async function requireSeenStudent(tx: Db, userId: string, id: string): Promise<typeof students.$inferSelect> {
  const { reach } = await loadViewer(tx, userId);
  const [student] = await tx
    .select()
    .from(students)
    .where(and(eq(students.id, id), visibleTo(reach, "students")));
  if (!student) throw new ApiError(403, "out_of_reach");
  return student;
}

/** Stores a photo or removes it, unless that was done later by someone else. Answers with the one that stands. */
function setPhoto(
  context: Context,
  user: User,
  named: string,
  jpeg: Buffer | null,
  madeAt?: Instant,
): Promise<PhotoReply> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const [merge] = await tx.select().from(merges).where(eq(merges.id, named));
    const { id, status, ...stored } = await requireSeenStudent(tx, user.id, merge?.intoId ?? named);
    if (status === "deleted") throw new ApiError(403, "student_deleted");
    const now = toInstant(context.now());
    const photoAt = madeAt && madeAt < now ? madeAt : now;
    const outdated = stored.photoAt !== null && stored.photoAt > photoAt && stored.photoAt <= now;
    // The path changes with the picture, which tells phones that their copy is old.
    const photoPath = jpeg && `/students/${id}/photo?v=${hashOf(jpeg).slice(0, 12)}`;
    if (outdated && photoPath !== stored.photoPath) return { photoPath: stored.photoPath, lost: true };
    // The photo of a merged record went with it.
    if (outdated || (merge && !jpeg)) return { photoPath: stored.photoPath };
    await tx.delete(photos).where(eq(photos.studentId, id));
    if (jpeg) await tx.insert(photos).values({ studentId: id, jpeg });
    await tx.update(students).set({ photoPath, photoAt, stamp }).where(eq(students.id, id));
    return { photoPath, ...(madeAt && madeAt !== photoAt && { updatedAt: photoAt }) };
  });
}

async function onRequest({ user }: FastifyRequest): Promise<void> {
  if (!mayWrite(user.role, "students")) throw new ApiError(403, "role_not_allowed");
}

function writeRoutes(api: Api, context: Context): void {
  joinHistory(api, context);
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
      return setPhoto(context, user, id, jpeg, query.updatedAt);
    },
  );

  api.delete(
    "/students/:id/photo",
    { onRequest, schema: { summary: "Remove a student's photo", params, querystring } },
    ({ user, params: { id }, query }) => setPhoto(context, user, id, null, query.updatedAt),
  );
}

export function photoRoutes(api: Api, context: Context): void {
  api.register(async (writes: Api) => writeRoutes(writes, context));

  api.get(
    "/students/:id/photo",
    { compress: false, schema: { summary: "Get a student's photo", produces: ["image/jpeg"], params } },
    async ({ user, params: { id } }, reply) => {
      const [photo] = await snapshot(context.db, async (tx) => {
        await requireSeenStudent(tx, user.id, id);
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

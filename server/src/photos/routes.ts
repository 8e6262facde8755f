import { fields, LIMITS, mayWrite, type Student } from "@field/core";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { loadViewer } from "../access/viewer";
import { visibleTo } from "../access/visibility";
import { hashOf } from "../auth/secrets";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { photos, students } from "../db/schema";
import { snapshot, writeTransaction } from "../db/transactions";
import { ApiError, type Api } from "../http/api";

const params = z.object({ id: fields.id });
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** An unknown student and a hidden one get the same answer. */
async function requireSeenStudent(tx: Db, userId: string, id: string): Promise<Pick<Student, "status">> {
  const { reach } = await loadViewer(tx, userId);
  const [student] = await tx
    .select({ status: students.status })
    .from(students)
    .where(and(eq(students.id, id), visibleTo(reach, "students")));
  if (!student) throw new ApiError(403, "out_of_reach");
  return student;
}

export function photoRoutes(api: Api, context: Context): void {
  api.addContentTypeParser(
    "image/jpeg",
    { parseAs: "buffer", bodyLimit: LIMITS.photoBytes },
    (_request, body, done) => done(null, body),
  );

  api.put(
    "/students/:id/photo",
    {
      bodyLimit: LIMITS.photoBytes,
      schema: { summary: "Store a student's photo", consumes: ["image/jpeg"], params },
    },
    ({ user, body: jpeg, params: { id } }) => {
      if (!mayWrite(user.role, "students")) throw new ApiError(403, "role_not_allowed");
      if (!Buffer.isBuffer(jpeg) || !jpeg.subarray(0, JPEG_START.length).equals(JPEG_START))
        throw new ApiError(400, "not_a_jpeg");
      // The path changes with the picture, which tells phones that their copy is old.
      const photoPath = `/students/${id}/photo?v=${hashOf(jpeg).slice(0, 12)}`;
      return writeTransaction(context.db, context.now(), async (tx, stamp) => {
        const { status } = await requireSeenStudent(tx, user.id, id);
        if (status === "deleted") throw new ApiError(403, "student_deleted");
        await tx
          .insert(photos)
          .values({ studentId: id, jpeg })
          .onConflictDoUpdate({ target: photos.studentId, set: { jpeg } });
        await tx.update(students).set({ photoPath, stamp }).where(eq(students.id, id));
        return { photoPath };
      });
    },
  );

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

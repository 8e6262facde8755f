// The server keeps batches and entries in memory. Whatever changes, it must answer as one that has kept nothing.
import { DAY_MS, startOfDay } from "@field/core";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createRunningBatch, IST } from "../../test/district";
import { startTestServer } from "../../test/server";
import { batches } from "../db/schema";
import { engagementOf } from "./engagement";

let server;
let now = startOfDay("2026-10-12", IST);
beforeAll(async () => void (server = await startTestServer({ context: { now: () => (now += 1) } })));
afterAll(() => server.close());

const patchUser = ({ id }, change) => server.admin.call("PATCH", `/admin/users/${id}`, change);
const editBatch = (at, change) => at.coordinator.edit("batches", at.batch, change);

const CHANGES = {
  "a mark": (at) => at.tutor.save("attendance", at.markOf(at.students[0])),
  "a completion": (at) => at.coordinator.edit("enrolments", at.enrolments[0], { completion: "completed" }),
  "a student's gender": (at) => at.coordinator.edit("students", at.students[0], { gender: "m" }),
  "a new batch": (at) => at.addBatch(),
  "a batch's class days": (at) => editBatch(at, { weekdays: [1] }),
  "a batch's tutors": (at) => editBatch(at, { tutorIds: [] }),
  "a batch deleted with SQL": (at) => server.db.delete(batches).where(eq(batches.id, at.empty.id)),
  "a class's title": (at) => at.coordinator.edit("skillClasses", at.skillClass, { title: "Tailoring" }),
  "a center's name": (at) => server.admin.edit("centers", at.centers[0], { name: "Gonda" }),
  "a tutor's name": (at) => patchUser(at.tutor, { name: "Imran" }),
  "a tutor's sync": (at) => at.tutor.pull(),
  "the reader's role": (at) => patchUser(at.coordinator, { role: "tutor" }),
  "the date": () => (now += DAY_MS),
};

test.each(Object.entries(CHANGES))("figures held in memory follow %s", async (_, change) => {
  const district = await createRunningBatch(server.admin, 2);
  const empty = await district.addBatch();
  const { coordinator, programId } = district;
  const read = () => coordinator.get("/engagement", { programId });
  const before = await read();
  await change({ ...district, empty });
  const after = await read();

  const user = (await server.admin.synced("users")).find(({ id }) => id === coordinator.id);
  const choice = { programId, classId: null, centerId: null, range: null };
  expect(after).not.toEqual(before);
  expect(after).toEqual(JSON.parse(await engagementOf(server.context)(user, choice)));
});

test("two tutors of one center never get each other's entry", async () => {
  const { tutor, programId, centers, addBatch, batch } = await createRunningBatch(server.admin, 1);
  const other = await server.admin.invite("tutor", [{ centerId: centers[0].id }]);
  const theirs = await addBatch({ tutorIds: [other.id] });
  const listedTo = async (staff) =>
    (await staff.get("/engagement", { programId }))[0].batches.map(({ batchId }) => batchId);
  expect([await listedTo(tutor), await listedTo(other)]).toEqual([[batch.id], [theirs.id]]);
});

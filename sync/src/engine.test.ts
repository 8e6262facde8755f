import { expect, test } from "vitest";
import { down, clear } from "../test/link";
import { jpegOf, Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

test("a day's work offline survives a restart and reaches the server", async () => {
  const { tutor, students, markOf, studentFields, batch } = await world.batchOf(3);
  const phone = await Phone.of(tutor);
  await phone.expectSameAsFresh();
  phone.link.interference = down;

  const id = phone.engine.newId();
  await phone.engine.save([
    { table: "students", row: { ...studentFields(), id } },
    { table: "enrolments", row: { batchId: batch.id, studentId: id, completion: "enrolled" } },
  ]);
  await phone.engine.savePhoto(id, jpegOf("portrait"));
  await phone.mark(...students.map((student) => markOf(student)));
  await phone.engine.sync();
  await phone.start();
  expect(phone.engine.status).toMatchObject({ pending: 5, pendingEngagement: 4 });
  expect(await phone.engine.read("attendance", { batchId: batch.id })).toHaveLength(3);

  phone.link.interference = clear;
  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0, discarded: 0 });
  expect(await tutor.synced("attendance")).toHaveLength(3);
  await phone.expectSameAsFresh();
  const [student] = await phone.engine.read("students", { id });
  expect(await (await Phone.of(tutor)).engine.readPhoto(student)).toEqual(jpegOf("portrait"));
});

import { DAY_MS, toInstant } from "@field/core";
import { StorageError } from "@field/sync";
import { expect, test } from "vitest";
import { clear, down, losingReplies } from "../test/link";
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

test("with storage full, a save fails and leaves nothing behind", async () => {
  const { tutor, students, markOf } = await world.batchOf(2);
  const phone = await Phone.of(tutor);
  phone.beforeWrite = () => {
    throw new Error("database or disk is full");
  };
  await expect(phone.mark(markOf(students[0]))).rejects.toThrow(StorageError);
  await expect(phone.engine.savePhoto(students[0].id, jpegOf("portrait"))).rejects.toThrow(StorageError);
  expect(await phone.engine.read("attendance")).toEqual([]);
  expect(phone.engine.status.pending).toBe(0);

  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ phase: "failed", failure: "storage" });
  phone.beforeWrite = () => {};
  await phone.mark(markOf(students[0]));
  await phone.engine.sync();
  expect(await tutor.synced("attendance")).toHaveLength(1);
});

test("one action is one write to AsyncStorage, with a key for each item", async () => {
  const { tutor, students, markOf } = await world.batchOf(30);
  const phone = await Phone.of(tutor);
  const steps = [];
  phone.beforeWrite = (step) => steps.push(step);
  await phone.mark(...students.map((student) => markOf(student)));
  expect(steps.filter((step) => step === "multiSet")).toHaveLength(1);
  expect([...phone.storage.values.keys()].filter((key) => key.includes(tutor.id))).toHaveLength(30);
  expect(phone.engine.pendingActions().map(({ changes }) => changes.length)).toEqual([30]);
  expect(phone.link.calls).toEqual([]);
});

test("when Android deletes AsyncStorage, the store's copy is queued again, and takes effect once", async () => {
  const { tutor, coordinator, students, markOf } = await world.batchOf(2);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  phone.link.interference = losingReplies;
  await phone.engine.sync();
  await coordinator.save("attendance", markOf(students[0], { status: "excused" }));
  await phone.mark(markOf(students[1]));

  phone.storage.values.clear();
  phone.link.interference = clear;
  await phone.signIn(tutor);
  expect(phone.storage.values.size).toBe(2);
  await phone.engine.sync();
  expect((await tutor.synced("attendance")).map(({ status }) => status).sort()).toEqual([
    "excused",
    "present",
  ]);
  expect(phone.engine.status.pending).toBe(0);
  expect(phone.discarded).toMatchObject([{ replacedBy: { status: "excused" } }]);
});

test("a change that lost to a newer one is listed for 30 days", async () => {
  const { tutor, coordinator, students, markOf } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0], { status: "absent" }));
  expect(phone.engine.status.oldestPendingAt).toBe(toInstant(world.time));
  await world.pass(60_000);
  await coordinator.save("attendance", markOf(students[0]));
  await phone.engine.sync();
  expect(await phone.engine.read("attendance")).toMatchObject([{ status: "present" }]);
  expect(phone.eventsNamed("discarded")).toEqual([{ refused: 0, conflicts: 1 }]);

  await world.pass(30 * DAY_MS);
  await phone.start();
  await phone.engine.sync();
  expect(phone.discarded).toMatchObject([{ cause: "conflict", row: { status: "absent" } }]);
  await world.pass(1);
  await phone.engine.sync();
  expect(phone.discarded).toEqual([]);
  expect(phone.storage.values.size).toBe(0);
});

import { LIMITS } from "@field/core";
import { expect, onTestFinished, test } from "vitest";
import { clear, down, only } from "../test/link";
import { Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

test("a director reads a batch page by page, and the phone stores none of it", async () => {
  const { admin, tutor, batch, students, markOf } = await world.batchOf(12);
  await tutor.saveAll(
    "attendance",
    students.map((student) => markOf(student)),
  );
  const phone = await Phone.of(await admin.invite("director"));
  const { pageRows } = LIMITS;
  Object.assign(LIMITS, { pageRows: 10 });
  onTestFinished(() => void Object.assign(LIMITS, { pageRows }));

  const slice = await phone.engine.slice({ batchId: batch.id });
  expect(phone.link.calls.length).toBeGreaterThan(2);
  expect(await slice.read("attendance")).toHaveLength(12);
  expect(await slice.read("students", { id: students[3].id })).toMatchObject([{ name: students[3].name }]);
  expect(phone.holds(students[3].name)).toBe(false);
});

test("offline, a slice is its earlier copy or an error, never an empty list", async () => {
  const { admin, batch, school } = await world.batchOf(2);
  const phone = await Phone.of(await admin.invite("director"));
  await phone.engine.slice({ batchId: batch.id, tables: ["students"] });
  phone.link.interference = down;
  expect(
    await (await phone.engine.slice({ tables: ["students"], batchId: batch.id })).read("students"),
  ).toHaveLength(2);
  await expect(phone.engine.slice({ schoolId: school.id })).rejects.toMatchObject({ failure: "offline" });
});

test("a correction to an old day shows in its slice while pending, and after it is answered", async () => {
  const { coordinator, batch, students, markOf, day } = await world.batchOf(2);
  const date = day(-50);
  const roll = students.map((student) => markOf(student, { date }));
  await coordinator.saveAll("attendance", roll);
  const phone = await Phone.of(coordinator);
  const slice = await phone.engine.slice({ batchId: batch.id, from: date, to: date });
  const statuses = async () => (await slice.read("attendance")).map(({ status }) => status).sort();

  await phone.mark({ ...roll[0], status: "absent" }, roll[1], markOf(students[1]));
  expect(phone.engine.status.pending).toBe(2);
  expect(await statuses()).toEqual(["absent", "present"]);
  await phone.engine.sync();
  expect(await statuses()).toEqual(["absent", "present"]);
  expect(await phone.engine.read("attendance", { date })).toEqual([]);
});

test("a slice that was in flight while a change was answered still shows the change", async () => {
  const { coordinator, batch, students, markOf, day } = await world.batchOf(1);
  const phone = await Phone.of(coordinator);
  await phone.mark(markOf(students[0], { date: day(-50) }));
  phone.link.interference = only("/slice", async (_call, deliver) => {
    const reply = await deliver();
    phone.link.interference = clear;
    await phone.engine.sync();
    return reply;
  });
  expect(await (await phone.engine.slice({ batchId: batch.id })).read("attendance")).toHaveLength(1);
});

test("head office cannot take the rows that it does not hold for an empty list", async () => {
  const phone = await Phone.of(await world.server.admin.invite("director"));
  await expect(phone.engine.read("students")).rejects.toThrow("from a slice");
});

test("a child found by a search can be enrolled, and an old mark taken back", async () => {
  const { tutor, coordinator, batch, students, addBatch, addStudents, enrol, markOf, day } =
    await world.batchOf(1);
  await enrol(await addBatch({ tutorIds: [] }), await addStudents(["Zoya Khan"]));
  const phone = await Phone.of(tutor);
  const [found] = await (await phone.engine.slice({ q: "zoya" })).read("students");
  await phone.save("enrolments", { batchId: batch.id, studentId: found.id, completion: "enrolled" });
  await phone.engine.sync();
  expect(await phone.engine.read("students", { id: found.id })).toMatchObject([{ name: "Zoya Khan" }]);

  const old = await coordinator.save("attendance", markOf(students[0], { date: day(-50) }));
  const office = await Phone.of(coordinator);
  const request = { batchId: batch.id, from: old.date, to: old.date };
  const slice = await office.engine.slice(request);
  await world.pass(1000);
  await office.remove("attendance", old);
  expect(await slice.read("attendance")).toEqual([]);
  await office.engine.sync();
  for (const source of [slice, await office.engine.slice(request)])
    expect(await source.read("attendance")).toEqual([]);
});

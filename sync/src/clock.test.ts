import { addDays, DAY_MS, startOfDay } from "@field/core";
import { expect, test } from "vitest";
import { IST } from "../../server/test/district";
import { Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();
const HOUR_MS = DAY_MS / 24;

test("after a dead battery the phone asks for the date, and neither saves an old one nor overwrites the last roll", async () => {
  const { tutor, students, markOf, day } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  await phone.engine.sync();
  await world.pass(DAY_MS);
  phone.skewMs = Date.parse("2017-01-01") - world.time;
  await phone.start();

  expect(phone.engine.status.clockDoubtful).toBe(true);
  const absentToday = () => phone.mark(markOf(students[0], { date: phone.engine.today(), status: "absent" }));
  await expect(absentToday()).rejects.toMatchObject({ reason: "clock_doubtful" });
  await phone.engine.confirmToday(day());
  await phone.start();
  expect(phone.engine.status.clockDoubtful).toBe(false);
  await absentToday();
  await phone.engine.sync();
  expect((await tutor.synced("attendance")).map(({ date, status }) => [date, status]).sort()).toEqual([
    [day(-1), "present"],
    [day(), "absent"],
  ]);
});

test("the clock is trusted for 30 days after a sync, and no answer sets it before that sync", async () => {
  const { tutor, day } = await world.batchOf(0);
  const phone = await Phone.of(tutor);
  const doubtfulAt = async (skewMs) => {
    phone.skewMs = skewMs;
    await phone.start();
    return phone.engine.status.clockDoubtful;
  };
  expect(await doubtfulAt(-2000)).toBe(false);
  expect(await doubtfulAt(-HOUR_MS)).toBe(true);
  expect(await doubtfulAt(30 * DAY_MS)).toBe(false);
  expect(await doubtfulAt(30 * DAY_MS + 1)).toBe(true);
  await phone.engine.confirmToday(day(-5));
  expect(phone.engine.today()).toBe(day());
});

test("a far answer to the date prompt is questioned, and can be changed", async () => {
  const { tutor, students, markOf, day } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  phone.skewMs = -400 * DAY_MS;
  const { engine } = phone;
  expect([-1, 0, 30, 146].map((ahead) => engine.doubtAbout(day(ahead))?.reason)).toEqual([
    "too_early",
    undefined,
    undefined,
    "too_late",
  ]);
  await engine.confirmToday(day(146));
  expect([engine.today(), engine.status.dateAnswered]).toEqual([day(146), true]);
  await engine.confirmToday(day());
  await phone.mark(markOf(students[0], { date: engine.today() }));
  await engine.sync();
  expect(engine.status).toMatchObject({ dateAnswered: false, pending: 0, discarded: 0 });
});

test("a correction on a slow phone beats the mark of a fast one", async () => {
  const { tutor, coordinator, students, markOf } = await world.batchOf(1);
  const [fast, slow] = [await Phone.of(coordinator), await Phone.of(tutor)];
  await world.pass(2 * HOUR_MS);
  fast.skewMs = DAY_MS;
  await fast.mark(markOf(students[0], { status: "absent" }));
  await fast.engine.sync();
  await slow.engine.sync();
  await world.pass(2 * HOUR_MS);
  slow.skewMs = -2 * HOUR_MS - 30_000;
  await slow.mark(markOf(students[0], { status: "present" }));

  for (const phone of [slow, fast]) {
    await phone.engine.sync();
    expect(await phone.engine.read("attendance")).toMatchObject([{ status: "present" }]);
  }
  expect(slow.discarded).toEqual([]);
});

test("a mark made at 00:15 in India keeps its date, as does a date of birth", async () => {
  const { tutor, batch, studentFields, markOf, day } = await world.batchOf(0);
  const tomorrow = day(1);
  await world.pass(startOfDay(tomorrow, IST) + HOUR_MS / 4 - world.time);
  const phone = await Phone.of(tutor);
  expect(phone.engine.today()).toBe(tomorrow);
  const student = await phone.save("students", studentFields({ dob: "2017-11-01" }));
  await phone.save("enrolments", { batchId: batch.id, studentId: student.id, completion: "enrolled" });
  await phone.mark(markOf(student, { date: tomorrow }));
  await phone.engine.sync();
  await phone.engine.sync();

  for (const read of [phone.engine.read, (table) => tutor.synced(table)]) {
    expect(await read("students")).toMatchObject([{ dob: "2017-11-01" }]);
    expect(await read("attendance")).toMatchObject([{ date: tomorrow }]);
  }
});

test("marks made inside the 7-day window are accepted a fortnight later", async () => {
  const { tutor, students, markOf, day } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  const date = addDays(day(), -7);
  await phone.mark(markOf(students[0], { date }));
  await world.pass(14 * DAY_MS);
  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ pending: 0, discarded: 0 });
  expect(await phone.engine.read("attendance")).toMatchObject([{ date }]);
});

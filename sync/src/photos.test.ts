import { DAY_MS, LIMITS } from "@field/core";
import { expect, test } from "vitest";
import { answering, clear, down, only } from "../test/link";
import { jpegOf, Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

test("a photo shows before it is sent, and afterwards without the network", async () => {
  const { tutor, students } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  const photo = async () => phone.engine.readPhoto((await phone.engine.read("students"))[0]);
  expect(await photo()).toBeNull();
  await phone.engine.savePhoto(students[0].id, jpegOf("blurred"));
  // A view into a larger buffer, as a decoder may give.
  await phone.engine.savePhoto(students[0].id, jpegOf("sharp, and what follows").subarray(0, 8));
  expect(await photo()).toEqual(jpegOf("sharp"));
  await phone.engine.sync();
  expect(phone.callsTo("/photo").map(({ body }) => new Uint8Array(body))).toEqual([jpegOf("sharp")]);
  phone.link.interference = down;
  expect(await photo()).toEqual(jpegOf("sharp"));
  await phone.expectSameAsFresh();
});

test("a downloaded photo is kept until the student has a new one", async () => {
  const { tutor, coordinator, students } = await world.batchOf(1);
  const [camera, viewer] = [await Phone.of(tutor), await Phone.of(coordinator)];
  for (const text of ["first portrait", "second portrait"]) {
    await camera.engine.savePhoto(students[0].id, jpegOf(text));
    await camera.engine.sync();
    await viewer.engine.sync();
    expect(viewer.holds("portrait")).toBe(false);
    const [student] = await viewer.engine.read("students");
    await world.pass(8 * DAY_MS);
    expect(await viewer.engine.readPhoto(student)).toEqual(jpegOf(text));
    viewer.link.interference = down;
    expect(await viewer.engine.readPhoto(student)).toEqual(jpegOf(text));
    viewer.link.interference = clear;
  }
});

test("a photo that always fails holds back neither marks, the pull, nor other photos", async () => {
  const { tutor, coordinator, students, markOf } = await world.batchOf(2);
  const phone = await Phone.of(tutor);
  for (const { id } of students) await phone.engine.savePhoto(id, jpegOf(id));
  await phone.mark(markOf(students[0]));
  await coordinator.save("attendance", markOf(students[1]));
  phone.link.interference = only(`${students[0].id}/photo`, answering(500, { error: "server_error" }));
  await phone.engine.sync();
  expect(await phone.engine.read("attendance")).toHaveLength(2);
  expect(phone.callsTo("/pull")[0].query.get("pending")).toBe("0");
  expect(phone.pending).toMatchObject([{ table: "photos", studentId: students[0].id, lastError: "server" }]);

  for (const delay of [30_000, 120_000, 600_000]) {
    expect(phone.timers.delays()).toEqual([delay]);
    await phone.wait(delay);
  }
  expect(phone.timers.delays()).toEqual([]);
});

test("a photo whose bytes are gone, or which the server refuses, is listed", async () => {
  const { tutor, students, markOf } = await world.batchOf(2);
  const phone = await Phone.of(tutor);
  await phone.engine.savePhoto(students[0].id, jpegOf("portrait"));
  phone.disk.files.clear();
  await phone.start();
  await phone.engine.savePhoto(students[1].id, new TextEncoder().encode("not a picture"));
  await phone.mark(markOf(students[0]));
  await phone.engine.sync();
  expect(phone.discarded.map(({ cause }) => cause).sort()).toEqual(["photo_lost", "photo_refused"]);
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0 });
  expect(await tutor.synced("attendance")).toHaveLength(1);
  await expect(
    phone.engine.savePhoto(students[0].id, new Uint8Array(LIMITS.photoBytes + 1)),
  ).rejects.toMatchObject({
    reason: "too_long",
  });
});

test("an older photo that arrives after a newer one is listed, and the newer stays", async () => {
  const { tutor, coordinator, students } = await world.batchOf(1);
  const [early, late] = [await Phone.of(tutor), await Phone.of(coordinator)];
  await early.engine.savePhoto(students[0].id, jpegOf("older"));
  await world.pass(60_000);
  await late.engine.savePhoto(students[0].id, jpegOf("newer"));
  await late.engine.sync();
  await early.engine.sync();
  expect(early.discarded).toMatchObject([{ table: "photos", cause: "conflict" }]);
  expect(await early.engine.readPhoto((await early.engine.read("students"))[0])).toEqual(jpegOf("newer"));
});

test("a photo is removed offline, and then from every phone", async () => {
  const { tutor, coordinator, students } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.engine.savePhoto(students[0].id, jpegOf("portrait"));
  await phone.engine.sync();
  await phone.engine.removePhoto(students[0].id);
  expect(await phone.engine.readPhoto((await phone.engine.read("students"))[0])).toBeNull();
  await phone.engine.sync();
  expect(await coordinator.synced("students")).toMatchObject([{ photoPath: null }]);
  await phone.expectSameAsFresh();
});

test("the phone keeps the 200 photos that it got last", async () => {
  const { tutor, students } = await world.batchOf(201);
  const phone = await Phone.of(tutor);
  for (const { id } of students) await phone.engine.savePhoto(id, jpegOf(`portrait of ${id}`));
  await phone.engine.sync();
  // Those that it took are also sent work, until the second sync after 14 days.
  await world.pass(15 * DAY_MS);
  await phone.engine.sync();
  await phone.engine.sync();
  const kept = students.map(({ id }) => phone.holds(`portrait of ${id}`));
  expect(kept).toEqual([false, ...Array(200).fill(true)]);
});

test("a refused photo stays listed though the phone's clock fell back a year during its upload", async () => {
  const { tutor, students } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.engine.savePhoto(students[0].id, jpegOf("refused"));
  phone.link.interference = only("/photo", async () => {
    phone.skewMs = -365 * DAY_MS;
    return { status: 403, body: { error: "out_of_reach" } };
  });
  await phone.engine.sync();
  await phone.engine.sync();
  expect(phone.discarded).toMatchObject([{ cause: "photo_refused" }]);
});

// The fixtures are what released apps wrote and sent. Never edit one; add one with each new format.
import { openEngine } from "@field/sync";
import { readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { manualTimers, memoryStorage, sqliteFiles, testPorts } from "../test/device";
import { answering, clear, linkTo } from "../test/link";
import { jpegOf, Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

/** With `ids`, those that the fixture names are exchanged for the test's own. */
function fixture(name: string, ids: Record<string, string> = {}) {
  const read = (file: string) => readFileSync(new URL(`../test/fixtures/${file}`, import.meta.url), "utf8");
  const recorded = JSON.parse(read(name.replace(/\.sql$/, ".json"))).ids;
  return Object.entries(ids).reduce((text, [what, id]) => text.replaceAll(recorded[what], id), read(name));
}

async function oldPhone(version: string, ids?: Record<string, string>) {
  const { session, fileName, asyncStorage } = JSON.parse(fixture(`${version}.json`, ids));
  const storage = memoryStorage(
    new Map(Object.entries(asyncStorage).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const disk = sqliteFiles();
  const db = await disk.openDatabase(fileName);
  await db.execAsync(fixture(`${version}.sql`, ids));
  const link = linkTo(world.server);
  link.interference = () => Promise.reject(new Error("Network Error"));
  const timers = manualTimers(() => Date.parse("2026-01-07T04:30:00Z"));
  const ports = testPorts({ ...disk, storage, timers, http: { client: link.client, nativeGzip: false } });
  return { storage, db, link, open: (tokens = {}) => openEngine(ports, { ...session, ...tokens }) };
}

test("the first release's requests still sync, and its pending edits clear no newer field", async () => {
  const { coordinator, tutor, school, centers, skillClass, level, batch, students, enrolments, day } =
    await world.batchOf(3);
  const ids = {
    user: coordinator.id,
    tutor: tutor.id,
    school: school.id,
    center: centers[0].id,
    skillClass: skillClass.id,
    level: level(1).id,
    batch: batch.id,
  };
  for (const at of [0, 1, 2])
    Object.assign(ids, { [`student${at}`]: students[at].id, [`enrolment${at}`]: enrolments[at].id });

  const pulls = [];
  for (const { at, method, path, query, headers, body, bytes, results } of JSON.parse(
    fixture("version-1-requests.json", ids),
  ).requests) {
    world.time = Date.parse(at);
    const params = new URLSearchParams({ ...query, ...(query.since && { since: pulls.at(-1).cursor }) });
    const reply = await coordinator.call(
      method,
      `${path}?${params}`,
      bytes ? Buffer.from(bytes, "hex") : body,
      headers,
    );
    expect(reply.results?.map(({ result }) => result)).toEqual(results);
    if (path === "/sync/pull") pulls.push(reply);
  }
  expect(pulls.map(({ reset }) => reset)).toEqual([true, false, false, false]);
  expect(pulls[0].changes.students).toHaveLength(3);
  expect(pulls[1].marks[0].studentIds).toHaveLength(3);
  expect(pulls[2].removed).toEqual({ enrolments: [enrolments[2].id] });
  expect(await coordinator.synced("students")).toContainEqual(
    expect.objectContaining({ name: "आरती देवी", photoPath: expect.any(String) }),
  );

  // The same phone then worked offline, and was upgraded, while others filled in the new fields.
  const breaks = [{ droppedOn: day(-20), returnedOn: day(-10) }];
  await coordinator.save("students", { id: students[0].id, guardianPhone: "0000012345" });
  await coordinator.save("batches", { id: batch.id, name: "Morning" });
  await coordinator.edit("enrolments", enrolments[0], { breaks });
  await world.pass(2 * 3_600_000);
  const { link, open } = await oldPhone("version-1-edits", ids);
  const engine = await open({ token: coordinator.session.token });
  const shown = async () => [
    ...(await engine.read("students", { id: students[0].id })),
    ...(await engine.read("batches")),
    ...(await engine.read("enrolments", { studentId: students[0].id })),
  ];
  expect(await shown()).toMatchObject([
    { grade: 7, guardianPhone: null },
    { weekdays: [6], name: null },
    { completion: "completed", breaks: [] },
  ]);
  expect(await engine.read("assessments")).toMatchObject(Array(2).fill({ createdAt: expect.any(String) }));
  await engine.save([
    { table: "enrolments", edit: { batchId: batch.id, studentId: students[1].id, completion: "dropped" } },
  ]);

  link.interference = clear;
  await engine.sync();
  expect(engine.status).toMatchObject({ phase: "idle", pending: 0, discarded: 0 });
  expect(await shown()).toMatchObject([
    { grade: 7, guardianPhone: "0000012345" },
    { weekdays: [6], name: "Morning" },
    { completion: "completed", breaks },
  ]);
});

test.for(["kept", "lost"])("a version 1 phone opens with its work, with AsyncStorage %s", async (fate) => {
  const { storage, link, open } = await oldPhone("version-1");
  if (fate === "lost") storage.values.clear();
  const engine = await open();
  expect(engine.status).toMatchObject({ downloaded: true, pending: 2, discarded: fate === "kept" ? 1 : 0 });
  const [batch] = await engine.read("batches");
  const marks = await engine.read("attendance", { batchId: batch.id, date: "2026-01-06" });
  expect(marks.map(({ status }) => status)).toEqual(["present", "excused"]);
  expect(await engine.readPhoto({ id: marks[1].studentId, photoPath: null })).toEqual(jpegOf("portrait"));
  expect(await engine.read("groups")).toEqual([]);

  await engine.sync();
  expect(link.calls[0].body.items).toEqual([
    {
      id: expect.any(String),
      table: "attendance",
      op: "insert",
      payload: { ...marks[1], groupId: undefined, markedBy: undefined },
    },
  ]);
});

test("a version 2 phone opens with its work, and with what it sent", async () => {
  const { link, open } = await oldPhone("version-2");
  const engine = await open();
  expect(engine.status).toMatchObject({ downloaded: true, pending: 2, discarded: 1, unseenDiscards: 1 });
  expect((await engine.read("students")).map(({ grade }) => grade).sort()).toEqual([5, 6]);
  expect(await engine.read("attendance")).toHaveLength(1);

  link.interference = answering(409, { error: "restored", history: "another" });
  await engine.sync();
  expect(link.calls.map(({ body }) => body.items.map(({ op }) => op).join())).toEqual([
    "update,delete",
    "insert,insert,update,delete",
  ]);
  expect(engine.pendingActions().map(({ changes }) => changes[0].table)).toEqual([
    "attendance",
    "photos",
    "students",
  ]);
});

test("an older app refuses what a newer one wrote, and leaves it whole", async () => {
  const newerStore = await oldPhone("version-1");
  await newerStore.db.execAsync("PRAGMA user_version = 99");
  await expect(newerStore.open()).rejects.toThrow("store was written by a newer app");

  const { storage, open } = await oldPhone("version-1");
  for (const [key, text] of storage.values)
    storage.values.set(key, text.replace('"version":1', '"version":99'));
  const before = new Map(storage.values);
  await expect(open()).rejects.toThrow("Outbox was written by a newer app");
  expect(storage.values).toEqual(before);
});

test("a table that an upgrade adds is filled, though the older app's cursor had passed its rows", async () => {
  vi.resetModules();
  vi.doMock("@field/core", async (original) => {
    const core = await original<Record<string, any>>();
    const lists = ["TABLE_NAMES", "HISTORY_TABLES"].map((list) => [
      list,
      core[list].filter((table) => table !== "followUps"),
    ]);
    return { ...core, ...Object.fromEntries(lists) };
  });
  const olderApp = await import("./engine");
  const { tutor, batch, students, day } = await world.batchOf(8);
  const phone = await Phone.of(tutor);
  phone.disk.files.clear();
  await phone.start(olderApp.openEngine);
  await tutor.saveAll(
    "followUps",
    students.map(({ id }) => ({ studentId: id, batchId: batch.id, date: day(), outcome: "called" })),
  );
  await phone.engine.sync();
  expect(phone.engine.status.phase).toBe("idle");

  await phone.start();
  expect(await phone.engine.read("followUps")).toEqual([]);
  await phone.engine.sync();
  expect(await phone.engine.read("followUps")).toHaveLength(8);
  await phone.start();
  await phone.engine.sync();
  expect(phone.link.calls.at(-1).query.has("since")).toBe(true);
});

import { DAY_MS, LIMITS } from "@field/core";
import { afterEach, expect, test } from "vitest";
import { writeTransaction } from "../../server/src/db/transactions";
import { students as studentsTable } from "../../server/src/db/schema";
import { eq } from "drizzle-orm";
import { answering, clear, down, only, type Interference } from "../test/link";
import { Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();
const limits = { ...LIMITS };
afterEach(() => void Object.assign(LIMITS, limits));
const withPagesOf = (pageRows: number) => Object.assign(LIMITS, { pageRows });

/** Lets `count` pulls through, then drops the link. */
function droppingAfter(count: number): Interference {
  let pulls = 0;
  return only("/pull", (call, deliver) => (pulls++ < count ? clear : down)(call, deliver));
}

test("with nothing to sync there is one request, and nothing is announced", async () => {
  const phone = await Phone.of((await world.batchOf(3)).tutor);
  await phone.engine.sync();
  expect(phone.link.calls).toHaveLength(1);
  expect(phone.events).toEqual([]);
});

test("2,500 rows of one transaction all arrive, though the link drops after every page", async () => {
  const { coordinator, addStudents, school } = await world.batchOf(0);
  const phone = await Phone.of(coordinator);
  await addStudents(2500);
  await writeTransaction(world.server.db, world.time, (tx, stamp) =>
    tx.update(studentsTable).set({ stamp }).where(eq(studentsTable.schoolId, school.id)),
  );
  withPagesOf(600);
  const progress = [];
  phone.engine.on("status", ({ download }) => download && progress.push(download));
  let syncs = 0;
  do {
    phone.link.interference = droppingAfter(1);
    await phone.engine.sync();
  } while (phone.engine.status.failure && ++syncs < 20);

  expect(syncs).toBeGreaterThan(2);
  expect(phone.engine.status).toMatchObject({ phase: "idle", download: null });
  expect(await phone.engine.read("students")).toHaveLength(2500);
  expect(progress[0]).toMatchObject({ rows: 600 });
});

test("during a new download the old roster still works, and a restart resumes it", async () => {
  const { admin, coordinator, centers, batch, students, markOf, addGroup } = await world.batchOf(100);
  await addGroup();
  const phone = await Phone.of(coordinator);
  await admin.call("PATCH", `/admin/users/${coordinator.id}`, { scopes: [{ centerId: centers[0].id }] });
  withPagesOf(25);
  phone.link.interference = droppingAfter(2);
  await phone.engine.sync();
  const unanswered = phone.link.calls.at(-1).query.get("page");

  await phone.start();
  expect(phone.engine.status.downloaded).toBe(true);
  expect(await phone.engine.read("enrolments", { batchId: batch.id })).toHaveLength(100);
  await phone.mark(markOf(students[0]));
  phone.link.interference = clear;
  phone.link.calls.length = 0;
  await phone.engine.sync();
  expect(phone.callsTo("/pull")[0].query.get("page")).toBe(unanswered);
  expect(await phone.engine.read("groups")).toEqual([]);
  expect(phone.session.user.scopes).toHaveLength(1);
  expect(phone.eventsNamed("forget")).toHaveLength(1);
  await phone.expectSameAsFresh();
});

test("a download whose page the server no longer knows starts again", async () => {
  const { tutor, addStudents, enrol, batch } = await world.batchOf(0);
  const phone = await Phone.of(tutor);
  await enrol(batch, await addStudents(10));
  withPagesOf(5);
  phone.link.interference = (call, deliver) =>
    (phone.link.calls.length === 2 ? answering(400, { error: "invalid_page" }) : clear)(call, deliver);
  await phone.engine.sync();
  expect(phone.link.calls[2].query.has("page")).toBe(false);
  await phone.expectSameAsFresh();
});

test("students registered and marked before the first download ends stay on screen throughout", async () => {
  const { tutor, batch, studentFields, markOf } = await world.batchOf(60);
  const phone = new Phone(world.server);
  await phone.signIn(tutor);
  withPagesOf(20);
  const ids = [];
  const seen = [];
  const look = async () => {
    const found = [await phone.engine.read("students", { id: ids }), await phone.engine.read("attendance")];
    seen.push(found.map(({ length }) => length));
  };
  phone.link.interference = async (_call, deliver) => {
    while (ids.length < 3 && (await phone.engine.read("batches")).length > 0) {
      expect(phone.engine.status.downloaded).toBe(false);
      const { id } = await phone.save("students", studentFields());
      await phone.save("enrolments", { batchId: batch.id, studentId: id, completion: "enrolled" });
      await phone.mark(markOf({ id }));
      ids.push(id);
    }
    if (ids.length > 0) await look();
    return deliver();
  };
  await phone.engine.sync();
  await phone.engine.sync();
  await look();
  expect(seen.length).toBeGreaterThan(5);
  expect(seen).toEqual(seen.map(() => [3, 3]));
  await phone.expectSameAsFresh();
});

test("a long-registered student arrives with their enrolment, and leaves with it", async () => {
  const { tutor, coordinator, batch, addStudents, enrol } = await world.batchOf(0);
  const [student] = await addStudents(["Zoya Khan"]);
  const phone = await Phone.of(tutor);
  expect(await phone.engine.read("students")).toEqual([]);
  const [enrolment] = await enrol(batch, [student]);
  await phone.engine.sync();
  expect(await phone.engine.read("students")).toMatchObject([{ name: "Zoya Khan" }]);
  await coordinator.attempt("enrolments", { ...enrolment, updatedAt: undefined }, "delete");
  await phone.engine.sync();
  expect([await phone.engine.read("students"), await phone.engine.read("enrolments")]).toEqual([[], []]);
});

test("the phone keeps 45 days of marks", async () => {
  const { coordinator, students, markOf, day } = await world.batchOf(1);
  await coordinator.saveAll(
    "attendance",
    [-45, -44, -43].map((back) => markOf(students[0], { date: day(back) })),
  );
  const phone = await Phone.of(coordinator);
  expect(await phone.engine.read("attendance")).toHaveLength(2);
  await world.pass(DAY_MS);
  await phone.engine.sync();
  expect(await phone.engine.read("attendance")).toMatchObject([{ date: day(-44) }]);
});

test("today's roll can be marked after the first page of a first sync", async () => {
  const { tutor, coordinator, batch, students, markOf, day } = await world.batchOf(20);
  const history = [-1, -2, -3, -4, -5].flatMap((back) =>
    students.map((student) => markOf(student, { date: day(back) })),
  );
  await coordinator.saveAll("attendance", [...history, markOf(students[0], { status: "absent" })]);
  const phone = new Phone(world.server);
  await phone.signIn(tutor);
  withPagesOf(Object.keys(await phone.fresh()).length - 90);
  phone.link.interference = droppingAfter(1);
  const progress = [];
  phone.engine.on("status", ({ download }) => download && progress.push(download));
  await phone.engine.sync();

  expect(progress).toMatchObject([{ todayReady: true }]);
  expect(phone.engine.status.downloaded).toBe(false);
  const roster = await phone.engine.read("enrolments", { batchId: batch.id });
  expect(await phone.engine.read("students", { id: roster.map(({ studentId }) => studentId) })).toHaveLength(
    20,
  );
  expect(await phone.engine.read("attendance", { date: day() })).toMatchObject([{ status: "absent" }]);
  await phone.mark(...students.slice(1).map((student) => markOf(student)));
  phone.link.interference = clear;
  await phone.engine.sync();
  expect(await coordinator.synced("attendance")).toHaveLength(120);
  await phone.expectSameAsFresh();
});

test.for([365, -365])(
  "a server clock that jumps %i days and is put right leaves the phone as fresh",
  async (days) => {
    const { tutor, coordinator, students, markOf, day } = await world.batchOf(5);
    await coordinator.saveAll(
      "attendance",
      students.map((student) => markOf(student, { date: day(-1) })),
    );
    const phone = await Phone.of(tutor);
    await phone.mark(markOf(students[0]));
    await phone.engine.sync();

    world.time += days * DAY_MS;
    // A year ahead, every session has lapsed.
    if (days > 0) await phone.signIn(tutor);
    await phone.engine.sync();
    expect(await phone.engine.read("attendance")).toHaveLength(days > 0 ? 0 : 6);
    world.time -= days * DAY_MS;
    await phone.engine.sync();
    await phone.start();
    expect(phone.engine.today()).toBe(day());
    expect(await phone.engine.read("attendance")).toHaveLength(6);
    await phone.expectSameAsFresh();
  },
);

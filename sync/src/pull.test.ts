import { DAY_MS, LIMITS } from "@field/core";
import { afterEach, expect, test } from "vitest";
import { beginHistory } from "../../server/src/sync/history";
import { writeTransaction } from "../../server/src/db/transactions";
import { students as studentsTable } from "../../server/src/db/schema";
import { eq } from "drizzle-orm";
import { backUp } from "../test/backup";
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
  expect(progress[0]).toMatchObject({ table: "students", rows: expect.any(Number) });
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
  expect(phone.eventsNamed("forget")).toContainEqual({ studentIds: "all" });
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

test("after a restore from backup, a phone ends the same as the server, with its pending marks sent", async () => {
  const { tutor, coordinator, students, markOf, day } = await world.batchOf(30);
  const phone = await Phone.of(tutor);
  const restore = await backUp(world.server.db);
  await world.pass(DAY_MS / 2);
  await coordinator.saveAll("attendance", [markOf(students[0], { date: day(-2) })]);
  await phone.engine.sync();
  await phone.mark(markOf(students[0]), markOf(students[1]));

  await restore();
  await world.pass(60_000);
  await beginHistory(world.server.context);
  await coordinator.saveAll(
    "attendance",
    students.map((student) => markOf(student, { date: day(-1) })),
  );
  await phone.engine.sync();
  expect(await phone.engine.read("attendance", { date: day(-2) })).toEqual([]);
  expect(await phone.engine.read("attendance")).toHaveLength(32);
  await phone.expectSameAsFresh();
});

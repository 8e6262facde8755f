// Holds the trigger-kept counts equal to a naive count of the raw rows, whatever is written and in whatever order.
import { addDays, startOfDay, totalOf } from "@field/core";
import { eq, inArray, sql } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { itemOf } from "../../test/client";
import { createDistrict, createRunningBatch, IST } from "../../test/district";
import { naiveCounts, naiveSlipping } from "../../test/naive-engagement";
import { startTestServer } from "../../test/server";
import { attendance, batches, enrolments, students } from "../db/schema";

const TODAY = "2026-10-14";
const SPANS = [
  [-100, -30],
  [-45, 20],
  [-20, 40],
];
const STUDENTS = 5;

let server;
let now = startOfDay(TODAY, IST);
beforeAll(async () => void (server = await startTestServer({ context: { now: () => (now += 1) } })));
afterAll(() => server.close());

// A few close days make corrections likely.
const day = fc
  .oneof(fc.integer({ min: -5, max: 1 }), fc.integer({ min: -105, max: 5 }))
  .map((offset) => addDays(TODAY, offset));
const student = fc.nat(STUDENTS - 1);
const batch = fc.nat(SPANS.length - 1);
const status = fc.constantFrom("present", "absent", "absent", "absent", "excused");
const completion = fc.constantFrom("enrolled", "in_progress", "completed", "dropped");
const kind = (name) => fc.constant(name);
const change = fc.oneof(
  { weight: 12, arbitrary: fc.record({ kind: kind("mark"), batch, student, day, status }) },
  { weight: 1, arbitrary: fc.record({ kind: kind("groupMark"), student, day, status }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: kind("enrol"),
      batch,
      student,
      completion,
      days: fc.tuple(fc.option(day), fc.option(day)),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: kind("absences"), batch, student, day }) },
  { weight: 2, arbitrary: fc.record({ kind: kind("unmark"), batch, student, day }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: kind("return"), batch, student, days: fc.tuple(day, day, day) }),
  },
  { weight: 2, arbitrary: fc.record({ kind: kind("unenrol"), batch, student }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: kind("gender"), student, gender: fc.constantFrom("f", "m", "other") }),
  },
  { weight: 1, arbitrary: fc.record({ kind: kind("reschedule"), batch, days: fc.tuple(day, day) }) },
);
const push = fc.record({
  changes: fc.array(change, { minLength: 5, maxLength: 30 }),
  thenDelete: fc.option(student, { freq: 2 }),
});
const range = fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] }));

async function createWorld() {
  const district = await createDistrict(server.admin, ["Rampur", "Sitapur"]);
  const people = await district.addStudents(STUDENTS);
  const group = await district.addGroup();
  await district.addToGroup(group, people);
  const places = [];
  for (const [at, [start, end]] of SPANS.entries()) {
    places.push(
      await district.addBatch({
        centerId: district.centers[at % 2].id,
        startDate: district.day(start),
        endDate: district.day(end),
      }),
    );
    await district.enrol(places[at], people.slice(1));
  }
  function itemFor({ kind: what, day: date, days, ...given }) {
    const key = { batchId: places[given.batch]?.id, studentId: people[given.student]?.id };
    const inOrder = days?.includes(null) ? days : days?.toSorted();
    if (what === "mark") return itemOf("attendance", { ...key, date, status: given.status });
    if (what === "absences")
      return [0, -1, -2].map((back) =>
        itemOf("attendance", { ...key, date: addDays(date, back), status: "absent" }),
      );
    if (what === "unmark") return itemOf("attendance", { ...key, date }, "delete");
    if (what === "return") {
      const [enrolledOn, droppedOn, returnedOn] = inOrder;
      const breaks = [{ droppedOn, returnedOn }];
      return itemOf("enrolments", { ...key, completion: "in_progress", enrolledOn, endedOn: null, breaks });
    }
    if (what === "groupMark")
      return itemOf("attendance", { ...key, groupId: group.id, date, status: given.status });
    if (what === "enrol")
      return itemOf("enrolments", {
        ...key,
        completion: given.completion,
        enrolledOn: inOrder[0],
        endedOn: inOrder[1],
      });
    if (what === "unenrol") return itemOf("enrolments", { ...key, completion: "enrolled" }, "delete");
    if (what === "gender")
      return itemOf("students", { ...people[given.student], updatedAt: undefined, gender: given.gender });
    return itemOf("batches", {
      ...places[given.batch],
      updatedAt: undefined,
      startDate: inOrder[0],
      endDate: inOrder[1],
    });
  }
  return { ...district, people, itemFor };
}

async function rawRowsOf(centerId) {
  const { db } = server;
  const ofCenter = await db.select().from(batches).where(eq(batches.centerId, centerId));
  const ids = ofCenter.map(({ id }) => id);
  return {
    centers: [{ id: centerId, archived: false }],
    batches: ofCenter,
    students: await db.select().from(students),
    enrolments: await db.select().from(enrolments).where(inArray(enrolments.batchId, ids)),
    marks: await db.select().from(attendance).where(inArray(attendance.batchId, ids)),
  };
}

test("the API equals a naive count after random marks, corrections, enrolment changes and deletions", async () => {
  const accepted = new Set();
  const property = fc.asyncProperty(
    fc.array(push, { minLength: 2, maxLength: 5 }),
    fc.array(range, { minLength: 3, maxLength: 3 }),
    async (pushes, ranges) => {
      const { coordinator, programId, people, itemFor, deleteStudent } = await createWorld();
      async function expectNaiveCounts(period) {
        const query = { programId, ...period };
        const centers = await coordinator.get("/engagement", query);
        for (const center of centers) {
          const rows = await rawRowsOf(center.centerId);
          expect(center).toMatchObject(naiveCounts(rows, rows.batches, period, TODAY));
          const listed = await coordinator.get("/engagement/slipping", {
            programId,
            centerId: center.centerId,
          });
          expect(listed.map(({ batchId, studentId }) => batchId + studentId).sort()).toEqual(
            naiveSlipping(rows, rows.batches, TODAY)
              .map(({ batchId, studentId }) => batchId + studentId)
              .sort(),
          );
          if (listed.length > 0) accepted.add("someone slipping");
          expect(center).toMatchObject(totalOf(center.batches));
        }
        expect(await server.admin.get("/engagement", { ...query, batches: true })).toEqual(
          expect.arrayContaining(centers),
        );
      }
      for (const { changes, thenDelete } of pushes) {
        const made = changes.flatMap((one) =>
          [itemFor(one)].flat().map((item) => ({ item, what: one.kind })),
        );
        const results = await coordinator.push(made.map(({ item }) => item));
        made.forEach(({ what }, at) => results[at].result === "ok" && accepted.add(what));
        await expectNaiveCounts(null);
        if (thenDelete !== null && people[thenDelete].status !== "deleted") {
          await deleteStudent(people[thenDelete]);
          people[thenDelete].status = "deleted";
        }
      }
      for (const period of [null, ...ranges]) await expectNaiveCounts(period);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
  expect([...accepted].sort()).toEqual([
    "absences",
    "enrol",
    "gender",
    "groupMark",
    "mark",
    "reschedule",
    "return",
    "someone slipping",
    "unenrol",
    "unmark",
  ]);
});

test("rows that an operator moves or deletes with SQL leave the counts too", async () => {
  const { coordinator, programId, centers, people, itemFor } = await createWorld();
  await coordinator.push(
    [1, 2, 3].map((at) =>
      itemFor({ kind: "mark", batch: 2, student: at, day: TODAY, status: "present", days: undefined }),
    ),
  );
  await server.db
    .update(attendance)
    .set({ date: "2026-09-01" })
    .where(eq(attendance.studentId, people[1].id));
  await server.db.delete(attendance).where(eq(attendance.date, TODAY));
  await server.db.delete(enrolments).where(eq(enrolments.studentId, people[2].id));
  const [center] = await coordinator.get("/engagement", { programId });
  const rows = await rawRowsOf(centers[0].id);
  expect(center).toMatchObject({ ...naiveCounts(rows, rows.batches, null, TODAY), present: 1, enrolled: 6 });
  expect(center.batches[0]).toMatchObject({
    lastMarkedOn: "2026-09-01",
    days: expect.not.arrayContaining(["marked"]),
  });
});

test("edits of many students' gender recount their batch once", async () => {
  const district = await createRunningBatch(server.admin, 40);
  const recounts = async () =>
    (await server.db.execute(sql`select last_value from recounts`)).rows[0].last_value;
  for (const statement of [
    sql`create sequence recounts`,
    sql`create function note_recount() returns trigger language plpgsql as $$ begin perform nextval('recounts'); return null; end $$`,
    sql`create trigger note_recount after update on batch_counts for each row execute function note_recount()`,
  ])
    await server.db.execute(statement);
  await district.coordinator.saveAll(
    "students",
    district.students.map((row) => ({ ...row, updatedAt: undefined, gender: "m" })),
  );
  const [center] = await district.coordinator.get("/engagement", { programId: district.programId });
  expect([center.enrolled, center.girls, Number(await recounts())]).toEqual([40, 0, 1]);
});

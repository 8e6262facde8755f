// Holds the trigger-kept counts equal to a naive count of the raw rows, whatever is written and in whatever order.
import { addDays, comparedRanges, mondayOf, startOfDay, totalOf, trendMondays } from "@field/core";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { itemOf } from "../../test/client";
import { createDistrict, IST } from "../../test/district";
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
  .oneof(fc.integer({ min: -3, max: -1 }), fc.integer({ min: -105, max: 5 }))
  .map((offset) => addDays(TODAY, offset));
const student = fc.nat(STUDENTS - 1);
const batch = fc.nat(SPANS.length - 1);
const status = fc.constantFrom("present", "absent", "excused");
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

async function naiveCounts(centerId, period) {
  const { db } = server;
  const marks = (
    await db
      .select()
      .from(attendance)
      .innerJoin(batches, eq(batches.id, attendance.batchId))
      .where(eq(batches.centerId, centerId))
  ).map((row) => row.attendance);
  const joined = await db
    .select()
    .from(enrolments)
    .innerJoin(batches, eq(batches.id, enrolments.batchId))
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(eq(batches.centerId, centerId));
  const { from, to } = period ?? { from: "0000", to: "9999" };
  const counted = joined.filter(
    (row) =>
      !row.enrolments.deleted &&
      row.batches.startDate <= to &&
      row.batches.endDate >= from &&
      row.enrolments.enrolledOn <= to,
  );
  const ended = (how) =>
    counted.filter((row) => row.enrolments.completion === how && row.enrolments.endedOn <= to).length;
  const marked = (how, when) =>
    marks.filter((mark) => mark.status === how && when.from <= mark.date && mark.date <= when.to).length;
  const side = (when) => ({ present: marked("present", when), absent: marked("absent", when) });
  const weekly = (how) =>
    trendMondays(period, TODAY).map(
      (monday) => marks.filter((mark) => mark.status === how && mondayOf(mark.date) === monday).length,
    );
  const { latest, previous } = comparedRanges(period, TODAY);
  return {
    enrolled: counted.length,
    girls: counted.filter((row) => row.students.gender === "f").length,
    completed: ended("completed"),
    dropped: ended("dropped"),
    ...side({ from, to }),
    excused: marked("excused", { from, to }),
    latest: side(latest),
    previous: side(previous),
    weeks: { present: weekly("present"), absent: weekly("absent") },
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
          expect(center).toMatchObject(await naiveCounts(center.centerId, period));
          expect(center).toMatchObject(totalOf(center.batches));
        }
        expect(await server.admin.get("/engagement", { ...query, batches: true })).toEqual(
          expect.arrayContaining(centers),
        );
      }
      for (const { changes, thenDelete } of pushes) {
        // Read between writes too, so that the server holds figures that then go stale.
        await expectNaiveCounts(null);
        const results = await coordinator.push(changes.map(itemFor));
        changes.forEach((made, at) => results[at].result === "ok" && accepted.add(made.kind));
        if (thenDelete !== null && people[thenDelete].status !== "deleted") {
          await deleteStudent(people[thenDelete]);
          people[thenDelete].status = "deleted";
        }
      }
      for (const period of [null, ...ranges]) await expectNaiveCounts(period);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
  expect([...accepted].sort()).toEqual(["enrol", "gender", "groupMark", "mark", "reschedule", "unenrol"]);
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
  expect(center).toMatchObject({ ...(await naiveCounts(centers[0].id, null)), present: 1, enrolled: 6 });
  expect(center.batches[0]).toMatchObject({
    lastMarkedOn: "2026-09-01",
    days: expect.not.arrayContaining(["marked"]),
  });
});

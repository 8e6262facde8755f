import { reachOf, seesStudent } from "@field/core";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createDistrict } from "../../test/district";
import { startTestServer } from "../../test/server";
import * as tables from "../db/schema";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const CHECKED = [
  "groups",
  "batches",
  "students",
  "assessments",
  "groupMembers",
  "enrolments",
  "followUps",
  "attendance",
];
const sortedIds = (rows) => rows.map(({ id }) => id).sort();

/** What core says a user sees, worked out from the raw tables. */
function expectedFor(user, raw) {
  const reach = reachOf(user, raw.groups, raw.batches);
  const { enrolments } = raw;
  const of = (rows, student) => rows.filter(({ studentId }) => studentId === student.id);
  const students = raw.students.filter((student) =>
    seesStudent(reach, student, of(raw.groupMembers, student), of(enrolments, student)),
  );
  const inPlace = ({ groupId, batchId }) =>
    reach.groupIds.includes(groupId) || reach.batchIds.includes(batchId);
  return {
    groups: reach.groupIds.toSorted(),
    batches: reach.batchIds.toSorted(),
    students: sortedIds(students),
    assessments: reach.seesAssessments
      ? sortedIds(students.flatMap((student) => of(raw.assessments, student)))
      : [],
    groupMembers: sortedIds(raw.groupMembers.filter(inPlace)),
    enrolments: sortedIds(enrolments.filter(inPlace)),
    followUps: sortedIds(raw.followUps.filter(inPlace)),
    attendance: sortedIds(raw.attendance.filter(inPlace)),
  };
}

async function twoDistricts() {
  const places = [await createDistrict(server.admin), await createDistrict(server.admin)];
  const scopes = places.flatMap(({ school, centers }) => [
    { schoolId: school.id },
    { centerId: centers[0].id },
  ]);
  const boss = await server.admin.invite("coordinator", scopes);
  const volunteer = await server.admin.invite("volunteer", scopes);
  const staff = [
    boss,
    volunteer,
    ...places.flatMap(({ coordinator, tutor, teacher }) => [coordinator, tutor, teacher]),
  ];
  const [groups, batches, students] = [[], [], []];
  for (const place of places) {
    groups.push(await place.addGroup({ volunteerIds: [volunteer.id] }), await place.addGroup());
    batches.push(await place.addBatch(), await place.addBatch({ tutorIds: [] }));
    students.push(...(await place.addStudents(2)), await place.tutor.save("students", place.studentFields()));
  }
  return { places, scopes, boss, staff, groups, batches, students };
}

function actionsOn({ places, scopes, boss, staff, groups, batches, students }) {
  const [{ day, level }] = places;
  const pick = (list, index) => list[index % list.length];
  const enrolment = (a, b) => ({
    batchId: pick(batches, a).id,
    studentId: pick(students, b).id,
    completion: "enrolled",
  });
  const writers = [boss, places[0].coordinator, places[1].coordinator];
  const anyWriter = async (table, payload, op?) => {
    for (const writer of writers) if ((await writer.attempt(table, payload, op)).result === "ok") return;
  };
  return [
    (a, b) => anyWriter("enrolments", enrolment(a, b)),
    (a, b) => pick(staff, a + b).attempt("enrolments", enrolment(a, b)),
    async (a) =>
      anyWriter("enrolments", { ...pick(await boss.synced("enrolments"), a), updatedAt: null }, "delete"),
    (a, b) => anyWriter("students", { ...pick(students, a), schoolId: pick(places, b).school.id }),
    (a, b) =>
      anyWriter("groupMembers", {
        groupId: pick(groups, a).id,
        studentId: pick(students, b).id,
        joinedAt: day(-5),
      }),
    async (a) =>
      anyWriter("groupMembers", {
        ...pick(await boss.synced("groupMembers"), a),
        leftAt: day(),
        updatedAt: null,
      }),
    (a) =>
      anyWriter("assessments", {
        id: randomUUID(),
        studentId: pick(students, a).id,
        subject: "literacy",
        type: "level",
        levelId: level(2).id,
        assessedAt: day(),
      }),
    async (a) =>
      anyWriter("attendance", {
        ...pick(await boss.synced("groupMembers"), a),
        id: null,
        date: day(),
        status: "present",
      }),
    (a, b) => anyWriter("attendance", { ...enrolment(a, b), date: day(), status: "present" }),
    (a, b) => anyWriter("followUps", { ...enrolment(a, b), date: day(), outcome: "called" }),
    async (a, b) => {
      const table = pick(["batches", "assessments", "attendance", "enrolments"], b);
      await pick(staff, a).attempt(table, { id: pick(await boss.synced(table), a)?.id }, "delete");
    },
    (a) => anyWriter("batches", { id: pick(batches, a).id }, "delete"),
    (a, b) => anyWriter("batches", { id: pick(batches, a).id, centerId: pick(places, b).centers[0].id }),
    (a, b) =>
      server.admin.request("POST", `/students/${pick(students, a).id}/merge`, { into: pick(students, b).id }),
    (a, b) => anyWriter("batches", { ...pick(batches, a), tutorIds: [pick(staff, b).id] }),
    (a, b) => anyWriter("groups", { ...pick(groups, a), volunteerIds: [pick(staff, b % 2).id] }),
    (a, b) =>
      server.admin.call("PATCH", `/admin/users/${pick(staff.slice(1), a).id}`, {
        scopes: scopes.filter((_, bit) => (b >> bit) & 1),
      }),
  ];
}

test("after any writes, each phone's pulls add up to what core says it may see", async () => {
  const step = fc.tuple(fc.nat(16), fc.nat(63), fc.nat(63), fc.nat(3));
  const scenario = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
    const world = await twoDistricts();
    const actions = actionsOn(world);
    for (const [action, a, b, checks] of steps) {
      await actions[action](a, b);
      if (checks > 1) continue;
      const raw = {};
      for (const table of CHECKED) raw[table] = await server.db.select().from(tables[table]);
      for (const phone of world.staff) {
        const { user } = (await phone.pull()).at(-1);
        expect(Object.fromEntries(CHECKED.map((table) => [table, sortedIds(phone.rows(table))]))).toEqual(
          expectedFor(user, raw),
        );
      }
    }
  });
  await fc.assert(scenario, { seed: 20270106, numRuns: 4, endOnFailure: true, unbiased: true });
}, 300_000);

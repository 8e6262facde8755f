// Every role against every table and call, in and out of reach. The expectations are written out here,
// apart from core's declarations, so that a change to those fails.
import { ROLES, TABLE_NAMES } from "@field/core";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createRunningBatch } from "../../test/district";
import { startTestServer } from "../../test/server";

const HEAD_OFFICE = ["director", "admin"];
const TEACHING = ["tutor", "coordinator"];
const FIELD = ["volunteer", ...TEACHING];
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

/** For each kind of row: who writes it, and which field staff read it when it is in their reach. `own`: only a coordinator changes another's. */
const KINDS = {
  programs: { writers: HEAD_OFFICE, shared: true },
  levels: { writers: HEAD_OFFICE, shared: true },
  activities: { writers: HEAD_OFFICE, shared: true },
  cohorts: { writers: HEAD_OFFICE, shared: true },
  schools: { writers: ["admin"], shared: true },
  centers: { writers: ["admin"], shared: true },
  skillClasses: { writers: ["coordinator"], shared: true },
  users: { writers: [], shared: true },
  groups: { writers: ["coordinator"], readers: FIELD, heldByHeadOffice: true },
  batches: { writers: ["coordinator"], readers: TEACHING, heldByHeadOffice: true, deletable: true },
  students: { writers: TEACHING, readers: FIELD },
  assessments: { writers: TEACHING, readers: TEACHING, deletable: true, own: true },
  followUps: { writers: TEACHING, readers: TEACHING, deletable: true, own: true },
  groupMembers: { writers: ["coordinator"], readers: FIELD },
  enrolments: { writers: TEACHING, readers: TEACHING, deletable: true },
  "attendance of a group": { writers: FIELD, readers: FIELD, deletable: true },
  "attendance of a batch": { writers: TEACHING, readers: TEACHING, deletable: true },
  "sessionLogs of a group": { writers: FIELD, readers: FIELD, deletable: true, own: true },
  "sessionLogs of a batch": { writers: TEACHING, readers: TEACHING, deletable: true, own: true },
};
const tableOf = (kind) => kind.split(" ")[0];

let server;
const districts = {};
const staff = {};

/** Fields for a new row of each kind in a district. Each call uses a new child, so natural keys are new too. */
async function newRows(place) {
  const { day, level, school, centers, batch, group, programId, skillClass } = place;
  const [member, newcomer] = await place.addStudents(2);
  await place.enrol(batch, [member]);
  await place.addToGroup(group, [member]);
  const labels = { label_en: "Sample" };
  const mark = { studentId: member.id, date: day(), status: "present" };
  const log = { date: day(), minutes: 45 };
  const rows = {
    programs: { code: "skills", name_en: "Sample" },
    levels: { programId, subject: "literacy", order: 9, ...labels },
    activities: labels,
    cohorts: { programId, name: "Sample", startDate: day(), endDate: day(9) },
    schools: school,
    centers: centers[0],
    skillClasses: skillClass,
    users: { name: "Sample", role: "admin", status: "active" },
    groups: group,
    batches: batch,
    students: place.studentFields(),
    assessments: {
      studentId: member.id,
      subject: "literacy",
      type: "baseline",
      levelId: level(1).id,
      assessedAt: day(),
    },
    followUps: { studentId: member.id, batchId: batch.id, date: day(), outcome: "called" },
    groupMembers: { groupId: group.id, studentId: newcomer.id, joinedAt: day() },
    enrolments: { batchId: batch.id, studentId: newcomer.id, completion: "enrolled" },
    "attendance of a group": { groupId: group.id, ...mark },
    "attendance of a batch": { batchId: batch.id, ...mark },
    "sessionLogs of a group": { groupId: group.id, ...log },
    "sessionLogs of a batch": { batchId: batch.id, ...log },
  };
  return {
    member,
    rows: Object.fromEntries(Object.entries(rows).map(([kind, row]) => [kind, { ...row, id: randomUUID() }])),
  };
}

/** A stored row of each kind. */
async function storedRows(place) {
  const { member, rows } = await newRows(place);
  const stored = { ...rows, users: place.teacher.user, students: member };
  for (const [kind, { writers }] of Object.entries(KINDS)) {
    if (kind !== "users")
      await (writers.includes("admin") ? server.admin : place.coordinator).save(tableOf(kind), stored[kind]);
  }
  return stored;
}

beforeAll(async () => {
  server = await startTestServer();
  for (const side of ["in", "out of"]) {
    const place = await createRunningBatch(server.admin, 0);
    districts[side] = { ...place, group: await place.addGroup() };
  }
  const near = districts.in;
  const scopes = [{ schoolId: near.school.id }, { centerId: near.centers[0].id }];
  for (const role of ROLES) staff[role] = await server.admin.invite(role, scopes);
  // Being named is not enough without a Scope, nor, for a volunteer, on a batch.
  for (const place of Object.values(districts)) {
    place.batch = await place.coordinator.edit("batches", place.batch, {
      tutorIds: [staff.tutor.id, staff.volunteer.id],
    });
    place.group = await place.coordinator.edit("groups", place.group, { volunteerIds: [staff.volunteer.id] });
  }
});
afterAll(() => server.close());

test("every table is covered", () => {
  expect(new Set([...Object.keys(KINDS).map(tableOf), "deletionRequests"])).toEqual(new Set(TABLE_NAMES));
});

describe.each(
  ROLES.flatMap((role) => [
    [role, "in"],
    [role, "out of"],
  ]),
)("a %s, %s reach", (role, side) => {
  const near = side === "in";
  const headOffice = HEAD_OFFICE.includes(role);
  const byKind = (value) =>
    Object.fromEntries(Object.entries(KINDS).map(([kind, rule]) => [kind, value(kind, rule)]));
  const mayWrite = ({ writers, shared }) => writers.includes(role) && (near || Boolean(shared));
  const maySee = ({ readers, shared }) => Boolean(shared) || headOffice || (near && readers.includes(role));

  test.each(["insert", "update", "delete"])("push: %s", async (op) => {
    const rows = op === "insert" ? (await newRows(districts[side])).rows : await storedRows(districts[side]);
    const results = {};
    for (const kind of Object.keys(KINDS))
      results[kind] = await staff[role].attempt(tableOf(kind), rows[kind], op);
    const allowed = (kind, rule) => {
      if (op === "delete" && !rule.deletable) return false;
      if (op !== "insert" && rule.own && role !== "coordinator") return false;
      // Center staff may name any school when they register a child.
      return mayWrite(op === "insert" && kind === "students" ? { ...rule, shared: true } : rule);
    };
    expect(byKind((kind) => results[kind].result)).toEqual(
      byKind((kind, rule) => (allowed(kind, rule) ? "ok" : "forbidden")),
    );
    const refused = Object.keys(KINDS).filter(
      (kind) => results[kind].result === "forbidden" && kind !== "users",
    );
    expect(refused.filter((kind) => results[kind].row)).toEqual(
      refused.filter((kind) => op !== "insert" && maySee(KINDS[kind])),
    );
  });

  test("pull", async () => {
    const rows = await storedRows(districts[side]);
    await staff[role].pull();
    expect(byKind((kind) => staff[role].rows(tableOf(kind)).some(({ id }) => id === rows[kind].id))).toEqual(
      byKind((_, rule) => maySee(rule) && (!headOffice || Boolean(rule.shared || rule.heldByHeadOffice))),
    );
  });

  test("slices", async () => {
    const { school, group, batch } = districts[side];
    const rows = await storedRows(districts[side]);
    const queries = [
      `schoolId=${school.id}`,
      `groupId=${group.id}`,
      `batchId=${batch.id}`,
      `studentId=${rows.students.id}`,
      "q=child",
    ];
    const replies = await Promise.all(
      queries.map((query) => staff[role].request("GET", `/sync/slice?${query}`)),
    );
    const opens = (roles) => (headOffice || (near && roles.includes(role)) ? 200 : 403);
    expect(replies.map(({ status }) => status)).toEqual([
      opens(TEACHING),
      opens(FIELD),
      opens(TEACHING),
      opens(FIELD),
      200,
    ]);
    const everything = JSON.stringify(
      replies.map(({ body }) =>
        Object.values(body.changes ?? {})
          .flat()
          .map(({ id }) => id),
      ),
    );
    const sliced = Object.entries(KINDS).filter(([, rule]) => !rule.shared && !rule.heldByHeadOffice);
    expect(sliced.map(([kind]) => [kind, everything.includes(rows[kind].id)])).toEqual(
      sliced.map(([kind, rule]) => [kind, maySee(rule)]),
    );
  });

  test("photos", async () => {
    const { member } = await newRows(districts[side]);
    const put = (who) =>
      who.request("PUT", `/students/${member.id}/photo`, JPEG, { "content-type": "image/jpeg" });
    const { photoPath } = (await put(districts[side].coordinator)).body;
    expect((await put(staff[role])).status).toBe(mayWrite(KINDS.students) ? 200 : 403);
    const got = await staff[role].request("GET", photoPath);
    expect([got.status, got.body]).toEqual(
      maySee(KINDS.students) ? [200, JPEG] : [403, { error: "out_of_reach" }],
    );
    const removal = await staff[role].request("DELETE", `/students/${member.id}/photo`);
    expect(removal.status).toBe(mayWrite(KINDS.students) ? 200 : 403);
  });

  test("merge", async () => {
    const [one] = await districts[side].addStudents(1);
    const [other, another] = await districts.in.addStudents(2);
    const merge = async (from, into) =>
      (await staff[role].request("POST", `/students/${from.id}/merge`, { into: into.id })).status;
    const status = role === "admin" || (role === "coordinator" && near) ? 200 : 403;
    expect([await merge(other, one), await merge(one, another)]).toEqual([status, status]);
  });

  test("deletion requests", async () => {
    const { member } = await newRows(districts[side]);
    const request = { studentId: member.id, reason: "The family asked" };
    const others = await districts[side].coordinator.save("deletionRequests", request);
    const own = { ...request, id: randomUUID() };
    const files = maySee(KINDS.students);
    expect((await staff[role].attempt("deletionRequests", own, "insert")).result).toBe(
      files ? "ok" : "forbidden",
    );
    for (const op of ["update", "delete"])
      expect((await staff[role].attempt("deletionRequests", others, op)).result).toBe("forbidden");
    const held = (await staff[role].synced("deletionRequests")).map(({ id }) => id);
    expect([held.includes(own.id), held.includes(others.id)]).toEqual([files, role === "admin"]);
  });

  test("figures", async () => {
    const { programId, centers, school } = districts[side];
    const engagement = await staff[role].request("GET", `/engagement?programId=${programId}`);
    const dashboard = await staff[role].request("GET", `/dashboards?school=${school.id}`);
    if (role === "volunteer") return expect([engagement.status, dashboard.status]).toEqual([403, 403]);
    expect(engagement.body.some(({ centerId }) => centerId === centers[0].id)).toBe(near || headOffice);
    // A tutor who registered a child at a far school sees that child alone.
    const seen = (await staff[role].synced("students")).filter(
      ({ schoolId }) => schoolId === school.id,
    ).length;
    const all = (await districts[side].coordinator.synced("students")).filter(
      ({ schoolId }) => schoolId === school.id,
    ).length;
    expect(dashboard.body.counts.students).toBe(near || headOffice ? all : seen);
  });

  test("admin calls", async () => {
    const id = randomUUID();
    const calls = [
      ["POST", "/admin/users"],
      ["POST", "/admin/erasures"],
      ["PATCH", `/admin/users/${id}`],
      ["POST", `/admin/deletion-requests/${id}/approve`],
      ["POST", `/admin/deletion-requests/${id}/reject`],
    ];
    const replies = await Promise.all(calls.map(([method, path]) => staff[role].request(method, path, {})));
    expect(replies.map(({ status }) => status)).toEqual(
      role === "admin" ? [400, 400, 404, 404, 404] : Array(5).fill(403),
    );
  });
});

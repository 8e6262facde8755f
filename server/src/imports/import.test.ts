import { IMPORT_LIMITS, ROLES, shortId } from "@field/core";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { createDistrict } from "../../test/district";
import { startTestServer } from "../../test/server";
import { csvOf, rowsOf, sendFile } from "../../test/spreadsheets";
import { importStudents } from "./import";
import { PIECE_ROWS } from "./pieces";

let server: Awaited<ReturnType<typeof startTestServer>>;
let district: Awaited<ReturnType<typeof createDistrict>>;
let ticks = 0;
// No two moments are equal, so the order of an export and an edit is never in doubt.
beforeAll(
  async () => void (server = await startTestServer({ context: { now: () => Date.now() + ticks++ } })),
);
afterAll(() => server.close());
beforeEach(async () => void (district = await createDistrict(server.admin)));

const rowOf = (Name, cells = {}) => ({
  Name,
  Gender: "Girl",
  DOB: district.day(-3500),
  Class: 4,
  Guardian: "Suresh Rawat",
  Consent: "Yes",
  ...cells,
});

const storedStamp = async () =>
  (await server.db.execute(sql`select count(*), max(received_at) from receipts`)).rows;

/** Previews and then imports, and holds the two equal. */
async function bringIn(rows, query = {}, staff = district.coordinator) {
  const file = Buffer.isBuffer(rows) ? rows : csvOf(rows);
  const options = { schoolId: district.school.id, ...query };
  const before = await storedStamp();
  const preview = await sendFile(staff, file, { ...options, dryRun: true });
  expect(await storedStamp()).toEqual(before);
  const { status, body } = await sendFile(staff, file, options);
  expect([status, body]).toEqual([200, preview.body]);
  return body;
}

const outcomes = ({ rows }) =>
  rows.map(
    ({ action, problems }) =>
      problems.map(({ column, reason }) => `${column} ${reason}`).join(", ") || action,
  );
const exported = (query = {}, staff = district.coordinator) => staff.get("/reports/students", query);

async function everything(staff = district.coordinator) {
  await staff.pull();
  return Object.fromEntries(
    ["students", "assessments", "groupMembers", "enrolments"].map((table) => [table, staff.rows(table)]),
  );
}

test("a row becomes a student with their baselines, groups and batch, under the importer's name", async () => {
  const { coordinator, day, level } = district;
  const reading = await district.addGroup();
  const sums = await district.addGroup({
    subject: "numeracy",
    levelId: level(1, "numeracy").id,
    name: "Sums",
  });
  const batch = await district.addBatch();
  const cohort = await server.admin.save("cohorts", {
    programId: district.literacyProgramId,
    name: "Monsoon intake",
    startDate: day(-90),
    endDate: day(90),
  });
  const cells = {
    Mobile: "90000 12345",
    Cohort: "monsoon intake",
    "Literacy level": "शब्द",
    "Numeracy level": "10-99",
    "Assessed on": day(-9),
    Group: "SUNFLOWERS; sums",
    Batch: "Digital basics",
    "Joined on": day(-7),
  };
  expect(await bringIn([rowOf("Meena Rawat", cells)])).toMatchObject({
    added: 1,
    changed: 0,
    unchanged: 0,
    refused: 0,
  });

  const { students, assessments, groupMembers, enrolments } = await everything();
  expect(students).toMatchObject([
    {
      name: "Meena Rawat",
      gender: "f",
      grade: 4,
      guardianPhone: "9000012345",
      cohortId: cohort.id,
      createdBy: coordinator.id,
    },
  ]);
  expect(assessments.map(({ levelId, type, assessedAt }) => [levelId, type, assessedAt]).sort()).toEqual(
    [level(3), level(3, "numeracy")].map(({ id }) => [id, "baseline", day(-9)]).sort(),
  );
  expect(groupMembers.map(({ groupId, joinedAt }) => [groupId, joinedAt]).sort()).toEqual(
    [reading, sums].map(({ id }) => [id, day(-7)]).sort(),
  );
  expect(enrolments).toMatchObject([{ batchId: batch.id, completion: "enrolled", enrolledOn: day(-7) }]);
});

test("good rows go in, and a refused row leaves nothing and says why", async () => {
  await district.addGroup();
  await district.addGroup({ name: "Roses" });
  await district.addGroup({ name: "Old", archived: true });
  await district.addBatch();
  await district.addBatch({ startDate: district.day(-5) });
  const elsewhere = await createDistrict(server.admin, ["Biswan"]);
  await elsewhere.addBatch({ name: "Evening" });
  const cases = [
    [rowOf("Meena"), "added"],
    [
      rowOf("Gopal", { Gender: "?", Class: 13, Guardian: "" }),
      "gender unknown_gender, grade grade_range, guardianName required",
    ],
    [rowOf("Tara", { DOB: "1/1/1990" }), "dob age_range"],
    [rowOf("Uma", { Mobile: "9.88E+09" }), "guardianPhone invalid_phone"],
    [rowOf("???? ???"), "name hindi_lost"],
    [rowOf("Kiran", { Consent: "No" }), "consent consent_refused"],
    [rowOf("Lata", { Consent: "" }), "consent consent_unconfirmed"],
    [rowOf("Bilal", { School: "Nowhere" }), "school unknown_name"],
    [rowOf("Chanda", { Group: "Tulips" }), "group unknown_name"],
    [rowOf("Deepak", { Group: "Roses; Sunflowers" }), "group two_groups"],
    [rowOf("Harish", { Batch: "Digital basics" }), "batch ambiguous_name"],
    [rowOf("Irfan", { Batch: "Evening" }), "batch out_of_reach"],
    // Only the push refuses these two, after it has accepted their students.
    [rowOf("Jyoti", { Group: "Old", Literacy: "Word" }), "group group_archived"],
    [
      rowOf("Nasrin", { Group: "Roses", Literacy: "Word", "Assessed on": district.day(3) }),
      "assessedOn date_in_future",
    ],
    [rowOf("MEENA"), "name repeated"],
    [rowOf("Pooja"), "added"],
  ];
  expect(outcomes(await bringIn(cases.map(([row]) => row)))).toEqual(cases.map(([, outcome]) => outcome));
  const { students, ...rest } = await everything();
  expect(students.map(({ name }) => name).sort()).toEqual(["Meena", "Pooja"]);
  expect(rest).toEqual({ assessments: [], groupMembers: [], enrolments: [] });
});

test("the importer's consent covers empty cells, and never a No", async () => {
  const rows = [rowOf("Lata", { Consent: "" }), rowOf("Kiran", { Consent: "नहीं" })];
  expect(outcomes(await bringIn(rows, { consent: true }))).toEqual(["added", "consent consent_refused"]);
});

test("a school is found by its name or code, and must be the only one meant", async () => {
  const place = { name: "PS Ambarpur", state: "Uttar Pradesh" };
  const [near, far] = await server.admin.saveAll("schools", [
    { ...place, district: "Sitapur", udiseCode: "09240100101" },
    { ...place, district: "Hardoi", udiseCode: "09250100101" },
  ]);
  const rows = [
    rowOf("Meena", { UDISE: "9240100101" }),
    rowOf("Gopal", { School: "P.S. Ambarpur (Hardoi)" }),
    rowOf("Tara", { School: "PS Ambarpur" }),
    rowOf("Uma", { School: "PS Ambarpur", UDISE: "09999999999" }),
    rowOf("Lata"),
  ];
  const refusals = ["school ambiguous_name", "school school_mismatch", "school school_required"];
  expect(outcomes(await bringIn(rows, { schoolId: "" }, server.admin))).toEqual([
    "added",
    "added",
    ...refusals,
  ]);
  const namesAt = async ({ id }) =>
    rowsOf(await exported({ schoolId: id }, server.admin)).map(({ Name }) => Name);
  expect([await namesAt(near), await namesAt(far)]).toEqual([["Meena"], ["Gopal"]]);
});

test("sending a file again changes nothing, even after a child in it was renamed or deleted", async () => {
  await district.addGroup();
  await district.addBatch();
  const cells = { Group: "Sunflowers", Batch: "Digital basics", Literacy: "Word" };
  const rows = ["Meena", "Gopal", "Tara"].map((name) => rowOf(name, cells));
  await bringIn(rows);
  const named = (wanted) => district.coordinator.rows("students").find(({ name }) => name === wanted);
  await district.coordinator.pull();
  await district.teacher.edit("students", named("Gopal"), { name: "Shyam Lal" });
  await district.deleteStudent(named("Tara"));
  const before = await everything();
  expect(outcomes(await bringIn(rows))).toEqual(["unchanged", "unchanged", "unchanged"]);
  expect(await everything()).toEqual(before);
});

test("a child is found by name, birth date and school, or by ID, and an empty cell erases nothing", async () => {
  const [asha, ravi, gone] = await district.coordinator.saveAll(
    "students",
    ["Asha Verma", "Ravi", "Gone"].map((name) =>
      district.studentFields({ name, guardianPhone: "9000012345" }),
    ),
  );
  await district.deleteStudent(gone);
  const reply = await bringIn([
    { Name: "ASHA  VERMA", DOB: asha.dob, Class: 6, Phone: "", Guardian: "NA" },
    { ID: shortId(ravi.id).toUpperCase(), Name: "Ravi Kant", Status: "Dropped" },
    { ID: gone.id, Class: 7 },
    { ID: "0a1b2c3d", Class: 7 },
  ]);
  expect(outcomes(reply)).toEqual(["changed", "changed", "id student_deleted", "id unknown_id"]);
  expect(reply.rows.map(({ changed }) => changed)).toEqual([
    ["grade"],
    ["name", "status"],
    undefined,
    undefined,
  ]);
  const stored = await district.coordinator.synced("students");
  expect(stored).toContainEqual(expect.objectContaining({ ...asha, grade: 6 }));
  expect(stored).toContainEqual(expect.objectContaining({ ...ravi, name: "Ravi Kant", status: "dropped" }));
});

test("a short ID or a name that fits two children is refused", async () => {
  const ids = ["1", "2"].map((last) => `abcdef12-0000-4000-8000-00000000000${last}`);
  const [twin] = await district.coordinator.saveAll(
    "students",
    ids.map((id) => district.studentFields({ id })),
  );
  const rows = [{ ID: "abcdef12", Class: 6 }, rowOf(twin.name, { DOB: twin.dob })];
  expect(outcomes(await bringIn(rows))).toEqual(["id ambiguous_id", "name ambiguous_child"]);
});

test("a likely duplicate is shown, and added only when the importer says so", async () => {
  const [asha] = await district.addStudents(["Asha Verma"]);
  const rows = [rowOf("आशा वर्मा", { DOB: asha.dob }), rowOf("Pooja"), rowOf("Puja")];
  expect((await bringIn(rows)).rows.map(({ problems }) => problems)).toEqual([
    [{ column: "name", reason: "likely_duplicate", other: { name: "Asha Verma" } }],
    [],
    [{ column: "name", reason: "likely_duplicate", other: { name: "Pooja", line: 3 } }],
  ]);
  expect(outcomes(await bringIn(rows, { duplicates: "add" }))).toEqual(["added", "unchanged", "added"]);
});

test("children out of reach are never matched, shown or changed", async () => {
  const [asha] = await district.addStudents(["Asha Verma"]);
  const other = await createDistrict(server.admin);
  const outsider = await server.admin.invite("coordinator", [{ schoolId: other.school.id }]);
  const rows = [
    { ID: asha.id, Class: 9 },
    rowOf("Aasha Verma", { DOB: asha.dob }),
    rowOf(asha.name, { DOB: asha.dob }),
  ];
  const reply = await bringIn(rows, { duplicates: "add" }, outsider);
  expect(outcomes(reply)).toEqual(["id unknown_id", "school out_of_reach", "school out_of_reach"]);
  expect(outcomes(await bringIn(rows.slice(1, 2), {}, outsider))).toEqual(["school out_of_reach"]);
  expect(rowsOf(await exported({}, outsider))).toEqual([]);
  expect(await district.coordinator.synced("students")).toMatchObject([asha]);
});

test("raising the grades in an export changes only grades, and undoes nothing done since", async () => {
  const { coordinator, teacher, day, level } = district;
  const [first, second] = [await district.addGroup(), await district.addGroup({ name: "Roses" })];
  const students = await district.addStudents(["Asha", "Bilal", "Chanda", "Deepak"]);
  const [asha, bilal, chanda] = students;
  await district.addToGroup(first, students);
  const [, , enrolment] = await district.enrol(await district.addBatch(), students);
  const baseline = await teacher.save("assessments", {
    studentId: chanda.id,
    subject: "literacy",
    type: "baseline",
    levelId: level(2).id,
    assessedAt: day(-3),
  });
  const raised = rowsOf(await exported()).map((row) => ({ ...row, Grade: Number(row.Grade) + 1 }));

  const drop = { id: "drop", table: "students", op: "update", payload: { id: asha.id, status: "dropped" } };
  await teacher.push([{ ...drop, changed: ["status"] }]);
  await district.addToGroup(second, [bilal], { joinedAt: day() });
  await coordinator.attempt("assessments", baseline, "delete");
  await coordinator.attempt("enrolments", { ...enrolment, updatedAt: undefined }, "delete");
  const before = await everything();

  const { rows } = await bringIn(raised);
  expect(rows.map(({ changed, outdated }) => [changed, outdated])).toEqual(
    [["status"], ["group"], ["literacyLevel", "batch"], undefined].map((outdated) => [["grade"], outdated]),
  );
  expect(await everything()).toEqual({
    ...before,
    students: before.students.map((student) => ({ ...student, grade: 6, updatedAt: expect.any(String) })),
  });
  expect(await bringIn(raised)).toMatchObject({ unchanged: 4 });
});

test("a group in the file moves the child", async () => {
  const [first, second] = [await district.addGroup(), await district.addGroup({ name: "Roses" })];
  await district.addToGroup(first, await district.addStudents(1));
  const moved = rowsOf(await exported()).map((row) => ({ ...row, Group: "Roses" }));
  expect((await bringIn(moved)).rows[0].changed).toEqual(["group"]);
  const open = (await everything()).groupMembers.filter(({ leftAt }) => !leftAt);
  expect(open).toMatchObject([{ groupId: second.id, joinedAt: district.day() }]);
});

test("a send that is cut off halfway and repeated ends as one that was not", async () => {
  const rows = Array.from({ length: PIECE_ROWS + 20 }, (_, at) =>
    rowOf("Meena", {
      DOB: district.day(-3000 - (at % (PIECE_ROWS + 10))),
      Group: "Sunflowers",
      Literacy: "Word",
    }),
  );
  const endOf = async ({ coordinator, school, addGroup }, isCutOff) => {
    await addGroup();
    if (isCutOff) {
      const onProgress = ({ done }) => expect(done, "the server stops here").toBe(0);
      const options = {
        dryRun: false,
        consent: false,
        addDuplicates: false,
        schoolId: school.id,
        onProgress,
      };
      await expect(importStudents(server.context, coordinator.user, csvOf(rows), options)).rejects.toThrow(
        "stops here",
      );
      expect(await coordinator.synced("students")).toHaveLength(PIECE_ROWS);
    }
    await sendFile(coordinator, csvOf(rows), { schoolId: school.id });
    const children = rowsOf(await exported({}, coordinator)).map((row) => [
      row["Date of birth"],
      row.Group,
      row["Literacy level"],
    ]);
    return [children.sort(), Object.values<any>(await everything(coordinator)).map(({ length }) => length)];
  };
  const whole = await endOf(await createDistrict(server.admin), false);
  expect(whole[1]).toEqual([210, 210, 210, 0]);
  expect(await endOf(district, true)).toEqual(whole);
});

test("importing an export changes nothing", async () => {
  const parts = [
    "=",
    "+",
    "-",
    "@",
    "'",
    '"',
    ",",
    ";",
    " ",
    "#",
    "?",
    "1",
    "NA",
    "Total",
    "Name",
    "ज़",
    "Ali",
    "\u200d",
    "😀",
  ];
  const text = fc
    .array(fc.constantFrom(...parts), { minLength: 1, maxLength: 4 })
    .map((some) => some.join(""));
  const name = text.filter((typed) => /\p{L}/u.test(typed) && [...typed.trim()].length > 1);
  const label = text.filter((typed) => typed.trim() !== "");
  const child = fc.record({
    name,
    guardianName: name,
    gender: fc.constantFrom("f", "m", "other"),
    grade: fc.integer({ min: 1, max: 12 }),
    guardianPhone: fc.constantFrom(null, "9000012345", "0000012345"),
    status: fc.constantFrom("active", "dropped"),
  });
  const { coordinator, school, level, day } = district;
  await fc.assert(
    fc.asyncProperty(
      fc.array(child, { minLength: 4, maxLength: 8 }),
      fc.tuple(label, label, label, label),
      fc.constantFrom("en", "hi"),
      async (children, [schoolName, reading, sums, batchName], language) => {
        await server.admin.edit("schools", school, { name: schoolName });
        const students = await coordinator.saveAll("students", children.map(district.studentFields));
        await district.addToGroup(await district.addGroup({ name: reading }), students.slice(1));
        const numeracy = { subject: "numeracy", levelId: level(2, "numeracy").id };
        await district.addToGroup(await district.addGroup({ ...numeracy, name: sums }), students.slice(2));
        await district.enrol(await district.addBatch({ name: batchName }), students.slice(0, 3));
        await coordinator.saveAll(
          "assessments",
          ["baseline", "level"].map((type, at) => ({
            ...numeracy,
            type,
            studentId: students[at].id,
            assessedAt: day(-1),
          })),
        );
        const before = await everything();
        const { body } = await sendFile(coordinator, await exported({ language }));
        expect(body.rows.filter(({ action }) => action !== "unchanged")).toEqual([]);
        expect(body.unchanged).toBe(before.students.length);
        expect(await everything()).toEqual(before);
      },
    ),
    { seed: 13, numRuns: 15, endOnFailure: true },
  );
});

test("a name that today's rules would refuse blocks no other change", async () => {
  const [{ id }] = await district.addStudents(1);
  await server.db.execute(sql`update students set name = '12', dob = '2001-01-01' where id = ${id}`);
  const raised = rowsOf(await exported()).map((row) => ({ ...row, Grade: 9 }));
  expect((await bringIn(raised)).rows).toMatchObject([{ action: "changed", changed: ["grade"] }]);
});

test.each(ROLES)("a %s may import and export only as a coordinator or an admin", async (role) => {
  const scopes = ["director", "admin"].includes(role) ? [] : [{ schoolId: district.school.id }];
  const staff = await server.admin.invite(role, scopes);
  const isAllowed = role === "coordinator" || role === "admin";
  const replies = [
    await sendFile(staff, csvOf([rowOf("Meena")]), { schoolId: district.school.id }),
    await staff.request("GET", "/imports/progress"),
    await staff.request("GET", "/reports/students"),
  ];
  expect(replies.map(({ status }) => status)).toEqual(Array(3).fill(isAllowed ? 200 : 403));
  expect(await district.coordinator.synced("students")).toHaveLength(isAllowed ? 1 : 0);
});

test("a file that cannot be read is a 400, and one past the limit a 413", async () => {
  const answer = async (file, query?) => {
    const { status, body } = await sendFile(district.coordinator, file, query);
    return `${status} ${body.error}`;
  };
  expect(await answer(Buffer.alloc(0))).toBe("400 no_headings");
  expect(await answer(csvOf([rowOf("Meena")]), { schoolId: district.teacher.id })).toBe(
    "400 unknown_reference",
  );
  expect(await answer(Buffer.alloc(IMPORT_LIMITS.bytes + 1))).toBe("413 body_too_large");
});

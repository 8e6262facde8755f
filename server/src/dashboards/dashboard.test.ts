import {
  addDays,
  countMarks,
  isWithin,
  mondayOf,
  startOfStep,
  stepsOf,
  studentsWhoWent,
  toInstant,
} from "@field/core";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createDistrict, createRunningBatch } from "../../test/district";
import { startTestServer } from "../../test/server";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const read = (staff, query?) => staff.get("/dashboards", query);
const headline = ({ counts, attendance, progression }) => ({
  ...counts,
  marks: [attendance.present, attendance.absent, attendance.excused],
  moved: [progression.progressed, progression.regressed],
});

const countsIn =
  ({ levels }) =>
  (levelId) => {
    const { baseline = 0, now = 0 } = levels.find((count) => count.levelId === levelId) ?? {};
    return `${baseline}/${now}`;
  };

const assessment = (district, student, order, daysAgo, fields = {}) => ({
  studentId: student.id,
  subject: "literacy",
  type: "level",
  levelId: district.level(order).id,
  assessedAt: district.day(-daysAgo),
  ...fields,
});

test("an empty organisation has zeros, and a trend with no figure", async () => {
  const reply = await read(server.admin);
  expect(headline(reply)).toEqual({
    schools: 0,
    cohorts: 0,
    students: 0,
    activeTutors: 0,
    marks: [0, 0, 0],
    moved: [0, 0],
  });
  expect(reply.attendance.pct).toBeNull();
  expect(reply.trend.length).toBeGreaterThanOrEqual(4);
});

describe("two districts", () => {
  let north, south, pupils, trainees;

  beforeAll(async () => {
    north = await createDistrict(server.admin, ["In the school", "In the market"]);
    south = await createDistrict(server.admin);
    const { admin, coordinator, day } = north;
    await admin.edit("centers", north.centers[0], { schoolId: north.school.id });
    await admin.call("POST", "/admin/users", {
      email: "new@example.org",
      name: "Not signed in",
      role: "tutor",
      scopes: [{ schoolId: north.school.id }],
    });
    const [current] = await admin.saveAll("cohorts", [
      { programId: north.literacyProgramId, name: "This year", startDate: day(-100), endDate: day(100) },
      { programId: north.programId, name: "Last year", startDate: day(-400), endDate: day(-200) },
    ]);

    const mark = (district, place, student, status, daysAgo) =>
      district.coordinator.save("attendance", {
        ...place,
        studentId: student.id,
        status,
        date: day(-daysAgo),
      });

    pupils = await north.addStudents(3);
    await coordinator.edit("students", pupils[0], { cohortId: current.id });
    await coordinator.edit("students", pupils[2], { status: "dropped" });
    const group = await north.addGroup();
    await north.addToGroup(group, pupils.slice(0, 2));
    await mark(north, { groupId: group.id }, pupils[0], "present", 0);
    await mark(north, { groupId: group.id }, pupils[1], "excused", 0);
    await mark(north, { groupId: group.id }, pupils[0], "absent", 40);
    await coordinator.saveAll("assessments", [
      assessment(north, pupils[0], 1, 50, { type: "baseline" }),
      assessment(north, pupils[0], 2, 40),
      assessment(north, pupils[0], 3, 0),
      assessment(north, pupils[1], 3, 50, { type: "baseline" }),
      assessment(north, pupils[1], 2, 0),
    ]);

    trainees = await north.addStudents(2);
    const housed = await north.addBatch();
    const untaught = await north.addBatch({ centerId: north.centers[1].id, tutorIds: [] });
    await north.enrol(housed, [trainees[0], pupils[0]]);
    await north.enrol(untaught, [trainees[1]]);
    await mark(north, { batchId: housed.id }, trainees[0], "present", 0);
    await mark(north, { batchId: untaught.id }, trainees[1], "absent", 0);

    const [far] = await south.addStudents(1);
    const farGroup = await south.addGroup();
    await south.addToGroup(farGroup, [far]);
    await mark(south, { groupId: farGroup.id }, far, "present", 1);
    await south.coordinator.saveAll("assessments", [
      assessment(south, far, 1, 9, { type: "baseline" }),
      assessment(south, far, 2, 1),
    ]);
  });

  const figures = (schools, cohorts, students, activeTutors, marks, moved) => ({
    schools,
    cohorts,
    students,
    activeTutors,
    marks,
    moved,
  });

  test.each([
    ["head office sees everything", () => [server.admin], figures(2, 2, 6, 4, [3, 2, 1], [2, 1])],
    ["a coordinator sees their district", () => [north.coordinator], figures(1, 1, 5, 2, [2, 2, 1], [1, 1])],
    ["the other sees theirs", () => [south.coordinator], figures(1, 0, 1, 2, [1, 0, 0], [1, 0])],
    ["a school's tutor sees no batch", () => [north.teacher], figures(1, 1, 5, 1, [1, 1, 1], [1, 1])],
    ["a center's tutor sees their own batch", () => [north.tutor], figures(0, 1, 2, 1, [1, 0, 0], [1, 0])],
    [
      "literacy leaves out students who are only in batches",
      () => [server.admin, { program: "literacy_numeracy" }],
      figures(2, 1, 4, 2, [2, 1, 1], [2, 1]),
    ],
    [
      "skills counts enrolled students and batch marks",
      () => [server.admin, { program: "skills" }],
      figures(1, 1, 3, 2, [1, 1, 0], [0, 0]),
    ],
    [
      "a program's id does as its code",
      () => [server.admin, { program: north.programId.toUpperCase() }],
      figures(1, 1, 3, 2, [1, 1, 0], [0, 0]),
    ],
    [
      "a school brings its students' marks, wherever they were made",
      () => [server.admin, { school: north.school.id }],
      figures(1, 1, 5, 2, [2, 2, 1], [1, 1]),
    ],
    [
      "a school opens nothing more to its center's tutor",
      () => [north.tutor, { school: north.school.id }],
      figures(0, 1, 2, 1, [1, 0, 0], [1, 0]),
    ],
    [
      "filters combine",
      () => [server.admin, { school: south.school.id, program: "skills" }],
      figures(0, 0, 0, 0, [0, 0, 0], [0, 0]),
    ],
    [
      "a range includes both ends",
      () => [server.admin, { from: north.day(-40), to: north.day(-1) }],
      figures(2, 1, 6, 4, [1, 1, 0], [2, 0]),
    ],
    [
      "`from` works alone",
      () => [server.admin, { from: north.day() }],
      figures(2, 1, 6, 4, [2, 1, 1], [1, 1]),
    ],
    [
      "`to` works alone",
      () => [server.admin, { to: north.day(-200) }],
      figures(2, 1, 6, 4, [0, 0, 0], [0, 0]),
    ],
    [
      "blank filters do nothing",
      () => [server.admin, { program: "", school: "", from: "", to: " " }],
      figures(2, 2, 6, 4, [3, 2, 1], [2, 1]),
    ],
    [
      "a school out of reach shows nothing",
      () => [north.coordinator, { school: south.school.id }],
      figures(0, 0, 0, 0, [0, 0, 0], [0, 0]),
    ],
  ])("%s", async (_name, call, expected) => {
    const [staff, query] = call();
    expect(headline(await read(staff, query))).toEqual(expected);
  });

  test("a coordinator with no Scope sees nothing, and a volunteer is refused", async () => {
    expect(headline(await read(await server.admin.invite("coordinator")))).toEqual(
      figures(0, 0, 0, 0, [0, 0, 0], [0, 0]),
    );
    const volunteer = await server.admin.invite("volunteer", [{ schoolId: north.school.id }]);
    expect(await volunteer.request("GET", "/dashboards")).toMatchObject({
      status: 403,
      body: { error: "role_not_allowed" },
    });
    expect((await server.request("GET", "/dashboards")).status).toBe(401);
  });

  test("the trend runs from the first record to today, and keeps unmarked weeks", async () => {
    const { step, trend, attendance } = await read(north.teacher);
    expect([step, attendance.pct]).toEqual(["week", 50]);
    expect(trend[0]).toEqual({
      start: mondayOf(north.day(-40)),
      present: 0,
      absent: 1,
      excused: 0,
      progressed: 1,
      regressed: 0,
    });
    expect(trend[1]).toEqual({
      start: addDays(trend[0].start, 7),
      present: 0,
      absent: 0,
      excused: 0,
      progressed: 0,
      regressed: 0,
    });
    expect(trend.at(-1)).toEqual({
      start: mondayOf(north.day()),
      present: 1,
      absent: 0,
      excused: 1,
      progressed: 1,
      regressed: 1,
    });
  });

  test("the widest range is drawn by year, up to today", async () => {
    const { step, trend, attendance } = await read(server.admin, { from: "1900-01-01", to: "2199-12-31" });
    expect([step, trend.at(-1).start, attendance.present]).toEqual([
      "year",
      startOfStep(north.day(), "year"),
      3,
    ]);
  });

  test.each([
    [() => "from=2026-02-30", 400, { issues: [{ field: "from", reason: "invalid_date" }] }],
    [() => "from=2026-02-02&to=2026-02-01", 400, { issues: [{ field: "to", reason: "ends_before_start" }] }],
    [() => "school=1", 400, { issues: [{ field: "school" }] }],
    [() => "program=art", 404, { error: "unknown_program" }],
    [() => "program=%00", 400, { issues: [{ field: "program", reason: "invalid_characters" }] }],
    [() => "program=skills&program=skills", 400, { issues: [{ field: "program" }] }],
    [() => `program=${randomUUID()}`, 404, { error: "unknown_program" }],
    [() => `school=${randomUUID()}`, 404, { error: "unknown_school" }],
  ])("bad input %# names its cause", async (query, status, body) => {
    expect(await north.coordinator.request("GET", `/dashboards?${query()}`)).toMatchObject({ status, body });
  });

  test("children per level at baseline and now follow the filters", async () => {
    const byOrder = async (staff, query?) =>
      [1, 2, 3].map((order) => north.level(order).id).map(countsIn(await read(staff, query)));
    expect(await byOrder(server.admin)).toEqual(["2/0", "0/2", "1/1"]);
    expect(await byOrder(north.coordinator)).toEqual(["1/0", "0/1", "1/1"]);
    expect(await byOrder(server.admin, { school: south.school.id })).toEqual(["1/0", "0/1", "0/0"]);
    expect(await byOrder(north.coordinator, { to: north.day(-1) })).toEqual(["1/0", "0/1", "1/1"]);
    expect(await byOrder(north.coordinator, { from: north.day(-45), to: north.day(-1) })).toEqual([
      "1/0",
      "0/1",
      "0/0",
    ]);
    expect(await byOrder(server.admin, { program: "skills" })).toEqual(["0/0", "0/0", "0/0"]);
  });

  test("the CSV by school tells schools of one name apart, within reach and in either language", async () => {
    const lines = async (staff, query?) =>
      String(await staff.get("/dashboards/levels", query))
        .trim()
        .split("\r\n");
    const school = `Sitapur,GPS Khairabad,,${south.school.id}`;
    expect(await lines(south.coordinator)).toEqual([
      "District,School,UDISE code,School ID,Subject,Order,Level,Children at baseline,Children now,Assessed from,Assessed to",
      `${school},Literacy,1,Beginner,1,0,,`,
      `${school},Literacy,2,Letter,0,1,,`,
    ]);
    expect(await lines(server.admin, { language: "hi", to: north.day() })).toContain(
      `${school},पढ़ना-लिखना,2,अक्षर,0,1,,${north.day()}`,
    );
    expect(await lines(north.teacher, { school: south.school.id })).toHaveLength(1);
    const volunteer = await server.admin.invite("volunteer", [{ schoolId: north.school.id }]);
    expect((await volunteer.request("GET", "/dashboards/levels")).status).toBe(403);
    expect((await server.request("GET", "/dashboards/levels")).status).toBe(401);
    expect(
      (await server.admin.request("GET", "/dashboards/levels?from=2026-02-02&to=2026-02-01")).status,
    ).toBe(400);
  });

  test("deleting students and archiving a school move no figure", async () => {
    const views = () =>
      Promise.all(
        [server.admin, north.coordinator, north.tutor].flatMap((staff) =>
          [{}, { program: "skills" }, { program: "literacy_numeracy" }, { school: north.school.id }].map(
            (query) => read(staff, query),
          ),
        ),
      );
    const before = await views();
    for (const student of [...pupils, ...trainees]) await north.deleteStudent(student);
    await server.admin.edit("schools", north.school, { archived: true });
    expect((await north.coordinator.synced("students")).map(({ name }) => name)).toEqual([
      "",
      "",
      "",
      "",
      "",
    ]);
    expect(await views()).toEqual(before);
  });

  test("an unchanged dashboard is a 304, until a figure moves", async () => {
    const { headers } = await server.admin.request("GET", "/dashboards");
    const again = () =>
      server.admin.request("GET", "/dashboards", undefined, { "if-none-match": headers.etag });
    expect((await again()).status).toBe(304);
    await south.addStudents(1);
    expect((await again()).status).toBe(200);
  });
});

test("a school counts its own students' marks in a batch that they share with another's", async () => {
  const { coordinator, school, students, markOf } = await createRunningBatch(server.admin, 3);
  const other = await server.admin.save("schools", { name: "GIC", district: "Sitapur", state: "UP" });
  await coordinator.saveAll("attendance", [
    markOf(students[0]),
    markOf(students[1]),
    markOf(students[2], { status: "absent" }),
  ]);
  await server.db.execute(sql`update students set school_id = ${other.id} where id = ${students[2].id}`);
  expect(headline(await read(server.admin, { school: school.id }))).toMatchObject({
    students: 2,
    marks: [2, 0, 0],
  });
  expect(headline(await read(coordinator, { school: other.id }))).toMatchObject({
    students: 1,
    marks: [0, 1, 0],
  });
});

test("stored rows dated 1926 and 2199 count in the totals, and do not stretch the weeks", async () => {
  const district = await createRunningBatch(server.admin, 2);
  const { coordinator, students, markOf, day } = district;
  await coordinator.saveAll("attendance", [markOf(students[0], { date: day(-30) }), markOf(students[1])]);
  const [, stray] = await coordinator.saveAll("assessments", [
    assessment(district, students[0], 1, 9, { type: "baseline" }),
    assessment(district, students[0], 2, 0),
  ]);
  const weeks = ({ trend }) => trend.map(({ start }) => start);
  const before = await read(coordinator);
  // The API refuses these now, but older databases hold them.
  await server.db.execute(
    sql`update attendance set date = '1926-01-05' where student_id = ${students[1].id}`,
  );
  await server.db.execute(sql`update assessments set assessed_at = '2199-01-05' where id = ${stray.id}`);
  const after = await read(coordinator);
  expect([after.step, weeks(after), headline(after)]).toEqual(["week", weeks(before), headline(before)]);
});

test("steps follow a second baseline, an edit, a removal, a merge and a change of order", async () => {
  const district = await createDistrict(server.admin);
  const { admin, coordinator } = district;
  const program = await admin.save("programs", { code: "literacy_numeracy", name_en: "Pilot", name_hi: "" });
  const [low, high] = await admin.saveAll(
    "levels",
    [20, 21].map((order) => ({
      programId: program.id,
      subject: "literacy",
      order,
      label_en: `Step ${order}`,
      label_hi: "",
    })),
  );
  const [pupil, twin] = await district.addStudents(2);
  const save = (student, level, daysAgo, type = "level") =>
    coordinator.save("assessments", assessment(district, student, 1, daysAgo, { levelId: level.id, type }));
  const moved = async (query?) => headline(await read(coordinator, query)).moved;

  await save(pupil, high, 9, "baseline");
  const second = await save(pupil, low, 5, "baseline");
  expect(await moved()).toEqual([0, 1]);
  await admin.edit("levels", low, { order: 22 });
  expect(await moved()).toEqual([1, 0]);
  await coordinator.edit("assessments", second, { assessedAt: district.day(-10) });
  expect(await moved()).toEqual([0, 1]);
  await coordinator.attempt("assessments", { id: second.id }, "delete");
  expect(await moved()).toEqual([0, 0]);

  await save(twin, district.level(1), 20, "baseline");
  await save(twin, district.level(2), 15);
  await coordinator.call("POST", `/students/${twin.id}/merge`, { into: pupil.id });
  // She rose in both programs, and counts once in each and in all.
  for (const chosen of [program.id, district.literacyProgramId, "literacy_numeracy"])
    expect(await moved({ program: chosen })).toEqual([1, 0]);
  const counts = countsIn(await read(coordinator));
  expect([district.level(1).id, district.level(2).id, high.id].map(counts)).toEqual(["1/0", "0/0", "0/1"]);
});

test("every point and level count equals what core counts from the rows", async () => {
  const daysAgo = fc.oneof(fc.nat(3), fc.nat(400));
  const pupil = fc.nat(2);
  const taken = fc.record({
    pupil,
    daysAgo,
    subject: fc.constantFrom("literacy", "numeracy"),
    type: fc.constantFrom("baseline", "level", "level"),
    order: fc.integer({ min: 1, max: 5 }),
    // Few values, so that the order often falls to the id.
    savedAt: fc.nat(1),
  });
  const marked = fc.record({ pupil, daysAgo, status: fc.constantFrom("present", "absent", "excused") });
  const world = fc.tuple(
    fc.array(taken, { minLength: 20, maxLength: 60 }),
    fc.uniqueArray(marked, { minLength: 10, selector: (mark) => `${mark.pupil}/${mark.daysAgo}` }),
    fc.array(fc.tuple(daysAgo, daysAgo), { minLength: 4, maxLength: 4 }),
  );

  const property = fc.asyncProperty(world, async ([tests, days, ranges]) => {
    const district = await createDistrict(server.admin);
    const { coordinator, day } = district;
    const pupils = await district.addStudents(3);
    const group = await district.addGroup();
    await district.addToGroup(group, pupils, { joinedAt: day(-400) });
    const start = server.now() - 1000;
    await coordinator.saveAll(
      "assessments",
      tests.map(({ pupil, order, daysAgo, subject, type, savedAt }) =>
        assessment(district, pupils[pupil], order, daysAgo, {
          subject,
          type,
          levelId: district.level(order, subject).id,
          updatedAt: toInstant(start + savedAt),
        }),
      ),
    );
    const marks = await coordinator.saveAll(
      "attendance",
      days.map(({ pupil, daysAgo, status }) => ({
        groupId: group.id,
        studentId: pupils[pupil].id,
        date: day(-daysAgo),
        status,
      })),
    );
    const steps = stepsOf(await coordinator.synced("assessments"), coordinator.rows("levels"));
    const levelIds = coordinator.rows("levels").map(({ id }) => id);
    const expected = (range) => ({
      ...countMarks(marks.filter(({ date }) => isWithin(date, range))),
      progressed: studentsWhoWent("up", steps, range).size,
      regressed: studentsWhoWent("down", steps, range).size,
    });

    const expectedLevels = (range) => {
      const histories = pupils.flatMap(({ id }) =>
        ["literacy", "numeracy"].map((subject) =>
          steps.filter(({ assessment }) => assessment.studentId === id && assessment.subject === subject),
        ),
      );
      const ends = histories.flatMap((history) => {
        const last = history.findLast(({ assessment }) => isWithin(assessment.assessedAt, range));
        return last ? { baseline: history[0].level.id, now: last.level.id } : [];
      });
      const at = (end, id) => ends.filter((levels) => levels[end] === id).length;
      return levelIds.map((id) => `${at("baseline", id)}/${at("now", id)}`);
    };

    for (const ends of ranges) {
      const range = { from: day(-Math.max(...ends)), to: day(-Math.min(...ends)) };
      const reply = await read(server.admin, { ...range, school: district.school.id });
      expect({ ...reply.attendance, ...reply.progression }).toMatchObject(expected(range));
      expect(levelIds.map(countsIn(reply))).toEqual(expectedLevels(range));
      expect(await read(coordinator, range)).toMatchObject({
        levels: reply.levels,
        trend: reply.trend,
        progression: reply.progression,
      });
      reply.trend.forEach(({ start, ...point }, at) => {
        const next = reply.trend[at + 1];
        expect(point).toEqual(
          expected({ from: at === 0 ? range.from : start, to: next ? addDays(next.start, -1) : range.to }),
        );
      });
    }
  });
  await fc.assert(property, { seed: 12, numRuns: 10, endOnFailure: true });
});

import { startOfDay } from "@field/core";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createRunningBatch, IST } from "../../test/district";
import { startTestServer } from "../../test/server";

const PATH = "/engagement/slipping";
const STATUS = { P: "present", A: "absent", E: "excused" };

let server;
let now = startOfDay("2026-10-12", IST);
beforeAll(async () => void (server = await startTestServer({ context: { now: () => (now += 1) } })));
afterAll(() => server.close());

/** A student for each string, whose letters are their marks, one a day, ending yesterday. */
async function batchWith(...histories: string[]) {
  const district = await createRunningBatch(server.admin, histories.length);
  const { coordinator, students, markOf, day, programId, batch } = district;
  await coordinator.saveAll(
    "attendance",
    histories.flatMap((letters, seat) =>
      [...letters].map((letter, at) =>
        markOf(students[seat], { date: day(at - letters.length), status: STATUS[letter] }),
      ),
    ),
  );
  const list = (staff = coordinator, query = {}) => staff.get(PATH, { programId, ...query });
  return {
    ...district,
    list,
    /** Also holds the center's count to the list. */
    async names() {
      const [[center], listed] = [await coordinator.get("/engagement", { programId }), await list()];
      expect(center.slipping).toBe(listed.length);
      return listed.map(({ name }) => name);
    },
    followUp: (seat, offset, fields = {}) =>
      coordinator.save("followUps", {
        batchId: batch.id,
        studentId: students[seat].id,
        date: day(offset),
        outcome: "called",
        ...fields,
      }),
  };
}

test("lists those with no follow-up first, each with the latest, and lets go of one who comes back", async () => {
  const { coordinator, students, batch, markOf, day, list, names, followUp } = await batchWith(
    "PAAAA",
    "PAEAA",
    "AAAAA",
    "AAAPA",
  );
  await coordinator.edit("students", students[0], { guardianPhone: "00000 12345" });
  expect(await names()).toEqual(["Child 3", "Child 1", "Child 2"]);

  await followUp(0, -1, { outcome: "visited", note: "At her aunt's" });
  await followUp(0, -2, { outcome: "not_reached" });
  await followUp(2, 0);
  await followUp(1, -6);
  expect(await list()).toMatchObject([
    { name: "Child 2", absencesInARow: 3, followUp: null },
    {
      studentId: students[0].id,
      batchId: batch.id,
      centerId: batch.centerId,
      guardianName: "Kamla Verma",
      guardianPhone: "0000012345",
      absencesInARow: 4,
      lastPresentOn: day(-5),
      followUp: { outcome: "visited", note: "At her aunt's", date: day(-1), recordedBy: coordinator.id },
    },
    { name: "Child 3", lastPresentOn: null },
  ]);

  await coordinator.save("attendance", markOf(students[0]));
  expect(await names()).toEqual(["Child 2", "Child 3"]);
  await coordinator.attempt("attendance", markOf(students[0]), "delete");
  expect(await names()).toEqual(["Child 2", "Child 1", "Child 3"]);
});

test("a mark for a day ahead counts only from that day", async () => {
  const { coordinator, students, markOf, day, names } = await batchWith("AAA", "PAA");
  await coordinator.saveAll("attendance", [
    markOf(students[0], { date: day(1) }),
    markOf(students[1], { date: day(1), status: "absent" }),
  ]);
  expect(await names()).toEqual(["Child 1"]);
});

test("nobody slips once dropped or deleted, or in a batch that has ended, or at an archived center", async () => {
  const { coordinator, enrolments, students, batch, centers, day, names, deleteStudent } = await batchWith(
    "AAA",
    "AAA",
    "AAA",
  );
  await coordinator.edit("enrolments", enrolments[0], { completion: "dropped" });
  await deleteStudent(students[1]);
  expect(await names()).toEqual(["Child 3"]);
  await coordinator.edit("batches", batch, { endDate: day(-1) });
  expect(await names()).toEqual([]);
  await coordinator.edit("batches", batch, { endDate: day() });
  expect(await names()).toEqual(["Child 3"]);
  await server.admin.edit("centers", centers[0], { archived: true });
  expect(await names()).toEqual([]);
});

describe("who may ask", () => {
  let ours, theirs;
  beforeAll(async () => void ([ours, theirs] = [await batchWith("AAA"), await batchWith("AAA")]));
  const atOurCenter = (role) => server.admin.invite(role, [{ centerId: ours.batch.centerId }]);

  test.each([
    ["its tutor", () => ours.tutor, [true, false]],
    ["another tutor at its center", () => atOurCenter("tutor"), [false, false]],
    ["a tutor at its students' school", () => ours.teacher, [false, false]],
    ["its coordinator", () => ours.coordinator, [true, false]],
    ["a director", () => server.admin.invite("director"), [true, true]],
    ["an admin", () => server.admin, [true, true]],
  ])("%s sees our batch and theirs: %j", async (_, staff, expected) => {
    const listed = await ours.list(await staff());
    expect([ours, theirs].map(({ batch }) => listed.some(({ batchId }) => batchId === batch.id))).toEqual(
      expected,
    );
  });

  test("a volunteer, a stranger and another district's coordinator are refused", async () => {
    await expect(ours.list(await atOurCenter("volunteer"))).rejects.toThrow(/403.*role_not_allowed/);
    await expect(ours.list(theirs.coordinator, { centerId: ours.batch.centerId })).rejects.toThrow(
      /403.*out_of_reach/,
    );
    expect((await server.request("GET", `${PATH}?programId=${ours.programId}`)).status).toBe(401);
  });

  test("a center or a class narrows the list", async () => {
    for (const query of [{ centerId: ours.batch.centerId }, { classId: ours.batch.classId }])
      expect(await ours.list(server.admin, query)).toMatchObject([{ batchId: ours.batch.id }]);
  });

  test.each([
    [{ programId: "" }, /400.*programId.*required/],
    [{ centerId: "Rampur" }, /400.*centerId.*invalid/],
    [{ programId: randomUUID() }, /404.*unknown_program/],
    [{ classId: randomUUID() }, /404.*unknown_class/],
    [{ centerId: randomUUID() }, /404.*unknown_center/],
  ])("bad request %# names its cause", async (query, error) => {
    await expect(ours.list(server.admin, query)).rejects.toThrow(error);
  });
});

import { describe, expect, test } from "vitest";
import { day, group, levels, member, student, TODAY } from "../../test/literacy";
import {
  activeGroups,
  canServeAs,
  groupSizes,
  isDueToMoveTo,
  isSuggestedFor,
  membershipsToJoin,
  seesGroupReport,
} from "./groups";

const groups = [group("old"), group("new"), group("sums", { subject: "numeracy" })];
const join = (memberships, on = TODAY) => membershipsToJoin(groups[1], ["asha"], { groups, memberships }, on);
const joined = (joinedAt) => [{ groupId: "new", studentId: "asha", joinedAt, leftAt: null }];

describe("joining a group", () => {
  test("ends the student's other group of that subject on that day, and nothing else", () => {
    const known = [member("old", "asha"), member("sums", "asha"), member("old", "ravi")];
    expect(join(known, day(-3))).toEqual({
      ended: [{ ...known[0], leftAt: day(-3) }],
      begun: joined(day(-3)),
    });
  });

  test("changes nothing for a member, and takes back one who left", () => {
    expect(join([member("new", "asha")])).toEqual({ ended: [], begun: [] });
    expect(join([member("new", "asha", { leftAt: day(-5) })])).toEqual({ ended: [], begun: joined(TODAY) });
  });

  test("is never dated before the student's last move", () => {
    expect(join([member("old", "asha", { joinedAt: day(-2) })], day(-9))).toMatchObject({
      ended: [{ leftAt: day(-2) }],
      begun: joined(day(-2)),
    });
    expect(join([member("old", "asha", { leftAt: day(-4) })], day(-9)).begun).toEqual(joined(day(-4)));
  });
});

test("Regroup wants the group's level in a group of another, so it never empties a parallel group", () => {
  const isDue = (level, current) =>
    isDueToMoveTo(group("new", { levelId: "literacy2" }), {
      student: student("asha"),
      level,
      group: current,
    });
  expect(isDue(levels[1], group("old"))).toBe(true);
  expect(isDue(levels[0], group("old"))).toBe(false);
  expect(isDue(levels[1], group("parallel", { levelId: "literacy2" }))).toBe(false);
  expect(isDue(levels[1], null)).toBe(false);
});

test.each([
  [{}, true],
  [{ role: "coordinator" }, true],
  [{ role: "volunteer" }, false],
  [{ status: "disabled" }, false],
  [{ scopes: [{ schoolId: "other" }] }, false],
])("a tutor with %j still teaches the group: %s", (change, teaches) => {
  const tutor: any = { role: "tutor", status: "active", scopes: [{ schoolId: "school" }], ...change };
  expect(canServeAs("tutor", tutor, "school")).toBe(teaches);
});

test("a group's size leaves out those who left, dropped out or were deleted", () => {
  const students = [
    student("a"),
    student("b"),
    student("c", { status: "dropped" }),
    student("d", { status: "deleted" }),
  ];
  const memberships = [
    member("old", "a"),
    member("old", "b", { leftAt: TODAY }),
    member("old", "c"),
    member("old", "d"),
  ];
  expect(groupSizes(memberships, students)).toEqual(new Map([["old", 1]]));
});

test("Suggest wants the group's level and no active group in its subject", () => {
  const placed = activeGroups(
    "literacy",
    [...groups, group("closed", { archived: true })],
    [
      member("old", "grouped"),
      member("old", "left", { leftAt: TODAY }),
      member("sums", "sums"),
      member("closed", "closed"),
    ],
  );
  const levelOf = {
    grouped: levels[0],
    left: levels[0],
    sums: levels[0],
    closed: levels[0],
    higher: levels[1],
    unassessed: null,
  };
  const suggested = Object.keys(levelOf).filter((id) =>
    isSuggestedFor(groups[1], { student: student(id), level: levelOf[id], group: placed.get(id) ?? null }),
  );
  expect(suggested).toEqual(["left", "sums", "closed"]);
});

test.each([
  ["tutor", "me", true],
  ["tutor", "other", false],
  ["volunteer", "me", false],
  ["coordinator", "other", true],
  ["director", "other", true],
  ["admin", "other", true],
] as const)("a %s sees the report of a group taught by %s: %s", (role, tutorId, sees) => {
  expect(seesGroupReport({ id: "me", role }, group("g", { tutorId }))).toBe(sees);
});

import { describe, expect, test } from "vitest";
import { day, group, levels, member, student, TODAY } from "../../test/literacy";
import { activeGroups, groupSizes, isSuggestedFor, membershipsToJoin, seesGroupReport } from "./groups";

const groups = [group("old"), group("new"), group("sums", { subject: "numeracy" })];
const join = (memberships) => membershipsToJoin(groups[1], ["asha"], { groups, memberships }, TODAY);

describe("joining a group", () => {
  test("ends the student's other group of that subject, and nothing else", () => {
    const held = [member("old", "asha"), member("sums", "asha"), member("old", "ravi")];
    expect(join(held)).toEqual([
      { ...held[0], leftAt: TODAY },
      { groupId: "new", studentId: "asha", joinedAt: TODAY, leftAt: null },
    ]);
  });

  test("changes nothing for a member, and takes back one who left", () => {
    expect(join([member("new", "asha")])).toEqual([]);
    expect(join([member("new", "asha", { leftAt: day(-5) })])).toEqual([
      { groupId: "new", studentId: "asha", joinedAt: TODAY, leftAt: null },
    ]);
  });

  test("never ends a membership before it began", () => {
    expect(join([member("old", "asha", { joinedAt: day(1) })])[0].leftAt).toBe(day(1));
  });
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

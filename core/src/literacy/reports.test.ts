import { expect, test } from "vitest";
import { assessed, day, group, levels, marks, member, student, TODAY } from "../../test/literacy";
import { attendancePct } from "../formulas";
import { rosterOn } from "../roster";
import { membershipsToJoin } from "./groups";
import { groupReport, studentReport } from "./reports";

const students = ["asha", "mina", "ravi", "zoya"].map((id) => student(id));
const groupMembers = students.map(({ id }) => member("old", id, { joinedAt: "2026-01-01" }));
const groups = [group("old"), group("new"), group("sums", { subject: "numeracy" })];
const reportOf = (rows, groupId = "old") =>
  groupReport(
    group(groupId),
    { students, groups, groupMembers, levels, assessments: [], attendance: [], cohorts: [], ...rows },
    TODAY,
  );

function afterMoving(studentIds: string[], memberships: any[]): any[] {
  const { ended, begun } = membershipsToJoin(groups[1], studentIds, { groups, memberships }, TODAY);
  const stay = memberships.filter(({ studentId }) => !studentIds.includes(studentId));
  return [...stay, ...ended, ...begun.map((row) => member("new", row.studentId, row))];
}

test("a student's attendance covers today and the 29 days before, without excused days", () => {
  const attendance = [-30, -29, -2, -1, 0, 1].map((offset, at): any => ({
    date: day(offset),
    status: ["absent", "present", "present", "excused", "absent", "absent"][at],
  }));
  expect(studentReport({ attendance, assessments: [], levels, groups }, TODAY).attendance).toEqual({
    range: { from: "2026-09-21", to: TODAY },
    counts: { present: 2, absent: 1, excused: 1 },
  });
});

test("on the day of a move, two groups of one subject make one day, and the other subject another", () => {
  const counts = (alsoToday) => {
    const attendance = [...marks("asha", "appp"), { ...marks("asha", "p")[0], ...alsoToday }];
    return studentReport({ attendance, assessments: [], levels, groups }, TODAY).attendance.counts;
  };
  expect(attendancePct(counts({ groupId: "new" }))).toBe(75);
  expect(attendancePct(counts({ groupId: "new", status: "absent" }))).toBe(75);
  expect(attendancePct(counts({ groupId: "sums" }))).toBe(80);
});

test("a student's timelines run oldest first by subject, and the list newest first", () => {
  const assessments = [
    assessed("asha", 2, day(-1)),
    assessed("asha", 3, day(-5), { subject: "numeracy" }),
    assessed("asha", 1, day(-9)),
  ];
  const report = studentReport({ attendance: [], assessments, levels, groups }, TODAY);
  const ids = (steps) => steps.map(({ level }) => level.id);
  expect(report.timelines.map(({ steps }) => ids(steps))).toEqual([
    ["literacy1", "literacy2"],
    ["numeracy3"],
  ]);
  expect(ids(report.assessments)).toEqual(["literacy2", "numeracy3", "literacy1"]);
});

test("a group's average is pooled over marks, not a mean of its students", () => {
  const attendance = [...marks("asha", "ppppppppp"), ...marks("ravi", "ae")];
  expect(attendancePct(reportOf({ attendance }).attendance.counts)).toBe(90);
});

test("progressed counts each child once, for a step up in the subject this term, while in the group", () => {
  const assessments = [
    ...[1, 2, 3, 2].map((order, at) => assessed("asha", order, day(at - 9))),
    assessed("mina", 1, "2026-03-01"),
    assessed("mina", 2, "2026-03-31"),
    assessed("ravi", 1, "2026-03-01"),
    assessed("ravi", 3, "2026-04-01"),
    ...[1, 2].map((order) => assessed("zoya", order, day(-5 + order), { subject: "numeracy" })),
    ...[1, 2].map((order) => assessed("left", order, day(-5 + order))),
  ];
  const report = reportOf({
    assessments,
    students: [...students, student("left")],
    groupMembers: [...groupMembers, member("old", "left", { leftAt: day(-4) })],
  });
  expect(report).toMatchObject({ taught: 5, progressed: 2, regressed: 1, notAssessed: 1 });
  expect(report.distribution.map(({ count }) => count)).toEqual([0, 2, 1]);
});

test.each([day(-100), TODAY])(
  "those who rose and were moved up count for the group that they joined on %s",
  (joinedAt) => {
    const thirty = Array.from({ length: 30 }, (_, at) => student(`child ${at}`));
    const ids = thirty.map(({ id }) => id);
    const rows = {
      students: thirty,
      assessments: ids.flatMap((id, at) => [
        assessed(id, 1, day(-100)),
        assessed(id, at < 20 ? 2 : 1, TODAY),
      ]),
      groupMembers: afterMoving(
        ids.slice(0, 20),
        ids.map((id) => member("old", id, { joinedAt })),
      ),
    };
    expect(reportOf(rows)).toMatchObject({ progressed: 20, taught: 30, members: { length: 10 } });
    expect(reportOf(rows, "new")).toMatchObject({ progressed: 0, taught: 20, members: { length: 20 } });
  },
);

test("a group that a child was put in by mistake, or dropped out of last term, does not count them", () => {
  const rows = {
    students: [
      student("asha"),
      student("mina", { status: "dropped", updatedAt: "2026-03-01T00:00:00.000Z" }),
    ],
    assessments: [
      assessed("asha", 1, day(-9)),
      assessed("asha", 2, TODAY, { createdAt: `${TODAY}T10:00:00.000Z` }),
    ],
    groupMembers: afterMoving(
      ["asha"],
      [member("old", "asha", { joinedAt: TODAY }), member("old", "mina", { joinedAt: "2026-01-01" })],
    ),
  };
  expect(reportOf(rows)).toMatchObject({ progressed: 0, taught: 0 });
  expect(reportOf(rows, "new")).toMatchObject({ progressed: 1, taught: 1 });
});

test("members come lowest attendance first, and three absences in a row is slipping", () => {
  const attendance = [...marks("asha", "pppppaaa"), ...marks("mina", "pp"), ...marks("ravi", "aaap")];
  const lines = reportOf({ attendance }).members.map((line) => [
    line.student.id,
    line.attendancePct,
    line.slipping,
  ]);
  expect(lines).toEqual([
    ["ravi", 25, false],
    ["asha", 62.5, true],
    ["mina", 100, false],
    ["zoya", null, false],
  ]);
});

test("a student who moves group leaves the old group's past figures and rosters unchanged", () => {
  const attendance = [...marks("asha", "ppppppppaa"), ...marks("ravi", "pa")];
  const afterMove = afterMoving(["asha"], groupMembers).filter(({ groupId }) => groupId === "old");

  const after = reportOf({ attendance, groupMembers: afterMove });
  expect(after.attendance.counts).toEqual({ present: 9, absent: 3, excused: 0 });
  expect(after.attendance).toEqual(reportOf({ attendance }).attendance);
  expect(after.members.map((line) => line.student.id)).toEqual(["ravi", "mina", "zoya"]);
  const roster = (date, members) => rosterOn(date, { students, members, enrolments: [], marks: attendance });
  for (const date of [day(-20), day(-1), TODAY])
    expect(roster(date, afterMove)).toEqual(roster(date, groupMembers));
});

import { expect, test } from "vitest";
import { assessed, day, group, levels, marks, member, student, TODAY } from "../../test/literacy";
import { attendancePct } from "../formulas";
import { rosterOn } from "../roster";
import { membershipsToJoin } from "./groups";
import { groupReport, studentReport } from "./reports";

const students = ["asha", "mina", "ravi", "zoya"].map((id) => student(id));
const groupMembers = students.map(({ id }) => member("old", id));
const reportOf = (rows) =>
  groupReport(
    group("old"),
    { students, groupMembers, levels, assessments: [], attendance: [], cohorts: [], ...rows },
    TODAY,
  );

test("a student's attendance covers today and the 29 days before, without excused days", () => {
  const attendance = [-30, -29, -2, -1, 0, 1].map((offset, at): any => ({
    date: day(offset),
    status: ["absent", "present", "present", "excused", "absent", "absent"][at],
  }));
  expect(studentReport({ attendance, assessments: [], levels }, TODAY).attendance).toEqual({
    range: { from: "2026-09-21", to: TODAY },
    counts: { present: 2, absent: 1, excused: 1 },
  });
});

test("a student's timelines run oldest first by subject, and the list newest first", () => {
  const assessments = [
    assessed("asha", 2, day(-1)),
    assessed("asha", 3, day(-5), { subject: "numeracy" }),
    assessed("asha", 1, day(-9)),
  ];
  const report = studentReport({ attendance: [], assessments, levels }, TODAY);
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

test("progressed counts each current member once, for a step up in the subject this term", () => {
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
    groupMembers: [...groupMembers, member("old", "left", { leftAt: day(-1) })],
  });
  expect(report).toMatchObject({ progressed: 2, regressed: 1, notAssessed: 1 });
  expect(report.distribution.map(({ count }) => count)).toEqual([0, 2, 1]);
});

test("a student who moves group leaves the old group's past figures and rosters unchanged", () => {
  const attendance = [...marks("asha", "ppppppppaa"), ...marks("ravi", "pa")];
  const groups = [group("old"), group("new")];
  const [closed] = membershipsToJoin(groups[1], ["asha"], { groups, memberships: groupMembers }, TODAY);
  const afterMove: any[] = [closed, ...groupMembers.slice(1)];

  const after = reportOf({ attendance, groupMembers: afterMove });
  expect(after.attendance.counts).toEqual({ present: 9, absent: 3, excused: 0 });
  expect(after.attendance).toEqual(reportOf({ attendance }).attendance);
  expect(after.members.map((line) => line.student.id)).toEqual(["mina", "ravi", "zoya"]);
  const roster = (date, members) => rosterOn(date, { students, members, enrolments: [], marks: attendance });
  for (const date of [day(-20), day(-1), TODAY])
    expect(roster(date, afterMove)).toEqual(roster(date, groupMembers));
});

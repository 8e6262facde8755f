import { describe, expect, it } from "vitest";
import { addDays, daysOf } from "./dates";
import { countMarks } from "./formulas";
import { joiningDay, rosterOn, tallyOf, unsavedChoices, withChoices } from "./roster";

const DAY = "2026-10-12";
const student = (id, fields = {}) => ({ id, name: id, status: "active", ...fields });
const member = (studentId, fields = {}) => ({ studentId, joinedAt: "2026-09-01", leftAt: null, ...fields });
const enrolment = (studentId, fields = {}) => ({
  studentId,
  completion: "in_progress",
  breaks: [],
  enrolledOn: "2026-09-01",
  endedOn: null,
  ...fields,
});
const mark = (studentId, status, fields = {}) => ({
  studentId,
  status,
  date: DAY,
  updatedAt: "2026-10-12T05:00:00.000Z",
  ...fields,
});
const roster = (rows, day = DAY) => rosterOn(day, { members: [], enrolments: [], marks: [], ...rows });
const listed = (rows, day?) => roster(rows, day).map((line) => [line.student.id, line.status]);

describe("a roster", () => {
  it("starts unmarked, and another day's mark does not fill it", () => {
    const rows = {
      students: [student("asha")],
      members: [member("asha")],
      marks: [mark("asha", "present", { date: addDays(DAY, -1) })],
    };
    expect(listed(rows)).toEqual([["asha", null]]);
    expect(tallyOf(roster(rows))).toEqual({ present: 0, absent: 0, excused: 0, unmarked: 1 });
  });

  it.each([
    ["joins that day", { joinedAt: DAY }, true],
    ["joins the next day", { joinedAt: addDays(DAY, 1) }, false],
    ["leaves the next day", { leftAt: addDays(DAY, 1) }, true],
    ["leaves that day", { leftAt: DAY }, false],
  ])("of a group, for a student who %s", (_, dates, isListed) => {
    expect(roster({ students: [student("asha")], members: [member("asha", dates)] })).toHaveLength(
      Number(isListed),
    );
  });

  it.each([
    ["enrols that day", { enrolledOn: DAY }, true],
    ["enrols the next day", { enrolledOn: addDays(DAY, 1) }, false],
    ["completes that day", { completion: "completed", endedOn: DAY }, true],
    ["completed the day before", { completion: "completed", endedOn: addDays(DAY, -1) }, false],
    ["drops out the next day", { completion: "dropped", endedOn: addDays(DAY, 1) }, true],
    ["drops out that day", { completion: "dropped", endedOn: DAY }, false],
  ])("of a batch, for a student who %s", (_, fields, isListed) => {
    expect(roster({ students: [student("asha")], enrolments: [enrolment("asha", fields)] })).toHaveLength(
      Number(isListed),
    );
  });

  it("keeps the old group's past rosters and figures when a student moves", () => {
    const days = daysOf({ from: addDays(DAY, -10), to: addDays(DAY, -1) });
    const marks = days.map((date, at) => mark("asha", at < 7 ? "present" : "absent", { date }));
    const before = {
      students: [student("asha"), student("bina")],
      members: [member("asha"), member("bina")],
      marks,
    };
    const after = { ...before, members: [member("asha", { leftAt: DAY }), member("bina")] };
    const past = (rows) => days.map((day) => roster(rows, day));
    expect(past(after)).toEqual(past(before));
    expect(
      countMarks(
        past(after)
          .flat()
          .filter(({ status }) => status),
      ),
    ).toEqual({ present: 7, absent: 3, excused: 0 });
    expect(listed(after)).toEqual([["bina", null]]);
  });

  it("keeps someone who was marked before they left that day", () => {
    const rows = {
      students: [student("asha")],
      members: [member("asha", { leftAt: DAY })],
      marks: [mark("asha", "absent")],
    };
    expect(listed(rows)).toEqual([["asha", "absent"]]);
  });

  it("lists once someone who left and came back that day", () => {
    const members = [member("asha", { leftAt: DAY }), member("asha", { joinedAt: DAY })];
    expect(listed({ students: [student("asha")], members })).toEqual([["asha", null]]);
  });

  it("leaves out a deleted student, even a marked one", () => {
    const students = [student("asha", { status: "deleted", name: "" })];
    expect(roster({ students, enrolments: [enrolment("asha")], marks: [mark("asha", "present")] })).toEqual(
      [],
    );
  });

  it("lists a child who has left school in their batch, and in their group only where marked", () => {
    const students = [student("asha", { status: "dropped" })];
    expect(roster({ students, enrolments: [enrolment("asha")] })).toHaveLength(1);
    expect(roster({ students, members: [member("asha")] })).toHaveLength(0);
    expect(roster({ students, members: [member("asha")], marks: [mark("asha", "present")] })).toHaveLength(1);
  });

  it("takes the newer of two copies of a mark, in either order", () => {
    const marks = [
      mark("asha", "present", { updatedAt: "2026-10-12T06:00:00.000Z" }),
      mark("asha", "absent"),
    ];
    for (const order of [marks, [...marks].reverse()]) {
      expect(listed({ students: [student("asha")], marks: order })).toEqual([["asha", "present"]]);
    }
  });

  it("goes by name, and points out namesakes however they are spelt", () => {
    const names = ["ज़ोया", "Pooja Rani", "pooja", "Amit", "जोया", "Pooja"];
    const students = names.map((name, at) => student(`id${at}`, { name }));
    const lines = roster({ students, members: students.map(({ id }) => member(id)) });
    expect(lines.map((line) => [line.student.name, line.hasNamesake])).toEqual([
      ["Amit", false],
      ["pooja", true],
      ["Pooja", true],
      ["Pooja Rani", false],
      ["ज़ोया", true],
      ["जोया", true],
    ]);
  });
});

describe("choices on a roll", () => {
  const ids = ["asha", "bina", "chand"];
  const lines = roster({
    students: ids.map((id) => student(id)),
    members: ids.map((id) => member(id)),
    marks: [mark("asha", "present"), mark("bina", "present")],
  });
  const choices = { asha: "present", bina: null, chand: "excused", downloading: "absent" } as const;

  it("stay unsaved until the roster shows them", () => {
    expect(unsavedChoices(lines, choices)).toEqual({ bina: null, chand: "excused", downloading: "absent" });
  });

  it("count in the tally, where a mark taken back is unmarked", () => {
    expect(tallyOf(withChoices(lines, choices))).toEqual({ present: 1, absent: 0, excused: 1, unmarked: 1 });
  });
});

it("offers today as the joining day only while the batch runs", () => {
  const batch = { startDate: "2026-10-01", endDate: "2026-10-31" };
  expect(["2026-09-30", DAY, "2026-11-01"].map((today) => joiningDay(batch, today))).toEqual([
    "2026-10-01",
    DAY,
    "2026-10-01",
  ]);
});

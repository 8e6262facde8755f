import { expect, test } from "vitest";
import { TODAY } from "../../test/engagement";
import { addDays } from "../dates";
import { studentsOfBatch } from "./students";

const STATUS = { P: "present", A: "absent", E: "excused" };

/** Each student's letters are their marks, one a day, ending today. */
function linesOf(roll: Record<string, any>[], { range = null, endDate = "2026-12-15" } = {}) {
  const rows = {
    students: roll.map(({ name = "Asha", status = "active" }) => ({ id: name, name, status })),
    enrolments: roll.map(
      ({ name = "Asha", completion = "in_progress", enrolledOn = "2026-08-01", endedOn, breaks = [] }) => ({
        studentId: name,
        completion,
        enrolledOn,
        endedOn,
        breaks,
      }),
    ),
    marks: roll.flatMap(({ name = "Asha", letters }) =>
      [...letters].map((letter, at) => ({
        studentId: name,
        date: addDays(TODAY, at + 1 - letters.length),
        status: STATUS[letter],
      })),
    ),
  };
  return studentsOfBatch(rows as any, { endDate }, range, TODAY);
}

test.each([
  ["PAA", 2, false],
  ["PAAA", 3, true],
  ["AAAP", 0, false],
  ["PAEAAE", 3, true],
  ["PAEEE", 1, false],
  ["AAAA", 4, true],
  [`A${"E".repeat(42)}AA`, 3, true],
  [`A${"E".repeat(43)}AA`, 2, false],
])("%s is %i absences in a row", (letters, absencesInARow, slipping) => {
  expect(linesOf([{ letters }])[0]).toMatchObject({ absencesInARow, slipping });
});

test("only a student who is still expected can be slipping away", () => {
  const slipping = (student, options?) => linesOf([{ letters: "AAA", ...student }], options)[0].slipping;
  expect(
    [{ completion: "dropped" }, { completion: "completed" }, { status: "deleted" }].map((gone) =>
      slipping(gone),
    ),
  ).toEqual([false, false, false]);
  expect([TODAY, "2026-10-11"].map((endDate) => slipping({}, { endDate }))).toEqual([true, false]);
});

test("figures follow the period, while the run of absences is today's", () => {
  const range = { from: "2026-10-06", to: "2026-10-09" };
  const lines = linesOf(
    [{ letters: "APEAPAAA" }, { name: "Latecomer", letters: "", enrolledOn: "2026-10-10" }],
    { range },
  );
  expect(lines).toMatchObject([
    { present: 2, absent: 1, excused: 1, attendancePct: 66.7, slipping: true, lastPresentOn: "2026-10-09" },
  ]);
});

test("lowest attendance comes first, then no figure, then those who dropped", () => {
  const lines = linesOf([
    { name: "Dropped", letters: "A", completion: "dropped" },
    { name: "New", letters: "" },
    { name: "Regular", letters: "PP" },
    { name: "Seldom", letters: "AP" },
  ]);
  expect(lines.map(({ student }) => student.name)).toEqual(["Seldom", "Regular", "New", "Dropped"]);
});

test("a status is shown as it stood on the period's last day", () => {
  const student = { letters: "P", completion: "completed", endedOn: "2026-10-01" };
  const statusOn = (to) => linesOf([student], { range: { from: "2026-07-01", to } })[0].completion;
  expect(["2026-09-30", "2026-10-01"].map(statusOn)).toEqual(["in_progress", "completed"]);
});

test("a student who came back was dropped meanwhile, and starts afresh", () => {
  const student = { letters: "AAAEEEAA", breaks: [{ droppedOn: "2026-10-08", returnedOn: "2026-10-11" }] };
  const statusOn = (to) => linesOf([student], { range: { from: "2026-07-01", to } })[0].completion;
  expect(["2026-10-07", "2026-10-08", "2026-10-10", "2026-10-11"].map(statusOn)).toEqual([
    "in_progress",
    "dropped",
    "dropped",
    "in_progress",
  ]);
  expect(linesOf([student])[0]).toMatchObject({ absencesInARow: 2, slipping: false });
});

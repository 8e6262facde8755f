import { expect, test } from "vitest";
import { dayAt, firstHeldDay, lastDays, mondayOf, startOfDay } from "./dates";
import { ageFault, enrolmentDates, isClassDay, markDateFault } from "./rules";

test("a quarter past midnight in India is already the next day", () => {
  expect(dayAt(Date.parse("2026-10-05T18:45:00Z"), 330)).toBe("2026-10-06");
  expect(startOfDay("2026-10-06", 330)).toBe(Date.parse("2026-10-05T18:30:00Z"));
});

test("ranges include both ends, and weeks start on Monday", () => {
  expect(lastDays("2028-03-01", 30)).toEqual({ from: "2028-02-01", to: "2028-03-01" });
  expect(firstHeldDay("2027-02-14")).toBe("2027-01-01");
  expect(["2027-01-03", "2027-01-04"].map(mondayOf)).toEqual(["2026-12-28", "2027-01-04"]);
});

test.each([
  ["2024-01-07", "age_range"],
  ["2024-01-06", null],
  ["2008-01-07", null],
  ["2008-01-06", "age_range"],
  ["2031-01-01", "age_range"],
])("on 6 January 2027, a birth on %s gives %s", (dob, fault) =>
  expect(ageFault(dob, "2027-01-06")).toBe(fault),
);

test.each([
  ["tutor", "2027-01-10", null],
  ["tutor", "2027-01-11", "date_in_future"],
  ["volunteer", "2027-01-03", null],
  ["volunteer", "2027-01-02", "date_too_old"],
  ["coordinator", "2025-01-01", null],
  ["coordinator", "2027-02-01", null],
])("on 10 January, a %s marking %s gives %s", (role, date, fault) => {
  expect(markDateFault(role, date, "2027-01-10")).toBe(fault);
});

const batch = { startDate: "2027-01-04", endDate: "2027-03-31", weekdays: [1, 3] };

test("a class day is one of the batch's weekdays while it runs", () => {
  const days = ["2026-12-30", "2027-01-04", "2027-01-05", "2027-03-31", "2027-04-05"];
  expect(days.map((day) => isClassDay(batch, day))).toEqual([false, true, false, true, false]);
});

test("an enrolment ends on the day its status was saved, or with its batch", () => {
  const blank = { enrolledOn: null, endedOn: null };
  const ended = (completion, savedOn, held?) =>
    enrolmentDates({ ...blank, completion }, batch, savedOn, held).endedOn;
  expect(ended("dropped", "2027-02-01")).toBe("2027-02-01");
  expect(ended("completed", "2027-05-01")).toBe("2027-03-31");
  expect(ended("dropped", "2026-12-01")).toBe("2027-01-04");
  const held = { completion: "dropped", enrolledOn: "2027-01-10", endedOn: "2027-01-20", breaks: [] };
  expect(ended("dropped", "2027-02-01", held)).toBe("2027-01-20");
  expect(ended("completed", "2027-02-01", held)).toBe("2027-02-01");
  expect(ended("in_progress", "2027-02-01", held)).toBeNull();
});

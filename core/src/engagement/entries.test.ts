import { describe, expect, test } from "vitest";
import { centerOf, TODAY, tutor } from "../../test/engagement";
import { attendanceBand } from "./flags";
import { isUpToDate } from "./freshness";
import { settlingOf } from "./settling";
import { changeInPoints, totalOf, weeklyPct } from "./totals";

const flagsOf = (batch, options?) => centerOf([batch], options).flags;
const marks = (present, absent) => ({ present, absent });

describe("freshness", () => {
  test("a batch with every class day marked is up to date, and Sundays are no gap", () => {
    const center = centerOf([{}]);
    expect([isUpToDate(center), center.flags]).toEqual([true, []]);
  });

  test("the days checked are the seven that end yesterday", () => {
    const everyDay = { weekdays: [1, 2, 3, 4, 5, 6, 7], markedDays: [] };
    const { unmarked } = centerOf([everyDay]);
    expect([unmarked.length, unmarked[0], unmarked.at(-1)]).toEqual([7, "2026-10-05", "2026-10-11"]);
  });

  test.each([
    [null, "waiting"],
    ["2026-10-07", "waiting"],
    ["2026-10-08", "not_marked"],
  ])("with no marks on the 7th, a phone last synced %s makes it %s", (syncedOn, state) => {
    const center = centerOf([{ missed: ["2026-10-07"], tutors: [tutor("Imran", syncedOn)] }]);
    expect(center.batches[0].days[8]).toBe(state);
    expect([center.waiting.length, center.unmarked.length]).toEqual(state === "waiting" ? [1, 0] : [0, 1]);
    expect([isUpToDate(center), center.flags]).toEqual([false, []]);
  });

  test("one tutor behind keeps a day unknown, and only that tutor is named", () => {
    const tutors = [tutor("Asha", TODAY), tutor("Imran", "2026-10-07")];
    const center = centerOf([{ missed: ["2026-10-06", "2026-10-07", "2026-10-08"], tutors }]);
    expect(center.waiting).toEqual([{ ...tutors[1], days: ["2026-10-07", "2026-10-08"] }]);
    expect(center.unmarked).toEqual(["2026-10-06"]);
  });

  test("a center names each phone and day once, the furthest behind first", () => {
    const [asha, imran] = [tutor("Asha", "2026-10-10"), tutor("Imran", "2026-10-08")];
    const center = centerOf([
      { missed: ["2026-10-06", "2026-10-10"], tutors: [asha] },
      { missed: ["2026-10-05", "2026-10-06", "2026-10-10"], tutors: [imran] },
      { missed: ["2026-10-09", "2026-10-10"], tutors: [imran] },
    ]);
    expect(center.waiting.map(({ name, days }) => [name, days])).toEqual([
      ["Imran", ["2026-10-09", "2026-10-10"]],
      ["Asha", ["2026-10-10"]],
    ]);
    expect(center.unmarked).toEqual(["2026-10-05", "2026-10-06"]);
  });

  test.each([
    [{ startDate: "2026-10-10" }, ["2026-10-10"]],
    [{ endDate: "2026-10-05" }, ["2026-10-05"]],
    [{ endDate: "2026-10-04" }, []],
    [{ weekdays: [3] }, ["2026-10-07"]],
    [{ firstJoinedOn: "2026-10-10" }, ["2026-10-10"]],
    [{ firstJoinedOn: null }, []],
    [{ lastLeftOn: "2026-10-06" }, ["2026-10-05"]],
  ])("%o expects marks on %o", (batch, days) => {
    expect(centerOf([{ ...batch, markedDays: [] }]).unmarked).toEqual(days);
  });

  test("the strip shows 14 days, and today's class is due and not missed", () => {
    const batch = { missed: ["2026-10-01", "2026-10-10", TODAY], tutors: [tutor("Imran", "2026-10-09")] };
    const { days } = centerOf([batch]).batches[0];
    expect(days.slice(0, 3)).toEqual(["marked", "marked", "not_marked"]);
    expect(days.slice(10)).toEqual(["marked", "waiting", "no_class", "due"]);
  });

  test("gaps are today's, whatever the period", () => {
    const range = { from: "2026-01-01", to: "2026-03-31" };
    const center = centerOf([{ missed: ["2026-10-07"] }, { batchId: "fine" }], { range });
    expect([center.unmarked, center.batches.map(({ batchId }) => batchId)]).toEqual([
      ["2026-10-07"],
      ["batch"],
    ]);
  });
});

describe("flags", () => {
  const missed = ["2026-10-09", "2026-10-10"];

  test.each([
    ["a batch with no tutor on its first day", { tutors: [], startDate: TODAY }, ["no_tutor"]],
    ["a batch with no tutor that starts tomorrow", { tutors: [], startDate: "2026-10-13" }, []],
    ["a batch with no tutor on its last day", { tutors: [], endDate: TODAY }, ["no_tutor"]],
    ["a batch with no tutor that ended", { tutors: [], endDate: "2026-10-11", continuing: 0 }, []],
    ["two days unknown", { missed, tutors: [tutor("Imran", "2026-10-09")] }, ["not_synced"]],
    ["one day unknown and one not marked", { missed, tutors: [tutor("Imran", "2026-10-10")] }, []],
    ["two days not marked", { missed, tutors: [tutor("Imran", "2026-10-11")] }, ["not_marked"]],
    ["exactly 60%", { counts: marks(12, 8) }, []],
    ["59.9%", { counts: marks(599, 401) }, ["low_attendance"]],
    ["59.95%, which is shown as 60%", { counts: marks(1199, 801) }, []],
    ["0% of 20 marks", { counts: marks(0, 20) }, ["low_attendance"]],
    ["0% of 19 marks, however many are excused", { counts: { ...marks(0, 19), excused: 50 } }, []],
    ["down 10 points", { counts: { previous: marks(18, 2), latest: marks(16, 4) } }, ["falling"]],
    ["down 9.9 points", { counts: { previous: marks(18, 2), latest: marks(801, 199) } }, []],
    ["70.1% to 60.1%", { counts: { previous: marks(701, 299), latest: marks(601, 399) } }, ["falling"]],
    ["a fall from 19 marks", { counts: { previous: marks(19, 0), latest: marks(10, 10) } }, []],
    ["a fall to 19 marks", { counts: { previous: marks(20, 0), latest: marks(9, 10) } }, []],
    ["a rise", { counts: { previous: marks(10, 10), latest: marks(20, 0) } }, []],
    ["an open status the day after the end", { endDate: "2026-10-11", continuing: 1 }, ["open_statuses"]],
    ["open statuses on the last day", { endDate: TODAY }, []],
  ])("%s", (_, batch, flags) => {
    expect(flagsOf(batch)).toEqual(flags);
  });

  test("a center lists them worst first", () => {
    const counts = { ...marks(10, 20), previous: marks(20, 0), latest: marks(10, 10) };
    const batches = [
      { endDate: "2026-09-01" },
      { counts },
      { missed },
      { missed, tutors: [tutor("Imran", null)] },
      { tutors: [] },
    ];
    expect(centerOf(batches).flags).toEqual([
      "no_tutor",
      "not_synced",
      "not_marked",
      "low_attendance",
      "falling",
      "open_statuses",
    ]);
  });

  test("a center's attendance is judged pooled, not by its worst batch", () => {
    const center = centerOf([{ counts: marks(10, 10) }, { counts: marks(90, 10) }]);
    expect([center.flags, center.batches[0].flags]).toEqual([[], ["low_attendance"]]);
    expect(centerOf([{ counts: marks(5, 5) }, { counts: marks(5, 5) }]).flags).toEqual(["low_attendance"]);
  });

  test("a ring is good from 75% and on watch from 60%", () => {
    expect([75, 74.9, 60, 59.9].map(attendanceBand)).toEqual(["good", "watch", "watch", "low"]);
  });
});

describe("totals", () => {
  test("percentages come from pooled counts", () => {
    const centers = [
      centerOf([{ counts: { ...marks(1, 0), completed: 10 } }]),
      centerOf([{ counts: { ...marks(1, 2), dropped: 5 } }]),
    ];
    expect(totalOf(centers)).toMatchObject({
      enrolled: 20,
      girls: 8,
      avgAttendancePct: 50,
      completionPct: 66.7,
    });
    expect(totalOf([])).toMatchObject({ enrolled: 0, avgAttendancePct: null, completionPct: null });
  });

  test("the change is between the figures as shown, and needs marks on both sides", () => {
    expect(changeInPoints({ previous: marks(1, 2), latest: marks(2, 1) })).toBe(33.4);
    expect(changeInPoints({ previous: marks(0, 0), latest: marks(2, 1) })).toBeNull();
  });

  test("an unmarked week is a gap, and a week of absences is 0", () => {
    const weeks = [
      { present: [3, 0, 0], absent: [0, 0, 2] },
      { present: [0, 0, 0], absent: [1, 0, 0] },
    ];
    expect(weeklyPct(weeks.map((marked) => ({ weeks: marked }))).slice(0, 3)).toEqual([75, null, 0]);
  });
});

describe("whether a period will read the same next month", () => {
  const range = { from: "2026-07-01", to: "2026-09-30" };
  const settling = (batch, today = TODAY) => settlingOf(range, today, [centerOf([batch], { range, today })]);

  test.each([
    ["2026-09-30", undefined],
    ["2026-10-01", "2026-10-07"],
    ["2026-10-07", "2026-10-07"],
    ["2026-10-08", null],
  ])("on %s tutors may mark it until %s", (today, until) => {
    expect(settling({}, today)?.markableUntil).toBe(until);
  });

  test.each([
    [{ tutors: [tutor("Imran", "2026-09-30")] }, 1, 0],
    [{ tutors: [tutor("Imran", "2026-10-01")] }, 0, 0],
    [{ tutors: [tutor("Imran", "2026-09-02")], endDate: "2026-09-01", continuing: 0 }, 0, 0],
    [{ tutors: [tutor("Imran", null)], startDate: "2026-10-01" }, 0, 0],
    [{ endDate: "2026-09-30", continuing: 3 }, 0, 3],
    [{ endDate: "2026-10-01", continuing: 3 }, 0, 0],
  ])("%o leaves %i batches and %i statuses unsettled", (batch, batches, statuses) => {
    expect(settling(batch)).toEqual({ markableUntil: null, batches, statuses });
  });
});

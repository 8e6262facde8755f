import { describe, expect, test } from "vitest";
import { centerOf, TODAY, tutor } from "../../test/engagement";
import { attendanceBand, needsItsCounts } from "./flags";
import { hasGaps } from "./freshness";
import { settlingOf } from "./settling";
import { changeInPoints, totalOf, weeklyPct } from "./totals";

const flagsOf = (batch, options?) => centerOf([batch], options).flags;
const marks = (present, absent) => ({ present, absent });
const lately = (latest, previous = marks(0, 0)) => ({ counts: { recent: { latest, previous } } });

describe("freshness", () => {
  test("a batch with every class day marked is up to date, and Sundays are no gap", () => {
    const center = centerOf([{}]);
    expect([hasGaps(center), center.flags]).toEqual([false, []]);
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
    expect([hasGaps(center), center.flags]).toEqual([true, []]);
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
    [{ weekdays: [3] }, ["2026-09-30", "2026-10-07"]],
    [{ weekdays: [1] }, ["2026-09-28", "2026-10-05"]],
    [{ weekdays: [3, 6] }, ["2026-10-07", "2026-10-10"]],
    [{ weekdays: [3], endDate: "2026-09-27" }, []],
    [{ rollDays: ["2026-10-10"] }, ["2026-10-10"]],
    [{ rollDays: [] }, []],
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
    ["a Saturday batch that is never marked", { weekdays: [6], markedDays: [] }, ["not_marked"]],
    ["a Saturday batch that missed one class", { weekdays: [6], missed }, []],
    ["exactly 60%", lately(marks(12, 8)), []],
    ["59.9%", lately(marks(599, 401)), ["low_attendance"]],
    ["59.95%, which is shown as 60%", lately(marks(1199, 801)), []],
    ["0% of 20 marks", lately(marks(0, 20)), ["low_attendance"]],
    ["0% of 19 marks", lately(marks(0, 19)), []],
    [
      "a period that was low and falling",
      { counts: { ...marks(0, 99), latest: marks(0, 99), previous: marks(99, 0) } },
      [],
    ],
    ["down 10 points", lately(marks(16, 4), marks(18, 2)), ["falling"]],
    ["down 9.9 points", lately(marks(801, 199), marks(18, 2)), []],
    ["70.1% to 60.1%", lately(marks(601, 399), marks(701, 299)), ["falling"]],
    ["a fall from 19 marks", lately(marks(14, 6), marks(19, 0)), []],
    ["a fall to 19 marks", lately(marks(9, 10), marks(20, 0)), []],
    ["a rise", lately(marks(20, 0), marks(10, 10)), []],
    ["an open status the day after the end", { endDate: "2026-10-11", continuing: 1 }, ["open_statuses"]],
    ["open statuses on the last day", { endDate: TODAY }, []],
  ])("%s", (_, batch, flags) => {
    expect(flagsOf(batch)).toEqual(flags);
  });

  const [asha, imran] = [tutor("Asha", TODAY), tutor("Imran", null)];
  const troubled = [
    { endDate: "2026-09-01" },
    { ...lately(marks(10, 10), marks(20, 0)), tutors: [asha] },
    { missed, tutors: [asha] },
    { missed, tutors: [asha, imran] },
    { tutors: [] },
  ];
  const namesByFlag = ({ tutorsByFlag }) =>
    Object.entries<any[]>(tutorsByFlag).map(([flag, tutors]) => [flag, ...tutors.map(({ name }) => name)]);

  test("a center lists them worst first, each with the tutors that it concerns", () => {
    const center = centerOf(troubled);
    expect(namesByFlag(center)).toEqual([
      ["no_tutor"],
      ["low_attendance", "Asha"],
      ["falling", "Asha"],
      ["not_marked", "Asha"],
      ["not_synced", "Imran"],
      ["open_statuses", "Imran"],
    ]);
    expect(center.flags).toEqual(Object.keys(center.tutorsByFlag));
  });

  test("an archived center keeps its figures, and needs no attention", () => {
    const center = centerOf(troubled, { archived: true });
    expect(center.enrolled).toBe(50);
    for (const part of [center, ...center.batches])
      expect(part).toMatchObject({ flags: [], waiting: [], unmarked: [], running: 0 });
  });

  test("a center's attendance is judged pooled, not by its worst batch", () => {
    const center = centerOf([lately(marks(10, 10)), lately(marks(90, 10))]);
    expect([center.flags, center.batches[0].flags]).toEqual([[], ["low_attendance"]]);
    expect(namesByFlag(centerOf([lately(marks(5, 5)), lately(marks(5, 5))]))).toEqual([
      ["low_attendance", "Imran"],
    ]);
  });

  test.each([
    [0, 0, false],
    [19, 0, true],
    [20, 0, false],
    [31, 10, false],
    [30, 10, true],
  ])("%i present and %i excused need their counts shown: %s", (present, excused, needed) => {
    expect(needsItsCounts({ present, absent: 0, excused })).toBe(needed);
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

import { expect, test } from "vitest";
import { assessed, day, levels, student, TODAY } from "../../test/literacy";
import { assessmentSheet, sheetChanges } from "./assessment-sheet";
import { stepsOf } from "./progression";

const baseline = assessed("asha", 1, day(-30), { type: "baseline" });
const mine = assessed("asha", 3, TODAY, { assessorId: "me" });

function changesAfter(assessments, levelId: string | undefined, assessedAt = TODAY) {
  const lines = assessmentSheet([student("asha")], stepsOf(assessments, levels), assessedAt, "me");
  return sheetChanges(lines, { asha: levelId, gone: "literacy1" }, { subject: "literacy", assessedAt });
}

test("the first assessment is the baseline, later ones are level assessments, and no choice is none", () => {
  expect(changesAfter([], "literacy2")).toMatchObject([{ row: { type: "baseline", levelId: "literacy2" } }]);
  expect(changesAfter([baseline], "literacy1")).toMatchObject([
    { row: { type: "level", assessedAt: TODAY } },
  ]);
  expect(changesAfter([baseline], undefined)).toEqual([]);
});

test("another choice on the same day corrects one's own assessment, and never a colleague's", () => {
  expect(changesAfter([baseline, mine], "literacy2")).toEqual([
    { edit: { id: mine.id, levelId: "literacy2" } },
  ]);
  expect(changesAfter([baseline, mine], "literacy3")).toEqual([]);
  expect(changesAfter([baseline, { ...mine, assessorId: "other" }], "literacy2")).toMatchObject([
    { row: {} },
  ]);
});

test("a sheet for an earlier day compares with what came before that day", () => {
  const [line] = assessmentSheet([student("asha")], stepsOf([baseline, mine], levels), day(-1), "me");
  expect(line).toMatchObject({ previous: { assessment: baseline }, saved: null });
});

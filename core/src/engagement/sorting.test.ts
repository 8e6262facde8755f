import { expect, test } from "vitest";
import { centerOf } from "../../test/engagement";
import { searchCenters, sortBatches, sortCenters } from "./sorting";

const centers = [
  centerOf([], { name: "Amethi" }),
  centerOf([{ counts: { present: 9, absent: 1, enrolled: 30, completed: 3 } }], { name: "Center 10" }),
  centerOf([{ counts: { present: 0, absent: 1, enrolled: 20, completed: 20 } }], { name: "center 2" }),
  centerOf([{ missed: ["2026-10-07"], counts: { present: 1 } }], { name: "फ़तेहपुर", district: "Barabanki" }),
  centerOf([{ counts: { present: 10, absent: 10, enrolled: 5, completed: 1 } }], { name: "Low" }),
  centerOf([{ tutors: [], counts: { enrolled: 2, dropped: 2 } }], { name: "Untaught" }),
];
const names = (list) => list.map(({ name }) => name);

test.each([
  ["attention", ["Untaught", "Low", "फ़तेहपुर", "center 2", "Center 10", "Amethi"]],
  ["attendance", ["center 2", "Low", "Center 10", "फ़तेहपुर", "Amethi", "Untaught"]],
  ["completion", ["फ़तेहपुर", "Center 10", "Low", "center 2", "Amethi", "Untaught"]],
  ["enrolled", ["Center 10", "center 2", "फ़तेहपुर", "Low", "Untaught", "Amethi"]],
  ["name", ["Amethi", "center 2", "Center 10", "Low", "Untaught", "फ़तेहपुर"]],
] as const)("sorts by %s, with no figure last", (sort, expected) => {
  expect(names(sortCenters(centers, sort))).toEqual(expected);
});

test.each(["फतेहपुर", "  BARA "])("a search for %j finds a name or district as people type it", (query) => {
  expect(names(searchCenters(centers, query))).toEqual(["फ़तेहपुर"]);
});

test("flagged batches come first, then running ones", () => {
  const center = centerOf([
    { title: "ended", endDate: "2026-09-01", continuing: 0 },
    { title: "running" },
    { title: "open", endDate: "2026-09-01" },
    { title: "untaught", tutors: [] },
  ]);
  expect(sortBatches(center).map(({ title }) => title)).toEqual(["untaught", "open", "running", "ended"]);
});

import { expect, test } from "vitest";
import { centerOf } from "../../test/engagement";
import { overviewOf, searchCenters } from "./overview";
import { sortBatches, sortCenters } from "./sorting";
import { changeInPoints } from "./totals";

const half = { present: 10, absent: 10 };
const low = { ...half, recent: { latest: half, previous: half } };
const centers = [
  centerOf([], { name: "Amethi" }),
  centerOf([{ counts: { present: 9, absent: 1, enrolled: 30, completed: 3 } }], { name: "Center 10" }),
  centerOf([{ counts: { present: 0, absent: 1, enrolled: 20, completed: 20 } }], { name: "center 2" }),
  centerOf([{ missed: ["2026-10-07"], counts: { present: 1 } }], { name: "फ़तेहपुर", district: "Barabanki" }),
  centerOf([{ counts: { ...low, enrolled: 5, completed: 1, slipping: 2 } }], { name: "Low" }),
  centerOf([{ tutors: [], counts: { enrolled: 2, dropped: 2 } }], { name: "Untaught" }),
];
const names = (list) => list.map(({ name }) => name);

test.each([
  ["attention", ["Untaught", "Low", "फ़तेहपुर", "center 2", "Center 10", "Amethi"]],
  ["attendance", ["center 2", "Low", "Center 10", "फ़तेहपुर", "Amethi", "Untaught"]],
  ["completion", ["फ़तेहपुर", "Center 10", "Low", "center 2", "Amethi", "Untaught"]],
  ["enrolled", ["Center 10", "center 2", "फ़तेहपुर", "Low", "Untaught", "Amethi"]],
  ["slipping", ["Low", "Amethi", "center 2", "Center 10", "Untaught", "फ़तेहपुर"]],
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

test("reversed, no figure is still last", () => {
  expect(names(sortCenters(centers, "attendance", true))).toEqual([
    "फ़तेहपुर",
    "Center 10",
    "Low",
    "center 2",
    "Amethi",
    "Untaught",
  ]);
});

test("districts pool their centers, however the name was typed, and sort by their subtotals", () => {
  const entries = [...centers, centerOf([{}], { name: "Dewa", district: "barabanki" })];
  const subtotals = (sort) =>
    overviewOf(entries, { sort }).districts.map(({ name, total }) => [name.toLowerCase(), total.enrolled]);
  expect(subtotals("name")).toEqual([
    ["barabanki", 20],
    ["sitapur", 57],
  ]);
  expect(subtotals("enrolled")).toEqual([
    ["sitapur", 57],
    ["barabanki", 20],
  ]);
});

test("a center with no running batch is not counted as up to date", () => {
  const { checked, behind } = overviewOf([...centers, centerOf([{ rollDays: [] }], { name: "Empty roll" })]);
  expect([checked.length, names(behind)]).toEqual([5, ["फ़तेहपुर"]]);
});

test("a center that ran a class only in the period before leaves the list, and stays in the change", () => {
  const range = { from: "2026-10-01", to: "2026-12-31" };
  const entries = [
    centerOf([{ counts: { latest: half, previous: { present: 5, absent: 15 } } }], { range }),
    centerOf([{ endDate: "2026-09-01", continuing: 0, counts: { previous: { present: 20, absent: 0 } } }], {
      range,
      name: "Gonda",
    }),
  ];
  const overview = overviewOf(entries, { hideIdle: true });
  expect([names(overview.centers), changeInPoints(overview.total)]).toEqual([["Rampur"], -12.5]);
});

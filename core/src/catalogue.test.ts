import { expect, it } from "vitest";
import { batchTags, catalogueOf, filterCatalogue, tutorChoices, tutorNamesOf } from "./catalogue";

const today = "2026-10-12";
const batch = (id, classId, centerId, endDate, tutorIds = []) => ({
  id,
  classId,
  centerId,
  startDate: "2026-01-01",
  endDate,
  tutorIds,
});
const catalogue = catalogueOf({
  classes: [
    { id: "sew", title: "Tailoring", archived: true },
    { id: "new", title: "First aid", archived: false },
    { id: "pc", title: "Digital basics", archived: false },
  ],
  batches: [
    batch("ends today", "pc", "s", today, ["zoya"]),
    batch("ended", "pc", "s", "2026-10-11"),
    batch("to come", "pc", "r", "2027-01-01"),
    batch("last sewing", "sew", "r", "2026-12-01"),
  ],
  centers: [
    { id: "s", name: "Sitapur" },
    { id: "r", name: "Rampur" },
  ],
  staff: [{ id: "zoya", name: "ज़ोया", role: "tutor", status: "active", scopes: [{ centerId: "s" }] }],
} as any);
const shown = (wanted) =>
  filterCatalogue(catalogue, { view: "current", today, search: "", withEmpty: true, ...wanted }).map(
    ({ skillClass, batches }) => [skillClass.title, ...batches.map((listed) => listed.batch.id)],
  );

it("lists as current every batch that is still to end, even of an archived class", () => {
  expect(shown({})).toEqual([
    ["Digital basics", "to come", "ends today"],
    ["First aid"],
    ["Tailoring", "last sewing"],
  ]);
});

it("lists ended batches and archived classes apart", () => {
  expect(shown({ view: "ended" })).toEqual([["Digital basics", "ended"]]);
  expect(shown({ view: "archived" })).toEqual([["Tailoring", "last sewing"]]);
});

it("can leave out classes that have no batch", () => {
  expect(shown({ withEmpty: false }).map(([title]) => title)).toEqual(["Digital basics", "Tailoring"]);
});

it("searches classes, centers and tutors as people type them", () => {
  expect(shown({ search: " FIRST  aid" })).toEqual([["First aid"]]);
  expect(shown({ search: "rampur" })).toEqual([
    ["Digital basics", "to come"],
    ["Tailoring", "last sewing"],
  ]);
  expect(shown({ search: "जोया" })).toEqual([["Digital basics", "ends today"]]);
});

it("offers a batch to the center's tutors and coordinators, and to those who have it", () => {
  const person = (id, fields = {}) => ({
    id,
    name: id,
    role: "tutor",
    status: "active",
    scopes: [{ centerId: "r" }],
    ...fields,
  });
  const staff = [
    person("tutor"),
    person("invited", { status: "invited" }),
    person("coordinator", { role: "coordinator" }),
    person("volunteer", { role: "volunteer" }),
    person("disabled", { status: "disabled" }),
    person("elsewhere", { scopes: [{ centerId: "s" }] }),
    person("moved away", { scopes: [] }),
  ];
  expect(tutorChoices(staff as any, "r", ["moved away"]).map(({ id }) => id)).toEqual([
    "coordinator",
    "invited",
    "moved away",
    "tutor",
  ]);
  expect(tutorNamesOf({ centerId: "r" }, staff as any)).toEqual(["tutor", "invited", "coordinator"]);
});

it("tells a batch from its twins by name, then dates, then days, then a number", () => {
  const first = { ...batch("a", "pc", "r", today), name: null, weekdays: [1, 2] };
  const tagsBeside = (fields) => [...batchTags([first, { ...first, id: "b", ...fields }] as any).values()];
  expect(tagsBeside({ centerId: "s" })).toEqual([null, null]);
  expect(tagsBeside({ startDate: "2026-11-01", endDate: "2026-12-01" })).toEqual([null, null]);
  expect(tagsBeside({ name: "Morning" })).toEqual([null, { name: "Morning" }]);
  expect(tagsBeside({ endDate: "2026-12-01" })).toEqual([
    { dates: { from: "2026-01-01", to: today } },
    { dates: { from: "2026-01-01", to: "2026-12-01" } },
  ]);
  expect(tagsBeside({ weekdays: [6] })).toEqual([{ weekdays: [1, 2] }, { weekdays: [6] }]);
  expect(tagsBeside({ weekdays: [2, 1] })).toEqual([{ number: 1 }, { number: 2 }]);
});

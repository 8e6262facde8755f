import { expect, test } from "vitest";
import { schoolLabels } from "./labels";

test("namesakes get only the details that tell them apart, and their ID if none does", () => {
  const schools: any[] = [
    ["GPS Dewa", "Barabanki", "09000000001"],
    ["GPS Rampur", "Barabanki", "09000000002"],
    ["GPS Rampur", "Sitapur", "09000000003"],
    ["gps rampur", "Sitapur", "09000000004"],
    ["GPS Pali", "Hardoi", null],
    ["GPS Pali", "Hardoi", null],
  ].map(([name, district, udiseCode], at) => ({
    id: `0000000${at}-id`,
    name,
    district,
    state: "UP",
    udiseCode,
  }));
  const labels = schoolLabels(schools);
  expect(schools.map(({ id }) => labels.get(id))).toEqual([
    "GPS Dewa",
    "GPS Rampur · Barabanki",
    "GPS Rampur · Sitapur · 09000000003",
    "gps rampur · Sitapur · 09000000004",
    "GPS Pali · 00000004",
    "GPS Pali · 00000005",
  ]);
});

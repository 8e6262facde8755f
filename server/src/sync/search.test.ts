import { LIMITS, studentFinder } from "@field/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createDistrict } from "../../test/district";
import { startTestServer } from "../../test/server";
import { fillSearchFields } from "./search";

const NAMES = [
  ...["राहुल", "Rahul Verma", "Mohd. Arif", "Anita D’Souza", "Priya Sharma", "प्रिया शर्मा", "Ramkumar"],
  ...["राम कुमार", "Vikram", "नेहा अरोड़ा", "Mina", "Mona", "100% Asha_"],
];

let server, district, children;
beforeAll(async () => {
  server = await startTestServer();
  district = await createDistrict(server.admin);
  children = await district.addStudents(NAMES);
});
afterAll(() => server.close());

async function found(q: string): Promise<string[]> {
  const { changes } = await server.admin.get("/sync/slice", { q, tables: "students" });
  return (changes.students ?? []).map(({ name }) => name).sort();
}

test("the server finds whom the phone finds", async () => {
  const onPhone = studentFinder<{ id: string; name: string }>(children);
  const byId = `ID ${children[0].id.slice(0, 8)}`;
  for (const q of [
    "rahul",
    "Mohd Arif",
    "D'Souza",
    "sharma priya",
    "ram",
    "ram kumar",
    "arora",
    "मीना",
    byId,
  ]) {
    const names = onPhone(q).map(({ name }) => name);
    expect(names.length, q).toBeGreaterThan(0);
    expect(await found(q), q).toEqual(names.sort());
  }
  expect(await found("%_%")).toEqual([]);
});

test("names stored before there were keys are indexed, and no phone downloads them again", async () => {
  await server.db.execute(sql`update students set search_name = lower(name), search_key = null`);
  await district.coordinator.pull();
  await fillSearchFields(server.db);
  expect(await found("rahul")).toEqual(["Rahul Verma", "राहुल"]);
  const [page] = await district.coordinator.pull();
  expect(page.changes.students).toBeUndefined();
});

test("when too many match, the exact ones are among those sent", async () => {
  await district.addStudents(Array.from({ length: LIMITS.searchResults }, (_, at) => `Aarav Meena ${at}`));
  const names = await found("Mina");
  expect(names).toHaveLength(LIMITS.searchResults);
  expect(names).toContain("Mina");
});

import { TABLE_NAMES } from "@field/core";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createRunningBatch } from "../../test/district";
import { startTestServer } from "../../test/server";
import { rowsOf } from "../../test/spreadsheets";
import { scopes } from "../db/schema";
import { SQL_TABLES } from "../db/synced";
import { exportEverything } from "./everything";

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const scratch = mkdtempSync(join(tmpdir(), "field-staff-export-"));
const folder = join(scratch, "out");
const fileOf = (table) => rowsOf(readFileSync(join(folder, `${table}.csv`)));
let server, district, printed;

beforeAll(async () => {
  server = await startTestServer();
  district = await createRunningBatch(server.admin, 30);
  const { coordinator, students, batch, day, markOf } = district;
  await coordinator.edit("students", students[0], { name: "=सीमा" });
  await coordinator.call("PUT", `/students/${students[0].id}/photo`, JPEG, { "content-type": "image/jpeg" });
  // More than one fetch holds.
  const days = Array.from({ length: 40 }, (_, back) => day(-back));
  await coordinator.saveAll(
    "attendance",
    days.flatMap((date) => students.map((student) => markOf(student, { date }))),
  );
  await coordinator.attempt("attendance", markOf(students[1]), "delete");
  const [activity] = server.admin.rows("activities");
  await coordinator.save("sessionLogs", {
    batchId: batch.id,
    date: day(),
    minutes: 40,
    activities: [activity.id, "Songs"],
  });
  printed = await exportEverything(server.db, folder);
});
afterAll(async () => {
  await server.close();
  rmSync(scratch, { recursive: true });
});

test("each table has a file with as many rows, and a mark that was taken back is in none", async () => {
  const tables = { ...Object.fromEntries(TABLE_NAMES.map((name) => [name, SQL_TABLES[name]])), scopes };
  expect(readdirSync(folder).sort()).toEqual(
    [...Object.keys(tables).map((name) => `${name}.csv`), "photos"].sort(),
  );
  for (const [name, table] of Object.entries(tables)) {
    const count = await server.db.$count(table);
    expect(fileOf(name), name).toHaveLength(count);
    expect(printed).toContain(`${name}.csv: ${count}\n`);
  }
  expect(fileOf("attendance")).toHaveLength(1199);
});

test("names stand beside ids, as text", () => {
  const { students, batch, day } = district;
  expect(
    fileOf("attendance").find(({ studentId, date }) => studentId === students[0].id && date === day()),
  ).toMatchObject({
    studentName: "'=सीमा",
    batchName: `Digital basics, Rampur, ${batch.startDate}`,
    groupName: "",
    markedByName: "Test coordinator",
    updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect(fileOf("batches")).toMatchObject([{ tutorNames: "Test tutor", weekdays: "1; 2; 3; 4; 5; 6; 7" }]);
  expect(fileOf("sessionLogs")[0].activitiesNames).toBe(
    `${server.admin.rows("activities")[0].label_en}; Songs`,
  );
});

test("a student's row leads to their photo, and only the owner can read either", () => {
  const [{ photo }, ...others] = fileOf("students").filter((row) => row.photo);
  expect([readFileSync(join(folder, photo)), others]).toEqual([JPEG, []]);
  expect([photo, "students.csv"].map((path) => statSync(join(folder, path)).mode & 0o077)).toEqual([0, 0]);
});

test("a folder that holds anything is refused", async () => {
  await expect(exportEverything(server.db, folder)).rejects.toThrow("is not empty");
});

// Each fixture is `pg_dump --inserts --no-owner` of a released schema, holding one small district.
import { PGlite } from "@electric-sql/pglite";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { itemOf, signIn } from "../../test/client";
import { createDatabase } from "../../test/postgres";
import { MIGRATIONS, startTestServer } from "../../test/server";
import { openEmbedded, openPostgres } from "./open";

const FIXTURES = join(import.meta.dirname, "../../test/fixtures");
const DUMPED_AT = Date.parse("2027-01-06T08:00:00Z");

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "field-staff-version-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Loads a dump, runs any SQL on it, and gives a way to open it. */
async function restore(name, then = "") {
  const dump = readFileSync(join(FIXTURES, name), "utf8") + then;
  if (process.env.TEST_DATABASE_URL) {
    const url = await createDatabase(process.env.TEST_DATABASE_URL);
    const client = new pg.Client(url);
    await client.connect();
    await client.query(dump).finally(() => client.end());
    return (migrations) => openPostgres(url, migrations);
  }
  const folder = scratchFolder();
  const embedded = new PGlite(join(folder, "database"));
  await embedded.exec(dump).finally(() => embedded.close());
  return (migrations) => openEmbedded(folder, migrations);
}

/** Today's migrations, and one from a release yet to come. */
function withOneMore() {
  const folder = scratchFolder();
  cpSync(MIGRATIONS, folder, { recursive: true });
  const journalFile = join(folder, "meta/_journal.json");
  const journal = JSON.parse(readFileSync(journalFile, "utf8"));
  journal.entries.push({ ...journal.entries.at(-1), tag: "next", when: journal.entries.at(-1).when + 1 });
  writeFileSync(journalFile, JSON.stringify(journal));
  writeFileSync(join(folder, "next.sql"), "alter table students add column nickname text");
  return folder;
}

const dumps = readdirSync(FIXTURES).filter((name) => name.endsWith(".sql"));

test.each(dumps)("%s opens whole, through every later migration", async (name) => {
  const open = await restore(name);
  const database = await open(withOneMore());
  const server = await startTestServer({ context: { db: database.db, now: () => DUMPED_AT } });
  const coordinator = await signIn(server, "coordinator@example.org");
  const students = await coordinator.synced("students");
  expect(students.map((student) => student.name).sort()).toEqual([
    "Asha Verma",
    "Imran Ali",
    "Ravi Pal",
    "ज़ोया ख़ान".normalize(),
  ]);
  const held = ["attendance", "enrolments", "groupMembers", "assessments", "sessionLogs", "deletionRequests"];
  expect(held.map((table) => coordinator.rows(table).length)).toEqual([4, 4, 1, 1, 1, 1]);
  const { photoPath } = students.find((student) => student.photoPath);
  expect([...(await coordinator.call("GET", photoPath))]).toEqual([0xff, 0xd8, 0xff, 0xd9]);

  const programId = coordinator.rows("programs").find(({ code }) => code === "skills").id;
  const figures = () => coordinator.get("/engagement", { programId });
  expect(await figures()).toMatchObject([{ enrolled: 4, avgAttendancePct: 75, completionPct: 66.7 }]);
  const absence = coordinator.rows("attendance").find(({ status }) => status === "absent");
  await coordinator.push([itemOf("attendance", { ...absence, status: "present" })]);
  expect(await figures()).toMatchObject([{ avgAttendancePct: 100 }]);
  await server.close();
  await database.close();

  await expect(open(MIGRATIONS)).rejects.toThrow("Install a newer release");
});

test("of the enrolments that schema 4 holds as deleted, one with a late mark returns and the other can", async () => {
  const open = await restore(
    "schema-4.sql",
    `set search_path = public;
     update enrolments set deleted = true where completion = 'completed';
     delete from attendance where student_id = (select student_id from enrolments where deleted order by id limit 1);`,
  );
  const database = await open(MIGRATIONS);
  const server = await startTestServer({ context: { db: database.db, now: () => DUMPED_AT } });
  const coordinator = await signIn(server, "coordinator@example.org");
  const enrolled = (await coordinator.synced("enrolments")).map(({ studentId }) => studentId);
  expect(enrolled).toHaveLength(3);

  const { id: studentId } = coordinator.rows("students").find(({ id }) => !enrolled.includes(id));
  await coordinator.save("attendance", {
    ...coordinator.rows("attendance")[0],
    id: null,
    updatedAt: null,
    studentId,
  });
  const programId = coordinator.rows("programs").find(({ code }) => code === "skills").id;
  expect(await coordinator.get("/engagement", { programId })).toMatchObject([
    { enrolled: 4, completionPct: 66.7 },
  ]);
  await server.close();
  await database.close();
});

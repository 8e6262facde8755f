// The commands under test are read from the manual.
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync, statSync, truncateSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { jpegOf } from "../../../sync/test/phone";
import { itemOf } from "../../test/client";
import { COMMAND, launch, scratchFolder } from "../../test/command";
import { createRunningBatch, IST } from "../../test/district";
import { postgresProgram } from "../../test/postgres";
import { MIGRATIONS, startTestServer } from "../../test/server";
import { buildApp } from "../app";
import { openEmbedded, openPostgres } from "../db/open";

const MANUAL = readFileSync(new URL("../../../docs/server.md", import.meta.url), "utf8");
const run = promisify(execFile);

/** Runs the manual's block of commands that begins with `start`. */
async function follow(start: string, settings: Record<string, string>, cwd: string) {
  const [, commands] = new RegExp(`\`\`\`sh\n\\s*(${start} [^]*?)\`\`\``).exec(MANUAL);
  const command = COMMAND.map((word) => `'${word}'`).join(" ");
  const PATH = dirname(postgresProgram("psql")) + delimiter + process.env.PATH;
  await run("bash", ["-ec", `field-staff() { ${command} "$@"; }\n${commands}`], {
    cwd,
    env: { PATH, ...settings },
  });
}

/** As in the manual, it belongs to a user who is no superuser. */
async function createOwnedDatabase() {
  const name = `owner_${randomUUID().slice(0, 8)}`;
  const cluster = process.env.TEST_DATABASE_URL;
  await run(postgresProgram("psql"), [
    "-c",
    `create user ${name}`,
    "-c",
    `create database ${name} owner ${name}`,
    cluster,
  ]);
  return Object.assign(new URL(cluster), { username: name, pathname: name }).href;
}

async function contentsOf(db) {
  const { rows } = await db.execute("select tablename from pg_tables where schemaname = 'public' order by 1");
  const contents = {};
  for (const { tablename } of rows) {
    const found = await db.transaction(async (tx) => {
      await tx.execute("set local timezone = 'UTC'");
      return tx.execute(`select stored::text from "${tablename}" stored`);
    });
    contents[tablename] = found.rows.map(({ stored }) => stored).sort();
  }
  return contents;
}

test("a trial moves to PostgreSQL whole, and is backed up and restored there", async () => {
  const [DATA_DIR, folder] = [scratchFolder(), scratchFolder()];
  const trial = await openEmbedded(DATA_DIR, MIGRATIONS);
  const { admin } = await startTestServer({ context: { db: trial.db } });
  const { tutor, students, markOf, batch, day, programId } = await createRunningBatch(admin, 3);
  await tutor.saveAll("attendance", [markOf(students[0]), markOf(students[1], { status: "absent" })]);
  const notes = "ज़ोया's turn:\n\\.\n\\echo :HOST; drop table students; --";
  await tutor.save("sessionLogs", { batchId: batch.id, date: day(), minutes: 30, notes });
  const photo = Buffer.from(jpegOf("portrait"));
  await tutor.call("PUT", `/students/${students[0].id}/photo`, photo, { "content-type": "image/jpeg" });
  const contents = await contentsOf(trial.db);
  await trial.close();

  await follow("field-staff backup", { DATA_DIR }, folder);
  const file = join(folder, "trial.sql");
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await launch(["backup", file], { DATA_DIR }).ended).output).toContain("already exists");
  const [moved, restored] = [await createOwnedDatabase(), await createOwnedDatabase()];
  await follow("psql", { DATABASE_URL: moved }, folder);
  await follow("pg_dump", { DATABASE_URL: moved }, folder);
  await follow("pg_restore", { DATABASE_URL: restored }, folder);

  for (const url of [moved, restored]) {
    const { db, close } = await openPostgres(url, MIGRATIONS);
    expect(await contentsOf(db)).toEqual(contents);
    const app = await buildApp({ db, now: Date.now, utcOffsetMinutes: () => IST, sendCode: null });
    const headers = { authorization: `Bearer ${admin.session.token}` };
    const body = { items: [itemOf("attendance", markOf(students[2]))] };
    await app.inject({
      method: "POST",
      url: "/sync/push",
      body,
      headers: { authorization: `Bearer ${tutor.session.token}` },
    });
    const figures = await app.inject({ url: `/engagement?programId=${programId}`, headers });
    expect(figures.json()).toMatchObject([{ enrolled: 3, avgAttendancePct: 66.7 }]);
    await expect(db.execute("delete from students")).rejects.toMatchObject({ cause: { code: "23503" } });
    await close();
  }

  truncateSync(file, statSync(file).size - 100);
  const empty = await createOwnedDatabase();
  await follow("psql", { DATABASE_URL: empty }, folder).catch(() => {});
  await expect(run(postgresProgram("psql"), ["-c", "table students", empty])).rejects.toThrow(
    "does not exist",
  );
}, 300_000);

import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { delimiter, dirname } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { jpegOf, Phone } from "../../../sync/test/phone";
import { signIn } from "../../test/client";
import { COMMAND, launch, scratchFolder } from "../../test/command";
import { createRunningBatch } from "../../test/district";
import { createDatabase, postgresProgram } from "../../test/postgres";
import { startProduction } from "../../test/production";

const MANUAL = readFileSync(new URL("../../../docs/server.md", import.meta.url), "utf8");

/** Runs the manual's block of commands that starts with `program`. */
async function follow(program: string, DATABASE_URL: string, cwd: string) {
  const [, commands] = new RegExp(`\`\`\`sh\n\\s*(${program} [^]*?)\`\`\``).exec(MANUAL);
  const command = COMMAND.map((word) => `'${word}'`).join(" ");
  const PATH = dirname(postgresProgram(program)) + delimiter + process.env.PATH;
  await promisify(execFile)("bash", ["-ec", `field-staff() { ${command} "$@"; }\n${commands}`], {
    cwd,
    env: { PATH, DATABASE_URL },
  });
}

test("the manual's backup and restore bring back figures and photos, and phones recover", async () => {
  const { backend, command, settings } = await startProduction();
  const admin = await signIn(backend);
  const { tutor, students, markOf, day, programId, addStudents, enrol, batch } = await createRunningBatch(
    admin,
    3,
  );
  const [first, second, third] = students;
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(first, { date: day(-2) }), markOf(second, { date: day(-2), status: "absent" }));
  await phone.engine.savePhoto(first.id, jpegOf("portrait"));
  await phone.engine.sync();
  const [{ photoPath }] = await phone.engine.read("students", { id: first.id });
  const figures = async () => {
    const [{ enrolled, present, absent, avgAttendancePct }] = await admin.get("/engagement", { programId });
    return { enrolled, present, absent, avgAttendancePct };
  };
  const backedUp = { enrolled: 3, present: 1, absent: 1, avgAttendancePct: 50 };
  expect(await figures()).toEqual(backedUp);

  const folder = scratchFolder();
  await follow("pg_dump", settings.DATABASE_URL, folder);

  // The phone receives rows that the backup lacks, and still holds a mark when the server is lost.
  await enrol(batch, await addStudents(["After the backup"]));
  await phone.mark(markOf(first, { date: day(-1) }));
  await phone.engine.sync();
  expect(await phone.engine.read("students")).toHaveLength(4);
  await command.stop("SIGKILL");
  await phone.mark(markOf(third, { date: day(-1) }));

  const DATABASE_URL = await createDatabase(process.env.TEST_DATABASE_URL);
  await follow("pg_restore", DATABASE_URL, folder);
  backend.url = await launch(["serve"], { ...settings, DATABASE_URL }).serving();

  expect(await figures()).toEqual(backedUp);
  expect(new Uint8Array(await admin.call("GET", photoPath))).toEqual(jpegOf("portrait"));
  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0, discarded: 0 });
  expect(await phone.engine.read("students")).toHaveLength(3);
  await phone.expectSameAsFresh();
  expect(await figures()).toEqual({ ...backedUp, present: 2, avgAttendancePct: 66.7 });
});

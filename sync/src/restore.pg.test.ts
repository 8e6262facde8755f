// The real server on PostgreSQL, backed up and restored by the manual's own commands and no other.
import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { delimiter, dirname } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { signIn } from "../../server/test/client";
import { launch, scratchFolder } from "../../server/test/command";
import { createRunningBatch } from "../../server/test/district";
import { createDatabase, postgresProgram } from "../../server/test/postgres";
import { startProduction } from "../../server/test/production";
import { jpegOf, Phone } from "../test/phone";

const MANUAL = readFileSync(new URL("../../docs/server.md", import.meta.url), "utf8");

/** Runs the manual's block of commands that starts with `program`. */
async function follow(program: string, DATABASE_URL: string, cwd: string) {
  const [, commands] = new RegExp(`\`\`\`sh\n\\s*(${program} [^]*?)\`\`\``).exec(MANUAL);
  const PATH = dirname(postgresProgram(program)) + delimiter + process.env.PATH;
  await promisify(execFile)("bash", ["-ec", commands], { cwd, env: { PATH, DATABASE_URL } });
}

/** One district's phones, as they are on the evening of the backup. `work` is the day after it. */
async function districtOf(admin) {
  const district = await createRunningBatch(admin, 3);
  const { batch, students, markOf, studentFields, centers, programId, teacher } = district;
  const [head, office] = [await Phone.of(admin), await Phone.of(district.coordinator)];
  const [field, leaver] = [await Phone.of(district.tutor), await Phone.of(teacher)];
  const newcomer = new Phone(admin.backend);
  const phones = { head, office, field, leaver, newcomer };

  async function work() {
    const email = `new-${district.tutor.user.email}`;
    const scopes = [{ centerId: centers[0].id, schoolId: null }];
    const user = await head.engine.admin.invite({ email, name: "New tutor", role: "tutor", scopes });
    await office.engine.sync();
    const evening = await office.save("batches", {
      ...batch,
      id: undefined,
      tutorIds: [district.tutor.id, user.id],
    });
    for (const { id } of students)
      await office.save("enrolments", { batchId: evening.id, studentId: id, completion: "enrolled" });
    await office.engine.sync();
    await field.engine.sync();

    const registered = await field.save("students", studentFields({ name: "Registered today" }));
    await field.save("enrolments", { batchId: batch.id, studentId: registered.id, completion: "enrolled" });
    await field.engine.savePhoto(registered.id, jpegOf("portrait"));
    await field.mark(
      ...[registered, ...students].map((student) => markOf(student)),
      markOf(students[0], { batchId: evening.id, status: "absent" }),
    );
    await field.edit("students", { id: students[1].id, grade: 8 });
    const request = await field.save("deletionRequests", {
      studentId: students[2].id,
      reason: "The family asked",
    });
    await field.engine.sync();
    await newcomer.signIn({ user });
    await newcomer.engine.sync();
    await newcomer.mark(markOf(students[1], { batchId: evening.id }));
    await newcomer.engine.sync();

    await office.edit("batches", { id: batch.id, tutorIds: [] });
    await office.edit("batches", { id: evening.id, tutorIds: [user.id] });
    await office.engine.sync();
    await head.engine.admin.decide(request.id, "approve");
    await head.engine.admin.changeUser(teacher.id, { status: "disabled" });
  }

  /** What the district's coordinator can see of the server. */
  async function state() {
    const { coordinator } = district;
    coordinator.cursor = undefined;
    await coordinator.pull({ compact: true });
    const byId = (table) => Object.fromEntries(coordinator.held.get(table) ?? []);
    const ours = [teacher.id, newcomer.session.user.id];
    const photoPath = coordinator.rows("students").find((student) => student.photoPath)?.photoPath;
    const [{ enrolled, present, absent }] = await coordinator.get("/engagement", { programId });
    return {
      ...Object.fromEntries(
        ["students", "batches", "enrolments", "attendance"].map((table) => [table, byId(table)]),
      ),
      staff: ours.map((id) => byId("users")[id]?.status),
      photo: photoPath && String(await coordinator.call("GET", photoPath)).slice(-8),
      figures: { enrolled, present, absent },
    };
  }
  return { phones, work, state };
}

const ORDERS = [
  ["head", "office", "field", "newcomer"],
  ["newcomer", "field", "office", "head"],
  ["office", "newcomer", "head", "field"],
];

test("last night's backup loses none of the day's work, whatever order the phones sync in", async () => {
  const { backend, command, settings } = await startProduction();
  const admin = await signIn(backend);
  const districts = [];
  for (const order of ORDERS) districts.push({ order, ...(await districtOf(admin)) });
  const folder = scratchFolder();
  await follow("pg_dump", settings.DATABASE_URL, folder);
  for (const district of districts) {
    await district.work();
    district.evening = await district.state();
    expect(district.evening).toMatchObject({
      staff: ["disabled", "active"],
      photo: "portrait",
      figures: { present: 5, absent: 1 },
    });
  }

  await command.stop("SIGKILL");
  const DATABASE_URL = await createDatabase(process.env.TEST_DATABASE_URL);
  await follow("pg_restore", DATABASE_URL, folder);
  backend.url = await launch(["serve"], { ...settings, DATABASE_URL }).serving();

  for (const { order, phones, state, evening } of districts) {
    expect(await state()).toMatchObject({ staff: ["active", undefined], figures: { present: 0, absent: 0 } });
    let invitedAgain = false;
    for (const name of [...order, ...order, ...order]) {
      const phone: Phone = phones[name];
      await phone.engine.sync();
      invitedAgain ||= name === "head";
      if (invitedAgain && phone.eventsNamed("signedOut").length > 0) {
        phone.events.length = 0;
        await phone.signIn(phone.session);
        await phone.engine.sync();
      }
    }
    expect(await state(), order.join()).toEqual(evening);
    for (const name of order) {
      await phones[name].engine.sync();
      expect(phones[name].engine.status, name).toMatchObject({ phase: "idle", pending: 0 });
      await phones[name].expectSameAsFresh();
    }
    await phones.leaver.engine.sync();
    expect(phones.leaver.eventsNamed("signedOut")).toEqual([{ reason: "disabled" }]);
  }
}, 300_000);

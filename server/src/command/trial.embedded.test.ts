import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { ADMIN_EMAIL, signIn } from "../../test/client";
import { backendAt, enterDemo, eventually, launch, scratchFolder } from "../../test/command";
import { DEMO_ACCOUNTS, CAST } from "../demo/cast";
import { DEMO_MARKER } from "./storage";

const SCHOOL = { name: "GPS Rampur", district: "Sitapur", state: "Uttar Pradesh" };

async function start(name, settings) {
  const command = launch([name], settings);
  const codeFor = (email) => eventually(() => command.output.split(`code for ${email}: `)[1].slice(0, 6));
  return { command, backend: backendAt(await command.serving(), codeFor) };
}

async function expectRefusal(args, settings, words) {
  const { code, output } = await launch(args, settings).ended;
  expect(output).toContain(words);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

test("a trial prints codes, keeps its folder to itself, and survives being killed", async () => {
  const settings = { DATA_DIR: scratchFolder(), ADMIN_EMAIL };
  const { command, backend } = await start("serve", settings);
  expect(command.output).toContain("This is a trial");
  const admin = await signIn(backend);
  await admin.save("schools", SCHOOL);
  expect((await backend.request("GET", "/demo")).status).toBe(404);
  expect((await backend.request("POST", "/demo/sign-in", { body: { email: ADMIN_EMAIL } })).status).toBe(404);

  await expectRefusal(["serve"], settings, "Another server is using DATA_DIR");
  await expectRefusal(["invite", "second@example.org"], settings, "Another server is using DATA_DIR");

  await command.stop("SIGKILL");
  const again = await start("serve", { ...settings, ADMIN_EMAIL: "other@example.org" });
  backend.url = again.backend.url;
  expect(await admin.synced("schools")).toMatchObject([SCHOOL]);
  expect(admin.rows("users")).toMatchObject([{ email: ADMIN_EMAIL }]);
  expect((await again.command.stop("SIGINT")).code).toBe(0);
  expect(readdirSync(settings.DATA_DIR)).toEqual(["database"]);
});

test("the demo keeps to its own folder, lasts the day, and is made afresh on another", async () => {
  const DATA_DIR = scratchFolder();
  const settings = { DATA_DIR, DATABASE_URL: "never read", SMTP_URL: "never read" };
  const first = await start("demo", settings);
  const { backend } = first;
  const restart = async () => {
    const next = await start("demo", settings);
    backend.url = next.backend.url;
    return next.command;
  };
  const schoolsSeenBy = async (staff) => (await staff.synced("schools")).map(({ name }) => name);

  expect((await backend.request("GET", "/demo")).body).toEqual({ accounts: DEMO_ACCOUNTS });
  for (const account of DEMO_ACCOUNTS) {
    expect(first.command.output).toContain(account.email);
    expect((await enterDemo(backend, account)).user).toMatchObject({ ...account, status: "active" });
  }
  const admin = await signIn(backend, CAST.admin.email);
  await admin.save("schools", SCHOOL);
  await expectRefusal(["demo"], settings, "Another server is using DATA_DIR");
  await first.command.stop();
  expect(readdirSync(DATA_DIR)).toEqual(["demo"]);
  await expectRefusal(["serve"], { DATA_DIR: join(DATA_DIR, "demo") }, "is the demo's folder");

  // Stamped anew, in case midnight has passed during the test.
  const marker = join(DATA_DIR, "demo", DEMO_MARKER);
  writeFileSync(marker, new Date().toLocaleDateString("en-CA", { timeZone: "Asia/Kolkata" }));
  const sameDay = await restart();
  expect(await schoolsSeenBy(admin)).toContain(SCHOOL.name);
  await sameDay.stop();

  writeFileSync(marker, "2020-01-01");
  await restart();
  expect((await admin.request("GET", "/sync/pull")).status).toBe(401);
  expect(await schoolsSeenBy(await enterDemo(backend, CAST.admin))).toHaveLength(6);
}, 300_000);

test("the demo leaves alone a folder that is not its own", async () => {
  const DATA_DIR = scratchFolder();
  mkdirSync(join(DATA_DIR, "demo/database"), { recursive: true });
  await expectRefusal(["demo"], { DATA_DIR }, "holds files that are not the demo's");
  expect(readdirSync(join(DATA_DIR, "demo"))).toEqual(["database"]);
});

test("a command never succeeds on a database that it has just made", async () => {
  const DATA_DIR = scratchFolder();
  await expectRefusal(["invite", ADMIN_EMAIL], { DATA_DIR }, "There is no database");
  await expectRefusal(["invite", "asha"], { DATA_DIR }, "is not an email address");
  await expectRefusal(["backup", join(DATA_DIR, "trial.sql")], { DATA_DIR }, "There is no database");
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

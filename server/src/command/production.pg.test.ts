import { openEngine, requestCode, verifyCode } from "@field/sync";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:https";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { testPorts } from "../../../sync/test/device";
import { jpegOf } from "../../../sync/test/phone";
import { ADMIN_EMAIL, itemOf, signIn } from "../../test/client";
import { eventually, launch } from "../../test/command";
import { createRunningBatch } from "../../test/district";
import { freePort } from "../../test/postgres";
import { MAIL_PASSWORD, productionSettings, startProduction } from "../../test/production";

async function query(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

test("the first admin signs in by mail, a phone syncs over HTTPS, and the log tells no secrets", async () => {
  const { backend, mail, command, settings } = await startProduction();
  expect(backend.url).toMatch(/^https:/);
  const admin = await signIn(backend);
  expect(mail.inbox[0].raw).toContain("From: Field Staff <staff@example.org>");
  expect(mail.inbox[0].text).toMatch(/Your sign-in code is (\d{6}).*आपका OTP है \1/s);
  const { tutor, students, markOf, programId, studentFields } = await createRunningBatch(admin, 3);

  await tutor.call("PATCH", "/me", { language: "hi" });
  const http = { client: backend.client, nativeGzip: false };
  const { email } = tutor.user;
  await requestCode(http, backend.url, email);
  expect(mail.inbox.find(({ to }) => to === email).text).toContain(backend.url);
  expect(mail.inbox.at(-1).text).toMatch(/आपका OTP है.*Your sign-in code/s);
  const session = await verifyCode(http, backend.url, email, await backend.codeFor(email));
  const phone = await openEngine(testPorts({ http }), session);
  onTestFinished(() => phone.close());
  await phone.sync();
  await phone.save(students.map((student) => ({ table: "attendance" as const, row: markOf(student) })));
  await phone.savePhoto(students[0].id, jpegOf("portrait"));
  await phone.sync();
  expect(phone.status).toMatchObject({ phase: "idle", pending: 0, discarded: 0 });
  expect(await admin.get("/engagement", { programId })).toMatchObject([{ enrolled: 3, present: 3 }]);

  const { headers } = await backend.request("GET", "/health");
  expect(headers["strict-transport-security"]).toBe("max-age=31536000");
  expect((await backend.request("GET", "/openapi.json")).body.paths).toHaveProperty(["/sync/push"]);
  expect((await backend.request("GET", "/demo")).status).toBe(404);

  // A name in a search, in a missing page, and in a query that the database refuses.
  await admin.get("/sync/slice", { q: "Kamla" });
  await admin.request("GET", "/Kamla?q=Kamla");
  await query(settings.DATABASE_URL, "alter table students add check (grade <> 7)");
  const items = [itemOf("students", studentFields({ grade: 7 }))];
  expect((await tutor.request("POST", "/sync/push", { items })).status).toBe(500);

  const { code, output } = await command.stop();
  expect(code).toBe(0);
  expect(output).toContain('"route":"/sync/push","status":200');
  expect(output).toContain("request failed");
  const secrets = [session.token, session.refreshToken, admin.session.token, MAIL_PASSWORD];
  for (const secret of [...secrets, "Kamla", "Asha", "Child", "Test tutor", "@example.org"])
    expect(output).not.toContain(secret);
  for (const { text } of mail.inbox.filter(({ text }) => text.includes("sign-in code")))
    expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b${/\d{6}/.exec(text)[0]}\\b`));
});

test("when mail is down the user is told, and can try again", async () => {
  const { backend, mail, command } = await startProduction();
  mail.refusing = true;
  expect(await backend.request("POST", "/auth/code", { body: { email: ADMIN_EMAIL } })).toMatchObject({
    status: 503,
    body: { error: "mail_unavailable" },
  });
  mail.refusing = false;
  expect((await signIn(backend)).user.role).toBe("admin");
  expect(command.output).toContain("could not be sent through SMTP_URL");
  expect(command.output).not.toContain(ADMIN_EMAIL);
});

test("an invitation is mailed in both languages with the address to open, and stands when mail is down", async () => {
  const { backend, mail, command } = await startProduction({ PUBLIC_URL: "https://staff.example.org" });
  const admin = await signIn(backend);
  const invitation = { email: "mera@example.org", name: "मीरा <b>जोशी", role: "tutor", scopes: [] };
  const { id } = await admin.call("POST", "/admin/users", invitation, {
    "x-forwarded-host": "other.example",
  });
  await admin.call("PATCH", `/admin/users/${id}`, { email: "meera@example.org" });
  expect(mail.inbox.slice(1).map(({ to }) => to)).toEqual(["mera@example.org", "meera@example.org"]);
  for (const { text, raw } of mail.inbox.slice(1)) {
    expect(text).toMatch(/Hello मीरा <b>जोशी,.*\n(https:\/\/staff\.example\.org)\s.*नमस्ते.*\n\1\s/s);
    expect(raw).toContain("Content-Type: text/plain");
  }

  mail.refusing = true;
  const unmailed = await admin.call("POST", "/admin/users", { ...invitation, email: "ravi@example.org" });
  expect(unmailed.status).toBe("invited");
  await eventually(() => expect(command.output).toContain("An invitation could not be sent"));
  expect(command.output).not.toContain("ravi@");
});

test("ten pushes of nothing but brackets are refused by a server with little memory", async () => {
  const { backend } = await startProduction({ NODE_OPTIONS: "--max-old-space-size=256" });
  const admin = await signIn(backend);
  const payload = "[".repeat(900_000) + "]".repeat(900_000);
  const body = Buffer.from(`{"items":[{"id":"1","table":"schools","op":"insert","payload":${payload}}]}`);
  const push = () => admin.request("POST", "/sync/push", body, { "content-type": "application/json" });
  const replies = await Promise.all(Array.from({ length: 10 }, push));
  expect(replies.map(({ body }) => body.error)).toEqual(Array(10).fill("json_too_complex"));
  expect((await backend.request("GET", "/health")).status).toBe(200);
});

test("it starts while the mail server is away, and says so", async () => {
  const { backend, command } = await startProduction({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  expect(command.output).toContain("SMTP_URL cannot be used now");
  expect((await backend.request("GET", "/health")).status).toBe(200);
});

test("a setting that does not work stops the start, by name", async () => {
  const { settings } = await productionSettings();
  const wrong = {
    SMTP_URL: settings.SMTP_URL.replace(MAIL_PASSWORD, "old-s3cret"),
    DATABASE_URL: `postgres://staff:s3cret@127.0.0.1:${await freePort()}/staff`,
    PORT: new URL(settings.SMTP_URL).port,
  };
  for (const [name, value] of Object.entries(wrong)) {
    const { code, output } = await launch(["serve"], { ...settings, [name]: value }).ended;
    expect(output).toMatch(new RegExp(`^field-staff: ${name} does not work: .+$`, "m"));
    expect(output).not.toMatch(/^\s+at /m);
    expect(output).not.toContain("s3cret");
    expect(code).toBe(1);
  }
});

test("behind a proxy, only what that proxy got over HTTPS is answered", async () => {
  const plain = { TLS_CERT_FILE: "", TLS_KEY_FILE: "" };
  const headers = { "x-forwarded-proto": "https" };
  const { backend, command } = await startProduction({ ...plain, TRUST_PROXY: "127.0.0.1" });
  expect(command.output).toContain("Set PUBLIC_URL");
  const secure = await backend.request("GET", "/openapi.json", { headers });
  expect(secure).toMatchObject({ status: 200, headers: { "strict-transport-security": expect.any(String) } });
  expect((await backend.request("GET", "/openapi.json")).body.error).toBe("https_required");
  expect((await backend.request("GET", "/health")).status).toBe(200);

  const other = await startProduction({ ...plain, TRUST_PROXY: "127.0.0.2" });
  expect((await other.backend.request("GET", "/openapi.json", { headers })).status).toBe(403);
});

test("health follows the database", async () => {
  const { backend, settings } = await startProduction();
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  const cluster = process.env.TEST_DATABASE_URL;
  await query(cluster, `alter database ${name} allow_connections false`);
  await query(
    cluster,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect((await backend.request("GET", "/health")).status).toBe(503);
  await query(cluster, `alter database ${name} allow_connections true`);
  expect((await backend.request("GET", "/health")).status).toBe(200);
});

test("a push that is on its way when the server is told to stop is still answered", async () => {
  const { backend, command, settings } = await startProduction();
  const admin = await signIn(backend);
  const push = request(`${backend.url}/sync/push`, {
    method: "POST",
    ca: readFileSync(settings.TLS_CERT_FILE),
    headers: {
      authorization: `Bearer ${admin.session.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(push, "continue");
  const ended = command.stop();
  await eventually(() => expect(backend.request("GET", "/health")).rejects.toThrow());

  push.end(JSON.stringify({ items: [itemOf("centers", { name: "Rampur", district: "Sitapur" })] }));
  const [reply] = await once(push, "response");
  expect(JSON.parse(Buffer.concat(await reply.toArray()).toString()).results).toMatchObject([
    { result: "ok" },
  ]);
  expect((await ended).code).toBe(0);
});

test("invite lets in a new admin, and brings back one who was disabled", async () => {
  const { backend, settings } = await startProduction();
  const admin = await signIn(backend);
  const { user } = await admin.invite("tutor");
  await admin.call("PATCH", `/admin/users/${user.id}`, { status: "disabled" });
  const { DATABASE_URL } = settings;

  expect((await launch(["invite", user.email.toUpperCase()], { DATABASE_URL }).ended).code).toBe(0);
  expect((await signIn(backend, user.email)).user).toMatchObject({ id: user.id, role: "admin" });
  await launch(["invite", "meera@example.org", "--name", "मीरा जोशी"], { DATABASE_URL }).ended;
  expect((await signIn(backend, "meera@example.org")).user).toMatchObject({
    name: "मीरा जोशी",
    role: "admin",
  });
});

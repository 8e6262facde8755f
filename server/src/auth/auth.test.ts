import { DAY_MS, MINUTE_MS } from "@field/core";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { signIn } from "../../test/client";
import { startTestServer } from "../../test/server";
import { buildApp } from "../app";
import { sessions, signInCodes } from "../db/schema";
import { inviteUser } from "../admin/users";

let server;
let now = Date.parse("2027-01-06T06:00:00Z");
beforeAll(async () => void (server = await startTestServer({ context: { now: () => now } })));
afterAll(() => server.close());

const post = (path, body) => server.request("POST", path, { body });
const outcome = async (reply) => [(await reply).status, (await reply).body.error];
const wrongCode = (email) => (server.codeFor(email) === "000000" ? "111111" : "000000");

async function invited() {
  const email = `${randomUUID()}@example.org`;
  await inviteUser(server.context, { email, name: "Test tutor", role: "tutor", scopes: [] });
  return email;
}

async function withCode() {
  const email = await invited();
  await post("/auth/code", { email });
  return { email, code: server.codeFor(email) };
}

test("an uninvited email gets no code and no session", async () => {
  const before = await server.db.$count(sessions);
  const email = "stranger@example.org";
  expect(await outcome(post("/auth/code", { email }))).toEqual([404, "not_invited"]);
  expect(await outcome(post("/auth/verify", { email, code: "123456" }))).toEqual([400, "wrong_code"]);
  expect(await server.db.$count(sessions)).toBe(before);
});

test("a code works once, typed in any case or script, and activates the account", async () => {
  const { email, code } = await withCode();
  const typed = {
    email: ` ${email.toUpperCase()} `,
    code: code.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]),
  };
  expect((await post("/auth/verify", typed)).body.user).toMatchObject({
    email,
    status: "active",
    scopes: [],
  });
  expect((await post("/auth/verify", typed)).status).toBe(400);
});

test.each([
  [4, 200],
  [5, 400],
])("after %i wrong tries at once, the right code gets %i", async (tries, status) => {
  const { email, code } = await withCode();
  await Promise.all(
    Array.from({ length: tries }, () => post("/auth/verify", { email, code: wrongCode(email) })),
  );
  expect((await post("/auth/verify", { email, code })).status).toBe(status);
});

test.each([
  [-1, 200],
  [0, 400],
])("%i ms past ten minutes, a code gets %i", async (past, status) => {
  const answer = await withCode();
  now += 10 * MINUTE_MS + past;
  expect((await post("/auth/verify", answer)).status).toBe(status);
});

test("a sixth code in an hour is refused only while another is good, and says for how long", async () => {
  const email = await invited();
  const asked = await Promise.all(Array.from({ length: 6 }, () => post("/auth/code", { email })));
  expect(asked.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  now += 4 * MINUTE_MS;
  expect(await post("/auth/code", { email })).toMatchObject({
    headers: { "retry-after": "360" },
    body: { error: "too_many_codes", retryAfterSeconds: 360 },
  });
  now += 6 * MINUTE_MS;
  expect((await post("/auth/code", { email })).status).toBe(204);
  expect((await post("/auth/code", { email })).status).toBe(429);
});

test("asking again leaves the code in the inbox good", async () => {
  const answer = await withCode();
  for (let asked = 0; asked < 6; asked += 1) await post("/auth/code", { email: answer.email });
  expect((await post("/auth/verify", answer)).status).toBe(200);
});

/** The request is handed to the app in memory, as if it had come from this address. */
async function verifyFrom(remoteAddress, email, code = "0000000") {
  const reply = await server.app.inject({
    method: "POST",
    url: "/auth/verify",
    body: { email, code },
    remoteAddress,
  });
  return reply.json().error ?? "signed in";
}

async function withFiveCodes() {
  const email = await invited();
  for (let asked = 0; asked < 6; asked += 1) {
    now += 1;
    await post("/auth/code", { email });
  }
  return { email, code: server.codeFor(email) };
}

test("a stranger in the same room who asks for six codes and tries five locks nobody out", async () => {
  const { email, code } = await withFiveCodes();
  for (let tried = 0; tried < 5; tried += 1) expect(await verifyFrom("192.0.2.1", email)).toBe("wrong_code");
  expect(await verifyFrom("192.0.2.1", email, code)).toBe("signed in");
});

test.each([
  ["IPv4 address", () => "192.0.2.1"],
  ["IPv6 network", (tried) => `2001:db8:1:${tried + 1}::1`],
])("one %s gets fifteen wrong tries a day, and spends nobody else's", async (_kind, addressOf) => {
  const { email, code } = await withFiveCodes();
  const answers = [];
  for (let tried = 0; tried < 16; tried += 1) answers.push(await verifyFrom(addressOf(tried), email));
  expect(answers).toEqual([...Array(15).fill("wrong_code"), "too_many_tries"]);
  expect(await verifyFrom(addressOf(0), email, code)).toBe("too_many_tries");
  expect(await verifyFrom("198.51.100.7", email, code)).toBe("signed in");

  now += DAY_MS;
  await post("/auth/code", { email });
  expect(await verifyFrom(addressOf(0), email, server.codeFor(email))).toBe("signed in");
});

test("all networks together get 150 wrong tries a day", async () => {
  const { email } = await withCode();
  const answers = [];
  for (let tried = 1; tried <= 151; tried += 1) answers.push(await verifyFrom(`192.0.2.${tried}`, email));
  expect(answers).toEqual([...Array(150).fill("wrong_code"), "too_many_tries"]);
});

test("while mail is down the user is told, and loses none of their codes", async () => {
  const email = await invited();
  const mailless = await buildApp({ ...server.context, sendCode: () => Promise.reject(new Error("down")) });
  for (let tried = 0; tried < 8; tried += 1) {
    const reply = await mailless.inject({ method: "POST", url: "/auth/code", body: { email } });
    expect([reply.statusCode, reply.json().error]).toEqual([503, "mail_unavailable"]);
  }
  expect((await signIn(server, email)).user.email).toBe(email);
});

test("sixty people at one address sign in within the default rate limit", async () => {
  const room = await buildApp(server.context);
  const statuses = new Set();
  for (let person = 0; person < 60; person += 1) {
    const email = await invited();
    await room.inject({ method: "POST", url: "/auth/code", body: { email } });
    const body = { email, code: server.codeFor(email) };
    statuses.add((await room.inject({ method: "POST", url: "/auth/verify", body })).statusCode);
  }
  expect([...statuses]).toEqual([200]);
});

test("a user past the rate limit is refused, and another is not", async () => {
  const strict = await buildApp(server.context, { requestsPerMinute: 2 });
  const [busy, other] = [await signIn(server, await invited()), await signIn(server, await invited())];
  const replies = [];
  for (const { session } of [busy, busy, busy, other]) {
    replies.push(
      await strict.inject({ url: "/sync/pull", headers: { authorization: `Bearer ${session.token}` } }),
    );
  }
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429, 200]);
  expect(replies[2].json()).toEqual({ error: "too_many_requests" });
  expect(Number(replies[2].headers["retry-after"])).toBeGreaterThan(0);
});

test("stale tokens are rate-limited, and cost their address neither its sign-ins nor its live tokens", async () => {
  const strict = await buildApp(server.context, { requestsPerMinute: 2 });
  const { session } = await signIn(server, await invited());
  const statuses = [];
  for (const token of ["stale", "staler", "stalest", session.token]) {
    const headers = { authorization: `Bearer ${token}` };
    statuses.push((await strict.inject({ url: "/sync/pull", headers })).statusCode);
  }
  expect(statuses).toEqual([401, 401, 429, 200]);
  const body = { refreshToken: session.refreshToken };
  expect((await strict.inject({ method: "POST", url: "/auth/refresh", body })).statusCode).toBe(200);
});

test("a disabled user's phone is told so, and its tokens stay dead when they are enabled again", async () => {
  const admin = await signIn(server);
  const staff = await signIn(server, await invited());
  const answers = async () => [
    await outcome(staff.request("GET", "/sync/pull")),
    await outcome(post("/auth/refresh", { refreshToken: staff.session.refreshToken })),
  ];
  await admin.call("PATCH", `/admin/users/${staff.id}`, { status: "disabled" });
  expect(await answers()).toEqual([
    [401, "unauthorized"],
    [401, "disabled"],
  ]);
  await admin.call("PATCH", `/admin/users/${staff.id}`, { status: "active" });
  expect(await answers()).toEqual([
    [401, "unauthorized"],
    [401, "unauthorized"],
  ]);
});

test("codes and tokens are stored hashed", async () => {
  const { code } = await withCode();
  const { session } = await signIn(server, await invited());
  const stored = JSON.stringify([
    await server.db.select().from(sessions),
    await server.db.select().from(signInCodes),
  ]);
  for (const secret of [`"${code}"`, session.token, session.refreshToken])
    expect(stored).not.toContain(secret);
});

test("a refresh token lasts 90 days from its last use", async () => {
  const staff = await signIn(server, await invited());
  const refresh = () => post("/auth/refresh", { refreshToken: staff.session.refreshToken });
  for (let uses = 0; uses < 2; uses += 1) {
    now += 89 * DAY_MS;
    expect((await staff.request("GET", "/sync/pull")).status).toBe(401);
    staff.session = (await refresh()).body;
    expect((await staff.request("GET", "/sync/pull")).status).toBe(200);
  }
  now += 90 * DAY_MS;
  expect(await outcome(refresh())).toEqual([401, "unauthorized"]);
});

test("signing out ends both tokens", async () => {
  const staff = await signIn(server, await invited());
  const { refreshToken } = staff.session;
  await post("/auth/sign-out", { refreshToken });
  expect((await staff.request("GET", "/sync/pull")).status).toBe(401);
  expect((await post("/auth/refresh", { refreshToken })).status).toBe(401);
});

test("a user's language is kept", async () => {
  const staff = await signIn(server, await invited());
  await staff.call("PATCH", "/me", { language: "hi" });
  expect((await staff.pull())[0].user.language).toBe("hi");
});

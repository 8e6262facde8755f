import { DAY_MS } from "@field/core";
import { requestCode, revokeSignedOut, verifyCode } from "@field/sync";
import { AxiosError } from "axios";
import { expect, test, vi } from "vitest";
import { Staff } from "../../server/test/client";
import { answering, clear, down, linkTo, losingReplies, only } from "../test/link";
import { jpegOf, Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

test("signing in names each failure", async () => {
  const { email } = (await world.batchOf(0)).tutor.user;
  const link = linkTo(world.server);
  const where = [{ client: link.client, nativeGzip: false }, "https://field.example.org"] as const;
  await expect(requestCode(...where, "stranger@example.org")).rejects.toMatchObject({ code: "not_invited" });
  await requestCode(...where, email);
  await expect(verifyCode(...where, email, "1")).rejects.toMatchObject({
    failure: "refused",
    code: "wrong_code",
  });
  const code = await world.server.codeFor(email);
  expect(await verifyCode(...where, email, code)).toMatchObject({ serverUrl: where[1], user: { email } });

  for (const [fault, failure] of [
    [down, "offline"],
    [answering(200, { hello: "world" }), "garbled"],
  ] as const) {
    link.interference = fault;
    await expect(requestCode(...where, email)).rejects.toMatchObject({ failure });
    await expect(verifyCode(...where, email, code)).rejects.toMatchObject({ failure });
  }
});

test("calls that meet an expired token share one refresh, and a lost refresh signs nobody out", async () => {
  const phone = await Phone.of((await world.batchOf(0)).coordinator);
  await world.pass(8 * DAY_MS);
  phone.link.interference = only("/refresh", losingReplies);
  await phone.engine.sync();
  expect(phone.engine.status.failure).toBe("offline");

  phone.link.interference = clear;
  await Promise.all([
    phone.engine.sync(),
    phone.engine.api.get("/sync/staff"),
    phone.engine.api.get("/sync/staff"),
  ]);
  expect(phone.engine.status.phase).toBe("idle");
  expect(phone.eventsNamed("tokens")).toHaveLength(1);
  expect(phone.eventsNamed("signedOut")).toEqual([]);
});

test.for([
  ["a database time-out", answering(500, { error: "server_error" })],
  ["a proxy's 401 page", answering(401, "<html>Authorization Required</html>")],
  ["a gateway's own JSON", answering(401, { error: "Unauthorized" })],
] as const)("%s signs nobody out", async ([, fault]) => {
  const phone = await Phone.of((await world.batchOf(1)).tutor);
  await world.pass(8 * DAY_MS);
  for (const interference of [fault, only("/refresh", fault)]) {
    phone.link.interference = interference;
    await phone.engine.sync();
    expect(phone.engine.status.phase).toBe("failed");
  }
  expect(phone.eventsNamed("signedOut")).toEqual([]);
  expect(await phone.engine.read("students")).toHaveLength(1);
});

test("a disabled user is signed out and wiped, and their unsent work goes if they are let back in", async () => {
  const { admin, tutor, students, markOf } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  await admin.call("PATCH", `/admin/users/${tutor.id}`, { status: "disabled" });
  await phone.engine.sync();
  expect(phone.eventsNamed("signedOut")).toEqual([{ reason: "disabled" }]);
  await expect(phone.engine.read("students")).rejects.toMatchObject({ failure: "signed_out" });
  expect(phone.holds(students[0].name)).toBe(false);

  await admin.call("PATCH", `/admin/users/${tutor.id}`, { status: "active" });
  await phone.signIn(tutor);
  await phone.engine.sync();
  expect(await phone.engine.read("attendance")).toMatchObject([{ markedBy: tutor.id }]);
  expect(phone.engine.status.pending).toBe(0);
});

test("on a shared phone the next user sees nothing of the last, whose work goes when they return", async () => {
  const { tutor, coordinator, students, markOf, batch, addStudents, enrol } = await world.batchOf(4);
  const { tutor: other } = await world.batchOf(0);
  const phone = await Phone.of(tutor);
  await enrol(batch, await addStudents(["Late Arrival"]));
  phone.link.interference = only("/pull", async (_call, deliver) => {
    const reply = await deliver();
    await phone.mark(...students.map((student) => markOf(student)));
    await phone.engine.savePhoto(students[0].id, jpegOf("portrait"));
    await phone.engine.signOut();
    return reply;
  });
  await phone.engine.sync();
  expect([phone.holds("Late Arrival"), phone.holds(students[0].name)]).toEqual([false, false]);

  phone.link.interference = clear;
  await phone.signIn(other);
  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ pending: 0, discarded: 0 });
  await phone.expectSameAsFresh();
  expect(await coordinator.synced("attendance")).toEqual([]);

  await phone.engine.signOut();
  await phone.signIn(tutor);
  expect(phone.engine.status.pending).toBe(5);
  await phone.engine.sync();
  expect((await coordinator.synced("attendance")).map(({ markedBy }) => markedBy)).toEqual(
    Array(4).fill(tutor.id),
  );
  expect(coordinator.rows("students").filter(({ photoPath }) => photoPath)).toHaveLength(1);
});

test("signing out with nothing unsent deletes the file and ends the session on the server", async () => {
  const phone = await Phone.of((await world.batchOf(1)).tutor);
  await phone.engine.signOut();
  expect(phone.disk.files.size).toBe(0);
  const formerly = new Staff(world.server, phone.session);
  await vi.waitUntil(async () => (await formerly.request("GET", "/sync/pull")).status === 401, 60_000);
});

test("a sign-out with no signal is revoked at the next chance, whoever is signed in", async () => {
  const { tutor, coordinator } = await world.batchOf(0);
  const phone = await Phone.of(tutor);
  const ports = {
    storage: phone.storage,
    timers: phone.timers,
    http: { client: phone.link.client, nativeGzip: false },
  };
  for (const nextChance of [
    () => phone.signIn(coordinator).then(() => phone.engine.sync()),
    () => revokeSignedOut(ports),
  ]) {
    const formerly = new Staff(world.server, phone.session);
    phone.link.interference = down;
    await phone.engine.signOut();
    expect((await formerly.request("GET", "/sync/pull")).status).toBe(200);
    phone.link.interference = clear;
    await nextChance();
    await vi.waitUntil(() => phone.storage.values.size === 0, 60_000);
    expect((await formerly.request("GET", "/sync/pull")).status).toBe(401);
  }
});

test.for([
  [
    "java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
    "certificate",
  ],
  ["Chain validation failed", "certificate"],
  ['Unable to resolve host "field.example.org": No address associated with hostname', "offline"],
])("Android's %j is %s", async ([responseText, failure]) => {
  const phone = await Phone.of((await world.batchOf(0)).tutor);
  // As axios reports React Native's XMLHttpRequest, which keeps the exception's message as its text.
  const error = new AxiosError("Network Error", AxiosError.ERR_NETWORK, undefined, { responseText });
  phone.link.interference = () => Promise.reject(error);
  await phone.engine.sync();
  expect(phone.engine.status.failure).toBe(failure);
});

test("a CSV comes as text, its refusal as an error, and a file goes up as its bytes", async () => {
  const phone = await Phone.of((await world.batchOf(0)).coordinator);
  const { api } = phone.engine;
  phone.link.interference = async () => ({
    status: 200,
    headers: { "content-type": "text/csv; charset=utf-8" },
    body: "\uFEFFनाम",
  });
  expect(await api.getText("/file")).toBe("नाम");
  phone.link.interference = answering(200, "<html>");
  await expect(api.getText("/file")).rejects.toMatchObject({ failure: "garbled" });
  phone.link.interference = answering(403, '{"error":"out_of_reach"}');
  await expect(api.getText("/file")).rejects.toMatchObject({ code: "out_of_reach" });
  phone.link.interference = answering(200, {});
  await api.postBytes("/file", {}, new Uint8Array([1, 2, 3, 4]).subarray(1, 3));
  expect([...phone.link.calls.at(-1).body]).toEqual([2, 3]);
});

test("unsent work is never sent to another server", async () => {
  const { tutor, students, markOf } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  await phone.signIn(tutor, "https://other.example.org");
  await phone.engine.sync();
  expect(phone.callsTo("/push")).toEqual([]);
  await phone.signIn(tutor, "https://FIELD.example.org/");
  expect(phone.engine.status.pending).toBe(1);
});

test("a call with an ETag gives null while nothing has changed", async () => {
  const { coordinator, programId } = await world.batchOf(1);
  const { api } = (await Phone.of(coordinator)).engine;
  const first = await api.getIfChanged("/engagement", { programId }, null);
  expect(first.data).toMatchObject([{ enrolled: 1 }]);
  expect(await api.getIfChanged("/engagement", { programId }, first.etag)).toBeNull();
});

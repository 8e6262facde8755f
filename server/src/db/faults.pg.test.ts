// The server reaches PostgreSQL through a relay on loopback, which can drop or freeze its connections.
import { sql } from "drizzle-orm";
import { once } from "node:events";
import { appendFileSync, cpSync } from "node:fs";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { join } from "node:path";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { itemOf } from "../../test/client";
import { scratchFolder } from "../../test/command";
import { createDatabase, lockChangeClock } from "../../test/postgres";
import { MIGRATIONS, startTestServer } from "../../test/server";
import { openPostgres } from "./open";
import { SERVER_LIMITS } from "./postgres";
import { snapshot, writeTransaction } from "./transactions";

async function startRelay(url: string) {
  const target = new URL(url);
  const sockets = new Set<Socket>();
  const relay = { url: "", dropsAtBegin: 0, frozen: false };
  const listener = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on("error", () => {}).on("close", () => to.destroy());
      from.on("data", (bytes) => {
        if (from === near && relay.dropsAtBegin > 0 && bytes.includes("begin")) {
          relay.dropsAtBegin -= 1;
          near.destroy();
        } else if (!relay.frozen) to.write(bytes);
      });
    }
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  relay.url = Object.assign(new URL(url), { port: (listener.address() as AddressInfo).port }).href;
  return relay;
}

/** `changes` shortens limits, lane by lane. */
async function start(changes = {}, migrations = MIGRATIONS) {
  const url = await createDatabase(process.env.TEST_DATABASE_URL);
  const relay = await startRelay(url);
  const limits = structuredClone(SERVER_LIMITS);
  for (const [lane, { settings, ...rest }] of Object.entries<any>(changes))
    Object.assign(Object.assign(limits[lane], rest).settings, settings);
  const database = await openPostgres(relay.url, migrations, limits);
  const server = await startTestServer({ context: { db: database.db } });
  const { admin } = server;
  const push = () =>
    admin.request("POST", "/sync/push", {
      items: [itemOf("centers", { name: "Rampur", district: "Sitapur" })],
    });
  const pull = () => admin.request("GET", "/sync/pull?pending=0");
  const health = () => server.request("GET", "/health");
  return { ...database, url, relay, admin, push, pull, health };
}

const times = (count, call) => Promise.all(Array.from({ length: count }, call));

function expectToldToWait(replies, error = expect.any(String)) {
  for (const reply of replies) {
    expect(reply).toMatchObject({ status: 503, body: { error } });
    expect(Number(reply.headers["retry-after"])).toBeGreaterThanOrEqual(5);
  }
}

test("connections that drop at `begin` are replaced, and the pools still close", async () => {
  const { db, close, relay, push, pull } = await start();
  relay.dropsAtBegin = 24;
  expectToldToWait([...(await times(12, push)), ...(await times(12, pull))], "database_unavailable");
  expect([(await push()).status, (await pull()).status]).toEqual([200, 200]);

  const { connections } = SERVER_LIMITS.reads;
  let open = 0;
  await times(connections, () =>
    snapshot(db, () => ((open += 1), vi.waitUntil(() => open === connections, 60_000))),
  );
  await close();
});

test("while the change clock is locked reads answer, and writes wait their turn or are refused", async () => {
  const { close, url, admin, push, pull, health } = await start({
    writes: { mostWaiting: 8, waitMs: 100_000, replyMs: 100_000, settings: { lock_timeout: "100s" } },
  });
  const unlock = await lockChangeClock(url);
  const replies = [];
  const pushes = times(30, () => push().then((reply) => replies.push(reply)));
  await vi.waitUntil(() => replies.length === 20, 60_000);
  expectToldToWait(replies, "overloaded");
  for (const { status } of [...(await times(20, pull)), await health()]) expect(status).toBe(200);

  await unlock();
  await pushes;
  expect(replies.slice(20).map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect(await admin.synced("centers")).toHaveLength(10);
  await close();
});

test("a write that has waited too long is refused, and never runs afterwards", async () => {
  const { close, url, admin, push } = await start({
    writes: { waitMs: 100, settings: { lock_timeout: "500ms" } },
  });
  const unlock = await lockChangeClock(url);
  expectToldToWait(await times(10, push));
  await unlock();
  expect((await push()).status).toBe(200);
  expect(await admin.synced("centers")).toHaveLength(1);
  await close();
});

test("a pull does not wait for a stalled write that holds its sign-in's row", async () => {
  const { close, url, pull } = await start();
  const writer = new pg.Client(url);
  await writer.connect();
  await writer.query("begin; select from sessions for update");
  for (const { status } of await times(10, pull)) expect(status).toBe(200);
  await writer.end();
  await close();
});

test("a writer that freezes loses the change clock, and what it wrote", async () => {
  const { db, close, admin, push } = await start({
    writes: { settings: { idle_in_transaction_session_timeout: "2s" } },
  });
  let meanwhile;
  const frozen = writeTransaction(db, Date.now(), async (tx) => {
    await tx.execute(sql`delete from activities`);
    meanwhile = await push();
  });
  await expect(frozen).rejects.toThrow();
  expect(meanwhile.status).toBe(200);
  expect(await admin.synced("activities")).not.toEqual([]);
  await close();
});

test("while PostgreSQL is frozen every call is told to wait, and afterwards all is as before", async () => {
  const { db, close, relay, push, pull, health } = await start({
    quick: { waitMs: 500, replyMs: 2000 },
    writes: { replyMs: 3000 },
  });
  const caughtMidway = writeTransaction(db, Date.now(), async () => {
    relay.frozen = true;
  });
  const failed = expect(caughtMidway).rejects.toThrow("timeout");
  await vi.waitUntil(() => relay.frozen, 60_000);
  expectToldToWait((await Promise.all([times(5, push), times(5, pull), health()])).flat());
  await failed;

  relay.frozen = false;
  for (const call of [push, pull, health]) expect((await call()).status).toBe(200);
  await close();
});

test("a query that runs too long is ended, though never a migration", async () => {
  const migrations = scratchFolder();
  cpSync(MIGRATIONS, migrations, { recursive: true });
  appendFileSync(join(migrations, "0001_defaults.sql"), "--> statement-breakpoint\nselect pg_sleep(2.5)");
  const hurried = { settings: { statement_timeout: "2s" } };
  const { db, close } = await start({ reads: hurried, writes: hurried }, migrations);
  await expect(db.execute(sql`select pg_sleep(60)`)).rejects.toMatchObject({ cause: { code: "57014" } });
  await close();
});

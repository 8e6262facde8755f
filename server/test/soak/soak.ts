// A bad day, for the test and the benchmark alike. It throws when a promise is broken.
import { keyOf } from "@field/core";
import { sql } from "drizzle-orm";
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import type { Db } from "../../src/db/database";
import { openPostgres } from "../../src/db/open";
import { attendance, receipts } from "../../src/db/schema";
import { lockChangeClock, startPostgres } from "../postgres";
import { MIGRATIONS, startTestServer } from "../server";
import { diceOf } from "../../../sync/test/dice";
import { openPhones, Traffic, type MarkingPhone } from "./phones";
import { ApiProcess } from "./servers";

const CRASHES = 20;
const PATIENCE_MS = 240_000;
/** Among all phones, however many. */
const SAVES_PER_SECOND = 50;

async function until(what: string, holds: () => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await holds())) {
    assert(Date.now() < deadline, `Gave up waiting until ${what}`);
    await sleep(25);
  }
}

const isSettled = ({ engine: { status } }: MarkingPhone) =>
  status.phase === "idle" && status.downloaded && status.pending === 0;

/** Each phone syncs to the end, as a user would: again after a refusal, once the wait is over. */
const syncAll = (phones: MarkingPhone[]) =>
  Promise.all(
    phones.map(async (phone) => {
      const { engine } = phone;
      const deadline = Date.now() + PATIENCE_MS;
      do {
        assert(Date.now() < deadline, `A phone never settled: ${JSON.stringify(engine.status)}`);
        await until("a phone may sync", () => engine.status.phase !== "syncing" && phone.maySync());
        await engine.sync();
      } while (!isSettled(phone));
    }),
  );

async function checkNothingLost(db: Db, phones: MarkingPhone[], { answered, savedKeys }: Traffic) {
  const results = new Map((await db.select().from(receipts)).map(({ itemId, result }) => [itemId, result]));
  const rows = await db.select().from(attendance);
  const marks = new Map(rows.map((row) => [keyOf("attendance", row), row]));
  const lost = [...answered].filter(
    ([id, { result, payload }]) =>
      results.get(id) !== result ||
      result === "forbidden" ||
      (result === "ok" && !(marks.get(keyOf("attendance", payload))?.updatedAt >= payload.updatedAt)),
  );
  assert.deepEqual(lost.slice(0, 5), [], "Answered items were refused or lost");
  assert.deepEqual(new Set(marks.keys()), savedKeys, "Saved marks did not arrive");

  const listed = (list) => list.map((mark) => `${keyOf("attendance", mark)} ${mark.status}`).sort();
  for (const { engine, batchId } of phones) {
    assert.deepEqual(
      listed(await engine.read("attendance")),
      listed(rows.filter((row) => row.batchId === batchId)),
    );
  }
}

export async function soak(phoneCount: number) {
  const cleanUps: (() => unknown)[] = [];
  try {
    return await runSoak(phoneCount, (cleanUp) => cleanUps.unshift(cleanUp));
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

async function runSoak(phoneCount: number, atEnd: (cleanUp: () => unknown) => void) {
  const cluster = await startPostgres();
  atEnd(cluster.stop);
  const { db, close } = await openPostgres(cluster.url, MIGRATIONS);
  atEnd(close);
  const { admin } = await startTestServer({ context: { db } });
  const victim = await ApiProcess.start(cluster.url, "victim");
  atEnd(() => victim.signal("SIGKILL"));
  const other = await ApiProcess.start(cluster.url, "other");
  atEnd(() => other.signal("SIGKILL"));

  const dice = diceOf("soak");
  const pickUrl = () => `http://127.0.0.1:${dice.pick([victim, other].filter((api) => api.inService)).port}`;
  const traffic = new Traffic(pickUrl);
  const phones = await openPhones(admin, phoneCount, traffic, dice);
  atEnd(() => Promise.all(phones.map(({ engine }) => engine.close())));

  const answeredMore = (count: number, target = traffic.answered.size + count) =>
    until("more items are answered", () => traffic.answered.size >= target);
  const connectionThat = (condition: string) =>
    until(`a connection has ${condition}`, async () => {
      // A connection of ours may have died in the last crash.
      const found = await db.$count(sql`pg_stat_activity`, sql.raw(condition)).catch(() => 0);
      return found > 0;
    });
  const seconds: Record<string, number> = {};
  async function stage(name: string, run: () => Promise<unknown>) {
    const start = Date.now();
    await run();
    seconds[name] = Math.round((Date.now() - start) / 1000);
  }

  await stage("every phone's first sync, at once", () => syncAll(phones));

  let readsDuringStall = 0;
  await stage("six days from each, while writes are stalled", async () => {
    const unlock = await lockChangeClock(cluster.url);
    for (const { engine } of phones) engine.setOnline(false);
    for (const phone of phones) for (let day = 1; day <= 6; day += 1) await phone.mark(day);
    for (const { engine } of phones) engine.setOnline(true);
    await connectionThat("wait_event_type = 'Lock'");
    const overloadedBefore = traffic.replies["503 overloaded"];
    const headers = { authorization: `Bearer ${admin.session.token}` };
    await until("writes are refused and reads answered", async () => {
      const replies = await Promise.all(
        ["/sync/pull", "/health"].map((path) => fetch(pickUrl() + path, { headers })),
      );
      await Promise.all(replies.map((reply) => reply.text()));
      if (replies.every(({ ok }) => ok)) readsDuringStall += 1;
      await sleep(200);
      return readsDuringStall >= 10 && traffic.replies["503 overloaded"] !== overloadedBefore;
    });
    await unlock();
  });

  let working = true;
  const work = Promise.all(
    phones.map(async (phone) => {
      while (working) {
        // In short naps, so that stopping takes no time.
        const dueAt = Date.now() + dice.below((2000 * phoneCount) / SAVES_PER_SECOND);
        while (working && Date.now() < dueAt) await sleep(250);
        if (working) await phone.mark(1 + dice.below(5));
      }
    }),
  );
  const stopWork = () => ((working = false), work);
  atEnd(stopWork);

  await stage("a process killed", async () => {
    await answeredMore(1000);
    victim.signal("SIGKILL");
    await answeredMore(500);
    await victim.launch();
  });

  await stage("a process frozen while it holds the change clock", async () => {
    const unlock = await lockChangeClock(cluster.url);
    await connectionThat("application_name = 'victim' and wait_event_type = 'Lock'");
    victim.signal("SIGSTOP");
    victim.inService = false;
    await unlock();
    await connectionThat(
      "application_name = 'victim' and state = 'idle in transaction' and backend_xid is not null",
    );
    await answeredMore(2000);
    victim.signal("SIGCONT");
    victim.inService = true;
  });

  await stage(`${CRASHES} database crashes`, async () => {
    for (let crash = 0; crash < CRASHES; crash += 1) {
      await answeredMore(100);
      // Holding the change clock makes sure of a push in mid-transaction.
      const unlock = crash % 2 ? await lockChangeClock(cluster.url) : null;
      if (unlock) await connectionThat("wait_event_type = 'Lock'");
      await cluster.crash();
      await unlock?.();
    }
  });

  await stage("catching up", async () => {
    await stopWork();
    // The second round brings each phone what the first sent.
    await syncAll(phones);
    await syncAll(phones);
  });

  const { replies, withoutRetryAfter, tooSoon, signedOut } = traffic;
  assert.deepEqual(Object.keys(replies).sort(), ["200", "503 database_unavailable", "503 overloaded"]);
  assert.deepEqual([await victim.stop(), await other.stop()], [0, 0], "A pool lost a connection");
  await checkNothingLost(db, phones, traffic);
  assert.deepEqual(
    { withoutRetryAfter, tooSoon, signedOut },
    { withoutRetryAfter: 0, tooSoon: 0, signedOut: 0 },
  );
  return { answered: traffic.answered.size, replies, readsDuringStall, seconds };
}

import { keyOf } from "@field/core";
import { openEngine, systemTimers, type SyncEngine } from "@field/sync";
import { create } from "axios";
import { sql } from "drizzle-orm";
import { fork } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";
import { openPostgres } from "../../server/src/db/database";
import { attendance, receipts } from "../../server/src/db/schema";
import { writeTransaction } from "../../server/src/db/transactions";
import type { Staff } from "../../server/test/client";
import { createDistrict } from "../../server/test/district";
import { freePort, startPostgres } from "../../server/test/postgres";
import { MIGRATIONS, startTestServer } from "../../server/test/server";
import { testPorts } from "../test/device";
import { diceOf } from "../test/dice";
import { shownBy } from "../test/phone";

const BATCHES = 20;
const TUTORS_PER_BATCH = 10;
const PATIENCE = { timeout: 240_000, interval: 50 };

async function startApi(databaseUrl: string, port: number) {
  const script = fileURLToPath(new URL("../test/api-process.ts", import.meta.url));
  const child = fork(script, [databaseUrl, String(port)], { execArgv: ["--import", "tsx", "--no-warnings"] });
  onTestFinished(() => void child.kill("SIGKILL"));
  await once(child, "message");
  return child;
}

test(
  "200 phones lose nothing while an API process is killed and the database crashes",
  { timeout: 900_000 },
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const database = await openPostgres(cluster.url, MIGRATIONS);
    onTestFinished(database.close);
    const { admin, db } = await startTestServer({ context: { db: database.db } });
    const district = await createDistrict(admin);
    const ports = [await freePort(), await freePort()];
    const [victim] = await Promise.all(ports.map((port) => startApi(cluster.url, port)));

    // Like a load balancer, it sends each request to either process.
    const dice = diceOf("soak");
    const client = create({ proxy: false });
    client.interceptors.request.use((config) => ({
      ...config,
      baseURL: `http://127.0.0.1:${dice.pick(ports)}`,
    }));
    const answered = new Map<string, { result: string; payload: any }>();
    client.interceptors.response.use((reply) => {
      for (const { id, result } of reply.data.results ?? []) {
        answered.set(id, {
          result,
          payload: JSON.parse(reply.config.data).items.find((item) => item.id === id).payload,
        });
      }
      return reply;
    });

    const phones: { engine: SyncEngine; tutor: Staff; batchId: string; studentIds: string[] }[] = [];
    const failures = new Set<string>();
    let signedOut = 0;
    for (let made = 0; made < BATCHES; made += 1) {
      const tutors = [];
      while (tutors.length < TUTORS_PER_BATCH)
        tutors.push(await admin.invite("tutor", [{ centerId: district.centers[0].id }]));
      const batch = await district.addBatch({ tutorIds: tutors.map(({ id }) => id) });
      const students = await district.addStudents(15);
      await district.enrol(batch, students);
      for (const tutor of tutors) {
        const device = testPorts({ http: { client, nativeGzip: false }, timers: systemTimers });
        const engine = await openEngine(device, {
          ...tutor.session,
          serverUrl: `http://127.0.0.1:${ports[0]}`,
        });
        onTestFinished(engine.close);
        engine.on("status", ({ failure }) => failure && failures.add(failure));
        engine.on("signedOut", () => (signedOut += 1));
        phones.push({ engine, tutor, batchId: batch.id, studentIds: students.map(({ id }) => id) });
      }
    }

    let working = true;
    onTestFinished(() => void (working = false));
    const savedIds = new Set<string>();
    let saved = 0;
    const work = phones.map(async ({ engine, batchId, studentIds }) => {
      while (working) {
        const date = district.day(-1 - dice.below(5));
        await engine.save(
          dice.some(studentIds).map((studentId) => ({
            table: "attendance",
            row: { batchId, studentId, date, status: dice.pick(["present", "absent", "excused"] as const) },
          })),
        );
        const action = engine.pendingActions().at(-1);
        if (action && !savedIds.has(action.id)) saved += action.changes.length;
        savedIds.add(action?.id);
        await engine.sync();
        await sleep(dice.below(1500));
      }
    });
    const moreAnswers = (target = answered.size + 3000) =>
      vi.waitUntil(() => answered.size >= target, PATIENCE);

    await moreAnswers();
    victim.kill("SIGKILL");
    await moreAnswers();
    await startApi(cluster.url, ports[0]);
    await moreAnswers();
    // Holding the change clock makes sure that pushes are in mid-transaction at the crash.
    const crash = writeTransaction(db, Date.now(), async (tx) => {
      await vi.waitUntil(
        async () => (await tx.execute(sql`select from pg_locks where not granted`)).rows.length > 0,
        PATIENCE,
      );
      cluster.restart();
    });
    await expect(crash).rejects.toThrow();
    await moreAnswers();
    working = false;
    await Promise.all(work);

    const syncAll = () => Promise.all(phones.map(({ engine }) => engine.sync()));
    const settled = () =>
      phones.every(({ engine: { status } }) => status.phase === "idle" && status.pending === 0);
    // The second clean round brings each phone what the first sent.
    for (let round = 0; round < 2; round += 1) await vi.waitUntil(() => syncAll().then(settled), PATIENCE);

    expect([...failures]).toEqual(expect.arrayContaining(["offline", "server"]));
    expect(signedOut).toBe(0);
    expect(answered.size).toBe(saved);
    const stored = new Map((await db.select().from(receipts)).map(({ itemId, result }) => [itemId, result]));
    expect(
      [...answered].filter(([id, { result }]) => stored.get(id) !== result || result === "forbidden"),
    ).toEqual([]);

    const marks = new Map((await db.select().from(attendance)).map((row) => [keyOf("attendance", row), row]));
    const overwrittenByOlder = [...answered.values()].filter(
      ({ result, payload }) =>
        result === "ok" && !(marks.get(keyOf("attendance", payload))?.updatedAt >= payload.updatedAt),
    );
    expect(overwrittenByOlder).toEqual([]);

    for (const { engine, tutor } of phones) {
      await tutor.pull({ compact: true });
      expect(await shownBy(engine)).toEqual(await shownBy({ read: async (table) => tutor.rows(table) }));
    }
  },
);

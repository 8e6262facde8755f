import { toInstant } from "@field/core";
import { expect, test, vi } from "vitest";
import { answering, clear, down, hanging, losingReplies } from "../test/link";
import { Phone } from "../test/phone";
import { setUpWorld } from "../test/world";

const world = setUpWorld();

async function phoneWithAMark() {
  const { tutor, students, markOf } = await world.batchOf(1);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  return { phone, tutor };
}

test.for([
  ["a network error", down, "offline"],
  ["a 503", answering(503, { error: "database_unavailable" }), "server"],
  ["a 429", answering(429, { error: "too_many_requests" }), "busy"],
  ["a portal's page", answering(200, "<html>"), "garbled"],
] as const)(
  "after %s it retries at 30 s, 2 min and 10 min, then waits to be asked",
  async ([, fault, failure]) => {
    const { phone } = await phoneWithAMark();
    phone.link.interference = fault;
    await phone.engine.sync();
    for (const [tried, delay] of [30_000, 120_000, 600_000].entries()) {
      expect(phone.engine.status).toMatchObject({
        failure,
        nextRetryAt: toInstant(phone.engine.now() + delay),
      });
      await phone.wait(delay - 1);
      expect(phone.link.calls).toHaveLength(tried + 1);
      await phone.wait(1);
      expect(phone.link.calls).toHaveLength(tried + 2);
    }
    expect(phone.timers.delays()).toEqual([]);
    expect(phone.engine.status).toMatchObject({ pending: 1, nextRetryAt: null });
    await phone.start();
    expect(phone.pending).toMatchObject([{ attempts: 4, lastError: failure }]);

    phone.link.interference = clear;
    await phone.engine.sync();
    expect(phone.engine.status).toMatchObject({ phase: "idle", failure: null, pending: 0 });
    expect(phone.timers.delays()).toEqual([]);
  },
);

test("a save is sent a second later", async () => {
  const { phone } = await phoneWithAMark();
  await phone.wait(1000);
  expect(phone.engine.status.pending).toBe(0);
  expect(phone.link.calls.map(({ path }) => path)).toEqual(["/sync/push", "/sync/pull"]);
});

test("time known to be offline spends no attempts, and the reconnect sends", async () => {
  const { phone } = await phoneWithAMark();
  phone.engine.setOnline(false);
  await phone.wait(86_400_000);
  expect(phone.engine.status.phase).toBe("offline");
  expect(phone.pending).toMatchObject([{ attempts: 0 }]);
  phone.engine.setOnline(true);
  await phone.wait(0);
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0 });
});

test("a reconnect and Sync now together, with the reply lost, make one row", async () => {
  const { phone, tutor } = await phoneWithAMark();
  phone.engine.setOnline(false);
  phone.link.interference = losingReplies;
  phone.engine.setOnline(true);
  await phone.engine.sync();
  expect(phone.link.calls).toHaveLength(1);
  phone.link.interference = clear;
  await phone.wait(30_000);
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0, discarded: 0 });
  expect(await tutor.synced("attendance")).toHaveLength(1);
});

test("Sync now works while NetInfo says offline", async () => {
  const { phone } = await phoneWithAMark();
  phone.engine.setOnline(false);
  await phone.engine.sync();
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0 });
});

test("a request that hangs times out, and meanwhile the phone reads and saves", async () => {
  const { tutor, students, markOf } = await world.batchOf(2);
  const phone = await Phone.of(tutor);
  await phone.mark(markOf(students[0]));
  phone.link.interference = hanging;
  const syncing = phone.engine.sync();
  await vi.waitUntil(() => phone.link.calls.length === 1);
  await phone.mark(markOf(students[1]));
  expect(await phone.engine.read("attendance")).toHaveLength(2);

  phone.link.interference = clear;
  phone.timers.advance(60_000);
  await syncing;
  expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0 });
  expect(await tutor.synced("attendance")).toHaveLength(2);
});

test.for([429, 503])(
  "a %i with Retry-After is left alone for that long, unless the user asks",
  async (status) => {
    const { tutor, students, markOf } = await world.batchOf(2);
    const phone = await Phone.of(tutor);
    phone.link.interference = async () => {
      // A save's timer fires while the request is still in flight.
      await phone.mark(markOf(students[0]));
      phone.timers.advance(1000);
      return { status, headers: { "retry-after": "90" }, body: { error: "busy" } };
    };
    await phone.engine.sync();
    expect(phone.engine.status.nextRetryAt).toBe(toInstant(phone.engine.now() + 90_000));
    await phone.mark(markOf(students[1]));
    phone.engine.setOnline(false);
    phone.engine.setOnline(true);
    await phone.wait(89_999);
    expect(phone.link.calls).toHaveLength(1);
    await phone.wait(1);
    expect(phone.link.calls).toHaveLength(2);

    phone.link.interference = clear;
    await phone.engine.sync();
    expect(phone.engine.status).toMatchObject({ phase: "idle", pending: 0 });
  },
);

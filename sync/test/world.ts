import { afterAll, beforeAll } from "vitest";
import { createRunningBatch } from "../../server/test/district";
import { startTestServer } from "../../server/test/server";

/** A Tuesday, 10:00 in India. */
export const MORNING = Date.parse("2026-01-06T04:30:00Z");

/** One real server for a test file, on a clock that only moves forward, and only when a test moves it. */
export function setUpWorld() {
  const world = {
    time: MORNING,
    server: null as Awaited<ReturnType<typeof startTestServer>>,
    /** A district of its own, with a running batch of `size` students. */
    batchOf: (size: number) => createRunningBatch(world.server.admin, size),
    /** Renews the tokens of the test's own clients, which do not refresh by themselves. */
    async pass(ms: number, ...clients) {
      world.time += ms;
      for (const staff of [world.server.admin, ...clients]) {
        staff.session = await staff.call("POST", "/auth/refresh", {
          refreshToken: staff.session.refreshToken,
        });
      }
    },
  };
  beforeAll(async () => {
    world.server = await startTestServer({ context: { now: () => world.time } });
  });
  afterAll(() => world.server.close());
  return world;
}

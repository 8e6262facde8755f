import { test as base, expect } from "@playwright/test";
import { Phone } from "./phone";
import { startServer, type Server } from "./server";

export { createDistrict, createRunningBatch } from "../../server/test/district";
export { expect };

interface Fixtures {
  /** `test.use({ demo: true })` starts from the demo organisation in place of an empty database. */
  demo: boolean;
  server: Server;
  phone: Phone;
  /** A further phone, with storage of its own. */
  newPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  demo: [false, { option: true }],
  async server({ demo }, provide) {
    const server = await startServer({ demo });
    await provide(server);
    await server.close();
  },
  async newPhone({ browser, server }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (event) => crashes.push(event.error().stack));
      return new Phone(await context.newPage(), server);
    });
    for (const context of contexts) await context.close();
    expect(crashes, "uncaught errors in the app").toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
  page: ({ phone }, provide) => provide(phone.page),
});

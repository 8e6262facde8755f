// The real server, answering its parent's messages. Its database cannot load inside Jest.
import { startTestServer } from "../../server/test/server";

const server = await startTestServer();
process.on("message", async ({ id, method, args }) =>
  process.send({ id, result: await server[method](...args) }),
);
process.on("disconnect", () => process.exit());
process.send("ready");

// The API as a process of its own, for tests that kill it. Arguments: the database's address and a port.
import { buildApp } from "../../server/src/app";
import { openPostgres } from "../../server/src/db/database";
import { IST } from "../../server/test/district";
import { MIGRATIONS } from "../../server/test/server";

const [url, port] = process.argv.slice(2);
const { db } = await openPostgres(url, MIGRATIONS);
const app = await buildApp({ db, now: Date.now, utcOffsetMinutes: () => IST, sendCode: async () => {} });
await app.listen({ host: "127.0.0.1", port: Number(port) });
process.on("disconnect", () => process.exit());
process.send("listening");

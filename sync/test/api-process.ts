// The API as a process of its own, for the soak to kill and freeze. Arguments: the database's address and a port.
import { buildApp } from "../../server/src/app";
import { listen, liveContext, runUntilStopped } from "../../server/src/command/listen";
import { printCode } from "../../server/src/command/mail";
import { openPostgres } from "../../server/src/db/open";
import { MIGRATIONS } from "../../server/test/server";

const [url, port] = process.argv.slice(2);
const timeZone = "Asia/Kolkata";

await runUntilStopped(async () => {
  const database = await openPostgres(url, MIGRATIONS);
  const app = await buildApp(liveContext(database.db, timeZone, printCode));
  const running = await listen(app, database, { host: "127.0.0.1", port: Number(port), timeZone });
  process.on("disconnect", () => process.exit(1)).send("listening");
  process.channel.unref();
  return running;
});

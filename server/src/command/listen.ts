import type { FastifyServerOptions } from "fastify";
import { isIPv6, type AddressInfo } from "node:net";
import { buildApp } from "../app";
import { zoneOffset, type Context } from "../context";
import type { Database, Db } from "../db/database";
import { ApiError, type Api } from "../http/api";
import { fillSearchFields } from "../sync/search";
import { pages } from "./pages";
import type { Listening } from "./settings";
import { blaming } from "./storage";

/** The folders that come with the program. */
export interface Installation {
  migrations: string;
  web: string;
}

export interface Running {
  url: string;
  /** Answers the requests in flight, then closes the database. */
  close(): Promise<void>;
}

const GRACE_MS = 20_000;

export function liveContext(db: Db, timeZone: string, sendCode: Context["sendCode"]): Context {
  const offsetAt = zoneOffset(timeZone);
  return { db, sendCode, now: () => Date.now(), utcOffsetMinutes: () => offsetAt(Date.now()) };
}

function requireHttps(app: Api): void {
  app.addHook("onRequest", async (request, reply) => {
    if (request.protocol === "https") reply.header("strict-transport-security", "max-age=31536000");
    // A monitor on the server's own machine asks past the proxy.
    else if (request.routeOptions.url !== "/health")
      throw new ApiError(403, "https_required", {
        message: "Use HTTPS. A proxy must be in TRUST_PROXY and send X-Forwarded-Proto.",
      });
  });
}

/** The API and the web build, ready to listen. */
export async function buildSite(
  context: Context,
  { certificate, proxies }: Listening,
  { web }: Installation,
  logLevel: "info" | "error",
): Promise<Api> {
  await fillSearchFields(context.db);
  const server = { logger: { level: logLevel }, trustProxy: proxies, https: certificate };
  const app = await buildApp(context, { server: server as FastifyServerOptions });
  if (certificate || proxies) requireHttps(app);
  await app.register(pages, { folder: web });
  return app;
}

export async function listen(
  app: Api,
  database: Database,
  { host, port, certificate }: Listening,
): Promise<Running> {
  await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await database.close();
    blaming(["EADDRINUSE", "EACCES"].includes(error.code ?? "") ? "PORT" : "HOST")(error);
  });
  const bound = (app.server.address() as AddressInfo).port;
  return {
    url: `${certificate ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
    async close() {
      // A connection goes idle once its request is answered, and would then hold the server open.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      await app.close();
      clearInterval(sweep);
      clearTimeout(deadline);
      await database.close();
    },
  };
}

export async function runUntilStopped(start: () => Promise<Running>): Promise<void> {
  const running = await start();
  // The handlers stay: under npm, Ctrl-C arrives twice.
  await new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  await running.close();
  console.log("Stopped.");
}

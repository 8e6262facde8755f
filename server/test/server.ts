import { fileURLToPath } from "node:url";
import { inviteUser } from "../src/admin/users";
import { buildApp, type AppOptions } from "../src/app";
import type { Context } from "../src/context";
import { openEmbedded, openPostgres } from "../src/db/open";
import { ADMIN_EMAIL, signIn, type Backend } from "./client";
import { IST } from "./district";
import { createDatabase } from "./postgres";

export const MIGRATIONS = fileURLToPath(new URL("../migrations", import.meta.url));

/** An empty database: PostgreSQL when TEST_DATABASE_URL names a cluster, else embedded and in memory. */
export async function openTestDatabase(migrations = MIGRATIONS) {
  const cluster = process.env.TEST_DATABASE_URL;
  return cluster ? openPostgres(await createDatabase(cluster), migrations) : openEmbedded(null, migrations);
}

/** The real API, in this process, with its first admin signed in. `context` replaces parts such as `now` or `db`. */
export async function startTestServer({
  context: overrides,
  ...options
}: AppOptions & { context?: Partial<Context> } = {}) {
  const database = overrides?.db ? null : await openTestDatabase();
  const codes = new Map<string, string>();
  const context: Context = {
    db: database?.db,
    now: () => Date.now(),
    utcOffsetMinutes: () => IST,
    sendCode: async ({ email, code }) => void codes.set(email, code),
    ...overrides,
  };
  const app = await buildApp(context, { requestsPerMinute: 1e9, ...options });

  const backend: Backend = {
    now: () => context.now(),
    codeFor: (email) => codes.get(email),
    async request(method, url, { token, body, headers } = {}) {
      const reply = await app.inject({
        method: method as "GET",
        url,
        body: body as object,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson =
        reply.headers["content-type"]?.toString().includes("json") && !reply.headers["content-encoding"];
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson ? reply.json() : reply.rawPayload,
      };
    },
  };

  await inviteUser(context, { email: ADMIN_EMAIL, name: "Test admin", role: "admin", scopes: [] });
  return {
    ...backend,
    app,
    context,
    db: context.db,
    admin: await signIn(backend),
    async close() {
      await app.close();
      await database?.close();
    },
  };
}

// Drizzle over three lanes, so that stalled writes never hold up reads, nor slow reads the health check.
import { drizzle, NodePgSession, NodePgTransaction, type NodePgClient } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { PgDialect } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Database, Db } from "./database";
import { Lane, type LaneLimits, type Query } from "./lane";

export type PostgresLimits = Record<"reads" | "writes" | "quick", LaneLimits>;

/** A wait and one reply together stay under 30 seconds. */
export const SERVER_LIMITS: PostgresLimits = {
  reads: {
    connections: 8,
    mostWaiting: 1000,
    waitMs: 7000,
    replyMs: 22_000,
    settings: { statement_timeout: "20s", idle_in_transaction_session_timeout: "60s" },
  },
  writes: {
    // The change clock lets one write run at a time; the second stands ready.
    connections: 2,
    // Each holds its request's body.
    mostWaiting: 200,
    waitMs: 10_000,
    replyMs: 17_000,
    settings: {
      lock_timeout: "10s",
      statement_timeout: "15s",
      // A frozen process must not keep the change clock, whether it has stopped sending or stopped reading.
      idle_in_transaction_session_timeout: "8s",
      tcp_user_timeout: "8s",
    },
  },
  quick: {
    connections: 4,
    mostWaiting: 2000,
    waitMs: 4000,
    replyMs: 4000,
    settings: { lock_timeout: "100ms", synchronous_commit: "off" },
  },
};

const UNHURRIED: LaneLimits = {
  connections: 2,
  mostWaiting: 1000,
  waitMs: 3_600_000,
  replyMs: 0,
  settings: {},
};
/** A command, such as an export, takes as long as it needs. */
export const COMMAND_LIMITS: PostgresLimits = { reads: UNHURRIED, writes: UNHURRIED, quick: UNHURRIED };

const MIGRATION_LOCK = 1;
const dialect = new PgDialect();

const asClient = (query: Query): NodePgClient => ({ query }) as NodePgClient;

export function connectPostgres(url: string, limits: PostgresLimits): Database {
  const reads = new Lane(url, limits.reads);
  const writes = new Lane(url, limits.writes);
  const quick = new Lane(url, limits.quick);

  const db = drizzle({ client: asClient(reads.query) });
  db.transaction = (work, { isolationLevel = "read committed", accessMode = "read write" } = {}) =>
    (accessMode === "read only" ? reads : writes).transaction(
      `begin isolation level ${isolationLevel} ${accessMode}`,
      (query) =>
        work(
          new NodePgTransaction(dialect, new NodePgSession(asClient(query), dialect, undefined), undefined),
        ),
    );
  return {
    db: Object.assign(db, { quick: drizzle({ client: asClient(quick.query) }) }) as unknown as Db,
    close: async () => void (await Promise.all([reads, writes, quick].map((lane) => lane.close()))),
  };
}

/** On a connection of its own, where nothing times out. */
export async function migratePostgres(url: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  // The query in flight reports a lost connection.
  await client.on("error", () => {}).connect();
  try {
    // Several processes may start at once.
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

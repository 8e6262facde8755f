// A few connections to PostgreSQL behind a bounded queue. Work that cannot be done in time is refused.
import pg from "pg";
import PQueue from "p-queue";
import { DatabaseUnavailable } from "./unavailable";

export interface LaneLimits {
  connections: number;
  mostWaiting: number;
  /** In the queue. */
  waitMs: number;
  /** For a connection to open, and for each reply. Only this can end the wait for a frozen database. */
  replyMs: number;
  /** PostgreSQL's own, for each connection. */
  settings: Record<string, string | number>;
}

export type Query = (query: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/** Lost connections, a read-only standby, deadlocks, a full disk, time-outs, shutdowns and I/O errors. */
const PASSING_TROUBLE = /^(08|25006|25P03|40|53|55P03|57|58)/;

function rethrow(error: Error): never {
  const isOurFault =
    error instanceof pg.DatabaseError ? !PASSING_TROUBLE.test(error.code ?? "") : error instanceof TypeError;
  throw isOurFault ? error : new DatabaseUnavailable(error);
}

export class Lane {
  private readonly pool: pg.Pool;
  private readonly queue: PQueue;

  constructor(
    url: string,
    private readonly limits: LaneLimits,
  ) {
    const { connections, replyMs, settings } = limits;
    this.queue = new PQueue({ concurrency: connections });
    this.pool = new pg.Pool({
      connectionString: url,
      max: connections,
      // A new connection must read the catalogue and plan again, so one stays open through a quiet spell.
      min: 1,
      keepAlive: true,
      keepAliveInitialDelayMillis: 60_000,
      connectionTimeoutMillis: replyMs,
      query_timeout: replyMs,
      // A query is sent without waiting for the reply to the one before.
      pipeline: true,
      // A frozen database never closes its end, which would keep a stopped server alive.
      allowExitOnIdle: true,
      // Compiling a query costs more than any of ours takes to run.
      options: Object.entries({ jit: "off", ...settings })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(" "),
    });
    // A database restart fails the queries in flight, which report it; unheard, these events would end the process.
    this.pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  }

  readonly query: Query = (query, values) => this.withConnection((send) => send(query, values));

  /** Drizzle's own keeps the connection for ever when `begin` fails. */
  transaction<Result>(begin: string, work: (query: Query) => Promise<Result>): Promise<Result> {
    return this.withConnection(async (query) => {
      try {
        // `begin` shares a round trip with the first query.
        const [, result] = await Promise.all([query(begin), work(query)]);
        await query("commit");
        return result;
      } catch (error) {
        if (!DatabaseUnavailable.behind(error)) await query("rollback");
        throw error;
      }
    });
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  private withConnection<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const client = await this.pool.connect().catch((error: Error) => {
        throw new DatabaseUnavailable(error);
      });
      let broken = false;
      try {
        return await work((query, values) => client.query(query, values).catch(rethrow));
      } catch (error) {
        broken = Boolean(DatabaseUnavailable.behind(error));
        throw error;
      } finally {
        // Closing a connection also rolls back what it had begun.
        client.release(broken);
      }
    });
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      let refused = false;
      const refuse = (): void => {
        refused = true;
        reject(new DatabaseUnavailable());
      };
      if (this.queue.size >= this.limits.mostWaiting) return refuse();
      const deadline = setTimeout(refuse, this.limits.waitMs);
      void this.queue.add(async () => {
        clearTimeout(deadline);
        if (!refused) await task().then(resolve, reject);
      });
    });
  }
}

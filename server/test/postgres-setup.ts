import { startPostgres } from "./postgres";

/** Vitest's global set-up for the run on real PostgreSQL. */
export default async function setup() {
  const cluster = await startPostgres({ fsync: "off" });
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.stop;
}

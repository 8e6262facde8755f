import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "../db/database";
import { openEmbedded, openPostgres } from "../db/open";
import type { PostgresLimits } from "../db/postgres";
import type { Storage } from "./settings";

/** A folder with this file in it is the demo's, and no other folder is. */
export const DEMO_MARKER = "demo-made-for";

/** Says which setting led to a fault. Drivers' messages name hosts and users, never a password. */
export function blaming(setting: string): (error: Error) => never {
  return (error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`${setting} does not work: ${message || code}`);
  };
}

/** The organisation's own database, migrated. */
export async function openStorage(
  { databaseUrl, dataDir }: Storage,
  migrations: string,
  limits?: PostgresLimits,
): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl, migrations, limits).catch(blaming("DATABASE_URL"));
  if (existsSync(join(dataDir, DEMO_MARKER)))
    throw new Error(`DATA_DIR (${dataDir}) is the demo's folder. Choose another for real data.`);
  return openEmbedded(dataDir, migrations).catch(blaming("DATA_DIR"));
}

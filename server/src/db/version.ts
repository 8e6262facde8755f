import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { Db } from "./database";

/** The schema's version is the number of migrations applied. An older program would damage a newer database. */
export async function refuseNewerSchema(db: Db, migrationsFolder: string): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder }).length;
  const applied = await db.$count(sql`drizzle.__drizzle_migrations`);
  if (applied > known) {
    throw new Error(
      `the database is at version ${applied}, and this release knows only ${known}. Install a newer release.`,
    );
  }
}

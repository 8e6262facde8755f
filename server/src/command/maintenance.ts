import { fields } from "@field/core";
import { eq } from "drizzle-orm";
import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { findUser } from "../access/viewer";
import { changeUser, inviteUser } from "../admin/users";
import type { Context } from "../context";
import { dumpEmbedded } from "../db/dump";
import { COMMAND_LIMITS } from "../db/postgres";
import { users } from "../db/schema";
import { exportEverything } from "../export/everything";
import { ApiError } from "../http/api";
import type { Installation } from "./listen";
import type { Storage } from "./settings";
import { openStorage } from "./storage";

type Writing = Pick<Context, "db" | "now">;

export async function makeAdmin(context: Writing, email: string, name = "Admin"): Promise<void> {
  await inviteUser(context, { email, name, role: "admin", scopes: [] }).catch(async (error: unknown) => {
    const known = error instanceof ApiError && (await findUser(context.db, eq(users.email, email)));
    if (!known) throw error;
    const status = known.status === "disabled" ? "invited" : known.status;
    await changeUser(context, known.id, { role: "admin", status, scopes: [] });
  });
}

async function withDatabase(
  storage: Storage,
  { migrations }: Installation,
  work: (context: Writing) => Promise<string>,
): Promise<string> {
  // Run without the server's settings, a command would otherwise succeed on a new, empty database.
  if (!storage.databaseUrl && !existsSync(join(storage.dataDir, "database")))
    throw new Error(`There is no database in ${storage.dataDir}. Set DATABASE_URL or DATA_DIR as for serve.`);
  const { db, close } = await openStorage(storage, migrations, COMMAND_LIMITS);
  return work({ db, now: Date.now }).finally(close);
}

export function invite(
  storage: Storage,
  installation: Installation,
  typedEmail: string,
  typedName?: string,
): Promise<string> {
  const email = fields.email.safeParse(typedEmail).data;
  if (!email) throw new Error(`"${typedEmail}" is not an email address.`);
  const name = fields.personName.optional().safeParse(typedName);
  if (!name.success) throw new Error("--name must be 2 to 80 characters.");
  return withDatabase(storage, installation, async (context) => {
    await makeAdmin(context, email, name.data);
    return `${email} is an admin, and can now ask for a sign-in code in the app.`;
  });
}

export function backUpTrial(storage: Storage, installation: Installation, file: string): Promise<string> {
  if (storage.databaseUrl)
    throw new Error("backup is for a trial. With DATABASE_URL set, back up with pg_dump.");
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  return withDatabase(storage, installation, async ({ db }) => {
    await writeFile(file, dumpEmbedded(db, installation.migrations), {
      flag: "wx",
      mode: 0o600,
      flush: true,
    });
    return `The trial is in ${file}. It holds children's details: keep it private.`;
  });
}

export function exportAll(storage: Storage, installation: Installation, folder: string): Promise<string> {
  return withDatabase(storage, installation, ({ db }) => exportEverything(db, folder));
}

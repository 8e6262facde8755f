import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/schema";
import { buildSite, listen, liveContext, type Installation, type Running } from "./listen";
import { openMail, printCode } from "./mail";
import { makeAdmin } from "./maintenance";
import type { Settings } from "./settings";
import { openStorage } from "./storage";

/** What the operator should know about the first admin, if anything. */
async function ensureAdmin(context: Context, email: string | undefined): Promise<string[]> {
  if (await context.db.$count(users, and(eq(users.role, "admin"), ne(users.status, "disabled")))) return [];
  if (!email) return ["Nobody can sign in yet. Set ADMIN_EMAIL and start again."];
  await makeAdmin(context, email);
  return ["ADMIN_EMAIL is invited as the first admin."];
}

/** Never taken from a request, whose Host anyone can choose. */
function addressToOpen({ publicUrl, proxies, host }: Settings, { url }: Running): string | undefined {
  const isKnownByAnotherName = proxies || ["0.0.0.0", "::"].includes(host);
  return publicUrl ?? (isKnownByAnotherName ? undefined : url);
}

export async function startServer(settings: Settings, installation: Installation): Promise<Running> {
  const { databaseUrl, dataDir, mail } = settings;
  const mailer = mail && (await openMail(mail));
  const database = await openStorage(settings, installation.migrations);
  const context = liveContext(database.db, settings.timeZone, mailer?.sendCode ?? printCode);
  const adminNotes = await ensureAdmin(context, settings.adminEmail);
  const app = await buildSite(context, settings, installation, databaseUrl ? "info" : "error");
  const running = await listen(app, database, settings);
  const address = addressToOpen(settings, running);
  context.sendInvitation = mailer && ((invitee) => mailer.sendInvitation(invitee, address));

  const trialNotes = [
    `This is a trial, for this machine alone. Its embedded database is in ${dataDir}.`,
    `Sign-in codes are ${mail ? "mailed" : "printed here"}. For real use, set DATABASE_URL: see field-staff --help.`,
  ];
  console.log(
    [
      `Field Staff is serving at ${running.url}`,
      ...(databaseUrl ? [] : trialNotes),
      ...adminNotes,
      ...(address ? [] : ["Set PUBLIC_URL, so that invitations say which address to open."]),
    ].join("\n"),
  );
  return running;
}

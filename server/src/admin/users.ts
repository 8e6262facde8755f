import {
  hasScopeBeyond,
  pickFields,
  toInstant,
  type Instant,
  type Invitation,
  type User,
  type UserChange,
} from "@field/core";
import { and, eq, ne } from "drizzle-orm";
import { findUser } from "../access/viewer";
import { expireSessions } from "../auth/sessions";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { isAmong } from "../db/json";
import { centers, lapses, schools, scopes, signInCodes, students, users } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";

type Site = Invitation["scopes"][number];

export async function requireUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, eq(users.id, id));
  if (!user) throw new ApiError(404, "unknown_user");
  return user;
}

async function replaceScopes(tx: Db, userId: string, sites: Site[]): Promise<void> {
  await tx.delete(scopes).where(eq(scopes.userId, userId));
  for (const [field, table] of [
    ["schoolId", schools],
    ["centerId", centers],
  ] as const) {
    const ids = [...new Set(sites.flatMap((site) => site[field] ?? []))];
    if (ids.length === 0) continue;
    if ((await tx.$count(table, isAmong(table.id, ids))) < ids.length)
      throw new ApiError(400, "unknown_reference", { field });
    await tx.insert(scopes).values(ids.map((id) => ({ userId, [field]: id })));
  }
}

/** A repeat with the same id corrects the invitation, except where a change has been made since. */
export function inviteUser(
  context: Pick<Context, "db" | "now">,
  { scopes: sites, ...person }: Invitation,
): Promise<User> {
  const now = toInstant(context.now());
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const known = person.id && (await findUser(tx, eq(users.id, person.id)));
    if (known) {
      const { id, ...details } = person;
      if (known.status === "invited")
        await applyUserChange(tx, stamp, now, known.id, {
          ...details,
          scopes: sites,
          updatedAt: known.createdAt,
        });
      return requireUser(tx, known.id);
    }
    const [invited] = await tx
      .insert(users)
      .values({ ...person, status: "invited", createdAt: now, updatedAt: now, stamp })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!invited) throw new ApiError(409, "email_taken");
    await replaceScopes(tx, invited.id, sites);
    return requireUser(tx, invited.id);
  });
}

const isActiveAdmin = ({ role, status }: Pick<User, "role" | "status">): boolean =>
  role === "admin" && status === "active";

/** A user's `fieldTimes` are those of admins' changes alone, so a first sign-in outdates none of them. */
async function withoutOutdated(tx: Db, id: string, change: UserChange, now: Instant): Promise<UserChange> {
  const { updatedAt, ...given } = change;
  const [stored] = await tx.select({ times: users.fieldTimes }).from(users).where(eq(users.id, id));
  const fields = Object.keys(given).filter(
    (field) => !updatedAt || (stored?.times?.[field] ?? "") <= updatedAt,
  );
  const at = updatedAt && updatedAt < now ? updatedAt : now;
  const fieldTimes = { ...stored?.times, ...Object.fromEntries(fields.map((field) => [field, at])) };
  await tx.update(users).set({ fieldTimes }).where(eq(users.id, id));
  return pickFields(given, fields);
}

/** Inside a write transaction, whose lock keeps two admins from disabling each other at once. */
export async function applyUserChange(
  tx: Db,
  stamp: number,
  now: Instant,
  id: string,
  asked: UserChange,
): Promise<void> {
  const user = await requireUser(tx, id);
  if (!user.email) throw new ApiError(409, "account_deleted");
  const { scopes: sites = user.scopes, ...change } = await withoutOutdated(tx, id, asked, now);
  const next = { ...user, ...change };
  if (isActiveAdmin(user) && !isActiveAdmin(next)) {
    const others = await tx.$count(
      users,
      and(eq(users.role, "admin"), eq(users.status, "active"), ne(users.id, id)),
    );
    if (others === 0) throw new ApiError(409, "last_admin");
  }
  if (next.email !== user.email) {
    if (user.status !== "invited") throw new ApiError(409, "email_fixed");
    if (await tx.$count(users, eq(users.email, next.email))) throw new ApiError(409, "email_taken");
  }

  const lostScope = hasScopeBeyond(user.scopes, sites);
  const moved = lostScope || hasScopeBeyond(sites, user.scopes);
  if (moved) await replaceScopes(tx, id, sites);
  if (lostScope)
    await tx
      .update(students)
      .set({ creatorLeft: true })
      .where(and(eq(students.createdBy, id), eq(students.creatorLeft, false)));
  if (lostScope || next.role !== user.role)
    await tx.insert(lapses).values({
      table: "users",
      id,
      was: { id, role: user.role, scopes: user.scopes },
      endedAt: now,
      resent: asked.updatedAt !== undefined,
    });
  await tx
    .update(users)
    .set({
      ...change,
      stamp,
      updatedAt: now,
      ...((moved || next.role !== user.role) && { resetStamp: stamp }),
    })
    .where(eq(users.id, id));
  if (next.status !== "active") await expireSessions(tx, id);
  if (next.status === "disabled")
    await tx.delete(lapses).where(and(eq(lapses.table, "users"), eq(lapses.id, id)));
  // A code that went to a mistyped address must not work.
  if (next.status === "disabled" || next.email !== user.email)
    await tx.delete(signInCodes).where(eq(signInCodes.userId, id));
}

export function changeUser(
  context: Pick<Context, "db" | "now">,
  id: string,
  change: UserChange,
): Promise<User> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    await applyUserChange(tx, stamp, toInstant(context.now()), id, change);
    return requireUser(tx, id);
  });
}

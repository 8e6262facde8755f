import { toInstant, type Invitation, type User, type UserChange } from "@field/core";
import { and, eq, ne } from "drizzle-orm";
import { findUser } from "../access/viewer";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { isAmong } from "../db/json";
import { centers, schools, scopes, sessions, signInCodes, users } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";

type Place = Invitation["scopes"][number];

const placeKeys = (places: Place[]): string =>
  [...new Set(places.map(({ schoolId, centerId }) => `${schoolId}/${centerId}`))].sort().join();

async function requireUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, eq(users.id, id));
  if (!user) throw new ApiError(404, "unknown_user");
  return user;
}

async function replaceScopes(tx: Db, userId: string, places: Place[]): Promise<void> {
  await tx.delete(scopes).where(eq(scopes.userId, userId));
  for (const [field, table] of [
    ["schoolId", schools],
    ["centerId", centers],
  ] as const) {
    const ids = [...new Set(places.flatMap((place) => place[field] ?? []))];
    if (ids.length === 0) continue;
    if ((await tx.$count(table, isAmong(table.id, ids))) < ids.length)
      throw new ApiError(400, "unknown_reference", { field });
    await tx.insert(scopes).values(ids.map((id) => ({ userId, [field]: id })));
  }
}

export function inviteUser(
  context: Pick<Context, "db" | "now">,
  { scopes: places, ...person }: Invitation,
): Promise<User> {
  const now = toInstant(context.now());
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const [invited] = await tx
      .insert(users)
      .values({ ...person, status: "invited", createdAt: now, updatedAt: now, stamp })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!invited) throw new ApiError(409, "email_taken");
    await replaceScopes(tx, invited.id, places);
    return requireUser(tx, invited.id);
  });
}

const isActiveAdmin = ({ role, status }: Pick<User, "role" | "status">): boolean =>
  role === "admin" && status === "active";

/** Inside a write transaction, whose lock keeps two admins from disabling each other at once. */
export async function applyUserChange(
  tx: Db,
  stamp: number,
  id: string,
  { scopes: places, ...change }: UserChange,
): Promise<void> {
  const user = await requireUser(tx, id);
  if (!user.email) throw new ApiError(409, "account_deleted");
  const next = { ...user, ...change };
  if (isActiveAdmin(user) && !isActiveAdmin(next)) {
    const others = await tx.$count(
      users,
      and(eq(users.role, "admin"), eq(users.status, "active"), ne(users.id, id)),
    );
    if (others === 0) throw new ApiError(409, "last_admin");
  }
  const moved = places !== undefined && placeKeys(places) !== placeKeys(user.scopes);
  if (moved) await replaceScopes(tx, id, places);
  const reset = moved || next.role !== user.role;
  await tx
    .update(users)
    .set({ ...change, stamp, updatedAt: toInstant(stamp), ...(reset && { resetStamp: stamp }) })
    .where(eq(users.id, id));
  if (next.status !== "active") await tx.delete(sessions).where(eq(sessions.userId, id));
  if (next.status === "disabled") await tx.delete(signInCodes).where(eq(signInCodes.userId, id));
}

export function changeUser(
  context: Pick<Context, "db" | "now">,
  id: string,
  change: UserChange,
): Promise<User> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    await applyUserChange(tx, stamp, id, change);
    return requireUser(tx, id);
  });
}

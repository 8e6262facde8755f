import { DAY_MS, toInstant, type Instant, type SessionReply, type User } from "@field/core";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { loadViewer } from "../access/viewer";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { prepareRead } from "../db/json";
import { sessions, users } from "../db/schema";
import { wireList } from "../db/synced";
import { quickLane, writeTransaction } from "../db/transactions";
import { ApiError } from "../http/api";
import { hashOf, newToken } from "./secrets";

// Every call checks the token against the database, so a short life would only cost round trips on a bad link.
const TOKEN_LIFE_MS = 7 * DAY_MS;
const REFRESH_LIFE_MS = 90 * DAY_MS;

function leaseOf(
  token: string,
  now: number,
): { tokenHash: string; tokenExpiresAt: Instant; refreshExpiresAt: Instant } {
  return {
    tokenHash: hashOf(token),
    tokenExpiresAt: toInstant(now + TOKEN_LIFE_MS),
    refreshExpiresAt: toInstant(now + REFRESH_LIFE_MS),
  };
}

async function sessionReply(
  context: Context,
  userId: string,
  token: string,
  refreshToken: string,
): Promise<SessionReply> {
  const { user } = await loadViewer(context.db, userId);
  return {
    token,
    refreshToken,
    user,
    utcOffsetMinutes: context.utcOffsetMinutes(),
    serverTime: toInstant(context.now()),
  };
}

/** For a user who has proved who they are. The first sign-in turns invited into active. */
export async function startSession(
  context: Context,
  user: Pick<User, "id" | "status">,
): Promise<SessionReply> {
  const { db } = context;
  const now = context.now();
  if (user.status === "invited") {
    await writeTransaction(db, now, async (tx, stamp) => {
      await tx
        .update(users)
        .set({ status: "active", stamp, updatedAt: toInstant(now) })
        .where(and(eq(users.id, user.id), eq(users.status, "invited")));
    });
  }
  const [token, refreshToken] = [newToken(), newToken()];
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), lt(sessions.refreshExpiresAt, toInstant(now))));
  await db
    .insert(sessions)
    .values({ userId: user.id, refreshHash: hashOf(refreshToken), ...leaseOf(token, now) });
  return sessionReply(context, user.id, token, refreshToken);
}

/** The refresh token stays the same, so a lost reply signs nobody out. */
export async function refreshSession(context: Context, refreshToken: string): Promise<SessionReply> {
  const now = context.now();
  const token = newToken();
  const own = eq(sessions.refreshHash, hashOf(refreshToken));
  const [holder] = await context.db
    .select({ status: users.status })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(own);
  if (holder?.status === "disabled") throw new ApiError(401, "disabled");
  const [session] = await context.db
    .update(sessions)
    .set(leaseOf(token, now))
    .where(and(own, gt(sessions.refreshExpiresAt, toInstant(now))))
    .returning();
  if (!session) throw new ApiError(401, "unauthorized");
  return sessionReply(context, session.userId, token, refreshToken);
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.refreshHash, hashOf(refreshToken)));
}

/** Ends a user's sign-ins for good. Their rows stay, so that a disabled user's phone can be told why. */
export async function expireSessions(tx: Db, userId: string): Promise<void> {
  const longAgo = toInstant(0);
  await tx
    .update(sessions)
    .set({ tokenExpiresAt: longAgo, refreshExpiresAt: longAgo, markedAt: null, lastSyncAt: null })
    .where(eq(sessions.userId, userId));
}

const isLive = and(
  eq(sessions.tokenHash, sql.placeholder("hash")),
  gt(sessions.tokenExpiresAt, sql.placeholder("now")),
);
const readHolder = prepareRead<User & { signIn: string }>(
  "token_holder",
  sql`select ${wireList("users")}, ${sessions.refreshHash} as "signIn"
    from ${sessions} join ${users} on ${users.id} = ${sessions.userId} where ${isLive}`,
);

/** An onRequest hook: sets `request.user` when the token is live. */
export function identifyCaller(context: Context): (request: FastifyRequest) => Promise<void> {
  const db = quickLane(context.db);
  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) return;
    const [holder] = await readHolder(db, { hash: hashOf(token), now: toInstant(context.now()) });
    if (holder?.status !== "active") return;
    const { signIn, ...user } = holder;
    Object.assign(request, { user, signIn });
  };
}

export async function requireSignIn({ user }: FastifyRequest): Promise<void> {
  if (!user) throw new ApiError(401, "unauthorized");
}

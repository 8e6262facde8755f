import { MINUTE_MS, toInstant, type User } from "@field/core";
import { and, eq, gt, lt, ne, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { findUser } from "../access/viewer";
import type { Context } from "../context";
import { signInCodes, users } from "../db/schema";
import { ApiError } from "../http/api";
import { hashOf } from "./secrets";

export const CODE_LIFE_MINUTES = 10;
const CODE_LIFE_MS = CODE_LIFE_MINUTES * MINUTE_MS;
const TRIES = 5;
const CODES_PER_WINDOW = 6;
const WINDOW_MS = 60 * MINUTE_MS;

export function findInvited({ db }: Context, email: string): Promise<User | undefined> {
  return findUser(db, and(eq(users.email, email), ne(users.email, sql`''`), ne(users.status, "disabled")));
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const user = await findInvited(context, email);
  if (!user) throw new ApiError(404, "not_invited");
  const { db } = context;
  const now = context.now();
  const own = eq(signInCodes.userId, user.id);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = { codeHash: hashOf(user.id + code), expiresAt: toInstant(now + CODE_LIFE_MS), tries: 0 };

  await db.delete(signInCodes).where(and(own, lt(signInCodes.countedFrom, toInstant(now - WINDOW_MS))));
  const issued = await db
    .insert(signInCodes)
    .values({ userId: user.id, ...fresh, sent: 1, countedFrom: toInstant(now) })
    .onConflictDoUpdate({
      target: signInCodes.userId,
      set: { ...fresh, sent: sql`${signInCodes.sent} + 1` },
      setWhere: lt(signInCodes.sent, CODES_PER_WINDOW),
    })
    .returning();
  if (issued.length === 0) {
    const [held] = await db.select().from(signInCodes).where(own);
    const waitMs = held ? Date.parse(held.countedFrom) + WINDOW_MS - now : 0;
    throw new ApiError(429, "too_many_requests", {
      retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)),
    });
  }

  try {
    await context.sendCode({ email, code, language: user.language });
  } catch {
    // A code that never left does not count against the user, and cannot be guessed at.
    await db
      .update(signInCodes)
      .set({ sent: sql`${signInCodes.sent} - 1`, tries: TRIES })
      .where(own);
    throw new ApiError(503, "mail_unavailable");
  }
}

/** Spends one try, and the code itself if it is right. */
export async function redeemCode(context: Context, email: string, code: string): Promise<User> {
  const user = await findInvited(context, email);
  if (!user) throw new ApiError(400, "wrong_code");
  const own = eq(signInCodes.userId, user.id);
  const live = await context.db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(own, lt(signInCodes.tries, TRIES), gt(signInCodes.expiresAt, toInstant(context.now()))))
    .returning();
  if (live.length === 0) throw new ApiError(400, "code_expired");
  const spent = await context.db
    .delete(signInCodes)
    .where(and(own, eq(signInCodes.codeHash, hashOf(user.id + code))))
    .returning();
  if (spent.length === 0) throw new ApiError(400, "wrong_code");
  return user;
}

// One-time codes. Anyone can ask for them and guess at them in a user's name, so a new code voids no other,
// asking is refused only while one is in the inbox, and wrong tries count against the network that made them.
import { DAY_MS, MINUTE_MS, toInstant, type Instant, type User } from "@field/core";
import { and, eq, lte, ne, sql } from "drizzle-orm";
import { randomInt, randomUUID } from "node:crypto";
import { findUser } from "../access/viewer";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { signInCodes, users } from "../db/schema";
import { ApiError } from "../http/api";
import { hashOf } from "./secrets";

export const CODE_LIFE_MINUTES = 10;
const HOUR_MS = 60 * MINUTE_MS;
const CODES_PER_HOUR = 5;
const TRIES_PER_CODE = 5;
const TRIES_PER_DAY = 15;
/** From all networks together. A try is held against five codes at most: under 1 chance in 1,300 a day. */
const ALL_TRIES_PER_DAY = 150;

type Code = typeof signInCodes.$inferSelect;

export function findInvited({ db }: Context, email: string): Promise<User | undefined> {
  return findUser(db, and(eq(users.email, email), ne(users.email, sql`''`), ne(users.status, "disabled")));
}

/** Gives `work` the user's codes of the last day, oldest first, and keeps other requests off them meanwhile. */
function withCodes<Result>(
  { db, now }: Context,
  userId: string,
  work: (tx: Db, codes: Code[]) => Promise<Result>,
): Promise<Result> {
  const own = eq(signInCodes.userId, userId);
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    await tx.delete(signInCodes).where(and(own, lte(signInCodes.sentAt, toInstant(now() - DAY_MS))));
    return work(tx, await tx.select().from(signInCodes).where(own).orderBy(signInCodes.sentAt));
  });
}

const secondsUntil = (epochMs: number, now: number): number => Math.max(1, Math.ceil((epochMs - now) / 1000));
const later = (instant: Instant, ms: number): number => Date.parse(instant) + ms;

function refuseIfEnoughSent(codes: Code[], now: number): void {
  const [first, last] = [codes.at(-CODES_PER_HOUR), codes.at(-1)];
  if (!first || !last) return;
  const allowedAt = Math.min(later(first.sentAt, HOUR_MS), Date.parse(last.expiresAt));
  if (allowedAt > now)
    throw new ApiError(429, "too_many_codes", { retryAfterSeconds: secondsUntil(allowedAt, now) });
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const user = await findInvited(context, email);
  if (!user) throw new ApiError(404, "not_invited");
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const id = randomUUID();
  await withCodes(context, user.id, async (tx, codes) => {
    const now = context.now();
    refuseIfEnoughSent(codes, now);
    await tx.insert(signInCodes).values({
      id,
      userId: user.id,
      codeHash: hashOf(user.id + code),
      sentAt: toInstant(now),
      expiresAt: toInstant(now + CODE_LIFE_MINUTES * MINUTE_MS),
      wrongTries: [],
    });
  });

  try {
    await context.sendCode({ email, code, language: user.language });
  } catch {
    // A code that never left does not count against the user, though guesses at it still do.
    const unsent = eq(signInCodes.id, id);
    await context.db
      .update(signInCodes)
      .set({ expiresAt: toInstant(0) })
      .where(unsent);
    await context.db.delete(signInCodes).where(and(unsent, sql`cardinality(${signInCodes.wrongTries}) = 0`));
    throw new ApiError(503, "mail_unavailable");
  }
}

/** One IPv6 customer may hold every address that starts with the same three groups. */
const networkOf = (ip: string): string => (ip.includes(".") ? ip : ip.split(":", 3).join(":"));

function refuseIfEnoughTried(
  codes: Code[],
  triesAt: (code: Code) => number,
  most: number,
  now: number,
): void {
  const tried = codes.filter((code) => triesAt(code) > 0);
  if (tried[0] && tried.reduce((sum, code) => sum + triesAt(code), 0) >= most) {
    const retryAfterSeconds = secondsUntil(later(tried[0].sentAt, DAY_MS), now);
    throw new ApiError(429, "too_many_tries", { retryAfterSeconds });
  }
}

/** Spends the code if it is right, and else one try of the oldest that is still open. */
export async function redeemCode(
  context: Context,
  answer: { email: string; code: string },
  ip: string,
): Promise<User> {
  const user = await findInvited(context, answer.email);
  if (!user) throw new ApiError(400, "wrong_code");
  const network = hashOf(user.id + networkOf(ip));
  const triesFromHere = ({ wrongTries }: Code): number =>
    wrongTries.filter((from) => from === network).length;

  const isRight = await withCodes(context, user.id, async (tx, codes) => {
    const now = context.now();
    refuseIfEnoughTried(codes, triesFromHere, TRIES_PER_DAY, now);
    refuseIfEnoughTried(codes, ({ wrongTries }) => wrongTries.length, ALL_TRIES_PER_DAY, now);
    const open = codes.filter(
      (code) => code.expiresAt > toInstant(now) && triesFromHere(code) < TRIES_PER_CODE,
    );
    const [oldest] = open;
    if (!oldest) throw new ApiError(400, "code_expired");

    const right = open.find(({ codeHash }) => codeHash === hashOf(user.id + answer.code));
    if (right) await tx.delete(signInCodes).where(eq(signInCodes.id, right.id));
    else
      await tx
        .update(signInCodes)
        .set({ wrongTries: [...oldest.wrongTries, network] })
        .where(eq(signInCodes.id, oldest.id));
    return Boolean(right);
  });
  if (!isRight) throw new ApiError(400, "wrong_code");
  return user;
}

import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { users } from "./staff";

/** A code's row outlives it, since limits count by the hour and the day. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    codeHash: text("code_hash").notNull(),
    sentAt: instant("sent_at").notNull(),
    expiresAt: instant("expires_at").notNull(),
    /** For each wrong try, a hash of the network that it came from. */
    wrongTries: text("wrong_tries").array().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sessions = pgTable(
  "sessions",
  {
    refreshHash: text("refresh_hash").primaryKey(),
    refreshExpiresAt: instant("refresh_expires_at").notNull(),
    tokenHash: text("token_hash").notNull().unique(),
    tokenExpiresAt: instant("token_expires_at").notNull(),
    createdAt: instant("created_at")
      .notNull()
      .default(sql`now()`),
    /** When this sign-in last sent marks, and last finished a sync, with how many items left to send. */
    markedAt: instant("marked_at"),
    lastSyncAt: instant("last_sync_at"),
    lastCleanSyncAt: instant("last_clean_sync_at"),
    pending: integer("pending").notNull().default(0),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

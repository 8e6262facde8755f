import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { users } from "./staff";

export const signInCodes = pgTable("sign_in_codes", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id),
  codeHash: text("code_hash").notNull(),
  expiresAt: instant("expires_at").notNull(),
  tries: integer("tries").notNull(),
  /** Codes sent since `countedFrom`. */
  sent: integer("sent").notNull(),
  countedFrom: instant("counted_from").notNull(),
});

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

import { LANGUAGES, ROLES, USER_STATUSES } from "@field/core";
import { sql } from "drizzle-orm";
import { bigint, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, synced } from "./columns";
import { centers, schools } from "./organisation";

export const users = pgTable(
  "users",
  {
    ...synced,
    authId: uuid("auth_id").notNull().defaultRandom(),
    /** Blank once the account is deleted. */
    email: text("email").notNull(),
    name: text("name").notNull(),
    phone: text("phone"),
    role: text("role", { enum: ROLES }).notNull(),
    status: text("status", { enum: USER_STATUSES }).notNull(),
    language: text("language", { enum: LANGUAGES }).notNull().default("en"),
    createdAt: instant("created_at").notNull(),
    /** A phone that last pulled before this stamp must download afresh. */
    resetStamp: bigint("reset_stamp", { mode: "number" }).notNull().default(0),
  },
  (table) => [
    uniqueIndex()
      .on(table.email)
      .where(sql`email <> ''`),
    index().on(table.stamp),
  ],
);

export const scopes = pgTable(
  "scopes",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    schoolId: uuid("school_id").references(() => schools.id),
    centerId: uuid("center_id").references(() => centers.id),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.centerId),
    check("scopes_one_place", sql`(school_id is null) <> (center_id is null)`),
  ],
);

/** Each user's syncs, summed up over the sign-ins that speak for them. */
export const staffSyncs = pgTable("staff_syncs", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id),
  lastSyncAt: instant("last_sync_at").notNull(),
  lastCleanSyncAt: instant("last_clean_sync_at"),
  pending: integer("pending").notNull(),
});

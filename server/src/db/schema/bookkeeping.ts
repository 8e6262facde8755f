import type { DeletableTable, PushResult, Reason, WritableTable } from "@field/core";
import { bigint, boolean, index, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const stampColumn = { mode: "number" } as const;

/** One row. Stamps are epoch milliseconds, but never run backwards. */
export const changeClock = pgTable("change_clock", {
  value: bigint("value", stampColumn).notNull(),
  previous: bigint("previous", stampColumn).notNull().default(0),
  /** The current history, with its first stamp and the wall time then. */
  historyId: uuid("history_id").notNull().defaultRandom(),
  historyFirst: bigint("history_first", stampColumn).notNull().default(0),
  startedAt: bigint("started_at", stampColumn).notNull().default(0),
  /** Which run of the database, and which copy of this table, the history belongs to. */
  origin: text("origin").notNull().default(""),
});

/** The histories that have ended. A stamp outside them and the current one was lost in a restore. */
export const histories = pgTable("histories", {
  id: uuid("id").primaryKey(),
  first: bigint("first", stampColumn).notNull(),
  last: bigint("last", stampColumn).notNull(),
});

/** The answer that each pushed item got. It makes a repeat harmless, and is the audit trail. */
export const receipts = pgTable(
  "receipts",
  {
    userId: uuid("user_id").notNull(),
    itemId: text("item_id").notNull(),
    table: text("table").$type<WritableTable>(),
    rowKey: text("row_key"),
    result: text("result").$type<PushResult["result"]>().notNull(),
    reason: text("reason").$type<Reason>(),
    field: text("field"),
    lost: text("lost").array(),
    /** The time that the item was given, when that was not its own. */
    updatedAt: instant("updated_at"),
    receivedAt: instant("received_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] }), index().using("brin", table.receivedAt)],
);

/** A student left a school, group or batch, or the sight of the user who registered them. */
export const departures = pgTable(
  "departures",
  {
    placeId: uuid("place_id").notNull(),
    studentId: uuid("student_id").notNull(),
    stamp: bigint("stamp", stampColumn).notNull(),
  },
  (table) => [primaryKey({ columns: [table.placeId, table.studentId] })],
);

/** Rows that were taken back, and those that went with them. No figure reads them, and they can return. */
export const removedRows = pgTable(
  "removed_rows",
  {
    table: text("table").$type<DeletableTable>().notNull(),
    key: text("key").notNull(),
    id: uuid("id").notNull(),
    /** The row's group or batch; a batch's center. */
    placeId: uuid("place_id"),
    studentId: uuid("student_id"),
    row: json("row").notNull(),
    stamp: bigint("stamp", stampColumn).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.table] }),
    index().on(table.id),
    index().on(table.placeId, table.stamp),
    index().on(table.studentId),
    index().on(table.stamp),
  ],
);

/** A user, group or batch as it stood until a change took something out of someone's reach. */
export const lapses = pgTable(
  "lapses",
  {
    table: text("table", { enum: ["users", "groups", "batches"] }).notNull(),
    id: uuid("id").notNull(),
    was: json("was").notNull(),
    endedAt: instant("ended_at").notNull(),
    /** The change came from a phone that was sending its work again after a restore. */
    resent: boolean("resent").notNull(),
  },
  (table) => [index().on(table.id)],
);

/** A student's record that was merged into another, with what decided who saw it. */
export const merges = pgTable(
  "merges",
  {
    id: uuid("id").primaryKey(),
    intoId: uuid("into_id").notNull(),
    schoolId: uuid("school_id").notNull(),
    createdBy: uuid("created_by").notNull(),
    creatorLeft: boolean("creator_left").notNull(),
    mergedAt: instant("merged_at").notNull(),
  },
  (table) => [index().on(table.intoId)],
);

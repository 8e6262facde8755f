import type { PushResult, Reason, WritableTable } from "@field/core";
import { bigint, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** One row, in epoch milliseconds. */
export const changeClock = pgTable("change_clock", {
  value: bigint("value", { mode: "number" }).notNull(),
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
    receivedAt: instant("received_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] })],
);

/** A student left a school, group or batch, or the sight of the user who registered them. */
export const departures = pgTable(
  "departures",
  {
    placeId: uuid("place_id").notNull(),
    studentId: uuid("student_id").notNull(),
    stamp: bigint("stamp", { mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.placeId, table.studentId] })],
);

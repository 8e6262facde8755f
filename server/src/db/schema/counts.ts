// Counts that triggers keep in step with marks and enrolments, in the writing transaction. Never write to them.
import { date, index, integer, json, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

export const markDays = pgTable(
  "mark_days",
  {
    /** A group or a batch. */
    placeId: uuid("place_id").notNull(),
    date: date("date").notNull(),
    present: integer("present").notNull(),
    absent: integer("absent").notNull(),
    excused: integer("excused").notNull(),
  },
  (table) => [primaryKey({ columns: [table.placeId, table.date] }), index().on(table.date)],
);

/** A batch's whole history in one row, ready to send: the engagement view reads it with no aggregation. */
export const batchCounts = pgTable("batch_counts", {
  batchId: uuid("batch_id").primaryKey(),
  /** `day, present, absent, excused` for each marked day, in one flat list. Days count from 1970. */
  marks: json("marks").notNull().default([]),
  firstMarkedOn: date("first_marked_on"),
  lastMarkedOn: date("last_marked_on"),
  present: integer("present").notNull().default(0),
  absent: integer("absent").notNull().default(0),
  excused: integer("excused").notNull().default(0),
  /** Likewise `day, joined, girls, completed, dropped`, for each day on which the roll changed. */
  roll: json("roll").notNull().default([]),
});

/** Changes with any of a center's batches or their counts. Random, so that a restored database repeats none. */
export const centerVersions = pgTable("center_versions", {
  centerId: uuid("center_id").primaryKey(),
  version: uuid("version").notNull().defaultRandom(),
});

// Counts that triggers keep in step with marks and enrolments, in the writing transaction. Never write to them.
import { date, index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

const marks = {
  /** A group or a batch. */
  placeId: uuid("place_id").notNull(),
  present: integer("present").notNull(),
  absent: integer("absent").notNull(),
  excused: integer("excused").notNull(),
};

export const markDays = pgTable("mark_days", { ...marks, date: date("date").notNull() }, (table) => [
  primaryKey({ columns: [table.placeId, table.date] }),
  index().on(table.date),
]);

export const markWeeks = pgTable("mark_weeks", { ...marks, monday: date("monday").notNull() }, (table) => [
  primaryKey({ columns: [table.placeId, table.monday] }),
  index().on(table.monday),
]);

/** Who joined, completed and dropped a batch on each day. Summed up to a date, they give the batch as it stood then. */
export const enrolmentDays = pgTable(
  "enrolment_days",
  {
    batchId: uuid("batch_id").notNull(),
    date: date("date").notNull(),
    enrolled: integer("enrolled").notNull(),
    girls: integer("girls").notNull(),
    completed: integer("completed").notNull(),
    dropped: integer("dropped").notNull(),
  },
  (table) => [primaryKey({ columns: [table.batchId, table.date] })],
);

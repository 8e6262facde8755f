// Counts that triggers keep in step with marks and enrolments, in the writing transaction. Never write to them.
import type { MarkCounts } from "@field/core";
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

/** A small table stored by column: lists of one length, in no set order. `day` counts days from 1970. */
export type DailyCounts<Count extends string> = Record<"day" | Count, number[]>;
export type DailyMarks = DailyCounts<keyof MarkCounts>;
/** `girls` are among those who joined. A return counts as -1 dropped. */
export type DailyRoll = DailyCounts<"joined" | "girls" | "completed" | "dropped">;

/** A batch's whole history in one row, ready to send: the engagement view reads it with no aggregation. */
export const batchCounts = pgTable("batch_counts", {
  batchId: uuid("batch_id").primaryKey(),
  marks: json("marks").$type<DailyMarks>(),
  lastMarkedOn: date("last_marked_on"),
  present: integer("present").notNull().default(0),
  absent: integer("absent").notNull().default(0),
  excused: integer("excused").notNull().default(0),
  roll: json("roll").$type<DailyRoll>(),
  /** Enrolments that are neither completed nor dropped. */
  continuing: integer("continuing").notNull().default(0),
});

/** Students whose last three counted marks in a batch are absences. */
export const absenceRuns = pgTable(
  "absence_runs",
  {
    batchId: uuid("batch_id").notNull(),
    studentId: uuid("student_id").notNull(),
    /** The first of the three. */
    countedFrom: date("counted_from").notNull(),
  },
  (table) => [primaryKey({ columns: [table.batchId, table.studentId] })],
);

// Triggers keep this table in step with assessments and levels, in the writing transaction. Never write to it.
import { sql } from "drizzle-orm";
import { date, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";

/** Each assessment beside its neighbours in the student's history, as core's `stepsOf` orders them. */
export const assessmentSteps = pgTable(
  "assessment_steps",
  {
    studentId: uuid("student_id").notNull(),
    assessedAt: date("assessed_at").notNull(),
    levelId: uuid("level_id").notNull(),
    /** The level's. */
    programId: uuid("program_id").notNull(),
    /** These three are of the same subject. */
    firstLevelId: uuid("first_level_id").notNull(),
    previousLevelId: uuid("previous_level_id"),
    nextAssessedAt: date("next_assessed_at"),
    /** 1 is up and -1 is down. */
    direction: integer("direction").notNull(),
    /** When the student last went this way, in any subject: a period counts only their first such step. */
    alsoMovedOn: date("also_moved_on"),
    alsoMovedInProgramOn: date("also_moved_in_program_on"),
  },
  (table) => [
    index().on(table.studentId),
    index("assessment_steps_moves_index")
      .on(table.assessedAt)
      .where(sql`direction <> 0`),
  ],
);

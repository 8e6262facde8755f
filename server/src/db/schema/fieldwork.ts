import {
  ASSESSMENT_TYPES,
  COMPLETIONS,
  FOLLOW_UP_OUTCOMES,
  GENDERS,
  MARK_STATUSES,
  REQUEST_STATUSES,
  STUDENT_STATUSES,
  SUBJECTS,
  type Break,
} from "@field/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { bytes, changeMarks, instant, synced } from "./columns";
import { centers, cohorts, levels, schools, skillClasses } from "./organisation";
import { users } from "./staff";

export const students = pgTable(
  "students",
  {
    ...synced,
    name: text("name").notNull(),
    /** The name as `foldName` gives it. */
    searchName: text("search_name").notNull(),
    /** What search by sound compares. Null until the server has worked it out for an older row. */
    searchKey: text("search_key"),
    gender: text("gender", { enum: GENDERS }).notNull(),
    dob: date("dob"),
    grade: integer("grade").notNull(),
    schoolId: uuid("school_id")
      .notNull()
      .references(() => schools.id),
    cohortId: uuid("cohort_id").references(() => cohorts.id),
    guardianName: text("guardian_name").notNull(),
    guardianPhone: text("guardian_phone"),
    photoPath: text("photo_path"),
    /** When the photo was taken or removed. */
    photoAt: instant("photo_at"),
    consent: boolean("consent").notNull(),
    status: text("status", { enum: STUDENT_STATUSES }).notNull(),
    createdBy: uuid("created_by")
      .notNull()
      .references(() => users.id),
    /** Whoever registered the student has since lost a Scope, and no longer sees them on that account. */
    creatorLeft: boolean("creator_left").notNull().default(false),
  },
  (table) => [
    index().on(table.schoolId),
    index().on(table.createdBy),
    index().on(table.stamp),
    index("students_erased_index")
      .on(table.stamp)
      .where(sql`status = 'deleted'`),
  ],
);

export const photos = pgTable("photos", {
  studentId: uuid("student_id")
    .primaryKey()
    .references(() => students.id),
  jpeg: bytes("jpeg").notNull(),
});

export const assessments = pgTable(
  "assessments",
  {
    ...synced,
    studentId: uuid("student_id")
      .notNull()
      .references(() => students.id),
    subject: text("subject", { enum: SUBJECTS }).notNull(),
    type: text("type", { enum: ASSESSMENT_TYPES }).notNull(),
    levelId: uuid("level_id")
      .notNull()
      .references(() => levels.id),
    score: integer("score"),
    notes: text("notes"),
    assessedAt: date("assessed_at").notNull(),
    createdAt: instant("created_at")
      .notNull()
      .default(sql`now()`),
    assessorId: uuid("assessor_id")
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.studentId), index().on(table.stamp)],
);

export const groups = pgTable(
  "groups",
  {
    ...synced,
    schoolId: uuid("school_id")
      .notNull()
      .references(() => schools.id),
    subject: text("subject", { enum: SUBJECTS }).notNull(),
    levelId: uuid("level_id")
      .notNull()
      .references(() => levels.id),
    name: text("name").notNull(),
    tutorId: uuid("tutor_id").references(() => users.id),
    volunteerIds: uuid("volunteer_ids").array().notNull(),
    archived: boolean("archived").notNull(),
  },
  (table) => [index().on(table.schoolId)],
);

export const groupMembers = pgTable(
  "group_members",
  {
    ...synced,
    groupId: uuid("group_id")
      .notNull()
      .references(() => groups.id),
    studentId: uuid("student_id")
      .notNull()
      .references(() => students.id),
    joinedAt: date("joined_at").notNull(),
    leftAt: date("left_at"),
  },
  (table) => [index().on(table.groupId, table.stamp), index().on(table.studentId)],
);

export const batches = pgTable(
  "batches",
  {
    ...synced,
    classId: uuid("class_id")
      .notNull()
      .references(() => skillClasses.id),
    centerId: uuid("center_id")
      .notNull()
      .references(() => centers.id),
    name: text("name"),
    startDate: date("start_date").notNull(),
    endDate: date("end_date").notNull(),
    tutorIds: uuid("tutor_ids").array().notNull(),
    weekdays: integer("weekdays").array().notNull(),
  },
  (table) => [index().on(table.centerId)],
);

export const enrolments = pgTable(
  "enrolments",
  {
    ...synced,
    batchId: uuid("batch_id")
      .notNull()
      .references(() => batches.id),
    studentId: uuid("student_id")
      .notNull()
      .references(() => students.id),
    completion: text("completion", { enum: COMPLETIONS }).notNull(),
    enrolledOn: date("enrolled_on").notNull(),
    /** Set exactly when completed or dropped. */
    endedOn: date("ended_on"),
    breaks: json("breaks").$type<Break[]>().notNull().default([]),
  },
  (table) => [uniqueIndex().on(table.batchId, table.studentId), index().on(table.studentId)],
);

export const followUps = pgTable(
  "follow_ups",
  {
    ...synced,
    studentId: uuid("student_id")
      .notNull()
      .references(() => students.id),
    batchId: uuid("batch_id")
      .notNull()
      .references(() => batches.id),
    date: date("date").notNull(),
    outcome: text("outcome", { enum: FOLLOW_UP_OUTCOMES }).notNull(),
    note: text("note"),
    recordedBy: uuid("recorded_by")
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.batchId, table.date), index().on(table.studentId)],
);

const inGroupOrBatch = {
  groupId: uuid("group_id").references(() => groups.id),
  batchId: uuid("batch_id").references(() => batches.id),
  placeId: uuid("place_id")
    .notNull()
    .generatedAlwaysAs(sql`coalesce(group_id, batch_id)`),
  date: date("date").notNull(),
};
const onePlace = sql`(group_id is null) <> (batch_id is null)`;

export const sessionLogs = pgTable(
  "session_logs",
  {
    ...synced,
    ...inGroupOrBatch,
    minutes: integer("minutes").notNull(),
    activities: text("activities").array().notNull(),
    notes: text("notes"),
    loggedBy: uuid("logged_by")
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.placeId, table.date), check("session_logs_one_place", onePlace)],
);

export const attendance = pgTable(
  "attendance",
  {
    id: uuid("id").notNull().defaultRandom().unique(),
    studentId: uuid("student_id")
      .notNull()
      .references(() => students.id),
    ...inGroupOrBatch,
    status: text("status", { enum: MARK_STATUSES }).notNull(),
    markedBy: uuid("marked_by")
      .notNull()
      .references(() => users.id),
    ...changeMarks,
  },
  (table) => [
    primaryKey({ columns: [table.placeId, table.date, table.studentId] }),
    index().on(table.placeId, table.stamp),
    // A merge deletes a student, and the foreign key would otherwise read every mark.
    index().on(table.studentId),
    check("attendance_one_place", onePlace),
  ],
);

export const deletionRequests = pgTable(
  "deletion_requests",
  {
    ...synced,
    requesterId: uuid("requester_id")
      .notNull()
      .references(() => users.id),
    studentId: uuid("student_id").references(() => students.id),
    reason: text("reason").notNull(),
    status: text("status", { enum: REQUEST_STATUSES }).notNull(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [index().on(table.requesterId), index().on(table.studentId)],
);

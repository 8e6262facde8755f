import { PROGRAM_CODES, SUBJECTS } from "@field/core";
import { boolean, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { synced } from "./columns";

export const programs = pgTable("programs", {
  ...synced,
  code: text("code", { enum: PROGRAM_CODES }).notNull(),
  name_en: text("name_en").notNull(),
  name_hi: text("name_hi").notNull(),
  active: boolean("active").notNull(),
});

export const levels = pgTable("levels", {
  ...synced,
  programId: uuid("program_id")
    .notNull()
    .references(() => programs.id),
  subject: text("subject", { enum: SUBJECTS }).notNull(),
  order: integer("order").notNull(),
  label_en: text("label_en").notNull(),
  label_hi: text("label_hi").notNull(),
  archived: boolean("archived").notNull(),
});

export const activities = pgTable("activities", {
  ...synced,
  label_en: text("label_en").notNull(),
  label_hi: text("label_hi").notNull(),
  archived: boolean("archived").notNull(),
});

export const schools = pgTable(
  "schools",
  {
    ...synced,
    name: text("name").notNull(),
    district: text("district").notNull(),
    state: text("state").notNull(),
    udiseCode: text("udise_code"),
    archived: boolean("archived").notNull(),
  },
  (table) => [index().on(table.stamp)],
);

export const centers = pgTable(
  "centers",
  {
    ...synced,
    name: text("name").notNull(),
    schoolId: uuid("school_id").references(() => schools.id),
    district: text("district").notNull(),
    archived: boolean("archived").notNull(),
  },
  (table) => [index().on(table.stamp)],
);

export const cohorts = pgTable("cohorts", {
  ...synced,
  programId: uuid("program_id")
    .notNull()
    .references(() => programs.id),
  name: text("name").notNull(),
  startDate: date("start_date").notNull(),
  endDate: date("end_date").notNull(),
  archived: boolean("archived").notNull(),
});

export const skillClasses = pgTable("skill_classes", {
  ...synced,
  programId: uuid("program_id")
    .notNull()
    .references(() => programs.id),
  title: text("title").notNull(),
  description: text("description").notNull(),
  archived: boolean("archived").notNull(),
});

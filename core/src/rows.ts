// Rows as the server stores and sends them: what a person wrote, and what the server owns.
import type { z } from "zod";
import type { Day, Instant } from "./dates";
import type * as schemas from "./schemas";
import type { StaffMember } from "./users";

type Stored<Schema, Owned = unknown> = Omit<z.output<Schema>, keyof Owned> &
  Owned & { id: string; updatedAt: Instant };

export type Program = Stored<typeof schemas.programSchema>;
export type Level = Stored<typeof schemas.levelSchema>;
export type Activity = Stored<typeof schemas.activitySchema>;
export type School = Stored<typeof schemas.schoolSchema>;
export type Center = Stored<typeof schemas.centerSchema>;
export type Cohort = Stored<typeof schemas.cohortSchema>;
/** A deleted student has blank names and no date of birth. Volunteers get no `guardianPhone`. */
export type Student = Stored<
  typeof schemas.studentSchema,
  { dob: Day | null; guardianPhone?: string | null; photoPath: string | null; createdBy: string }
>;
/** `createdAt` orders two of one day, whichever was corrected last. */
export type Assessment = Stored<typeof schemas.assessmentSchema, { assessorId: string; createdAt: Instant }>;
export type Group = Stored<typeof schemas.groupSchema>;
export type GroupMember = Stored<typeof schemas.groupMemberSchema>;
export type SessionLog = Stored<typeof schemas.sessionLogSchema, { loggedBy: string }>;
/** Phones know a mark by its natural key, and neither send nor ask for its id. */
export type Mark = Omit<Stored<typeof schemas.markSchema, { markedBy: string }>, "id"> & { id?: string };
export type SkillClass = Stored<typeof schemas.skillClassSchema>;
export type Batch = Stored<typeof schemas.batchSchema>;
export type Enrolment = Stored<typeof schemas.enrolmentSchema, { enrolledOn: Day }>;
export type FollowUp = Stored<typeof schemas.followUpSchema, { recordedBy: string }>;
export type DeletionRequest = Stored<
  typeof schemas.deletionRequestSchema,
  { requesterId: string; status: (typeof schemas.REQUEST_STATUSES)[number]; createdAt: Instant }
>;

export interface Rows {
  programs: Program;
  levels: Level;
  activities: Activity;
  schools: School;
  centers: Center;
  cohorts: Cohort;
  users: StaffMember;
  skillClasses: SkillClass;
  groups: Group;
  batches: Batch;
  students: Student;
  groupMembers: GroupMember;
  enrolments: Enrolment;
  assessments: Assessment;
  deletionRequests: DeletionRequest;
  followUps: FollowUp;
  sessionLogs: SessionLog;
  attendance: Mark;
}

export type TableName = keyof Rows;
export type WritableTable = Exclude<TableName, "users">;
export type RowSets = { [Table in TableName]: Rows[Table][] };

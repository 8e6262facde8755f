// Each table is declared here once. Push, pull and the phone's store are driven by these declarations.
import type { z } from "zod";
import type { Rows, TableName, WritableTable } from "./rows";
import * as schemas from "./schemas";
import { ROLES, type Role } from "./users";

export interface Declaration<Field extends string = string> {
  /** What a person writes; null for a table that phones only read. */
  schema: z.ZodObject | null;
  writers: readonly Role[];
  /** Fields that hold the id, or a list of ids, of another table's rows. */
  references?: Partial<Record<Field, TableName>>;
  /** Fields that never change once the row exists. */
  fixed?: readonly Field[];
  /** The field in which the server names who wrote the row. */
  author?: Field;
  /** Fields that the phone's store can look rows up by. */
  indexed?: readonly Field[];
  /** A natural key, so that two offline phones that make the same row make one. Otherwise `id` is the key. */
  key?: readonly (Field | "placeId")[];
  /** Fields that mean something only together, and so win or lose together. */
  together?: readonly Field[];
  /** Phones hold only the last `HELD_DAYS` days, by `date`. */
  history?: true;
  /** Head office reads it in slices, so that its phones do not carry every child's record. */
  onDemand?: true;
  /** Whether a mistake can be taken back, and by whom: any writer, or only its author and coordinators. */
  deletable?: "writers" | "author";
  /** What each personal field becomes when the student's data is deleted. */
  personal?: Partial<Record<Field, string | null>>;
}

const HEAD_OFFICE = ["director", "admin"] as const;
const TEACHING = ["tutor", "coordinator"] as const;
const FIELD = ["volunteer", "tutor", "coordinator"] as const;

/** In the order of a download: what a roster needs comes before its history. */
export const TABLES = {
  programs: { schema: schemas.programSchema, writers: HEAD_OFFICE, fixed: ["code"] },
  levels: {
    schema: schemas.levelSchema,
    writers: HEAD_OFFICE,
    references: { programId: "programs" },
    fixed: ["subject"],
  },
  activities: { schema: schemas.activitySchema, writers: HEAD_OFFICE },
  schools: { schema: schemas.schoolSchema, writers: ["admin"] },
  centers: { schema: schemas.centerSchema, writers: ["admin"], references: { schoolId: "schools" } },
  cohorts: {
    schema: schemas.cohortSchema,
    writers: HEAD_OFFICE,
    references: { programId: "programs" },
    together: ["startDate", "endDate"],
  },
  users: { schema: null, writers: [] },
  skillClasses: {
    schema: schemas.skillClassSchema,
    writers: ["coordinator"],
    references: { programId: "programs" },
  },
  groups: {
    schema: schemas.groupSchema,
    writers: ["coordinator"],
    references: { schoolId: "schools", levelId: "levels", tutorId: "users", volunteerIds: "users" },
    // A new subject could put a member in two groups of that subject.
    fixed: ["schoolId", "subject"],
    indexed: ["schoolId"],
  },
  batches: {
    schema: schemas.batchSchema,
    writers: ["coordinator"],
    references: { classId: "skillClasses", centerId: "centers", tutorIds: "users" },
    indexed: ["centerId"],
    together: ["startDate", "endDate"],
    deletable: "writers",
  },
  students: {
    schema: schemas.studentSchema,
    writers: TEACHING,
    references: { schoolId: "schools", cohortId: "cohorts" },
    author: "createdBy",
    indexed: ["schoolId", "status"],
    onDemand: true,
    personal: { name: "", guardianName: "", guardianPhone: null, dob: null, photoPath: null },
  },
  groupMembers: {
    schema: schemas.groupMemberSchema,
    writers: ["coordinator"],
    references: { groupId: "groups", studentId: "students" },
    fixed: ["groupId", "studentId"],
    indexed: ["groupId", "studentId"],
    onDemand: true,
  },
  enrolments: {
    schema: schemas.enrolmentSchema,
    writers: TEACHING,
    references: { batchId: "batches", studentId: "students" },
    fixed: ["batchId", "studentId"],
    indexed: ["id", "batchId", "studentId"],
    key: ["batchId", "studentId"],
    together: ["completion", "endedOn", "breaks"],
    onDemand: true,
    deletable: "writers",
  },
  assessments: {
    schema: schemas.assessmentSchema,
    writers: TEACHING,
    references: { studentId: "students", levelId: "levels" },
    fixed: ["studentId"],
    author: "assessorId",
    indexed: ["studentId"],
    together: ["subject", "levelId"],
    onDemand: true,
    deletable: "author",
    personal: { notes: null },
  },
  deletionRequests: {
    schema: schemas.deletionRequestSchema,
    writers: ROLES,
    references: { studentId: "students" },
    author: "requesterId",
    personal: { reason: "" },
  },
  followUps: {
    schema: schemas.followUpSchema,
    writers: TEACHING,
    references: { studentId: "students", batchId: "batches" },
    fixed: ["studentId", "batchId"],
    author: "recordedBy",
    indexed: ["batchId", "studentId", "date"],
    history: true,
    onDemand: true,
    deletable: "author",
    personal: { note: null },
  },
  sessionLogs: {
    schema: schemas.sessionLogSchema,
    writers: FIELD,
    references: { groupId: "groups", batchId: "batches" },
    fixed: ["groupId", "batchId"],
    author: "loggedBy",
    indexed: ["groupId", "batchId", "date"],
    history: true,
    onDemand: true,
    deletable: "author",
  },
  attendance: {
    schema: schemas.markSchema,
    writers: FIELD,
    references: { studentId: "students", groupId: "groups", batchId: "batches" },
    fixed: ["studentId", "groupId", "batchId", "date"],
    author: "markedBy",
    indexed: ["groupId", "batchId", "studentId", "date"],
    key: ["placeId", "date", "studentId"],
    history: true,
    onDemand: true,
    deletable: "writers",
  },
} as const satisfies { [Table in TableName]: Declaration<keyof Rows[Table] & string> };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A row's fields as a form holds them. */
export type Draft<Table extends WritableTable> = z.input<(typeof TABLES)[Table]["schema"]>;
/** A row's fields once its schema has passed them. */
export type Fields<Table extends WritableTable> = z.output<(typeof TABLES)[Table]["schema"]>;

export function declarationOf(table: TableName): Declaration {
  return TABLES[table];
}

type TablesWith<Trait extends keyof Declaration> = {
  [Table in TableName]: Trait extends keyof (typeof TABLES)[Table] ? Table : never;
}[TableName];

export type DeletableTable = TablesWith<"deletable">;

export function tablesWith<Trait extends keyof Declaration>(trait: Trait): TablesWith<Trait>[] {
  return TABLE_NAMES.filter((table) => trait in TABLES[table]) as TablesWith<Trait>[];
}

export const ON_DEMAND_TABLES: readonly TableName[] = tablesWith("onDemand");
export const HISTORY_TABLES: readonly TableName[] = tablesWith("history");

export function isWritableTable(name: unknown): name is WritableTable {
  return TABLE_NAMES.some((table) => table === name && TABLES[table].schema);
}

export function mayWrite(role: Role, table: TableName): boolean {
  return declarationOf(table).writers.includes(role);
}

export type KeyFields = Partial<Record<"id" | "studentId" | "groupId" | "batchId" | "date", string | null>>;

/** A roll or a session log belongs to exactly one of these. */
export type GroupOrBatch =
  { groupId: string; batchId?: undefined } | { batchId: string; groupId?: undefined };

/** The group or batch that a mark or a session log belongs to. */
export function placeIdOf(row: Pick<KeyFields, "groupId" | "batchId">): string {
  return row.groupId ?? row.batchId ?? "";
}

export function keyOf(table: TableName, row: KeyFields): string {
  const { key } = declarationOf(table);
  if (!key) return `${row.id}`;
  return key.map((part) => (part === "placeId" ? placeIdOf(row) : row[part as keyof KeyFields])).join("/");
}

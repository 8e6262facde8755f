// A spreadsheet of students: its columns, and what the server says of one.
import type { Reason } from "./reasons";
import type { Language, Role } from "./users";

export const IMPORT_LIMITS = { rows: 20_000, bytes: 10 * 1024 * 1024 } as const;

/** Whether the role may import students, and export them. */
export function mayImport(role: Role): boolean {
  return role === "coordinator" || role === "admin";
}

/** Each column's heading, in the order of an export. An import reads either language. */
export const STUDENT_HEADINGS = {
  id: { en: "ID", hi: "ID" },
  name: { en: "Name", hi: "नाम" },
  gender: { en: "Gender", hi: "लिंग" },
  dob: { en: "Date of birth", hi: "जन्म तारीख" },
  grade: { en: "Grade", hi: "कक्षा" },
  guardianName: { en: "Guardian", hi: "अभिभावक" },
  guardianPhone: { en: "Phone", hi: "फ़ोन" },
  school: { en: "School", hi: "स्कूल" },
  udiseCode: { en: "UDISE code", hi: "UDISE कोड" },
  consent: { en: "Consent", hi: "सहमति" },
  status: { en: "Status", hi: "स्थिति" },
  cohort: { en: "Cohort", hi: "सत्र का समूह" },
  literacyLevel: { en: "Literacy level", hi: "पढ़ने-लिखने का लेवल" },
  numeracyLevel: { en: "Numeracy level", hi: "गणित का लेवल" },
  assessedOn: { en: "Assessed on", hi: "बेसलाइन की तारीख" },
  group: { en: "Group", hi: "ग्रुप" },
  batch: { en: "Batch", hi: "बैच" },
  joinedOn: { en: "Joined on", hi: "जुड़ने की तारीख" },
  exportedAt: { en: "Exported at", hi: "एक्सपोर्ट का समय" },
} as const satisfies Record<string, Record<Language, string>>;

export type StudentColumn = keyof typeof STUDENT_HEADINGS;
export const STUDENT_COLUMNS = Object.keys(STUDENT_HEADINGS) as StudentColumn[];
export const DATE_COLUMNS: readonly StudentColumn[] = ["dob", "assessedOn", "joinedOn"];

/** How the values of the columns that hold a choice are written. */
export const CHOICE_WORDS: { [Column in StudentColumn]?: Record<string, Record<Language, string>> } = {
  gender: { f: { en: "Girl", hi: "लड़की" }, m: { en: "Boy", hi: "लड़का" }, other: { en: "Other", hi: "अन्य" } },
  consent: { yes: { en: "Yes", hi: "हाँ" }, no: { en: "No", hi: "नहीं" } },
  status: { active: { en: "Active", hi: "सक्रिय" }, dropped: { en: "Dropped", hi: "छोड़ दिया" } },
};

/** A row's filled cells as they were read. One that could not be read keeps its text. */
export type ImportFields = { [Column in StudentColumn]?: Column extends "grade" ? number | string : string };

/** What a file says for a value. */
export function studentCell(fields: ImportFields, column: StudentColumn, language: Language): string {
  const value = String(fields[column] ?? "");
  return CHOICE_WORDS[column]?.[value]?.[language] ?? value;
}

/** Why a row is refused, besides the reasons that any write has. */
export type ImportReason =
  | "unknown_gender"
  | "unknown_status"
  | "unknown_consent"
  | "consent_refused"
  | "consent_unconfirmed"
  | "hindi_lost"
  | "school_required"
  | "school_mismatch"
  | "unknown_name"
  | "ambiguous_name"
  | "two_groups"
  | "unknown_id"
  | "ambiguous_id"
  | "ambiguous_child"
  | "repeated"
  | "likely_duplicate";

/** Why a whole file is refused: the `error` of a 400 or 413. */
export type ImportError =
  | "not_a_spreadsheet"
  | "body_too_large"
  | "workbook_too_large"
  | "too_many_rows"
  | "unclosed_quote"
  | "no_headings"
  | "no_rows"
  | "missing_column"
  | "mixed_dates";

export interface ImportProblem {
  column: StudentColumn;
  reason: Reason | ImportReason;
  /** With `repeated` and `likely_duplicate`: the other child's name, or their row in the file. */
  other?: { name?: string; line?: number };
}

export const IMPORT_ACTIONS = ["added", "changed", "unchanged", "refused"] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

export interface ImportRow {
  /** The sheet's own row number, from 1. */
  line: number;
  action: ImportAction;
  fields: ImportFields;
  problems: ImportProblem[];
  /** The columns that change a child who was already there. */
  changed?: StudentColumn[];
  /** The columns that someone edited after the export, whose newer value stays. */
  outdated?: StudentColumn[];
}

export interface ImportColumn {
  heading: string;
  /** Null for a column that is ignored. */
  readAs: StudentColumn | null;
  /** Set when its dates are not plainly day first. */
  dates?: "monthFirst" | "maybeSwapped";
}

export interface ImportReply extends Record<ImportAction, number> {
  columns: ImportColumn[];
  rows: ImportRow[];
}

/** In rows. The total is 0 until the file has been read. */
export interface ImportProgress {
  done: number;
  total: number;
}

// What a person writes in each kind of row. A form and the server run the same schema.
import { z } from "zod";
import {
  day,
  digits,
  id,
  instant,
  label,
  listOf,
  oneOf,
  orElse,
  paragraph,
  personName,
  phone,
  wholeNumber,
} from "./fields";

export const PROGRAM_CODES = ["literacy_numeracy", "skills"] as const;
export const SUBJECTS = ["literacy", "numeracy"] as const;
export const GENDERS = ["f", "m", "other"] as const;
export const STUDENT_STATUSES = ["active", "dropped", "deleted"] as const;
export const ASSESSMENT_TYPES = ["baseline", "level"] as const;
export const MARK_STATUSES = ["present", "absent", "excused"] as const;
export const COMPLETIONS = ["enrolled", "in_progress", "completed", "dropped"] as const;
export const FOLLOW_UP_OUTCOMES = ["called", "visited", "not_reached"] as const;
export const REQUEST_STATUSES = ["open", "done", "rejected"] as const;

export type ProgramCode = (typeof PROGRAM_CODES)[number];
export type Subject = (typeof SUBJECTS)[number];
export type MarkStatus = (typeof MARK_STATUSES)[number];
export type Completion = (typeof COMPLETIONS)[number];

export const MONDAY_TO_SATURDAY: number[] = [1, 2, 3, 4, 5, 6];

const none: string[] = [];
const archived = orElse(z.boolean(), false);
const optionalId = orElse(id, null);
const optionalDay = orElse(day, null);
const hindiLabel = orElse(label, "");
const notes = orElse(paragraph, null);
const subject = oneOf(SUBJECTS);

const place = { groupId: optionalId, batchId: optionalId };
const ONE_PLACE = { error: "one_place_required", path: ["groupId"] };
const hasOnePlace = (row: { groupId: string | null; batchId: string | null }): boolean =>
  !row.groupId !== !row.batchId;

export const inOrder = (start?: string | null, end?: string | null): boolean =>
  !start || !end || start <= end;
export const endingAt = (field: string): { error: string; path: string[] } => ({
  error: "ends_before_start",
  path: [field],
});

export const programSchema = z.object({
  code: oneOf(PROGRAM_CODES),
  name_en: label,
  name_hi: hindiLabel,
  active: orElse(z.boolean(), true),
});

export const levelSchema = z.object({
  programId: id,
  subject,
  order: wholeNumber(0, 99, "order_range"),
  label_en: label,
  label_hi: hindiLabel,
  archived,
});

export const activitySchema = z.object({ label_en: label, label_hi: hindiLabel, archived });

export const schoolSchema = z.object({
  name: label,
  district: label,
  state: label,
  udiseCode: orElse(digits.regex(/^\d{11}$/, "invalid_udise"), null),
  archived,
});

export const centerSchema = z.object({ name: label, schoolId: optionalId, district: label, archived });

export const cohortSchema = z
  .object({ programId: id, name: label, startDate: day, endDate: day, archived })
  .refine((cohort) => inOrder(cohort.startDate, cohort.endDate), endingAt("endDate"));

export const studentSchema = z.object({
  name: personName,
  gender: oneOf(GENDERS),
  dob: day,
  grade: wholeNumber(1, 12, "grade_range"),
  schoolId: id,
  cohortId: optionalId,
  guardianName: personName,
  guardianPhone: orElse(phone, null),
  consent: z.boolean("consent_required").refine(Boolean, "consent_required"),
  status: orElse(oneOf(STUDENT_STATUSES), "active"),
});

export const assessmentSchema = z.object({
  studentId: id,
  subject,
  type: oneOf(ASSESSMENT_TYPES),
  levelId: id,
  score: orElse(wholeNumber(0, 100, "score_range"), null),
  notes,
  assessedAt: day,
});

export const groupSchema = z.object({
  schoolId: id,
  subject,
  levelId: id,
  name: label,
  tutorId: optionalId,
  volunteerIds: orElse(listOf(id), none),
  archived,
});

export const groupMemberSchema = z
  .object({ groupId: id, studentId: id, joinedAt: day, leftAt: optionalDay })
  .refine((member) => inOrder(member.joinedAt, member.leftAt), endingAt("leftAt"));

export const sessionLogSchema = z
  .object({
    ...place,
    date: day,
    minutes: wholeNumber(1, 240, "minutes_range"),
    activities: orElse(listOf(label), none),
    notes,
  })
  .refine(hasOnePlace, ONE_PLACE);

export const markSchema = z
  .object({ studentId: id, ...place, date: day, status: oneOf(MARK_STATUSES) })
  .refine(hasOnePlace, ONE_PLACE);

export const skillClassSchema = z.object({
  programId: id,
  title: label,
  description: orElse(paragraph, ""),
  archived,
});

export const batchSchema = z
  .object({
    classId: id,
    centerId: id,
    name: orElse(label, null),
    startDate: day,
    endDate: day,
    tutorIds: orElse(listOf(id), none),
    weekdays: orElse(
      listOf(wholeNumber(1, 7, "invalid")).refine((days) => days.length > 0, "required"),
      MONDAY_TO_SATURDAY,
    ),
  })
  .refine((batch) => inOrder(batch.startDate, batch.endDate), endingAt("endDate"));

/** A student who dropped and came back was off the roll from `droppedOn` until the day before `returnedOn`. */
const breakSchema = z.object({ droppedOn: day, returnedOn: day });
export type Break = z.output<typeof breakSchema>;
const noBreaks: Break[] = [];

function breaksInOrder(enrolment: {
  completion: Completion;
  enrolledOn: string | null;
  breaks: Break[];
  endedOn: string | null;
}): boolean {
  const gaps = enrolment.breaks.flatMap(({ droppedOn, returnedOn }) => [droppedOn, returnedOn]);
  const days = [enrolment.enrolledOn, ...gaps, hasEnded(enrolment.completion) ? enrolment.endedOn : null];
  return gaps.length === 0 || days.every((date, at) => inOrder(days[at - 1], date));
}

export const enrolmentSchema = z
  .object({
    batchId: id,
    studentId: id,
    completion: oneOf(COMPLETIONS),
    enrolledOn: optionalDay,
    endedOn: optionalDay,
    breaks: orElse(listOf(breakSchema), noBreaks),
  })
  .refine(
    (enrolment) => !hasEnded(enrolment.completion) || inOrder(enrolment.enrolledOn, enrolment.endedOn),
    endingAt("endedOn"),
  )
  .refine(breaksInOrder, {
    error: "breaks_out_of_order",
    path: ["breaks"],
    when: ({ issues }) => issues.length === 0,
  });

export const followUpSchema = z.object({
  studentId: id,
  batchId: id,
  date: day,
  outcome: oneOf(FOLLOW_UP_OUTCOMES),
  note: notes,
});

export const deletionRequestSchema = z.object({
  studentId: optionalId,
  reason: paragraph.min(1, "required"),
  createdAt: orElse(instant, null),
});

/** What any pushed row may carry besides its fields. */
export const rowIdentitySchema = z.object({ id: optionalId, updatedAt: orElse(instant, null) });

export function hasEnded(completion: Completion): boolean {
  return completion === "completed" || completion === "dropped";
}

/** Why a value or a change was refused. Forms and push results carry these codes; the app translates them. */
export const REASONS = [
  "required",
  "invalid",
  "invalid_date",
  "invalid_email",
  "invalid_phone",
  "invalid_udise",
  "invalid_characters",
  "too_long",
  "name_length",
  "name_without_letter",
  "age_range",
  "grade_range",
  "score_range",
  "minutes_range",
  "order_range",
  "consent_required",
  "ends_before_start",
  "breaks_out_of_order",
  "one_place_required",
  "date_in_future",
  "date_too_old",
  "date_too_far",
  "date_before_birth",
  "wrong_subject",
  "unknown_table",
  "unknown_reference",
  "role_not_allowed",
  "out_of_reach",
  "not_author",
  "group_archived",
  "fixed_field",
  "insert_only",
  "delete_not_allowed",
  "has_marks",
  "batch_has_marks",
  "not_on_roster",
  "student_deleted",
  "clock_doubtful",
] as const;

export type Reason = (typeof REASONS)[number];

export interface Fault {
  reason: Reason;
  field?: string;
}

/** Messages that zod words itself (a wrong type, say) become `invalid`. */
export function asReason(message: string | undefined): Reason {
  return REASONS.find((reason) => reason === message) ?? "invalid";
}

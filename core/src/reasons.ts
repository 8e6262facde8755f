/** Why a value or a change was refused. Forms and push results carry these codes; the app translates them. */
export const REASONS = [
  "required",
  "invalid",
  "invalid_date",
  "invalid_email",
  "invalid_characters",
  "too_long",
  "name_length",
  "age_range",
  "grade_range",
  "score_range",
  "minutes_range",
  "order_range",
  "consent_required",
  "ends_before_start",
  "one_place_required",
  "date_in_future",
  "date_too_old",
  "wrong_subject",
  "unknown_table",
  "unknown_reference",
  "role_not_allowed",
  "out_of_reach",
  "fixed_field",
  "insert_only",
  "delete_not_allowed",
  "has_marks",
  "not_on_roster",
  "student_deleted",
  "clock_doubtful",
] as const;

export type Reason = (typeof REASONS)[number];

/** Messages that zod words itself (a wrong type, say) become `invalid`. */
export function asReason(message: string | undefined): Reason {
  return REASONS.find((reason) => reason === message) ?? "invalid";
}

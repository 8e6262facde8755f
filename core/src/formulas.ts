export interface MarkCounts {
  present: number;
  absent: number;
  excused: number;
}

export interface EnrolmentCounts {
  /** Every enrolment, dropped ones too. */
  enrolled: number;
  completed: number;
  dropped: number;
}

/** Rounded once, half up, to one decimal; null when the divisor is 0. Whole numbers keep halves exact. */
export function percent(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.floor((2000 * part + whole) / (2 * whole)) / 10;
}

export function attendancePct({ present, absent }: Pick<MarkCounts, "present" | "absent">): number | null {
  return percent(present, present + absent);
}

export function completionPct({ enrolled, completed, dropped }: EnrolmentCounts): number | null {
  return percent(completed, enrolled - dropped);
}

export function countMarks(marks: Iterable<{ status: keyof MarkCounts }>): MarkCounts {
  const counts = { present: 0, absent: 0, excused: 0 };
  for (const { status } of marks) counts[status] += 1;
  return counts;
}

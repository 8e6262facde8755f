import { create } from "zustand";

export interface StudentFilter {
  schoolId?: string;
  groupId?: string;
}

/** The lists of students and of groups share the school. */
export const useLiteracyFilter = create<StudentFilter>(() => ({}));

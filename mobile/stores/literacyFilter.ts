import { create } from "zustand";
import type { StudentFilter } from "@/queries/studentSearch";

/** The lists of students and of groups share the school. */
export const useLiteracyFilter = create<StudentFilter>(() => ({}));

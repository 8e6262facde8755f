import type { CenterSort, Period } from "@field/core";
import { create } from "zustand";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "engagement filter";

export interface FilterChoice {
  period: Period;
  programId: string | null;
  classId: string | null;
}

interface Filter extends FilterChoice {
  sort: CenterSort;
  reversed: boolean;
  /** What was last on screen, with its dates fixed. "Last 30 days" is another range tomorrow, and is not cached. */
  lastLoaded: FilterChoice | null;
}

/** Shared by the program, center and batch screens, and remembered between launches. */
export const useEngagementFilter = create<Filter>(() => ({
  period: "all_time",
  programId: null,
  classId: null,
  sort: "attention",
  reversed: false,
  lastLoaded: null,
}));

useEngagementFilter.subscribe((filter) => void bestEffort(writeJson(KEY, filter)));

export async function restoreEngagementFilter(): Promise<void> {
  const stored = await readJson<Filter>(KEY);
  if (stored) useEngagementFilter.setState(stored);
}

/** The next user of a shared phone must not read figures through someone else's class filter. */
export function forgetEngagementFilter(): void {
  useEngagementFilter.setState(useEngagementFilter.getInitialState());
}

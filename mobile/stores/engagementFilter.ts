import type { CenterSort, Period } from "@field/core";
import { create } from "zustand";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "engagement filter";

interface Choice {
  period: Period;
  programId: string | null;
  classId: string | null;
}

interface Filter extends Choice {
  sort: CenterSort;
  /** What was last on screen, with its dates fixed. "Last 30 days" is another range tomorrow, and is not cached. */
  lastLoaded: Choice | null;
}

/** Shared by the program, center and batch screens, and remembered between launches. */
export const useEngagementFilter = create<Filter>(() => ({
  period: "all_time",
  programId: null,
  classId: null,
  sort: "attention",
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

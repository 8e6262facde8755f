import type { Period } from "@field/core";
import { create } from "zustand";
import { useSession } from "./session";

interface Filters {
  /** An id; blank is all. */
  program: string;
  school: string;
  period: Period;
}

const UNFILTERED: Filters = { program: "", school: "", period: "all_time" };

export const useDashboardFilters = create<Filters>(() => UNFILTERED);

// The next user of a shared phone starts afresh.
useSession.subscribe(() => useDashboardFilters.setState(UNFILTERED));

import type { ReactElement } from "react";

/** Today's groups and batches whose attendance is not marked yet. */
export function TodayList(): ReactElement | null {
  return null;
}

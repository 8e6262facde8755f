// The few words beside a center's or batch's dot.
import type { BatchEngagement, CenterEngagement, Day, EngagementSummary } from "@field/core";
import type { TFunction } from "i18next";
import type { Tone } from "@/contexts/theme";
import { FLAG_LOOKS } from "./words";

interface Status {
  label: string;
  tone: Tone;
}

function statusOf(
  t: TFunction,
  { flags, unmarked, waiting, running }: EngagementSummary,
  idle: string,
): Status {
  const flag = flags[0] ?? (unmarked.length > 0 ? "not_marked" : waiting.length > 0 && "not_synced");
  if (flag) return { label: t(`engagement.flags.${flag}`), tone: flags[0] ? FLAG_LOOKS[flag].tone : "muted" };
  return running > 0
    ? { label: t("engagement.states.upToDate"), tone: "accent" }
    : { label: idle, tone: "muted" };
}

/** A center that the screen's call list shows has had its reason said. */
export function centerStatus(t: TFunction, center: CenterEngagement, isInCallList: boolean): Status {
  const status = statusOf(
    t,
    center,
    t(center.archived ? "common.archived" : "engagement.states.nothingRunning"),
  );
  return isInCallList ? { ...status, label: t("engagement.states.needsCall") } : status;
}

export function batchStatus(
  t: TFunction,
  batch: BatchEngagement,
  center: { archived: boolean; asOf: Day },
): Status {
  const state =
    batch.endDate < center.asOf ? "ended" : batch.startDate > center.asOf ? "upcoming" : "noStudents";
  return statusOf(t, batch, t(center.archived ? "common.archived" : `engagement.states.${state}`));
}

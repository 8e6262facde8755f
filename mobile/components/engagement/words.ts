// The engagement view's sentences, shared by its screens and its CSV.
import {
  attendanceBand,
  changeInPoints,
  completionPct,
  isHeadOffice,
  settlingOf,
  THRESHOLDS,
  type BatchEngagement,
  type CenterEngagement,
  type Day,
  type DayRange,
  type EngagementFigures,
  type EngagementSummary,
  type Flag,
  type Gaps,
  type MarkCounts,
  type NamedTutor,
  type Role,
} from "@field/core";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/contexts/theme";
import { inOneLine, useFormat, type Format } from "@/locales/format";
import { useBatchNames } from "@/queries/batchNames";

/** A flag, or a gap too short to raise one, as a sentence. */
export interface Concern {
  flag: Flag;
  text: string;
  /** Whom to ring about it. */
  tutors: NamedTutor[];
}

/** Amber where data is missing, and red where students are. */
export const FLAG_LOOKS: Record<Flag, { icon: IconName; tone: Tone }> = {
  no_tutor: { icon: "person-remove-outline", tone: "low" },
  low_attendance: { icon: "alert-circle-outline", tone: "low" },
  falling: { icon: "trending-down", tone: "low" },
  not_marked: { icon: "calendar-clear-outline", tone: "watch" },
  not_synced: { icon: "cloud-offline-outline", tone: "watch" },
  open_statuses: { icon: "hourglass-outline", tone: "watch" },
};

const MOST_DATES = 3;

/** Keeps a number on the same line as its word. */
const unbroken = (text: string): string => text.replace(/ /g, "\u00a0");

export const toneOfAttendance = (pct: number | null): Tone => (pct === null ? "muted" : attendanceBand(pct));

/** What needs a call is never green: red when attendance is the cause, and grey when nobody can vouch for it. */
export function toneOfSummary({ avgAttendancePct, flags }: EngagementSummary): Tone {
  const tone = toneOfAttendance(avgAttendancePct);
  if (flags.includes("low_attendance") || flags.includes("falling")) return "low";
  return tone === "good" && flags.length > 0 ? "muted" : tone;
}

export interface Words {
  /** Flags, worst first, then gaps too short to raise one. */
  concerns(summary: EngagementSummary): Concern[];
  /** Present 8 of 15 times, 2 excused */
  presence(counts: MarkCounts): string;
  girls(figures: EngagementFigures): string;
  /** What completion means: "91% in finished batches". Empty with nobody enrolled. */
  finished(figures: EngagementFigures, isPast: boolean): string;
  points(change: number): string;
  period(range: DayRange | null): string;
  reach(role: Role): string;
  settling(
    range: DayRange,
    asOf: Day,
    centers: CenterEngagement[],
  ): { message: string; causes: string[]; isSettled: boolean };
}

function wordsFor(t: TFunction, format: Format): Words {
  const points = (change: number): string => t("engagement.change.points", { count: Math.abs(change) });
  const date = (day: Day): string => unbroken(format.date(day));

  function notSynced({ userId, name, syncedOn, days: { length: count } }: Gaps["waiting"][number]): Concern {
    const text = syncedOn
      ? t("engagement.concerns.not_synced", { name, count, date: date(syncedOn) })
      : t("engagement.concerns.never_synced", { name, count });
    return { flag: "not_synced", text, tutors: [{ userId, name }] };
  }

  function notMarked(dates: string[]): string {
    return dates.length > MOST_DATES
      ? t("engagement.concerns.not_marked_span", { count: dates.length, first: dates[0], last: dates.at(-1) })
      : t("engagement.concerns.not_marked", { days: dates.join(", ") });
  }

  function explain(flag: Flag, summary: EngagementSummary): Concern | Concern[] {
    const concern = (text: string): Concern => ({ flag, text, tutors: summary.tutorsByFlag[flag] ?? [] });
    switch (flag) {
      case "no_tutor":
        return concern(t("engagement.concerns.no_tutor"));
      case "low_attendance":
        return concern(t("engagement.concerns.low_attendance", { percent: THRESHOLDS.lowPct }));
      case "falling":
        return concern(
          t("engagement.concerns.falling", { points: points(changeInPoints(summary.recent) ?? 0) }),
        );
      case "not_marked":
        return summary.unmarked.length > 0 ? concern(notMarked(summary.unmarked.map(date))) : [];
      case "not_synced":
        return summary.waiting.map(notSynced);
      case "open_statuses":
        return concern(t("engagement.concerns.open_statuses", { count: summary.openStatuses }));
    }
  }

  return {
    points,
    concerns: (summary) =>
      [...new Set<Flag>([...summary.flags, "not_marked", "not_synced"])].flatMap((flag) =>
        explain(flag, summary),
      ),
    presence({ present, absent, excused }) {
      const count = present + absent;
      const parts = [
        count > 0 &&
          t("engagement.present", { count, present: format.count(present), total: format.count(count) }),
        excused > 0 && unbroken(t("engagement.excused", { total: format.count(excused) })),
      ];
      return parts.filter(Boolean).join(", ") || t("engagement.noMarks");
    },
    girls: ({ girls }) => t("engagement.girls", { count: girls, total: format.count(girls) }),
    finished({ enrolled, finished }, isPast) {
      if (finished.enrolled > 0)
        return t("engagement.finished.figure", { percent: format.percent(completionPct(finished)) });
      return enrolled > 0 ? t(isPast ? "engagement.finished.noneThen" : "engagement.finished.running") : "";
    },
    period: (range) => (range ? format.range(range) : t("engagement.period.all_time")),
    reach: (role) =>
      t(`engagement.reach.${isHeadOffice(role) ? "everything" : role === "tutor" ? "batches" : "centers"}`),
    settling(range, asOf, centers) {
      const settling = settlingOf(range, asOf, centers);
      if (!settling) return { message: t("engagement.settling.running"), causes: [], isSettled: false };
      const { markableUntil, batches, statuses } = settling;
      const causes = [
        markableUntil ? t("engagement.settling.markable", { date: format.date(markableUntil) }) : "",
        batches > 0 ? t("engagement.settling.batches", { count: batches }) : "",
        statuses > 0 ? t("engagement.settling.statuses", { count: statuses }) : "",
      ].filter(Boolean);
      const isSettled = causes.length === 0;
      return {
        message: t(isSettled ? "engagement.settling.settled" : "engagement.settling.open"),
        causes,
        isSettled,
      };
    },
  };
}

export function useWords(): Words {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => wordsFor(t, format), [t, format]);
}

/** As everywhere in the app. The figures may list a batch that this phone has not yet pulled. */
export function useNameOfBatch(): (batch: BatchEngagement) => string {
  const names = useBatchNames();
  return ({ batchId, title, name }) => names?.get(batchId) ?? inOneLine([title, name]);
}

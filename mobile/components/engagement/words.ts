// The engagement view's sentences, shared by its screens and its CSV.
import {
  attendanceBand,
  changeInPoints,
  isHeadOffice,
  THRESHOLDS,
  type Day,
  type DayRange,
  type EngagementFigures,
  type Flag,
  type Gaps,
  type MarkCounts,
  type Role,
  type Standing,
} from "@field/core";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/contexts/theme";
import { useFormat, type Format } from "@/locales/format";

export interface Remark {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** Amber where data is missing, and red where students are. */
const LOOKS: Record<Flag, Omit<Remark, "text">> = {
  no_tutor: { icon: "person-remove-outline", tone: "low" },
  not_synced: { icon: "cloud-offline-outline", tone: "watch" },
  not_marked: { icon: "calendar-clear-outline", tone: "watch" },
  low_attendance: { icon: "alert-circle-outline", tone: "low" },
  falling: { icon: "trending-down", tone: "low" },
  open_statuses: { icon: "hourglass-outline", tone: "watch" },
};

const MOST_DATES = 3;

/** Keeps a number on the same line as its word. */
const unbroken = (text: string): string => text.replace(/ /g, "\u00a0");

export const toneOfAttendance = (pct: number | null): Tone => (pct === null ? "muted" : attendanceBand(pct));

export interface Words {
  /** Flags, worst first, then gaps too short to raise one. */
  remarks(standing: Standing): Remark[];
  gaps(gaps: Gaps): Remark[];
  /** 8 of 15 marks, 2 excused */
  marks(counts: MarkCounts): string;
  girls(figures: EngagementFigures): string;
  points(change: number): string;
  period(range: DayRange | null): string;
  reach(role: Role): string;
}

function wordsFor(t: TFunction, format: Format): Words {
  const points = (change: number): string => t("engagement.change.points", { count: Math.abs(change) });
  const remark = (flag: Flag, text: string): Remark => ({ text, ...LOOKS[flag] });
  const date = (day: Day): string => unbroken(format.date(day));
  const waiting = (gaps: Gaps): Remark[] =>
    gaps.waiting.map(({ name, syncedOn, days: { length: count } }) =>
      remark(
        "not_synced",
        syncedOn
          ? t("engagement.flags.not_synced", { name, count, date: date(syncedOn) })
          : t("engagement.flags.never_synced", { name, count }),
      ),
    );
  function unmarked({ unmarked: days }: Gaps): Remark[] {
    const dates = days.map(date);
    if (dates.length === 0) return [];
    const text =
      dates.length > MOST_DATES
        ? t("engagement.flags.not_marked_span", { count: dates.length, first: dates[0], last: dates.at(-1) })
        : t("engagement.flags.not_marked", { days: dates.join(", ") });
    return [remark("not_marked", text)];
  }

  function explain(flag: Flag, standing: Standing): Remark | Remark[] {
    switch (flag) {
      case "no_tutor":
        return remark(flag, t("engagement.flags.no_tutor"));
      case "not_synced":
        return waiting(standing);
      case "not_marked":
        return unmarked(standing);
      case "low_attendance":
        return remark(flag, t("engagement.flags.low_attendance", { percent: THRESHOLDS.lowPct }));
      case "falling":
        return remark(flag, t("engagement.flags.falling", { points: points(changeInPoints(standing) ?? 0) }));
      case "open_statuses":
        return remark(flag, t("engagement.flags.open_statuses", { count: standing.openStatuses }));
    }
  }

  return {
    points,
    remarks: (standing) =>
      [...new Set<Flag>([...standing.flags, "not_synced", "not_marked"])].flatMap((flag) =>
        explain(flag, standing),
      ),
    gaps: (gaps) => [...waiting(gaps), ...unmarked(gaps)],
    marks({ present, absent, excused }) {
      const count = present + absent;
      const counted = t("engagement.marks", {
        count,
        present: format.count(present),
        total: format.count(count),
      });
      const parts = [
        count > 0 && counted,
        excused > 0 && unbroken(t("engagement.excused", { total: format.count(excused) })),
      ];
      return parts.filter(Boolean).join(", ") || t("engagement.noMarks");
    },
    girls: ({ girls }) => t("engagement.girls", { count: girls, total: format.count(girls) }),
    period: (range) => (range ? format.range(range) : t("engagement.period.all_time")),
    reach: (role) =>
      t(`engagement.reach.${isHeadOffice(role) ? "everything" : role === "tutor" ? "batches" : "centers"}`),
  };
}

export function useWords(): Words {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => wordsFor(t, format), [t, format]);
}

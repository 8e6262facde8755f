import type { Day, DayRange, EngagementSummary } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountDisc, Ring, Text } from "@/components/ui";
import { Change, hasChangeToShow } from "./Change";
import { toneOfSummary, useWords } from "./words";

/** The period that figures are of (null is all time), and the day on which they were counted. */
export interface CountedPeriod {
  range: DayRange | null;
  asOf: Day;
}

export const isPast = ({ range, asOf }: CountedPeriod): boolean => range !== null && range.to < asOf;

/** Enrolled, attendance and completion, as equals and always in this order. */
export function ThreeFigures({
  summary,
  detailed = false,
  ...period
}: CountedPeriod & { summary: EngagementSummary; detailed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const change = { counts: summary, isAllTime: !period.range };
  const isOpenBatch = "endDate" in summary && summary.enrolled > summary.finished.enrolled;
  // One batch is finished or it is not.
  const meaning =
    "endDate" in summary
      ? isOpenBatch && t("engagement.finished.notYet")
      : words.finished(summary, isPast(period));
  return (
    <View className="-mx-2 flex-row">
      <Figure
        label={t("engagement.figures.enrolled")}
        note={detailed && summary.enrolled > 0 && words.girls(summary)}
        picture={<CountDisc count={summary.enrolled} label={t("engagement.enrolled")} />}
      />
      <Figure
        label={t("engagement.figures.attendance")}
        note={change.isAllTime && hasChangeToShow(change) && t("engagement.change.recent")}
        picture={
          <Ring
            size="card"
            percent={summary.avgAttendancePct}
            tone={toneOfSummary(summary)}
            label={t("engagement.attendance")}
          />
        }
      >
        {hasChangeToShow(change) && <Change {...change} className="justify-center" />}
      </Figure>
      <Figure
        label={t("engagement.figures.completion")}
        note={meaning}
        picture={<Ring size="card" percent={summary.completionPct} label={t("engagement.completion")} />}
      />
    </View>
  );
}

function Figure(props: {
  picture: ReactElement;
  label: string;
  note: string | false;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1 items-center">
      {props.picture}
      <Text aria-hidden variant="label" weight="semibold" className="max-w-full pt-1.5 text-center">
        {props.label}
      </Text>
      {props.note ? (
        <Text variant="caption" tone="muted" className="-mx-1 self-stretch text-center">
          {props.note}
        </Text>
      ) : null}
      {props.children}
    </View>
  );
}

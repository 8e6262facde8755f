import { isHeadOffice, sortBatches } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/params";
import { BatchCard } from "@/components/engagement/Cards";
import { Caveats, LastLoadedPeriod, LastUpdated } from "@/components/engagement/Caveats";
import { Concerns } from "@/components/engagement/Concerns";
import { FigureDetails } from "@/components/engagement/FigureDetails";
import { Filters } from "@/components/engagement/Filters";
import { useFiguresHeader } from "@/components/engagement/header";
import { ReportActions } from "@/components/engagement/ReportActions";
import { SlippingLink } from "@/components/engagement/SlippingLink";
import { Trend } from "@/components/engagement/Trend";
import { useWords } from "@/components/engagement/words";
import { Card, EmptyState, ListScreen, Segmented, Tag, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useCenterEngagement } from "@/queries/engagement";
import { useTable } from "@/queries/rows";

const VIEWS = ["batches", "trends"] as const;

export function CenterScreen({ route }: ScreenProps<"EngagementCenter">): ReactElement {
  const { centerId } = route.params;
  const { t } = useTranslation();
  const words = useWords();
  const { role } = useUser();
  const query = useCenterEngagement(centerId);
  const { data: center, centers, choice, updatedAt } = query;
  const stored = useTable("centers", { id: centerId }).data?.[0];
  const { name = t("common.center"), district = "" } = center ?? stored ?? {};
  const [view, setView] = useState<(typeof VIEWS)[number]>("batches");
  const showsTrend = center && view === "trends";

  function inPlaceOfBatches(): ReactElement {
    if (!center) return <EmptyState icon="lock-closed-outline" title={t("engagement.centers.gone")} />;
    if (!showsTrend) {
      return (
        <EmptyState
          icon="people-outline"
          title={t("engagement.center.noBatches")}
          message={t("engagement.center.noBatchesHelp")}
        />
      );
    }
    const beside = { label: isHeadOffice(role) ? t("engagement.trend.program") : words.reach(role), centers };
    return (
      <Card compact className="gap-2">
        <Text weight="semibold">{t("engagement.trend.title")}</Text>
        <Trend label={name} centers={[center]} beside={beside} range={choice.range} asOf={center.asOf} />
        <Text variant="caption" tone="muted">
          {t("engagement.trend.help")}
        </Text>
      </Card>
    );
  }

  return (
    <ListScreen
      title={name}
      {...useFiguresHeader(query, district)}
      toolbar={<Filters choice={choice} />}
      query={showsTrend || !center ? query : query.withBatches}
      summary={
        <>
          <Caveats query={query} />
          {center?.archived && <Tag label={t("common.archived")} />}
          {center && (
            <>
              <Concerns summary={center} centerId={centerId} />
              <FigureDetails summary={center} range={choice.range} asOf={center.asOf} />
              <LastUpdated at={query.updatedAt} />
              {center.slipping > 0 && (
                <SlippingLink count={center.slipping} centerId={centerId} classId={choice.skillClass?.id} />
              )}
            </>
          )}
        </>
      }
      header={
        center && (
          <Segmented
            label={t("engagement.center.view")}
            options={VIEWS.map((value) => ({ value, label: t(`engagement.center.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
      items={center && !showsTrend ? sortBatches(center) : []}
      keyOf={({ batchId }) => batchId}
      renderItem={(batch) =>
        center ? <BatchCard batch={batch} center={center} range={choice.range} /> : null
      }
      empty={inPlaceOfBatches()}
      after={
        center && updatedAt ? (
          <ReportActions centers={[center]} choice={choice} updatedAt={updatedAt} narrowedTo={name} />
        ) : (
          <LastLoadedPeriod query={query} />
        )
      }
    />
  );
}

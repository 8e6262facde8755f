import { isHeadOffice, rangeOfPeriod, type Dashboard } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CohortNames, CountTiles } from "@/components/dashboard/CountTiles";
import { DashboardFilters } from "@/components/dashboard/DashboardFilters";
import { LevelsCard } from "@/components/dashboard/LevelsCard";
import { AttendanceTrendCard, ProgressionCard } from "@/components/dashboard/TrendCards";
import { Notice, QueryState, Screen, SectionTitle, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useToday, useWhen } from "@/queries/clock";
import { useServerFigures } from "@/queries/figures";
import { useMetadata } from "@/queries/metadata";
import { useDashboardFilters } from "@/stores/dashboardFilters";

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const { role } = useUser();
  const metadata = useMetadata().data;
  const { program, school, period } = useDashboardFilters();
  const range = rangeOfPeriod(period, useToday());
  const params = { program, school, ...range };
  // Offline after midnight, "Last 30 days" is yesterday's answer, under its own dates.
  const query = useServerFigures<Dashboard>("/dashboards", params, { savedAs: { program, school, period } });
  const { from, to } = query.data ?? range ?? {};
  const { updatedAt, error, isFetching, refetch } = query;
  const hasLevels = metadata?.rows.programs.find(({ id }) => id === program)?.code !== "skills";
  return (
    <Screen
      title={t("home.more.dashboard")}
      subtitle={updatedAt && t("common.lastUpdated", { when: when.ago(updatedAt) })}
      action={{ label: t("common.refresh"), icon: "refresh", busy: isFetching, onPress: refetch }}
      onRefresh={refetch}
    >
      {metadata && <DashboardFilters metadata={metadata} />}
      {from && to && <SectionTitle title={format.range({ from, to })} />}
      <QueryState query={query}>
        {(figures) => (
          <>
            {Boolean(error) && (
              <Notice tone="watch" message={t("dashboard.notRefreshed", { cause: errorText(error) })} />
            )}
            {!isHeadOffice(role) && <Notice message={t("dashboard.yourReach")} />}
            <CountTiles counts={figures.counts} />
            {metadata && (
              <View>
                <CohortNames cohortIds={figures.cohortIds} metadata={metadata} />
              </View>
            )}
            <AttendanceTrendCard figures={figures} />
            {hasLevels && <ProgressionCard figures={figures} />}
            {hasLevels && metadata && (
              <LevelsCard figures={figures} levels={metadata.rows.levels} filters={params} />
            )}
            <Text variant="caption" tone="muted">
              {t("dashboard.howCounted")}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

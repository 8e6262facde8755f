import { overviewOf } from "@field/core";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Tile } from "@/components/home/Tile";
import { Icon, Row, RowGroup, Text, Touch } from "@/components/ui";
import { useWhen } from "@/queries/clock";
import { useWholeProgram } from "@/queries/engagement";
import { useSlipping } from "@/queries/slipping";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { SlippingLink } from "./SlippingLink";
import { Totals } from "./SummaryCard";

export function EngagementTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  return (
    <Tile
      icon="stats-chart"
      title={t("home.engagement")}
      detail={t("home.engagementDetail")}
      onPress={() => navigation.navigate("Engagement")}
    />
  );
}

/** The whole program's figures, and what needs doing. Until there are figures, the way to them. */
export function ProgramSummary(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const navigation = useNav();
  const { data, updatedAt } = useWholeProgram();
  const { total, toCall } = useMemo(() => overviewOf(data ?? []), [data]);
  const asOf = data?.[0]?.asOf;
  if (!asOf || !updatedAt || total.enrolled + toCall.length === 0) {
    return (
      <>
        <EngagementTile />
        {!data && <SlippingLink />}
      </>
    );
  }
  function openCalls(): void {
    // A remembered class would hide some of the centers counted here.
    useEngagementFilter.setState({ classId: null });
    navigation.navigate("Engagement");
  }
  return (
    <View testID="home-summary">
      <RowGroup>
        <Touch aria-label={t("home.engagement")} onPress={() => navigation.navigate("Engagement")}>
          <View className="flex-row items-center gap-3 px-4 pt-4">
            <View className="flex-1">
              <Text variant="name">{t("home.engagement")}</Text>
              <Text variant="caption" tone="muted">
                {t("common.lastUpdated", { when: when.ago(updatedAt) })}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </View>
          <Totals total={total} range={null} asOf={asOf} />
        </Touch>
        <Row
          icon="call"
          tone={toCall.length > 0 ? "low" : "good"}
          title={
            toCall.length > 0
              ? t("engagement.calls.title", { count: toCall.length })
              : t("engagement.calls.none")
          }
          onPress={openCalls}
        />
        <SlippingLink inGroup count={total.slipping} />
      </RowGroup>
    </View>
  );
}

/** A tutor's own students who are slipping, counted on the phone. With none it draws nothing. */
export function OwnSlipping(): ReactElement | null {
  const count = useSlipping().data?.length;
  return count ? <SlippingLink count={count} /> : null;
}

import { overviewOf, searchCenters, type CenterEngagement } from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { CallList } from "@/components/engagement/CallList";
import { CenterCard } from "@/components/engagement/Cards";
import { Caveats, LastLoadedPeriod, SettlingNotice } from "@/components/engagement/Caveats";
import { CenterTable } from "@/components/engagement/CenterTable";
import { Filters } from "@/components/engagement/Filters";
import { useFiguresHeader } from "@/components/engagement/header";
import { ReportActions } from "@/components/engagement/ReportActions";
import { SlippingLink } from "@/components/engagement/SlippingLink";
import { SummaryCard } from "@/components/engagement/SummaryCard";
import { Chips, EmptyState, ListScreen, SearchBox, SectionTitle } from "@/components/ui";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useIsWide } from "@/contexts/theme";
import { useProgramEngagement } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";

const CARD_SORTS = ["attention", "attendance", "completion", "enrolled", "slipping", "name"] as const;
/** As many as fit under the summary on a small phone. */
const CALLS_SHOWN = 4;
const NO_ENTRIES: CenterEngagement[] = [];

export function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProgramEngagement();
  const { data: entries = NO_ENTRIES, choice, updatedAt } = query;
  const { range, skillClass } = choice;
  const classId = skillClass?.id;
  const { sort, reversed } = useEngagementFilter();
  const [search, setSearch] = useState("");
  const whole = useMemo(() => overviewOf(entries, { hideIdle: Boolean(classId) }), [entries, classId]);
  const matching = useMemo(() => searchCenters(entries, search), [entries, search]);
  const found = useMemo(
    () => overviewOf(matching, { hideIdle: Boolean(classId), sort, reversed }),
    [matching, classId, sort, reversed],
  );
  const asOf = whole.centers[0]?.asOf;
  const inCallList = whole.toCall.slice(0, CALLS_SHOWN);
  const header = { title: t("engagement.title"), ...useFiguresHeader(query) };
  const isWide = useIsWide();

  // Typing in the search box must not redraw the chart.
  const overview = useMemo(
    () =>
      asOf && (
        <>
          <SummaryCard entries={entries} overview={whole} range={range} asOf={asOf} />
          <CallList toCall={whole.toCall} shown={CALLS_SHOWN} />
          <SlippingLink count={whole.total.slipping} classId={classId} />
          {range && <SettlingNotice range={range} asOf={asOf} centers={entries} />}
        </>
      ),
    [entries, whole, range, asOf, classId],
  );
  const narrowedTo = search.trim() && t("engagement.share.search", { text: search.trim() });
  const summary = (
    <>
      <Caveats query={query} />
      {overview}
      {asOf && updatedAt && (
        <ReportActions
          withFunderPage
          centers={matching}
          choice={choice}
          updatedAt={updatedAt}
          narrowedTo={narrowedTo}
        />
      )}
    </>
  );
  const searchBox = <SearchBox label={t("engagement.centers.search")} value={search} onChange={setSearch} />;
  const empty = <NoCenters cause={asOf ? "search" : entries.length > 0 ? "class" : "reach"} />;

  if (isWide && asOf) {
    const toolbar = (
      <View className="flex-row items-center gap-2">
        <Filters choice={choice} />
        <View className="w-52">{searchBox}</View>
      </View>
    );
    return (
      <ScreenFrame wide {...header} toolbar={toolbar}>
        <View className="flex-1 flex-row pr-5 pt-2">
          <View className="w-[360px]">
            <ScrollView>
              <View className="gap-3 px-5 pb-6">{summary}</View>
            </ScrollView>
          </View>
          <View className="flex-1 pb-3">
            {found.centers.length === 0 ? (
              empty
            ) : (
              <CenterTable
                districts={found.districts}
                isAllTime={!range}
                inCallList={inCallList}
                order={{ sort, reversed }}
                onOrder={useEngagementFilter.setState}
              />
            )}
          </View>
        </View>
      </ScreenFrame>
    );
  }

  return (
    <ListScreen
      {...header}
      wide={isWide}
      toolbar={<Filters choice={choice} />}
      query={query}
      header={
        <>
          {summary}
          {asOf && (
            <>
              <SectionTitle title={t("engagement.centers.title")} />
              {searchBox}
              <Chips
                scroll
                label={t("engagement.centers.sort")}
                options={CARD_SORTS.map((value) => ({
                  value,
                  label: t(`engagement.centers.sorts.${value}`),
                }))}
                value={reversed ? null : sort}
                onChange={(chosen) => useEngagementFilter.setState({ sort: chosen, reversed: false })}
              />
            </>
          )}
        </>
      }
      items={found.centers}
      keyOf={({ centerId }) => centerId}
      renderItem={(center) => (
        <CenterCard center={center} range={range} isInCallList={inCallList.includes(center)} />
      )}
      empty={empty}
      after={<LastLoadedPeriod query={query} />}
    />
  );
}

function NoCenters({ cause }: { cause: "search" | "class" | "reach" }): ReactElement {
  const { t } = useTranslation();
  if (cause === "search")
    return (
      <EmptyState icon="search" title={t("common.noMatches")} message={t("engagement.centers.noMatchHelp")} />
    );
  if (cause === "class")
    return <EmptyState icon="funnel-outline" title={t("engagement.centers.noneOfClass")} />;
  return (
    <EmptyState
      icon="business-outline"
      title={t("engagement.centers.none")}
      message={t("engagement.centers.noneHelp")}
    />
  );
}

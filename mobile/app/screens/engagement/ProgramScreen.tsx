import { CENTER_SORTS, searchCenters, sortCenters } from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CallList } from "@/components/engagement/CallList";
import { Caveats, HeldPeriod, SettlingNotice } from "@/components/engagement/Caveats";
import { ReportActions } from "@/components/engagement/ReportActions";
import { CenterCard } from "@/components/engagement/StandingCard";
import { SummaryCard } from "@/components/engagement/SummaryCard";
import { useFrame } from "@/components/engagement/useFrame";
import { Chips, EmptyState, ListScreen, SearchBox, SectionTitle } from "@/components/ui";
import { useProgramEngagement } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";

export function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProgramEngagement();
  const { data, choice, updatedAt } = query;
  const { range, skillClass } = choice;
  const sort = useEngagementFilter((filter) => filter.sort);
  const [search, setSearch] = useState("");
  const centers = useMemo(
    () => sortCenters(data?.filter(({ batchCount }) => !skillClass || batchCount > 0) ?? [], sort),
    [data, skillClass, sort],
  );
  const found = useMemo(() => searchCenters(centers, search), [centers, search]);
  const asOf = centers[0]?.asOf;

  // Typing in the search box must not redraw the chart.
  const overview = useMemo(
    () =>
      asOf &&
      updatedAt && (
        <>
          <SummaryCard centers={centers} range={range} asOf={asOf} updatedAt={updatedAt} />
          <CallList centers={centers} />
          {range && <SettlingNotice range={range} asOf={asOf} centers={centers} />}
        </>
      ),
    [centers, range, asOf, updatedAt],
  );

  // With nothing to sum up, a wide screen has no second column.
  const hasNoCenters = data?.length === 0;
  const caveats = <Caveats query={query} />;

  function whyEmpty(): ReactElement {
    if (asOf)
      return (
        <EmptyState
          icon="search"
          title={t("common.noMatches")}
          message={t("engagement.centers.noMatchHelp")}
        />
      );
    if (data?.length) return <EmptyState icon="funnel-outline" title={t("engagement.centers.noneOfClass")} />;
    return (
      <EmptyState
        icon="business-outline"
        title={t("engagement.centers.none")}
        message={t("engagement.centers.noneHelp")}
      />
    );
  }

  return (
    <ListScreen
      {...useFrame(query, { kind: t("engagement.title") })}
      query={query}
      summary={
        !hasNoCenters && (
          <>
            {caveats}
            {overview}
            {asOf && updatedAt && (
              <ReportActions
                centers={found}
                choice={choice}
                updatedAt={updatedAt}
                narrowedTo={search.trim() && t("engagement.share.search", { text: search.trim() })}
              />
            )}
          </>
        )
      }
      header={
        hasNoCenters
          ? caveats
          : asOf && (
              <>
                <SectionTitle title={t("engagement.centers.title")} />
                <SearchBox label={t("engagement.centers.search")} value={search} onChange={setSearch} />
                <Chips
                  scroll
                  label={t("engagement.centers.sort")}
                  options={CENTER_SORTS.map((value) => ({
                    value,
                    label: t(`engagement.centers.sorts.${value}`),
                  }))}
                  value={sort}
                  onChange={(chosen) => useEngagementFilter.setState({ sort: chosen })}
                />
              </>
            )
      }
      items={found}
      keyOf={({ centerId }) => centerId}
      renderItem={(center) => <CenterCard center={center} />}
      empty={whyEmpty()}
      after={<HeldPeriod query={query} />}
    />
  );
}

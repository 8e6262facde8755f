import { CATALOGUE_VIEWS, catalogueOf, filterCatalogue, mayWrite, type CatalogueView } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BatchFacts } from "@/components/skills/BatchFacts";
import { ClassHeading } from "@/components/skills/ClassHeading";
import { Card, EmptyState, Icon, ListScreen, Row, SearchBox, Segmented } from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { useNav } from "@/navigation/params";

const SEARCH_FROM_BATCHES = 8;

export function SkillsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const engine = useEngine();
  const { role } = useUser();
  const today = useToday();
  const [view, setView] = useState<CatalogueView>("current");
  const [search, setSearch] = useState("");
  const query = useRows(["catalogue"], async (source) =>
    catalogueOf({
      classes: await source.read("skillClasses"),
      batches: await source.read("batches"),
      centers: await source.read("centers"),
      staff: await source.read("users"),
    }),
  );
  const catalogue = query.data ?? [];
  const manages = mayWrite(role, "batches");
  const items = filterCatalogue(catalogue, { view, today, search, withEmpty: role !== "tutor" }).flatMap(
    (listed) => [listed, ...listed.batches],
  );
  const searchable =
    search !== "" || catalogue.flatMap(({ batches }) => batches).length >= SEARCH_FROM_BATCHES;
  const newClass = manages
    ? {
        label: t("skills.classForm.new"),
        icon: "add" as const,
        onPress: () => navigation.navigate("ClassForm"),
      }
    : undefined;
  const help = t(`skills.classes.emptyHelp.${manages ? "manager" : role === "tutor" ? "tutor" : "reader"}`);
  return (
    <ListScreen
      title={t("common.tabs.Skills")}
      subtitle={t("home.programDetails.skills")}
      action={newClass}
      onRefresh={() => engine.sync()}
      header={
        <>
          <Row
            standalone
            icon="stats-chart"
            title={t("home.engagement")}
            detail={t("home.engagementDetail")}
            onPress={() => navigation.navigate("Engagement")}
          />
          <Segmented
            label={t("skills.classes.view")}
            options={CATALOGUE_VIEWS.map((value) => ({ value, label: t(`skills.classes.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {searchable && <SearchBox label={t("skills.classes.search")} value={search} onChange={setSearch} />}
        </>
      }
      query={query}
      items={items}
      keyOf={(item) => ("batch" in item ? item.batch.id : item.skillClass.id)}
      renderItem={(item) =>
        "batch" in item ? (
          <Card
            compact
            onPress={() => navigation.navigate("Batch", { batchId: item.batch.id })}
            className="flex-row items-center gap-2"
          >
            <BatchFacts
              batch={item.batch}
              heading={inOneLine([item.centerName, item.batch.name])}
              tutorNames={item.tutorNames}
            />
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Card>
        ) : (
          <ClassHeading {...item} manages={manages} />
        )
      }
      empty={
        search ? (
          <EmptyState icon="search" title={t("common.noMatches")} />
        ) : (
          <EmptyState
            icon="construct-outline"
            title={t(`skills.classes.empty.${view}`)}
            message={view === "current" ? help : undefined}
          />
        )
      }
    />
  );
}

import type { ProgramCode, Role } from "@field/core";
import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { EngagementTile, OwnSlipping, ProgramSummary } from "@/components/engagement/HomeCards";
import { Tile } from "@/components/home/Tile";
import { TodayList } from "@/components/home/TodayList";
import { LanguageToggle } from "@/components/settings/LanguageToggle";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { EmptyState, Screen, SectionTitle, Span } from "@/components/ui";
import { useEngine, useSyncStatus, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useProgramsInReach } from "@/queries/reach";
import { useRows, useTable } from "@/queries/rows";
import { useNav } from "@/navigation/params";

const PROGRAMS = {
  literacy_numeracy: { tab: "Literacy", icon: "book" },
  skills: { tab: "Skills", icon: "construct" },
} as const;

export function HomeTab(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const user = useUser();
  const today = useToday();
  const codes = useProgramsInReach();
  const programs = useTable("programs").data;
  const nameOf = (code: ProgramCode): string => {
    // A tile that stands for several programs takes the name of their kind.
    const [program, another] = programs?.filter((row) => row.code === code && row.active) ?? [];
    return program && !another ? format.label(program) : t(`common.programs.${code}`);
  };
  const name = user.name.split(" ")[0];
  // A tutor comes to mark a roll; those above them come for the figures.
  const hasSkills = codes.includes("skills");
  const isTutor = user.role === "tutor";
  return (
    <Screen
      title={t("common.tabs.Home")}
      subtitle={<Trans i18nKey="home.greeting" components={{ accent: <FirstName name={name} /> }} />}
      headerRight={<LanguageToggle />}
      onRefresh={() => engine.sync()}
    >
      <SectionTitle title={t(`common.roles.${user.role}`)} detail={format.weekdayDate(today)} />
      <SyncBadge onPress={() => navigation.navigate("Changes")} />
      <SyncNotices />
      <NothingYet role={user.role} assigned={codes.length > 0} />
      {hasSkills && !isTutor && <ProgramSummary />}
      <TodayList />
      {hasSkills && isTutor && <OwnSlipping />}
      {codes.length > 0 && <SectionTitle title={t("home.programs")} />}
      {hasSkills && isTutor && <EngagementTile />}
      {codes.map((code) => (
        <Tile
          key={code}
          icon={PROGRAMS[code].icon}
          title={nameOf(code)}
          detail={t(`home.programDetails.${code}`)}
          onPress={() => navigation.navigate("Tabs", { screen: PROGRAMS[code].tab })}
        />
      ))}
    </Screen>
  );
}

/** Passed as a component, so that a name is never parsed as markup. */
function FirstName({ name }: { name?: string }): ReactElement {
  return <Span>{name}</Span>;
}

function NothingYet({ role, assigned }: { role: Role; assigned: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { downloaded } = useSyncStatus();
  const { data: hasWork } = useRows(
    ["hasWork"],
    async (source) => (await source.read("groups")).length > 0 || (await source.read("batches")).length > 0,
  );
  if (!downloaded || hasWork !== false) return null;
  const next = !assigned ? "unassigned" : role === "tutor" || role === "volunteer" ? "waiting" : role;
  return <EmptyState icon="leaf-outline" title={t("home.empty")} message={t(`home.emptyHelp.${next}`)} />;
}

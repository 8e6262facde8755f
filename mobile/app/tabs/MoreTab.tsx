import { isHeadOffice } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Screen, Tag } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useProgramsInReach } from "@/queries/reach";
import { useTable } from "@/queries/rows";
import { useNav } from "@/navigation/params";

export function MoreTab(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNav();
  const { name, role } = useUser();
  const programs = useProgramsInReach();
  const open = useTable("deletionRequests").data?.filter((request) => request.status === "open").length ?? 0;
  const admin = role === "admin";
  return (
    <Screen title={t("common.tabs.More")} subtitle={`${name} · ${t(`common.roles.${role}`)}`}>
      <RowGroup title={t("home.more.reports")}>
        {programs.includes("skills") && (
          <Row
            icon="stats-chart"
            title={t("home.engagement")}
            detail={t("home.engagementDetail")}
            onPress={() => navigate("Engagement")}
          />
        )}
        {(isHeadOffice(role) || role === "coordinator") && (
          <Row
            icon="speedometer"
            title={t("home.more.dashboard")}
            detail={t("home.more.dashboardDetail")}
            onPress={() => navigate("Dashboard")}
          />
        )}
      </RowGroup>
      <RowGroup title={t("home.more.manage")}>
        {programs.includes("skills") && !programs.includes("literacy_numeracy") && (
          <Row
            icon="people"
            title={t("literacy.students.title")}
            detail={t("literacy.students.detail")}
            onPress={() => navigate("Students")}
          />
        )}
        {admin && (
          <Row
            icon="people"
            title={t("home.more.users")}
            detail={t("home.more.usersDetail")}
            onPress={() => navigate("AdminUsers")}
          />
        )}
        {isHeadOffice(role) && (
          <Row
            icon="business"
            title={t(admin ? "home.more.metadata" : "home.more.programData")}
            detail={t("home.more.metadataDetail")}
            onPress={() => navigate("AdminMetadata")}
          />
        )}
        {admin && (
          <Row
            icon="trash"
            title={t("home.more.deletions")}
            detail={t("home.more.deletionsDetail")}
            right={open > 0 && <Tag tone="watch" label={String(open)} />}
            onPress={() => navigate("AdminDeletions")}
          />
        )}
      </RowGroup>
      <RowGroup title={t("home.more.phone")}>
        <Row
          icon="settings"
          title={t("settings.title")}
          detail={t("home.more.settingsDetail")}
          onPress={() => navigate("Settings")}
        />
      </RowGroup>
    </Screen>
  );
}

import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/stores/confirm";
import { LanguageSwitch } from "@/components/settings/LanguageToggle";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncNow } from "@/components/sync/SyncNow";
import { Row, RowGroup, Screen, SectionTitle, Text } from "@/components/ui";
import { useServices, useSyncStatus, useUser } from "@/contexts/services";
import { signOut } from "@/stores/session";
import type { ScreenProps } from "@/navigation/params";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const user = useUser();
  const { pending, discarded } = useSyncStatus();

  async function askToSignOut(): Promise<void> {
    const unsent = pending > 0;
    const sure = await confirm({
      title: t("settings.signOutTitle"),
      message: unsent ? t("settings.signOutUnsent", { count: pending }) : t("settings.signOutMessage"),
      confirmLabel: t(unsent ? "settings.signOutAnyway" : "settings.signOut"),
      destructive: unsent,
    });
    if (sure) await signOut();
  }

  return (
    <Screen title={t("settings.title")}>
      <SectionTitle title={t("settings.language")} />
      <LanguageSwitch />
      <SectionTitle title={t("settings.sync.title")} />
      <SyncBadge />
      <SyncNow />
      <Row
        standalone
        icon="list"
        title={t("settings.changes.title")}
        detail={t("settings.changes.summary", { pending, discarded })}
        onPress={() => navigation.navigate("Changes")}
      />
      <RowGroup title={t("settings.account")}>
        <Row icon="person" title={user.name} detail={user.email} />
        <Row
          icon="trash"
          tone="muted"
          title={t("settings.deletion.title")}
          detail={t("settings.deletion.detail")}
          onPress={() => navigation.navigate("RequestDeletion")}
        />
        <Row icon="log-out" tone="low" title={t("settings.signOut")} onPress={() => void askToSignOut()} />
      </RowGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {`${t("settings.version", { version: Constants.expoConfig?.version })} · ${serverUrl}`}
      </Text>
    </Screen>
  );
}

import type { SyncStatus } from "@field/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row, Text, type IconName } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import type { Tone } from "@/contexts/theme";
import { useFormat } from "@/locales/format";
import { useWhen } from "@/queries/clock";

function lookOf({ phase, pending }: SyncStatus): { icon: IconName; tone: Tone } {
  if (phase === "syncing") return { icon: "sync", tone: "accent" };
  if (phase === "failed") return { icon: "alert-circle", tone: "low" };
  if (pending > 0) return { icon: "cloud-upload", tone: "watch" };
  return phase === "offline"
    ? { icon: "cloud-offline", tone: "muted" }
    : { icon: "cloud-done", tone: "good" };
}

/** Where the user's work is: how much is unsent, the last sync, and a long download's progress. */
export function SyncBadge({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const status = useSyncStatus();
  const last = status.lastSyncAt
    ? t("settings.sync.last", { when: when.ago(status.lastSyncAt) })
    : t("settings.sync.never");
  return (
    <Row
      standalone
      testID="sync-badge"
      {...lookOf(status)}
      title={t("settings.sync.pending", { count: status.pending })}
      detail={status.phase === "syncing" ? t("settings.sync.syncing") : last}
      onPress={onPress}
    >
      {status.download && <DownloadProgress {...status.download} />}
    </Row>
  );
}

/** The total is not known, so the bar nears its end and never reaches it. */
const HALFWAY_ROWS = 5000;

function DownloadProgress({ rows, todayReady }: NonNullable<SyncStatus["download"]>): ReactElement {
  const { t } = useTranslation();
  const label = t("settings.sync.downloading", { rows: useFormat().count(rows) });
  const share = Math.round((100 * rows) / (rows + HALFWAY_ROWS));
  return (
    <View className="gap-1 pt-1">
      <View className="h-2 overflow-hidden rounded-full bg-raised">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${share}%` }} />
      </View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {todayReady && (
        <Text variant="caption" tone="good">
          {t("settings.sync.todayReady")}
        </Text>
      )}
    </View>
  );
}

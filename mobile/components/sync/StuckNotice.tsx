import { DAY_MS } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/app/navigation/params";
import { Button, Notice } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import { useWhen } from "@/queries/clock";

/** Work that has not reached the server: discarded and not yet looked at, or waiting for over a day. */
export function StuckNotice(): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const navigation = useNav();
  const { oldestPendingAt, unseenDiscards } = useSyncStatus();
  const stuck = oldestPendingAt !== null && when.now - Date.parse(oldestPendingAt) >= DAY_MS;
  if (!stuck && !unseenDiscards) return null;
  const messages = [
    unseenDiscards > 0 && t("home.discarded", { count: unseenDiscards }),
    stuck && t("home.stuck", { date: when.date(oldestPendingAt) }),
  ];
  return (
    <Notice tone={unseenDiscards ? "low" : "watch"} message={messages.filter(Boolean).join(" ")}>
      <Button
        variant="secondary"
        label={t("home.seeChanges")}
        onPress={() => navigation.navigate("Changes")}
      />
    </Notice>
  );
}

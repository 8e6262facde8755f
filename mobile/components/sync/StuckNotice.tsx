import { DAY_MS } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/app/navigation/params";
import { Button, Notice } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import { useWhen } from "@/queries/clock";

/** Shown once a change has waited a day. */
export function StuckNotice(): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const navigation = useNav();
  const { oldestPendingAt } = useSyncStatus();
  if (!oldestPendingAt || when.now - Date.parse(oldestPendingAt) < DAY_MS) return null;
  return (
    <Notice tone="watch" message={t("home.stuck", { date: when.date(oldestPendingAt) })}>
      <Button
        variant="secondary"
        label={t("home.seeChanges")}
        onPress={() => navigation.navigate("Changes")}
      />
    </Notice>
  );
}

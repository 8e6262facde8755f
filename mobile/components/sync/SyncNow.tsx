import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/stores/toast";
import { Button, Notice } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { useWhen } from "@/queries/clock";

/** The Sync now button, under why the last sync failed and when the next try comes. */
export function SyncNow(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const engine = useEngine();
  const { phase, failure, nextRetryAt, pending } = useSyncStatus();

  async function sync(): Promise<void> {
    await engine.sync();
    // A sync that ended the session never gets back to idle.
    const after = engine.status;
    if (after.phase === "idle" && after.pending === 0 && !after.unseenDiscards)
      toast(t("settings.sync.finished"));
  }

  function nextTry(): string {
    if (nextRetryAt) return t("settings.sync.retryAt", { time: when.time(nextRetryAt) });
    return t(phase === "offline" && pending > 0 ? "settings.sync.retryOnline" : "settings.sync.retryManual");
  }

  const cause = failure ?? (phase === "offline" ? "offline" : null);
  return (
    <>
      {cause && <Notice tone="watch" message={`${t(`errors.${cause}`)} ${nextTry()}`} />}
      <Button icon="sync" label={t("settings.sync.now")} onPress={sync} />
    </>
  );
}

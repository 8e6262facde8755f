import { DAY_MS } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/navigation/params";
import { DateQuestion } from "@/components/modals/DatePrompt";
import { Button, Notice } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday, useWhen } from "@/queries/clock";

/** What Home must say about the user's work: that some was discarded, is stuck, or rests on a date they gave. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const navigation = useNav();
  const { oldestPendingAt, unseenDiscards, dateAnswered } = useSyncStatus();
  const stuck = oldestPendingAt !== null && when.now - Date.parse(oldestPendingAt) >= DAY_MS;
  const messages = [
    unseenDiscards > 0 && t("home.discarded", { count: unseenDiscards }),
    stuck && t("home.stuck", { date: when.date(oldestPendingAt) }),
  ].filter(Boolean);
  return (
    <>
      {messages.length > 0 && (
        <Notice tone={unseenDiscards > 0 ? "low" : "watch"} message={messages.join(" ")}>
          <Button
            variant="secondary"
            label={t("home.seeChanges")}
            onPress={() => navigation.navigate("Changes")}
          />
        </Notice>
      )}
      {dateAnswered && <AnsweredDate />}
    </>
  );
}

function AnsweredDate(): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().fullDate(useToday());
  const [asking, setAsking] = useState(false);
  return (
    <Notice tone="muted" icon="calendar-outline" message={t("home.clock.answered", { date })}>
      <Button variant="secondary" label={t("home.clock.change")} onPress={() => setAsking(true)} />
      {asking && <DateQuestion onClose={() => setAsking(false)} />}
    </Notice>
  );
}

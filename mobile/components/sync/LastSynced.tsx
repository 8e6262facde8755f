import type { StaffMember, StaffSync } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useWhen } from "@/queries/clock";
import { useServerFigures } from "@/queries/figures";

/** Shown before someone loses access: whatever their phone has not sent by then will be refused. */
export function LastSynced({ user }: { user: Pick<StaffMember, "id" | "name"> }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { data, error, updatedAt } = useServerFigures<StaffSync[]>("/sync/staff");
  const { name } = user;
  if (!data && !error) return <Notice tone="muted" message={t("skills.lastSync.checking", { name })} />;
  const sync = data?.find(({ userId }) => userId === user.id);
  const facts = [
    sync &&
      t("skills.lastSync.at", { name, ago: when.ago(sync.lastSyncAt), at: when.dateTime(sync.lastSyncAt) }),
    !sync && t(data ? "skills.lastSync.never" : "skills.lastSync.unknown", { name }),
    sync?.pending && t("skills.lastSync.pending", { count: sync.pending }),
    error && updatedAt && t("skills.lastSync.checked", { ago: when.ago(updatedAt) }),
    t("skills.lastSync.warning"),
  ];
  return <Notice tone="watch" icon="sync" message={facts.filter(Boolean).join(" ")} />;
}

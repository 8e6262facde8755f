import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeletionCard } from "@/components/admin/DeletionCard";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { EmptyState, ListScreen, Segmented } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useTable } from "@/queries/rows";

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const query = useTable("deletionRequests");
  const [shown, setShown] = useState<"open" | "decided">("open");
  const open = shown === "open";
  // Whoever has waited longest comes first; of the decided, the latest.
  const requests = query.data
    ?.filter(({ status }) => (status === "open") === open)
    .sort((a, b) => (Date.parse(a.createdAt) - Date.parse(b.createdAt)) * (open ? 1 : -1));
  return (
    <ListScreen
      title={t("home.more.deletions")}
      onRefresh={() => engine.sync()}
      query={query}
      items={requests}
      keyOf={({ id }) => id}
      header={
        <>
          <Segmented
            label={t("admin.show")}
            value={shown}
            onChange={setShown}
            options={[
              { value: "open", label: t("common.requestStatuses.open") },
              { value: "decided", label: t("admin.deletions.decided") },
            ]}
          />
          {open && <NeedsConnection message={t("admin.deletions.needsConnection")} />}
        </>
      }
      empty={
        <EmptyState
          icon="shield-checkmark"
          title={t(`admin.deletions.empty.${shown}`)}
          message={t("admin.deletions.emptyHelp")}
        />
      }
      // The key keeps a recycled row from inheriting another request's busy buttons.
      renderItem={(request) => <DeletionCard key={request.id} request={request} />}
    />
  );
}

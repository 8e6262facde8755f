import type { Instant } from "@field/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { detailLine, lossLine, summaryLines, type ShownChange } from "@/components/sync/changeWords";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncNow } from "@/components/sync/SyncNow";
import { EmptyState, ListScreen, Row, StatusDot, Text } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { reasonText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useUnsettledChanges } from "@/queries/changes";
import { useWhen } from "@/queries/clock";
import { bestEffort } from "@/utils/storage";

const LOSSES_SHOWN = 5;

interface Entry {
  key: string;
  state: "pending" | "discarded";
  savedAt: Instant;
  changes: ShownChange[];
  causes: (string | null)[];
}

export function ChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const engine = useEngine();
  const { pending, discarded, names } = useUnsettledChanges();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const wording = names.data && { t, format, names: names.data };
  const { unseenDiscards } = useSyncStatus();
  const inView = useIsFocused();
  useEffect(() => {
    if (inView && unseenDiscards > 0) void bestEffort(engine.markDiscardsSeen());
  }, [engine, inView, unseenDiscards]);

  const entries: Entry[] = [
    ...pending.map((action): Entry => ({
      ...action,
      key: `pending ${action.id}`,
      state: "pending",
      causes: action.changes.map((change) => change.lastError),
    })),
    ...discarded.map((action): Entry => ({
      ...action,
      key: `discarded ${action.id}`,
      state: "discarded",
      causes: action.changes.map((change) => change.cause),
    })),
  ];
  const open = entries.find((entry) => entry.key === openKey);

  function renderEntry({ key, state, savedAt, changes, causes }: Entry): ReactElement | null {
    if (!wording) return null;
    const why = [...new Set(causes)].flatMap((cause) => (cause ? reasonText(cause) : [])).join(" ");
    const label = t(`settings.changes.${state}`);
    const losses = changes.flatMap((change) => lossLine(change, wording) ?? []);
    return (
      <Row
        standalone
        title={summaryLines(changes, wording).join("\n")}
        detail={t("settings.changes.savedAt", { when: when.dateTime(savedAt) })}
        onPress={changes.length > 1 ? () => setOpenKey(key) : undefined}
      >
        <StatusDot tone={state === "pending" ? "watch" : "low"} label={why ? `${label}: ${why}` : label} />
        {losses.slice(0, LOSSES_SHOWN).map((line, at) => (
          <Text key={at} variant="label">
            {line}
          </Text>
        ))}
        {losses.length > LOSSES_SHOWN && (
          <Text variant="label" tone="accent">
            {t("skills.showMore", { count: losses.length - LOSSES_SHOWN })}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <>
      <ListScreen
        title={t("settings.changes.title")}
        onRefresh={() => engine.sync()}
        query={names}
        items={wording && entries}
        keyOf={(entry) => entry.key}
        renderItem={renderEntry}
        header={
          <>
            <SyncBadge />
            <SyncNow />
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="good"
            title={t("settings.changes.none")}
            message={t("settings.changes.noneHelp")}
          />
        }
        after={
          discarded.length > 0 && (
            <Text variant="caption" tone="muted">
              {t("settings.changes.discardedDetail")}
            </Text>
          )
        }
      />
      {open && wording && (
        <Sheet visible title={t(`settings.changes.${open.state}`)} onClose={() => setOpenKey(null)}>
          <Text weight="semibold">{summaryLines(open.changes, wording).join("\n")}</Text>
          <Text>{open.changes.map((change) => detailLine(change, wording)).join("\n")}</Text>
        </Sheet>
      )}
    </>
  );
}

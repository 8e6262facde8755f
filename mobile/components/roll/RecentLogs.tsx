import {
  compareText,
  firstHeldDay,
  HELD_DAYS,
  mayChange,
  mayWrite,
  type SessionLog,
  type GroupOrBatch,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Button, QueryState, RowGroup, SectionTitle, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { LogRow } from "./LogRow";

const FIRST_SHOWN = 5;

const newestFirst = (a: SessionLog, b: SessionLog): number =>
  compareText(b.date + b.updatedAt, a.date + a.updatedAt);

/** A group's or batch's session logs of the days that a phone holds, with the button that adds one. */
export function RecentLogs({ place }: { place: GroupOrBatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const user = useUser();
  const from = firstHeldDay(useToday());
  const [all, setAll] = useState(false);
  const query = useRows(
    ["recentLogs", place, from],
    async (source) => (await source.read("sessionLogs", { ...place, date: { from } })).sort(newestFirst),
    { slice: { ...place, from, tables: ["sessionLogs"] } },
  );

  const rowOf = (log: SessionLog): ReactElement => (
    <LogRow
      key={log.id}
      log={log}
      onPress={
        mayChange(user, "sessionLogs", log)
          ? () => navigation.navigate("SessionLog", { ...place, logId: log.id })
          : undefined
      }
    />
  );

  return (
    <View className="gap-3">
      <SectionTitle title={t("roll.log.recent")} />
      {mayWrite(user.role, "sessionLogs") && (
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t("roll.log.add")}
          onPress={() => navigation.navigate("SessionLog", place)}
        />
      )}
      <QueryState query={query}>
        {(logs) => (
          <>
            {logs.length === 0 && <Text tone="muted">{t("roll.log.none", { count: HELD_DAYS })}</Text>}
            <RowGroup>{(all ? logs : logs.slice(0, FIRST_SHOWN)).map(rowOf)}</RowGroup>
            {!all && logs.length > FIRST_SHOWN && (
              <Button
                variant="quiet"
                label={t("skills.showMore", { count: logs.length - FIRST_SHOWN })}
                onPress={() => setAll(true)}
              />
            )}
          </>
        )}
      </QueryState>
    </View>
  );
}

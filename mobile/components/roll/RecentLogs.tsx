import { compareText, firstHeldDay, HELD_DAYS, mayChange, mayWrite, type SessionLog } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type GroupOrBatch } from "@/app/navigation/params";
import { Button, QueryState, Row, RowGroup, SectionTitle, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRows, useTable } from "@/queries/rows";

const FIRST_SHOWN = 5;

const newestFirst = (a: SessionLog, b: SessionLog): number =>
  compareText(b.date + b.updatedAt, a.date + a.updatedAt);

/** A group's or batch's session logs of the days that a phone holds, with the button that adds one. */
export function RecentLogs({ place }: { place: GroupOrBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const user = useUser();
  const from = firstHeldDay(useToday());
  const [all, setAll] = useState(false);
  const activities = useTable("activities").data;
  const staff = useTable("users").data;
  const query = useRows(
    ["recentLogs", place, from],
    async (source) => (await source.read("sessionLogs", { ...place, date: { from } })).sort(newestFirst),
    { slice: { ...place, from, tables: ["sessionLogs"] } },
  );

  // A log written through the API may hold an activity's name in place of its id.
  const activityName = (id: string): string => {
    const activity = activities?.find((row) => row.id === id);
    return activity ? format.label(activity) : id;
  };
  const rowOf = (log: SessionLog): ReactElement => (
    <Row
      key={log.id}
      title={format.weekdayDate(log.date)}
      detail={inOneLine([
        t("settings.changes.minutes", { count: log.minutes }),
        staff?.find(({ id }) => id === log.loggedBy)?.name,
      ])}
      onPress={
        mayChange(user, "sessionLogs", log)
          ? () => navigation.navigate("SessionLog", { ...place, logId: log.id })
          : undefined
      }
    >
      {activities && log.activities.length > 0 && (
        <Text variant="label" tone="accent">
          {log.activities.map(activityName).join(", ")}
        </Text>
      )}
      {log.notes ? <Text variant="label">{log.notes}</Text> : null}
    </Row>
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

import type { SessionLog } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { useTable } from "@/queries/rows";

/** All that a session log says, so that only someone who may change it needs to open it. */
export function LogRow({
  log,
  ...row
}: {
  log: SessionLog;
  onPress?: () => void;
  standalone?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const activities = useTable("activities").data;
  const author = useTable("users", { id: log.loggedBy }).data?.[0];
  // A log written through the API may hold an activity's name in place of its id.
  const activityName = (id: string): string => {
    const activity = activities?.find((other) => other.id === id);
    return activity ? format.label(activity) : id;
  };
  return (
    <Row
      {...row}
      title={format.weekdayDate(log.date)}
      detail={inOneLine([t("settings.changes.minutes", { count: log.minutes }), author?.name])}
    >
      {activities && log.activities.length > 0 && (
        <Text variant="label" tone="accent">
          {log.activities.map(activityName).join(", ")}
        </Text>
      )}
      {log.notes ? <Text variant="label">{log.notes}</Text> : null}
    </Row>
  );
}

import { addDays, isClassDay } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, DateInput, Notice } from "@/components/ui";
import { useUser } from "@/contexts/services";
import type { NamedPlace } from "@/queries/places";
import { MarkedBy } from "./MarkedBy";
import type { Roll } from "./useRoll";

/** Above the names: the date, anything unusual about it, and the shortcuts. */
export function RollHeader({ roll, named }: { roll: Roll; named: NamedPlace }): ReactElement {
  const { t } = useTranslation();
  const { date, today, locked, tally, lines, roster } = roll;
  const lastDay = useUser().role === "coordinator" ? undefined : today;
  const partlyMarked = tally.unmarked > 0 && tally.absent + tally.excused > 0;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Button
          iconOnly
          variant="secondary"
          icon="chevron-back"
          label={t("roll.previousDay")}
          onPress={() => void roll.goTo(addDays(date, -1))}
        />
        <View className="flex-1">
          <DateInput label={t("common.date")} value={date} max={lastDay} onChange={roll.goTo} />
        </View>
        <Button
          iconOnly
          variant="secondary"
          icon="chevron-forward"
          label={t("roll.nextDay")}
          disabled={lastDay !== undefined && date >= lastDay}
          onPress={() => void roll.goTo(addDays(date, 1))}
        />
      </View>
      {locked === "role_not_allowed" ? (
        <Notice tone="muted" icon="eye-outline" message={t("roll.readOnly")} />
      ) : locked ? (
        <Notice tone="watch" icon="lock-closed" message={t(`errors.${locked}`)} />
      ) : (
        date > today && <Notice tone="watch" message={t("roll.future.notice")} />
      )}
      {roster.marksState === "unavailable" && (
        <Notice tone="watch" icon="cloud-offline-outline" message={t("roll.notLoaded.notice")}>
          <Button variant="secondary" label={t("common.retry")} onPress={roster.refetch} />
        </Notice>
      )}
      {named.batch && !isClassDay(named.batch, date) && (
        <Notice tone="muted" message={t("roll.notClassDay")} />
      )}
      {!locked && lines.length > 0 && (
        <View className="flex-row gap-2">
          <Button
            variant={tally.unmarked > 0 ? "primary" : "secondary"}
            label={t(partlyMarked ? "roll.restPresent" : "roll.allPresent")}
            onPress={() => void roll.allPresent()}
            className="shrink grow"
          />
          <Button
            variant="secondary"
            label={t(date === today ? "roll.noClassToday" : "roll.noClassThatDay")}
            onPress={() => void roll.noClass()}
            className="shrink grow"
          />
        </View>
      )}
      <MarkedBy roll={roll} />
    </>
  );
}

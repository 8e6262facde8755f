import { mayWrite, tallyOf, type Day } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { RollFooter } from "@/components/roll/RollFooter";
import { RollHeader } from "@/components/roll/RollHeader";
import { RollLine } from "@/components/roll/RollLine";
import { useRoll } from "@/components/roll/useRoll";
import { Button, EmptyState, ListScreen, Span, Text, WithRecord } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { usePlace, type NamedPlace } from "@/queries/places";
import type { RosterQuery } from "@/queries/roster";

const STATE_TONES = { unmarked: "watch", partial: "watch", marked: "good", unknown: "muted" } as const;

function stateOf({ data, marksState }: RosterQuery): keyof typeof STATE_TONES | null {
  if (!data?.length) return null;
  if (marksState !== "loaded") return "unknown";
  const { unmarked } = tallyOf(data);
  return unmarked === 0 ? "marked" : unmarked < data.length ? "partial" : "unmarked";
}

export function AttendanceScreen({ route }: ScreenProps<"Attendance">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("roll.title")} query={usePlace(route.params)}>
      {(named) => <DayRoll named={named} firstDate={route.params.date} />}
    </WithRecord>
  );
}

function DayRoll({ named, firstDate }: { named: NamedPlace; firstDate?: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const { role } = useUser();
  const roll = useRoll(named.place, firstDate);
  const { date, lines, locked } = roll;
  const state = stateOf(roll.roster);
  const logSession = (): void => navigation.navigate("SessionLog", { ...named.place, date });
  const enrol = named.batch && mayWrite(role, "enrolments") && { batchId: named.batch.id };
  return (
    <ListScreen
      dense
      title={named.name}
      subtitle={
        <>
          <Span tone="ink">{format.weekdayDate(date)}</Span>
          {"\n"}
          {state && <Span tone={STATE_TONES[state]}>{t(`roll.states.${state}`)}</Span>}
          {state && " · "}
          {named.site}
        </>
      }
      headerRight={
        !locked &&
        date <= roll.today && (
          <Button
            iconOnly
            variant="secondary"
            icon="document-text-outline"
            label={t("roll.log.add")}
            onPress={logSession}
          />
        )
      }
      header={<RollHeader roll={roll} named={named} />}
      query={roll.roster}
      items={lines}
      keyOf={({ student }) => student.id}
      renderItem={(line) => <RollLine {...line} onMark={locked ? undefined : roll.mark} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("roll.empty")}
          message={t(named.batch ? "roll.emptyHelp.batch" : "roll.emptyHelp.group")}
          action={
            enrol
              ? { label: t("skills.enrol.title"), onPress: () => navigation.navigate("Enrol", enrol) }
              : undefined
          }
        />
      }
      after={
        !locked &&
        roll.tally.unmarked < lines.length && (
          <Text variant="caption" tone="muted" className="text-center">
            {t("roll.tapAgain")}
          </Text>
        )
      }
      footer={lines.length > 0 && <RollFooter roll={roll} />}
    />
  );
}

import { attendancePct, foldName, hasEnded, HELD_DAYS, type MarkCounts } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { ToggleLine } from "@/components/roll/ToggleLine";
import {
  Button,
  EmptyState,
  ListScreen,
  Notice,
  Text,
  useDraft,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useBatch, useBatchMarks, useEnrolled, type Enrolled } from "@/queries/batch";
import type { NamedBatch } from "@/queries/places";
import { useSave } from "@/queries/save";

const OUTCOMES = [
  { value: "completed", tone: "good" },
  { value: "dropped", tone: "low" },
] as const;
type Outcome = (typeof OUTCOMES)[number]["value"];

export function CloseBatchScreen({ route }: ScreenProps<"CloseBatch">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("skills.close.title")} query={useBatch(route.params.batchId)}>
      {(named) => <OutcomeSheet named={named} />}
    </WithRecord>
  );
}

function OutcomeSheet({ named: { batch, name, site } }: { named: NamedBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const save = useSave();
  const enrolled = useEnrolled(batch.id);
  const marks = useBatchMarks(batch);
  const [choices, setChoices] = useDraft<Record<string, Outcome | null>>("outcomes", {});
  const all = enrolled.data ?? [];
  // One who has ended, by a colleague's hand too, is changed only from their enrolment, which asks about a break.
  const open = all
    .filter(({ enrolment }) => !hasEnded(enrolment.completion))
    .map(({ student }) => student.id);
  const remaining = open.filter((id) => !choices[id]);
  const decided = open.flatMap((studentId) => {
    const completion = choices[studentId];
    return completion ? [{ batchId: batch.id, studentId, completion }] : [];
  });
  const withoutAsking = useLeaveGuard(decided.length > 0);
  const choose = (ids: string[], outcome: Outcome | null): void =>
    setChoices((before) => ({ ...before, ...Object.fromEntries(ids.map((id) => [id, outcome])) }));

  const counts = new Map<string, MarkCounts>();
  for (const { studentId, status } of marks.all ?? []) {
    const count = counts.get(studentId) ?? { present: 0, absent: 0, excused: 0 };
    counts.set(studentId, { ...count, [status]: count[status] + 1 });
  }
  const names = all.map(({ student }) => foldName(student.name));
  const options = OUTCOMES.map((option) => ({ ...option, label: t(`common.completions.${option.value}`) }));

  function lineOf({ student, enrolment: { completion } }: Enrolled, at: number): ReactElement {
    const count = counts.get(student.id);
    const percent = format.percent(count ? attendancePct(count) : null);
    const ended = hasEnded(completion);
    return (
      <ToggleLine
        {...{ student, options }}
        hasNamesake={names[at] === names[at - 1] || names[at] === names[at + 1]}
        detail={t("skills.close.attendance", { percent: marks.all ? percent : "…" })}
        value={ended ? (completion as Outcome) : (choices[student.id] ?? null)}
        onChange={ended ? undefined : (outcome) => choose([student.id], outcome)}
      />
    );
  }

  const saveAll = (): Promise<void> =>
    withoutAsking(async () => {
      await save(decided.map((edit) => ({ table: "enrolments", edit })));
      navigation.goBack();
    });

  const completed = decided.filter(({ completion }) => completion === "completed").length;
  return (
    <ListScreen
      dense
      title={t("skills.close.title")}
      subtitle={`${name} · ${site}`}
      header={
        <>
          {marks.partial && (
            <Notice tone="muted" message={t("skills.close.recentOnly", { count: HELD_DAYS })} />
          )}
          {open.length > 0 && (
            <Button
              variant={remaining.length > 0 ? "primary" : "secondary"}
              label={t("skills.close.completeAll")}
              disabled={remaining.length === 0}
              onPress={() => choose(remaining, "completed")}
            />
          )}
        </>
      }
      query={enrolled}
      items={enrolled.data}
      keyOf={({ student }) => student.id}
      renderItem={lineOf}
      empty={<EmptyState icon="people-outline" title={t("skills.batch.empty")} />}
      footer={
        open.length > 0 && (
          <>
            <Text variant="label" weight="semibold" tone="muted" aria-live="polite" className="text-center">
              {t("skills.close.tally", {
                completed,
                dropped: decided.length - completed,
                left: remaining.length,
              })}
            </Text>
            <Button
              variant={decided.length > 0 ? "primary" : "secondary"}
              label={t("common.save")}
              disabled={decided.length === 0}
              onPress={saveAll}
            />
          </>
        )
      }
    />
  );
}

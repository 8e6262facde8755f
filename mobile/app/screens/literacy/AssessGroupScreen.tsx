import { assessmentSheet, ladderOf, sheetChanges, type ChosenLevels, type Day } from "@field/core";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { AssessmentLine } from "@/components/literacy/AssessmentLine";
import {
  Button,
  DateInput,
  EmptyState,
  ListScreen,
  Notice,
  Text,
  useDraft,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useUser } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { inOneLine } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useGroupDetail, type GroupDetail } from "@/queries/groups";
import { useSave } from "@/queries/save";

interface Unsaved {
  /** Follows today until a date or a level is chosen. */
  date: Day | null;
  chosen: ChosenLevels;
}

const NOTHING_UNSAVED: Unsaved = { date: null, chosen: {} };

export function AssessGroupScreen({ route }: ScreenProps<"AssessGroup">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("literacy.assess.title")} query={useGroupDetail(route.params.groupId)}>
      {(detail) => <AssessmentSheet {...detail} />}
    </WithRecord>
  );
}

function AssessmentSheet({ group, members, steps, levels }: GroupDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const userId = useUser().id;
  const today = useToday();
  const saveChanges = useSave();
  const [{ date, chosen }, setUnsaved] = useDraft("assessments", NOTHING_UNSAVED);
  const [failure, setFailure] = useState<unknown>(null);
  const { subject } = group;
  const assessedAt = date ?? today;
  const ladder = useMemo(() => ladderOf(levels, subject), [levels, subject]);
  const lines = useMemo(
    () =>
      assessmentSheet(
        members.map(({ student }) => student),
        steps,
        assessedAt,
        userId,
      ),
    [members, steps, assessedAt, userId],
  );
  const changes = sheetChanges(lines, chosen, { subject, assessedAt });
  const withoutAsking = useLeaveGuard(changes.length > 0);
  const assessed = lines.filter(({ student, saved }) => chosen[student.id] ?? saved).length;

  const choose = useCallback(
    (studentId: string, levelId: string | undefined) =>
      setUnsaved((before) => ({ date: assessedAt, chosen: { ...before.chosen, [studentId]: levelId } })),
    [setUnsaved, assessedAt],
  );

  async function save(): Promise<void> {
    await saveChanges(changes.map((change) => ({ table: "assessments", ...change })));
    setUnsaved(NOTHING_UNSAVED);
    navigation.goBack();
  }

  return (
    <ListScreen
      dense
      title={t("literacy.assess.title")}
      subtitle={inOneLine([group.name, t(`common.subjects.${subject}`)])}
      header={
        <>
          <DateInput
            label={t("common.date")}
            value={assessedAt}
            max={today}
            onChange={(day) => setUnsaved({ date: day, chosen })}
          />
          {ladder.length === 0 && <Notice tone="watch" message={t("literacy.noLevels")} />}
        </>
      }
      items={lines}
      keyOf={({ student }) => student.id}
      renderItem={(line) => (
        <AssessmentLine line={line} ladder={ladder} chosenId={chosen[line.student.id]} onChoose={choose} />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("literacy.group.empty")}
          message={t("literacy.group.emptyWaiting")}
        />
      }
      footer={
        lines.length > 0 && (
          <>
            {failure !== null && (
              <Notice tone="low" message={t("common.notSaved", { cause: errorText(failure) })} />
            )}
            <Text variant="label" weight="semibold" tone="muted" aria-live="polite" className="text-center">
              {t("literacy.assess.progress", { assessed, count: lines.length })}
            </Text>
            <Button
              label={t("common.save")}
              variant={changes.length > 0 ? "primary" : "secondary"}
              disabled={changes.length === 0}
              onPress={() => withoutAsking(save).catch(setFailure)}
            />
          </>
        )
      }
    />
  );
}

import {
  assessmentSchema,
  directionOf,
  ladderOf,
  stepBefore,
  stepsOf,
  SUBJECTS,
  type Assessment,
  type Level,
  type Step,
  type Student,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/params";
import { LevelField } from "@/components/literacy/LevelField";
import { DIRECTION_TONES } from "@/components/literacy/Progression";
import { useWhenChanged } from "@/components/literacy/useWhenChanged";
import {
  Button,
  ChoiceField,
  DateField,
  FormScreen,
  Notice,
  NumberField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

interface Rows {
  student: Student;
  levels: Level[];
  steps: Step[];
  /** The one being corrected. */
  held?: Assessment;
}

export function AssessmentScreen(props: ScreenProps<"Assessment">): ReactElement {
  const { studentId, type, assessmentId } = props.route.params;
  const { t } = useTranslation();
  const query = useRows<Rows | null>(["assessmentForm", studentId, assessmentId], async (source) => {
    const [student] = await source.read("students", { id: studentId });
    if (!student || student.status === "deleted") return null;
    const assessments = await source.read("assessments", { studentId });
    const held = assessments.find(({ id }) => id === assessmentId);
    if (assessmentId && !held) return null;
    const levels = await source.read("levels");
    return { student, levels, steps: stepsOf(assessments, levels), held };
  });
  const title = t(assessmentId ? `literacy.assessment.edit.${type}` : `literacy.types.${type}`);
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <AssessmentForm {...props} {...rows} title={title} />}
    </WithRecord>
  );
}

function AssessmentForm(props: ScreenProps<"Assessment"> & Rows & { title: string }): ReactElement {
  const { route, navigation, title, student, levels, steps, held } = props;
  const { type } = route.params;
  const { t } = useTranslation();
  const engine = useEngine();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => held?.id ?? engine.newId());
  const assessedAt = assessmentSchema.shape.assessedAt.refine((day) => day <= today, "date_in_future");
  const form = useZodForm(
    assessmentSchema.extend({ assessedAt }),
    held ?? {
      studentId: student.id,
      type,
      subject: route.params.subject ?? "literacy",
      levelId: "",
      score: null,
      notes: "",
      assessedAt: today,
    },
  );
  const { control } = form;
  const [subject, levelId, day] = useWatch({ control, name: ["subject", "levelId", "assessedAt"] });
  const ladder = ladderOf(levels, subject, held ? [held.levelId] : []);
  useWhenChanged(subject, () => form.setValue("levelId", ""));
  const previous = stepBefore({ id, subject, type, assessedAt: day }, steps);

  return (
    <FormScreen
      title={title}
      subtitle={student.name}
      headerRight={
        type === "baseline" &&
        !held && <Button variant="quiet" label={t("common.skip")} onPress={() => navigation.goBack()} />
      }
      form={form}
      onSave={async (fields) => {
        await save([{ table: "assessments", row: { ...fields, id } }]);
        navigation.goBack();
      }}
    >
      <ChoiceField
        control={control}
        name="subject"
        label={t("literacy.subject")}
        options={SUBJECTS.map((value) => ({ value, label: t(`common.subjects.${value}`) }))}
      />
      <LevelField control={control} name="levelId" ladder={ladder} />
      {(type === "level" || previous) && (
        <Comparison
          previous={previous}
          chosen={type === "level" ? ladder.find((level) => level.id === levelId) : undefined}
        />
      )}
      <NumberField
        control={control}
        name="score"
        label={t("literacy.assessment.score")}
        hint={t("literacy.assessment.scoreHint")}
      />
      <DateField control={control} name="assessedAt" label={t("common.date")} max={today} />
      <TextField control={control} name="notes" label={t("literacy.assessment.notes")} multiline />
    </FormScreen>
  );
}

function Comparison({ previous, chosen }: { previous?: Step; chosen?: Level }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!previous) return <Notice tone="muted" message={t("literacy.assessment.noPrevious")} />;
  const before = t("literacy.assessment.previous", {
    level: format.label(previous.level),
    date: format.fullDate(previous.assessment.assessedAt),
  });
  if (!chosen) return <Notice tone="muted" message={before} />;
  const direction = directionOf(previous.level, chosen);
  const after = t(`literacy.assessment.now.${direction}`, { level: format.label(chosen) });
  // A regression is allowed, so it is a warning and not an error.
  return (
    <Notice
      tone={direction === "down" ? "watch" : DIRECTION_TONES[direction]}
      message={`${before} ${after}`}
    />
  );
}

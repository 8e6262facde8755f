import {
  assessmentSchema,
  directionOf,
  ladderOf,
  mayChange,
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
import type { ScreenProps } from "@/navigation/params";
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
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

interface Rows {
  student: Student;
  levels: Level[];
  steps: Step[];
  /** The one being corrected. */
  stored?: Assessment;
}

export function AssessmentScreen(props: ScreenProps<"Assessment">): ReactElement {
  const { studentId, type, assessmentId } = props.route.params;
  const { t } = useTranslation();
  const { id: userId, role } = useUser();
  const query = useRows<Rows | null>(["assessmentForm", studentId, assessmentId, role], async (source) => {
    const [student] = await source.read("students", { id: studentId });
    if (!student || student.status === "deleted") return null;
    const assessments = await source.read("assessments", { studentId });
    const stored = assessments.find(({ id }) => id === assessmentId);
    if (assessmentId && !(stored && mayChange({ id: userId, role }, "assessments", stored))) return null;
    const levels = await source.read("levels");
    return { student, levels, steps: stepsOf(assessments, levels), stored };
  });
  const title = t(assessmentId ? `literacy.assessment.edit.${type}` : `literacy.types.${type}`);
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <AssessmentForm {...props} {...rows} title={title} />}
    </WithRecord>
  );
}

function AssessmentForm(props: ScreenProps<"Assessment"> & Rows & { title: string }): ReactElement {
  const { route, navigation, title, student, levels, steps, stored } = props;
  const { t } = useTranslation();
  const engine = useEngine();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => stored?.id ?? engine.newId());
  const assessedAt = assessmentSchema.shape.assessedAt
    .refine((day) => day <= today, "date_in_future")
    .refine((day) => day >= (student.dob ?? ""), "date_before_birth");
  const form = useZodForm(
    assessmentSchema.extend({ assessedAt }),
    stored ?? {
      studentId: student.id,
      type: route.params.type,
      subject: route.params.subject ?? "literacy",
      levelId: "",
      score: null,
      notes: "",
      assessedAt: today,
    },
    { editing: Boolean(stored) },
  );
  const { control } = form;
  const [subject, levelId, day] = useWatch({ control, name: ["subject", "levelId", "assessedAt"] });
  const ladder = ladderOf(levels, subject, stored ? [stored.levelId] : []);
  useWhenChanged(subject, () => form.setValue("levelId", ""));
  const occasion = { id, subject, assessedAt: day, createdAt: stored?.createdAt };
  // Only a student's first assessment in a subject is a baseline.
  const type =
    stored?.type ?? (stepBefore({ ...occasion, type: "baseline" }, steps) ? "level" : route.params.type);
  const previous = stepBefore({ ...occasion, type }, steps);

  async function remove(): Promise<void> {
    await save([{ table: "assessments", remove: { id } }], t("literacy.assessment.removed"));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={student.name}
      headerRight={
        route.params.type === "baseline" &&
        !stored && <Button variant="quiet" label={t("common.skip")} onPress={() => navigation.goBack()} />
      }
      form={form}
      onSave={async (fields, touched) => {
        await save([
          stored
            ? { table: "assessments", edit: { ...touched, id } }
            : { table: "assessments", row: { ...fields, type, id } },
        ]);
        navigation.goBack();
      }}
      removal={
        Boolean(stored) && {
          label: t("literacy.assessment.remove"),
          title: t("literacy.assessment.removeTitle"),
          message: t("literacy.assessment.removeMessage"),
          onRemove: remove,
        }
      }
    >
      <ChoiceField
        control={control}
        name="subject"
        label={t("literacy.subject")}
        options={SUBJECTS.map((value) => ({ value, label: t(`common.subjects.${value}`) }))}
      />
      <LevelField control={control} name="levelId" ladder={ladder} />
      {(type === "level" || previous) && (
        <Comparison previous={previous} chosen={ladder.find((level) => level.id === levelId)} />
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

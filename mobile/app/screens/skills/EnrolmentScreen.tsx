import {
  COMPLETIONS,
  enrolmentDates,
  laterDay,
  markDateFault,
  pickFields,
  writtenFields,
  type Completion,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { Breaks } from "@/components/skills/Breaks";
import {
  enrolmentFormSchema,
  newBreakOf,
  RETURN_KINDS,
  type EnrolmentValues,
} from "@/components/skills/enrolmentForm";
import {
  CheckboxField,
  Chips,
  DateField,
  Field,
  FormScreen,
  Notice,
  Row,
  Text,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useUser } from "@/contexts/services";
import { reasonText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useBatch, useBatchMarks, useEnrolled, type Enrolled } from "@/queries/batch";
import { useToday } from "@/queries/clock";
import type { NamedBatch } from "@/queries/places";
import { useSave } from "@/queries/save";

export function EnrolmentScreen({ route }: ScreenProps<"Enrolment">): ReactElement {
  const { t } = useTranslation();
  const { batchId, studentId } = route.params;
  const title = t("skills.enrolment.title");
  const all = useEnrolled(batchId);
  const one = {
    ...all,
    data: all.data && (all.data.find(({ student }) => student.id === studentId) ?? null),
  };
  return (
    <WithRecord title={title} query={useBatch(batchId)}>
      {(named) => (
        <WithRecord title={title} query={one}>
          {(enrolled) => <CompletionEditor named={named} {...enrolled} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}

function CompletionEditor({ named, enrolment, student }: Enrolled & { named: NamedBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const { role } = useUser();
  const today = useToday();
  const save = useSave();
  const marks = useBatchMarks(named.batch, { studentId: student.id });
  const [loaded] = useState(enrolment);
  const form = useZodForm(
    enrolmentFormSchema(loaded),
    {
      ...loaded,
      returnKind: null,
      returnedOn: laterDay(today, loaded.endedOn ?? today),
      clearAbsences: false,
    },
    { editing: true },
  );
  const {
    control,
    formState: { errors },
  } = form;
  const [completion, endedOn, returnKind] = useWatch({
    control,
    name: ["completion", "endedOn", "returnKind"],
  });
  const name = format.studentName(student);
  const key = { batchId: named.batch.id, studentId: student.id };
  const lateAbsences = marks.known.filter(
    ({ status, date }) => completion === "dropped" && endedOn && status === "absent" && date >= endedOn,
  );
  const clearable = lateAbsences.filter(({ date }) => !markDateFault(role, date, today));
  const hasMarks = marks.known.length > 0;

  function choose(next: Completion): void {
    if (next === completion) return;
    const { enrolledOn = null, breaks, returnedOn } = form.getValues();
    const suggested = enrolmentDates(
      { completion: next, enrolledOn, endedOn: null },
      named.batch,
      today,
      loaded,
    ).endedOn;
    const returning = loaded.completion === "dropped" && next !== "dropped";
    const lastReturn =
      returning && form.getValues("returnKind") === "came_back" ? returnedOn : breaks?.at(-1)?.returnedOn;
    if (!returning) form.setValue("returnKind", null);
    form.setValue("completion", next);
    form.setValue("endedOn", suggested && laterDay(suggested, lastReturn ?? suggested), {
      shouldValidate: true,
    });
  }

  function chooseReturn(kind: (typeof RETURN_KINDS)[number]): void {
    if (completion === "dropped") choose("in_progress");
    form.setValue("returnKind", kind, { shouldValidate: true });
  }

  async function store(values: EnrolmentValues, touched: Partial<EnrolmentValues>): Promise<void> {
    const added = newBreakOf(loaded, values);
    const edit = {
      ...pickFields(touched, writtenFields("enrolments")),
      ...(added && { breaks: [...values.breaks, added] }),
      ...key,
    };
    const cleared = values.clearAbsences ? clearable : [];
    await save([
      { table: "enrolments", edit },
      ...cleared.map(({ date }) => ({ table: "attendance" as const, remove: { ...key, date } })),
    ]);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={name}
      subtitle={`${named.name} · ${named.site}`}
      form={form}
      onSave={store}
      removal={
        (role === "coordinator" || marks.all?.length === 0) && {
          label: t("skills.enrolment.remove"),
          title: t("skills.enrolment.removeTitle", { name }),
          message: t(
            role === "coordinator" ? "skills.enrolment.removeWithMarks" : "skills.enrolment.removeMessage",
          ),
          async onRemove() {
            await save([{ table: "enrolments", remove: key }], t("skills.enrolment.removed"));
            navigation.goBack();
          },
        }
      }
    >
      <Field label={t("skills.enrolment.status")}>
        <Chips
          label={t("skills.enrolment.status")}
          options={COMPLETIONS.map((value) => ({ value, label: t(`common.completions.${value}`) }))}
          value={completion}
          onChange={choose}
        />
      </Field>
      {loaded.completion === "dropped" && (
        <Field
          label={t("skills.enrolment.return")}
          hint={returnKind ? t(`skills.enrolment.returnHints.${returnKind}`) : undefined}
          error={errors.returnKind && reasonText(errors.returnKind.message)}
        >
          <Chips
            label={t("skills.enrolment.return")}
            options={RETURN_KINDS.map((value) => ({
              value,
              label: t(`skills.enrolment.returnKinds.${value}`),
            }))}
            value={returnKind}
            onChange={chooseReturn}
          />
        </Field>
      )}
      {returnKind === "came_back" && (
        <DateField control={control} name="returnedOn" label={t("skills.enrolment.returnedOn")} />
      )}
      <DateField
        control={control}
        name="enrolledOn"
        label={t("skills.enrolment.enrolledOn")}
        hint={t("skills.enrolment.enrolledOnHint")}
      />
      <Breaks control={control} />
      {(completion === "completed" || completion === "dropped") && (
        <DateField control={control} name="endedOn" label={t(`skills.enrolment.endedOn.${completion}`)} />
      )}
      {lateAbsences.length > 0 && (
        <Notice tone="watch" message={t("skills.enrolment.lateAbsences", { count: lateAbsences.length })}>
          {clearable.length > 0 && (
            <CheckboxField
              control={control}
              name="clearAbsences"
              label={t("skills.enrolment.clearAbsences", { count: clearable.length })}
            />
          )}
          {clearable.length < lateAbsences.length && <Text variant="label">{t("errors.date_too_old")}</Text>}
        </Notice>
      )}
      <Row
        standalone
        icon="person-outline"
        title={t("skills.enrolment.report")}
        onPress={() => navigation.navigate("StudentReport", { studentId: student.id })}
      />
      {hasMarks && role !== "coordinator" && (
        <Text variant="caption" tone="muted">
          {t("skills.enrolment.hasMarks")}
        </Text>
      )}
    </FormScreen>
  );
}

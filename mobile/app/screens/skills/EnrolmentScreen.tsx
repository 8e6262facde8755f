import { COMPLETIONS, enrolmentDates, enrolmentSchema, type Completion } from "@field/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { confirm } from "@/components/modals/confirm";
import {
  Button,
  Chips,
  DateField,
  Field,
  FormScreen,
  Row,
  Text,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useBatch, useEnrolled, type Enrolled, type NamedBatch } from "@/queries/batch";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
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

/** Marks older than the phone holds are asked for. Offline it goes by the phone, and the server has the last word. */
function useHasMarks({ batch }: NamedBatch, studentId: string): boolean | undefined {
  const filter = { batchId: batch.id, studentId };
  const held = useRows(["marks", filter], (source) => source.read("attendance", filter));
  const older = useRows(["olderMarks", filter], (source) => source.read("attendance", filter), {
    slice: { studentId, from: batch.startDate, tables: ["attendance"] },
    enabled: held.data?.length === 0,
  });
  if (held.data?.length || older.data?.length) return true;
  return older.data || older.error ? false : undefined;
}

function CompletionEditor({ named, enrolment, student }: Enrolled & { named: NamedBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const today = useToday();
  const save = useSave();
  const hasMarks = useHasMarks(named, student.id);
  const form = useZodForm(enrolmentSchema, enrolment);
  const { control } = form;
  const [completion, enrolledOn] = useWatch({ control, name: ["completion", "enrolledOn"] });
  const name = format.studentName(student);

  function choose(next: Completion): void {
    if (next === completion) return;
    const { endedOn } = enrolmentDates(
      { completion: next, enrolledOn: enrolledOn ?? null, endedOn: null },
      named.batch,
      today,
      enrolment,
    );
    form.setValue("completion", next, { shouldDirty: true });
    form.setValue("endedOn", endedOn, { shouldDirty: true, shouldValidate: true });
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t("skills.enrolment.removeTitle", { name }),
      message: t("skills.enrolment.removeMessage"),
      confirmLabel: t("skills.enrolment.removeConfirm"),
      destructive: true,
    });
    if (!sure) return;
    form.reset();
    await save([{ table: "enrolments", remove: enrolment }], t("skills.enrolment.removed"));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={name}
      subtitle={`${named.name} · ${named.site}`}
      form={form}
      onSave={async (fields) => {
        await save([{ table: "enrolments", row: fields }]);
        navigation.goBack();
      }}
    >
      <Field label={t("skills.enrolment.status")}>
        <Chips
          label={t("skills.enrolment.status")}
          options={COMPLETIONS.map((value) => ({ value, label: t(`common.completions.${value}`) }))}
          value={completion}
          onChange={choose}
        />
      </Field>
      <DateField
        control={control}
        name="enrolledOn"
        label={t("skills.enrolment.enrolledOn")}
        hint={t("skills.enrolment.enrolledOnHint")}
      />
      {(completion === "completed" || completion === "dropped") && (
        <DateField control={control} name="endedOn" label={t(`skills.enrolment.endedOn.${completion}`)} />
      )}
      <Row
        standalone
        icon="person-outline"
        title={t("skills.enrolment.report")}
        onPress={() => navigation.navigate("StudentReport", { studentId: student.id })}
      />
      {hasMarks && (
        <Text variant="caption" tone="muted">
          {t("skills.enrolment.hasMarks")}
        </Text>
      )}
      {hasMarks === false && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t("skills.enrolment.remove")}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
}

import { deletionRequestSchema } from "@field/core";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { OwnRequests } from "@/components/settings/OwnRequests";
import { StudentPicker } from "@/components/settings/StudentPicker";
import { ChoiceField, Field, FormScreen, Notice, TextField, useZodForm } from "@/components/ui";
import { reasonText } from "@/locales/errors";
import { useSave } from "@/queries/save";
import type { ScreenProps } from "@/navigation/params";

// A request with no student is for one's own account, so a forgotten student must not pass as that.
const schema = deletionRequestSchema
  .extend({ whose: z.enum(["student", "account"]) })
  .refine(({ whose, studentId }) => whose === "account" || studentId, {
    error: "settings.deletion.chooseStudent",
    path: ["studentId"],
  });

export function RequestDeletionScreen({ navigation, route }: ScreenProps<"RequestDeletion">): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const form = useZodForm(schema, {
    whose: "student",
    studentId: route.params?.studentId ?? null,
    reason: "",
  });
  const { control } = form;
  const forStudent = useWatch({ control, name: "whose" }) === "student";
  const { field: student, fieldState } = useController({ control, name: "studentId" });

  async function send({ whose, studentId, reason }: z.output<typeof schema>): Promise<void> {
    const row = { studentId: whose === "student" ? studentId : null, reason };
    await save([{ table: "deletionRequests", row }], t("settings.deletion.sent"));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("settings.deletion.title")}
      form={form}
      onSave={send}
      saveLabel={t("settings.deletion.send")}
    >
      <ChoiceField
        control={control}
        name="whose"
        label={t("settings.deletion.whose")}
        options={[
          { value: "student", label: t("settings.deletion.student") },
          { value: "account", label: t("settings.deletion.myAccount") },
        ]}
      />
      {forStudent && (
        <Field label={t("common.student")} error={fieldState.error && reasonText(fieldState.error.message)}>
          <StudentPicker studentId={student.value ?? null} onChange={student.onChange} />
        </Field>
      )}
      <TextField control={control} name="reason" label={t("settings.deletion.reason")} multiline />
      <Notice message={t(forStudent ? "settings.deletion.aboutStudent" : "settings.deletion.aboutAccount")} />
      <OwnRequests />
    </FormScreen>
  );
}

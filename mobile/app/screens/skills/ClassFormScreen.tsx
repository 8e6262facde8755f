import { skillClassSchema, type Program, type SkillClass } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { CheckboxField, FormScreen, SelectField, TextField, useZodForm, WithRecord } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

export function ClassFormScreen({ route }: ScreenProps<"ClassForm">): ReactElement {
  const { t } = useTranslation();
  const classId = route.params?.classId;
  const title = t(classId ? "skills.classForm.edit" : "skills.classForm.new");
  const query = useRows(["classForm", classId], async (source) => {
    const programs = (await source.read("programs")).filter(({ code }) => code === "skills");
    const [held] = classId ? await source.read("skillClasses", { id: classId }) : [];
    return classId && !held
      ? null
      : { held, programs: programs.filter(({ id, active }) => active || id === held?.programId) };
  });
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <ClassForm title={title} {...rows} />}
    </WithRecord>
  );
}

function ClassForm({
  title,
  programs,
  held,
}: {
  title: string;
  programs: Program[];
  held?: SkillClass;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const save = useSave();
  const [id] = useState(() => held?.id ?? engine.newId());
  const programId = programs.length === 1 ? programs[0]?.id : undefined;
  const form = useZodForm(skillClassSchema, held ?? { programId, title: "", description: "" });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async (fields) => {
        await save([{ table: "skillClasses", row: { ...fields, id } }]);
        navigation.goBack();
      }}
    >
      {!programId && (
        <SelectField
          control={control}
          name="programId"
          label={t("settings.changes.kinds.programs")}
          options={programs.map((program) => ({ value: program.id, label: format.label(program) }))}
        />
      )}
      <TextField control={control} name="title" label={t("skills.classForm.title")} />
      <TextField control={control} name="description" label={t("skills.classForm.description")} multiline />
      {held && (
        <CheckboxField
          control={control}
          name="archived"
          label={t("skills.classForm.archive")}
          hint={t("skills.classForm.archiveHint")}
        />
      )}
    </FormScreen>
  );
}

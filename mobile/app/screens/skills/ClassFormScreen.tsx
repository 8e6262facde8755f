import { skillClassSchema, type Program, type SkillClass } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import {
  CheckboxField,
  FormScreen,
  Notice,
  SelectField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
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
    const [stored] = classId ? await source.read("skillClasses", { id: classId }) : [];
    return classId && !stored
      ? null
      : { stored, programs: programs.filter(({ id, active }) => active || id === stored?.programId) };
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
  stored,
}: {
  title: string;
  programs: Program[];
  stored?: SkillClass;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const save = useSave();
  const [id] = useState(() => stored?.id ?? engine.newId());
  const programId = programs.length === 1 ? programs[0]?.id : undefined;
  const form = useZodForm(skillClassSchema, stored ?? { programId, title: "", description: "" }, {
    editing: Boolean(stored),
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async (values, touched) => {
        await save([
          stored
            ? { table: "skillClasses", edit: { id, ...touched } }
            : { table: "skillClasses", row: { ...values, id } },
        ]);
        navigation.goBack();
      }}
    >
      {/* A coordinator's phone does not hold other districts' batches, so any class may be in use there. */}
      {stored && <Notice tone="watch" message={t("skills.classForm.shared")} />}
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
      {stored && (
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

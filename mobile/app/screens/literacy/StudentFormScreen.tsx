import { ageFault, GENDERS, studentSchema } from "@field/core";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { navigationRef, useNav, type ScreenProps } from "@/app/navigation/params";
import { namedOption, schoolOptions } from "@/components/literacy/Filters";
import { PhotoField } from "@/components/literacy/PhotoField";
import { useSaveStudent } from "@/components/literacy/useSaveStudent";
import {
  CheckboxField,
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  SelectField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useServices } from "@/contexts/services";
import { useToday } from "@/queries/clock";
import { useReach } from "@/queries/reach";
import { useStudentFormRows, type StudentFormRows } from "@/queries/studentForm";
import { dropStudentDraft, keepStudentDraft, type StudentDraft } from "@/stores/studentDraft";

const NAME_INPUT = { autoCapitalize: "words", autoCorrect: false, autoComplete: "off" } as const;
const EDITABLE_STATUSES = ["active", "dropped"] as const;

export function StudentFormScreen({ route: { params = {} } }: ScreenProps<"StudentForm">): ReactElement {
  const { t } = useTranslation();
  const query = useStudentFormRows(useReach(), params.draft ?? params);
  const title = t((params.draft ?? params).studentId ? "literacy.form.edit" : "literacy.form.register");
  useEffect(
    () => () => {
      // Android also unmounts the whole app behind the camera, navigator and all. The draft is for that.
      if (navigationRef.isReady()) void dropStudentDraft();
    },
    [],
  );
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <StudentForm title={title} rows={rows} draft={params.draft} />}
    </WithRecord>
  );
}

function StudentForm(props: { title: string; rows: StudentFormRows; draft?: StudentDraft }): ReactElement {
  const { title, rows, draft } = props;
  const { student, batch, schools, cohorts } = rows;
  const { t } = useTranslation();
  const navigation = useNav();
  const services = useServices();
  const today = useToday();
  const saveStudent = useSaveStudent(rows);
  // Chosen now, so that saving twice cannot make two students.
  const [id] = useState(() => student?.id ?? draft?.id ?? services.engine.newId());
  const [jpeg, setJpeg] = useState<Uint8Array | null>(null);
  const dob = studentSchema.shape.dob.refine(
    (day) => day === student?.dob || !ageFault(day, today),
    "age_range",
  );
  const form = useZodForm(studentSchema.extend({ dob }), draft?.values ?? rows.defaults);
  const { control } = form;

  return (
    <FormScreen
      title={title}
      subtitle={batch ? t("literacy.form.alsoEnrols") : undefined}
      form={form}
      unsaved={jpeg !== null || draft !== undefined}
      onSave={async (fields) => {
        if (!(await saveStudent({ ...fields, id }, jpeg))) return false;
        if (student) navigation.goBack();
        else navigation.replace("Assessment", { studentId: id, type: "baseline" });
        return true;
      }}
    >
      <TextField control={control} name="name" label={t("common.name")} {...NAME_INPUT} />
      <ChoiceField
        control={control}
        name="gender"
        label={t("literacy.student.gender")}
        options={GENDERS.map((value) => ({ value, label: t(`common.genders.${value}`) }))}
      />
      <DateField
        control={control}
        name="dob"
        label={t("literacy.student.dob")}
        hint={t("literacy.form.dobHint")}
        max={today}
        yearFirst
      />
      <NumberField
        control={control}
        name="grade"
        label={t("literacy.student.grade")}
        hint={t("literacy.form.gradeHint")}
      />
      <SelectField
        control={control}
        name="schoolId"
        label={t("common.school")}
        hint={schools.length === 0 ? t("literacy.form.noSchools") : undefined}
        options={schoolOptions(schools)}
      />
      {cohorts.length > 0 && (
        <SelectField
          control={control}
          name="cohortId"
          label={t("literacy.student.cohort")}
          noneLabel={t("common.none")}
          options={cohorts.map(namedOption)}
        />
      )}
      <TextField
        control={control}
        name="guardianName"
        label={t("literacy.student.guardian")}
        {...NAME_INPUT}
      />
      {student && (
        <ChoiceField
          control={control}
          name="status"
          label={t("literacy.student.status")}
          hint={t("literacy.form.statusHint")}
          options={EDITABLE_STATUSES.map((value) => ({ value, label: t(`literacy.statuses.${value}`) }))}
        />
      )}
      <PhotoField
        student={student}
        jpeg={jpeg}
        onChange={setJpeg}
        resumed={draft !== undefined}
        beforeCamera={() =>
          keepStudentDraft(services, {
            id,
            studentId: student?.id,
            batchId: batch?.id,
            values: form.getValues(),
          })
        }
      />
      <CheckboxField
        control={control}
        name="consent"
        label={t("literacy.form.consent")}
        hint={t("literacy.form.consentHint")}
      />
    </FormScreen>
  );
}

import { ageFault, GENDERS, studentSchema, type Cohort, type Day } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { schoolOptions } from "@/components/literacy/Filters";
import { PhotoField, type PhotoChoice } from "@/components/literacy/PhotoField";
import { useSaveStudent } from "@/components/literacy/useSaveStudent";
import {
  CheckboxField,
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  PhoneField,
  SelectField,
  TextField,
  useDraft,
  useZodForm,
  WithRecord,
  type Option,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useReach } from "@/queries/reach";
import { useStudentFormRows, type StudentFormRows } from "@/queries/studentForm";

const NAME_INPUT = { autoCapitalize: "words", autoCorrect: false, autoComplete: "off" } as const;
const EDITABLE_STATUSES = ["active", "dropped"] as const;

export function StudentFormScreen({ route: { params = {} } }: ScreenProps<"StudentForm">): ReactElement {
  const { t } = useTranslation();
  const query = useStudentFormRows(useReach(), params);
  const title = t(params.studentId ? "literacy.form.edit" : "literacy.form.register");
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <StudentForm title={title} rows={rows} enrolledOn={params.enrolledOn} />}
    </WithRecord>
  );
}

function StudentForm({
  title,
  rows,
  enrolledOn,
}: {
  title: string;
  rows: StudentFormRows;
  enrolledOn?: Day;
}): ReactElement {
  const { student, batch, schools, cohorts, programs } = rows;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const today = useToday();
  // Chosen now, so that saving twice cannot make two students.
  const [id] = useState(() => student?.id ?? engine.newId());
  const saveStudent = useSaveStudent(id, rows, enrolledOn);
  const [photo, setPhoto] = useDraft<PhotoChoice>("photo", null);
  const dob = studentSchema.shape.dob.refine((day) => !ageFault(day, today), "age_range");
  const form = useZodForm(studentSchema.extend({ dob }), rows.defaults, { editing: student !== null });
  const { control } = form;
  function cohortOption({ id: value, name, programId }: Cohort): Option<string> {
    const program = programs.find((row) => row.id === programId);
    return { value, label: inOneLine([name, program && format.label(program)]) };
  }

  return (
    <FormScreen
      title={title}
      subtitle={batch ? t("literacy.form.alsoEnrols") : undefined}
      form={form}
      unsaved={photo !== null}
      onSave={async (values, touched) => {
        if (!(await saveStudent(values, touched, photo))) return false;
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
          options={cohorts.map(cohortOption)}
        />
      )}
      <TextField
        control={control}
        name="guardianName"
        label={t("literacy.student.guardian")}
        {...NAME_INPUT}
      />
      <PhoneField control={control} name="guardianPhone" label={t("common.guardianPhone")} />
      {student && (
        <ChoiceField
          control={control}
          name="status"
          label={t("literacy.student.status")}
          hint={t("literacy.form.statusHint")}
          options={EDITABLE_STATUSES.map((value) => ({ value, label: t(`literacy.statuses.${value}`) }))}
        />
      )}
      <PhotoField student={student} value={photo} onChange={setPhoto} />
      <CheckboxField
        control={control}
        name="consent"
        label={t("literacy.form.consent")}
        hint={t("literacy.form.consentHint")}
      />
    </FormScreen>
  );
}

import {
  batchSchema,
  MONDAY_TO_SATURDAY,
  scopedIds,
  sortedByName,
  tutorChoices,
  type Batch,
  type Center,
  type SkillClass,
  type StaffMember,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { WEEKDAYS } from "@/components/skills/BatchFacts";
import { LastSynced } from "@/components/sync/LastSynced";
import {
  DateField,
  FormScreen,
  MultiChoiceField,
  SelectField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

export function BatchFormScreen({ route }: ScreenProps<"BatchForm">): ReactElement {
  const { t } = useTranslation();
  const { batchId, classId } = route.params ?? {};
  const centerIds = scopedIds(useUser(), "centerId");
  const title = t(batchId ? "skills.batchForm.edit" : "skills.batchForm.new");
  const query = useRows(["batchForm", batchId, centerIds], async (source) => {
    const [held] = batchId ? await source.read("batches", { id: batchId }) : [];
    if (batchId && !held) return null;
    const classes = (await source.read("skillClasses")).filter(
      ({ id, archived }) => !archived || id === held?.classId,
    );
    const centers = (await source.read("centers", { id: centerIds })).filter(
      ({ id, archived }) => !archived || id === held?.centerId,
    );
    return {
      held,
      classes: sortedByName(classes, (row) => row.title),
      centers: sortedByName(centers, (row) => row.name),
      staff: await source.read("users"),
    };
  });
  return (
    <WithRecord title={title} query={query}>
      {(rows) => <BatchForm title={title} classId={classId} {...rows} />}
    </WithRecord>
  );
}

interface Props {
  title: string;
  classId?: string;
  held?: Batch;
  classes: SkillClass[];
  centers: Center[];
  staff: StaffMember[];
}

function BatchForm({ title, classId, held, classes, centers, staff }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => held?.id ?? engine.newId());
  const onlyCenter = centers.length === 1 ? centers[0]?.id : undefined;
  const form = useZodForm(
    batchSchema,
    held ?? { classId, centerId: onlyCenter, startDate: today, tutorIds: [], weekdays: MONDAY_TO_SATURDAY },
  );
  const { control } = form;
  const [centerId, startDate, tutorIds] = useWatch({ control, name: ["centerId", "startDate", "tutorIds"] });
  const tutors = centerId ? tutorChoices(staff, centerId, held?.tutorIds ?? []) : [];
  // A coordinator reaches every batch of the center, so only a tutor loses anything.
  const losing = tutors.filter(
    (tutor) => tutor.role === "tutor" && held?.tutorIds.includes(tutor.id) && !tutorIds?.includes(tutor.id),
  );
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async (fields) => {
        // Some may have been ticked while another center was chosen.
        const offered = fields.tutorIds.filter((tutorId) => tutors.some((tutor) => tutor.id === tutorId));
        await save([{ table: "batches", row: { ...fields, tutorIds: offered, id } }]);
        if (held) navigation.goBack();
        else navigation.replace("Batch", { batchId: id });
      }}
    >
      <SelectField
        control={control}
        name="classId"
        label={t("skills.batchForm.class")}
        options={classes.map((row) => ({ value: row.id, label: row.title }))}
      />
      <SelectField
        control={control}
        name="centerId"
        label={t("common.center")}
        hint={held && t("skills.batchForm.centerFixed")}
        disabled={Boolean(held)}
        options={centers.map((row) => ({ value: row.id, label: row.name }))}
      />
      <MultiChoiceField
        control={control}
        name="tutorIds"
        label={t("skills.batchForm.tutors")}
        hint={
          tutors.length > 0
            ? undefined
            : t(centerId ? "skills.batchForm.noTutors" : "skills.batchForm.chooseCenter")
        }
        options={tutors.map((tutor) => ({ value: tutor.id, label: tutor.name || t("common.deletedUser") }))}
      />
      {losing.map((tutor) => (
        <LastSynced key={tutor.id} user={tutor} />
      ))}
      <DateField control={control} name="startDate" label={t("skills.batchForm.startDate")} />
      <DateField control={control} name="endDate" label={t("skills.batchForm.endDate")} min={startDate} />
      <MultiChoiceField
        control={control}
        name="weekdays"
        label={t("skills.batchForm.weekdays")}
        options={WEEKDAYS.map((day) => ({ value: day, label: format.weekday(day) }))}
      />
    </FormScreen>
  );
}

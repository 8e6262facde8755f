import {
  batchSchema,
  MONDAY_TO_SATURDAY,
  scopedIds,
  sortedByName,
  teachesAt,
  tutorChoices,
  type Batch,
  type Center,
  type SkillClass,
  type StaffMember,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { LastSynced } from "@/components/sync/LastSynced";
import {
  DateField,
  FormScreen,
  MultiChoiceField,
  SelectField,
  Text,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useBatchMarks } from "@/queries/batch";
import { useToday } from "@/queries/clock";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function BatchFormScreen({ route }: ScreenProps<"BatchForm">): ReactElement {
  const { t } = useTranslation();
  const { batchId, classId } = route.params ?? {};
  const centerIds = scopedIds(useUser(), "centerId");
  const title = t(batchId ? "skills.batchForm.edit" : "skills.batchForm.new");
  const query = useRows(["batchForm", batchId, centerIds], async (source) => {
    const [stored] = batchId ? await source.read("batches", { id: batchId }) : [];
    if (batchId && !stored) return null;
    const classes = (await source.read("skillClasses")).filter(
      ({ id, archived }) => !archived || id === stored?.classId,
    );
    const centers = (await source.read("centers", { id: centerIds })).filter(
      ({ id, archived }) => !archived || id === stored?.centerId,
    );
    return {
      stored,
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
  stored?: Batch;
  classes: SkillClass[];
  centers: Center[];
  staff: StaffMember[];
}

function BatchForm({ title, classId, stored, classes, centers, staff }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => stored?.id ?? engine.newId());
  const onlyCenter = centers.length === 1 ? centers[0]?.id : undefined;
  const form = useZodForm(
    batchSchema,
    stored ?? { classId, centerId: onlyCenter, startDate: today, tutorIds: [], weekdays: MONDAY_TO_SATURDAY },
    { editing: Boolean(stored) },
  );
  const { control } = form;
  const [centerId, startDate, tutorIds] = useWatch({ control, name: ["centerId", "startDate", "tutorIds"] });
  const marks = useBatchMarks(stored, { anyWillDo: true }).all;
  const moving = stored !== undefined && centerId !== stored.centerId;
  const tutors = centerId ? tutorChoices(staff, centerId, stored && !moving ? stored.tutorIds : []) : [];
  // Some may have been ticked while another center was chosen.
  const kept = (tutorIds ?? []).filter((tutorId) => tutors.some((tutor) => tutor.id === tutorId));
  // A coordinator reaches every batch of the center, so only a tutor loses anything.
  const losing = staff.filter(
    (member) =>
      member.role === "tutor" &&
      stored?.tutorIds.includes(member.id) &&
      teachesAt(member, stored.centerId) &&
      !kept.includes(member.id),
  );
  function labelOf(tutor: StaffMember): string {
    const name = tutor.name || t("common.deletedUser");
    return teachesAt(tutor, centerId) ? name : t("skills.batchForm.noLongerHere", { name });
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async (values, touched) => {
        if (!stored) {
          await save([{ table: "batches", row: { ...values, tutorIds: kept, id } }]);
          return navigation.replace("Batch", { batchId: id });
        }
        const tutorsChange = touched.tutorIds || (touched.centerId && kept.length < values.tutorIds.length);
        await save([{ table: "batches", edit: { id, ...touched, ...(tutorsChange && { tutorIds: kept }) } }]);
        navigation.goBack();
      }}
      removal={
        stored !== undefined &&
        marks?.length === 0 && {
          label: t("skills.batchForm.remove"),
          title: t("skills.batchForm.removeTitle"),
          message: t("skills.batchForm.removeMessage"),
          async onRemove() {
            await save([{ table: "batches", remove: { id } }], t("skills.batchForm.removed"));
            navigation.popToTop();
          },
        }
      }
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
        hint={moving ? t("skills.batchForm.moving") : undefined}
        options={centers.map((row) => ({ value: row.id, label: row.name }))}
      />
      <TextField
        control={control}
        name="name"
        label={t("skills.batchForm.name")}
        hint={t("skills.batchForm.nameHint")}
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
        options={tutors.map((tutor) => ({ value: tutor.id, label: labelOf(tutor) }))}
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
      {Boolean(marks?.length) && (
        <Text variant="caption" tone="muted">
          {t("errors.batch_has_marks")}
        </Text>
      )}
    </FormScreen>
  );
}

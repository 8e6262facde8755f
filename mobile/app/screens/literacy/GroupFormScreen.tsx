import {
  canServeAs,
  closedOn,
  foldName,
  groupSchema,
  ladderOf,
  sortedByName,
  staffOfGroup,
  SUBJECTS,
  type Fields,
  type Group,
  type Level,
  type School,
  type StaffMember,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { namedOption, schoolOptions } from "@/components/literacy/Filters";
import { LevelField } from "@/components/literacy/LevelField";
import { useWhenChanged } from "@/components/literacy/useWhenChanged";
import { confirm } from "@/stores/confirm";
import { LastSynced } from "@/components/sync/LastSynced";
import {
  CheckboxField,
  FormScreen,
  MultiChoiceField,
  Notice,
  SelectField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { leavingChanges, useOwnSchools } from "@/queries/groups";
import { useRows, useTable } from "@/queries/rows";
import { useSave } from "@/queries/save";

interface Rows {
  /** Null for a new one. */
  group: Group | null;
  levels: Level[];
  staff: StaffMember[];
}

export function GroupFormScreen({ route: { params = {} } }: ScreenProps<"GroupForm">): ReactElement {
  const { groupId, schoolId } = params;
  const { t } = useTranslation();
  const schools = useOwnSchools();
  const query = useRows<Rows | null>(["groupForm", groupId], async (source) => {
    const [group = null] = await source.read("groups", { id: groupId ?? [] });
    if (groupId && !group) return null;
    const staff = sortedByName(await source.read("users"), ({ name }) => name);
    return { group, levels: await source.read("levels"), staff };
  });
  const title = t(groupId ? "literacy.groupForm.edit" : "literacy.groupForm.new");
  const choices = schools?.filter(({ id, archived }) => !archived || id === query.data?.group?.schoolId);
  return (
    <WithRecord title={title} query={{ ...query, data: choices && query.data }}>
      {(rows) => <GroupForm {...rows} title={title} schools={choices ?? []} schoolId={schoolId} />}
    </WithRecord>
  );
}

function GroupForm(props: Rows & { title: string; schools: School[]; schoolId?: string }): ReactElement {
  const { title, group, levels, staff, schools } = props;
  const { t } = useTranslation();
  const saveGroup = useSaveGroup(group);
  const form = useZodForm(
    groupSchema,
    group ?? {
      name: "",
      schoolId: props.schoolId ?? (schools.length === 1 ? schools[0]?.id : undefined),
      subject: "literacy",
      levelId: "",
      tutorId: null,
      volunteerIds: [],
    },
    { editing: group !== null },
  );
  const { control } = form;
  const [name, schoolId, subject, tutorId, volunteerIds] = useWatch({
    control,
    name: ["name", "schoolId", "subject", "tutorId", "volunteerIds"],
  });
  const ladder = ladderOf(levels, subject, group ? [group.levelId] : []);
  useWhenChanged(subject, () => form.setValue("levelId", ""));
  useWhenChanged(schoolId, () => {
    form.setValue("tutorId", null);
    form.setValue("volunteerIds", []);
  });

  const before = group ? staffOfGroup(group) : [];
  const now = staffOfGroup({ tutorId: tutorId ?? null, volunteerIds: volunteerIds ?? [] });
  // Someone already named stays on the list, so that they can be taken off.
  const choices = (
    duty: "tutor" | "volunteer",
    named: readonly (string | null | undefined)[],
  ): StaffMember[] => staff.filter((user) => named.includes(user.id) || canServeAs(duty, user, schoolId));
  const volunteers = choices("volunteer", [...(volunteerIds ?? []), ...(group?.volunteerIds ?? [])]);
  const tutorHasLeft = Boolean(tutorId) && !choices("tutor", []).some(({ id }) => id === tutorId);
  const hasNamesake = useTable("groups", { schoolId: schoolId ?? [] }).data?.some(
    (other) => other.id !== group?.id && !other.archived && foldName(other.name) === foldName(name),
  );
  // A tutor keeps their school's groups; a volunteer loses this one.
  const losing = staff.filter(
    ({ id, role }) => role === "volunteer" && before.includes(id) && !now.includes(id),
  );

  return (
    <FormScreen title={title} form={form} onSave={saveGroup}>
      <TextField control={control} name="name" label={t("common.name")} />
      {hasNamesake && <Notice tone="watch" message={t("literacy.groupForm.namesake")} />}
      <SelectField
        control={control}
        name="schoolId"
        label={t("common.school")}
        options={schoolOptions(schools)}
        disabled={group !== null}
      />
      <SelectField
        control={control}
        name="subject"
        label={t("literacy.subject")}
        options={SUBJECTS.map((value) => ({ value, label: t(`common.subjects.${value}`) }))}
        disabled={group !== null}
      />
      <LevelField control={control} name="levelId" ladder={ladder} />
      <SelectField
        control={control}
        name="tutorId"
        label={t("common.roles.tutor")}
        noneLabel={t("literacy.group.noTutor")}
        hint={tutorHasLeft ? t("literacy.groupForm.tutorHasLeft") : undefined}
        options={choices("tutor", [tutorId, group?.tutorId]).map(namedOption)}
      />
      <MultiChoiceField
        control={control}
        name="volunteerIds"
        label={t("literacy.group.volunteers")}
        hint={volunteers.length === 0 ? t("literacy.groupForm.noVolunteers") : undefined}
        options={volunteers.map(namedOption)}
      />
      {losing.map((user) => (
        <LastSynced key={user.id} user={user} />
      ))}
      {group && (
        <CheckboxField
          control={control}
          name="archived"
          label={t("common.archived")}
          hint={t("literacy.groupForm.archiveHint")}
        />
      )}
    </FormScreen>
  );
}

/** Archiving also ends the memberships, which frees the students for another group. */
function useSaveGroup(
  group: Group | null,
): (fields: Fields<"groups">, touched: Partial<Fields<"groups">>) => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNav();
  const engine = useEngine();
  const save = useSave();
  const [id] = useState(() => group?.id ?? engine.newId());
  return async (fields, touched) => {
    const leaving = touched.archived
      ? closedOn(engine.today(), await engine.read("groupMembers", { groupId: id }))
      : [];
    const question = {
      title: t("literacy.groupForm.archiveTitle"),
      message: t("literacy.groupForm.archiveMessage"),
      confirmLabel: t("literacy.groupForm.archive"),
      destructive: true,
    };
    if (leaving.length > 0 && !(await confirm(question))) return false;
    await save([
      group ? { table: "groups", edit: { ...touched, id } } : { table: "groups", row: { ...fields, id } },
      ...leavingChanges(leaving),
    ]);
    if (group) navigation.goBack();
    else navigation.replace("Group", { groupId: id });
    return true;
  };
}

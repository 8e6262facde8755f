import {
  closedOn,
  groupSchema,
  ladderOf,
  scopedIds,
  sortedByName,
  staffOfGroup,
  SUBJECTS,
  type Fields,
  type Group,
  type Level,
  type Role,
  type School,
  type StaffMember,
} from "@field/core";
import type { Change } from "@field/sync";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { namedOption, schoolOptions } from "@/components/literacy/Filters";
import { LevelField } from "@/components/literacy/LevelField";
import { useWhenChanged } from "@/components/literacy/useWhenChanged";
import { confirm } from "@/components/modals/confirm";
import { LastSynced } from "@/components/sync/LastSynced";
import {
  CheckboxField,
  FormScreen,
  MultiChoiceField,
  SelectField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useOwnSchools } from "@/queries/groups";
import { useRows } from "@/queries/rows";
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
  );
  const { control } = form;
  const [schoolId, subject, tutorId, volunteerIds] = useWatch({
    control,
    name: ["schoolId", "subject", "tutorId", "volunteerIds"],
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
  const choices = (roles: Role[], named: readonly (string | null | undefined)[]): StaffMember[] =>
    staff.filter(
      (user) =>
        named.includes(user.id) ||
        (roles.includes(user.role) &&
          user.status !== "disabled" &&
          scopedIds(user, "schoolId").includes(schoolId)),
    );
  const volunteers = choices(["volunteer"], [...(volunteerIds ?? []), ...(group?.volunteerIds ?? [])]);
  // A tutor keeps their school's groups; a volunteer loses this one, and any marks not yet sent.
  const losing = staff.filter(
    ({ id, role }) => role === "volunteer" && before.includes(id) && !now.includes(id),
  );

  return (
    <FormScreen title={title} form={form} onSave={saveGroup}>
      <TextField control={control} name="name" label={t("common.name")} />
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
        noneLabel={t("common.none")}
        options={choices(["tutor", "coordinator"], [tutorId, group?.tutorId]).map(namedOption)}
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
function useSaveGroup(group: Group | null): (fields: Fields<"groups">) => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNav();
  const engine = useEngine();
  const save = useSave();
  const [id] = useState(() => group?.id ?? engine.newId());
  return async (fields) => {
    const leaving = fields.archived
      ? closedOn(engine.today(), await engine.read("groupMembers", { groupId: id }))
      : [];
    const question = {
      title: t("literacy.groupForm.archiveTitle"),
      message: t("literacy.groupForm.archiveMessage"),
      confirmLabel: t("literacy.groupForm.archive"),
      destructive: true,
    };
    if (leaving.length > 0 && !(await confirm(question))) return false;
    const changes: Change[] = leaving.map((row) => ({ table: "groupMembers", row }));
    await save([{ table: "groups", row: { ...fields, id } }, ...changes]);
    if (group) navigation.goBack();
    else navigation.replace("Group", { groupId: id });
    return true;
  };
}

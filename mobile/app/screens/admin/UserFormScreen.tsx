import {
  fields,
  invitationSchema,
  isHeadOffice,
  ROLES,
  scopedIds,
  type Invitation,
  type Role,
  type StaffMember,
  type UserChange,
} from "@field/core";
import { RequestError } from "@field/sync";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { AccountSwitch } from "@/components/admin/AccountSwitch";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { ScopePicker } from "@/components/admin/ScopePicker";
import { LastSynced } from "@/components/sync/LastSynced";
import { ChoiceField, FormScreen, Notice, TextField, useZodForm, WithRecord } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useAdminCall } from "@/components/admin/useAdminCall";
import { useTable } from "@/queries/rows";

const schema = invitationSchema
  .omit({ scopes: true })
  .extend({ schools: z.array(fields.id), centers: z.array(fields.id) });
type Values = z.output<typeof schema>;

/** Head office reads everything, and a volunteer works only in groups. */
function kindsOfPlace(role: Role): ("schools" | "centers")[] {
  if (isHeadOffice(role)) return [];
  return role === "volunteer" ? ["schools"] : ["schools", "centers"];
}

function scopesOf(values: Pick<Values, "role" | "schools" | "centers">): Invitation["scopes"] {
  return kindsOfPlace(values.role).flatMap((kind) =>
    values[kind].map((id) => ({
      schoolId: kind === "schools" ? id : null,
      centerId: kind === "centers" ? id : null,
    })),
  );
}

export function UserFormScreen({ route }: ScreenProps<"AdminUserForm">): ReactElement {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const query = useTable("users", { id: userId ?? [] });
  return (
    <WithRecord title={t(userId ? "admin.users.edit" : "admin.users.invite")} query={query}>
      {([user]) => <UserForm user={user} />}
    </WithRecord>
  );
}

function UserForm({ user }: { user: StaffMember | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const me = useUser();
  const adminCall = useAdminCall();
  const held = {
    schools: user ? scopedIds(user, "schoolId") : [],
    centers: user ? scopedIds(user, "centerId") : [],
  };
  const form = useZodForm(schema, {
    name: user?.name ?? "",
    email: user?.email ?? "",
    role: user?.role ?? "tutor",
    ...held,
  });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  const [role, schools, centers] = useWatch({ control, name: ["role", "schools", "centers"] });
  const chosen = { schools, centers };
  const kept = new Set([...schools, ...centers]);
  const losesAccess =
    user && (role !== user.role || [...held.schools, ...held.centers].some((id) => !kept.has(id)));

  async function invite(values: Values): Promise<boolean> {
    const invitation: Invitation = { email: values.email, name: values.name, role, scopes: scopesOf(values) };
    try {
      await adminCall(
        (api) => api.post("/admin/users", invitation),
        t("admin.users.invited", { name: values.name }),
      );
    } catch (error) {
      if (!(error instanceof RequestError && error.code === "email_taken")) throw error;
      form.setError("email", { message: error.code }, { shouldFocus: true });
      return false;
    }
    navigation.goBack();
    return true;
  }

  async function change(id: string, values: Values): Promise<void> {
    // Only what was edited, so that another admin's change to the rest stands.
    const edits: UserChange = {
      ...(dirtyFields.name && { name: values.name }),
      ...(dirtyFields.role && { role }),
      ...((dirtyFields.role || dirtyFields.schools || dirtyFields.centers) && { scopes: scopesOf(values) }),
    };
    await adminCall((api) => api.patch(`/admin/users/${id}`, edits), t("admin.users.changed"));
    if (id === me.id && role !== "admin") navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(user ? "admin.users.edit" : "admin.users.invite")}
      subtitle={user?.email}
      saveLabel={user ? undefined : t("admin.users.sendInvitation")}
      onSave={(values) => (user ? change(user.id, values) : invite(values))}
      footer={losesAccess && <LastSynced user={user} />}
    >
      <NeedsConnection message={t("admin.users.needsConnection")} />
      {user?.status === "disabled" && (
        <Notice tone="watch" icon="lock-closed" message={t("admin.users.isDisabled")} />
      )}
      <TextField control={control} name="name" label={t("common.name")} autoCapitalize="words" />
      {!user && (
        <TextField
          control={control}
          name="email"
          label={t("admin.users.email")}
          hint={t("admin.users.emailHint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label={t("admin.users.role")}
        hint={t(`admin.users.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {kindsOfPlace(role).map((kind) => (
        <ScopePicker
          key={kind}
          table={kind}
          ids={chosen[kind]}
          onChange={(ids) => form.setValue(kind, ids, { shouldDirty: true })}
        />
      ))}
      {!isHeadOffice(role) && scopesOf({ role, ...chosen }).length === 0 && (
        <Notice message={t("admin.users.noScopeHelp")} />
      )}
      {user && <AccountSwitch user={user} />}
    </FormScreen>
  );
}

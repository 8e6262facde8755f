import { isHeadOffice, ROLES, type StaffMember } from "@field/core";
import { RequestError } from "@field/sync";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { AccountSwitch } from "@/components/admin/AccountSwitch";
import { HandoverSheet } from "@/components/admin/HandoverSheet";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { ScopePicker } from "@/components/admin/ScopePicker";
import { useAdminCall } from "@/components/admin/useAdminCall";
import {
  afterLosingAccess,
  changeOf,
  scopesOf,
  scopeTablesOf,
  userFormSchema,
  valuesOf,
  type UserValues,
} from "@/components/admin/userValues";
import { Button, ChoiceField, FormScreen, Notice, TextField, useZodForm, WithRecord } from "@/components/ui";
import { PhoneField } from "@/components/ui/form/fields";
import { useEngine, useUser } from "@/contexts/services";
import { useTable } from "@/queries/rows";

const BLANK = { name: "", email: "", phone: null, role: "tutor", schools: [], centers: [] } satisfies Omit<
  UserValues,
  "id"
>;
const EMAIL_REFUSALS = ["email_taken", "email_fixed"];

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
  const engine = useEngine();
  const adminCall = useAdminCall();
  const [handover, setHandover] = useState<{ after: StaffMember; answer: (sure: boolean) => void }>();
  // The id is among the values, so an invitation whose reply was lost is repeated under it, even after a kill.
  const form = useZodForm(userFormSchema, user ? valuesOf(user) : { ...BLANK, id: engine.newId() }, {
    editing: Boolean(user),
  });
  const { control } = form;
  const [email, role, schools, centers] = useWatch({
    control,
    name: ["email", "role", "schools", "centers"],
  });
  const chosen = { role, schools, centers };

  async function invite(values: UserValues): Promise<boolean> {
    const { schools: _schools, centers: _centers, ...person } = values;
    await adminCall(
      ({ admin }) => admin.invite({ ...person, scopes: scopesOf(values) }),
      t("admin.users.invited", { name: person.name }),
    );
    navigation.goBack();
    return true;
  }

  async function edit(edited: StaffMember, touched: Partial<UserValues>): Promise<boolean> {
    const change = changeOf(edited, touched);
    const after = afterLosingAccess(edited, change);
    if (after) {
      const sure = await new Promise<boolean>((answer) => setHandover({ after, answer }));
      setHandover(undefined);
      if (!sure) return false;
    }
    await adminCall(({ admin }) => admin.changeUser(edited.id, change), t("admin.users.changed"));
    if (edited.id === me.id && role !== "admin") navigation.popToTop();
    else navigation.goBack();
    return true;
  }

  function showEmailRefusal(error: unknown): false {
    if (!(error instanceof RequestError && error.code && EMAIL_REFUSALS.includes(error.code))) throw error;
    form.setError("email", { message: error.code }, { shouldFocus: true });
    return false;
  }

  return (
    <FormScreen
      form={form}
      title={t(user ? "admin.users.edit" : "admin.users.invite")}
      subtitle={user?.email}
      saveLabel={user ? undefined : t("admin.users.sendInvitation")}
      onSave={(values, touched) => (user ? edit(user, touched) : invite(values)).catch(showEmailRefusal)}
    >
      <NeedsConnection message={t("admin.users.needsConnection")} />
      {user?.status === "disabled" && (
        <Notice tone="watch" icon="lock-closed" message={t("admin.users.isDisabled")} />
      )}
      <TextField control={control} name="name" label={t("common.name")} autoCapitalize="words" />
      {/* A correction stays in view if they sign in meanwhile, so that it can be taken back. */}
      {(!user || user.status === "invited" || email !== user.email) && (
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
      <PhoneField
        control={control}
        name="phone"
        label={t("common.phone")}
        hint={t("admin.users.phoneHint")}
      />
      <ChoiceField
        control={control}
        name="role"
        label={t("admin.users.role")}
        hint={t(`admin.users.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {scopeTablesOf(role).map((table) => (
        <ScopePicker
          key={table}
          table={table}
          ids={chosen[table]}
          onChange={(ids) => form.setValue(table, ids)}
        />
      ))}
      {!isHeadOffice(role) && scopesOf(chosen).length === 0 && (
        <Notice message={t("admin.users.noScopeHelp")} />
      )}
      {user && <AccountSwitch user={user} />}
      {user && handover && (
        <HandoverSheet
          title={t("admin.users.moveTitle")}
          user={user}
          after={handover.after}
          onClose={() => handover.answer(false)}
          footer={<Button label={t("admin.users.moveNow")} onPress={() => handover.answer(true)} />}
        />
      )}
    </FormScreen>
  );
}

import type { StaffMember, StaffSync } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "@/components/ui";
import { HandoverSheet } from "./HandoverSheet";
import { useAdminCall } from "./useAdminCall";

/** Disables an account, after showing what that leaves behind, or enables it again. */
export function AccountSwitch({ user }: { user: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const adminCall = useAdminCall();
  const [asking, setAsking] = useState(false);
  const { id, name } = user;

  function enable(): Promise<void> {
    return adminCall(
      async ({ api, admin }) => {
        // Someone who never used the app goes back to invited, and is not counted as an active tutor.
        const hasSynced = (await api.get<StaffSync[]>("/sync/staff")).some(({ userId }) => userId === id);
        await admin.changeUser(id, { status: hasSynced ? "active" : "invited" });
      },
      t("admin.users.enabled", { name }),
    );
  }

  const close = (): void => setAsking(false);
  const disable = (): Promise<void> =>
    adminCall(({ admin }) => admin.changeUser(id, { status: "disabled" }), t("admin.users.disabled")).then(
      close,
    );

  return (
    <>
      {user.status === "disabled" ? (
        <Button variant="secondary" icon="lock-open" label={t("admin.users.enable")} onPress={enable} />
      ) : (
        <Button
          variant="secondary"
          icon="lock-closed"
          label={t("admin.users.disable")}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <HandoverSheet
          title={t("admin.users.disableTitle")}
          user={user}
          after={{ ...user, status: "disabled" }}
          onClose={close}
          footer={<Button variant="danger" label={t("admin.users.disableNow")} onPress={disable} />}
        >
          <Text tone="muted">{t("admin.users.disableMessage")}</Text>
        </HandoverSheet>
      )}
    </>
  );
}

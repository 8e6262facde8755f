import type { StaffMember, StaffSync, UserChange } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { LastSynced } from "@/components/sync/LastSynced";
import { Button, Text } from "@/components/ui";
import { useAdminCall } from "./useAdminCall";

/** Disables an account, after showing when its phone last synced, or enables it again. */
export function AccountSwitch({ user }: { user: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const adminCall = useAdminCall();
  const [asking, setAsking] = useState(false);
  const { id, name } = user;
  const path = `/admin/users/${id}`;

  function enable(): Promise<void> {
    return adminCall(
      async (api) => {
        // Someone who never used the app goes back to invited, and is not counted as an active tutor.
        const hasSynced = (await api.get<StaffSync[]>("/sync/staff")).some(({ userId }) => userId === id);
        await api.patch(path, { status: hasSynced ? "active" : "invited" } satisfies UserChange);
      },
      t("admin.users.enabled", { name }),
    );
  }

  const close = (): void => setAsking(false);
  const disable = (): Promise<void> =>
    adminCall(
      (api) => api.patch(path, { status: "disabled" } satisfies UserChange),
      t("admin.users.disabled"),
    ).then(close);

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
      <Sheet
        visible={asking}
        title={t("admin.users.disableTitle")}
        onClose={close}
        footer={<Button variant="danger" label={t("admin.users.disableNow")} onPress={disable} />}
      >
        <LastSynced user={user} />
        <Text tone="muted">{t("admin.users.disableMessage")}</Text>
      </Sheet>
    </>
  );
}

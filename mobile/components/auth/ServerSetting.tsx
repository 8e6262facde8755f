import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { Button, Field, Input, Row } from "@/components/ui";
import { chooseServer, useServer } from "@/stores/server";
import { checkedAddress } from "@/utils/serverAddress";
import { useAttempt } from "./useAttempt";

export function ServerSetting(): ReactElement {
  const { t } = useTranslation();
  const { address } = useServer();
  // A build with no address of its own asks for one first.
  const [editing, setEditing] = useState(address === "");
  const [typed, setTyped] = useState(address);
  const { run, error } = useAttempt();
  const save = (): void =>
    run(async () => {
      chooseServer(checkedAddress(typed));
      setEditing(false);
    });
  return (
    <>
      <Row
        standalone
        icon="server-outline"
        tone="muted"
        title={t("auth.server")}
        detail={address || t("auth.noServer")}
        onPress={() => setEditing(true)}
      />
      <Sheet
        visible={editing}
        title={t("auth.server")}
        onClose={() => setEditing(false)}
        footer={<Button label={t("common.save")} onPress={save} />}
      >
        <Field label={t("auth.serverAddress")} hint={t("auth.serverHint")} error={error}>
          <Input
            aria-label={t("auth.serverAddress")}
            invalid={Boolean(error)}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
            placeholder="https://staff.example.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Field>
      </Sheet>
    </>
  );
}

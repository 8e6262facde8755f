import { asReason, fields } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field, Input } from "@/components/ui";
import { AppError } from "@/locales/errors";
import { useServer } from "@/stores/server";
import { sendCode } from "./sendCode";
import { useAttempt } from "./useAttempt";

export function EmailStep(): ReactElement {
  const { t } = useTranslation();
  const { address } = useServer();
  const [typed, setTyped] = useState("");
  const { run, busy, error } = useAttempt();
  const send = (): void =>
    run(async () => {
      const email = fields.email.safeParse(typed);
      if (!email.success) throw new AppError(asReason(email.error.issues[0]?.message));
      await sendCode(address, email.data);
    });
  return (
    <>
      <Field label={t("auth.email")} hint={t("auth.emailHint")} error={error}>
        <Input
          aria-label={t("auth.email")}
          invalid={Boolean(error)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </Field>
      <Button label={t("auth.sendCode")} busy={busy} onPress={send} />
    </>
  );
}

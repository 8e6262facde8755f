import { fields } from "@field/core";
import { requestCode, verifyCode, type Session } from "@field/sync";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/stores/toast";
import { Button, Field, Input, Text } from "@/components/ui";
import { AppError } from "@/locales/errors";
import { forgetCodeSent, noteCodeSent } from "@/stores/codeSent";
import { useServer } from "@/stores/server";
import { ports } from "@/utils/ports";
import { checkedAddress } from "@/utils/serverAddress";
import { useAttempt } from "./useAttempt";

interface Props {
  email: string;
  onSignedIn: (session: Session) => Promise<void>;
}

export function CodeStep({ email, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const { address } = useServer();
  const [typed, setTyped] = useState("");
  const { run, busy, error } = useAttempt();
  const verify = (): void =>
    run(async () => {
      const code = fields.digits.parse(typed);
      // A slip of the thumb should not spend one of the five tries.
      if (!/^\d{6}$/.test(code)) throw new AppError("code_length");
      await onSignedIn(await verifyCode(ports.http, checkedAddress(address), email, code));
    });
  const resend = (): void =>
    run(async () => {
      await requestCode(ports.http, checkedAddress(address), email);
      noteCodeSent(email);
      setTyped("");
      toast(t("auth.resent"));
    });
  return (
    <>
      <Text>{t("auth.codeSent", { email })}</Text>
      <Field label={t("auth.code")} error={error}>
        <Input
          aria-label={t("auth.code")}
          invalid={Boolean(error)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={verify}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Field>
      <Button label={t("auth.verify")} busy={busy} onPress={verify} />
      <Button variant="secondary" label={t("auth.resend")} disabled={busy} onPress={resend} />
      <Button variant="quiet" label={t("auth.otherEmail")} disabled={busy} onPress={forgetCodeSent} />
    </>
  );
}

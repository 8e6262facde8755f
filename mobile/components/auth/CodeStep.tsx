import { fields } from "@field/core";
import { verifyCode, type Session } from "@field/sync";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/stores/toast";
import { Button, Field, Input, Text } from "@/components/ui";
import { AppError } from "@/locales/errors";
import { forgetCodeSent, useCodeSent } from "@/stores/codeSent";
import { useServer } from "@/stores/server";
import { ports } from "@/utils/ports";
import { checkedAddress } from "@/utils/serverAddress";
import { sendCode } from "./sendCode";
import { useAttempt } from "./useAttempt";

interface Props {
  email: string;
  onSignedIn: (session: Session) => Promise<void>;
}

export function CodeStep({ email, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const { address } = useServer();
  const { waitMinutes } = useCodeSent();
  const [typed, setTyped] = useState("");
  const { run, busy, error } = useAttempt();
  const verify = (): void =>
    run(async () => {
      const code = fields.digits.parse(typed);
      // A slip of the thumb should not spend one of the tries.
      if (!/^\d{6}$/.test(code)) throw new AppError("code_length");
      await onSignedIn(await verifyCode(ports.http, checkedAddress(address), email, code));
    });
  const resend = (): void =>
    run(async () => {
      if (!(await sendCode(address, email))) return;
      setTyped("");
      toast(t("auth.resent"));
    });
  return (
    <>
      <Text>
        {waitMinutes === undefined
          ? t("auth.codeSent", { email })
          : t("auth.codeAlreadySent", { email, wait: t("auth.minutes", { count: waitMinutes }) })}
      </Text>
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

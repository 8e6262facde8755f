import { revokeSignedOut } from "@field/sync";
import { useEffect, type ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { CodeStep } from "@/components/auth/CodeStep";
import { DemoAccounts } from "@/components/auth/DemoAccounts";
import { EmailStep } from "@/components/auth/EmailStep";
import { ServerSetting } from "@/components/auth/ServerSetting";
import { LanguageToggle } from "@/components/settings/LanguageToggle";
import { Card, IconTile, Notice, Screen, Span, Text } from "@/components/ui";
import type { SignOutReason } from "@/contexts/services";
import { useCodeSent } from "@/stores/codeSent";
import { onConnectionChange } from "@/utils/connection";
import { ports } from "@/utils/ports";
import { addressIsFixed } from "@/utils/serverAddress";
import { startSession } from "../launch";

export function SignInScreen({ reason }: { reason: SignOutReason }): ReactElement {
  const { t } = useTranslation();
  const codeSentTo = useCodeSent(({ email }) => email);
  // After a sign-out with no signal, no engine is left to end that session on the server.
  useEffect(() => onConnectionChange(({ online }) => online && void revokeSignedOut(ports)), []);
  return (
    <Screen title={t("auth.title")} headerRight={<LanguageToggle />}>
      <Text>
        <Trans i18nKey="auth.tagline" components={{ accent: <Span /> }} />
      </Text>
      {reason !== "chosen" && <Notice tone="watch" message={t(`auth.signedOut.${reason}`)} />}
      {codeSentTo ? (
        <Card className="gap-3">
          <IconTile name="mail-open" large />
          <CodeStep email={codeSentTo} onSignedIn={startSession} />
        </Card>
      ) : (
        <>
          <DemoAccounts onSignedIn={startSession} />
          <Card className="gap-3">
            <IconTile name="school" large />
            <EmailStep />
          </Card>
          {!addressIsFixed && <ServerSetting />}
        </>
      )}
    </Screen>
  );
}

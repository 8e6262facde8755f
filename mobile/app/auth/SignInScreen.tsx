import { useState, type ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { CodeStep } from "@/components/auth/CodeStep";
import { DemoAccounts } from "@/components/auth/DemoAccounts";
import { EmailStep } from "@/components/auth/EmailStep";
import { ServerSetting } from "@/components/auth/ServerSetting";
import { LanguageToggle } from "@/components/settings/LanguageToggle";
import { Card, IconTile, Notice, Screen, Span, Text } from "@/components/ui";
import { addressIsFixed } from "@/utils/serverAddress";

export function SignInScreen({ signedOutByServer }: { signedOutByServer: boolean }): ReactElement {
  const { t } = useTranslation();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  return (
    <Screen title={t("auth.title")} headerRight={<LanguageToggle />}>
      <Text>
        <Trans i18nKey="auth.tagline" components={{ accent: <Span /> }} />
      </Text>
      {signedOutByServer && <Notice tone="watch" message={t("auth.endedByServer")} />}
      {codeSentTo ? (
        <Card className="gap-3">
          <IconTile name="mail-open" large />
          <CodeStep email={codeSentTo} onBack={() => setCodeSentTo(null)} />
        </Card>
      ) : (
        <>
          <DemoAccounts />
          <Card className="gap-3">
            <IconTile name="school" large />
            <EmailStep onSent={setCodeSentTo} />
          </Card>
          {!addressIsFixed && <ServerSetting />}
        </>
      )}
    </Screen>
  );
}

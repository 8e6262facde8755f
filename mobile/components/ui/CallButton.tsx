import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "./Button";

interface Props {
  /** Whom it rings; spoken with the button. */
  name: string;
  /** Ten digits. Without a number it draws nothing. */
  phone: string | null | undefined;
  /** Shows the word beside the icon. */
  labelled?: boolean;
  className?: string;
}

/** Opens the phone's dialler on a number. */
export function CallButton({ name, phone, labelled, className }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Button
      icon="call"
      iconOnly={!labelled}
      variant="tinted"
      label={t("engagement.call.short")}
      spokenLabel={t("engagement.call.name", { name })}
      onPress={() => Linking.openURL(`tel:+91${phone}`)}
      className={className}
    />
  );
}

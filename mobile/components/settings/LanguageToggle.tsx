import type { Language } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Segmented, type Option } from "@/components/ui";
import { chooseLanguage, useLanguage } from "@/stores/language";

// Each language is named in itself, for someone who cannot read the current one.
const NAMES: Record<Language, string> = { en: "English", hi: "हिन्दी" };
const OPTIONS = Object.entries(NAMES).map(([value, label]) => ({ value, label })) as Option<Language>[];

/** One tap to the other language. */
export function LanguageToggle(): ReactElement {
  const other = useLanguage(({ language }) => (language === "en" ? "hi" : "en"));
  return <Button icon="language" label={NAMES[other]} onPress={() => chooseLanguage(other)} />;
}

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <Segmented label={t("settings.language")} options={OPTIONS} value={language} onChange={chooseLanguage} />
  );
}

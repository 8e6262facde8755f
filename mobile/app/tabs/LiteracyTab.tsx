import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";

export function LiteracyTab(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Literacy")} />;
}

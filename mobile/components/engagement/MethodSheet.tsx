import { THRESHOLDS } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sheet } from "@/components/modals/Sheet";
import { Text } from "@/components/ui";

/** How the figures are counted, in words that can be read out to a funder. */
export function MethodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sections = [
    [t("engagement.enrolled"), t("engagement.method.enrolled")],
    [t("engagement.attendance"), t("engagement.method.attendance")],
    [t("engagement.completion"), t("engagement.method.completion")],
    [t("engagement.method.changeTitle"), t("engagement.method.change")],
    [t("engagement.method.totalsTitle"), t("engagement.method.totals")],
    [t("engagement.method.flagsTitle"), t("engagement.method.flags", THRESHOLDS)],
  ];
  return (
    <Sheet visible title={t("engagement.method.title")} onClose={onClose}>
      {sections.map(([title, text]) => (
        <View key={title}>
          <Text variant="heading" tone="accent" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}

import { sortCenters, THRESHOLDS, type CenterEngagement } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/app/navigation/params";
import { Sheet } from "@/components/modals/Sheet";
import { Notice, Row, RowGroup, Text } from "@/components/ui";
import { Remarks } from "./Remarks";
import { useWords } from "./words";

/** A sheet is not virtualised. */
const MOST_LISTED = 30;

/** Whose data is missing, and whether it is unmarked or still on a phone. */
export function MissingSheet({
  behind,
  onClose,
}: {
  behind: CenterEngagement[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNav();
  const open = (centerId: string): void => {
    onClose();
    navigation.navigate("EngagementCenter", { centerId });
  };
  return (
    <Sheet visible title={t("engagement.missing.title")} onClose={onClose}>
      <Text tone="muted">{t("engagement.missing.checked", { days: THRESHOLDS.freshnessDays })}</Text>
      {behind.length === 0 && <Notice tone="good" message={t("engagement.missing.none")} />}
      <RowGroup>
        {sortCenters(behind, "attention")
          .slice(0, MOST_LISTED)
          .map((center) => (
            <Row key={center.centerId} title={center.name} onPress={() => open(center.centerId)}>
              <View className="pt-1">
                <Remarks remarks={words.gaps(center)} />
              </View>
            </Row>
          ))}
      </RowGroup>
      {behind.length > MOST_LISTED && (
        <Text tone="muted">{t("engagement.missing.more", { count: behind.length - MOST_LISTED })}</Text>
      )}
    </Sheet>
  );
}

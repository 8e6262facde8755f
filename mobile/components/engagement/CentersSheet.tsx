import { sortCenters, type CenterEngagement } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/app/navigation/params";
import { Sheet } from "@/components/modals/Sheet";
import { Row, RowGroup, Text } from "@/components/ui";
import { Remarks } from "./Remarks";
import type { Remark } from "./words";

/** A sheet is not virtualised. */
const MOST_LISTED = 30;

interface Props {
  title: string;
  centers: CenterEngagement[];
  remarksOf: (center: CenterEngagement) => Remark[];
  onClose: () => void;
  children?: ReactNode;
}

/** Centers with what is wrong at each, worst first. */
export function CentersSheet({ title, centers, remarksOf, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const open = (centerId: string): void => {
    onClose();
    navigation.navigate("EngagementCenter", { centerId });
  };
  return (
    <Sheet visible title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {sortCenters(centers, "attention")
          .slice(0, MOST_LISTED)
          .map((center) => (
            <Row key={center.centerId} title={center.name} onPress={() => open(center.centerId)}>
              <View className="pt-1">
                <Remarks remarks={remarksOf(center)} />
              </View>
            </Row>
          ))}
      </RowGroup>
      {centers.length > MOST_LISTED && (
        <Text tone="muted">{t("engagement.centers.more", { count: centers.length - MOST_LISTED })}</Text>
      )}
    </Sheet>
  );
}

import type { Standing } from "@field/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import { useWords, type Remark } from "./words";

export function Remarks({ remarks }: { remarks: Remark[] }): ReactElement {
  return (
    <View className="gap-2">
      {remarks.map(({ text, icon, tone }, at) => (
        <View key={at} className="flex-row gap-2">
          <Icon name={icon} tone={tone} size={20} />
          <Text variant="label" tone={tone} weight="medium" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Every flag and gap of a center or batch. With none it draws nothing. */
export function RemarksCard({ standing }: { standing: Standing }): ReactElement | null {
  const remarks = useWords().remarks(standing);
  if (remarks.length === 0) return null;
  return (
    <Card compact testID="engagement-remarks">
      <Remarks remarks={remarks} />
    </Card>
  );
}

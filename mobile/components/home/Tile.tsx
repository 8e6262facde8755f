import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Icon, IconTile, Text, type IconName } from "@/components/ui";

export function Tile(props: {
  title: string;
  detail: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  const { title, detail, icon, onPress } = props;
  return (
    <Card compact label={title} onPress={onPress} className="flex-row items-center gap-4">
      <IconTile name={icon} large />
      <View className="flex-1">
        <Text variant="heading" weight="bold">
          {title}
        </Text>
        <Text variant="label" tone="accent">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

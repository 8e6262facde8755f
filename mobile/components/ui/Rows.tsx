import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/contexts/theme";
import { SectionTitle } from "./Card";
import { Icon, IconTile, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a photo. */
  left?: ReactNode;
  right?: ReactNode;
  /** More lines under the title. */
  children?: ReactNode;
  onPress?: () => void;
  /** Its own card, for a virtualised list. */
  standalone?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, icon, tone, left, right, children, onPress, standalone, testID } = props;
  const className = `min-h-14 flex-row items-center gap-3 px-4 py-3 ${standalone ? "rounded-xl bg-card" : ""}`;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : left}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {detail ? (
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {right ? <View>{right}</View> : null}
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const shared = { className, testID, children: content };
  return onPress ? <Touch onPress={onPress} {...shared} /> : <View {...shared} />;
}

/** Rows on one card, with lines between. With no rows it draws nothing. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children) as ReactElement[];
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <View className="overflow-hidden rounded-xl bg-card">
        {rows.map((row, index) => (
          <View key={row.key} className={`border-line ${index > 0 ? "border-t" : ""}`}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

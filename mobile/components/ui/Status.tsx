import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/contexts/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { FILLS, TINTS } from "./tones";

interface Props {
  label: string;
  tone?: Tone;
}

/** A coloured dot with its meaning in words. */
export function StatusDot({ label, tone = "accent" }: Props): ReactElement {
  return (
    <View className="max-w-full flex-row gap-2">
      <View className={`mt-[7px] size-2 rounded-full ${FILLS[tone]}`} />
      <Text variant="label" tone={tone === "accent" ? "muted" : tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A small label that cannot be tapped. */
export function Tag({ label, tone = "muted" }: Props): ReactElement {
  return (
    <View className={`max-w-full self-start rounded-xl px-2.5 py-0.5 ${TINTS[tone]}`}>
      <Text variant="caption" weight="medium" tone={tone === "muted" ? "ink" : tone}>
        {label}
      </Text>
    </View>
  );
}

const NOTICE_ICONS: Record<Tone, IconName> = {
  accent: "information-circle",
  muted: "information-circle",
  good: "checkmark-circle",
  watch: "warning",
  low: "alert-circle",
};

/** A message in the flow of a screen. One in the "low" tone is announced as an alert. */
export function Notice(props: {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}): ReactElement {
  const { message, tone = "accent", icon = NOTICE_ICONS[tone], children } = props;
  return (
    <View
      role={tone === "low" ? "alert" : undefined}
      aria-live="polite"
      className={`flex-row gap-2 rounded-xl px-3 py-2.5 ${TINTS[tone]}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1 gap-2">
        <Text variant="label">{message}</Text>
        {children}
      </View>
    </View>
  );
}

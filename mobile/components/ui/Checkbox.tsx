import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

export function Checkbox(props: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  const { label, checked, onChange } = props;
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3 py-1"
    >
      <Icon name={checked ? "checkbox" : "square-outline"} size={28} tone={checked ? "accent" : "muted"} />
      <Text className="flex-1">{label}</Text>
    </Touch>
  );
}

import { useRef, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { toast } from "@/stores/toast";
import { useColors } from "@/contexts/theme";
import { errorText } from "@/locales/errors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

const LOOKS = {
  primary: { fill: "bg-accent", tone: "onAccent", spinner: "onAccent" },
  secondary: { fill: "bg-raised", tone: "ink", spinner: "ink" },
  tinted: { fill: "bg-accentTint", tone: "accent", spinner: "accentText" },
  danger: { fill: "bg-low", tone: "onLow", spinner: "onLow" },
  quiet: { fill: "", tone: "accent", spinner: "accentText" },
} as const;

export interface Action {
  label: string;
  icon?: IconName;
  /** While a returned promise is pending, the button is busy and further taps do nothing. */
  onPress: () => unknown;
  busy?: boolean;
  disabled?: boolean;
}

interface Props extends Action {
  variant?: keyof typeof LOOKS;
  /** A square with the icon alone; the label is spoken. */
  iconOnly?: boolean;
  /** For one of many buttons with the same label. */
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Button(props: Props): ReactElement {
  const { label, icon, variant = "primary", iconOnly, disabled, className = "", testID } = props;
  const { fill, tone, spinner } = LOOKS[variant];
  const colors = useColors();
  const [waiting, press] = useOneAtATime(props.onPress);
  const busy = waiting || Boolean(props.busy);
  const shape = iconOnly ? "size-12" : "px-4 py-2";
  return (
    <Touch
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 rounded-xl ${shape} ${fill} ${disabled ? "opacity-50" : "opacity-100"} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[spinner]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={iconOnly ? 24 : 20} />
      )}
      {!iconOnly && (
        <Text tone={tone} weight="semibold" className="shrink text-center">
          {label}
        </Text>
      )}
    </Touch>
  );
}

function useOneAtATime(action: () => unknown): [boolean, () => void] {
  // State alone is too slow: both taps of a double tap can land before the next render.
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const press = (): void => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setWaiting(true);
    result
      .catch((error: unknown) => toast(errorText(error), "low"))
      .finally(() => {
        running.current = false;
        setWaiting(false);
      });
  };
  return [waiting, press];
}

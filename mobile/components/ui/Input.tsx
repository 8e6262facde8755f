import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useColors } from "@/contexts/theme";
import { Icon } from "./Icon";
import { Touch } from "./Touch";

/** The box around every kind of input. */
export const inputBox = (invalid?: boolean): string =>
  `min-h-12 rounded-xl border bg-card ${invalid ? "border-lowText" : "border-outline"}`;

export type InputProps = ComponentProps<typeof TextInput> & { ref?: (input: TextInput | null) => void };

export function Input({
  invalid,
  className = "px-4",
  ...rest
}: InputProps & { invalid?: boolean }): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={useColors().muted}
      textAlignVertical={rest.multiline ? "top" : "center"}
      className={`${inputBox(invalid)} py-2.5 text-[16px] text-ink ${className}`}
      style={rest.multiline && { minHeight: 96 }}
      {...rest}
    />
  );
}

export function SearchBox(props: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { label, value, onChange } = props;
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className={value ? "px-11" : "pl-11 pr-2"}
      />
      <View pointerEvents="none" className="absolute left-3.5">
        <Icon name="search" size={20} tone="muted" />
      </View>
      {value ? (
        <Touch
          aria-label={t("common.clear")}
          onPress={() => onChange("")}
          className="absolute right-0 items-center justify-center"
        >
          <Icon name="close-circle" size={20} tone="muted" />
        </Touch>
      ) : null}
    </View>
  );
}

import { foldName } from "@field/core";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/contexts/theme";
import { nameDialogAround } from "@/utils/dialogName";
import type { ChoiceProps, Option } from "./Chips";
import { Icon } from "./Icon";
import { inputBox, SearchBox } from "./Input";
import { Text } from "./Text";
import { Touch } from "./Touch";

const SEARCH_FROM = 9;
const MARGIN = 20;

interface Props<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/** A dropdown. The library opens the list; the button, search and rows are ours, since its own have no roles. */
export function Select<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, placeholder, invalid, disabled } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const list = useRef<IDropdownRef>(null);
  const [typed, setTyped] = useState("");
  const data = useMemo(() => {
    const wanted = foldName(typed);
    const found = wanted ? options.filter((option) => foldName(option.label).includes(wanted)) : options;
    // The library writes into the items it is given.
    return found.map((option) => ({ ...option }));
  }, [options, typed]);
  const isLong = options.length >= SEARCH_FROM;
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - insets.bottom - 2 * MARGIN;
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t("common.choose");
  const choose = (option: Option<Value>): void => {
    list.current?.close();
    onChange(option.value);
  };
  return (
    <View>
      <View className="invisible absolute inset-0 opacity-0">
        <Dropdown
          ref={list}
          mode="modal"
          data={data}
          labelField="label"
          valueField="value"
          onChange={choose}
          placeholder=""
          autoScroll={false}
          search={isLong}
          renderInputSearch={() => (
            <View className="p-2">
              <SearchBox label={t("common.search")} value={typed} onChange={setTyped} />
            </View>
          )}
          onBlur={() => setTyped("")}
          backgroundColor={colors.scrim}
          activeColor={colors.card}
          containerStyle={{
            width: 300,
            backgroundColor: colors.card,
            borderColor: colors.line,
            borderRadius: 12,
            overflow: "hidden",
            // The library centres it in the whole window: under the keyboard, or down into the navigation bar.
            ...(isLong && { marginBottom: "auto", maxHeight: room }),
          }}
          flatListProps={{
            accessibilityLabel: label,
            ListHeaderComponent: <View ref={(view) => nameDialogAround(view, label)} />,
            ListEmptyComponent: (
              <Text tone="muted" className="p-4">
                {t("common.noMatches")}
              </Text>
            ),
          }}
          renderItem={(option: Option<Value>) => (
            <Touch
              role="radio"
              aria-checked={option.value === value}
              onPress={() => choose(option)}
              className="flex-row items-center gap-2 px-4 py-2"
            >
              <Text className="flex-1">{option.label}</Text>
              {option.value === value && <Icon name="checkmark" tone="accent" />}
            </Touch>
          )}
        />
      </View>
      <Touch
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => list.current?.open()}
        className={`flex-row items-center gap-2 px-4 py-2 ${inputBox(invalid)}`}
      >
        <Text tone={chosen && !disabled ? "ink" : "muted"} numberOfLines={2} className="flex-1">
          {shown}
        </Text>
        <Icon name={disabled ? "lock-closed-outline" : "chevron-down"} size={18} tone="muted" />
      </Touch>
    </View>
  );
}

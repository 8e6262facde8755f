import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Field, Select, Tag, Text } from "@/components/ui";
import { useTable } from "@/queries/rows";
import { offered, siteChoices } from "./metadataKinds";

interface Props {
  table: "schools" | "centers";
  ids: string[];
  onChange: (ids: string[]) => void;
}

/** The places that someone works at, with a searchable list to add another from. */
export function ScopePicker({ table, ids, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const places = useTable(table).data;
  const choices = useMemo(() => siteChoices(places ?? []), [places]);
  const others = useMemo(() => offered(choices).filter(({ value }) => !ids.includes(value)), [choices, ids]);
  const noneYet = places && choices.every(({ archived }) => archived);
  return (
    <Field
      label={t(`admin.kinds.${table}.title`)}
      hint={noneYet ? t(`admin.kinds.${table}.empty`) : undefined}
    >
      {choices
        .filter(({ value }) => ids.includes(value))
        .map(({ value, label, archived }) => (
          <View key={value} className="flex-row items-center gap-2 rounded-xl bg-accentTint pl-4">
            <View className="flex-1 py-2">
              <Text>{label}</Text>
              {archived && <Tag label={t("common.archived")} />}
            </View>
            <Button
              iconOnly
              variant="quiet"
              icon="close"
              label={t("admin.users.removePlace", { name: label })}
              onPress={() => onChange(ids.filter((id) => id !== value))}
            />
          </View>
        ))}
      {others.length > 0 && (
        <Select
          label={t(`admin.kinds.${table}.title`)}
          placeholder={t(`admin.users.addPlace.${table}`)}
          options={others}
          value={null}
          onChange={(id) => onChange([...ids, id])}
        />
      )}
    </Field>
  );
}

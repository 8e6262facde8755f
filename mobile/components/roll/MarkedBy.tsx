import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Text } from "@/components/ui";
import { useTable } from "@/queries/rows";
import type { Roll } from "./useRoll";

/** Who marked a saved roll, and the way to take it back. */
export function MarkedBy({ roll: { roster, locked, takeBack } }: { roll: Roll }): ReactElement | null {
  const { t } = useTranslation();
  const staff = useTable("users").data ?? [];
  const ids = [...new Set(roster.marks.map(({ markedBy }) => markedBy))];
  if (ids.length === 0) return null;
  const names = ids.map((id) => staff.find((member) => member.id === id)?.name || t("common.someoneElse"));
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" tone="muted" className="flex-1">
        {t("roll.markedBy", { names: names.join(", ") })}
      </Text>
      {!locked && roster.marksState === "loaded" && (
        <Button
          variant="quiet"
          label={t("roll.takeBack.open")}
          onPress={takeBack}
          className="-mr-4 max-w-[60%]"
        />
      )}
    </View>
  );
}

import type { ListedClass } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Button, SectionTitle } from "@/components/ui";
import { inOneLine } from "@/locales/format";

export function ClassHeading({
  skillClass,
  batches,
  manages,
}: ListedClass & { manages: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const { id: classId, title: name, description, archived } = skillClass;
  const detail = [
    archived && t("common.archived"),
    t("skills.classes.batches", { count: batches.length }),
    description,
  ];
  return (
    <SectionTitle
      title={name}
      detail={inOneLine(detail)}
      right={
        manages && (
          <View className="flex-row gap-2 self-start">
            <Button
              iconOnly
              variant="secondary"
              icon="pencil"
              label={t("skills.classes.editNamed", { name })}
              onPress={() => navigation.navigate("ClassForm", { classId })}
            />
            {!archived && (
              <Button
                iconOnly
                variant="secondary"
                icon="add"
                label={t("skills.classes.addBatchTo", { name })}
                onPress={() => navigation.navigate("BatchForm", { classId })}
              />
            )}
          </View>
        )
      }
    />
  );
}

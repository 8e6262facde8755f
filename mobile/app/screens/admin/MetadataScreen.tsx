import { mayWrite } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/params";
import { isArchived, kindOf } from "@/components/admin/metadataKinds";
import { Row, RowGroup, Screen, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { METADATA_TABLES, useMetadata } from "@/queries/metadata";

export function MetadataScreen({ navigation }: ScreenProps<"AdminMetadata">): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const { data } = useMetadata();
  return (
    <Screen title={t(mayWrite(role, "schools") ? "home.more.metadata" : "home.more.programData")}>
      <RowGroup>
        {METADATA_TABLES.filter((table) => mayWrite(role, table)).map((table) => (
          <Row
            key={table}
            icon={kindOf(table).icon}
            title={t(`admin.kinds.${table}.title`)}
            right={
              <Text tone="muted">
                {data?.format.count(data.rows[table].filter((row) => !isArchived(row)).length)}
              </Text>
            }
            onPress={() => navigation.navigate("AdminMetadataList", { table })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

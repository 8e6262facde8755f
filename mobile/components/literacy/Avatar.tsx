import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Icon } from "@/components/ui";

const SIDE = 72;

/** A student's photo, or a figure in its place. */
export function Avatar({ uri }: { uri: string | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const square = { width: SIDE, height: SIDE };
  return (
    <View className="items-center justify-center overflow-hidden rounded-xl bg-raised" style={square}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel={t("literacy.photo.of")} style={square} />
      ) : (
        <Icon name="person" size={40} tone="muted" />
      )}
    </View>
  );
}

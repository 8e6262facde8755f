import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button, Text } from "@/components/ui";
import { useQuestion } from "@/stores/confirm";
import { Layer } from "./Layer";
import { AppToasts } from "./Toasts";

/** Draws what `toast` and `confirm` ask for, over every screen. */
export function Overlays(): ReactElement {
  return (
    <>
      <AppToasts />
      <QuestionDialog />
    </>
  );
}

function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { current } = useQuestion();
  if (!current) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = current;
  return (
    <Layer aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim px-5 py-12">
        <View className="w-full max-w-md shrink gap-3 rounded-xl border border-line bg-card p-6">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? (
            <ScrollView className="grow-0">
              <Text tone="muted">{message}</Text>
            </ScrollView>
          ) : null}
          <Button
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t("common.cancel")}
            onPress={() => answer(false)}
          />
        </View>
      </View>
    </Layer>
  );
}

import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Icon, Text } from "@/components/ui";
import { useQuestion } from "./confirm";
import { Layer } from "./Layer";
import { useToast } from "./toast";

const TOAST_MS = { good: 3000, low: 7000 };
const ABOVE_FOOTER = 84;

/** Draws what `toast` and `confirm` ask for, over every screen. */
export function Overlays(): ReactElement {
  return (
    <>
      <ToastView />
      <QuestionDialog />
    </>
  );
}

function ToastView(): ReactElement | null {
  const { current } = useToast();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(() => useToast.setState({ current: null }), TOAST_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);
  if (!current) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + ABOVE_FOOTER }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-xl border border-outline bg-raised px-4 py-3"
      >
        <Icon name={current.tone === "good" ? "checkmark-circle" : "alert-circle"} tone={current.tone} />
        <Text weight="medium" className="shrink">
          {current.message}
        </Text>
      </View>
    </View>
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

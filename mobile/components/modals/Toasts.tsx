import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/stores/toast";

const TOAST_MS = { good: 3000, low: 7000 };
const ABOVE_FOOTER = 84;

const useOpenSheets = create(() => 0);

export function AppToasts(): ReactElement {
  const { current } = useToast();
  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(() => useToast.setState({ current: null }), TOAST_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);
  return <ToastView covered={useOpenSheets() > 0} />;
}

/** A sheet is a window of its own that covers the app's, so while it is open it draws the toast. */
export function SheetToasts(): ReactElement {
  useEffect(() => {
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, []);
  return <ToastView covered={false} />;
}

function ToastView({ covered }: { covered: boolean }): ReactElement {
  const { current } = useToast();
  const insets = useSafeAreaInsets();
  return (
    // Always mounted, or it would miss a keyboard that opened before the toast.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      {current && !covered && (
        <View
          className="flex-1 items-center justify-end px-5"
          style={{ paddingBottom: insets.bottom + ABOVE_FOOTER }}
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
      )}
    </KeyboardAvoidingView>
  );
}

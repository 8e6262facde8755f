import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Layer } from "./Layer";
import { SheetToasts } from "./Toasts";

interface Props {
  visible: boolean;
  title: string;
  /** Left out, the sheet can only be answered. */
  onClose?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel at the foot of the screen, which scrolls when it is long. */
export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Layer aria-label={title} onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className="w-full max-w-2xl shrink self-center rounded-t-2xl bg-page"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 px-5 pb-2 pt-4">
              <Text variant="name" role="heading" numberOfLines={3} className="min-w-0 flex-1">
                {title}
              </Text>
              {onClose && (
                <Button
                  iconOnly
                  variant="secondary"
                  icon="close"
                  label={t("common.close")}
                  onPress={onClose}
                />
              )}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
              <View className="gap-3 px-5 pb-5 pt-2">{children}</View>
            </ScrollView>
            {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <SheetToasts />
    </Layer>
  );
}

import { NavigationContext } from "@react-navigation/native";
import { use, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors, useIsWide } from "@/contexts/theme";
import { useSyncBadge } from "@/contexts/syncBadge";
import { Button, type Action } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FrameProps {
  title: string;
  subtitle?: ReactNode;
  /** The square accent button beside the title. */
  action?: Action;
  /** Other controls beside the title. */
  headerRight?: ReactNode;
  /** Filters that stay in view: under the title, or beside it when there is room. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh; the spinner stays until a returned promise settles. */
  onRefresh?: () => unknown;
  /** Room for two columns on a desktop. */
  wide?: boolean;
}

export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** What every screen has around its content: header, offline banner, footer and safe areas. */
export function ScreenFrame(props: FrameProps & { children: ReactNode }): ReactElement {
  const { title, subtitle, action, headerRight, toolbar, footer, wide, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const inTabs = navigation?.getState().type === "tab";
  const toolbarIsBeside = useIsWide() && wide;
  const pushed = navigation !== undefined && !inTabs;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose inset is already in the padding below.
      keyboardVerticalOffset={inTabs ? 0 : -insets.bottom}
      style={{ flex: 1, backgroundColor: useColors().page }}
    >
      <View
        className={`w-full flex-1 self-center ${wide ? "max-w-7xl" : "max-w-2xl"}`}
        // The tab bar already keeps clear of the home bar.
        style={{
          paddingTop: insets.top,
          paddingBottom: inTabs ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <Pinned>
          <View className="flex-row items-center gap-2 px-5 pb-2 pt-4">
            {pushed && (
              <Button
                iconOnly
                variant="quiet"
                icon="arrow-back"
                label={t("common.back")}
                onPress={() => navigation.goBack()}
                className="-ml-3 -mr-1 self-start"
              />
            )}
            <View className="flex-1">
              <Title key={title} text={title} pushed={pushed} />
              {subtitle ? (
                <Text variant={pushed ? "label" : "body"} tone={pushed ? "muted" : "ink"}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {toolbarIsBeside && <View className="max-w-[60%]">{toolbar}</View>}
            {headerRight}
            {action && <Button iconOnly {...action} className={toolbarIsBeside ? "" : "self-start"} />}
          </View>
          {toolbar && !toolbarIsBeside ? <View className="px-5 pb-1">{toolbar}</View> : null}
        </Pinned>
        <ConnectionBanner />
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The most of the window that the header may take. */
const HEADER_SHARE = 0.36;

/** Nothing in the header is ever cut: past its share of the window, it scrolls. */
function Pinned({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * HEADER_SHARE;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0, flexShrink: 0, maxHeight }}>
      {children}
    </ScrollView>
  );
}

/** Over one line of the largest text, and under two of the smallest. */
const TALLEST_TITLE = 56;

/** A name that turns out not to fit on one line is set smaller. */
function Title({ text, pushed }: { text: string; pushed: boolean }): ReactElement {
  const [isLong, setIsLong] = useState(false);
  return (
    <Text
      variant={!pushed ? "title" : isLong ? "heading" : "name"}
      weight={pushed ? "bold" : undefined}
      role="heading"
      maxFontSizeMultiplier={1.3}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > TALLEST_TITLE && setIsLong(true)}
    >
      {text}
    </Text>
  );
}

/** Says when what the screen shows may be old or incomplete. */
function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const offline = useSyncBadge(({ status }) => status?.phase === "offline" || status?.failure === "offline");
  const incomplete = useSyncBadge(({ status }) => status?.downloaded === false);
  if (!offline && !incomplete) return null;
  return (
    <View
      aria-live="polite"
      className="mx-5 mb-1 flex-row items-center gap-2 rounded-xl bg-watchTint px-3 py-1.5"
    >
      <Icon name={offline ? "cloud-offline-outline" : "cloud-download-outline"} size={16} tone="watch" />
      <Text variant="caption" className="shrink">
        {[offline && t("common.offlineBanner"), incomplete && t("common.notDownloaded")]
          .filter(Boolean)
          .join(" ")}
      </Text>
    </View>
  );
}

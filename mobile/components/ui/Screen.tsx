import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ScreenFrame, useRefreshControl, type FrameProps } from "./ScreenFrame";

/** A scrolling screen: its children stand 12 apart between 20 gutters. */
export function Screen({ children, ...frame }: FrameProps & { children?: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl(frame.onRefresh);
  return (
    <ScreenFrame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <View className="gap-3 px-5 pb-6 pt-2">{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

import { createContext, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ScreenFrame, useRefreshControl, type FrameProps } from "./ScreenFrame";

/** Scrolls the screen to one of its views. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

/** A scrolling screen: its children stand 12 apart between 20 gutters. */
export function Screen({ children, ...frame }: FrameProps & { children?: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl(frame.onRefresh);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = (view: View): void => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - 8 }));
  };
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <View ref={content} collapsable={false} className="gap-3 px-5 pb-6 pt-2">
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

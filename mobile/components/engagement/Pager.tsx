import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Touch } from "@/components/ui";

interface Props {
  /** Each page's label names the button that turns to it. */
  pages: [Page, Page];
  /** Stays below the pages, beside the dots. */
  footer: ReactNode;
}

interface Page {
  label: string;
  content: ReactNode;
}

/** Two pages that swipe. The dots are a button too, for a mouse or a screen reader. */
export function Pager({ pages, footer }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState<0 | 1>(0);
  const other = shown === 0 ? 1 : 0;
  const turn = (): void => {
    setShown(other);
    scroller.current?.scrollTo({ x: other * width, animated: false });
  };
  return (
    // A screen that another covers measures 0 on the web.
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {width === 0 ? (
        pages[shown].content
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => setShown(nativeEvent.contentOffset.x > width / 2 ? 1 : 0)}
        >
          {pages.map(({ label, content }, at) => (
            <View key={label} aria-hidden={at !== shown} style={{ width }}>
              {content}
            </View>
          ))}
        </ScrollView>
      )}
      <View className="mx-4 flex-row items-center border-t border-line">
        <View className="flex-1">{footer}</View>
        <Touch
          aria-label={pages[other].label}
          onPress={turn}
          className="-mr-2 flex-row items-center justify-center gap-1.5"
        >
          {pages.map(({ label }, at) => (
            <View
              key={label}
              className={`h-2 rounded-full ${at === shown ? "w-4 bg-accent" : "w-2 bg-outline"}`}
            />
          ))}
        </Touch>
      </View>
    </View>
  );
}

import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { useIsWide } from "@/contexts/theme";
import { ScreenFrame, useRefreshControl, type FrameProps } from "./ScreenFrame";
import { QueryState, type Loadable } from "./States";

interface Props<Item> extends FrameProps {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Where the items come from: until it has data, its loading, offline or error state is shown. */
  query?: Loadable<unknown>;
  empty?: ReactNode;
  /** What both the summary and the list follow: first on a phone, and above the list when wide. */
  filters?: ReactNode;
  /** Above the list on a phone, and beside it (1 : 2) when wide. */
  summary?: ReactNode;
  /** Scrolls with the list, above the first item: search, filters. */
  header?: ReactNode;
  /** Scrolls with the list, below the last item. */
  after?: ReactNode;
  /** Rows 6 apart in place of 12, for a long list of short rows. */
  dense?: boolean;
}

// The list would otherwise scroll to follow its first row through a change of sort or filter.
const STAY_PUT = { disabled: true };

/**
 * A row's size is reported a moment after it is drawn. If the list has shrunk meanwhile, as it does while someone
 * types, FlashList 2.0 looks up the row's old index and throws. So a report for an index that it has left is dropped.
 */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const drawnAt = useRef<number>(null);
  useLayoutEffect(() => {
    drawnAt.current = index;
    return () => void (drawnAt.current = null);
  }, [index]);
  return <View {...view} onLayout={(event) => drawnAt.current === index && onLayout?.(event)} />;
}

/** A screen whose body is a virtualised list. Rows are recycled, so they must hold no state of their own. */
export function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, renderItem, query, empty, filters, summary, header, after, dense, ...frame } = props;
  const refreshControl = useRefreshControl(frame.onRefresh);
  const beside = useIsWide() && Boolean(summary);
  const above = beside ? null : summary;
  return (
    <ScreenFrame wide={beside} {...frame}>
      <View className="flex-1 flex-row">
        {beside && (
          <View className="w-1/3 min-w-[360px]">
            <ScrollView>
              <View className="gap-3 px-5 pb-6 pt-2">{summary}</View>
            </ScrollView>
          </View>
        )}
        <View className="flex-1">
          <FlashList
            data={items}
            keyExtractor={keyOf}
            CellRendererComponent={Cell}
            renderItem={({ item, index }) => (
              <View className={dense ? "px-5 pb-1.5" : "px-5 pb-3"}>{renderItem(item, index)}</View>
            )}
            ListHeaderComponent={
              <View className={`gap-3 px-5 pt-2 ${filters || above || header ? "pb-3" : ""}`}>
                {filters}
                {above}
                {header}
              </View>
            }
            ListEmptyComponent={
              <View className="px-5 pb-3">
                {query ? <QueryState query={query}>{() => empty}</QueryState> : empty}
              </View>
            }
            ListFooterComponent={<View className="gap-3 px-5 pb-3">{after}</View>}
            maintainVisibleContentPosition={STAY_PUT}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          />
        </View>
      </View>
    </ScreenFrame>
  );
}

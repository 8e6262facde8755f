import {
  completionPct,
  type CenterEngagement,
  type CenterSort,
  type DistrictEngagement,
  type EngagementFigures,
} from "@field/core";
import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useNav } from "@/navigation/params";
import { Icon, StatusDot, Text, Touch } from "@/components/ui";
import type { TextTone } from "@/components/ui/Text";
import { useFormat } from "@/locales/format";
import { Change } from "./Change";
import { centerStatus } from "./status";
import { toneOfSummary } from "./words";

/** Each column is also an order. Figures have a fixed width, and the words share what is left. */
const COLUMNS: Record<CenterSort, string> = {
  name: "flex-1",
  attention: "flex-1",
  enrolled: "w-[76px] items-end",
  attendance: "w-[96px] items-end",
  change: "w-[124px] items-end",
  completion: "w-[96px] items-end",
  finished: "w-[92px] items-end",
  slipping: "w-[76px] items-end",
};
/** Narrower windows put the status under the name, and leave out the two columns that explain their neighbours. */
const ALL_COLUMNS_FROM = 1200;
const ROW = { minHeight: 44 };
const STAY_PUT = { disabled: true };

interface Props {
  districts: DistrictEngagement[];
  isAllTime: boolean;
  inCallList: readonly CenterEngagement[];
  order: { sort: CenterSort; reversed: boolean };
  onOrder: (order: Props["order"]) => void;
}

/** Centers under their district's subtotal. A tap on a heading sorts by it, and another reverses that. */
export function CenterTable({ districts, isAllTime, inCallList, order, onOrder }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const hasRoom = useWindowDimensions().width >= ALL_COLUMNS_FROM;
  const columns = (Object.keys(COLUMNS) as CenterSort[]).filter(
    (column) => hasRoom || (column !== "change" && column !== "finished"),
  );
  const rows = useMemo(() => districts.flatMap((district) => [district, ...district.centers]), [districts]);

  function headingOf(column: CenterSort): string {
    if (column === "change") return t(isAllTime ? "engagement.change.recent" : "engagement.change.range");
    return column === "enrolled" || column === "attendance" || column === "completion"
      ? t(`engagement.figures.${column}`)
      : t(`engagement.centers.columns.${column}`);
  }

  function cellsOf(name: string, figures: EngagementFigures, center?: CenterEngagement): ReactElement[] {
    const text = (value: string, tone: TextTone = "ink", strong = !center): ReactElement => (
      <Text variant="label" tone={tone} weight={strong ? "bold" : "normal"} className="max-w-full">
        {value}
      </Text>
    );
    const status = center && <StatusDot {...centerStatus(t, center, inCallList.includes(center))} />;
    const tone = center ? toneOfSummary(center) : "ink";
    const cells: Record<CenterSort, ReactNode> = {
      name: (
        <View className="py-1 pr-2">
          {text(name, center ? "ink" : "accent", true)}
          {!hasRoom && status}
        </View>
      ),
      attention: status,
      enrolled: text(format.count(figures.enrolled)),
      attendance: text(
        format.percent(figures.avgAttendancePct),
        tone === "low" || tone === "watch" ? tone : "ink",
        true,
      ),
      change: <Change inColumn counts={figures} isAllTime={isAllTime} />,
      completion: text(format.percent(figures.completionPct)),
      finished: text(format.percent(completionPct(figures.finished))),
      slipping: text(format.count(figures.slipping), figures.slipping > 0 ? "ink" : "muted"),
    };
    return columns
      .filter((column) => hasRoom || column !== "attention")
      .map((column) => (
        <View key={column} className={COLUMNS[column]}>
          {cells[column]}
        </View>
      ));
  }

  function renderRow(row: DistrictEngagement | CenterEngagement): ReactElement {
    if ("total" in row) {
      return (
        <View accessible testID="district-row" className="flex-row items-center bg-raised px-4 py-0.5">
          {cellsOf(row.name, row.total)}
        </View>
      );
    }
    return (
      <Touch
        testID="center-row"
        style={ROW}
        onPress={() => navigation.navigate("EngagementCenter", { centerId: row.centerId })}
        className={`flex-row items-center border-t border-line bg-card px-4 ${row === rows.at(-1) ? "rounded-b-xl" : ""}`}
      >
        {cellsOf(row.name, row, row)}
      </Touch>
    );
  }

  return (
    <View testID="center-table" className="flex-1 overflow-hidden rounded-xl">
      <View className="flex-row bg-card px-4">
        {columns.map((column) => {
          const isChosen = column === order.sort;
          const heading = headingOf(column);
          // Counts start from the highest, and the rest from the lowest.
          const descends = (column === "enrolled" || column === "slipping") !== order.reversed;
          return (
            <Touch
              key={column}
              aria-label={t("engagement.centers.sortBy", { column: heading })}
              aria-pressed={isChosen}
              onPress={() => onOrder({ sort: column, reversed: isChosen && !order.reversed })}
              className={`justify-center ${COLUMNS[column]}`}
            >
              <View className="max-w-full flex-row items-center gap-0.5">
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={isChosen ? "accent" : "muted"}
                  className={COLUMNS[column] === "flex-1" ? "shrink" : "shrink text-right"}
                >
                  {heading}
                </Text>
                {isChosen && <Icon name={descends ? "arrow-down" : "arrow-up"} size={14} tone="accent" />}
              </View>
            </Touch>
          );
        })}
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) => ("total" in row ? `district ${row.name}` : row.centerId)}
        getItemType={(row) => ("total" in row ? "district" : "center")}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={STAY_PUT}
      />
    </View>
  );
}

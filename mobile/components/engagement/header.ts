import { isHeadOffice } from "@field/core";
import { useTranslation } from "react-i18next";
import type { FrameProps } from "@/components/ui/ScreenFrame";
import { useUser } from "@/contexts/services";
import { useIsWide } from "@/contexts/theme";
import { inOneLine, useFormat } from "@/locales/format";
import { useWhen } from "@/queries/clock";
import type { Engagement } from "@/queries/engagement";
import { useWords } from "./words";

/** Says what the figures cover, and refreshes them. `within` is the district or center; without one, their age fits too. */
export function useFiguresHeader(
  { choice: { range }, updatedAt, refetch, isFetching }: Engagement<unknown>,
  within?: string,
): Pick<FrameProps, "subtitle" | "action" | "onRefresh"> {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  const when = useWhen();
  const isWide = useIsWide();
  const { role } = useUser();
  // Even inside a center, a tutor's figures are of their own batches.
  const isPartial = role === "tutor" || (within === undefined && !isHeadOffice(role));
  const covers = inOneLine([within, range && format.range(range), isPartial && words.reach(role)]);
  const age = within === undefined && updatedAt && t("common.lastUpdated", { when: when.ago(updatedAt) });
  return {
    subtitle: [covers, age].filter(Boolean).join(isWide ? " · " : "\n"),
    action: { icon: "refresh", label: t("common.refresh"), onPress: refetch, busy: isFetching },
    onRefresh: refetch,
  };
}

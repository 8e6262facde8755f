import { useTranslation } from "react-i18next";
import type { FrameProps } from "@/components/ui/ScreenFrame";
import { useUser } from "@/contexts/services";
import type { Engagement } from "@/queries/engagement";
import { useWords } from "./words";

/** The header that the three screens share: what the figures cover, and the refresh button. */
export function useFrame(
  { choice, refetch, isFetching }: Engagement<unknown>,
  place?: string,
): Pick<FrameProps, "subtitle" | "action" | "onRefresh"> {
  const { t } = useTranslation();
  const words = useWords();
  const { role } = useUser();
  // Even inside a center, a tutor's figures are of their own batches. The place goes last, where a long line is cut.
  const reach = (place === undefined || role === "tutor") && words.reach(role);
  return {
    subtitle: [words.period(choice.range), reach, choice.skillClass?.title, place]
      .filter(Boolean)
      .join(" · "),
    action: { icon: "refresh", label: t("common.refresh"), onPress: refetch, busy: isFetching },
    onRefresh: refetch,
  };
}

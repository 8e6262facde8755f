import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import type { FrameProps } from "@/components/ui/ScreenFrame";
import { useUser } from "@/contexts/services";
import { useIsWide } from "@/contexts/theme";
import { inOneLine } from "@/locales/format";
import type { Engagement } from "@/queries/engagement";
import { Filters } from "./Filters";
import { useWords } from "./words";

/** The most characters that a phone's header takes. Longer names scroll with the page, whole. */
const HEADER_ROOM = { title: 28, names: 32 };

interface Subject {
  /** The title when there is no name, or no room for it. */
  kind: string;
  name?: string;
  /** Where it lies: a center's district, or a batch's center. */
  place?: string;
  /** A batch has one class already. */
  withoutClassFilter?: boolean;
}

/** What the three screens share: a heading that says what the figures cover, the refresh button and the filters. */
export function useFrame(
  { choice, refetch, isFetching }: Engagement<unknown>,
  { kind, name = kind, place, withoutClassFilter }: Subject,
): FrameProps & { filters: ReactElement } {
  const { t } = useTranslation();
  const words = useWords();
  const { role } = useUser();
  const isWide = useIsWide();
  // Even inside a center, a tutor's figures are of their own batches.
  const reach = (place === undefined || role === "tutor") && words.reach(role);
  const covers = inOneLine([words.period(choice.range), reach]);
  const names = inOneLine([choice.skillClass?.title, place]);
  const titleFits = isWide || name.length <= HEADER_ROOM.title;
  const namesFit = isWide || !names || (titleFits && names.length <= HEADER_ROOM.names);
  return {
    title: titleFits ? name : kind,
    subtitle: inOneLine([covers, namesFit && names]),
    uncut: true,
    action: { icon: "refresh", label: t("common.refresh"), onPress: refetch, busy: isFetching },
    onRefresh: refetch,
    filters: (
      <>
        {!(titleFits && namesFit) && (
          <View>
            {!titleFits && (
              <Text variant="heading" weight="bold" role="heading" aria-level={2}>
                {name}
              </Text>
            )}
            {!namesFit && (
              <Text variant="label" tone="accent">
                {names}
              </Text>
            )}
          </View>
        )}
        <Filters choice={withoutClassFilter ? undefined : choice} />
      </>
    ),
  };
}

import { sortCenters, type CenterEngagement } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/app/navigation/params";
import { Icon, Notice, Text, Touch } from "@/components/ui";
import { TINTS } from "@/components/ui/tones";
import { CentersSheet } from "./CentersSheet";
import { useWords } from "./words";

/** As many as fit under the summary on a small phone. */
const MOST_LISTED = 4;

/** Which centers need a call this week, and why. */
export function CallList({ centers }: { centers: CenterEngagement[] }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const flagged = sortCenters(
    centers.filter(({ flags }) => flags.length > 0),
    "attention",
  );
  if (flagged.length === 0) return <Notice tone="good" message={t("engagement.calls.none")} />;
  const title = t("engagement.calls.title", { count: flagged.length });
  return (
    <View testID="engagement-calls" className="rounded-xl bg-card px-4 pb-1 pt-3">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {flagged.slice(0, MOST_LISTED).map((center, at) => (
        <Call key={center.centerId} center={center} divided={at > 0} />
      ))}
      {flagged.length > MOST_LISTED && (
        <Touch onPress={() => setShowsAll(true)} className="justify-center border-t border-line">
          <Text variant="label" tone="accent" weight="semibold">
            {t("engagement.calls.more")}
          </Text>
        </Touch>
      )}
      {showsAll && (
        <CentersSheet
          title={title}
          centers={flagged}
          remarksOf={words.remarks}
          onClose={() => setShowsAll(false)}
        />
      )}
    </View>
  );
}

function Call({ center, divided }: { center: CenterEngagement; divided: boolean }): ReactElement | null {
  const navigation = useNav();
  const [worst] = useWords().remarks(center);
  if (!worst) return null;
  return (
    <Touch
      onPress={() => navigation.navigate("EngagementCenter", { centerId: center.centerId })}
      className={`flex-row items-center gap-3 border-line py-1.5 ${divided ? "border-t" : ""}`}
    >
      <View className={`size-8 items-center justify-center rounded-lg ${TINTS[worst.tone]}`}>
        <Icon name={worst.icon} tone={worst.tone} size={18} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{center.name}</Text>
        <Text variant="caption" tone="muted">
          {worst.text}
        </Text>
      </View>
    </Touch>
  );
}

import { directionOf, type Level, type SheetLine } from "@field/core";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, Touch } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { DirectionTag } from "./Progression";

interface Props {
  line: SheetLine;
  ladder: readonly Level[];
  /** Chosen and not yet saved. */
  chosenId: string | undefined;
  /** A second tap on a level takes the choice back. */
  onChoose: (studentId: string, levelId: string | undefined) => void;
}

/** Memoised, so that a tap draws one line again and not the whole sheet. */
export const AssessmentLine = memo(function AssessmentLine(props: Props): ReactElement {
  const { line, ladder, chosenId, onChoose } = props;
  const { student, label, previous, saved } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const current = ladder.find(({ id }) => id === (chosenId ?? saved?.levelId));
  return (
    <View className="gap-1 rounded-xl bg-card p-1">
      <View className="px-2 py-0.5">
        <Text weight="semibold">{label}</Text>
        {/* Neither part wraps the other down, so a tap moves no line under the thumb. */}
        <View className="min-h-6 flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="w-3/5">
            {previous
              ? t("literacy.assess.last", {
                  level: format.label(previous.level),
                  date: format.date(previous.assessment.assessedAt),
                })
              : t("literacy.types.baseline")}
          </Text>
          <View className="flex-1 flex-row justify-end">
            {previous && current && <DirectionTag direction={directionOf(previous.level, current)} />}
          </View>
        </View>
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {ladder.map((level) => (
          <Touch
            key={level.id}
            role="radio"
            aria-checked={level === current}
            onPress={() => onChoose(student.id, level.id === chosenId ? undefined : level.id)}
            className={`max-w-full grow items-center justify-center rounded-lg border-2 px-0.5 ${level === current ? "bg-accent" : "bg-raised"} ${level.id === previous?.level.id ? "border-accent" : "border-transparent"}`}
          >
            <Text
              variant="caption"
              weight="medium"
              tone={level === current ? "onAccent" : "ink"}
              className="text-center"
            >
              {format.label(level)}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
});

import { MARK_STATUSES, shortId, type MarkStatus, type RosterLine } from "@field/core";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Tag, Text, Touch } from "@/components/ui";

export const MARK_TONES = { present: "good", absent: "low", excused: "watch" } as const;

const ICONS = { present: "checkmark", absent: "close", excused: "remove" } as const;
const CHOSEN = {
  present: { fill: "bg-good", tone: "onAccent" },
  absent: { fill: "bg-low", tone: "onLow" },
  excused: { fill: "bg-watch", tone: "onAccent" },
} as const;
const UNCHOSEN = { fill: "bg-raised", tone: "ink" } as const;

/** Beside the toggles, such a name would break inside a word or run past two lines. */
const TOO_LONG_TO_FIT = /\S{13}|.{25}/;

interface Props extends RosterLine {
  /** Puts the toggles under the name, for a narrow screen or large text. */
  stacked: boolean;
  /** Left out, the line is read-only. */
  onMark?: (studentId: string, status: MarkStatus) => void;
}

/** Memoised, so that a tap draws one line again and not the whole roll. */
export const RollLine = memo(function RollLine(props: Props): ReactElement {
  const { student, status, hasNamesake, stacked, onMark } = props;
  const { t } = useTranslation();
  const below = Boolean(onMark) && (stacked || hasNamesake || TOO_LONG_TO_FIT.test(student.name));
  const telling = hasNamesake
    ? `${student.guardianName} · ${t("skills.batch.id", { id: shortId(student.id) })}`
    : null;
  return (
    <View className={`min-h-14 gap-1 rounded-xl bg-card p-1 ${below ? "" : "flex-row items-center"}`}>
      <View className={`py-0.5 pl-2 ${below ? "" : "flex-1"}`}>
        <Text weight="semibold">{student.name}</Text>
        {telling && (
          <Text variant="caption" tone="muted">
            {telling}
          </Text>
        )}
      </View>
      {onMark ? (
        <View
          role="radiogroup"
          aria-label={telling ? `${student.name}, ${telling}` : student.name}
          className="flex-row gap-1"
        >
          {MARK_STATUSES.map((option) => {
            const chosen = option === status;
            const { fill, tone } = chosen ? CHOSEN[option] : UNCHOSEN;
            return (
              <Touch
                key={option}
                role="radio"
                aria-checked={chosen}
                onPress={() => onMark(student.id, option)}
                className={`items-center justify-center rounded-lg ${fill} ${below ? "flex-1" : "w-[60px]"}`}
              >
                {chosen && <Icon name={ICONS[option]} size={16} tone={tone} />}
                <Text
                  variant="caption"
                  tone={tone}
                  weight={chosen ? "semibold" : "normal"}
                  className="text-center"
                >
                  {t(`common.marks.${option}`)}
                </Text>
              </Touch>
            );
          })}
        </View>
      ) : (
        <View className="pr-2">
          <Tag
            label={status ? t(`common.marks.${status}`) : t("roll.states.unmarked")}
            tone={status ? MARK_TONES[status] : "muted"}
          />
        </View>
      )}
    </View>
  );
});

import { mayChange, type Direction, type Step, type Timeline } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Row, RowGroup, Tag, Text } from "@/components/ui";
import { FILLS } from "@/components/ui/tones";
import { useUser } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useTable } from "@/queries/rows";

export const DIRECTION_TONES = { up: "good", same: "muted", down: "low" } as const;

export function DirectionTag({ direction }: { direction: Direction }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={DIRECTION_TONES[direction]} label={t(`literacy.directions.${direction}`)} />;
}

/** Where a student stands in one subject, and each change of level on the way. */
export function LevelTimeline(props: { timeline: Timeline; children?: ReactNode }): ReactElement {
  const { subject, ladder, steps } = props.timeline;
  const { t } = useTranslation();
  const format = useFormat();
  const current = steps.at(-1)?.level;
  const rung = ladder.findIndex(({ id }) => id === current?.id);
  const changes = steps.filter(({ direction }) => direction !== "same");
  return (
    <Card compact className="gap-3" testID={`timeline-${subject}`}>
      <View>
        <Text variant="label" tone="muted">
          {t(`common.subjects.${subject}`)}
        </Text>
        <Text variant={current ? "name" : "body"}>
          {current ? format.label(current) : t("literacy.notAssessed")}
        </Text>
      </View>
      {current && (
        <View
          accessible
          role="img"
          aria-label={t("literacy.report.rung", { rung: rung + 1, rungs: ladder.length })}
          className="flex-row gap-1"
        >
          {ladder.map(({ id }, at) => (
            <View key={id} className={`h-2 flex-1 rounded-full ${at <= rung ? "bg-accent" : "bg-raised"}`} />
          ))}
        </View>
      )}
      {changes.length > 0 && (
        <View>
          {changes.map((step, at) => (
            <TimelineStep key={step.assessment.id} step={step} last={at === changes.length - 1} />
          ))}
        </View>
      )}
      {props.children}
    </Card>
  );
}

function TimelineStep({ step, last }: { step: Step; last: boolean }): ReactElement {
  const { assessment, level, previous, type, direction } = step;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <View className={`size-3 rounded-full ${FILLS[direction ? DIRECTION_TONES[direction] : "accent"]}`} />
        {!last && <View className="mt-1.5 w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 ${last ? "" : "pb-3"}`}>
        <Text weight="semibold">
          {direction && previous ? `${format.label(previous)} → ${format.label(level)}` : format.label(level)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" tone="muted">
            {format.fullDate(assessment.assessedAt)}
          </Text>
          {direction ? <DirectionTag direction={direction} /> : <Tag label={t(`literacy.types.${type}`)} />}
        </View>
      </View>
    </View>
  );
}

export function AssessmentList(props: {
  steps: readonly Step[];
  /** Offered on those that the user may change. Left out, the list is read-only. */
  onEdit?: (step: Step) => void;
}): ReactElement {
  const { steps, onEdit } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const staff = useTable("users").data;
  return (
    <RowGroup title={t("literacy.report.assessments")}>
      {steps.map((step) => {
        const { assessment, level, type, direction } = step;
        const { id, subject, score, notes, assessedAt, assessorId } = assessment;
        return (
          <Row
            key={id}
            title={`${t(`common.subjects.${subject}`)}: ${format.label(level)}`}
            detail={inOneLine([
              t(`literacy.types.${type}`),
              format.fullDate(assessedAt),
              staff?.find((member) => member.id === assessorId)?.name,
            ])}
            onPress={onEdit && mayChange(user, "assessments", assessment) ? () => onEdit(step) : undefined}
          >
            {score !== null && (
              <Text variant="label" tone="accent">
                {t("literacy.report.score", { score })}
              </Text>
            )}
            {notes ? <Text variant="label">{notes}</Text> : null}
            {direction && <DirectionTag direction={direction} />}
          </Row>
        );
      })}
    </RowGroup>
  );
}

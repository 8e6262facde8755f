import { completionPct, mayWrite, tutorNamesOf } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Button, Card, Notice, Ring, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import type { Enrolled } from "@/queries/batch";
import { useToday } from "@/queries/clock";
import type { NamedBatch } from "@/queries/places";
import { useTable } from "@/queries/rows";
import { BatchFacts } from "./BatchFacts";

export function BatchSummary({
  named,
  enrolled,
}: {
  named: NamedBatch;
  enrolled?: Enrolled[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const { role } = useUser();
  const today = useToday();
  const { batch, place } = named;
  const tutors = useTable("users", { id: batch.tutorIds }).data;
  const having = (completion: string): number =>
    enrolled?.filter(({ enrolment }) => enrolment.completion === completion).length ?? 0;
  const counts = {
    enrolled: enrolled?.length ?? 0,
    completed: having("completed"),
    dropped: having("dropped"),
  };
  const open = counts.enrolled - counts.completed - counts.dropped;
  return (
    <>
      <Card compact className="gap-2">
        <View className="flex-row items-center gap-3">
          {tutors && <BatchFacts batch={batch} tutorNames={tutorNamesOf(batch, tutors)} />}
          {enrolled && (
            <View className="items-center gap-1">
              <Ring percent={completionPct(counts)} label={t("skills.batch.completion")} />
              <Text variant="caption" tone="muted" aria-hidden>
                {t("skills.batch.completion")}
              </Text>
            </View>
          )}
        </View>
        {enrolled && (
          <Text variant="label" tone="muted">
            {t("skills.batch.counts", counts)}
          </Text>
        )}
      </Card>
      {batch.endDate <= today && open > 0 && (
        <Notice tone="watch" message={t("skills.batch.stillOpen", { count: open })}>
          {mayWrite(role, "enrolments") && (
            <Button
              variant="secondary"
              label={t("skills.close.title")}
              onPress={() => navigation.navigate("CloseBatch", { batchId: batch.id })}
            />
          )}
        </Notice>
      )}
      <Button
        icon="checkmark-done"
        label={t(mayWrite(role, "attendance") ? "roll.open" : "roll.title")}
        onPress={() => navigation.navigate("Attendance", place)}
      />
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t("reports.register.title")}
        onPress={() => navigation.navigate("Register", place)}
      />
    </>
  );
}

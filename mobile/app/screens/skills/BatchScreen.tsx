import { mayWrite, shortId } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/navigation/params";
import { RecentLogs } from "@/components/roll/RecentLogs";
import { BatchSummary } from "@/components/skills/BatchSummary";
import { Button, EmptyState, ListScreen, Row, Segmented, Tag, Text, WithRecord } from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useBatch, useEnrolled } from "@/queries/batch";
import type { NamedBatch } from "@/queries/places";

const PARTS = ["students", "sessions"] as const;
const COMPLETION_TONES = {
  enrolled: "muted",
  in_progress: "accent",
  completed: "good",
  dropped: "low",
} as const;

export function BatchScreen({ route }: ScreenProps<"Batch">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("skills.batch.title")} query={useBatch(route.params.batchId)}>
      {(named) => <BatchDetail named={named} />}
    </WithRecord>
  );
}

function BatchDetail({ named }: { named: NamedBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const { role } = useUser();
  const batchId = named.batch.id;
  const enrolled = useEnrolled(batchId);
  const [part, setPart] = useState<(typeof PARTS)[number]>("students");
  const enrols = mayWrite(role, "enrolments");
  const students = part === "students";
  const open = (studentId: string): void =>
    enrols
      ? navigation.navigate("Enrolment", { batchId, studentId })
      : navigation.navigate("StudentReport", { studentId });
  const edit = (): void => navigation.navigate("BatchForm", { batchId });
  return (
    <ListScreen
      dense
      title={named.name}
      subtitle={named.site}
      action={
        mayWrite(role, "batches")
          ? { label: t("skills.batchForm.edit"), icon: "pencil", onPress: edit }
          : undefined
      }
      onRefresh={() => Promise.all([engine.sync(), enrolled.refetch()])}
      summary={<BatchSummary named={named} enrolled={enrolled.data} />}
      header={
        <>
          <Segmented
            label={t("skills.classes.view")}
            options={PARTS.map((value) => ({ value, label: t(`skills.batch.${value}`) }))}
            value={part}
            onChange={setPart}
          />
          {!students && <RecentLogs place={named.place} />}
          {students && enrols && (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t("skills.enrol.title")}
              onPress={() => navigation.navigate("Enrol", { batchId })}
            />
          )}
        </>
      }
      query={students ? enrolled : undefined}
      items={students ? enrolled.data : []}
      keyOf={({ student }) => student.id}
      renderItem={({ student, enrolment: { completion } }) => (
        <Row standalone title={format.studentName(student)} onPress={() => open(student.id)}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Tag tone={COMPLETION_TONES[completion]} label={t(`common.completions.${completion}`)} />
            <Text variant="caption" tone="muted">
              {t("skills.batch.id", { id: shortId(student.id) })}
            </Text>
          </View>
        </Row>
      )}
      empty={
        students && (
          <EmptyState
            icon="people-outline"
            title={t("skills.batch.empty")}
            message={enrols ? t("skills.batch.emptyHelp") : undefined}
          />
        )
      }
    />
  );
}

import { HELD_DAYS, mayWrite, studentsOfBatch } from "@field/core";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/params";
import { Caveats, HeldPeriod, LastUpdated } from "@/components/engagement/Caveats";
import { DayStrip } from "@/components/engagement/DayStrip";
import { RemarksCard } from "@/components/engagement/Remarks";
import { SlippingStudents, StudentRow } from "@/components/engagement/StudentRows";
import { useFrame } from "@/components/engagement/useFrame";
import { Working } from "@/components/engagement/Working";
import { Button, EmptyState, ListScreen, SectionTitle } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useToday } from "@/queries/clock";
import { useBatchRows, useCenterEngagement } from "@/queries/engagement";

export function BatchScreen({ route, navigation }: ScreenProps<"EngagementBatch">): ReactElement {
  const { centerId, batchId } = route.params;
  const { t } = useTranslation();
  const { role } = useUser();
  const today = useToday();
  const figures = useCenterEngagement(centerId);
  const { range } = figures.choice;
  const center = figures.withBatches.data;
  const batch = center?.batches?.find((listed) => listed.batchId === batchId);
  const rows = useBatchRows(batchId, range);
  const lines = useMemo(
    () => (batch && rows.data ? studentsOfBatch(rows.data, batch, range, today) : []),
    [batch, rows.data, range, today],
  );
  const query = { ...figures, refetch: () => Promise.all([figures.refetch(), rows.refetch()]) };
  const frame = useFrame(query, {
    kind: t("engagement.batch.title"),
    name: batch?.title,
    place: figures.data?.name ?? "",
    withoutClassFilter: true,
  });

  return (
    <ListScreen
      {...frame}
      query={batch ? rows : figures.data ? figures.withBatches : figures}
      summary={
        <>
          <Caveats query={query} />
          {center && batch && (
            <>
              <RemarksCard standing={batch} />
              <SlippingStudents lines={lines} />
              <Working standing={batch} range={range} asOf={center.asOf} />
              <DayStrip batch={batch} asOf={center.asOf} />
              <LastUpdated query={query} />
            </>
          )}
        </>
      }
      header={
        batch && (
          <SectionTitle
            title={t("engagement.batch.students")}
            detail={
              rows.partial
                ? t("engagement.batch.fromPhone", { days: HELD_DAYS })
                : t("engagement.batch.lowestFirst")
            }
          />
        )
      }
      items={lines}
      keyOf={({ student }) => student.id}
      renderItem={(line) => <StudentRow line={line} />}
      empty={
        batch ? (
          <EmptyState icon="people-outline" title={t("engagement.batch.noStudents")} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t("engagement.batch.outside")}
            message={t("engagement.batch.outsideHelp")}
          />
        )
      }
      after={<HeldPeriod query={query} />}
      footer={
        mayWrite(role, "attendance") && (
          <Button
            icon="checkmark-done"
            label={t("engagement.batch.mark")}
            onPress={() => navigation.navigate("Attendance", { batchId })}
          />
        )
      }
    />
  );
}

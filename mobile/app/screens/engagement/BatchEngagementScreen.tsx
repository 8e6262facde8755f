import { hasEnded, HELD_DAYS, mayWrite, studentsOfBatch } from "@field/core";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/params";
import { Caveats, LastLoadedPeriod, LastUpdated } from "@/components/engagement/Caveats";
import { Concerns } from "@/components/engagement/Concerns";
import { DayStrip } from "@/components/engagement/DayStrip";
import { FigureDetails } from "@/components/engagement/FigureDetails";
import { Filters } from "@/components/engagement/Filters";
import { useFiguresHeader } from "@/components/engagement/header";
import { SlippingStudents, StudentAttendanceRow } from "@/components/engagement/StudentRows";
import { useOpenStudent } from "@/components/engagement/useOpenStudent";
import { useNameOfBatch } from "@/components/engagement/words";
import { Button, EmptyState, ListScreen, Row, SectionTitle } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useToday } from "@/queries/clock";
import { useBatchRows, useCenterEngagement } from "@/queries/engagement";

export function BatchEngagementScreen({ route, navigation }: ScreenProps<"EngagementBatch">): ReactElement {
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
  const nameOfBatch = useNameOfBatch();
  const openStudent = useOpenStudent();

  function mainAction(): ReactElement | undefined {
    if (batch?.openStatuses && mayWrite(role, "enrolments"))
      return (
        <Button
          icon="ribbon-outline"
          label={t("engagement.batch.close")}
          onPress={() => navigation.navigate("CloseBatch", { batchId })}
        />
      );
    if (figures.data?.archived || !mayWrite(role, "attendance")) return undefined;
    return (
      <Button
        icon="checkmark-done"
        label={t("engagement.batch.mark")}
        onPress={() => navigation.navigate("Attendance", { batchId })}
      />
    );
  }

  return (
    <ListScreen
      title={batch ? nameOfBatch(batch) : t("engagement.batch.title")}
      {...useFiguresHeader(query, figures.data?.name ?? "")}
      toolbar={<Filters withoutClass choice={figures.choice} />}
      query={batch ? rows : figures.data ? figures.withBatches : figures}
      summary={
        <>
          <Caveats query={query} />
          {center && batch && (
            <>
              <Concerns summary={batch} centerId={centerId} />
              <FigureDetails summary={batch} range={range} asOf={center.asOf} />
              <LastUpdated at={query.updatedAt} />
              {!center.archived && (
                <SlippingStudents lines={lines} onOpen={({ id }) => openStudent(batchId, id)} />
              )}
              {batch.days.length > 0 && <DayStrip batch={batch} asOf={center.asOf} />}
              <Row
                standalone
                icon="grid"
                title={t("reports.register.title")}
                onPress={() => navigation.navigate("Register", { batchId })}
              />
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
      renderItem={(line) => (
        <StudentAttendanceRow
          line={line}
          tag={hasEnded(line.completion) ? t(`common.completions.${line.completion}`) : undefined}
          onPress={() => openStudent(batchId, line.student.id)}
        />
      )}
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
      after={<LastLoadedPeriod query={query} />}
      footer={mainAction()}
    />
  );
}

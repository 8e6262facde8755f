import { seesGroupReport, type Group, type GroupReport, type Student } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/navigation/params";
import { SlippingStudents, StudentAttendanceRow } from "@/components/engagement/StudentRows";
import { AttendanceCard } from "@/components/literacy/AttendanceCard";
import { DirectionTag } from "@/components/literacy/Progression";
import {
  BarChart,
  Card,
  EmptyState,
  ListScreen,
  SectionTitle,
  StatusDot,
  Text,
  WithRecord,
} from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useGroupReport } from "@/queries/groups";

export function GroupReportScreen({ route }: ScreenProps<"GroupReport">): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGroupReport(route.params.groupId);
  const data = query.data && (seesGroupReport(user, query.data.group) ? query.data : null);
  return (
    <WithRecord title={t("literacy.report.title")} query={{ ...query, data }}>
      {(report) => <Report report={report} onRefresh={query.refetch} />}
    </WithRecord>
  );
}

function Report({
  report,
  onRefresh,
}: {
  report: GroupReport & { group: Group };
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const open = ({ id }: Student): void => navigation.navigate("StudentReport", { studentId: id });
  return (
    <ListScreen
      dense
      title={t("literacy.report.title")}
      subtitle={`${report.group.name} · ${t(`common.subjects.${report.group.subject}`)}`}
      onRefresh={onRefresh}
      summary={
        <>
          <AttendanceCard title={t("literacy.report.average")} attendance={report.attendance} />
          <TermCard {...report} />
          {report.members.length > 0 && <Distribution {...report} />}
        </>
      }
      header={
        <>
          <SlippingStudents lines={report.members} onOpen={open} />
          <SectionTitle title={t("literacy.students.title")} detail={t("literacy.report.lowestFirst")} />
        </>
      }
      items={report.members}
      keyOf={({ student }) => student.id}
      renderItem={(line) => (
        <StudentAttendanceRow line={line} onPress={() => open(line.student)}>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="label" tone="accent">
              {line.level ? format.label(line.level) : t("literacy.notAssessed")}
            </Text>
            {line.progressed && <DirectionTag direction="up" />}
            {line.regressed && <DirectionTag direction="down" />}
          </View>
        </StudentAttendanceRow>
      )}
      empty={<EmptyState icon="people-outline" title={t("literacy.group.empty")} />}
    />
  );
}

function TermCard({ term, taught, progressed, regressed }: GroupReport): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card compact>
      <Text weight="semibold">{t("literacy.report.term")}</Text>
      <Text variant="name" tone={progressed > 0 ? "good" : "ink"}>
        {t("literacy.report.progressed", { progressed, count: taught })}
      </Text>
      {regressed > 0 && <StatusDot tone="low" label={t("literacy.report.regressed", { count: regressed })} />}
      <Text variant="caption" tone="muted">
        {t("literacy.report.termHelp", { range: format.range(term) })}
      </Text>
    </Card>
  );
}

function Distribution({ distribution, notAssessed }: GroupReport): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t("literacy.report.distribution");
  return (
    <Card compact className="gap-3">
      <View>
        <Text weight="semibold">{title}</Text>
        {notAssessed > 0 && (
          <Text variant="caption" tone="muted">
            {t("literacy.report.notAssessed", { count: notAssessed })}
          </Text>
        )}
      </View>
      <BarChart
        label={title}
        bars={distribution.map(({ level, count }) => ({ label: format.label(level), value: count }))}
      />
    </Card>
  );
}

import { mayMerge, mayWrite, type Step } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { AttendanceCard } from "@/components/literacy/AttendanceCard";
import { AssessmentList, LevelTimeline } from "@/components/literacy/Progression";
import { StudentProfile } from "@/components/literacy/StudentProfile";
import { Button, Notice, Row, RowGroup, Screen, SectionTitle, WithRecord } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useReach } from "@/queries/reach";
import { useStudentRecord, type StudentRecord } from "@/queries/students";

export function StudentReportScreen({ route }: ScreenProps<"StudentReport">): ReactElement {
  const { t } = useTranslation();
  const query = useStudentRecord(route.params.studentId);
  return (
    <WithRecord title={t("literacy.report.title")} query={query}>
      {(record) => <Report record={record} onRefresh={query.refetch} />}
    </WithRecord>
  );
}

function Report({ record, onRefresh }: { record: StudentRecord; onRefresh: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const { role } = useUser();
  const { seesAssessments } = useReach();
  const { student, groups, attendance, timelines, assessments, deletionRequested } = record;
  const studentId = student.id;
  const deleted = student.status === "deleted";
  const edit = (): void => navigation.navigate("StudentForm", { studentId });
  const mayAssess = !deleted && mayWrite(role, "assessments");
  const correct = ({ assessment, type }: Step): void =>
    navigation.navigate("Assessment", { studentId, type, assessmentId: assessment.id });
  return (
    <Screen
      title={t("literacy.report.title")}
      action={
        !deleted && mayWrite(role, "students")
          ? { icon: "pencil", label: t("literacy.form.edit"), onPress: edit }
          : undefined
      }
      onRefresh={onRefresh}
    >
      <StudentProfile {...record} />
      {deleted && <Notice tone="muted" message={t("literacy.student.deletedHelp")} />}
      <AttendanceCard title={t("literacy.report.attendance")} attendance={attendance} />
      {seesAssessments && (
        <>
          <SectionTitle title={t("literacy.report.timeline")} />
          {timelines.map((timeline) => {
            const { subject, steps } = timeline;
            const type = steps.length === 0 ? "baseline" : "level";
            return (
              <LevelTimeline key={subject} timeline={timeline}>
                {mayAssess && (
                  <Button
                    variant="secondary"
                    label={t(`literacy.assessment.record.${type}`)}
                    onPress={() => navigation.navigate("Assessment", { studentId, type, subject })}
                  />
                )}
              </LevelTimeline>
            );
          })}
          <AssessmentList steps={assessments} onEdit={mayAssess ? correct : undefined} />
        </>
      )}
      {!deleted && (
        <>
          <RowGroup title={t("literacy.groups.title")}>
            {groups.map((group) => (
              <Row
                key={group.id}
                title={group.name}
                detail={t(`common.subjects.${group.subject}`)}
                onPress={() => navigation.navigate("Group", { groupId: group.id })}
              />
            ))}
          </RowGroup>
          {mayMerge(role) && (
            <Button
              variant="quiet"
              icon="git-merge-outline"
              label={t("literacy.merge.open")}
              onPress={() => navigation.navigate("MergeStudent", { studentId })}
            />
          )}
          {deletionRequested ? (
            <Notice tone="watch" message={t("literacy.student.deletionRequested")} />
          ) : (
            <Button
              variant="quiet"
              icon="trash-outline"
              label={t("literacy.student.requestDeletion")}
              onPress={() => navigation.navigate("RequestDeletion", { studentId })}
            />
          )}
        </>
      )}
    </Screen>
  );
}

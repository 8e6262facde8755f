import { ageOn, mayWrite, shortId, type Assessment, type Student } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { AttendanceCard } from "@/components/literacy/AttendanceCard";
import { Avatar } from "@/components/literacy/Avatar";
import { Facts } from "@/components/literacy/Facts";
import { AssessmentList, LevelTimeline } from "@/components/literacy/Progression";
import {
  Button,
  Card,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  Tag,
  Text,
  WithRecord,
} from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useReach } from "@/queries/reach";
import { useStudentPhoto, useStudentRecord, type StudentRecord } from "@/queries/students";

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
  const { student, school, cohort, groups, attendance, timelines, assessments, deletionRequested } = record;
  const studentId = student.id;
  const deleted = student.status === "deleted";
  const edit = (): void => navigation.navigate("StudentForm", { studentId });
  const mayAssess = !deleted && mayWrite(role, "assessments");
  const correct = ({ id, type }: Assessment): void =>
    navigation.navigate("Assessment", { studentId, type, assessmentId: id });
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
      <Profile student={student} school={school?.name} cohort={cohort?.name} />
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

function Profile(props: { student: Student; school?: string; cohort?: string }): ReactElement {
  const { student, school, cohort } = props;
  const { dob, gender, grade, guardianName, status } = student;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const photo = useStudentPhoto(student);
  const facts = [
    [t("literacy.student.gender"), t(`common.genders.${gender}`)],
    [t("literacy.student.grade"), String(grade)],
    [t("literacy.student.dob"), dob && format.fullDate(dob)],
    [t("literacy.student.age"), dob && String(ageOn(dob, today))],
    [t("literacy.student.guardian"), guardianName],
    [t("common.school"), school],
    [t("literacy.student.cohort"), cohort],
  ] as const;
  return (
    <Card compact className="gap-3">
      <View className="flex-row items-center gap-4">
        <Avatar uri={photo.data} />
        <View className="flex-1">
          <Text variant="heading" weight="bold" role="heading" aria-level={2}>
            {format.studentName(student)}
          </Text>
          <Text variant="label" tone="accent" selectable>
            {t("literacy.student.id", { id: shortId(student.id) })}
          </Text>
          {status === "dropped" && <Tag tone="watch" label={t("literacy.statuses.dropped")} />}
          {photo.error ? (
            <Text variant="caption" tone="muted">
              {t("literacy.photo.notLoaded")}
            </Text>
          ) : null}
        </View>
      </View>
      <Facts facts={facts} />
    </Card>
  );
}

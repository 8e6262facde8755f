import { ageOn, shortId } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallButton, Card, Tag, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useStudentPhoto, type StudentRecord } from "@/queries/students";
import { Avatar } from "./Avatar";
import { Facts } from "./Facts";

export function StudentProfile(props: Pick<StudentRecord, "student" | "school" | "cohort">): ReactElement {
  const { student, school, cohort } = props;
  const { dob, gender, grade, guardianName, guardianPhone, status } = student;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const photo = useStudentPhoto(student);
  const facts = [
    [t("literacy.student.gender"), t(`common.genders.${gender}`)],
    [t("literacy.student.grade"), String(grade)],
    [t("literacy.student.dob"), dob && format.fullDate(dob)],
    [t("literacy.student.age"), dob && String(ageOn(dob, today))],
    [t("common.school"), school?.name],
    [t("literacy.student.cohort"), cohort?.name],
    [t("literacy.student.guardian"), guardianName],
    [t("literacy.student.guardianPhone"), guardianPhone],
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
      <CallButton labelled name={guardianName} phone={guardianPhone} />
    </Card>
  );
}

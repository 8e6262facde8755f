import { shortId, type Student } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Row, Tag, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";

/** What tells two children of one name apart. */
export function useStudentDetail(): (student: Student) => string {
  const { t } = useTranslation();
  return ({ id, grade }) => t("literacy.student.gradeAndId", { grade, id: shortId(id) });
}

/** Opens the student's report. */
export function StudentRow(props: {
  student: Student;
  subline?: string;
  children?: ReactNode;
}): ReactElement {
  const { student, subline, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const detailOf = useStudentDetail();
  return (
    <Row
      standalone
      title={format.studentName(student)}
      detail={detailOf(student)}
      onPress={() => navigation.navigate("StudentReport", { studentId: student.id })}
    >
      {subline ? (
        <Text variant="label" tone="accent">
          {subline}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-1">
        {student.status === "dropped" && <Tag tone="watch" label={t("literacy.statuses.dropped")} />}
        {children}
      </View>
    </Row>
  );
}

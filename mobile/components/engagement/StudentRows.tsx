import { mayWrite, type StudentEngagement } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/app/navigation/params";
import { Row, RowGroup, Tag, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { toneOfAttendance, useWords } from "./words";

/** Those who may edit go straight to the completion status; others to the student's report. */
function useOpenStudent({
  student,
  enrolment: { batchId, studentId },
}: StudentEngagement): (() => void) | undefined {
  const navigation = useNav();
  const { role } = useUser();
  if (student.status === "deleted") return undefined;
  return mayWrite(role, "enrolments")
    ? () => navigation.navigate("Enrolment", { batchId, studentId })
    : () => navigation.navigate("StudentReport", { studentId });
}

export function StudentRow({ line }: { line: StudentEngagement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWords();
  return (
    <Row
      standalone
      testID="student-row"
      title={format.studentName(line.student)}
      detail={words.marks(line)}
      onPress={useOpenStudent(line)}
      right={
        <Text variant="heading" weight="bold" tone={toneOfAttendance(line.attendancePct)}>
          {format.percent(line.attendancePct)}
        </Text>
      }
    >
      <View className="pt-1">
        {line.slipping ? (
          <Tag tone="low" label={t("engagement.batch.inARow", { count: line.absencesInARow })} />
        ) : (
          <Tag label={t(`common.completions.${line.completion}`)} />
        )}
      </View>
    </Row>
  );
}

/** Apart from the list, where a good record can hide a student who has only now stopped coming. */
export function SlippingStudents({ lines }: { lines: StudentEngagement[] }): ReactElement | null {
  const { t } = useTranslation();
  const slipping = lines.filter((line) => line.slipping).sort((a, b) => b.absencesInARow - a.absencesInARow);
  return (
    <RowGroup title={t("engagement.batch.slipping", { count: slipping.length })}>
      {slipping.map((line) => (
        <SlippingRow key={line.student.id} line={line} />
      ))}
    </RowGroup>
  );
}

function SlippingRow({ line }: { line: StudentEngagement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { student, absencesInARow, lastPresentOn } = line;
  const run = t("engagement.batch.inARow", { count: absencesInARow });
  return (
    <Row testID="slipping-row" title={student.name} onPress={useOpenStudent(line)}>
      <Text variant="caption" tone="low">
        {lastPresentOn
          ? `${run} · ${t("engagement.batch.lastCame", { date: format.date(lastPresentOn) })}`
          : run}
      </Text>
      <Text variant="caption" tone="muted">
        {t("engagement.batch.guardian", { name: student.guardianName })}
      </Text>
    </Row>
  );
}

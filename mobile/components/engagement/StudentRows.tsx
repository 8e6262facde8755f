// Students' attendance in one batch or group.
import { needsItsCounts, type AbsenceRun, type Student, type StudentAttendance } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallButton, Row, RowGroup, Tag, Text, Touch } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { toneOfAttendance, useWords } from "./words";

export function StudentAttendanceRow(props: {
  line: StudentAttendance;
  tag?: string;
  children?: ReactNode;
  onPress?: () => void;
}): ReactElement {
  const { line, tag, children, onPress } = props;
  const format = useFormat();
  const words = useWords();
  return (
    <Row
      standalone
      testID="student-row"
      title={format.studentName(line.student)}
      detail={words.presence(needsItsCounts(line) ? line : { ...line, excused: 0 })}
      onPress={line.student.status === "deleted" ? undefined : onPress}
      right={
        <Text variant="heading" weight="bold" tone={toneOfAttendance(line.attendancePct)}>
          {format.percent(line.attendancePct)}
        </Text>
      }
    >
      {tag ? (
        <View className="pt-1">
          <Tag label={tag} />
        </View>
      ) : null}
      {children}
    </Row>
  );
}

/** How long a student has been away, and whom to ask. */
export function AbsenceLines(props: {
  run: Omit<AbsenceRun, "slipping">;
  guardianName: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { absencesInARow, lastPresentOn } = props.run;
  return (
    <>
      <Text variant="caption" tone="low" weight="medium">
        {inOneLine([
          t("engagement.slipping.inARow", { count: absencesInARow }),
          lastPresentOn && t("engagement.slipping.lastCame", { date: format.date(lastPresentOn) }),
        ])}
      </Text>
      <Text variant="caption" tone="muted">
        {t("engagement.slipping.guardian", { name: props.guardianName })}
      </Text>
    </>
  );
}

/** Apart from the list, where a good record can hide a student who has only now stopped coming. */
export function SlippingStudents(props: {
  lines: StudentAttendance[];
  onOpen: (student: Student) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const slipping = props.lines
    .filter((line) => line.slipping)
    .sort((a, b) => b.absencesInARow - a.absencesInARow);
  return (
    <RowGroup title={t("engagement.slipping.count", { count: slipping.length, total: slipping.length })}>
      {slipping.map(({ student, ...run }) => (
        <View key={student.id} testID="slipping-row" className="flex-row items-center gap-2 pr-2.5">
          <Touch onPress={() => props.onOpen(student)} className="flex-1 py-3 pl-4">
            <Text weight="semibold">{student.name}</Text>
            <AbsenceLines run={run} guardianName={student.guardianName} />
          </Touch>
          <CallButton name={student.guardianName} phone={student.guardianPhone} />
        </View>
      ))}
    </RowGroup>
  );
}

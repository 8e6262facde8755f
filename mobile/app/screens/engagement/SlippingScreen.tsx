import { THRESHOLDS, type FollowUp, type SlippingStudent } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/navigation/params";
import { FollowUpSheet } from "@/components/engagement/FollowUpSheet";
import { SlippingCard } from "@/components/engagement/SlippingCard";
import { EmptyState, ListScreen, Notice, SectionTitle } from "@/components/ui";
import { inOneLine } from "@/locales/format";
import { useBatchNames } from "@/queries/batchNames";
import { useTable } from "@/queries/rows";
import { useSlipping } from "@/queries/slipping";

export function SlippingScreen({ route }: ScreenProps<"Slipping">): ReactElement {
  const { centerId, classId } = route.params ?? {};
  const { t } = useTranslation();
  const query = useSlipping({ centerId, classId });
  const students = query.data ?? [];
  const batchNames = useBatchNames();
  const centerNames = new Map(useTable("centers").data?.map(({ id, name }) => [id, name]));
  const className = useTable("skillClasses").data?.find(({ id }) => id === classId)?.title;
  const [open, setOpen] = useState<{ student: SlippingStudent; stored?: FollowUp } | null>(null);
  const waiting = students.filter(({ followUp }) => !followUp).length;

  function headingAt(index: number): string | false {
    if (index === waiting)
      return inOneLine([t("engagement.slipping.followedUp"), `${students.length - waiting}`]);
    return index === 0 && inOneLine([t("engagement.slipping.waiting"), `${waiting}`]);
  }

  function renderStudent(student: SlippingStudent, index: number): ReactElement {
    const heading = headingAt(index);
    return (
      <View className="gap-2">
        {heading && <SectionTitle title={heading} />}
        <SlippingCard
          student={student}
          subline={inOneLine([
            batchNames?.get(student.batchId),
            !centerId && centerNames.get(student.centerId),
          ])}
          onFollowUp={(stored) => setOpen({ student, stored })}
        />
      </View>
    );
  }

  return (
    <>
      <ListScreen
        title={t("engagement.slipping.title")}
        subtitle={
          inOneLine([centerId && centerNames.get(centerId), className]) ||
          t("engagement.slipping.rule", THRESHOLDS)
        }
        onRefresh={query.refetch}
        query={query}
        header={
          query.data &&
          Boolean(query.error) && <Notice tone="watch" icon="time" message={t("engagement.notRefreshed")} />
        }
        items={students}
        keyOf={({ batchId, studentId }) => `${batchId} ${studentId}`}
        renderItem={renderStudent}
        empty={
          <EmptyState
            icon="happy-outline"
            tone="good"
            title={t("engagement.slipping.none")}
            message={t("engagement.slipping.noneHelp", THRESHOLDS)}
          />
        }
      />
      {open && <FollowUpSheet {...open} onClose={() => setOpen(null)} />}
    </>
  );
}

import { shortId } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { StudentProfile } from "@/components/literacy/StudentProfile";
import { confirm } from "@/stores/confirm";
import { StudentSearchPicker } from "@/components/settings/StudentPicker";
import { Button, Notice, QueryState, Screen, SectionTitle, WithRecord } from "@/components/ui";
import { errorText } from "@/locales/errors";
import { useMergeStudents, useStudentRecord, type StudentRecord } from "@/queries/students";

export function MergeStudentScreen({ route }: ScreenProps<"MergeStudent">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("literacy.merge.title")} query={useStudentRecord(route.params.studentId)}>
      {(kept) => <MergeSteps kept={kept} />}
    </WithRecord>
  );
}

function MergeSteps({ kept }: { kept: StudentRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const mergeStudents = useMergeStudents();
  const [otherId, setOtherId] = useState<string | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const { id: keptId, name } = kept.student;

  async function merge(id: string): Promise<void> {
    const sure = await confirm({
      title: t("literacy.merge.question"),
      message: t("literacy.merge.questionHelp", { name, kept: shortId(keptId), other: shortId(id) }),
      confirmLabel: t("literacy.merge.confirm"),
      destructive: true,
    });
    if (!sure) return;
    setFailure(null);
    await mergeStudents(id, keptId).then(() => navigation.goBack(), setFailure);
  }

  return (
    <Screen
      title={t("literacy.merge.title")}
      footer={
        otherId && (
          <>
            {failure !== null && <Notice tone="low" message={errorText(failure)} />}
            <Button variant="danger" label={t("literacy.merge.action")} onPress={() => merge(otherId)} />
          </>
        )
      }
    >
      <NeedsConnection message={t("literacy.merge.needsConnection")} />
      {otherId ? (
        <>
          <Notice tone="watch" message={t("literacy.merge.outcome")} />
          <SectionTitle
            title={t("literacy.merge.erased")}
            right={
              <Button variant="quiet" label={t("literacy.merge.change")} onPress={() => setOtherId(null)} />
            }
          />
          <OtherProfile studentId={otherId} />
          <SectionTitle title={t("literacy.merge.kept")} />
          <StudentProfile {...kept} />
        </>
      ) : (
        <>
          <SectionTitle
            title={t("literacy.merge.find")}
            detail={t("literacy.merge.findHelp", { name, id: shortId(keptId) })}
          />
          <StudentSearchPicker firstText={name} exceptId={keptId} onPick={setOtherId} />
        </>
      )}
    </Screen>
  );
}

function OtherProfile({ studentId }: { studentId: string }): ReactElement {
  const query = useStudentRecord(studentId);
  return <QueryState query={query}>{(record) => record && <StudentProfile {...record} />}</QueryState>;
}

import { closedOn, type Student } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { Button, QueryState, SectionTitle, Text } from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useGroupSummaries, useJoinGroup, type GroupDetail } from "@/queries/groups";
import { useSave } from "@/queries/save";

/** Moves a member to another group of the subject, or takes them out. */
export function MemberSheet(props: {
  student: Student;
  from: GroupDetail;
  onClose: () => void;
}): ReactElement {
  const { student, from, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const save = useSave();
  const join = useJoinGroup();
  const query = useGroupSummaries(from.group.schoolId, true);
  const others = query.data?.filter(
    ({ group }) => group.subject === from.group.subject && !group.archived && group.id !== from.group.id,
  );

  async function remove(): Promise<void> {
    const own = from.memberships.filter(({ studentId }) => studentId === student.id);
    await save(
      closedOn(engine.today(), own).map((row) => ({ table: "groupMembers", row })),
      t("literacy.group.removed"),
    );
    onClose();
  }

  return (
    <Sheet
      visible
      title={student.name}
      onClose={onClose}
      footer={<Button variant="danger" label={t("literacy.group.remove")} onPress={remove} />}
    >
      <SectionTitle title={t("literacy.group.moveTo")} detail={t("literacy.group.marksStay")} />
      <QueryState query={{ ...query, data: others }}>
        {(groups) =>
          groups.length === 0 ? (
            <Text tone="muted">{t("literacy.group.noOthers")}</Text>
          ) : (
            groups.map(({ group, level }) => (
              <Button
                key={group.id}
                variant="secondary"
                label={level ? `${group.name} · ${format.label(level)}` : group.name}
                onPress={() => join(group, [student.id]).then(onClose)}
              />
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}

import { closedOn, distinctLabels, type GroupMember, type Student } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { Button, DateInput, Field, QueryState, SectionTitle, Text } from "@/components/ui";
import { inOneLine, useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { leavingChanges, useGroupSummaries, useJoinGroup, type GroupDetail } from "@/queries/groups";
import { useSave } from "@/queries/save";

/** Moves a member to another group of the subject, takes them out, or corrects the day that they joined. */
export function MemberSheet(props: {
  student: Student;
  from: GroupDetail;
  onClose: () => void;
}): ReactElement {
  const { student, from, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const save = useSave();
  const join = useJoinGroup();
  const query = useGroupSummaries(from.group.schoolId, true);
  const others = query.data?.filter(
    ({ group }) => group.subject === from.group.subject && !group.archived && group.id !== from.group.id,
  );
  const labels = distinctLabels(
    (others ?? []).map((summary) => ({ ...summary, id: summary.group.id })),
    ({ group, level, tutor }) => [inOneLine([group.name, level && format.label(level)]), tutor?.name],
  );
  const open = from.memberships.filter(({ studentId, leftAt }) => studentId === student.id && !leftAt);

  async function remove(): Promise<void> {
    await save(leavingChanges(closedOn(today, open)), t("literacy.group.removed"));
    onClose();
  }

  return (
    <Sheet
      visible
      title={student.name}
      onClose={onClose}
      footer={<Button variant="danger" label={t("literacy.group.remove")} onPress={remove} />}
    >
      {open[0] && <JoiningDate membership={open[0]} onSaved={onClose} />}
      <SectionTitle title={t("literacy.group.moveTo")} detail={t("literacy.group.marksStay")} />
      <QueryState query={{ ...query, data: others }}>
        {(groups) =>
          groups.length === 0 ? (
            <Text tone="muted">{t("literacy.group.noOthers")}</Text>
          ) : (
            groups.map(({ group }) => (
              <Button
                key={group.id}
                variant="secondary"
                label={labels.get(group.id) ?? group.name}
                onPress={() => join(group, [student.id]).then(onClose)}
              />
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}

function JoiningDate(props: { membership: GroupMember; onSaved: () => void }): ReactElement {
  const { id, joinedAt } = props.membership;
  const { t } = useTranslation();
  const save = useSave();
  const [day, setDay] = useState(joinedAt);
  const label = t("literacy.group.joinedOn");
  return (
    <Field label={label}>
      <DateInput label={label} value={day} max={useToday()} onChange={setDay} />
      {day !== joinedAt && (
        <Button
          label={t("common.save")}
          onPress={() => save([{ table: "groupMembers", edit: { id, joinedAt: day } }]).then(props.onSaved)}
        />
      )}
    </Field>
  );
}

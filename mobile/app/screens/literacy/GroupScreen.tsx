import { mayWrite, seesGroupReport, type Student } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/navigation/params";
import { Facts } from "@/components/literacy/Facts";
import { MemberSheet } from "@/components/literacy/MemberSheet";
import { StudentRow } from "@/components/literacy/StudentRow";
import { RecentLogs } from "@/components/roll/RecentLogs";
import { Button, Card, EmptyState, ListScreen, Notice, Segmented, WithRecord } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useGroupDetail, type GroupDetail } from "@/queries/groups";
import { useReach } from "@/queries/reach";

const VIEWS = ["students", "sessions"] as const;

export function GroupScreen({ route }: ScreenProps<"Group">): ReactElement {
  const { t } = useTranslation();
  const query = useGroupDetail(route.params.groupId);
  return (
    <WithRecord title={t("literacy.group.one")} query={query}>
      {(detail) => <Members detail={detail} onRefresh={query.refetch} />}
    </WithRecord>
  );
}

function Members({ detail, onRefresh }: { detail: GroupDetail; onRefresh: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const format = useFormat();
  const { role } = useUser();
  const { seesAssessments } = useReach();
  const [view, setView] = useState<(typeof VIEWS)[number]>("students");
  const [moving, setMoving] = useState<Student | null>(null);
  const { group, school, members } = detail;
  const groupId = group.id;
  const regroups = mayWrite(role, "groupMembers") && !group.archived;
  const edit = (): void => navigation.navigate("GroupForm", { groupId });
  const add = (suggested: boolean) => (): void => navigation.navigate("GroupAdd", { groupId, suggested });
  return (
    <>
      <ListScreen
        dense
        title={group.name}
        subtitle={school?.name}
        action={
          mayWrite(role, "groups")
            ? { icon: "pencil", label: t("literacy.groupForm.edit"), onPress: edit }
            : undefined
        }
        onRefresh={onRefresh}
        summary={<Summary {...detail} />}
        header={
          <>
            <Segmented
              label={group.name}
              options={VIEWS.map((value) => ({ value, label: t(`literacy.group.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {view === "students" && regroups && (
              <View className="flex-row gap-2">
                <Button
                  variant="secondary"
                  className="grow"
                  label={t("literacy.add.title")}
                  onPress={add(false)}
                />
                <Button
                  variant="secondary"
                  className="grow"
                  label={t("literacy.add.suggest")}
                  onPress={add(true)}
                />
              </View>
            )}
          </>
        }
        items={view === "students" ? members : []}
        keyOf={({ student }) => student.id}
        renderItem={({ student, level }) => (
          <View className="flex-row items-center rounded-xl bg-card">
            <View className="flex-1">
              <StudentRow
                student={student}
                subline={
                  level ? format.label(level) : seesAssessments ? t("literacy.notAssessed") : undefined
                }
              />
            </View>
            {regroups && (
              <Button
                iconOnly
                variant="secondary"
                icon="swap-horizontal"
                className="mr-3"
                label={t("literacy.group.moveOrRemove", { name: student.name })}
                onPress={() => setMoving(student)}
              />
            )}
          </View>
        )}
        empty={
          view === "sessions" ? (
            <RecentLogs place={{ groupId }} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("literacy.group.empty")}
              message={
                group.archived
                  ? undefined
                  : t(regroups ? "literacy.group.emptyHelp" : "literacy.group.emptyWaiting")
              }
            />
          )
        }
      />
      {moving && <MemberSheet student={moving} from={detail} onClose={() => setMoving(null)} />}
    </>
  );
}

function Summary({ group, level, members, tutor, volunteers }: GroupDetail): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const user = useUser();
  const groupId = group.id;
  return (
    <>
      {group.archived && <Notice tone="muted" message={t("literacy.group.archived")} />}
      <Card compact>
        <Facts
          facts={[
            [t("literacy.subject"), t(`common.subjects.${group.subject}`)],
            [t("literacy.level"), level && format.label(level)],
            [t("literacy.students.title"), format.count(members.length)],
            [t("common.roles.tutor"), tutor?.name ?? t("literacy.group.noTutor")],
            [t("literacy.group.volunteers"), volunteers.map(({ name }) => name).join(", ")],
          ]}
        />
      </Card>
      <Button
        icon="checkmark-done"
        label={t(mayWrite(user.role, "attendance") ? "roll.open" : "roll.title")}
        onPress={() => navigation.navigate("Attendance", { groupId })}
      />
      {mayWrite(user.role, "assessments") && members.length > 0 && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t("literacy.assess.title")}
          onPress={() => navigation.navigate("AssessGroup", { groupId })}
        />
      )}
      {seesGroupReport(user, group) && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            label={t("literacy.report.title")}
            onPress={() => navigation.navigate("GroupReport", { groupId })}
          />
          <Button
            variant="secondary"
            className="grow"
            label={t("reports.register.title")}
            onPress={() => navigation.navigate("Register", { groupId })}
          />
        </View>
      )}
    </>
  );
}

import { mayChange, mayWrite, type FollowUp, type SlippingStudent } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Button, CallButton, Card, Icon, Text, Touch } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { inOneLine, useFormat } from "@/locales/format";
import { useTable } from "@/queries/rows";
import { OUTCOME_ICONS } from "./FollowUpSheet";
import { AbsenceLines } from "./StudentRows";
import { useOpenStudent } from "./useOpenStudent";

interface Props {
  student: SlippingStudent;
  /** The batch, and its center. */
  subline: string;
  /** With the follow-up to correct, or none for a new one. */
  onFollowUp: (stored?: FollowUp) => void;
}

export function SlippingCard({ student, subline, onFollowUp }: Props): ReactElement {
  const { studentId, batchId, name, guardianName, guardianPhone, followUp } = student;
  const { t } = useTranslation();
  const navigation = useNav();
  const user = useUser();
  const openStudent = useOpenStudent();
  const mayRecord = mayWrite(user.role, "followUps");
  return (
    <Card compact testID="slipping-card" className="gap-3">
      <View className="flex-row items-center gap-2">
        <Touch onPress={() => openStudent(batchId, studentId)} className="flex-1">
          <Text variant="heading" weight="bold">
            {name}
          </Text>
          <Text variant="label" tone="accent">
            {subline}
          </Text>
          <AbsenceLines
            run={student}
            guardianName={inOneLine([guardianName, !guardianPhone && t("engagement.slipping.noNumber")])}
          />
        </Touch>
        {!mayRecord && <CallButton name={guardianName} phone={guardianPhone} />}
      </View>
      {followUp && (
        <LatestFollowUp
          followUp={followUp}
          edit={
            mayChange(user, "followUps", followUp) && {
              label: t("engagement.followUp.editFor", { name }),
              onPress: () => onFollowUp(followUp),
            }
          }
        />
      )}
      {mayRecord && (
        <View className="flex-row flex-wrap gap-2">
          <CallButton labelled name={guardianName} phone={guardianPhone} className="grow" />
          {!guardianPhone && (
            <Button
              variant="secondary"
              label={t("engagement.slipping.addNumber")}
              onPress={() => navigation.navigate("StudentForm", { studentId })}
              className="grow"
            />
          )}

          <Button
            variant="secondary"
            label={t("engagement.followUp.add")}
            spokenLabel={t("engagement.followUp.addFor", { name })}
            onPress={() => onFollowUp()}
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}

function LatestFollowUp(props: {
  followUp: FollowUp;
  edit: false | { label: string; onPress: () => void };
}): ReactElement {
  const {
    followUp: { outcome, date, note, recordedBy },
    edit,
  } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const author = useTable("users", { id: recordedBy }).data?.[0]?.name;
  const tone = outcome === "not_reached" ? "watch" : "good";
  return (
    <View testID="follow-up" className="flex-row items-center gap-3 border-t border-line pt-3">
      <Icon name={OUTCOME_ICONS[outcome]} tone={tone} size={20} />
      <View className="flex-1">
        <Text variant="label" tone={tone} weight="semibold">
          {t(`engagement.followUp.outcomes.${outcome}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {inOneLine([format.date(date), author])}
        </Text>
        {note ? <Text variant="label">{note}</Text> : null}
      </View>
      {edit && <Button iconOnly variant="quiet" icon="pencil" {...edit} />}
    </View>
  );
}

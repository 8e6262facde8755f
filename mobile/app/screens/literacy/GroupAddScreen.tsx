import { isSuggestedFor, matchesSearch, type Candidate, type Group } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import { useStudentDetail } from "@/components/literacy/StudentRow";
import {
  Button,
  CheckRow,
  EmptyState,
  ListScreen,
  SearchBox,
  Segmented,
  Text,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useCandidates, useJoinGroup } from "@/queries/groups";

const VIEWS = ["suggested", "all"] as const;

export function GroupAddScreen({ route: { params } }: ScreenProps<"GroupAdd">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("literacy.add.title")} query={useCandidates(params.groupId)}>
      {(rows) => <Picker {...rows} suggested={params.suggested} />}
    </WithRecord>
  );
}

function Picker(props: { group: Group; candidates: Candidate[]; suggested: boolean }): ReactElement {
  const { group, candidates } = props;
  const { t } = useTranslation();
  const navigation = useNav();
  const join = useJoinGroup();
  const [view, setView] = useState<(typeof VIEWS)[number]>(props.suggested ? "suggested" : "all");
  const [text, setText] = useState("");
  const [ticked, setTicked] = useState<string[]>([]);
  const withoutAsking = useLeaveGuard(ticked.length > 0);
  const shown = candidates.filter((candidate) =>
    view === "suggested" ? isSuggestedFor(group, candidate) : matchesSearch(candidate.student, text),
  );
  // A sync may have taken a ticked student off the list.
  const chosen = candidates.map(({ student }) => student.id).filter((id) => ticked.includes(id));
  const toggle = (id: string): void =>
    setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const add = async (): Promise<void> => {
    await join(group, chosen);
    navigation.goBack();
  };
  const nothing = view === "all" && text.trim() ? "searched" : view;

  return (
    <ListScreen
      dense
      title={t("literacy.add.title")}
      subtitle={group.name}
      header={
        <>
          <Segmented
            label={t("literacy.add.title")}
            options={VIEWS.map((value) => ({ value, label: t(`literacy.add.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === "all" && (
            <SearchBox label={t("literacy.students.search")} value={text} onChange={setText} />
          )}
          {view === "suggested" && shown.length > 0 && (
            <View className="flex-row items-center gap-2">
              <Text variant="label" tone="muted" className="flex-1">
                {t("literacy.add.suggestedHelp")}
              </Text>
              <Button
                variant="quiet"
                label={t("literacy.add.selectAll")}
                onPress={() => setTicked((ids) => [...ids, ...shown.map(({ student }) => student.id)])}
              />
            </View>
          )}
        </>
      }
      items={shown}
      keyOf={({ student }) => student.id}
      renderItem={(candidate) => (
        <CandidateRow
          {...candidate}
          checked={ticked.includes(candidate.student.id)}
          onPress={() => toggle(candidate.student.id)}
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("literacy.add.empty")}
          message={t(`literacy.add.emptyHelp.${nothing}`)}
        />
      }
      footer={
        <Button
          label={
            chosen.length > 0 ? t("literacy.add.save", { count: chosen.length }) : t("literacy.add.choose")
          }
          variant={chosen.length > 0 ? "primary" : "secondary"}
          disabled={chosen.length === 0}
          onPress={() => withoutAsking(add)}
        />
      }
    />
  );
}

function CandidateRow(props: Candidate & { checked: boolean; onPress: () => void }): ReactElement {
  const { student, level, group, checked, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const detailOf = useStudentDetail();
  return (
    <CheckRow title={student.name} detail={detailOf(student)} checked={checked} onPress={onPress}>
      <Text variant="label" tone="accent">
        {level ? format.label(level) : t("literacy.notAssessed")}
      </Text>
      {group && (
        <Text variant="label" tone="watch">
          {t(checked ? "literacy.add.willMove" : "literacy.add.inGroup", { group: group.name })}
        </Text>
      )}
    </CheckRow>
  );
}

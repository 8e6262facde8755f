import {
  isDueToMoveTo,
  isSuggestedFor,
  studentFinder,
  type Candidate,
  type Day,
  type Group,
} from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav, type ScreenProps } from "@/navigation/params";
import { useStudentDetail } from "@/components/literacy/StudentRow";
import {
  Button,
  CheckRow,
  DateInput,
  EmptyState,
  Field,
  ListScreen,
  SearchBox,
  Segmented,
  Text,
  useDraft,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useCandidates, useJoinGroup } from "@/queries/groups";

const VIEWS = ["suggested", "all"] as const;
const SUGGESTIONS = { ungrouped: isSuggestedFor, elsewhere: isDueToMoveTo };

/** `opens` is set on the first of each kind of suggestion. */
type Line = Candidate & { opens?: { kind: keyof typeof SUGGESTIONS; studentIds: string[] } };

function suggestionsFor(group: Group, candidates: readonly Candidate[]): Line[] {
  return (["ungrouped", "elsewhere"] as const).flatMap((kind) => {
    const fitting = candidates.filter((candidate) => SUGGESTIONS[kind](group, candidate));
    const opens = { kind, studentIds: fitting.map(({ student }) => student.id) };
    return fitting.map((candidate, at) => (at === 0 ? { ...candidate, opens } : candidate));
  });
}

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
  const [ticked, setTicked] = useDraft<string[]>("ticked", []);
  const today = useToday();
  const [joinedOn, setJoinedOn] = useDraft<Day | null>("joinedOn", null);
  const withoutAsking = useLeaveGuard(ticked.length > 0);
  const find = useMemo(
    () =>
      studentFinder(
        candidates.map((candidate) => ({
          ...candidate,
          id: candidate.student.id,
          name: candidate.student.name,
        })),
      ),
    [candidates],
  );
  const shown: Line[] = view === "suggested" ? suggestionsFor(group, candidates) : find(text);
  // A sync may have taken a ticked student off the list.
  const chosen = candidates.map(({ student }) => student.id).filter((id) => ticked.includes(id));
  const toggle = (id: string): void =>
    setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const add = async (): Promise<void> => {
    await join(group, chosen, joinedOn ?? today);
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
          <Field label={t("literacy.group.joinedOn")}>
            <DateInput
              label={t("literacy.group.joinedOn")}
              value={joinedOn ?? today}
              max={today}
              onChange={setJoinedOn}
            />
          </Field>
          {view === "all" && (
            <SearchBox label={t("literacy.students.search")} value={text} onChange={setText} />
          )}
        </>
      }
      items={shown}
      keyOf={({ student }) => student.id}
      renderItem={({ opens, student, level, group: current }) => (
        <View className="gap-1.5">
          {opens && (
            <View className="flex-row items-center gap-2">
              <Text variant="label" tone="muted" className="flex-1">
                {t(`literacy.add.kinds.${opens.kind}`)}
              </Text>
              <Button
                variant="quiet"
                label={t("literacy.add.selectAll")}
                onPress={() => setTicked((ids) => [...new Set([...ids, ...opens.studentIds])])}
              />
            </View>
          )}
          <CandidateRow
            student={student}
            level={level}
            group={current}
            checked={ticked.includes(student.id)}
            onPress={() => toggle(student.id)}
          />
        </View>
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

import { joiningDay, shortId, type Day } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import {
  Button,
  CheckRow,
  DateInput,
  EmptyState,
  Field,
  ListScreen,
  SearchBox,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useBatch, type NamedBatch } from "@/queries/batch";
import { useToday } from "@/queries/clock";
import { useTable } from "@/queries/rows";
import { useSave } from "@/queries/save";
import { useStudentSearch } from "@/queries/studentSearch";

export function EnrolScreen({ route }: ScreenProps<"Enrol">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("skills.enrol.title")} query={useBatch(route.params.batchId)}>
      {(named) => <StudentPicker named={named} />}
    </WithRecord>
  );
}

function StudentPicker({ named: { batch, name, site } }: { named: NamedBatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const today = useToday();
  const save = useSave();
  const batchId = batch.id;
  const [search, setSearch] = useState("");
  const [ticked, setTicked] = useState<string[]>([]);
  const [date, setDate] = useState<Day>();
  const enrolledOn = date ?? joiningDay(batch, today);
  const found = useStudentSearch(search);
  const enrolments = useTable("enrolments", { batchId }).data;
  const inBatch = new Set(enrolments?.map(({ studentId }) => studentId));
  // Someone else may enrol a ticked student meanwhile, and saving again would reset their status.
  const chosen = ticked.filter((id) => !inBatch.has(id));
  const withoutAsking = useLeaveGuard(chosen.length > 0);
  // A search also finds those who are in the batch, so that nobody is registered a second time.
  const items =
    enrolments &&
    found.data?.filter(({ id, status }) => status !== "deleted" && (search.trim() || !inBatch.has(id)));

  const enrol = (): Promise<void> =>
    withoutAsking(async () => {
      await save(
        chosen.map((studentId) => ({
          table: "enrolments",
          row: { batchId, studentId, completion: "enrolled", enrolledOn },
        })),
        t("skills.enrol.saved", { count: chosen.length }),
      );
      navigation.goBack();
      setTicked([]);
    });

  return (
    <ListScreen
      dense
      title={t("skills.enrol.title")}
      subtitle={`${name} · ${site}`}
      header={
        <>
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t("skills.enrol.register")}
            onPress={() => navigation.navigate("StudentForm", { batchId })}
          />
          <Field label={t("skills.enrolment.enrolledOn")} hint={t("skills.enrolment.enrolledOnHint")}>
            <DateInput label={t("skills.enrolment.enrolledOn")} value={enrolledOn} onChange={setDate} />
          </Field>
          <SearchBox label={t("skills.enrol.search")} value={search} onChange={setSearch} />
        </>
      }
      query={{ ...found, data: items }}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(student) => (
        <CheckRow
          title={student.name}
          detail={
            inBatch.has(student.id)
              ? t("skills.enrol.already")
              : t("skills.enrol.detail", {
                  grade: student.grade,
                  guardian: student.guardianName,
                  id: shortId(student.id),
                })
          }
          checked={inBatch.has(student.id) || chosen.includes(student.id)}
          disabled={inBatch.has(student.id)}
          onPress={() =>
            setTicked((ids) =>
              ids.includes(student.id) ? ids.filter((id) => id !== student.id) : [...ids, student.id],
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="search"
          title={t(search.trim() ? "common.noMatches" : "skills.enrol.none")}
          message={t("skills.enrol.noneHelp")}
        />
      }
      footer={
        <Button
          label={
            chosen.length > 0 ? t("skills.enrol.save", { count: chosen.length }) : t("skills.enrol.choose")
          }
          variant={chosen.length > 0 ? "primary" : "secondary"}
          disabled={chosen.length === 0}
          onPress={enrol}
        />
      }
    />
  );
}

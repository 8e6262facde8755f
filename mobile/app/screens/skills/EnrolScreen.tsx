import { joiningDay, shortId, type Day, type Student } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import {
  Button,
  CheckRow,
  DateInput,
  EmptyState,
  Field,
  ListScreen,
  LoadingState,
  Row,
  SearchBox,
  useDraft,
  useLeaveGuard,
  WithRecord,
} from "@/components/ui";
import { useBatch } from "@/queries/batch";
import { useCenterSearch } from "@/queries/centerSearch";
import { useToday } from "@/queries/clock";
import type { NamedBatch } from "@/queries/places";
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
  const [ticked, setTicked] = useDraft<string[]>("ticked", []);
  const [date, setDate] = useDraft<Day | null>("date", null);
  const enrolledOn = date ?? joiningDay(batch, today);
  const found = useStudentSearch(search);
  const atCenter = useCenterSearch(search);
  const enrolments = useTable("enrolments", { batchId }).data;
  const inBatch = new Map(enrolments?.map(({ studentId, completion }) => [studentId, completion]));
  // Someone else may enrol a ticked student meanwhile.
  const chosen = ticked.filter((id) => !inBatch.has(id));
  const withoutAsking = useLeaveGuard(chosen.length > 0);
  const onPhone = new Set(found.data?.map(({ id }) => id));
  // A search also finds those who are in the batch, so that nobody is registered a second time.
  const isListed = ({ id, status }: Student): boolean =>
    status !== "deleted" && (search.trim() !== "" || !inBatch.has(id) || inBatch.get(id) === "dropped");
  const items =
    enrolments &&
    found.data &&
    [...found.data, ...atCenter.students.filter(({ id }) => !onPhone.has(id))].filter(isListed);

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
            onPress={() => navigation.navigate("StudentForm", { batchId, enrolledOn })}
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
      renderItem={(student) =>
        inBatch.get(student.id) === "dropped" ? (
          <Row
            standalone
            title={student.name}
            detail={t("skills.enrol.offerReturn")}
            onPress={() => navigation.navigate("Enrolment", { batchId, studentId: student.id })}
          />
        ) : (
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
        )
      }
      empty={
        atCenter.searching ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="search"
            title={t(search.trim() ? "common.noMatches" : "skills.enrol.none")}
            message={t(atCenter.failed ? "skills.enrol.offlineHelp" : "skills.enrol.noneHelp")}
          />
        )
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

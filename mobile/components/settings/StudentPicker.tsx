import { shortId, type Student } from "@field/core";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryState, Row, RowGroup, SearchBox, Text } from "@/components/ui";
import { inOneLine } from "@/locales/format";
import { useRows, useTable } from "@/queries/rows";
import { SERVER_SEARCH_FROM, useStudentSearch } from "@/queries/studentSearch";

const SHOWN = 8;

/** Finds one student whom the user can see. */
export function StudentPicker(props: {
  studentId: string | null;
  onChange: (id: string | null) => void;
}): ReactElement {
  const { studentId, onChange } = props;
  return studentId ? (
    <Chosen studentId={studentId} onClear={() => onChange(null)} />
  ) : (
    <StudentSearchPicker onPick={onChange} />
  );
}

export function StudentSearchPicker(props: {
  onPick: (id: string) => void;
  firstText?: string;
  exceptId?: string;
}): ReactElement {
  const { onPick, firstText = "", exceptId } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(firstText);
  const search = useStudentSearch(text);
  const note = (message: string): ReactElement => <Text tone="muted">{message}</Text>;
  function results(students: Student[]): ReactElement {
    const found = students.filter(({ id, status }) => status !== "deleted" && id !== exceptId);
    return (
      <>
        <RowGroup>
          {found.slice(0, SHOWN).map((student) => (
            <StudentRow key={student.id} student={student} onPress={() => onPick(student.id)} />
          ))}
        </RowGroup>
        {found.length === 0 && note(t("common.noMatches"))}
        {found.length > SHOWN &&
          note(
            search.capped
              ? t("settings.deletion.manyMore")
              : t("settings.deletion.more", { count: found.length - SHOWN }),
          )}
      </>
    );
  }
  return (
    <>
      <SearchBox label={t("settings.deletion.search")} value={text} onChange={setText} />
      {text.trim() !== "" &&
        (search.needsNarrowing ? (
          note(t("settings.deletion.typeMore", { letters: SERVER_SEARCH_FROM }))
        ) : (
          <QueryState query={search}>{results}</QueryState>
        ))}
    </>
  );
}

function Chosen({ studentId, onClear }: { studentId: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data } = useRows(
    ["chosenStudent", studentId],
    (source) => source.read("students", { id: studentId }),
    { slice: { studentId, tables: ["students"] } },
  );
  const right = <Button variant="secondary" label={t("settings.deletion.change")} onPress={onClear} />;
  // Head office may be offline by now, and the request needs only the ID.
  return data?.[0] ? (
    <StudentRow standalone student={data[0]} right={right} />
  ) : (
    <Row standalone title={shortId(studentId)} right={right} />
  );
}

function StudentRow({
  student,
  ...row
}: { student: Student } & Partial<ComponentProps<typeof Row>>): ReactElement {
  const school = useTable("schools", { id: student.schoolId }).data?.[0];
  return <Row title={student.name} detail={inOneLine([shortId(student.id), school?.name])} {...row} />;
}

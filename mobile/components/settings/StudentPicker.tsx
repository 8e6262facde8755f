import { matchesSearch, shortId, type Student } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryState, Row, RowGroup, SearchBox, Text } from "@/components/ui";
import { useRows, useTable } from "@/queries/rows";

const SHOWN = 8;
const SEARCH_FROM = 2;

/** Finds one student whom the user can see. */
export function StudentPicker({
  studentId,
  onChange,
}: {
  studentId: string | null;
  onChange: (id: string | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const q = search.trim();
  const schools = useTable("schools").data;
  const searching = q.length >= SEARCH_FROM;
  const students = useRows(
    ["studentPicker", studentId ?? q],
    async (source) => {
      if (studentId) return source.read("students", { id: studentId });
      const all = await source.read("students");
      return all
        .filter((student) => student.status !== "deleted" && matchesSearch(student, q))
        .slice(0, SHOWN);
    },
    {
      enabled: Boolean(studentId) || searching,
      slice: { ...(studentId ? { studentId } : { q }), tables: ["students"] },
    },
  );
  const rowOf = ({ id, name, schoolId }: Student): ReactElement => (
    <Row
      key={id}
      title={name}
      detail={[shortId(id), schools?.find((school) => school.id === schoolId)?.name]
        .filter(Boolean)
        .join(" · ")}
      right={
        studentId && (
          <Button variant="secondary" label={t("settings.deletion.change")} onPress={() => onChange(null)} />
        )
      }
      onPress={studentId ? undefined : () => onChange(id)}
    />
  );
  return (
    <>
      {!studentId && <SearchBox label={t("settings.deletion.search")} value={search} onChange={setSearch} />}
      {(studentId || searching) && (
        <QueryState query={students}>
          {(found) =>
            found.length > 0 ? (
              <RowGroup>{found.map(rowOf)}</RowGroup>
            ) : (
              <Text tone="muted">{t("common.noMatches")}</Text>
            )
          }
        </QueryState>
      )}
    </>
  );
}

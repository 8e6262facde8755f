import { isHeadOffice, LIMITS, studentFinder, type Student } from "@field/core";
import type { RowSource, SliceRequest } from "@field/sync";
import { useEffect, useMemo, useState } from "react";
import { useUser } from "@/contexts/services";
import type { StudentFilter } from "@/stores/literacyFilter";
import { useRows, type RowsQuery } from "./rows";

/** Head office searches the whole organisation on the server, where fewer letters would match most of it. */
export const SERVER_SEARCH_FROM = 3;
const TYPING_PAUSE_MS = 350;

interface StudentSearch extends RowsQuery<Student[]> {
  /** Head office must choose a filter, or type more, before there is anything to show. */
  needsNarrowing: boolean;
  /** The server sent as many as one search brings, so there may be more. */
  capped: boolean;
}

async function readStudents(source: RowSource, { schoolId, groupId }: StudentFilter): Promise<Student[]> {
  if (!groupId) return source.read("students", { schoolId });
  const open = (await source.read("groupMembers", { groupId })).filter(({ leftAt }) => !leftAt);
  return source.read("students", { id: open.map(({ studentId }) => studentId) });
}

function sliceFor({ schoolId, groupId }: StudentFilter, q: string): SliceRequest {
  if (groupId) return { groupId, tables: ["students", "groupMembers"] };
  return { ...(schoolId ? { schoolId } : { q }), tables: ["students"] };
}

export function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The students whom the user sees, of every status, that match a name or an ID: the nearest first. */
export function useStudentSearch(text: string, filter: StudentFilter = {}): StudentSearch {
  const onServer = isHeadOffice(useUser().role) && !filter.schoolId && !filter.groupId;
  const q = onServer ? text.replace(/\s+/g, " ").trim() : "";
  const needsNarrowing = onServer && q.length < SERVER_SEARCH_FROM;
  const stillTyping = useAfterPause(q) !== q;
  const query = useRows(
    ["studentSearch", filter],
    async (source) => ({ find: studentFinder(await readStudents(source, filter)) }),
    { slice: sliceFor(filter, q), enabled: !needsNarrowing && !(onServer && stillTyping) },
  );
  const data = useMemo(() => query.data?.find(text), [query.data, text]);
  const capped = onServer && (data?.length ?? 0) >= LIMITS.searchResults;
  return { ...query, data, needsNarrowing, capped };
}

import {
  firstHeldDay,
  isHeadOffice,
  rosterOn,
  type Day,
  type Mark,
  type PlaceRows,
  type RosterLine,
  type GroupOrBatch,
} from "@field/core";
import { useMemo } from "react";
import { useUser } from "@/contexts/services";
import { useToday } from "./clock";
import { useRows, type RowsQuery } from "./rows";

export interface RosterQuery extends RowsQuery<RosterLine[]> {
  /** Until a day older than the phone holds is loaded, a blank line may have a mark on the server. */
  marksState: "loaded" | "loading" | "unavailable";
  /** As saved, with those of deleted students, who are on no roster. */
  marks: readonly Mark[];
}

export function useRoster(place: GroupOrBatch, date: Day): RosterQuery {
  const { groupId, batchId } = place;
  const headOffice = isHeadOffice(useUser().role);
  const isOld = date < firstHeldDay(useToday()) && !headOffice;
  const day = { ...place, from: date, to: date };

  const stored = useRows(
    ["roster", place, date],
    async (source): Promise<PlaceRows> => {
      const members = groupId ? await source.read("groupMembers", { groupId }) : [];
      const enrolments = batchId ? await source.read("enrolments", { batchId }) : [];
      const marks = await source.read("attendance", { ...place, date });
      const id = [...new Set([...members, ...enrolments, ...marks].map(({ studentId }) => studentId))];
      return { members, enrolments, marks, students: await source.read("students", { id }) };
    },
    {
      slice: headOffice
        ? { ...day, tables: ["students", "groupMembers", "enrolments", "attendance"] }
        : undefined,
    },
  );
  // Read apart, so that the names never wait for the network.
  const old = useRows(["oldMarks", place, date], (source) => source.read("attendance", { ...place, date }), {
    slice: { ...day, tables: ["attendance"] },
    enabled: isOld,
  });

  const rows = stored.data;
  const oldMarks = old.data;
  const data = useMemo(
    () => rows && rosterOn(date, { ...rows, marks: [...(oldMarks ?? []), ...rows.marks] }),
    [date, rows, oldMarks],
  );
  return {
    data,
    error: stored.error,
    refetch: isOld ? old.refetch : stored.refetch,
    marks: oldMarks ?? rows?.marks ?? [],
    marksState: !isOld || oldMarks ? "loaded" : old.error ? "unavailable" : "loading",
  };
}

// What Home asks field staff to do.
import {
  expectedOn,
  hasEnded,
  isClassDay,
  placeIdOf,
  sortedByName,
  type Day,
  type Enrolment,
  type GroupMember,
} from "@field/core";
import { useMemo } from "react";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { byId, nameBatches, nameGroups, type NamedBatch, type NamedPlace } from "./places";
import { useRows, useTable, type RowsQuery } from "./rows";

const bySiteThenName = <Named extends NamedPlace>(places: Named[]): Named[] =>
  sortedByName(
    sortedByName(places, ({ name }) => name),
    ({ site }) => site,
  );

type DueRoll = NamedPlace & { studentIds: string[] };

/** The groups, and the batches with class on `day`, that have anyone to mark: the user's own first. */
function useDueRolls(day: Day): RowsQuery<DueRoll[]> {
  const userId = useUser().id;
  const format = useFormat();
  return useRows(
    ["dueRolls", day, userId, format.language],
    async (source) => {
      const groups = (await source.read("groups")).filter(({ archived }) => !archived);
      const batches = (await source.read("batches")).filter((batch) => isClassDay(batch, day));
      const places = [
        ...(await nameBatches(source, format, batches)),
        ...(await nameGroups(source, format, groups)),
      ];
      const rows = new Map(
        places.map(({ place }) => [
          placeIdOf(place),
          { members: [] as GroupMember[], enrolments: [] as Enrolment[] },
        ]),
      );
      for (const row of await source.read("groupMembers", { groupId: groups.map(({ id }) => id) }))
        rows.get(row.groupId)?.members.push(row);
      for (const row of await source.read("enrolments", { batchId: batches.map(({ id }) => id) }))
        rows.get(row.batchId)?.enrolments.push(row);
      // Only the few who are not active are read: a coordinator has thousands.
      const inactive = byId(await source.read("students", { status: ["dropped", "deleted"] }));
      const due = places.flatMap((named) => {
        const ofPlace = rows.get(placeIdOf(named.place));
        const studentIds = ofPlace ? [...expectedOn(day, ofPlace, (id) => inactive.get(id)?.status)] : [];
        return studentIds.length > 0 && !named.siteArchived ? [{ ...named, studentIds }] : [];
      });
      const isOthers = ({ staffIds }: DueRoll): number => Number(!staffIds.includes(userId));
      return bySiteThenName(due).sort((a, b) => isOthers(a) - isOthers(b));
    },
    { keepPrevious: true },
  );
}

export type RollProgress = NamedPlace & { marked: number; total: number };

export function useRollProgress(day: Day): RowsQuery<RollProgress[]> {
  // Read apart, so that saving a roll does not read every enrolment again.
  const due = useDueRolls(day);
  const marks = useTable("attendance", { date: day });
  const data = useMemo(() => {
    if (!marks.data) return undefined;
    const marked = new Set(marks.data.map((mark) => `${placeIdOf(mark)} ${mark.studentId}`));
    return due.data?.map(({ studentIds, ...named }) => ({
      ...named,
      marked: studentIds.filter((id) => marked.has(`${placeIdOf(named.place)} ${id}`)).length,
      total: studentIds.length,
    }));
  }, [due.data, marks.data]);
  return { data, error: due.error ?? marks.error, refetch: due.error ? due.refetch : marks.refetch };
}

/** Batches that ended before `day` with students neither completed nor dropped. */
export function useBatchesToClose(day: Day): RowsQuery<(NamedBatch & { open: number })[]> {
  const format = useFormat();
  return useRows(["batchesToClose", day, format.language], async (source) => {
    const ended = (await source.read("batches")).filter(({ endDate }) => endDate < day);
    const open = new Map<string, number>();
    for (const { batchId, completion } of await source.read("enrolments", {
      batchId: ended.map(({ id }) => id),
    })) {
      if (!hasEnded(completion)) open.set(batchId, (open.get(batchId) ?? 0) + 1);
    }
    const named = await nameBatches(
      source,
      format,
      ended.filter(({ id }) => open.has(id)),
    );
    return bySiteThenName(named)
      .filter(({ siteArchived }) => !siteArchived)
      .map((entry) => ({ ...entry, open: open.get(entry.batch.id) ?? 0 }));
  });
}

import {
  isClassDay,
  placeIdOf,
  sortedByName,
  staffOfGroup,
  type Batch,
  type Day,
  type Group,
} from "@field/core";
import type { RowSource } from "@field/sync";
import type { GroupOrBatch } from "@/app/navigation/params";
import { useUser } from "@/contexts/services";
import { useRows, type RowsQuery } from "./rows";

/** A group or batch, as staff name it. */
export interface NamedPlace {
  place: GroupOrBatch;
  /** The group's name, or the batch's class. */
  name: string;
  /** Its school or center. */
  site: string;
  batch: Batch | null;
  staffIds: string[];
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

async function nameGroups(source: RowSource, groups: Group[]): Promise<NamedPlace[]> {
  if (groups.length === 0) return [];
  const schools = byId(await source.read("schools", { id: groups.map(({ schoolId }) => schoolId) }));
  return groups.map((group) => ({
    place: { groupId: group.id },
    name: group.name,
    site: schools.get(group.schoolId)?.name ?? "",
    batch: null,
    staffIds: staffOfGroup(group),
  }));
}

async function nameBatches(source: RowSource, batches: Batch[]): Promise<NamedPlace[]> {
  if (batches.length === 0) return [];
  const classes = byId(await source.read("skillClasses", { id: batches.map(({ classId }) => classId) }));
  const centers = byId(await source.read("centers", { id: batches.map(({ centerId }) => centerId) }));
  return batches.map((batch) => ({
    place: { batchId: batch.id },
    name: classes.get(batch.classId)?.title ?? "",
    site: centers.get(batch.centerId)?.name ?? "",
    batch,
    staffIds: batch.tutorIds,
  }));
}

/** Null when the phone does not hold it. */
export function usePlace({ groupId, batchId }: GroupOrBatch): RowsQuery<NamedPlace | null> {
  return useRows(["place", groupId ?? batchId], async (source) => {
    const [named] = groupId
      ? await nameGroups(source, await source.read("groups", { id: groupId }))
      : await nameBatches(source, await source.read("batches", { id: batchId }));
    return named ?? null;
  });
}

/** The groups, and the batches that have class on `day`: the user's own first. */
export function usePlacesMeetingOn(day: Day): RowsQuery<NamedPlace[]> {
  const userId = useUser().id;
  return useRows(["placesMeeting", day, userId], async (source) => {
    const groups = (await source.read("groups")).filter(({ archived }) => !archived);
    const batches = (await source.read("batches")).filter((batch) => isClassDay(batch, day));
    const places = [...(await nameBatches(source, batches)), ...(await nameGroups(source, groups))];
    return sortedByName(
      places,
      ({ staffIds, site, name }) => `${staffIds.includes(userId) ? 0 : 1} ${site} ${name}`,
    );
  });
}

/** The ids of the groups and batches that have a mark on `day`. */
export function useMarkedPlaceIds(day: Day): RowsQuery<string[]> {
  return useRows(["markedPlaces", day], async (source) => [
    ...new Set((await source.read("attendance", { date: day })).map(placeIdOf)),
  ]);
}

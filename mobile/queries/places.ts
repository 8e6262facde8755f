import { staffOfGroup, type Batch, type Group, type GroupOrBatch } from "@field/core";
import type { RowSource } from "@field/sync";
import { useFormat, type Format } from "@/locales/format";
import { readBatchNames } from "./batchNames";
import { readGroupNames } from "./groupNames";
import { useRows, type RowsQuery } from "./rows";

/** A group or batch, as staff name it. */
export interface NamedPlace {
  place: GroupOrBatch;
  name: string;
  /** Its school's or center's name. */
  site: string;
  siteArchived: boolean;
  batch: Batch | null;
  staffIds: string[];
}

export type NamedBatch = NamedPlace & { batch: Batch };

export const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

const siteOf = (site?: { name: string; archived: boolean }): Pick<NamedPlace, "site" | "siteArchived"> => ({
  site: site?.name ?? "",
  siteArchived: site?.archived ?? false,
});

export async function nameGroups(source: RowSource, format: Format, groups: Group[]): Promise<NamedPlace[]> {
  const schools = byId(await source.read("schools", { id: groups.map(({ schoolId }) => schoolId) }));
  const names = new Map<string, string>();
  // A school at a time, since the school's name stands beside the group's anyway.
  for (const schoolId of schools.keys()) {
    const active = (await source.read("groups", { schoolId })).filter(({ archived }) => !archived);
    for (const [id, name] of await readGroupNames(source, format, active)) names.set(id, name);
  }
  return groups.map((group) => ({
    place: { groupId: group.id },
    name: names.get(group.id) ?? group.name,
    ...siteOf(schools.get(group.schoolId)),
    batch: null,
    staffIds: staffOfGroup(group),
  }));
}

export async function nameBatches(
  source: RowSource,
  format: Format,
  batches: Batch[],
): Promise<NamedBatch[]> {
  const centerIds = batches.map(({ centerId }) => centerId);
  const names = await readBatchNames(source, format, centerIds);
  const centers = byId(await source.read("centers", { id: centerIds }));
  return batches.map((batch) => ({
    place: { batchId: batch.id },
    name: names.get(batch.id) ?? "",
    ...siteOf(centers.get(batch.centerId)),
    batch,
    staffIds: batch.tutorIds,
  }));
}

/** Null when the phone does not hold it. */
export function usePlace({ groupId, batchId }: GroupOrBatch): RowsQuery<NamedPlace | null> {
  const format = useFormat();
  return useRows(["place", groupId ?? batchId, format.language], async (source) => {
    const [named] = groupId
      ? await nameGroups(source, format, await source.read("groups", { id: groupId }))
      : await nameBatches(source, format, await source.read("batches", { id: batchId }));
    return named ?? null;
  });
}

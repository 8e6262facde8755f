// The skills program's classes, each with its batches.
import type { Day, DayRange } from "./dates";
import { worksAtCenters } from "./reach";
import type { Batch, Center, SkillClass } from "./rows";
import { compareText, foldName, sortedByName } from "./text";
import type { StaffMember } from "./users";

export const CATALOGUE_VIEWS = ["current", "ended", "archived"] as const;
export type CatalogueView = (typeof CATALOGUE_VIEWS)[number];

/** What is shown after a batch's class. */
export type BatchTag = { name: string } | { dates: DayRange } | { weekdays: number[] } | { number: number };

const datesOf = ({ startDate, endDate }: Batch): string => `${startDate} ${endDate}`;
const weekdaysOf = ({ weekdays }: Batch): string => [...weekdays].sort().join();

function tagAmong(siblings: readonly Batch[], batch: Batch): BatchTag | null {
  if (batch.name) return { name: batch.name };
  const twins = siblings.filter(
    ({ id, name, startDate, endDate }) =>
      id !== batch.id && !name && startDate <= batch.endDate && batch.startDate <= endDate,
  );
  const differsBy = (trait: (batch: Batch) => string): boolean =>
    twins.every((twin) => trait(twin) !== trait(batch));
  if (twins.length === 0) return null;
  if (differsBy(datesOf)) return { dates: { from: batch.startDate, to: batch.endDate } };
  if (differsBy(weekdaysOf)) return { weekdays: batch.weekdays };
  return { number: 1 + twins.filter(({ id }) => id < batch.id).length };
}

/** By batch id: its name or, beside a twin (same class and center, at the same time), what tells them apart. */
export function batchTags(batches: readonly Batch[]): Map<string, BatchTag | null> {
  const families = new Map<string, Batch[]>();
  for (const batch of batches) {
    const key = `${batch.classId} ${batch.centerId}`;
    families.set(key, [...(families.get(key) ?? []), batch]);
  }
  return new Map(
    [...families.values()].flatMap((siblings) =>
      siblings.map((batch) => [batch.id, tagAmong(siblings, batch)]),
    ),
  );
}

export interface ListedBatch {
  batch: Batch;
  centerName: string;
  tutorNames: string[];
}

export interface ListedClass {
  skillClass: SkillClass;
  batches: ListedBatch[];
}

/** Classes by title; their batches by center, the latest first. */
export function catalogueOf(rows: {
  classes: readonly SkillClass[];
  batches: readonly Batch[];
  centers: readonly Center[];
  staff: readonly StaffMember[];
}): ListedClass[] {
  const centerNames = new Map(rows.centers.map(({ id, name }) => [id, name]));
  const staff = new Map(rows.staff.map((member) => [member.id, member]));
  const listed = [...rows.batches]
    .sort((a, b) => compareText(b.startDate, a.startDate))
    .map((batch) => ({
      batch,
      centerName: centerNames.get(batch.centerId) ?? "",
      tutorNames: tutorNamesOf(
        batch,
        batch.tutorIds.flatMap((id) => staff.get(id) ?? []),
      ),
    }));
  const ofClass = new Map(rows.classes.map(({ id }) => [id, [] as ListedBatch[]]));
  for (const entry of sortedByName(listed, ({ centerName }) => centerName))
    ofClass.get(entry.batch.classId)?.push(entry);
  return sortedByName(rows.classes, ({ title }) => title).map((skillClass) => ({
    skillClass,
    batches: ofClass.get(skillClass.id) ?? [],
  }));
}

interface Wanted {
  view: CatalogueView;
  today: Day;
  /** Part of a class's title, or of a batch's, center's or tutor's name. */
  search: string;
  /** Also lists the classes that have no batch in this view. */
  withEmpty: boolean;
}

/** Archiving a class never hides a batch that is still to end. */
export function filterCatalogue(catalogue: readonly ListedClass[], wanted: Wanted): ListedClass[] {
  const { view, today, withEmpty } = wanted;
  const search = foldName(wanted.search);
  const matches = (name: string): boolean => !search || foldName(name).includes(search);
  return catalogue.flatMap(({ skillClass, batches: all }) => {
    const { archived, title } = skillClass;
    const titleMatches = matches(title);
    const batches = all.filter(
      ({ batch, centerName, tutorNames }) =>
        (view === "archived" ? archived : batch.endDate < today === (view === "ended")) &&
        (titleMatches || [batch.name ?? "", centerName, ...tutorNames].some(matches)),
    );
    const listedAlone = withEmpty && titleMatches && view === (archived ? "archived" : "current");
    return batches.length > 0 || listedAlone ? [{ skillClass, batches }] : [];
  });
}

export function teachesAt({ role, status, scopes }: StaffMember, centerId: string): boolean {
  return worksAtCenters(role) && status !== "disabled" && scopes.some((scope) => scope.centerId === centerId);
}

/** Of the staff whom a batch names. One who is disabled or has moved is no longer its tutor. */
export function tutorNamesOf(batch: Pick<Batch, "centerId">, named: readonly StaffMember[]): string[] {
  return named.filter((member) => teachesAt(member, batch.centerId)).map(({ name }) => name);
}

/** Those who can be given a batch at a center, and any who have it already. */
export function tutorChoices(
  staff: readonly StaffMember[],
  centerId: string,
  assignedIds: readonly string[],
): StaffMember[] {
  return sortedByName(
    staff.filter((member) => assignedIds.includes(member.id) || teachesAt(member, centerId)),
    ({ name }) => name,
  );
}

import { distinctLabels, schoolLabels, type Group } from "@field/core";
import type { RowSource } from "@field/sync";
import { i18n } from "@/locales/i18n";
import type { Format } from "@/locales/format";

/** By id: each group's name, with whatever tells it from a namesake among `groups`. */
export async function readGroupNames(
  source: RowSource,
  format: Format,
  groups: readonly Group[],
): Promise<Map<string, string>> {
  const t = i18n.getFixedT(format.language);
  const schools = schoolLabels(await source.read("schools", { id: groups.map(({ schoolId }) => schoolId) }));
  const levels = new Map((await source.read("levels")).map((level) => [level.id, format.label(level)]));
  const tutorIds = groups.flatMap(({ tutorId }) => tutorId ?? []);
  const tutors = new Map((await source.read("users", { id: tutorIds })).map(({ id, name }) => [id, name]));
  return distinctLabels(groups, ({ name, schoolId, subject, levelId, tutorId }) => [
    name,
    schools.get(schoolId),
    t(`common.subjects.${subject}`),
    levels.get(levelId),
    tutors.get(tutorId ?? ""),
  ]);
}

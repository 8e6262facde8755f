// Each kind of metadata is declared here once. One list and one form are drawn from these declarations.
import {
  compareText,
  distinctLabels,
  foldName,
  PROGRAM_CODES,
  sortedByName,
  SUBJECTS,
  type Draft,
  type Program,
  type Rows,
} from "@field/core";
import type { ParseKeys } from "i18next";
import type { IconName, Option } from "@/components/ui";
import type { Metadata, MetadataTable } from "@/queries/metadata";
import type { Question } from "@/stores/confirm";

export type MetadataRow = Rows[MetadataTable];

export interface Choice extends Option<string> {
  /** Offered only to a row that already holds it. */
  archived?: boolean;
}

export type MetadataField<Name = string> = { name: Name; label: ParseKeys; hint?: ParseKeys } & (
  | { input: "text" | "digits" | "number" | "date" }
  | { input: "select"; choices(metadata: Metadata): Choice[]; optional?: true }
);

export interface Kind<Table extends MetadataTable> {
  icon: IconName;
  fields: MetadataField<keyof Draft<Table> & string>[];
  title(row: Rows[Table], metadata: Metadata): string;
  details(row: Rows[Table], metadata: Metadata): (string | null | undefined)[];
  /** What to ask before saving `row`, when one of `fields` was touched. Undefined when there is nothing to ask. */
  caution?: {
    fields: (keyof Draft<Table> & string)[];
    ask(row: Draft<Table>, others: Rows[Table][], metadata: Metadata): Question | undefined;
  };
  /** Left out, rows go by title. */
  compare?(a: Rows[Table], b: Rows[Table]): number;
}

export const isArchived = (row: MetadataRow): boolean => ("active" in row ? !row.active : row.archived);

export const archivedFields = (
  row: MetadataRow,
  archived: boolean,
): { active: boolean } | { archived: boolean } => ("active" in row ? { active: !archived } : { archived });

type SchoolOrCenter = Rows["schools" | "centers"];

/** Many share a name, so each says its district, and namesakes in one district whatever else tells them apart. */
export function siteChoices(sites: SchoolOrCenter[]): Choice[] {
  const labels = distinctLabels(sites, (site) => [
    `${site.name}, ${site.district}`,
    ...("udiseCode" in site ? [site.state, site.udiseCode] : []),
  ]);
  const choices = sites.map(({ id, archived }) => ({ value: id, label: labels.get(id) ?? "", archived }));
  return sortedByName(choices, ({ label }) => label);
}

export const offered = (choices: Choice[], saved?: unknown): Choice[] =>
  choices.filter(({ archived, value }) => !archived || value === saved);

const programField = (offers: (program: Program) => boolean): MetadataField<"programId"> => ({
  name: "programId",
  label: "admin.fields.program",
  input: "select",
  choices: ({ rows, format }) =>
    rows.programs
      .filter(offers)
      .map((program) => ({ value: program.id, label: format.label(program), archived: !program.active })),
});

const inBothLanguages = <Stem extends "name" | "label">(
  stem: Stem,
): MetadataField<`${Stem}_${"en" | "hi"}`>[] => [
  { name: `${stem}_en`, label: "admin.fields.english", input: "text" },
  { name: `${stem}_hi`, label: "admin.fields.hindi", hint: "admin.fields.hindiHint", input: "text" },
];

const NAME = { name: "name", label: "common.name", input: "text" } as const;
const DISTRICT = { name: "district", label: "admin.fields.district", input: "text" } as const;

function askAboutNamesake(
  site: Draft<"schools" | "centers">,
  others: SchoolOrCenter[],
  { t }: Metadata,
): Question | undefined {
  const namesakes = others.filter(({ name }) => foldName(name) === foldName(site.name));
  const nearest =
    namesakes.find(({ district }) => foldName(district) === foldName(site.district)) ?? namesakes[0];
  return (
    nearest && {
      title: t("admin.metadata.namesakeTitle"),
      message: t(nearest.archived ? "admin.metadata.archivedNamesake" : "admin.metadata.namesake", {
        name: nearest.name,
        district: nearest.district,
      }),
      confirmLabel: t("admin.metadata.saveAnyway"),
    }
  );
}

/** The server makes room for the level. */
function askAboutTakenOrder(
  level: Draft<"levels">,
  others: Rows["levels"][],
  { t, format }: Metadata,
): Question | undefined {
  const taken = others.find(
    ({ programId, subject, order }) =>
      programId === level.programId && subject === level.subject && order === level.order,
  );
  return (
    taken && {
      title: t("admin.metadata.orderTakenTitle", { order: taken.order }),
      message: t("admin.metadata.orderTaken", { name: format.label(taken) }),
      confirmLabel: t("admin.metadata.moveUp"),
    }
  );
}

const KINDS: { [Table in MetadataTable]: Kind<Table> } = {
  schools: {
    icon: "school",
    fields: [
      NAME,
      DISTRICT,
      { name: "state", label: "admin.fields.state", input: "text" },
      { name: "udiseCode", label: "admin.fields.udiseCode", input: "digits" },
    ],
    title: (school) => school.name,
    details: (school) => [school.district, school.state, school.udiseCode],
    caution: { fields: ["name", "district"], ask: askAboutNamesake },
  },
  centers: {
    icon: "business",
    fields: [
      NAME,
      DISTRICT,
      {
        name: "schoolId",
        label: "admin.fields.hostSchool",
        input: "select",
        optional: true,
        choices: ({ rows }) => siteChoices(rows.schools),
      },
    ],
    title: (center) => center.name,
    details: (center, { rows }) => [
      center.district,
      rows.schools.find(({ id }) => id === center.schoolId)?.name,
    ],
    caution: { fields: ["name", "district"], ask: askAboutNamesake },
  },
  programs: {
    icon: "library",
    fields: [
      {
        name: "code",
        label: "admin.fields.programKind",
        input: "select",
        choices: ({ t }) =>
          PROGRAM_CODES.map((code) => ({ value: code, label: t(`common.programs.${code}`) })),
      },
      ...inBothLanguages("name"),
    ],
    title: (program, { format }) => format.label(program),
    details: (program, { format }) => [format.language === "hi" ? program.name_en : program.name_hi],
  },
  levels: {
    icon: "trending-up",
    fields: [
      programField(({ code }) => code === "literacy_numeracy"),
      {
        name: "subject",
        label: "admin.fields.subject",
        input: "select",
        choices: ({ t }) =>
          SUBJECTS.map((subject) => ({ value: subject, label: t(`common.subjects.${subject}`) })),
      },
      { name: "order", label: "admin.fields.order", hint: "admin.fields.orderHint", input: "number" },
      ...inBothLanguages("label"),
    ],
    title: (level, { format }) => format.label(level),
    details: ({ subject, order }, { t }) => [
      t(`common.subjects.${subject}`),
      t("admin.metadata.order", { order }),
    ],
    caution: { fields: ["order"], ask: askAboutTakenOrder },
    compare: (a, b) => compareText(a.subject, b.subject) || a.order - b.order,
  },
  activities: {
    icon: "color-palette",
    fields: inBothLanguages("label"),
    title: (activity, { format }) => format.label(activity),
    details: (activity, { format }) => [format.language === "hi" ? activity.label_en : activity.label_hi],
  },
  cohorts: {
    icon: "calendar",
    fields: [
      programField(() => true),
      NAME,
      { name: "startDate", label: "admin.fields.startDate", input: "date" },
      { name: "endDate", label: "admin.fields.endDate", input: "date" },
    ],
    title: (cohort) => cohort.name,
    details: (cohort, { rows, format }) => [
      ...rows.programs.filter(({ id }) => id === cohort.programId).map(format.label),
      format.range({ from: cohort.startDate, to: cohort.endDate }),
    ],
    compare: (a, b) => compareText(b.startDate, a.startDate),
  },
};

/** The screens handle every kind alike, and only ever pass a declaration its own table's rows. */
export const kindOf = (table: MetadataTable): Kind<MetadataTable> => KINDS[table] as Kind<MetadataTable>;

// Which row holds the headings, and what each column is.
import { STUDENT_COLUMNS, STUDENT_HEADINGS, type StudentColumn } from "@field/core";
import { fileRefusal } from "./refusal";
import type { SheetRow } from "./sheets";
import { wordKey } from "./words";

const SEARCHED_ROWS = 30;
const LONGEST_HEADING = 200;

const nameOf = (english: string[], hindi: string[]): string[] => [
  ...english.flatMap((who) => [
    who,
    `${who} name`,
    `${who}'s name`,
    `name of ${who}`,
    `name of the ${who}`,
    `name ${who}`,
  ]),
  ...hindi.flatMap((who) => [who, `${who} का नाम`, `${who} नाम`]),
];
const numberOf = (kinds: string[], endings: string[]): string[] =>
  kinds.flatMap((kind) => endings.map((ending) => `${kind} ${ending}`));
const PHONES = numberOf(["phone", "mobile", "mob", "contact"], ["", "no", "number"]);

/** Besides each column's own headings. Where a file has several of one column's, the earlier here wins. */
const ALSO_CALLED: { [Column in StudentColumn]?: string[] } = {
  id: ["आईडी"],
  name: [
    "full name",
    ...nameOf(["student", "child"], ["छात्र", "छात्रा", "छात्र/छात्रा", "विद्यार्थी", "बच्चे", "स्टूडेंट"]),
  ],
  gender: ["sex", "M/F", "boy/girl", "जेंडर"],
  dob: ["DOB", "birth date", "birthday", "जन्म तिथि", "जन्म दिनांक", "जन्म की तारीख"],
  grade: ["class", "std", "standard", "क्लास"],
  guardianName: [
    ...nameOf(["guardian", "parent"], ["अभिभावक", "माता-पिता"]),
    ...nameOf(["father"], ["पिता"]),
    ...nameOf(["mother"], ["माता", "माँ"]),
  ],
  guardianPhone: [
    ...PHONES,
    ...numberOf(["मोबाइल", "मो", "फ़ोन"], ["", "नं", "नंबर", "नम्बर", "संख्या"]),
    ...numberOf(
      ["guardian", "parent", "father", "mother"].flatMap((who) => [who, `${who}'s`]),
      PHONES,
    ),
  ],
  school: nameOf(["school"], ["विद्यालय", "स्कूल"]),
  udiseCode: [
    "UDISE",
    "UDISE no",
    "UDISE+ code",
    "DISE code",
    "school UDISE code",
    "यू-डाइस कोड",
    "यू-डायस कोड",
  ],
  consent: ["consent confirmed", "guardian consent", "अभिभावक की सहमति"],
  literacyLevel: ["literacy", "reading level", "पढ़ना-लिखना", "पढ़ने का स्तर", "भाषा स्तर"],
  numeracyLevel: ["numeracy", "math level", "maths level", "गणित का स्तर", "गणित स्तर"],
  assessedOn: ["assessment date", "baseline date"],
  group: ["group name", "समूह"],
  batch: ["batch name"],
  joinedOn: ["joining date", "date of joining"],
};

/** Columns that a file may have several of: a row takes the first that is filled. */
const WITH_FALLBACKS: StudentColumn[] = ["guardianName", "guardianPhone"];

interface Meaning {
  column: StudentColumn;
  rank: number;
}

const MEANINGS = new Map<string, Meaning>(
  STUDENT_COLUMNS.flatMap((column) =>
    [...Object.values(STUDENT_HEADINGS[column]), ...(ALSO_CALLED[column] ?? [])].map(
      (heading, rank) => [wordKey(heading), { column, rank }] as const,
    ),
  ).reverse(),
);

/** Tries the whole heading, then without a note in brackets, then each half of one such as "Name / नाम". */
export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const bare = heading.replace(/[([].*?[)\]]/gs, "");
  const halves = bare.split(/[/\n]|\s(?=\p{Script=Devanagari})/u);
  return [heading, bare, ...bare.split(/[/\n]/), halves[0] ?? ""]
    .map((text) => MEANINGS.get(wordKey(text)))
    .find(Boolean);
}

export interface Table {
  headings: string[];
  /** Where each column's cells are, in the order in which they count. */
  positions: Map<StudentColumn, number[]>;
  rows: SheetRow[];
}

function positionsIn({ cells }: SheetRow): Table["positions"] {
  const positions: Table["positions"] = new Map();
  const known = cells.flatMap((heading, at) => {
    const meaning = meaningOf(heading);
    return meaning ? { ...meaning, at } : [];
  });
  for (const { column, at } of known.sort((a, b) => a.rank - b.rank)) {
    const earlier = positions.get(column) ?? [];
    if (earlier.length === 0 || WITH_FALLBACKS.includes(column)) positions.set(column, [...earlier, at]);
  }
  return positions;
}

/** A title may hold a heading's word too, so the row that has the most of them wins. */
function tableIn(rows: SheetRow[]): Table | undefined {
  const [best] = rows
    .slice(0, SEARCHED_ROWS)
    .map((row, at) => ({ row, at, positions: positionsIn(row) }))
    .filter(({ positions }) => positions.size > 1)
    .sort((a, b) => b.positions.size - a.positions.size);
  return best && { headings: best.row.cells, positions: best.positions, rows: rows.slice(best.at + 1) };
}

/** The first sheet that lists children. Failing that, one whose missing column can be named. */
export function findTable(sheets: SheetRow[][]): Table {
  const tables = sheets.flatMap((rows) => tableIn(rows) ?? []);
  const listsChildren = ({ positions }: Table): boolean =>
    positions.has("id") || (positions.has("name") && positions.has("dob"));
  const table = tables.find(listsChildren) ?? tables[0];
  if (!table) throw fileRefusal("no_headings");
  return table;
}

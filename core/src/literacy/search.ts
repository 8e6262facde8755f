import type { Student } from "../rows";
import { sortedByFolded } from "../text";
import {
  indexOfWhole,
  indexOfWord,
  readQuery,
  wordsOf,
  type NameIndex,
  type NameWord,
  type Probe,
} from "./names";

type Named = Pick<Student, "id" | "name">;

/** Many texts as one, since one long scan is far quicker than thousands of short ones. */
type Columns = Record<keyof NameIndex, { text: string; ends: number[] }>;

const NO_MATCH = 10_000;
const BY_ID = NO_MATCH - 1;
const WHOLE_NAME = -1;
const SPACE = " ".charCodeAt(0);
/** A shorter text is not two words run together. */
const RUN_TOGETHER_FROM = 4;

function columnsOf(indexes: readonly NameIndex[]): Columns {
  function column(within: keyof NameIndex): Columns[keyof NameIndex] {
    const parts = indexes.map((index) => index[within]);
    let end = 0;
    return { text: parts.join(""), ends: parts.map(({ length }) => (end += length)) };
  }
  return { searchName: column("searchName"), searchKey: column("searchKey") };
}

/** Lowers the distance of each of the columns' texts in which the probe is found. */
function scan(columns: Columns, probe: Probe, distances: Int32Array): void {
  const { text, ends } = columns[probe.within];
  const { text: wanted, asWord, asStart = NO_MATCH, inside = NO_MATCH } = probe;
  const isSpace = (at: number): boolean => text.charCodeAt(at) === SPACE;
  let part = 0;
  for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, at + 1)) {
    while (ends[part]! <= at) part += 1;
    const distance = !isSpace(at - 1) ? inside : isSpace(at + wanted.length) ? asWord : asStart;
    if (distance < distances[part]!) distances[part] = distance;
  }
}

/** Indexes the names once. A search gives the nearest first, then by name; deleted students come last. */
export function studentFinder<Item extends Named>(students: readonly Item[]): (typed: string) => Item[] {
  // A school's names share most of their words, so each is read and searched once.
  const vocabulary: NameWord[] = [];
  const numbersOf = new Map<string, number[]>();
  function entryOf(student: Item): { student: Item; numbers: number[]; words: NameWord[] } {
    const numbers: number[] = [];
    for (const part of student.name.split(" ")) {
      if (!numbersOf.has(part))
        numbersOf.set(
          part,
          wordsOf(part).map((word) => vocabulary.push(word) - 1),
        );
      numbers.push(...numbersOf.get(part)!);
    }
    return { student, numbers, words: numbers.map((number) => vocabulary[number]!) };
  }
  const entries = sortedByFolded(
    students.map(entryOf),
    // Deleted students have no name, and come last.
    ({ words }) => [words.length === 0, words.map(({ spelling }) => spelling).join(" ")],
  );
  const wholes = entries.map(({ words }) => indexOfWhole(words));
  const wordColumns = columnsOf(vocabulary.map(indexOfWord));
  const wholeColumns = columnsOf(wholes);

  /** Each student's distance from one typed word. */
  function distancesFrom(probes: readonly Probe[]): Int32Array {
    const ofWord = new Int32Array(vocabulary.length).fill(NO_MATCH);
    const ofStudent = new Int32Array(entries.length).fill(NO_MATCH);
    for (const probe of probes) {
      scan(wordColumns, probe, ofWord);
      if (probe.text.length >= RUN_TOGETHER_FROM) scan(wholeColumns, probe, ofStudent);
    }
    for (let at = 0; at < entries.length; at += 1) {
      for (const number of entries[at]!.numbers) ofStudent[at] = Math.min(ofStudent[at]!, ofWord[number]!);
    }
    return ofStudent;
  }

  return (typed) => {
    const { words, wholeName, idStart } = readQuery(typed);
    const sums = new Int32Array(entries.length);
    for (const distances of words.map(distancesFrom)) {
      for (let at = 0; at < sums.length; at += 1) sums[at]! += distances[at]!;
    }
    const byDistance = new Map<number, Item[]>();
    for (let at = 0; at < entries.length; at += 1) {
      const byName = sums[at]! < NO_MATCH;
      if (!byName && !(idStart && entries[at]!.student.id.startsWith(idStart))) continue;
      const distance = !byName
        ? BY_ID
        : words.length > 0 && wholes[at]!.searchName === wholeName
          ? WHOLE_NAME
          : sums[at]!;
      if (!byDistance.has(distance)) byDistance.set(distance, []);
      byDistance.get(distance)!.push(entries[at]!.student);
    }
    const nearestFirst = [...byDistance].sort(([a], [b]) => a - b).map(([, found]) => found);
    return ([] as Item[]).concat(...nearestFirst);
  };
}

export function matchesSearch(student: Named, typed: string): boolean {
  return studentFinder([student])(typed).length > 0;
}

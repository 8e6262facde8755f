import type { Student } from "../rows";
import { sortedByFolded } from "../text";
import { nameIndexOf, readQuery, wordsOf, type NameIndex, type NameWord, type Probe } from "./names";

type Named = Pick<Student, "id" | "name">;

/** Everyone's text as one, since one long scan is far quicker than thousands of short ones. */
interface Column {
  text: string;
  /** Where each student's part ends. */
  ends: number[];
}

const NO_MATCH = 10_000;
const BY_ID = NO_MATCH - 1;
const WHOLE_NAME = -1;

function columnOf(parts: readonly string[]): Column {
  let end = 0;
  return { text: parts.join(""), ends: parts.map(({ length }) => (end += length)) };
}

/** Lowers the distance of each student in whose text the probe is found. */
function scan({ text, ends }: Column, probe: Probe, distances: Int32Array): void {
  const { asWord, asStart = NO_MATCH, inside = NO_MATCH } = probe;
  let student = 0;
  for (let at = text.indexOf(probe.text); at >= 0; at = text.indexOf(probe.text, at + 1)) {
    while (ends[student]! <= at) student += 1;
    const distance = text[at - 1] !== " " ? inside : text[at + probe.text.length] === " " ? asWord : asStart;
    if (distance < distances[student]!) distances[student] = distance;
  }
}

/** Indexes the names once. A search gives the nearest first, then by name; deleted students come last. */
export function studentFinder<Item extends Named>(students: readonly Item[]): (typed: string) => Item[] {
  // Most names in a school share their words with others.
  const known = new Map<string, NameWord[]>();
  function indexed(student: Item): NameIndex & { student: Item } {
    const words: NameWord[] = [];
    for (const part of student.name.split(" ")) {
      if (!known.has(part)) known.set(part, wordsOf(part));
      words.push(...known.get(part)!);
    }
    const { searchName, searchKey } = nameIndexOf(words);
    return { searchName, searchKey, student };
  }
  const entries = sortedByFolded(students.map(indexed), ({ searchName }) => searchName || "\uffff");
  const columns = {
    searchName: columnOf(entries.map(({ searchName }) => searchName)),
    searchKey: columnOf(entries.map(({ searchKey }) => searchKey)),
  };

  return (typed) => {
    const { words, wholeName, idStart } = readQuery(typed);
    const sums = new Int32Array(entries.length);
    for (const probes of words) {
      const nearest = new Int32Array(entries.length).fill(NO_MATCH);
      for (const probe of probes) scan(columns[probe.within], probe, nearest);
      for (let at = 0; at < sums.length; at += 1) sums[at]! += nearest[at]!;
    }
    const found: { student: Item; distance: number }[] = [];
    entries.forEach(({ student, searchName }, at) => {
      const sum = sums[at]!;
      if (sum < NO_MATCH)
        found.push({ student, distance: searchName.endsWith(wholeName) ? WHOLE_NAME : sum });
      else if (idStart && student.id.startsWith(idStart)) found.push({ student, distance: BY_ID });
    });
    return found.sort((a, b) => a.distance - b.distance).map(({ student }) => student);
  };
}

export function matchesSearch(student: Named, typed: string): boolean {
  return studentFinder([student])(typed).length > 0;
}

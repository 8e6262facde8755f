// What search looks for, and in what. The phone scans these texts and the server's SQL does the same.
import { foldName } from "../text";
import { outlineOf, soundOf } from "./sounds";

export interface NameWord {
  spelling: string;
  /** Two when it has a ड़, which is a "d" in Gudiya and an "r" in Arora. */
  sounds: string[];
  outlines: string[];
}

const APOSTROPHES = /['’‘`ʼ\u200c\u200d]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const FLAPPED = /[डढ]\u093c|[\u095c\u095d]/g;

const spellingOf = (word: string): string => foldName(word).replace(ACCENTS, "");

/** Punctuation parts words, except an apostrophe. */
export function wordsOf(name: string): NameWord[] {
  const typed = name.replace(APOSTROPHES, "").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return typed.map((word) => {
    const spelling = spellingOf(word);
    const withR = word.replace(FLAPPED, "र");
    const sounds = (withR === word ? [spelling] : [spelling, spellingOf(withR)]).map(soundOf);
    return { spelling, sounds, outlines: sounds.map(outlineOf) };
  });
}

/** What is searched of a name, here Ram Kumar. Its words also stand run together, since spacing varies. */
export interface NameIndex {
  /** " ram kumar  ramkumar." */
  searchName: string;
  /** " rm RM kumr KMR rmkumr ": sounds, with outlines in capitals. */
  searchKey: string;
}

export function nameIndexOf(words: readonly NameWord[]): NameIndex {
  if (words.length === 0) return { searchName: "", searchKey: "" };
  let spellings = "";
  let keys = "";
  let wholeSpelling = "";
  let wholeSound = "";
  for (const { spelling, sounds, outlines } of words) {
    spellings += ` ${spelling}`;
    for (const key of sounds) keys += ` ${key}`;
    for (const key of outlines) keys += ` ${key}`;
    wholeSpelling += spelling;
    wholeSound += sounds[0];
  }
  return { searchName: `${spellings}  ${wholeSpelling}.`, searchKey: `${keys} ${wholeSound} ` };
}

/** A text to look for, and how far a name is from what was typed when it is found. Without a distance, no match. */
export interface Probe {
  within: keyof NameIndex;
  text: string;
  asWord: number;
  asStart?: number;
  inside?: number;
}

export interface SearchQuery {
  /** A name must match a probe of each typed word. Its distance is the sum of the nearest for each. */
  words: Probe[][];
  /** The end of `searchName` in a name that is just what was typed. Those come first. */
  wholeName: string;
  /** What was typed, if it could be the start of an ID. Matches by ID come last. */
  idStart: string | null;
}

/** `alone` when no other typed word narrows the search, so that a short sound would match too many names. */
function probesOf({ spelling, sounds, outlines }: NameWord, alone: boolean): Probe[] {
  return [
    { within: "searchName", text: spelling, asWord: 0, asStart: 1, inside: 3 },
    ...sounds.map((text): Probe => ({
      within: "searchKey",
      text,
      asWord: 2,
      asStart: !alone || text.length >= 2 ? 5 : undefined,
      inside: text.length >= (alone ? 4 : 2) ? 6 : undefined,
    })),
    ...outlines.map((text): Probe => ({
      within: "searchKey",
      text,
      asWord: 4,
      asStart: text.length >= 4 ? 7 : undefined,
    })),
  ];
}

export function readQuery(typed: string): SearchQuery {
  const words = wordsOf(typed);
  const whole = words.map(({ spelling }) => spelling).join("");
  return {
    words: words.map((word) => probesOf(word, words.length === 1)),
    wholeName: ` ${whole}.`,
    // As it is shown, "ID 69b6f3cd", or in full, as in an export.
    idStart: /^(?:id(?=.{3}))?([0-9a-f]{1,8})(?:[0-9a-f]{24})?$/.exec(whole)?.[1] ?? null,
  };
}

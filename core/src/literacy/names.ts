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

/** What is searched: spellings, and sounds with their outlines. Each stands between spaces. */
export interface NameIndex {
  searchName: string;
  searchKey: string;
}

export function indexOfWord({ spelling, sounds, outlines }: NameWord): NameIndex {
  return { searchName: ` ${spelling} `, searchKey: ` ${sounds.join(" ")} ${outlines.join(" ")} ` };
}

/** The words run together, since Ram Kumar is also Ramkumar. The full stop marks it as the whole name. */
export function indexOfWhole(words: readonly NameWord[]): NameIndex {
  let spelling = "";
  let sound = "";
  for (const word of words) {
    spelling += word.spelling;
    sound += word.sounds[0];
  }
  return { searchName: ` ${spelling}.`, searchKey: ` ${sound} ` };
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
  /** The whole `searchName` of a name that is just what was typed. Those come first. */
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
    wholeName: indexOfWhole(words).searchName,
    // As it is shown, "ID 69b6f3cd", or in full, as in an export.
    idStart: /^(?:id(?=.{3}))?([0-9a-f]{1,8})(?:[0-9a-f]{24})?$/.exec(whole)?.[1] ?? null,
  };
}

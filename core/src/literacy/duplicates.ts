import type { Student } from "../rows";
import type { Role } from "../users";
import { wordsOf, type NameWord } from "./names";
import { outlineOf } from "./sounds";

type Identity = Pick<Student, "name" | "dob" | "schoolId">;

/** Names that sound the same share one of these, whatever their word order or spacing. */
function signaturesOf(words: readonly NameWord[]): string[] {
  return [0, -1].flatMap((reading) => [
    words
      .map(({ outlines }) => outlines.at(reading))
      .sort()
      .join(" "),
    outlineOf(words.map(({ sounds }) => sounds.at(reading)).join("")),
  ]);
}

/** To index children by: two look like the same child exactly when they share one of these. */
export function duplicateKeysOf({ schoolId, dob, name }: Identity): string[] {
  const words = wordsOf(name);
  if (words.length === 0) return [];
  return [...new Set(signaturesOf(words))].map((signature) => `${schoolId}/${dob}/${signature}`);
}

/** One birth date and school, and a name that sounds the same. */
export function looksLikeSameChild(a: Identity, b: Identity): boolean {
  if (a.schoolId !== b.schoolId || a.dob !== b.dob) return false;
  const keys = duplicateKeysOf(a);
  return duplicateKeysOf(b).some((key) => keys.includes(key));
}

export function mayMerge(role: Role): boolean {
  return role === "coordinator" || role === "admin";
}

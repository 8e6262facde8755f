// Text as staff type it.
import { foldName, unguardCell } from "@field/core";

export function tidyCell(cell: string): string {
  return unguardCell(cell)
    .replace(/[\0\u200b\u200e\u200f]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** What headings, choices and places are compared by: blind to case, spaces and punctuation, but 1-2 is not 12. */
export function wordKey(text: string): string {
  return foldName(text.normalize("NFKC")).replace(/[\p{P}\s]+/gu, (gap, at: number, whole: string) =>
    /\d/.test(whole.charAt(at - 1)) && /\d/.test(whole.charAt(at + gap.length)) ? "-" : "",
  );
}

/** Finds a value by any of its words, which are given with commas between. */
export function vocabulary<Value extends string>(
  words: Record<Value, string>,
): (text: string) => Value | undefined {
  const values = new Map(
    (Object.entries(words) as [Value, string][]).flatMap(([value, list]) =>
      list.split(",").map((word) => [wordKey(word), value] as const),
    ),
  );
  return (text) => values.get(wordKey(text));
}

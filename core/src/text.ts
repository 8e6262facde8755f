const DEVANAGARI_ZERO = 0x0966;

export function asciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** For sorting, and comparing spellings: blind to case, extra spaces and the marks that Hindi typists leave out. */
export function foldName(name: string): string {
  return asciiDigits(name)
    .normalize("NFD")
    .replace(/\u093c|\u200c|\u200d/g, "") // nukta and the invisible joiners
    .replace(/\u0901/g, "\u0902") // chandrabindu as anusvara
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** The ID that staff see and search by. */
export function shortId(id: string): string {
  return id.slice(0, 8);
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** A name to sort by, or several keys in order of weight. False sorts before true. */
type SortKeys = string | (string | boolean)[];

const padNumbers = (key: string): string => key.replace(/\d+/g, (run) => run.padStart(8, "0"));

function compareKeys(a: string[], b: string[]): number {
  const at = a.findIndex((key, index) => key !== b[index]);
  return compareText(a[at] ?? "", b[at] ?? "");
}

/** In dictionary order within each script. Intl's collator would be a native call per comparison on Android. */
export function sortedByFolded<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => (string | boolean)[],
): Item[] {
  return items
    .map((item) => ({ item, keys: keysOf(item).map((key) => padNumbers(String(key))) }))
    .sort((a, b) => compareKeys(a.keys, b.keys))
    .map(({ item }) => item);
}

export function sortedByName<Item>(items: readonly Item[], keysOf: (item: Item) => SortKeys): Item[] {
  return sortedByFolded(items, (item) => [keysOf(item)].flat().map((key) => foldName(String(key))));
}

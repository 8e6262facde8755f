const DEVANAGARI_ZERO = 0x0966;

export function asciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** What search and the duplicate warning compare: blind to case, spacing and Hindi spelling variants. */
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

/** Both the name and what is `wanted` are already folded. */
export function matchesFolded(id: string, name: string, wanted: string): boolean {
  return name.includes(wanted) || shortId(id).startsWith(wanted);
}

export function matchesSearch({ id, name }: { id: string; name: string }, query: string): boolean {
  return matchesFolded(id, foldName(name), foldName(query));
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** In dictionary order within each script. Intl's collator would be a native call per comparison on Android. */
export function foldAndSort<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): { item: Item; folded: string }[] {
  return items
    .map((item) => {
      const folded = foldName(nameOf(item));
      return { item, folded, key: folded.replace(/\d+/g, (run) => run.padStart(8, "0")) };
    })
    .sort((a, b) => compareText(a.key, b.key));
}

export function sortedByName<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  return foldAndSort(items, nameOf).map(({ item }) => item);
}

import type { School } from "../rows";
import { foldName, shortId } from "../text";

type Part = string | null | undefined;
type Line = { id: string; parts: Part[] };

/**
 * A label for each item, by id: its first part, then only those later parts that tell it from its namesakes.
 * Where none does, its ID.
 */
export function distinctLabels<Item extends { id: string }>(
  items: readonly Item[],
  partsOf: (item: Item) => [name: string, ...details: Part[]],
): Map<string, string> {
  const labels = new Map<string, string>();
  function settle(namesakes: Line[], at: number): void {
    const alike = new Map<string, Line[]>();
    for (const line of namesakes) {
      const key = foldName(line.parts[at] ?? "");
      if (!alike.has(key)) alike.set(key, []);
      alike.get(key)?.push(line);
    }
    for (const lines of alike.values()) {
      for (const { id, parts } of at === 0 || alike.size > 1 ? lines : [])
        labels.set(id, [labels.get(id), parts[at]].filter(Boolean).join(" · "));
      if (lines.length > 1 && lines.some(({ parts }) => at + 1 < parts.length)) settle(lines, at + 1);
    }
  }
  settle(
    items.map((item) => ({ id: item.id, parts: [...partsOf(item), shortId(item.id)] })),
    0,
  );
  return labels;
}

export function schoolLabels(schools: readonly School[]): Map<string, string> {
  return distinctLabels(schools, ({ name, district, state, udiseCode }) => [
    name,
    district,
    state,
    udiseCode,
  ]);
}

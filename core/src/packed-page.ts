// A page by column, with each id written once. Random ids do not compress, and are most of a download.
import { packMarks, unpackMarks, type PackedMarks } from "./packed-marks";
import type { RowSets } from "./rows";

type Nested<Leaf> = Leaf | null | Nested<Leaf>[] | { [field: string]: Nested<Leaf> };

/** A column's values or, for ids, how far each lies in `ids` from the one before. */
type Column = unknown[] | { steps: Nested<number>[] };

export interface PackedPage {
  /** Base64 of the ids' bytes, end to end. */
  ids: string;
  /** Marks are packed by roll first. */
  tables: Record<string, Record<string, Column>>;
}

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ID_BYTES = 16;

const holdsIds = (value: unknown): boolean =>
  typeof value === "object"
    ? Object.values(value ?? {}).every(holdsIds)
    : typeof value === "string" && ID.test(value);

const mapValues = <From, To>(record: Record<string, From>, map: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, map(value)]));

function mapLeaves<From extends string | number, To>(
  value: Nested<From>,
  map: (leaf: From) => To,
): Nested<To> {
  if (typeof value !== "object") return map(value);
  if (Array.isArray(value)) return value.map((inner) => mapLeaves(inner, map));
  return value && mapValues(value, (inner) => mapLeaves(inner, map));
}

const toBytes = (id: string): string =>
  id.replace(/-?(\w\w)/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function toId(bytes: string): string {
  const hex = Array.from(bytes, (byte) => byte.charCodeAt(0).toString(16).padStart(2, "0")).join("");
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

export function packPage({ attendance, ...others }: Partial<RowSets>): PackedPage {
  const positions = new Map<string, number>();
  function columnOf(values: unknown[]): Column {
    if (!holdsIds(values)) return values;
    let last = 0;
    const step = (id: string): number => {
      const [before, position] = [last, positions.get(id) ?? positions.size];
      positions.set(id, (last = position));
      return position - before;
    };
    return { steps: mapLeaves(values as Nested<string>, step) as Nested<number>[] };
  }
  const lists = { ...others, ...(attendance && { attendance: packMarks(attendance) }) } as Record<
    string,
    object[]
  >;
  const tables = mapValues(lists, (rows) =>
    Object.fromEntries(
      Object.keys(rows[0] ?? {}).map((field) => [
        field,
        columnOf(rows.map((row) => row[field as keyof object])),
      ]),
    ),
  );
  return { ids: btoa([...positions.keys()].map(toBytes).join("")), tables };
}

export function unpackPage(page: PackedPage): Partial<RowSets> {
  const bytes = atob(page.ids);
  const ids = Array.from({ length: bytes.length / ID_BYTES }, (_, at) =>
    toId(bytes.slice(at * ID_BYTES, (at + 1) * ID_BYTES)),
  );
  function valuesOf(column: Column): unknown[] {
    let position = 0;
    return Array.isArray(column)
      ? column
      : (mapLeaves(column.steps, (step: number) => ids[(position += step)]) as unknown[]);
  }
  const { attendance, ...others } = mapValues(page.tables, (packed) => {
    const columns = Object.entries(mapValues(packed, valuesOf));
    return (columns[0]?.[1] ?? []).map((_, at): object =>
      Object.fromEntries(columns.map(([field, values]) => [field, values[at]])),
    );
  });
  return { ...others, ...(attendance && { attendance: unpackMarks(attendance as PackedMarks[]) }) };
}

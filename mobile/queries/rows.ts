import {
  firstHeldDay,
  HISTORY_TABLES,
  isHeadOffice,
  ON_DEMAND_TABLES,
  type Rows,
  type TableName,
} from "@field/core";
import type { Filter, RowSource, SliceRequest, SyncEngine } from "@field/sync";
import { hashKey, keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useServices, useUser } from "@/contexts/services";
import { useToday } from "./clock";
import { ROWS, SLICE, tablesRead } from "./freshness";

const SLICE_FRESH_MS = 30_000;

interface Options {
  /** Where to fetch the rows that this phone does not hold: head office's, and days before the last 45. */
  slice?: SliceRequest;
  enabled?: boolean;
  /** Shows the last key's rows while the next are read, as for a search. */
  keepPrevious?: boolean;
}

export interface RowsQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

type Source = RowSource & Pick<SyncEngine, "readPhoto">;

/**
 * Reads rows, and reads again whenever a table that `read` touched changes. `key` must hold all that `read` uses.
 * When a slice is needed and cannot be fetched the query fails as offline, so it is never taken for empty.
 */
export function useRows<Data extends NonNullable<unknown> | null>(
  key: QueryKey,
  read: (source: Source) => Promise<Data>,
  { slice, enabled = true, keepPrevious }: Options = {},
): RowsQuery<Data> {
  const { engine, queryClient } = useServices();
  const notHeld = useTablesNotHeld(slice);
  const sliceKey = [SLICE, slice, notHeld];
  const fetchSlice = (): Promise<RowSource> =>
    queryClient.fetchQuery({
      queryKey: sliceKey,
      queryFn: () => engine.slice({ ...slice, tables: notHeld }),
      staleTime: SLICE_FRESH_MS,
      structuralSharing: false,
    });

  const queryKey = [ROWS, ...key, notHeld.length > 0 ? slice : null];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn() {
      const touched = new Set<TableName | "photos">();
      const query = queryClient.getQueryCache().get(hashKey(queryKey));
      if (query) tablesRead.set(query, touched);
      return read({
        async read(table, filter) {
          touched.add(table);
          return (notHeld.includes(table) ? await fetchSlice() : engine).read(table, filter);
        },
        readPhoto(student) {
          touched.add("photos");
          return engine.readPhoto(student);
        },
      });
    },
    enabled,
    // The store says when it changes; the server does not.
    staleTime: notHeld.length > 0 ? 0 : Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  async function refresh(): Promise<unknown> {
    await queryClient.invalidateQueries({ queryKey: sliceKey });
    return refetch();
  }
  return { data, error, refetch: refresh };
}

function useTablesNotHeld(slice: SliceRequest | undefined): TableName[] {
  const { role } = useUser();
  const today = useToday();
  if (!slice) return [];
  const reachesBack = slice.from !== undefined && slice.from < firstHeldDay(today);
  const tables = isHeadOffice(role) ? ON_DEMAND_TABLES : reachesBack ? HISTORY_TABLES : [];
  return tables.filter((table) => slice.tables?.includes(table) ?? true);
}

/** One table's rows from the store, in no set order. */
export function useTable<Table extends TableName>(
  table: Table,
  filter?: Filter<Table>,
): RowsQuery<Rows[Table][]> {
  return useRows(["table", table, filter], (source) => source.read(table, filter));
}

import type { TableName } from "@field/core";
import type { SyncEngine } from "@field/sync";
import type { Query, QueryClient, QueryFilters } from "@tanstack/react-query";
import { onSynced } from "@/contexts/syncBadge";
import type { FigureCache } from "@/utils/figureCache";

/** The first part of a query's key says where its data comes from. */
export const ROWS = "rows";
export const SLICE = "slice";
export const FIGURES = "figures";

/** The tables that each read of rows has touched, noted as it runs. */
export const tablesRead = new WeakMap<Query, Set<TableName | "photos">>();

async function readAgain(client: QueryClient, filters: QueryFilters): Promise<void> {
  // A screen that opens later must not start from the old rows: a form would keep them.
  client.removeQueries({
    ...filters,
    predicate: (query) => query.getObserversCount() === 0 && (filters.predicate?.(query) ?? true),
  });
  // Invalidating alone would let a first read, begun before the change, stand as fresh.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

/** Ties the caches to the engine's events. Returns the functions that unsubscribe. */
export function keepQueriesFresh(
  engine: SyncEngine,
  client: QueryClient,
  figures: FigureCache,
): (() => void)[] {
  return [
    engine.on("changed", (tables) => {
      const predicate = (query: Query): boolean => tables.some((table) => tablesRead.get(query)?.has(table));
      void readAgain(client, { queryKey: [ROWS], predicate });
    }),
    engine.on("forget", () => {
      void figures.clear();
      void client.resetQueries({ queryKey: [FIGURES] });
      client.removeQueries({ queryKey: [SLICE] });
      void readAgain(client, { queryKey: [ROWS] });
    }),
    onSynced(() => {
      void client.invalidateQueries({ queryKey: [FIGURES] });
      void client.invalidateQueries({
        queryKey: [ROWS],
        predicate: (query) => query.state.status === "error",
      });
    }),
  ];
}

import type { Batch, Group, Level, SkillClass, Student } from "@field/core";
import type { Action, DiscardedChange, PendingChange, Said } from "@field/sync";
import { useMemo } from "react";
import { useEngine, useSyncStatus } from "@/contexts/services";
import { useRows, type RowsQuery } from "./rows";

/** The rows that put a change into words, by id. One that has left the phone is missing. */
export interface Names {
  students: Map<string, Student>;
  groups: Map<string, Group>;
  batches: Map<string, Batch>;
  classes: Map<string, SkillClass>;
  levels: Map<string, Level>;
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

function studentIdOf(change: Said): string | null {
  if (change.table === "photos") return change.studentId;
  return "studentId" in change.row ? change.row.studentId : null;
}

export function useUnsettledChanges(): {
  pending: Action<PendingChange>[];
  discarded: Action<DiscardedChange>[];
  names: RowsQuery<Names>;
} {
  const engine = useEngine();
  // The engine gives a new status whenever either list changes.
  const status = useSyncStatus();
  const { pending, discarded } = useMemo(
    () => ({ status, pending: engine.pendingActions(), discarded: engine.discardedActions() }),
    [engine, status],
  );
  const studentIds = [
    ...new Set(
      [...pending, ...discarded].flatMap(({ changes }) =>
        changes.flatMap((change) => studentIdOf(change) ?? []),
      ),
    ),
  ];
  const names = useRows(
    ["changeNames", studentIds],
    async (source) => ({
      students: byId(await source.read("students", { id: studentIds })),
      groups: byId(await source.read("groups")),
      batches: byId(await source.read("batches")),
      classes: byId(await source.read("skillClasses")),
      levels: byId(await source.read("levels")),
    }),
    { keepPrevious: true },
  );
  return { pending, discarded, names };
}

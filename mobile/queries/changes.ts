import {
  isHeadOffice,
  type Group,
  type Level,
  type SkillClass,
  type StaffMember,
  type Student,
} from "@field/core";
import type { Action, DiscardedChange, PendingChange, ListedChange } from "@field/sync";
import { useMemo } from "react";
import { useEngine, useSyncStatus, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { readBatchNames } from "./batchNames";
import { byId } from "./places";
import { useRows, type RowsQuery } from "./rows";

/** The rows that put a change into words, by id. One that has left the phone is missing. */
export interface Names {
  students: Map<string, Student>;
  groups: Map<string, Group>;
  batchNames: Map<string, string>;
  staff: Map<string, StaffMember>;
  classes: Map<string, SkillClass>;
  levels: Map<string, Level>;
}

function studentIdOf(change: ListedChange): string | null {
  if (change.table === "photos") return change.studentId;
  return "studentId" in change.row ? change.row.studentId : null;
}

export function useUnsettledChanges(): {
  pending: Action<PendingChange>[];
  discarded: Action<DiscardedChange>[];
  names: RowsQuery<Names>;
} {
  const engine = useEngine();
  const format = useFormat();
  const holdsStudents = !isHeadOffice(useUser().role);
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
    ["changeNames", studentIds, format.language],
    async (source) => ({
      students: byId(holdsStudents ? await source.read("students", { id: studentIds }) : []),
      groups: byId(await source.read("groups")),
      batchNames: await readBatchNames(source, format),
      staff: byId(await source.read("users")),
      classes: byId(await source.read("skillClasses")),
      levels: byId(await source.read("levels")),
    }),
    { keepPrevious: true },
  );
  return { pending, discarded, names };
}

// The Outbox and the discarded list as the user reads them.
import { keyOf, type Mark } from "@field/core";
import type { Discard } from "./discards";
import type { Item } from "./items";
import type { Action, DiscardedChange, ListedChange, PendingChange, SyncStatus } from "./types";

function listed(item: Item): ListedChange {
  if (item.table === "photos") return { table: "photos", op: item.op, studentId: item.payload.studentId };
  const { table, op, payload: row, changed, placeName } = item;
  return { table, op, row, changed, placeName } as ListedChange;
}

function byAction<Entry extends Item, Listed>(
  items: readonly Entry[],
  list: (item: Entry) => Listed,
): Action<Listed>[] {
  const actions = new Map<string, Action<Listed>>();
  for (const item of items) {
    const action = actions.get(item.actionId) ?? { id: item.actionId, savedAt: item.savedAt, changes: [] };
    action.changes.push(list(item));
    actions.set(action.id, action);
  }
  return [...actions.values()];
}

export function pendingActions(items: readonly Item[]): Action<PendingChange>[] {
  return byAction(items, (item) => ({ ...listed(item), attempts: item.attempts, lastError: item.lastError }));
}

export function discardedActions(discards: Discard[]): Action<DiscardedChange>[] {
  const newestFirst = [...discards].sort(
    (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt) || a.number - b.number,
  );
  return byAction(newestFirst, (discard) => {
    const { cause, field, lost, replacedBy, discardedAt } = discard;
    return { ...listed(discard), cause, field, lost, replacedBy, discardedAt };
  });
}

const recordOf = (item: Item): string =>
  item.table === "photos"
    ? `students/${item.payload.studentId}`
    : `${item.table}/${keyOf(item.table, item.payload)}`;

const countRecords = (items: readonly Item[]): number => new Set(items.map(recordOf)).size;

const countsInEngagement = ({ table, payload }: Item): boolean =>
  table === "enrolments" || (table === "attendance" && Boolean((payload as Mark).batchId));

export function pendingCounts(
  items: readonly Item[],
): Pick<SyncStatus, "pending" | "pendingEngagement" | "oldestPendingAt"> {
  return {
    pending: countRecords(items),
    pendingEngagement: countRecords(items.filter(countsInEngagement)),
    oldestPendingAt: items[0]?.savedAt ?? null,
  };
}

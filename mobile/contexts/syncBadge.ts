import type { SyncStatus } from "@field/sync";
import { create } from "zustand";

/** The engine's status, for screens. It is null while nobody is signed in. */
export const useSyncBadge = create<{ status: SyncStatus | null }>(() => ({ status: null }));

/** Calls back after each sync that reached the server. Returns a function that unsubscribes. */
export function onSynced(listener: () => void): () => void {
  return useSyncBadge.subscribe(({ status }, before) => {
    if (status && status.lastSyncAt !== before.status?.lastSyncAt) listener();
  });
}

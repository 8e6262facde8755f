import type { User } from "@field/core";
import type { SyncEngine, SyncStatus } from "@field/sync";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import { useSyncBadge } from "@/stores/syncBadge";
import type { Services } from "./openServices";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("Nobody is signed in");
  return services;
}

export const useEngine = (): SyncEngine => useServices().engine;

/** Follows changes of role and Scopes. */
export function useUser(): User {
  const engine = useEngine();
  return useSyncExternalStore(
    useCallback((notify) => engine.on("user", notify), [engine]),
    () => engine.user,
  );
}

export function useSyncStatus(): SyncStatus {
  const engine = useEngine();
  return useSyncBadge((badge) => badge.status) ?? engine.status;
}

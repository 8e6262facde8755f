import type { User } from "@field/core";
import type { SyncEngine, SyncStatus } from "@field/sync";
import type { QueryClient } from "@tanstack/react-query";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { FigureCache } from "@/utils/figureCache";
import { useSyncBadge } from "./syncBadge";

/** All that belongs to one user on one server. Nothing in it outlives their sign-out. */
export interface Services {
  serverUrl: string;
  engine: SyncEngine;
  queryClient: QueryClient;
  figures: FigureCache;
  /** Stops, keeping everything. */
  close(): Promise<void>;
  /** Stops, and wipes what was downloaded. */
  signOut(reason: SignOutReason): Promise<void>;
}

/** The user chose to, an admin disabled the account, or the server no longer knows the session. */
export type SignOutReason = "chosen" | "disabled" | "ended";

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

import type { SyncEvents } from "./types";

type Listener<Name extends keyof SyncEvents> = (event: SyncEvents[Name]) => void;

export class Events {
  private readonly listeners: { [Name in keyof SyncEvents]: Set<Listener<Name>> } = {
    status: new Set(),
    changed: new Set(),
    discarded: new Set(),
    user: new Set(),
    tokens: new Set(),
    forget: new Set(),
    signedOut: new Set(),
  };

  on<Name extends keyof SyncEvents>(name: Name, listener: Listener<Name>): () => void {
    this.listeners[name].add(listener);
    return () => void this.listeners[name].delete(listener);
  }

  emit<Name extends keyof SyncEvents>(name: Name, event: SyncEvents[Name]): void {
    for (const listener of [...this.listeners[name]]) listener(event);
  }
}

import { MINUTE_MS } from "@field/core";
import { RequestError } from "./errors";
import type { Timers } from "./ports";
import type { SyncStatus } from "./types";

const RETRY_DELAYS_MS = [MINUTE_MS / 2, 2 * MINUTE_MS, 10 * MINUTE_MS];
/** Lets a registration and its photo, or a quick correction, go in one sync. */
const AFTER_SAVE_MS = 1000;

/** Decides when to sync: one at a time, with the retries that the specification sets. */
export class Scheduler {
  failure: SyncStatus["failure"] = null;
  /** On the phone's own clock. */
  retryAt: number | null = null;
  private running: Promise<void> | null = null;
  private wanted = false;
  /** The user asked, so the next sync does not wait for a busy server. */
  private insisted = false;
  private stopped = false;
  private retries = 0;
  /** Until then the server has asked to be left alone, and only `syncNow` calls it. */
  private busyUntil = 0;
  /** Bounds that wait, should the phone's clock be put back. */
  private askedToWaitMs = 0;
  private hintedOnline = true;
  /** NetInfo says so, and no reply since has proved it wrong. */
  private knownOffline = false;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly timers: Timers,
    private readonly syncOnce: () => Promise<void>,
    private readonly onChange: () => void,
  ) {}

  get phase(): SyncStatus["phase"] {
    if (this.running) return "syncing";
    if (this.knownOffline || this.failure === "offline") return "offline";
    return this.failure ? "failed" : "idle";
  }

  /** Always tries, and starts the retries afresh. Resolves after a sync that began after this call. */
  syncNow(): Promise<void> {
    this.insisted = true;
    return this.runAfresh();
  }

  afterSave(): void {
    if (!this.knownOffline) this.syncAfter(AFTER_SAVE_MS);
  }

  setOnline(online: boolean): void {
    if (online === this.hintedOnline) return;
    this.hintedOnline = online;
    this.knownOffline = !online;
    // Time offline spends no retries: the reconnect will sync.
    if (!online) this.clearTimer();
    else if (this.busyForMs > 0) this.syncAfter(0);
    else void this.runAfresh();
    this.onChange();
  }

  /** Something got through. A poor link that still makes headway keeps its retries. */
  noteProgress(): void {
    this.retries = 0;
    this.knownOffline = false;
  }

  stop(): void {
    this.stopped = true;
    this.clearTimer();
  }

  private get busyForMs(): number {
    return Math.min(this.busyUntil - this.timers.now(), this.askedToWaitMs);
  }

  private syncAfter(delayMs: number): void {
    if (this.stopped) return;
    this.clearTimer();
    if (this.busyForMs > 0) this.retryAt = this.timers.now() + this.busyForMs;
    this.cancelTimer = this.timers.after(Math.max(delayMs, this.busyForMs), () => void this.runAfresh());
  }

  private runAfresh(): Promise<void> {
    this.retries = 0;
    return this.run();
  }

  private run(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    this.wanted = true;
    if (!this.running) {
      // Begun a tick later, so that triggers which fire together share one sync.
      this.running = Promise.resolve().then(() => this.syncWhileWanted());
      this.onChange();
    }
    return this.running;
  }

  private async syncWhileWanted(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = this.insisted = false;
      this.clearTimer();
      try {
        await this.syncOnce();
        this.failure = null;
        this.askedToWaitMs = 0;
        this.noteProgress();
      } catch (error) {
        this.failure = error instanceof RequestError ? error.failure : "storage";
        this.askedToWaitMs = error instanceof RequestError ? error.retryAfterMs : 0;
        this.busyUntil = this.timers.now() + this.askedToWaitMs;
        if (this.askedToWaitMs > 0) this.wanted = this.insisted;
      }
    }
    this.running = null;
    if (this.stopped) return;
    if (this.failure) this.scheduleRetry();
    this.onChange();
  }

  private scheduleRetry(): void {
    // A timer that is set belongs to a save made during this sync.
    if (this.cancelTimer) return this.syncAfter(AFTER_SAVE_MS);
    const scheduled = RETRY_DELAYS_MS[this.retries];
    if (scheduled === undefined || this.knownOffline) return;
    const delay = Math.max(scheduled, this.busyForMs);
    this.retries += 1;
    this.retryAt = this.timers.now() + delay;
    this.cancelTimer = this.timers.after(delay, () => void this.run());
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.retryAt = null;
  }
}

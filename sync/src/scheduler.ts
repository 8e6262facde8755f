import { MINUTE_MS } from "@field/core";
import { ApiError } from "./errors";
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
  private stopped = false;
  private retries = 0;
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
    this.retries = 0;
    return this.run();
  }

  afterSave(): void {
    if (this.knownOffline || this.stopped) return;
    this.clearTimer();
    this.cancelTimer = this.timers.after(AFTER_SAVE_MS, () => void this.syncNow());
  }

  setOnline(online: boolean): void {
    if (online === this.hintedOnline) return;
    this.hintedOnline = online;
    this.knownOffline = !online;
    if (online) return void this.syncNow();
    // Time offline spends no retries: the reconnect will sync.
    this.clearTimer();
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
      this.wanted = false;
      this.clearTimer();
      try {
        await this.syncOnce();
        this.failure = null;
        this.noteProgress();
      } catch (error) {
        this.failure = error instanceof ApiError ? error.failure : "storage";
      }
    }
    this.running = null;
    if (this.stopped) return;
    if (this.failure) this.scheduleRetry();
    this.onChange();
  }

  private scheduleRetry(): void {
    const delay = RETRY_DELAYS_MS[this.retries];
    // A timer that is set belongs to a save made during this sync, and comes sooner.
    if (delay === undefined || this.knownOffline || this.cancelTimer) return;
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

import { DAY_MS, dayAt, daysBetween, MINUTE_MS, type Day, type Instant } from "@field/core";
import type { Timers } from "./ports";
import type { SyncEngine } from "./types";

const TRUSTED_FOR_DAYS = 30;
/** A phone that sets its clock from the network steps it back by seconds. */
const STEP_BACK_MS = MINUTE_MS;

/** In epoch milliseconds. */
export interface ClockSetting {
  offset: number;
  serverTime: number;
  /** When the server or the user last told the date. */
  checkedAt: number;
}

/** The phone's clock, corrected by what the server last said. */
export class Clock {
  constructor(
    private readonly timers: Timers,
    public setting: ClockSetting,
    public utcOffsetMinutes: number,
  ) {}

  now(): number {
    return this.timers.now() + this.setting.offset;
  }

  /** For what expires: a clock that has just been put back must not age it. */
  notBeforeLastSync(): number {
    return Math.max(this.now(), this.setting.serverTime);
  }

  today(): Day {
    return dayAt(this.now(), this.utcOffsetMinutes);
  }

  get doubtful(): boolean {
    // Never checked: there is nothing to hold it against.
    if (this.setting.checkedAt === 0) return false;
    const elapsed = this.now() - this.setting.checkedAt;
    return elapsed < -STEP_BACK_MS || elapsed > TRUSTED_FOR_DAYS * DAY_MS;
  }

  get restsOnUser(): boolean {
    return this.setting.checkedAt !== this.setting.serverTime;
  }

  doubtAbout(today: Day): ReturnType<SyncEngine["doubtAbout"]> {
    const lastSyncOn = dayAt(this.setting.serverTime, this.utcOffsetMinutes);
    if (today < lastSyncOn) return { reason: "too_early", lastSyncOn };
    return daysBetween(lastSyncOn, today) > TRUSTED_FOR_DAYS ? { reason: "too_late", lastSyncOn } : null;
  }

  setByServer(serverTime: Instant): void {
    this.setTo(Date.parse(serverTime));
    this.setting.serverTime = this.setting.checkedAt;
  }

  /** Keeps the time of day. No answer can move the clock before the last sync. */
  setByUser(today: Day): void {
    this.setTo(Math.max(this.now() + daysBetween(this.today(), today) * DAY_MS, this.setting.serverTime));
  }

  private setTo(time: number): void {
    this.setting = { ...this.setting, offset: time - this.timers.now(), checkedAt: time };
  }
}

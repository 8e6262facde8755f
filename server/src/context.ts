import { dayAt, type Day, type Language } from "@field/core";
import type { Db } from "./db/database";

export interface CodeMessage {
  email: string;
  code: string;
  language: Language;
}

export interface Invitee {
  email: string;
  name: string;
}

/** All that the server's jobs take from outside. */
export interface Context {
  db: Db;
  /** Epoch milliseconds. */
  now(): number;
  utcOffsetMinutes(): number;
  /** Rejects when the code could not be sent. */
  sendCode(message: CodeMessage): Promise<void>;
  /** Only where there is a mail server. Never rejects: the invitation stands without its mail. */
  sendInvitation?(invitee: Invitee): Promise<void>;
}

export interface Moment {
  now: number;
  utcOffsetMinutes: number;
}

export function momentOf(context: Context): Moment {
  return { now: context.now(), utcOffsetMinutes: context.utcOffsetMinutes() };
}

export function todayOf(context: Context): Day {
  return dayAt(context.now(), context.utcOffsetMinutes());
}

/** A zone's offset at any moment. Throws a RangeError for a zone that does not exist. */
export function zoneOffset(timeZone: string): (epochMs: number) => number {
  const format = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
  return (epochMs) => {
    const [, sign = "+", hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(epochMs)) ?? [];
    return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

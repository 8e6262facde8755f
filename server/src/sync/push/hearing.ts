// What judging a push works with, and what it gives.
import type { Fault, Instant, PushResult, WritableTable } from "@field/core";
import type { Actors } from "./actors";
import type { WriteRequest } from "./parse";
import type { Stored, WorkingSet } from "./working-set";

export interface Verdict extends Pick<PushResult, "result" | "reason" | "field" | "lost"> {
  /** With `ok`: the row as the request left it, if its writer may keep that under the key that they sent. */
  row?: Stored[WritableTable];
}

export interface Hearing {
  set: WorkingSet;
  actors: Actors;
  /** All of the push. */
  requests: WriteRequest[];
  now: Instant;
  /** No change can have been made after this. */
  latest: Instant;
  utcOffsetMinutes: number;
  afterRestore: boolean;
}

export const refuse = (fault: Fault): Verdict => ({ result: "forbidden", ...fault });

/** A time in the future would beat every honest edit until then. */
export const timeGiven = ({ updatedAt }: WriteRequest, { now, latest }: Hearing): Instant =>
  updatedAt === null ? now : updatedAt < latest ? updatedAt : latest;

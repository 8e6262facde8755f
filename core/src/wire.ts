// What phones and the server say to each other.
import type { Day, Instant } from "./dates";
import type { PackedMarks } from "./packed-marks";
import type { PackedPage } from "./packed-page";
import type { Reason } from "./reasons";
import type { Rows, RowSets, TableName, WritableTable } from "./rows";
import type { User } from "./users";

export interface ErrorReply {
  error: string;
  [detail: string]: unknown;
}

export interface SessionReply {
  token: string;
  refreshToken: string;
  user: User;
  utcOffsetMinutes: number;
  serverTime: Instant;
}

export interface PushItem {
  id: string;
  table: WritableTable;
  op: "insert" | "update" | "delete";
  /** The delete of a mark may add `seenAt`, the time of the mark that its sender saw, beside its `markedBy`. */
  payload: object;
  /** The fields that the person changed. Left out, every field in the payload counts. */
  changed?: string[];
}

export interface PushRequest {
  items: PushItem[];
  /** The server was restored lately, so what an item depends on may still be on another phone. */
  afterRestore?: boolean;
}

/**
 * Names the server's history and a stamp in it. A phone returns the latest as the `history` parameter of a
 * push, a pull or an admin call, and gets 409 `{error: "restored", history}` if the server has lost it.
 */
export type HistoryMark = string;

export interface PushResult {
  id: string;
  result: "ok" | "conflict" | "forbidden";
  reason?: Reason;
  /** The field that `reason` is about. */
  field?: string;
  row?: Rows[WritableTable];
  /** With `conflict`: the fields that lost to newer values. The others were stored. */
  lost?: string[];
  /** The user holds no row under this item's key now: it was deleted or merged, or is out of their reach. */
  gone?: true;
  /** The time that the server gave the item, when that is not the payload's. */
  updatedAt?: Instant;
  /** With `afterRestore`: the refusal left no receipt, and the same item may yet be accepted. */
  retry?: true;
}

export interface PushReply {
  serverTime: Instant;
  history: HistoryMark;
  results: PushResult[];
}

/** The photo that stands after a PUT or DELETE. `lost` and `updatedAt` are as in a push's result. */
export interface PhotoReply {
  photoPath: string | null;
  lost?: true;
  updatedAt?: Instant;
  history?: HistoryMark;
}

export interface PageQuery {
  page?: string;
  compact?: boolean;
  columns?: boolean;
}

export interface PullQuery extends PageQuery {
  since?: Instant;
  /** Items left in the Outbox. With 0, a finished pull counts as "this phone is up to date". */
  pending?: number;
  history?: HistoryMark;
  /** With no `since`: list the students deleted after this, for a phone that kept work through a sign-out. */
  erasedSince?: Instant;
}

export interface PullReply {
  serverTime: Instant;
  utcOffsetMinutes: number;
  user: User;
  history: HistoryMark;
  reset: boolean;
  changes: Partial<RowSets>;
  /** With `packed=true`, in place of `changes.attendance`. */
  marks?: PackedMarks[];
  /** With `columns=true`, in place of all `changes`. */
  columns?: PackedPage;
  /** In a whole download: this page and those before it hold all that today's rolls need. */
  todayReady?: true;
  /** Ids; with `compact=true`, marks are named by their keys. */
  removed: Partial<Record<TableName, string[]>>;
  /**
   * On a pull's last page: students whose data was deleted since the last pull, in reach or not. A phone may
   * still hold their name in a slice or in a change that was discarded.
   */
  erased?: string[];
  nextPage: string | null;
  cursor: Instant;
}

/** Names exactly one of a school, group, batch, student or search. */
export interface SliceQuery {
  schoolId?: string;
  groupId?: string;
  batchId?: string;
  studentId?: string;
  /** Part of a name, or the start of an ID. */
  q?: string;
  /** Bounds on marks and session logs; a bound that is left out is open. */
  from?: Day;
  to?: Day;
  /** Only these tables, separated by commas. */
  tables?: string;
}

/** When a member of staff's phone last finished a sync, and last did so with nothing left to send. */
export interface StaffSync {
  userId: string;
  lastSyncAt: Instant;
  lastCleanSyncAt: Instant | null;
  pending: number;
}

// The engine as the app sees it.
import type {
  Day,
  DayRange,
  DeletableTable,
  Draft,
  Instant,
  Invitation,
  MarkStatus,
  Reason,
  Rows,
  SessionReply,
  SliceQuery,
  TableName,
  TABLES,
  User,
  UserChange,
  WritableTable,
} from "@field/core";
import type { Failure } from "./errors";

export type Tokens = Pick<SessionReply, "token" | "refreshToken">;

/** What the app keeps between launches. `serverTime` is the sign-in's, and sets the clock once. */
export interface Session extends Tokens, Pick<SessionReply, "user" | "utcOffsetMinutes"> {
  serverUrl: string;
  serverTime?: Instant;
}

/** A new row, or a mark. If the phone has a row with its key, the fields that differ are an edit. */
export type Write<Table extends WritableTable = WritableTable> = {
  [T in Table]: { table: T; row: Draft<T> & { id?: string } };
}[Table];

/** What names a row: its id, or its natural key. */
export type RowKey<Table extends WritableTable> = Table extends "attendance"
  ? { studentId: string; date: Day; groupId?: string | null; batchId?: string | null }
  : Table extends "enrolments"
    ? { batchId: string; studentId: string }
    : { id: string };

/** The key of a row, and only the fields that the person touched. Null clears one. */
export type Edit<Table extends WritableTable = WritableTable> = {
  [T in Table]: { table: T; edit: RowKey<T> & Partial<Draft<T>> };
}[Table];

export type Removal<Table extends DeletableTable = DeletableTable> = {
  [T in Table]: { table: T; remove: RowKey<T> };
}[Table];

export type RowChange = Write | Edit | Removal;

/** The row that each change left, in order. */
export type Saved<Changes extends readonly RowChange[]> = {
  [At in keyof Changes]: Changes[At] extends Removal ? undefined : Rows[Changes[At]["table"]];
};

type IndexedField<Table extends TableName> = (typeof TABLES)[Table] extends { indexed: readonly (infer F)[] }
  ? F & string
  : never;

/** Each field equals a value, is in a list or lies in a range. An `undefined` one does not filter. */
export type Filter<Table extends TableName> = {
  [Field in IndexedField<Table> | (Table extends "attendance" ? never : "id")]?:
    string | readonly string[] | (Field extends "date" ? Partial<DayRange> : never);
};

/** The store or a slice, with this phone's pending changes laid over it. Rows come in no set order. */
export interface RowSource {
  read<Table extends TableName>(table: Table, filter?: Filter<Table>): Promise<Rows[Table][]>;
}

export type SliceRequest = Omit<SliceQuery, "page" | "compact" | "tables"> & { tables?: TableName[] };

export interface SyncStatus {
  phase: "idle" | "syncing" | "offline" | "failed";
  /** Why the last sync did not finish. */
  failure: Failure | "storage" | null;
  /** Null after a failure means that the timers have ended. */
  nextRetryAt: Instant | null;
  lastSyncAt: Instant | null;
  /** Whether the first download has finished. Until then an empty table proves nothing. */
  downloaded: boolean;
  /** Set during a download of several pages. A first download starts with what today's rolls need. */
  download: { rows: number; todayReady: boolean } | null;
  /** Records with anything unsent: a registration with its photo is 1. */
  pending: number;
  /** Those that Engagement would count: batch marks and enrolments. */
  pendingEngagement: number;
  oldestPendingAt: Instant | null;
  discarded: number;
  /** Those that came since `markDiscardsSeen`. */
  unseenDiscards: number;
  /** Ask for today's date, and pass the answer to `confirmToday`. Saves are refused until then. */
  clockDoubtful: boolean;
  /** Today's date rests on the user's answer until the next sync, and `confirmToday` can change it. */
  dateAnswered: boolean;
}

/** A change as the user reads it in a list. A deleted student's personal fields are blank. */
export type ListedChange =
  | {
      [T in WritableTable]: {
        table: T;
        op: "insert" | "update" | "delete";
        row: Rows[T];
        /** The fields of `row` that an edit changed. */
        changed?: string[];
        /** The group's name, or the batch's class and name, when the change was saved. */
        placeName?: string;
      };
    }[WritableTable]
  | { table: "photos"; op: "update" | "delete"; studentId: string };

export type DiscardCause = Reason | "conflict" | "photo_refused" | "photo_lost";

export interface DiscardDetails {
  cause: DiscardCause;
  /** The field that a refusal is about. */
  field: string | null;
  /** With `conflict`: the fields that lost to newer values. The others were stored. */
  lost?: string[];
  /** With `conflict`, for a mark: what stands in its place, and whose that is. Nulls if it was taken back. */
  replacedBy?: { status: MarkStatus | null; userId: string | null };
}

export type PendingChange = ListedChange & { attempts: number; lastError: string | null };
export type DiscardedChange = ListedChange & DiscardDetails & { discardedAt: Instant };

/** The changes of one `save` or `savePhoto`. */
export interface Action<Listed> {
  id: string;
  savedAt: Instant;
  changes: Listed[];
}

export interface SyncEvents {
  status: SyncStatus;
  /** Reads of these, from the store or a slice, may now answer differently. */
  changed: (TableName | "photos")[];
  /** At most once per sync: how many changes were not allowed, and how many lost to newer ones. */
  discarded: { refused: number; conflicts: number };
  /** Keep these in the cached session. */
  user: Pick<Session, "user" | "utcOffsetMinutes">;
  tokens: Tokens;
  /** The user's reach changed, or students were deleted: drop whatever the app has cached from the server. */
  forget: null;
  /** The server ended the session. The engine has stopped and wiped its store. */
  signedOut: { reason: "disabled" | "ended" };
}

export type QueryParams = Record<string, string | number | boolean | undefined>;

/** Calls as the signed-in user, refreshing the token when needed. Each fails with a `RequestError`. */
export interface Api {
  get<Reply>(path: string, params?: QueryParams): Promise<Reply>;
  /** Null when the server still holds the version that `etag` names. */
  getIfChanged<Reply>(
    path: string,
    params: QueryParams,
    etag: string | null,
  ): Promise<{ data: Reply; etag: string | null } | null>;
  /** A CSV file, with any byte-order mark taken off. */
  getText(path: string, params?: QueryParams): Promise<string>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
  /** Uploads a file, with a long time-out. */
  postBytes<Reply>(path: string, params: QueryParams, bytes: Uint8Array): Promise<Reply>;
  patch<Reply>(path: string, body: object): Promise<Reply>;
}

/** Changes that need a connection. The phone keeps them, and makes them again if the server is restored. */
export interface AdminCalls {
  /** Pass the same `id` (from `newId`) on each try, so that one whose reply was lost can be repeated. */
  invite(invitation: Invitation): Promise<User>;
  changeUser(id: string, change: UserChange): Promise<User>;
  decide(requestId: string, decision: "approve" | "reject"): Promise<void>;
}

/** One user's work against one server. Head office can `read` an on-demand table only from a slice. */
export interface SyncEngine extends RowSource {
  readonly user: User;
  readonly utcOffsetMinutes: number;
  /** A new object on each change. */
  readonly status: SyncStatus;
  readonly api: Api;
  readonly admin: AdminCalls;
  /** Returns a function that unsubscribes. */
  on<Name extends keyof SyncEvents>(name: Name, listener: (event: SyncEvents[Name]) => void): () => void;

  /**
   * Saves one user action, whole or not at all; fails with `InvalidChange` or `StorageError`.
   * A change that leaves its row as it is queues nothing. Pass only the marks that the user set.
   */
  save<const Changes extends readonly RowChange[]>(changes: Changes): Promise<Saved<Changes>>;
  /** For a new row that another change of the same action refers to. */
  newId(): string;
  /** Queues a JPEG of at most `LIMITS.photoBytes`, which supersedes any unsent one. */
  savePhoto(studentId: string, jpeg: Uint8Array): Promise<void>;
  removePhoto(studentId: string): Promise<void>;
  /** The unsent photo, else the downloaded one, else the server's (which may fail with `RequestError`). */
  readPhoto(student: { id: string; photoPath: string | null }): Promise<Uint8Array | null>;
  /**
   * Fetches rows on demand, and keeps them in memory, where later saves, answers and deletions show.
   * With no connection it answers with an earlier copy, or fails with `RequestError`.
   */
  slice(request: SliceRequest): Promise<RowSource>;

  /** Oldest first. */
  pendingActions(): Action<PendingChange>[];
  /** The last 30 days', newest first. */
  discardedActions(): Action<DiscardedChange>[];
  markDiscardsSeen(): Promise<void>;

  /** The corrected clock, in epoch milliseconds. */
  now(): number;
  today(): Day;
  /** Why to question an answer before `confirmToday`: it is before the last sync, or over 30 days after. */
  doubtAbout(day: Day): { reason: "too_early" | "too_late"; lastSyncOn: Day } | null;
  confirmToday(day: Day): Promise<void>;

  /** "Sync now", app open and return to the foreground: always tries. Never fails; see `status`. */
  sync(): Promise<void>;
  /** NetInfo's hint. A reconnect starts a sync. */
  setOnline(online: boolean): void;
  /** Stops, keeping everything. */
  close(): Promise<void>;
  /** Stops, then wipes all but the Outbox, the discarded list and unsent photos, and revokes the tokens. */
  signOut(): Promise<void>;
}

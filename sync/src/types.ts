// The engine as the app sees it.
import type {
  Day,
  DayRange,
  Draft,
  Enrolment,
  Instant,
  Reason,
  Rows,
  SessionReply,
  SliceQuery,
  TableName,
  TABLES,
  User,
  WritableTable,
} from "@field/core";
import type { Failure } from "./errors";

export type Tokens = Pick<SessionReply, "token" | "refreshToken">;

/** What the app keeps between launches. `serverTime` is the sign-in's, and sets the clock once. */
export interface Session extends Tokens, Pick<SessionReply, "user" | "utcOffsetMinutes"> {
  serverUrl: string;
  serverTime?: Instant;
}

/** A whole row. With the `id` (or natural key) of a held row it is an edit; otherwise it is new. */
export type Write<Table extends WritableTable = WritableTable> = {
  [T in Table]: { table: T; row: Draft<T> & { id?: string } };
}[Table];

export type Change = Write | { table: "enrolments"; remove: Pick<Enrolment, "batchId" | "studentId"> };

/** The row that each change left, in order. */
export type Saved<Changes extends readonly Change[]> = { [At in keyof Changes]: Rows[Changes[At]["table"]] };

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

/** Rows fetched on demand and held in memory. Later saves, answers and deletions show in it. */
export interface Slice extends RowSource {
  loadedAt: Instant;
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
  /** Set during a download of several pages; tables arrive in `TABLE_NAMES` order. */
  download: { rows: number; table: TableName } | null;
  /** Records with anything unsent: a registration with its photo is 1. */
  pending: number;
  /** Those that Engagement would count: batch marks and enrolments. */
  pendingEngagement: number;
  oldestPendingAt: Instant | null;
  discarded: number;
  /** Ask for today's date, and pass the answer to `confirmToday`. Saves are refused until then. */
  clockDoubtful: boolean;
}

/** What a change said. A deleted student's personal fields are blank. */
export type Said =
  | { [T in WritableTable]: { table: T; op: "insert" | "update" | "delete"; row: Rows[T] } }[WritableTable]
  | { table: "photos"; studentId: string };

export type DiscardCause = Reason | "conflict" | "photo_refused" | "photo_lost";

export type PendingChange = Said & { attempts: number; lastError: string | null };
export type DiscardedChange = Said & { cause: DiscardCause; field: string | null; discardedAt: Instant };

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
  forget: { studentIds: string[] | "all" };
  /** The server ended the session. The engine has stopped and wiped its store. */
  signedOut: null;
}

export type QueryParams = Record<string, string | number | boolean | undefined>;

/** Calls as the signed-in user, refreshing the token when needed. Each fails with an `ApiError`. */
export interface Api {
  get<Reply>(path: string, params?: QueryParams): Promise<Reply>;
  /** Null when the server still holds the version that `etag` names. */
  getIfChanged<Reply>(
    path: string,
    params: QueryParams,
    etag: string | null,
  ): Promise<{ data: Reply; etag: string | null } | null>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
  patch<Reply>(path: string, body: object): Promise<Reply>;
}

/** One user's work against one server. Made by `openEngine(ports, session)`. */
export interface SyncEngine extends RowSource {
  readonly user: User;
  readonly utcOffsetMinutes: number;
  /** A new object on each change. */
  readonly status: SyncStatus;
  readonly api: Api;
  /** Returns a function that unsubscribes. */
  on<Name extends keyof SyncEvents>(name: Name, listener: (event: SyncEvents[Name]) => void): () => void;

  /**
   * Saves one user action, whole or not at all; fails with `InvalidChange` or `StorageError`.
   * A change that leaves its row as it is queues nothing. Pass only the marks that the user set.
   */
  save<const Changes extends readonly Change[]>(changes: Changes): Promise<Saved<Changes>>;
  /** For a new row that another change of the same action refers to. */
  newId(): string;
  /** Queues a JPEG of at most `LIMITS.photoBytes`, which supersedes any unsent one. */
  savePhoto(studentId: string, jpeg: Uint8Array): Promise<void>;
  /** The unsent photo, else the downloaded one, else the server's (which may fail with `ApiError`). */
  readPhoto(student: { id: string; photoPath: string | null }): Promise<Uint8Array | null>;
  /** Fetches every page. With no connection it answers with an earlier copy, or fails with `ApiError`. */
  slice(request: SliceRequest): Promise<Slice>;

  /** Oldest first. */
  pendingActions(): Action<PendingChange>[];
  /** The last 30 days', newest first. */
  discardedActions(): Action<DiscardedChange>[];

  /** The corrected clock, in epoch milliseconds. */
  now(): number;
  today(): Day;
  confirmToday(day: Day): Promise<void>;

  /** "Sync now", app open and return to the foreground: always tries. Never fails; see `status`. */
  sync(): Promise<void>;
  /** NetInfo's hint. A reconnect starts a sync. */
  setOnline(online: boolean): void;
  /** Stops, keeping everything. */
  close(): Promise<void>;
  /** Stops, then wipes all but the Outbox, the discarded list and unsent photos. */
  signOut(): Promise<void>;
}

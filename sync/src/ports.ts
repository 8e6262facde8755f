// What the engine is given. The app passes the device's services; tests pass their own.
import type { AxiosInstance } from "axios";

/** The part of AsyncStorage that the engine uses. `multiSet` must write all of its pairs or none. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that the engine uses. The engine queues its own calls. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<unknown>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Timers {
  /** The phone's own clock in epoch milliseconds, which may be wrong. */
  now(): number;
  /** Returns a function that cancels. */
  after(delayMs: number, run: () => void): () => void;
}

export interface HttpPort {
  /** `axios.create()`. The engine sets the address, the token and a time-out on each request. */
  client: AxiosInstance;
  /** True on Android, which compresses a string body natively when the request says `Content-Encoding: gzip`. */
  nativeGzip: boolean;
}

export interface Ports {
  storage: KeyValueStorage;
  /** expo-sqlite's `openDatabaseAsync`. */
  openDatabase(fileName: string): Promise<SqlDatabase>;
  /** expo-sqlite's `deleteDatabaseAsync`. */
  deleteDatabase(fileName: string): Promise<void>;
  http: HttpPort;
  timers: Timers;
  /** A random UUID. */
  uuid(): string;
}

export const systemTimers: Timers = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

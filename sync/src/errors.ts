import type { ErrorReply, Reason, WritableTable } from "@field/core";

export type Failure =
  /** No connection to the server. */
  | "offline"
  | "timeout"
  /** The phone does not trust the server's certificate: its clock is wrong, or its Android is too old. */
  | "certificate"
  /** 429 */
  | "busy"
  /** 5xx */
  | "server"
  /** A reply that is not the protocol's JSON, such as a Wi-Fi portal's page. */
  | "garbled"
  /** Any other 4xx. */
  | "refused"
  /** The session has ended, or the engine was stopped. */
  | "signed_out";

/** Every call to the server fails with this. */
export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly failure: Failure;
  readonly status: number | null;
  /** The server's `{error, ...details}`, where it sent one. */
  readonly reply: ErrorReply | null;

  /** How long the server asked the phone to wait. */
  readonly retryAfterMs: number;

  constructor(
    failure: Failure,
    status: number | null = null,
    reply: ErrorReply | null = null,
    retryAfterMs = 0,
  ) {
    super(reply ? `${failure}: ${reply.error}` : failure);
    this.failure = failure;
    this.status = status;
    this.reply = reply;
    this.retryAfterMs = retryAfterMs;
  }

  /** Such as `not_invited`. */
  get code(): string | null {
    return this.reply?.error ?? null;
  }
}

/** The server itself said no, and would say so again. */
export const isRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError && error.failure === "refused";

/** A change broke a rule, so nothing of its action was saved. */
export class InvalidChange extends Error {
  override readonly name = "InvalidChange";
  readonly table: WritableTable;
  readonly reason: Reason;
  readonly field: string | null;

  constructor(table: WritableTable, reason: Reason, field: string | null = null) {
    super(`${field ? `${table}.${field}` : table}: ${reason}`);
    this.table = table;
    this.reason = reason;
    this.field = field;
  }
}

/** The phone could not write, usually because it is full. Nothing was saved. */
export class StorageError extends Error {
  override readonly name = "StorageError";

  constructor(cause: unknown) {
    super("The phone's storage could not be written", { cause });
  }
}

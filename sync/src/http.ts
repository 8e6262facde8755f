// One request to the server, and the name of each way it can fail.
import { MINUTE_MS, type ErrorReply } from "@field/core";
import type { AxiosError, AxiosResponse } from "axios";
import { RequestError } from "./errors";
import type { HttpPort, Timers } from "./ports";
import type { QueryParams } from "./types";

/** Long enough for a full page, push or photo at 50 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 60_000;
const CALL_TIMEOUT_MS = 25_000;
/** Below this, gzip's own header outweighs what it saves. */
const GZIP_FROM_LENGTH = 400;
const LONGEST_WAIT_MS = 60 * MINUTE_MS;
/** In the messages of Android's TLS exceptions. */
const UNTRUSTED = /certificate|CertPath|chain validation|trust anchor/i;

const RESPONSE_TYPES = { "image/jpeg": "arraybuffer", "text/csv": "text" } as const;

export interface Request {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  params?: QueryParams;
  json?: object;
  file?: { type: string; bytes: Uint8Array };
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** The type of a reply that is not JSON. */
  wants?: keyof typeof RESPONSE_TYPES;
}

export interface Reply<Data> {
  status: number;
  data: Data;
  etag: string | null;
}

export interface Route {
  http: HttpPort;
  timers: Timers;
  serverUrl: string;
  /** Ends the request when the session does. */
  signal?: AbortSignal;
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

export async function send<Data>(route: Route, request: Request): Promise<Reply<Data>> {
  const response = await exchange(route, request);
  const { status, headers } = response;
  if (status >= 400) throw failureOf(response);
  const data: unknown = response.data;
  const expected = request.wants ? String(headers["content-type"]).startsWith(request.wants) : isObject(data);
  if (!expected && status !== 204 && status !== 304) throw new RequestError("garbled", status);
  return { status, data: data as Data, etag: typeof headers.etag === "string" ? headers.etag : null };
}

async function exchange(
  { http, timers, serverUrl, signal }: Route,
  request: Request,
): Promise<AxiosResponse> {
  if (signal?.aborted) throw new RequestError("signed_out");
  const { data, headers } = bodyOf(request, http.nativeGzip);
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const cancelTimer = timers.after(request.timeoutMs ?? CALL_TIMEOUT_MS, abort);
  signal?.addEventListener("abort", abort);
  try {
    return await http.client.request({
      method: request.method,
      baseURL: serverUrl,
      url: request.path,
      // A path that came from a row must never take the token to another host.
      allowAbsoluteUrls: false,
      params: request.params,
      data,
      headers: { Accept: "*/*", ...headers, ...request.headers },
      responseType: request.wants && RESPONSE_TYPES[request.wants],
      // axios would otherwise parse a JSON string only to check it.
      transformRequest: [],
      validateStatus: null,
      signal: attempt.signal,
    });
  } catch (error) {
    if (attempt.signal.aborted) throw new RequestError(signal?.aborted ? "signed_out" : "timeout");
    throw new RequestError(UNTRUSTED.test(nativeMessageOf(error as AxiosError)) ? "certificate" : "offline");
  } finally {
    cancelTimer();
    signal?.removeEventListener("abort", abort);
  }
}

/** React Native puts the exception's message in `responseText`, which throws unless text was asked for. */
function nativeMessageOf({ request, config }: AxiosError): string {
  return config?.responseType === "arraybuffer" ? "" : (request?.responseText ?? "");
}

function bodyOf(
  { json, file }: Request,
  nativeGzip: boolean,
): { data?: string | ArrayBuffer; headers?: Record<string, string> } {
  // Copied, because axios sends a typed array's whole buffer.
  if (file) return { data: new Uint8Array(file.bytes).buffer, headers: { "Content-Type": file.type } };
  if (!json) return {};
  const data = JSON.stringify(json);
  const gzip = nativeGzip && data.length >= GZIP_FROM_LENGTH;
  return {
    data,
    headers: { "Content-Type": "application/json", ...(gzip && { "Content-Encoding": "gzip" }) },
  };
}

function failureOf(response: AxiosResponse): RequestError {
  const { status } = response;
  const reply = errorReplyOf(response);
  const waitMs = Math.min(1000 * Number(response.headers["retry-after"]) || 0, LONGEST_WAIT_MS);
  if (status === 429) return new RequestError("busy", status, reply, waitMs);
  if (status >= 500) return new RequestError("server", status, reply, waitMs);
  // A proxy's or a portal's refusal is not the server's, and must not sign anyone out or discard anything.
  return new RequestError(reply ? "refused" : "garbled", status, reply);
}

function errorReplyOf({ data, config }: AxiosResponse): ErrorReply | null {
  try {
    const text = config.responseType === "arraybuffer" ? new TextDecoder().decode(data) : data;
    const body = config.responseType ? JSON.parse(text) : data;
    return typeof body.error === "string" && /^[a-z_]+$/.test(body.error) ? body : null;
  } catch {
    return null;
  }
}

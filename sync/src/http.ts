// One request to the server, and the name of each way it can fail.
import type { ErrorReply } from "@field/core";
import type { AxiosResponse } from "axios";
import { ApiError } from "./errors";
import type { HttpPort, Timers } from "./ports";
import type { QueryParams } from "./types";

/** Long enough for a full page, push or photo at 50 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 60_000;
const CALL_TIMEOUT_MS = 25_000;
/** Below this, gzip's own header outweighs what it saves. */
const GZIP_FROM_LENGTH = 400;

export interface Request {
  method: "GET" | "POST" | "PUT" | "PATCH";
  path: string;
  params?: QueryParams;
  json?: object;
  jpeg?: Uint8Array;
  headers?: Record<string, string>;
  timeoutMs?: number;
  wantsJpeg?: boolean;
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
  const expected = request.wantsJpeg ? headers["content-type"] === "image/jpeg" : isObject(data);
  if (!expected && status !== 204 && status !== 304) throw new ApiError("garbled", status);
  return { status, data: data as Data, etag: typeof headers.etag === "string" ? headers.etag : null };
}

async function exchange(
  { http, timers, serverUrl, signal }: Route,
  request: Request,
): Promise<AxiosResponse> {
  if (signal?.aborted) throw new ApiError("signed_out");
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
      responseType: request.wantsJpeg ? "arraybuffer" : undefined,
      // axios would otherwise parse a JSON string only to check it.
      transformRequest: [],
      validateStatus: null,
      signal: attempt.signal,
    });
  } catch {
    throw new ApiError(signal?.aborted ? "signed_out" : attempt.signal.aborted ? "timeout" : "offline");
  } finally {
    cancelTimer();
    signal?.removeEventListener("abort", abort);
  }
}

function bodyOf(
  { json, jpeg }: Request,
  nativeGzip: boolean,
): { data?: string | ArrayBuffer; headers?: Record<string, string> } {
  // Copied, because axios sends a typed array's whole buffer.
  if (jpeg) return { data: new Uint8Array(jpeg).buffer, headers: { "Content-Type": "image/jpeg" } };
  if (!json) return {};
  const data = JSON.stringify(json);
  const gzip = nativeGzip && data.length >= GZIP_FROM_LENGTH;
  return {
    data,
    headers: { "Content-Type": "application/json", ...(gzip && { "Content-Encoding": "gzip" }) },
  };
}

function failureOf(response: AxiosResponse): ApiError {
  const { status } = response;
  const reply = errorReplyOf(response);
  if (status === 429) return new ApiError("busy", status, reply);
  if (status >= 500) return new ApiError("server", status, reply);
  // A proxy's or a portal's refusal is not the server's, and must not sign anyone out or discard anything.
  return new ApiError(reply ? "refused" : "garbled", status, reply);
}

function errorReplyOf({ data, config }: AxiosResponse): ErrorReply | null {
  try {
    const body = config.responseType === "arraybuffer" ? JSON.parse(new TextDecoder().decode(data)) : data;
    return typeof body.error === "string" && /^[a-z_]+$/.test(body.error) ? body : null;
  } catch {
    return null;
  }
}

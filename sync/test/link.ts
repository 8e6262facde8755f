// Joins an engine to the real API in this process, through a link that a test can break.
import { create, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { Backend, Reply } from "../../server/test/client";

export interface Call {
  method: string;
  /** Without the query. */
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: any;
  signal: AbortSignal;
}

/** Stands between phone and server. It may call `deliver` any number of times, answer by itself, or throw. */
export type Interference = (call: Call, deliver: () => Promise<Reply>) => Promise<Partial<Reply>>;

export const clear: Interference = (_call, deliver) => deliver();
export const down: Interference = () => Promise.reject(new Error("Network Error"));
export const hanging: Interference = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
export const losingReplies: Interference = (call, deliver) => deliver().then(() => down(call, deliver));
export const answering =
  (status: number, body: unknown): Interference =>
  async () => ({ status, body });

/** Interferes only with calls whose path ends so. */
export const only =
  (path: string, interference: Interference): Interference =>
  (call, deliver) =>
    call.path.endsWith(path) ? interference(call, deliver) : deliver();

const bytesOf = (body: unknown) => (Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body)));

export function linkTo(backend: Pick<Backend, "request">) {
  const link = { interference: clear, calls: [] as Call[], client: create({ adapter }) };

  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(link.client.getUri(config));
    const { data } = config;
    const call: Call = {
      method: config.method.toUpperCase(),
      path: url.pathname,
      query: url.searchParams,
      headers: config.headers.toJSON() as Call["headers"],
      body: typeof data === "string" ? JSON.parse(data) : data && Buffer.from(data),
      signal: config.signal as AbortSignal,
    };
    link.calls.push(call);
    const deliver = () => backend.request(call.method, url.pathname + url.search, call);
    const { status, headers = {}, body } = await link.interference(call, deliver);
    const asBytes = config.responseType === "arraybuffer";
    const asText = config.responseType === "text" && typeof body === "object";
    const empty = status === 204 || status === 304;
    return {
      status,
      statusText: "",
      headers,
      config,
      data: empty ? "" : asBytes ? bytesOf(body) : asText ? String(bytesOf(body)) : body,
    };
  }
  return link;
}

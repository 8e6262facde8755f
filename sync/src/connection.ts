import { isRefusal, RequestError } from "./errors";
import { send, TRANSFER_TIMEOUT_MS, type Reply, type Request, type Route } from "./http";
import { requestSession } from "./sign-in";
import type { Api, SyncEvents, Tokens } from "./types";

interface Listeners {
  onTokens(tokens: Tokens): void;
  /** The server no longer honours the session. */
  onEnded(ending: SyncEvents["signedOut"]): Promise<void>;
}

const isUnauthorised = (error: unknown): error is RequestError => isRefusal(error) && error.status === 401;

/** Calls the server as one user. */
export class Connection {
  private readonly closing = new AbortController();
  private readonly route: Route;
  private refreshing: Promise<void> | null = null;

  constructor(
    route: Route,
    public tokens: Tokens,
    private readonly listeners: Listeners,
  ) {
    this.route = { ...route, signal: this.closing.signal };
  }

  readonly api: Api = {
    get: (path, params) => this.fetch({ method: "GET", path, params }),
    post: (path, json = {}) => this.fetch({ method: "POST", path, json }),
    postBytes: (path, params, bytes) => {
      const file = { type: "application/octet-stream", bytes };
      return this.fetch({ method: "POST", path, params, file, timeoutMs: 5 * TRANSFER_TIMEOUT_MS });
    },
    getText: async (path, params) => {
      const request = { path, params, timeoutMs: 2 * TRANSFER_TIMEOUT_MS };
      // Browsers and Node drop a byte-order mark, and Android may not.
      return (await this.fetch<string>({ method: "GET", wants: "text/csv", ...request })).replace(
        /^\uFEFF/,
        "",
      );
    },
    patch: (path, json) => this.fetch({ method: "PATCH", path, json }),
    getIfChanged: async (path, params, etag) => {
      const headers = etag ? { "If-None-Match": etag } : undefined;
      const reply = await this.call<never>({ method: "GET", path, params, headers });
      return reply.status === 304 ? null : { data: reply.data, etag: reply.etag };
    },
  };

  async fetch<Data>(request: Request): Promise<Data> {
    return (await this.call<Data>(request)).data;
  }

  /** Ends the requests in flight, and refuses later ones. */
  close(): void {
    this.closing.abort();
  }

  private async call<Data>(request: Request): Promise<Reply<Data>> {
    const { token } = this.tokens;
    try {
      return await this.sendWith(token, request);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    // Calls that fail together share one refresh.
    if (token === this.tokens.token) {
      await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
    }
    return this.sendWith(this.tokens.token, request);
  }

  private sendWith<Data>(token: string, request: Request): Promise<Reply<Data>> {
    return send(this.route, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  }

  private async refresh(): Promise<void> {
    try {
      const { token, refreshToken } = await requestSession(this.route, "/auth/refresh", {
        refreshToken: this.tokens.refreshToken,
      });
      this.tokens = { token, refreshToken };
      this.listeners.onTokens(this.tokens);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      await this.listeners.onEnded({ reason: error.code === "disabled" ? "disabled" : "ended" });
      throw new RequestError("signed_out", 401);
    }
  }
}

// The calls that need no token. Each fails with a RequestError.
import type { SessionReply } from "@field/core";
import { RequestError } from "./errors";
import { isObject, send, type Route } from "./http";
import { systemTimers, type HttpPort } from "./ports";
import type { Session } from "./types";

export async function requestCode(http: HttpPort, serverUrl: string, email: string): Promise<void> {
  const { status } = await send(
    { http, timers: systemTimers, serverUrl },
    { method: "POST", path: "/auth/code", json: { email } },
  );
  if (status !== 204) throw new RequestError("garbled", status);
}

export function verifyCode(http: HttpPort, serverUrl: string, email: string, code: string): Promise<Session> {
  return requestSession({ http, timers: systemTimers, serverUrl }, "/auth/verify", { email, code });
}

export async function requestSession(route: Route, path: string, json: object): Promise<Session> {
  const { data } = await send<SessionReply | undefined>(route, { method: "POST", path, json });
  if (typeof data?.token !== "string" || !isObject(data.user)) throw new RequestError("garbled");
  return { ...data, serverUrl: route.serverUrl };
}

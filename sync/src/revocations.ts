// A sign-out must end the session on the server too. With no signal, its token waits here for the next chance.
import { send } from "./http";
import type { Ports } from "./ports";
import { PrefixedStorage } from "./prefixed-storage";

type RevocationPorts = Pick<Ports, "storage" | "http" | "timers">;

interface Revocation {
  serverUrl: string;
  refreshToken: string;
}

const revocationsIn = ({ storage }: RevocationPorts): PrefixedStorage<Revocation> =>
  new PrefixedStorage(storage, "revoke/", ({ refreshToken }) => refreshToken.slice(-8));

/** Never fails, and does not wait for the network. */
export async function noteSignOut(
  ports: RevocationPorts,
  serverUrl: string,
  refreshToken: string,
): Promise<void> {
  if (!refreshToken) return;
  const revocation = { serverUrl, refreshToken };
  await revocationsIn(ports)
    .put([revocation])
    .catch(() => undefined);
  revoke(ports, revocation).catch(() => undefined);
}

/** Each sync calls this. While nobody is signed in, the app does. Never fails. */
export async function revokeSignedOut(ports: RevocationPorts): Promise<void> {
  const waiting = await revocationsIn(ports)
    .load()
    .catch(() => []);
  await Promise.allSettled(waiting.map((revocation) => revoke(ports, revocation)));
}

async function revoke(ports: RevocationPorts, revocation: Revocation): Promise<void> {
  const { serverUrl, refreshToken } = revocation;
  const { status } = await send(
    { http: ports.http, timers: ports.timers, serverUrl },
    { method: "POST", path: "/auth/sign-out", json: { refreshToken } },
  );
  if (status === 204) await revocationsIn(ports).remove([revocation]);
}

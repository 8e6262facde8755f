// The field-staff command as its own process, run from source.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { create } from "axios";
import { Agent } from "node:https";
import { onTestFinished, vi } from "vitest";
import { Staff, type Backend } from "./client";

export const COMMAND = [
  process.execPath,
  "--import",
  new URL("../../node_modules/tsx/dist/loader.mjs", import.meta.url).href,
  fileURLToPath(new URL("../src/cli.ts", import.meta.url)),
];

export const eventually = <Value>(check: () => Value | Promise<Value>) =>
  vi.waitFor(check, { timeout: 100_000, interval: 25 });

/** Removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "field-staff-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** It gets `settings` and none of this process's own. Killed when the test ends. */
export function launch(args: string[], settings: Record<string, string> = {}) {
  const child = spawn(COMMAND[0], [...COMMAND.slice(1), ...args], { env: { PORT: "0", ...settings } });
  const ended = once(child, "close").then(([code]) => ({ code, output: command.output }));
  const command = {
    output: "",
    ended,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
    /** The address, once it serves. */
    serving: () =>
      eventually(() => {
        const url = /serving at (\S+)/.exec(command.output)?.[1];
        if (!url && child.exitCode === null) throw new Error("Not serving yet");
        return url;
      }).then((url) => url ?? Promise.reject(new Error(command.output))),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (command.output += text));
  onTestFinished(async () => void (await command.stop("SIGKILL")));
  return command;
}

/** Over real HTTP, trusting the certificate `ca`. `url` may be changed, to follow a restart. */
export function backendAt(url: string, codeFor: Backend["codeFor"], ca?: Buffer) {
  const client = create({ httpsAgent: new Agent({ ca }), proxy: false });
  const backend: Backend & { url: string; client: typeof client } = {
    url,
    client,
    codeFor,
    now: Date.now,
    async request(method, path, { token, body, headers } = {}) {
      const reply = await client.request({
        method,
        url: backend.url + path,
        data: body,
        headers: {
          ...(body === undefined && { "content-type": false }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
        responseType: "arraybuffer",
        validateStatus: null,
      });
      const isJson = String(reply.headers["content-type"]).includes("json");
      return { ...reply, body: isJson ? JSON.parse(reply.data) : reply.data };
    },
  };
  return backend;
}

export async function enterDemo(backend: Backend, { email }: { email: string }) {
  return new Staff(backend, (await backend.request("POST", "/demo/sign-in", { body: { email } })).body);
}

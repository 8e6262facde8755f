// The built `field-staff` command, on a database of its own.
import { dayAt } from "@field/core";
import { expect } from "@playwright/test";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { ADMIN_EMAIL, signIn, type Backend } from "../../server/test/client";
import { IST } from "../../server/test/district";

async function launch(command: "serve" | "demo", dataDir: string, installed = ".") {
  const child = spawn(
    process.execPath,
    ["--import", "./e2e/harness/movable-clock.js", join(installed, "dist/bin/field-staff.js"), command],
    {
      // Nothing is inherited: a DATABASE_URL in the shell must not become a test's database.
      env: { PORT: "0", DATA_DIR: dataDir, ...(command === "serve" && { ADMIN_EMAIL }) },
      stdio: ["ignore", "pipe", "inherit", "ipc"],
    },
  );
  const exited = once(child, "exit");
  const codes = new Map<string, string>();
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error(`field-staff ${command} stopped before it served`)));
    createInterface(child.stdout).on("line", (line) => {
      const [, email, code] = /^Sign-in code for (\S+): (\d+)/.exec(line) ?? [];
      if (code) codes.set(email, code);
      const [, address] = /serving at (http\S+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });
  return { url, codes, child, stop: () => (child.kill(), exited) };
}

/** Making the demo is slow, so it is made once for each build and day, and then copied. */
async function madeDemo() {
  const name = `${readFileSync(".cache/build/server", "utf8").slice(0, 12)}-${dayAt(Date.now(), IST)}`;
  const folder = join(".cache/e2e-demo", name);
  if (!existsSync(folder)) {
    rmSync(".cache/e2e-demo", { recursive: true, force: true });
    mkdirSync(`${folder}-draft`, { recursive: true });
    await (await launch("demo", `${folder}-draft`)).stop();
    renameSync(`${folder}-draft`, folder);
  }
  return folder;
}

export async function startServer({ demo }: { demo: boolean }) {
  const dataDir = mkdtempSync(join(tmpdir(), "field-staff-e2e-"));
  if (demo) cpSync(await madeDemo(), dataDir, { recursive: true });
  // A copy of the build, which a test may upgrade. From here it still finds the packages.
  const installed = mkdtempSync(".cache/e2e-install-");
  for (const path of ["dist", "package.json"]) cpSync(path, join(installed, path), { recursive: true });
  const { url, codes, child, stop } = await launch(demo ? "demo" : "serve", dataDir, installed);

  let ahead = 0;
  const backend: Backend = {
    now: () => Date.now() + ahead,
    /** Each printed code is handed out once, so an old one is never taken for the new. */
    async codeFor(email) {
      await expect.poll(() => codes.has(email), `a printed code for ${email}`).toBe(true);
      const code = codes.get(email);
      codes.delete(email);
      return code;
    },
    async request(method, path, { token, body, headers } = {}) {
      const isJson = body !== undefined && !(body instanceof Uint8Array);
      const reply = await fetch(url + path, {
        method,
        body: isJson ? JSON.stringify(body) : (body as BodyInit),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
          ...headers,
        },
      });
      const hasJson = reply.headers.get("content-type")?.includes("json") && reply.status !== 304;
      return {
        status: reply.status,
        headers: Object.fromEntries(reply.headers),
        body: hasJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
      };
    },
  };

  return {
    ...backend,
    url,
    dataDir,
    web: join(installed, "dist/web"),
    admin: await signIn(backend),
    /** An API client for anyone invited. */
    as: (email: string) => signIn(backend, email),
    /** Moves the server's clock. Tokens may expire, so sign API clients in again with `as`. */
    async skipAhead(milliseconds: number) {
      child.send((ahead += milliseconds));
      await once(child, "message");
    },
    async close() {
      await stop();
      for (const folder of [dataDir, installed]) rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;

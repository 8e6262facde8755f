// A throwaway PostgreSQL cluster on loopback, from the system's own binaries.
import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";

const run = promisify(execFile);
const DEBIAN_HOME = "/usr/lib/postgresql";

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string) {
  const version =
    existsSync(DEBIAN_HOME) && readdirSync(DEBIAN_HOME).sort((a, b) => Number(b) - Number(a))[0];
  return version ? join(DEBIAN_HOME, version, "bin", name) : name;
}

export async function freePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** `settings` are postgresql.conf values, such as `{ fsync: "off" }`. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), "field-staff-pg-"));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: Number(execFileSync("id", ["-u", "postgres"])) } : {};
  if (owner.uid) execFileSync("chown", ["postgres", folder]);
  const command = (name: string, ...args: string[]) =>
    [postgresProgram(name), ["-D", join(folder, "data"), ...args], { ...owner, cwd: folder }] as const;
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(" ");
  const control = (...args: string[]) =>
    command("pg_ctl", "-w", "-l", join(folder, "log"), "-o", options, ...args);

  await run(...command("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"));
  await run(...control("start"));
  const stop = () => {
    process.off("exit", stop);
    execFileSync(...control("-m", "immediate", "stop"));
    rmSync(folder, { recursive: true });
  };
  // The cluster would outlive a run that throws.
  process.on("exit", stop);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Resolves once it has recovered. */
    crash: () => run(...control("-m", "immediate", "restart")),
    stop,
  };
}

/** Makes an empty database in a cluster, and gives its address. */
export async function createDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}

/** Stalls every write, as a writer that never finishes would. Gives a way to let go. */
export async function lockChangeClock(url: string) {
  const client = new pg.Client(url).on("error", () => {});
  await client.connect();
  await client.query("begin; select from change_clock for update");
  return () => client.end();
}

// Shared by the scripts, some of which run before anything is installed.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), "utf8"));

/** Runs a program to its end, and throws if it fails. */
export function run(program, args, { cwd = ROOT, env, stdio = "inherit" } = {}) {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd,
    stdio,
    env: { ...process.env, ...env },
    encoding: "utf8",
  });
  if (status !== 0) throw new Error(`${program} ${args.join(" ")} failed\n${error ?? stderr ?? ""}`);
  return stdout;
}

/** Expo's command, in mobile/, with none of its calls to Expo's services. */
export function expo(args, { env, ...options } = {}) {
  return run(process.execPath, [join(ROOT, "node_modules/expo/bin/cli"), ...args], {
    cwd: join(ROOT, "mobile"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", NODE_ENV: "production", ...env },
    ...options,
  });
}

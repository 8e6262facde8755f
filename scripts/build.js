// Builds dist/: the server as one file with its migrations, and the app's web build.
// A part whose inputs are unchanged is skipped. Name parts to build only those.
import { build } from "esbuild";
import { createHash } from "node:crypto";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { expo, readJson, ROOT } from "./run.js";

const NOT_INPUT = /^(\..*|node_modules|android|ios|dist|test|.*\.test\.tsx?)$/;
// Of two cores, Metro would use one.
const EVERY_CORE = ["--max-workers", String(Math.min(availableParallelism(), 4))];
const COMMON_INPUTS = ["core", "package-lock.json", "scripts/build.js"];

async function replace(folder, fill) {
  const draft = join(".cache/build", `draft-${process.pid}`);
  rmSync(draft, { recursive: true, force: true });
  await fill(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
}

const PARTS = {
  server: {
    inputs: ["server", "package.json"],
    outputs: ["dist/bin/field-staff.js", "dist/migrations"],
    async make() {
      await build({
        absWorkingDir: ROOT,
        entryPoints: ["server/src/cli.ts"],
        outfile: "dist/bin/field-staff.js",
        bundle: true,
        platform: "node",
        target: "node20",
        format: "esm",
        charset: "utf8",
        external: Object.keys(readJson("package.json").dependencies),
      });
      const filter = (path) => !path.endsWith("_snapshot.json");
      await replace("dist/migrations", (draft) =>
        cpSync("server/migrations", draft, { recursive: true, filter }),
      );
    },
  },
  web: {
    inputs: ["mobile", "sync", "scripts/offline.js"],
    outputs: ["dist/web/index.html"],
    make: () =>
      replace("dist/web", async (draft) => {
        expo(["export", "--platform", "web", "--output-dir", join(ROOT, draft), ...EVERY_CORE], {
          stdio: "pipe",
        });
        // Workbox is slow to load, and most starts build nothing.
        const { addServiceWorker, precompress } = await import("./offline.js");
        await addServiceWorker(draft);
        precompress(draft);
      }),
  },
};

function filesOf(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_INPUT.test(name))
    .sort()
    .flatMap((name) => filesOf(join(path, name)));
}

/** By content, since a checkout or an install changes files' times. */
function fingerprint(inputs) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap(filesOf)) hash.update(`${file}\0`).update(readFileSync(file));
  return hash.digest("hex");
}

process.chdir(ROOT);
for (const folder of ["dist", ".cache/build"]) mkdirSync(folder, { recursive: true });
for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS)) {
  if (!PARTS[name]) throw new Error(`There is no part "${name}": name ${Object.keys(PARTS).join(" or ")}.`);
  const { inputs, outputs, make } = PARTS[name];
  const record = join(".cache/build", name);
  const wanted = fingerprint([...COMMON_INPUTS, ...inputs]);
  if ([record, ...outputs].every(existsSync) && readFileSync(record, "utf8") === wanted) continue;
  console.error(`Building the ${name} part…`);
  rmSync(record, { force: true });
  await make();
  writeFileSync(record, wanted);
}

import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../../test/command";
import { MIGRATIONS, openTestDatabase } from "../../test/server";
import { buildSite, liveContext } from "./listen";
import { printCode } from "./mail";
import { readSettings } from "./settings";

const SCRIPT = "index-7f7529dab7a622ca4f6ee51db4a61191.js";

test("pages get security headers and caching, and the API stays lean", async () => {
  const home = scratchFolder();
  const web = join(home, "web");
  mkdirSync(web);
  writeFileSync(join(home, "private.txt"), "not a page");
  writeFileSync(join(web, "index.html"), "<title>Field Staff</title>");
  writeFileSync(join(web, SCRIPT), "start();".repeat(500));
  writeFileSync(join(web, `${SCRIPT}.br`), brotliCompressSync("start();".repeat(500)));
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  const context = liveContext(db, "UTC", printCode);
  const app = await buildSite(context, readSettings({}), { web, migrations: MIGRATIONS }, "error");
  const get = (url, accepted = "gzip") => app.inject({ url, headers: { "accept-encoding": accepted } });

  const page = await get("/");
  expect(page.headers).toMatchObject({ "cache-control": "no-cache", "x-content-type-options": "nosniff" });
  expect(page.headers["content-security-policy"]).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect((await get(`/${SCRIPT}`)).headers).toMatchObject({
    "cache-control": "public, max-age=31536000, immutable",
    "content-encoding": "gzip",
  });
  expect((await get(`/${SCRIPT}`, "gzip, deflate, br")).headers).toMatchObject({
    "cache-control": "public, max-age=31536000, immutable",
    "content-encoding": "br",
    "content-type": expect.stringContaining("javascript"),
    vary: "accept-encoding",
  });
  expect(Object.keys((await get("/health")).headers).sort()).toEqual([
    "cache-control",
    "connection",
    "content-length",
    "content-type",
    "date",
  ]);

  expect((await get("/no-such-call")).json()).toEqual({ error: "not_found" });
  for (const url of ["/%2e%2e/private.txt", "/..%2fprivate.txt", "/%00", "/%zz", `/${"a".repeat(3000)}`]) {
    const reply = await get(url);
    expect([400, 403, 404], url).toContain(reply.statusCode);
    expect(reply.json().error).toMatch(/^[a-z_]+$/);
  }
});

import type { Page } from "@playwright/test";
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { addServiceWorker } from "../scripts/offline.js";
import { createRunningBatch, expect, test } from "./harness";
import { saveRoll } from "./harness/roll";

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((name) => /\.\w+$/.test(name));

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => decodeURI(new URL(url).pathname).slice(1));
  });

/** Otherwise the browser's own cache could stand in for the service worker's. */
async function clearHttpCache(page: Page) {
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
}

/** Asks for an update, as each load does, and answers with how its download ended. */
const download = (page: Page) =>
  page.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update();
    const worker = registration.installing ?? registration.waiting ?? registration.active;
    while (!["activated", "redundant"].includes(worker.state))
      await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
    return worker.state;
  });

/** Gives every hashed file a new name, as if each had changed. */
async function publishRelease(web: string) {
  const renamed = (text: string) => text.replace(/([.-])[\da-f]{4}([\da-f]{28}[.@])/g, "$1beef$2");
  for (const name of filesIn(web)) {
    const path = join(web, name);
    if (name.endsWith(".br")) rmSync(path);
    else {
      if (/\.(js|html)$/.test(name)) writeFileSync(path, renamed(readFileSync(path, "utf8")));
      renameSync(path, join(web, renamed(name)));
    }
  }
  await addServiceWorker(web);
}

test("with the network off, a reload opens Home and a roll is saved", async ({ phone, page, server }) => {
  const { tutor } = await createRunningBatch(server.admin, 3);
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => ((self.name = "asked to persist"), persist());
  });
  await phone.signIn(tutor);
  await phone.untilCached();
  expect(await page.evaluate(() => self.name)).toBe("asked to persist");

  await clearHttpCache(page);
  await phone.goOffline();
  await page.reload();
  await expect(phone.control("Home", "heading")).toBeVisible();
  await phone.tap(/^Digital basics/);
  await phone.tap("All present");
  await saveRoll(phone);
  await page.reload();
  await expect(phone.badge).toContainText("3 pending");

  await page.context().setOffline(false);
  await phone.sync();
  expect(await tutor.synced("attendance")).toHaveLength(3);
  const build = filesIn(server.web).filter((name) => !/\.br$|^sw\.js$|^metadata\.json$/.test(name));
  expect((await cachedPaths(page)).sort()).toEqual(build.sort());

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  // A test's profile is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a new release opens at the first load after all of it has downloaded", async ({
  phone,
  page,
  newPhone,
  server,
}) => {
  const { tutor, coordinator } = await createRunningBatch(server.admin, 3);
  const script = page.locator("script[src]");
  const atSignIn = await newPhone();
  await phone.signIn(tutor);
  await atSignIn.open();
  await Promise.all([phone.untilCached(), atSignIn.untilCached()]);
  await publishRelease(server.web);

  const sqlite = join(
    server.web,
    filesIn(server.web).find((name) => name.endsWith(".wasm")),
  );
  renameSync(sqlite, `${sqlite}.late`);
  expect(await download(page)).toBe("redundant");
  renameSync(`${sqlite}.late`, sqlite);
  expect(await download(page)).toBe("activated");

  await clearHttpCache(page);
  await phone.goOffline();
  await phone.tap(/^Digital basics/);
  await phone.tap("All present");
  await saveRoll(phone);
  await expect(script).not.toHaveAttribute("src", /-beef/);
  await page.reload();
  await expect(phone.badge).toContainText("3 pending");
  await expect(script).toHaveAttribute("src", /-beef/);
  expect((await cachedPaths(page)).filter((path) => path.includes("/") && !path.includes("beef"))).toEqual(
    [],
  );

  // This page has yet to load SQLite, and now neither the server nor the worker has its copy.
  expect(await download(atSignIn.page)).toBe("activated");
  await clearHttpCache(atSignIn.page);
  await atSignIn.signIn(coordinator);
});

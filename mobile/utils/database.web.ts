import type { SqlDatabase } from "@field/sync";
import { openDatabaseAsync } from "expo-sqlite";
import { pageIsOutdated } from "./serviceWorker.web";
import { SetupError } from "./setupError";

export { deleteDatabaseAsync as deleteDatabase } from "expo-sqlite";

const LIBRARY_FOLDER = "expo-sqlite";
const LOOKS = 50;
const PAUSE_MS = 100;
let claimed = false;

/** A browser never removes a folder that has files in it, and refuses in other words while one of them is open. */
async function filesAreOpenElsewhere(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  return root.removeEntry(LIBRARY_FOLDER, { recursive: false }).then(
    () => false,
    (refusal: DOMException) => refusal.name === "NoModificationAllowedError",
  );
}

/**
 * One page at a time may hold the files, and the library does not recover from a refusal.
 * After a reload, the last page's worker can keep them for a few seconds.
 */
async function claimFiles(): Promise<void> {
  for (let look = 1; await filesAreOpenElsewhere(); look += 1) {
    if (look === LOOKS) throw new SetupError("second_tab");
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  claimed = true;
}

export async function openDatabase(fileName: string): Promise<SqlDatabase> {
  // Browsers keep their file system from plain-HTTP pages, other than on this machine.
  if (!isSecureContext) throw new SetupError("insecure_address");
  // SQLite is the one part that loads late, at sign-in. The session is saved by then, so a reload goes on to Home.
  if (!claimed && pageIsOutdated()) return new Promise(() => location.reload());
  if (!claimed) await claimFiles();
  // Otherwise a browser that is short of space may clear unsent work. It may also say no.
  void navigator.storage.persist();
  return openDatabaseAsync(fileName);
}

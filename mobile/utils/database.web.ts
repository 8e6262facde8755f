import type { SqlDatabase } from "@field/sync";
import { openDatabaseAsync } from "expo-sqlite";
import { AppError } from "@/locales/errors";

export { deleteDatabaseAsync as deleteDatabase } from "expo-sqlite";

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 2000;
let claimed = false;

/** The browser lets one tab at a time hold the files, and the library does not recover from a refusal. */
function claimFiles(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        claimed = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new AppError("second_tab")));
  });
}

export async function openDatabase(fileName: string): Promise<SqlDatabase> {
  // Browsers keep their file system from plain-HTTP pages, other than on this machine.
  if (!isSecureContext) throw new AppError("insecure_address");
  if (!claimed) await claimFiles();
  return openDatabaseAsync(fileName);
}

// A phone's services for tests: AsyncStorage in memory, and real SQLite.
import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { join } from "node:path";
import type { KeyValueStorage, Ports, SqlDatabase, Timers } from "@field/sync";
import { create } from "axios";
import Database from "better-sqlite3";

export function memoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return Object.assign(storage, { values });
}

/** Databases that outlive a close, as files do: in `folder`, or else in memory. */
export function sqliteFiles(folder?: string) {
  const files = new Map<string, Database.Database>();
  return {
    files,
    async openDatabase(name: string): Promise<SqlDatabase> {
      const db = files.get(name) ?? new Database(folder ? join(folder, name) : ":memory:");
      files.set(name, db);
      // What a killed app left uncommitted is lost.
      if (db.inTransaction) db.exec("ROLLBACK");
      const statements = new Map<string, Database.Statement>();
      const prepared = (sql: string) => statements.get(sql) ?? statements.set(sql, db.prepare(sql)).get(sql);
      return {
        execAsync: async (sql) => db.exec(sql),
        runAsync: async (sql, params) => prepared(sql).run(params),
        getAllAsync: async (sql, params) => prepared(sql).all(params) as never[],
        closeAsync: async () => undefined,
      };
    },
    async deleteDatabase(name: string) {
      files.get(name)?.close();
      files.delete(name);
      if (folder) rmSync(join(folder, name));
    },
  };
}

/** Time moves, and timers fire, only when the test says so. */
export function manualTimers(now: () => number = Date.now) {
  const waiting = new Set<{ dueAt: number; run: () => void }>();
  let elapsed = 0;
  const timers: Timers = {
    now: () => now() + elapsed,
    after(delayMs, run) {
      const timer = { dueAt: elapsed + delayMs, run };
      waiting.add(timer);
      return () => void waiting.delete(timer);
    },
  };
  return Object.assign(timers, {
    /** The time left on each timer. */
    delays: () => [...waiting].map(({ dueAt }) => dueAt - elapsed),
    advance(ms: number) {
      elapsed += ms;
      for (const timer of [...waiting]) if (timer.dueAt <= elapsed && waiting.delete(timer)) timer.run();
    },
  });
}

/** With no `http` given, every request fails as it does in airplane mode. */
export function testPorts(given: Partial<Ports> = {}): Ports {
  const { openDatabase, deleteDatabase } = sqliteFiles();
  const client = create({ adapter: () => Promise.reject(new Error("Network Error")) });
  return {
    storage: memoryStorage(),
    openDatabase,
    deleteDatabase,
    http: { client, nativeGzip: false },
    timers: manualTimers(),
    uuid: randomUUID,
    ...given,
  };
}

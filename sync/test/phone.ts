// A real engine on real SQLite, with a link, a clock and storage that a test controls.
import { isHeadOffice, keyOf, ON_DEMAND_TABLES, TABLE_NAMES } from "@field/core";
import { openEngine, type Ports, type RowSource, type Session, type SyncEngine } from "@field/sync";
import { deepEqual } from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { signIn, Staff, type Backend } from "../../server/test/client";
import { manualTimers, memoryStorage, sqliteFiles } from "./device";
import { linkTo } from "./link";

const EVENTS = ["changed", "discarded", "forget", "signedOut", "user", "tokens"] as const;

export class Phone {
  engine: SyncEngine;
  session: Session;
  /** How far the phone's clock is ahead of the server's. */
  skewMs = 0;
  /** Runs before each write to storage, which fails if it throws. */
  beforeWrite: (step: string) => void = () => {};
  events: [string, any][] = [];
  readonly storage = memoryStorage();
  readonly disk;
  readonly link;
  timers;

  constructor(
    readonly backend: Backend,
    private readonly options: { folder?: string; uuid?: () => string } = {},
  ) {
    this.disk = sqliteFiles(options.folder);
    this.link = linkTo(backend);
  }

  /** Signs in, and finishes the first download. */
  static async of(staff: Staff, options?: Phone["options"]) {
    const phone = new Phone(staff.backend, options);
    await phone.signIn(staff);
    await phone.engine.sync();
    deepEqual([phone.engine.status.phase, phone.engine.status.downloaded], ["idle", true]);
    phone.link.calls.length = phone.events.length = 0;
    return phone;
  }

  async signIn({ user }: Pick<Staff, "user">, serverUrl = "https://field.example.org") {
    this.session = { ...(await signIn(this.backend, user.email)).session, serverUrl };
    await this.start();
  }

  /** Opens the app. An engine that was running is dead from here on, wherever it had got to. */
  async start(open = openEngine) {
    this.timers = manualTimers(() => this.backend.now() + this.skewMs);
    this.engine = await open(this.ports(), this.session);
    const { engine } = this;
    for (const name of EVENTS)
      engine.on(name, (event) => engine === this.engine && this.events.push([name, event]));
    for (const name of ["user", "tokens"] as const) {
      engine.on(name, (event) => engine === this.engine && Object.assign(this.session, event));
    }
  }

  /** Lets time pass for the phone, and any sync that this starts finish. */
  async wait(ms: number) {
    this.timers.advance(ms);
    while (this.engine.status.phase === "syncing") await setImmediate();
  }

  /** Whether a search of the phone's bytes finds this. */
  holds(text: string) {
    const files = [...this.disk.files.values()].map((db) => db.serialize());
    return [...this.storage.values.values(), ...files].some((bytes) => bytes.includes(text));
  }

  eventsNamed(name: string) {
    return this.events.filter((event) => event[0] === name).map((event) => event[1]);
  }

  callsTo(path: string) {
    return this.link.calls.filter((call) => call.path.endsWith(path));
  }

  mark(...rows) {
    return this.engine.save(rows.map((row) => ({ table: "attendance" as const, row })));
  }

  async save(table, row): Promise<any> {
    return (await this.engine.save([{ table, row }]))[0];
  }

  async edit(table, edit): Promise<any> {
    return (await this.engine.save([{ table, edit }]))[0];
  }

  remove(table, ...keys) {
    return this.engine.save(keys.map((remove) => ({ table, remove })));
  }

  get pending() {
    return this.engine.pendingActions().flatMap(({ changes }) => changes);
  }

  get discarded() {
    return this.engine.discardedActions().flatMap(({ changes }) => changes);
  }

  /** What a first download would bring this user now, read by a client that shares no code with the engine. */
  async fresh() {
    const staff = new Staff(this.backend, this.session);
    await staff.pull({ compact: true, pending: undefined });
    return shownBy({ read: async (table) => staff.rows(table) });
  }

  async expectSameAsFresh() {
    deepEqual(await shownBy(this.engine), await this.fresh());
  }

  private ports(): Ports {
    const { timers, storage, disk } = this;
    const guarded =
      (name: string, method: (...args: any[]) => Promise<any>, writes = true) =>
      async (...args) => {
        if (timers !== this.timers) throw new Error("The app was killed");
        if (writes && args[0] !== "ROLLBACK") this.beforeWrite(name === "sql" ? args[0] : name);
        return method(...args);
      };
    return {
      timers,
      uuid: this.options.uuid ?? randomUUID,
      http: { client: this.link.client, nativeGzip: false },
      storage: {
        ...storage,
        multiSet: guarded("multiSet", storage.multiSet),
        multiRemove: guarded("multiRemove", storage.multiRemove),
      },
      deleteDatabase: guarded("deleteDatabase", disk.deleteDatabase),
      async openDatabase(name) {
        const db = await disk.openDatabase(name);
        return {
          ...db,
          execAsync: guarded("sql", db.execAsync),
          runAsync: guarded("sql", db.runAsync),
          getAllAsync: guarded("sql", db.getAllAsync, false),
        };
      },
    };
  }
}

/** Every row, by table and key. */
export async function shownBy(source: RowSource) {
  const shown: Record<string, any> = {};
  for (const table of tablesOn(source)) {
    for (const row of await source.read(table)) shown[`${table}/${keyOf(table, row)}`] = row;
  }
  return shown;
}

export const jpegOf = (text: string) => new Uint8Array(Buffer.from(`\xff\xd8\xff${text}`, "latin1"));

function tablesOn({ user }: RowSource & Partial<SyncEngine>) {
  return TABLE_NAMES.filter(
    (table) => !(user && isHeadOffice(user.role) && ON_DEMAND_TABLES.includes(table)),
  );
}

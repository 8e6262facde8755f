import { isHeadOffice, ON_DEMAND_TABLES, type Rows, type TableName, type User } from "@field/core";
import { Clock } from "./clock";
import { Discards, type Refusal } from "./discards";
import { layOver, type Edit } from "./edits";
import { isErased } from "./erasure";
import { ApiError } from "./errors";
import { Events } from "./events";
import { matcher, type AnyFilter } from "./filter";
import { Outbox, type Item } from "./outbox";
import { PhotoFiles } from "./photo-files";
import type { Ports } from "./ports";
import { Slices } from "./slices";
import { Store } from "./store";
import type { Session, SyncEvents } from "./types";

/** Names the server too, so that unsent work never goes to another. Short, as the web build's file names must be. */
function accountName({ serverUrl, user }: Session): string {
  const address = serverUrl.toLowerCase().replace(/\/+$/, "");
  const hash = [...address].reduce(
    (sum, char) => Math.imul(sum ^ char.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  return `${user.id}.${(hash >>> 0).toString(36)}`;
}

/** All that the phone holds for one user. */
export class Local {
  readonly events = new Events();
  readonly photos: PhotoFiles;
  readonly slices: Slices;
  /** Students whose deletion has arrived since the app started. */
  readonly erased = new Set<string>();
  /** Discarded since the user was last told. */
  readonly untold: Refusal[] = [];
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(
    public user: User,
    readonly clock: Clock,
    readonly store: Store,
    readonly outbox: Outbox,
    readonly discards: Discards,
    private readonly deleteFile: () => Promise<void>,
  ) {
    this.photos = new PhotoFiles(store.db);
    this.slices = new Slices(this);
  }

  static async open(ports: Ports, session: Session): Promise<Local> {
    const account = accountName(session);
    const db = await ports.openDatabase(`${account}.db`);
    try {
      const store = await Store.open(db);
      const clock = new Clock(ports.timers, store.notes.clock, session.utcOffsetMinutes);
      if (session.serverTime && Date.parse(session.serverTime) > clock.setting.serverTime) {
        clock.setByServer(session.serverTime);
        await store.note({ clock: clock.setting });
      }
      const outbox = await Outbox.open(ports.storage, `outbox/${account}/`, db);
      const discards = await Discards.open(ports.storage, `discarded/${account}/`);
      return new Local(session.user, clock, store, outbox, discards, () =>
        ports.deleteDatabase(`${account}.db`),
      );
    } catch (error) {
      await db.closeAsync();
      throw error;
    }
  }

  /**
   * Every read and write takes its turn here, so none sees another half done. No task waits for the network.
   * Once closed it refuses, so a reply that arrives after sign-out is never stored.
   */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.closed) return Promise.reject(new ApiError("signed_out"));
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  async read<Table extends TableName>(table: Table, filter: AnyFilter): Promise<Rows[Table][]> {
    const rows = await this.store.read(table, filter);
    return layOver(table, rows, this.outbox.edits.get(table), matcher(filter)) as Rows[Table][];
  }

  /** Each step is safe to repeat, and an item leaves the Outbox last: a kill in between only sends it again. */
  async settle(edits: Edit[], accepted: Item[], refused: Refusal[]): Promise<void> {
    const held = isHeadOffice(this.user.role)
      ? edits.filter(({ table }) => !ON_DEMAND_TABLES.includes(table))
      : edits;
    await this.store.transaction(async () => {
      await this.store.apply(held);
      await this.store.note({ clock: this.clock.setting });
    });
    this.slices.noteAnswers(edits);
    // These go first to make room, should the phone be too full to list the refusals.
    await this.outbox.remove(accepted);
    await this.discards.add(refused, this.clock.now());
    await this.outbox.remove(refused);
    this.untold.push(...refused);
    const answered = [...accepted, ...refused];
    if (answered.some(({ table }) => table === "photos"))
      await this.photos.keepUnsent(this.outbox.photoItems);
    this.announce([...edits, ...answered].map(({ table }) => table));
  }

  /** Takes deleted students' personal fields out of everything but the store's rows, which the server replaces. */
  async erase(studentIds: string[]): Promise<void> {
    const ids = new Set(studentIds);
    for (const id of ids) this.erased.add(id);
    // The server would refuse these.
    const doomed = this.outbox.items.filter(({ table, payload }) => isErased(table, payload, ids));
    if (doomed.length > 0) {
      await this.settle(
        [],
        [],
        doomed.map((item) => ({ ...item, cause: "student_deleted", field: null })),
      );
    }
    await this.discards.erase(ids);
  }

  announce(tables: Iterable<SyncEvents["changed"][number]>): void {
    const changed = [...new Set(tables)];
    if (changed.length > 0) this.events.emit("changed", changed);
  }

  /** Lets the tasks that are waiting finish first. */
  close({ wipe }: { wipe: boolean }): Promise<void> {
    const closing = this.inTurn(async () => {
      this.slices.clear();
      const hasUnsent = this.outbox.items.length > 0;
      try {
        if (wipe && hasUnsent) await this.store.wipe();
      } finally {
        await this.store.db.closeAsync();
      }
      if (wipe && !hasUnsent) await this.deleteFile();
    });
    this.closed = true;
    return closing;
  }
}

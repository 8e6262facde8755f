import {
  isHeadOffice,
  keyOf,
  ON_DEMAND_TABLES,
  type HistoryMark,
  type Rows,
  type TableName,
  type User,
} from "@field/core";
import { Clock } from "./clock";
import { Discards, type Refusal } from "./discards";
import { RequestError } from "./errors";
import { Events } from "./events";
import { matcher, type AnyFilter } from "./filter";
import type { Item } from "./items";
import { Outbox } from "./outbox";
import { affectedTables, layOver, type RowEdit } from "./overlay";
import { PhotoFiles } from "./photo-files";
import type { Ports } from "./ports";
import { SentWork } from "./sent";
import { Slices } from "./slices";
import { Store } from "./store";
import { takingTurns } from "./turns";
import type { Session, SyncEvents } from "./types";
import { upgradeStore } from "./upgrade";

export type Closing = "keep" | "wipe" | "wipeButSent";

/** What has become of some items of the Outbox. */
export interface Settlement {
  /** What the store's rows must become. */
  edits?: RowEdit[];
  /** The server stored these, or some of their fields. */
  sent?: Item[];
  refused?: Refusal[];
  /** Later changes made these pointless. */
  superseded?: Item[];
  history?: HistoryMark;
}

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
  readonly newDiscards: Refusal[] = [];
  private readonly queue = takingTurns();
  private closed = false;

  private constructor(
    public user: User,
    readonly clock: Clock,
    readonly store: Store,
    readonly outbox: Outbox,
    readonly sent: SentWork,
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
      await upgradeStore(store);
      const clock = new Clock(ports.timers, store.notes.clock, session.utcOffsetMinutes);
      if (session.serverTime && session.serverTime !== store.notes.signedInAt) {
        clock.setByServer(session.serverTime);
        await store.note({ clock: clock.setting, signedInAt: session.serverTime });
      }
      const outbox = await Outbox.open(ports.storage, `outbox/${account}/`, db);
      const sent = new SentWork(db);
      outbox.sendFirst(await sent.dueItems());
      const discards = await Discards.open(ports.storage, `discarded/${account}/`);
      return new Local(session.user, clock, store, outbox, sent, discards, () =>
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
    return this.closed ? Promise.reject(new RequestError("signed_out")) : this.queue(task);
  }

  async read<Table extends TableName>(table: Table, filter: AnyFilter): Promise<Rows[Table][]> {
    const { store, outbox } = this;
    const rows = await store.read(table, filter);
    // An edit may bring a row into the filter, and then needs that row's other fields.
    const elsewhere = new Set(
      [...(outbox.edits.get(table) ?? [])].flatMap(([key, { changed }]) => (changed ? [key] : [])),
    );
    if (elsewhere.size > 0) for (const row of rows) elsewhere.delete(keyOf(table, row));
    const others = await store.readByKey(table, [...elsewhere]);
    return layOver(table, [...rows, ...others.values()], outbox.edits, matcher(filter)) as Rows[Table][];
  }

  /** Each step is safe to repeat, and an item leaves the Outbox last: a kill in between only sends it again. */
  async settle({ edits = [], sent = [], refused = [], superseded = [], history }: Settlement): Promise<void> {
    const { store, outbox, clock } = this;
    const onDemand = isHeadOffice(this.user.role) ? ON_DEMAND_TABLES : [];
    await store.transaction(async () => {
      await store.apply(edits.filter(({ table }) => !onDemand.includes(table)));
      await this.sent.add(sent, clock.notBeforeLastSync());
      await store.note({ clock: clock.setting, ...(history && { history }) });
    });
    this.slices.noteAnswers(edits);
    // These go first to make room, should the phone be too full to list the refusals.
    const refusedIds = new Set(refused.map(({ id }) => id));
    await outbox.remove(sent.filter(({ id }) => !refusedIds.has(id)));
    await this.discard(refused);
    const unsent = [...refused, ...superseded];
    await this.sent.removeDue(unsent);
    await outbox.remove(unsent);
    const answered = [...sent, ...unsent];
    if (answered.some(({ table }) => table === "photos")) await this.photos.keepOwn(outbox.photoItems);
    this.announce([...edits.map(({ table }) => table), ...answered.flatMap(affectedTables)]);
  }

  async discard(refusals: Refusal[]): Promise<void> {
    this.newDiscards.push(...(await this.discards.add(refusals, this.clock.notBeforeLastSync())));
  }

  announce(tables: Iterable<SyncEvents["changed"][number]>): void {
    const changed = [...new Set(tables)];
    if (changed.length > 0) this.events.emit("changed", changed);
  }

  /** Lets the tasks that are waiting finish first. */
  close(how: Closing): Promise<void> {
    const closing = this.inTurn(async () => {
      this.slices.clear();
      const keepsFile = how !== "wipe" || this.outbox.items.length > 0;
      try {
        if (how !== "keep" && keepsFile) await this.store.wipe();
        if (how === "wipe" && keepsFile) await this.wipeSent();
      } finally {
        await this.store.db.closeAsync();
      }
      if (!keepsFile) await this.deleteFile();
    });
    this.closed = true;
    return closing;
  }

  private async wipeSent(): Promise<void> {
    await this.sent.removeSentBefore(Number.MAX_SAFE_INTEGER);
    await this.photos.keepOwn(this.outbox.photoItems);
    await this.store.rewrite(["sent", "outbox", "ownPhotos"]);
  }
}

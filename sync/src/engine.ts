import { toInstant, type Day, type Rows, type TableName, type User } from "@field/core";
import { Connection } from "./connection";
import { ApiError } from "./errors";
import { discardedActions, pendingActions, pendingCounts } from "./listing";
import { Local } from "./local";
import { readPhoto, savePhoto, uploadPhotos } from "./photos";
import type { Ports } from "./ports";
import { pullAll } from "./pull";
import { Pusher } from "./push";
import { save } from "./save";
import { Scheduler } from "./scheduler";
import type { Api, Change, Filter, Saved, Session, SyncEngine, SyncStatus } from "./types";

/** Opens what the phone holds for this user, without the network. The caller starts the first sync. */
export async function openEngine(ports: Ports, session: Session): Promise<SyncEngine> {
  return new Engine(ports, session, await Local.open(ports, session));
}

class Engine implements SyncEngine {
  status: SyncStatus;
  readonly api: Api;
  private readonly connection: Connection;
  private readonly pusher: Pusher;
  private readonly scheduler: Scheduler;
  private download: SyncStatus["download"] = null;
  private closing: Promise<void> | null = null;

  constructor(
    private readonly ports: Ports,
    { serverUrl, token, refreshToken }: Session,
    private readonly local: Local,
  ) {
    const { http, timers } = ports;
    this.connection = new Connection(
      { http, timers, serverUrl },
      { token, refreshToken },
      { onTokens: (tokens) => local.events.emit("tokens", tokens), onEnded: () => this.endSession() },
    );
    this.api = this.connection.api;
    this.pusher = new Pusher(local, this.connection, timers);
    this.scheduler = new Scheduler(
      timers,
      () => this.syncOnce(),
      () => this.publishStatus(),
    );
    this.status = this.currentStatus();
  }

  /** One sync: push in order, then pull, then photos. */
  private async syncOnce(): Promise<void> {
    const { local, connection } = this;
    const progress = (download: SyncStatus["download"] = null): void => {
      this.download = download;
      this.scheduler.noteProgress();
      this.publishStatus();
    };
    try {
      const allAnswered = await this.pusher.pushAll(progress);
      await pullAll(local, connection, progress);
      this.download = null;

      this.publishStatus();
      await uploadPhotos(local, connection, progress);
      if (!allAnswered) throw new ApiError("garbled");
    } finally {
      this.download = null;
      this.tellOfDiscards();
    }
  }

  get user(): User {
    return this.local.user;
  }

  get utcOffsetMinutes(): number {
    return this.local.clock.utcOffsetMinutes;
  }

  on: SyncEngine["on"] = (name, listener) => this.local.events.on(name, listener);

  read = <Table extends TableName>(table: Table, filter: Filter<Table> = {}): Promise<Rows[Table][]> =>
    this.local.inTurn(() => this.local.read(table, filter));

  slice: SyncEngine["slice"] = (request) => this.local.slices.load(this.connection, request);

  readPhoto: SyncEngine["readPhoto"] = (student) => readPhoto(this.local, this.connection, student);

  save = <const Changes extends readonly Change[]>(changes: Changes): Promise<Saved<Changes>> =>
    this.write(() => save(this.local, this.newId, changes)) as Promise<never>;

  savePhoto: SyncEngine["savePhoto"] = (studentId, jpeg) =>
    this.write(() => savePhoto(this.local, this.newId(), studentId, jpeg));

  newId = (): string => this.ports.uuid();

  pendingActions: SyncEngine["pendingActions"] = () => pendingActions(this.local.outbox.items);

  discardedActions: SyncEngine["discardedActions"] = () => discardedActions(this.local.discards.items);

  now = (): number => this.local.clock.now();

  today = (): Day => this.local.clock.today();

  confirmToday = (day: Day): Promise<void> => {
    const { clock, store } = this.local;
    clock.setByUser(day);
    this.publishStatus();
    return this.local.inTurn(() => store.note({ clock: clock.setting }));
  };

  sync = (): Promise<void> => this.scheduler.syncNow();

  setOnline = (online: boolean): void => this.scheduler.setOnline(online);

  close = (): Promise<void> => this.stop({ wipe: false });

  signOut = (): Promise<void> => {
    if (!this.closing) this.connection.revoke();
    return this.stop({ wipe: true });
  };

  private async write<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      const result = await this.local.inTurn(task);
      if (this.local.outbox.items.length > 0) this.scheduler.afterSave();
      return result;
    } finally {
      this.publishStatus();
    }
  }

  private stop(options: { wipe: boolean }): Promise<void> {
    this.scheduler.stop();
    this.connection.close();
    return (this.closing ??= this.local.close(options));
  }

  private async endSession(): Promise<void> {
    try {
      await this.stop({ wipe: true });
    } finally {
      this.local.events.emit("signedOut", null);
    }
  }

  private tellOfDiscards(): void {
    const untold = this.local.untold.splice(0);
    const conflicts = untold.filter(({ cause }) => cause === "conflict").length;
    if (untold.length > 0)
      this.local.events.emit("discarded", { refused: untold.length - conflicts, conflicts });
  }

  private currentStatus(): SyncStatus {
    const { store, outbox, discards, clock } = this.local;
    const { phase, failure, retryAt } = this.scheduler;
    const { lastSyncAt } = store.notes.position;
    return {
      phase,
      failure,
      nextRetryAt: retryAt === null ? null : toInstant(retryAt + clock.setting.offset),
      lastSyncAt,
      downloaded: lastSyncAt !== null,
      download: this.download,
      ...pendingCounts(outbox.items),
      discarded: discards.items.length,
      clockDoubtful: clock.doubtful,
    };
  }

  private publishStatus(): void {
    const status = this.currentStatus();
    if (this.closing || JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.local.events.emit("status", status);
  }
}

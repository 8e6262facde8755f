import {
  isHeadOffice,
  ON_DEMAND_TABLES,
  toInstant,
  type Day,
  type Rows,
  type TableName,
  type User,
} from "@field/core";
import { adminCalls, repeatAdminCalls } from "./admin";
import { Connection } from "./connection";
import { RequestError } from "./errors";
import { discardedActions, pendingActions, pendingCounts } from "./listing";
import { Local, type Closing } from "./local";
import { readPhoto, savePhoto, uploadPhotos } from "./photos";
import type { Ports } from "./ports";
import { pullAll } from "./pull";
import { Pusher } from "./push";
import { isRestored, takeRestore } from "./restore";
import { noteSignOut, revokeSignedOut } from "./revocations";
import { save } from "./save";
import { Scheduler } from "./scheduler";
import { takingTurns } from "./turns";
import type {
  AdminCalls,
  Api,
  Filter,
  RowChange,
  Saved,
  Session,
  SyncEngine,
  SyncEvents,
  SyncStatus,
} from "./types";

/** Opens what the phone holds for this user, without the network. The caller starts the first sync. */
export async function openEngine(ports: Ports, session: Session): Promise<SyncEngine> {
  return new Engine(ports, session, await Local.open(ports, session));
}

class Engine implements SyncEngine {
  status: SyncStatus;
  readonly api: Api;
  readonly admin: AdminCalls;
  /** Replies that carry the server's history must arrive in order. */
  private readonly inTurn = takingTurns();
  private readonly serverUrl: string;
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
      {
        onTokens: (tokens) => local.events.emit("tokens", tokens),
        onEnded: (ending) => this.endSession(ending),
      },
    );
    this.serverUrl = serverUrl;
    this.api = this.connection.api;
    this.admin = adminCalls(local, this.connection, this.newId, (call) => this.exchange(call));
    this.pusher = new Pusher(local, this.connection, timers);
    this.scheduler = new Scheduler(
      timers,
      () => this.exchange(),
      () => this.publishStatus(),
    );
    this.status = this.currentStatus();
  }

  /** A sync, or an admin's call. If the server says that it was restored, what it lost is sent again first. */
  private exchange<Result = void>(call?: () => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      try {
        return await (call ? call() : this.syncOnce());
      } catch (error) {
        if (!isRestored(error)) throw error;
        await this.local.inTurn(() => takeRestore(this.local, error));
        await this.syncOnce();
        return await call?.();
      } finally {
        this.publishStatus();
      }
    }) as Promise<Result>;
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
      await repeatAdminCalls(local, connection);
      await pullAll(local, connection, progress);
      this.download = null;
      this.publishStatus();
      void revokeSignedOut(this.ports);
      const { elsewhere } = await uploadPhotos(local, connection, progress);
      if (elsewhere) await pullAll(local, connection, progress);
      if (!allAnswered) throw new RequestError("garbled");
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

  read = async <Table extends TableName>(
    table: Table,
    filter: Filter<Table> = {},
  ): Promise<Rows[Table][]> => {
    if (isHeadOffice(this.user.role) && ON_DEMAND_TABLES.includes(table))
      throw new Error(`Head office's phones do not hold ${table}: read them from a slice`);
    return this.local.inTurn(() => this.local.read(table, filter));
  };

  slice: SyncEngine["slice"] = (request) => this.local.slices.load(this.connection, request);

  readPhoto: SyncEngine["readPhoto"] = (student) => readPhoto(this.local, this.connection, student);

  save = <const Changes extends readonly RowChange[]>(changes: Changes): Promise<Saved<Changes>> =>
    this.write(() => save(this.local, this.newId, changes)) as Promise<never>;

  savePhoto: SyncEngine["savePhoto"] = (studentId, jpeg) =>
    this.write(() => savePhoto(this.local, this.newId(), studentId, jpeg));

  removePhoto: SyncEngine["removePhoto"] = (studentId) =>
    this.write(() => savePhoto(this.local, this.newId(), studentId, null));

  newId = (): string => this.ports.uuid();

  pendingActions: SyncEngine["pendingActions"] = () => pendingActions(this.local.outbox.items);

  discardedActions: SyncEngine["discardedActions"] = () => discardedActions(this.local.discards.items);

  markDiscardsSeen = (): Promise<void> =>
    this.local.inTurn(() => this.local.discards.markSeen()).then(() => this.publishStatus());

  now = (): number => this.local.clock.now();

  today = (): Day => this.local.clock.today();

  doubtAbout: SyncEngine["doubtAbout"] = (day) => this.local.clock.doubtAbout(day);

  confirmToday = (day: Day): Promise<void> => {
    const { clock, store } = this.local;
    clock.setByUser(day);
    this.publishStatus();
    return this.local.inTurn(() => store.note({ clock: clock.setting }));
  };

  sync = (): Promise<void> => this.scheduler.syncNow();

  setOnline = (online: boolean): void => this.scheduler.setOnline(online);

  close = (): Promise<void> => this.stop("keep");

  signOut = async (): Promise<void> => {
    if (this.closing) return this.closing;
    const noted = noteSignOut(this.ports, this.serverUrl, this.connection.tokens.refreshToken);
    await Promise.all([noted, this.stop("wipe")]);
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

  private stop(how: Closing): Promise<void> {
    this.scheduler.stop();
    this.connection.close();
    return (this.closing ??= this.local.close(how));
  }

  private async endSession(ending: SyncEvents["signedOut"]): Promise<void> {
    try {
      // A restore ends the sign-ins made since its backup, and needs what their phones sent.
      await this.stop(ending.reason === "disabled" ? "wipe" : "wipeButSent");
    } finally {
      this.local.events.emit("signedOut", ending);
    }
  }

  private tellOfDiscards(): void {
    const { length } = this.local.newDiscards;
    const conflicts = this.local.newDiscards.splice(0).filter(({ cause }) => cause === "conflict").length;
    if (length > 0) this.local.events.emit("discarded", { refused: length - conflicts, conflicts });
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
      unseenDiscards: discards.items.filter(({ unseen }) => unseen).length,
      clockDoubtful: clock.doubtful,
      dateAnswered: clock.restsOnUser,
    };
  }

  private publishStatus(): void {
    const status = this.currentStatus();
    if (this.closing || JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.local.events.emit("status", status);
  }
}

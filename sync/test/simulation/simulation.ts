// One seed: five phones work, sync and fail at random, and other things happen while their requests are in flight.
import { DAY_MS, dayAt } from "@field/core";
import { eq } from "drizzle-orm";
import { deepEqual } from "node:assert/strict";
import { users } from "../../../server/src/db/schema";
import { beginHistory } from "../../../server/src/sync/history";
import type { Backend } from "../../../server/test/client";
import { IST } from "../../../server/test/district";
import { backUp } from "../backup";
import { diceOf, type Dice } from "../dice";
import type { Call } from "../link";
import type { Phone } from "../phone";
import { MORNING } from "../world";
import { Admin } from "./admin";
import { Handset } from "./handset";
import { Model } from "./model";
import type { Organisation } from "./organisation";
import { decidedIn, nameOf } from "./server-model";

const STEPS = 70;
/** With the days that settling takes, inside the 90 for which the server keeps a receipt. */
const LONGEST_MS = 55 * DAY_MS;
const HOUR_MS = DAY_MS / 24;

const EVENTS = {
  work: 40,
  sync: 30,
  photo: 5,
  restart: 2,
  switchUser: 3,
  loseAsyncStorage: 2,
  wrongClock: 3,
  timePasses: 5,
  scopeChanges: 2,
  roleChanges: 1,
  disabled: 1,
  deletion: 4,
  latePush: 3,
  merge: 2,
  upgrade: 2,
  backUp: 1,
  restore: 1,
  adminSyncs: 2,
};

/** With none of these, a restore to the seed's start must lose nothing at all. */
const STEADY = {
  switchUser: 0,
  timePasses: 0,
  disabled: 0,
  merge: 0,
  backUp: 0,
  restore: 0,
  roleChanges: 0,
  scopeChanges: 0,
  deletion: 0,
};

const LINK = {
  fine: 80,
  lostRequest: 4,
  lostReply: 6,
  timeOut: 2,
  repeated: 3,
  late: 2,
  portal: 1,
  skipsAnItem: 2,
  dropsAResult: 2,
};

export class Simulation {
  readonly dice: Dice;
  readonly backend: Backend;
  readonly everDisabled = new Set<string>();
  readonly history: string[] = [];
  model: Model;
  admin: Admin;
  restores = 0;
  writes = 0;
  /** Counts events, so that a phone can tell that nothing has happened since its pull. */
  step = 0;
  /** Nothing goes wrong. */
  calm = true;
  private handsets: Handset[];
  private readonly latePushes: (() => Promise<unknown>)[] = [];
  private readonly limits;
  private readonly weights: typeof EVENTS;
  private readonly behindPortal = new Set<Handset>();
  readonly isSteady: boolean;
  private restoreBackup: () => Promise<void>;
  /** What a first download gave each user, while nothing has been written since. */
  private readonly fresh = new Map<string, object>();
  private depth = 0;
  /** The engine would take a check that fails inside a request for a network error. */
  broken: unknown;

  constructor(
    readonly organisation: Organisation,
    seed: number,
    private readonly counts: Record<string, number>,
  ) {
    const { server } = organisation;
    this.dice = diceOf(seed);
    this.limits = { pageRows: this.dice.pick([10, 30, 4000, 4000]), pushItems: this.dice.pick([2, 5, 1000]) };
    // Some seeds are rich in one thing: phones that seldom sync conflict more.
    const favoured = this.dice.pick([
      "work",
      "work",
      "sync",
      "photo",
      "deletion",
      "switchUser",
      "scopeChanges",
      "merge",
      "restore",
    ]);
    this.isSteady = this.dice.chance(0.2);
    this.weights = { ...EVENTS, [favoured]: 3 * EVENTS[favoured], ...(this.isSteady && STEADY) };
    this.backend = {
      ...server,
      request: (method, ...rest) => {
        this.tick();
        if (method !== "GET") this.writes += 1;
        return server.request(method, ...rest);
      },
    };
  }

  async run() {
    const { organisation, dice } = this;
    const { coordinator, tutor, teacher, volunteer, director } = organisation.staff;
    await organisation.reset();
    this.model = await Model.of(organisation.server.db);
    this.handsets = [
      [coordinator],
      [coordinator, director],
      [tutor],
      [teacher, tutor],
      [volunteer, teacher],
    ].map(
      (staff, index) =>
        new Handset(
          this,
          `phone ${index + 1}`,
          staff.map(({ id }) => id),
        ),
    );
    for (const handset of this.handsets) {
      handset.phone.link.interference = (call, deliver) => this.carry(handset, call, deliver);
      await handset.signIn(handset.userIds[0]);
      if (dice.chance(0.8)) await handset.phone.engine.sync();
    }

    this.admin = await Admin.open(this);
    await this.backUp();

    organisation.setLimits(this.limits);
    this.calm = false;
    while (this.step < STEPS) await this.happen();
    this.calm = true;
    organisation.setLimits();
    await this.settle();
    if (!this.isSteady) return;

    const { model } = this;
    const before = structuredClone(model.server.live());
    await this.restore();
    await this.settle();
    deepEqual(
      model.orderlessRows(model.server.live()),
      model.orderlessRows(before),
      "a restore loses nothing",
    );
    this.count("whole restore");
  }

  tick() {
    this.organisation.clock.time += 10;
  }

  log(line: string) {
    this.history.push("  ".repeat(this.depth) + line);
  }

  count(name: string) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  async freshFor(phone: Phone) {
    const { organisation } = this;
    const moment = `${phone.session.user.id} ${this.step} ${this.writes} ${dayAt(this.backend.now(), IST)}`;
    organisation.setLimits();
    if (!this.fresh.has(moment)) this.fresh.set(moment, await phone.fresh());
    organisation.setLimits(this.calm ? {} : this.limits);
    return this.fresh.get(moment);
  }

  private async backUp() {
    const { db, context } = this.organisation.server;
    const [restoreDatabase, restoreModel, restoreAdmin] = [
      await backUp(db),
      this.model.backUp(),
      this.admin.backUp(),
    ];
    this.restoreBackup = async () => {
      await restoreDatabase();
      await beginHistory(context);
      restoreModel(context.now());
      restoreAdmin();
    };
  }

  private async restore() {
    this.restores += 1;
    this.writes += 1;
    this.count("restore");
    // Their connections ended with the server.
    this.latePushes.length = 0;
    await this.restoreBackup();
  }

  /** Everyone sends what they have left, in any order. Then each phone must hold what the server does. */
  private async settle() {
    const { model, organisation } = this;
    for (const arrive of this.latePushes.splice(0)) await arrive();
    // After a restore, work may wait for another phone's: round after round, and then for 14 days.
    for (let round = 0, left = Infinity; left > 0; round++) {
      if (round > 12) throw new Error("Some work never left the Outbox");
      const before = left;
      left = await this.syncEveryone();
      if (left < before) continue;
      this.log("15 days pass");
      organisation.clock.time += 15 * DAY_MS;
    }
    // An erasure that was made again last has yet to reach those who share a phone.
    if (this.restores > 0) await this.admin.sync();
    if (this.restores > 0 && model.everErased.size > 0) await this.syncEveryone();
    const erased = [...model.server.erased].flatMap((id) => model.recordsOf(id));
    for (const handset of this.handsets) {
      await handset.syncToTheEnd(true);
      await handset.expectSettled();
      handset.expectNoTraceOf(erased);
    }
    if (this.broken) throw this.broken;
    model.expectNothingOwed();
    this.admin.expectNothingOwed();
    await model.expectStored(organisation.server.db);
  }

  /** Gives the number of changes that are still pending. */
  private async syncEveryone() {
    let left = 0;
    const turns = this.handsets.map((handset) => async () => {
      this.log(`${handset.name} settles`);
      const current = handset.phone.session.user.id;
      for (const userId of [...[...handset.usedBy].filter((id) => id !== current), current]) {
        if (userId !== handset.phone.session.user.id) await handset.signIn(userId);
        await handset.syncToTheEnd();
        await handset.check();
        left += handset.phone.pending.length;
      }
    });
    if (this.restores > 0) turns.push(() => this.admin.sync());
    while (turns.length > 0) await turns.splice(this.dice.below(turns.length), 1)[0]();
    return left;
  }

  private async happen(favourite?: Handset) {
    const { dice, organisation, admin } = this;
    const handset = favourite && dice.chance(0.5) ? favourite : dice.pick(this.handsets);
    const userId = dice.pick(handset.userIds);
    const event = dice.weighted(this.weights);
    this.step += 1;
    this.tick();
    this.log(`${handset.name}: ${event}`);
    const events: Record<typeof event, () => unknown> = {
      work: () => handset.work(),
      sync: () => handset.sync(),
      photo: () => handset.takePhoto(),
      restart: () => handset.restart(),
      switchUser: () => handset.switchUser(),
      loseAsyncStorage: () => handset.loseAsyncStorage(),
      wrongClock: () => (handset.phone.skewMs = dice.pick([0, -1, 1, -24, 24, -80_000, 9000]) * HOUR_MS),
      timePasses: () => {
        const later = organisation.clock.time + dice.pick([1, 1, 3, 14, 24, 48, 200, 800]) * HOUR_MS;
        if (later < MORNING + LONGEST_MS) organisation.clock.time = later;
      },
      scopeChanges: () =>
        admin.changeUser(userId, {
          scopes: dice
            .some(organisation.scopes)
            .map((scope) => ({ schoolId: null, centerId: null, ...scope })),
        }),
      roleChanges: () =>
        admin.changeUser(userId, { role: dice.pick(["tutor", "volunteer", "coordinator", "director"]) }),
      disabled: () => this.everDisabled.add(userId) && admin.changeUser(userId, { status: "disabled" }),
      deletion: () => admin.approveDeletion(this.handsets.map(({ phone }) => phone)),
      merge: () => admin.merge(),
      adminSyncs: () => this.restores > 0 && admin.sync(),
      upgrade: () => handset.upgrade(),
      backUp: () => this.backUp(),
      restore: () => this.restore(),
      latePush: () => this.latePushes.shift()?.(),
    };
    await events[event]();
    if (this.broken) throw this.broken;
    await handset.signInIfSignedOut();
    await handset.check();
  }

  /** Takes one request to the server and its reply back, or fails to. */
  private async carry(handset: Handset, call: Call, deliver: () => Promise<any>) {
    const { timers, session } = handset.phone;
    const userId = session.user.id;
    if (handset.dead) throw new Error("Network Error");
    // Nobody waits for this one, so it would make a seed unrepeatable.
    if (call.path === "/auth/sign-out") return { status: 204 };
    const checked = (run: () => Promise<any>) =>
      run().catch((error) => {
        this.broken ??= error;
        throw error;
      });
    const arrive = () => checked(async () => this.observe(handset, userId, call, await deliver()));
    const meanwhile = async () => {
      if (this.calm || this.depth > 1 || !this.dice.chance(0.12)) return;
      this.depth += 1;
      await checked(() => this.happen(handset)).finally(() => (this.depth -= 1));
    };
    // A Wi-Fi portal tends to catch the next request too.
    const caught = this.behindPortal.delete(handset) && this.dice.chance(0.6);
    const fate = this.calm ? "fine" : caught ? "portal" : this.dice.weighted(LINK);
    if (fate === "portal") this.behindPortal.add(handset);
    const isPush = call.path === "/sync/push";
    this.log(`  ${call.method} ${call.path}${call.query.has("page") ? " (next page)" : ""}: ${fate}`);
    this.count(fate);

    await meanwhile();
    if (fate === "late" && isPush) this.latePushes.push(arrive);
    if (fate === "lostRequest" || fate === "late") throw new Error("Network Error");
    if (fate === "portal") return { status: this.dice.pick([200, 401, 401, 502]), body: "<html>" };
    if (fate === "repeated") await arrive();
    if (fate === "skipsAnItem" && isPush) call.body.items.splice(this.dice.below(call.body.items.length), 1);
    const reply = await arrive();
    await meanwhile();
    if (fate === "timeOut") timers.advance(120_000);
    if (fate === "lostReply" || fate === "timeOut") throw new Error("Network Error");
    if (fate === "dropsAResult" && reply.body.results)
      reply.body.results.splice(this.dice.below(reply.body.results.length), 1);
    return reply;
  }

  private async observe(handset: Handset, userId: string, { method, path, query, body }: Call, reply) {
    const now = this.backend.now();
    if (reply.status >= 500) throw new Error(`${path} answered ${reply.status}`);
    if (path === "/sync/push" && reply.status === 200) {
      this.log(
        `    ${reply.body.results.map(({ result, reason }, at) => `\n      ${lineOf(body.items[at])}: ${reason ?? result}`)}`,
      );
      for (const { result } of reply.body.results) this.count(result);
      const { db } = this.organisation.server;
      const removes = body.items.some(({ op }) => op === "delete");
      const [user] = removes ? await db.select().from(users).where(eq(users.id, userId)) : [];
      if (removes) this.count("delete");
      this.model.pushed(
        body.items,
        reply.body.results,
        { userId, role: user?.role, afterRestore: body.afterRestore },
        now,
      );
    } else if (path === "/sync/pull" && reply.status === 200) {
      handset.pulledAtStep = this.step;
      if (reply.body.nextPage) this.count("page");
      if (reply.body.removed.students) this.count("removal");
    } else if (path.endsWith("/photo") && method !== "GET" && ![401, 409].includes(reply.status)) {
      const text = method === "PUT" ? body.subarray(3).toString() : null;
      this.model.photoSent(
        handset.phone,
        userId,
        path.split("/")[2],
        text,
        query.get("updatedAt"),
        reply,
        now,
      );
    }
    return reply;
  }
}

const lineOf = ({ op, table, payload }) =>
  `${op} ${nameOf(table, payload)} ${JSON.stringify(decidedIn(table, payload))} at ${payload.updatedAt}`;

// One seed: five phones work, sync and fail at random, and other things happen while their requests are in flight.
import { DAY_MS } from "@field/core";
import { eq } from "drizzle-orm";
import { decideRequest } from "../../../server/src/admin/deletion";
import { changeUser } from "../../../server/src/admin/users";
import { deletionRequests } from "../../../server/src/db/schema";
import { push } from "../../../server/src/sync/push/push";
import { itemOf, type Backend } from "../../../server/test/client";
import { diceOf, type Dice } from "../dice";
import type { Call } from "../link";
import { Handset } from "./handset";
import { Model } from "./model";
import type { Organisation } from "./organisation";

const STEPS = 70;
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
  /** Counts events, so that a phone can tell that nothing has happened since its pull. */
  step = 0;
  /** Nothing goes wrong. */
  calm = true;
  private handsets: Handset[];
  private readonly latePushes: (() => Promise<unknown>)[] = [];
  private readonly limits;
  private readonly weights: typeof EVENTS;
  private readonly behindPortal = new Set<Handset>();
  private depth = 0;
  /** The engine would take a check that fails inside a request for a network error. */
  private broken: unknown;

  constructor(
    readonly organisation: Organisation,
    seed: number,
    private readonly counts: Record<string, number>,
  ) {
    const { server } = organisation;
    this.dice = diceOf(seed);
    this.limits = { pageRows: this.dice.pick([6, 20, 4000]), pushItems: this.dice.pick([2, 5, 1000]) };
    // Some seeds are rich in one thing: phones that seldom sync conflict more.
    const favoured = this.dice.pick([
      "work",
      "work",
      "sync",
      "photo",
      "deletion",
      "switchUser",
      "scopeChanges",
    ]);
    this.weights = { ...EVENTS, [favoured]: 3 * EVENTS[favoured] };
    this.backend = { ...server, request: (...args) => (this.tick(), server.request(...args)) };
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

    organisation.setLimits(this.limits);
    this.calm = false;
    while (this.step < STEPS) await this.happen();
    this.calm = true;
    organisation.setLimits();
    await this.settle();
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

  async withWholePages<Result>(read: () => Promise<Result>) {
    this.organisation.setLimits();
    return read().finally(() => this.organisation.setLimits(this.calm ? {} : this.limits));
  }

  /** Everyone sends what they have left. Then each phone must hold what the server does. */
  private async settle() {
    for (const handset of this.handsets) {
      const current = handset.phone.session.user.id;
      for (const userId of [...handset.userIds.filter((id) => id !== current), current]) {
        if (userId !== handset.phone.session.user.id) await handset.signIn(userId);
        for (let tries = 0; tries < 3; tries++) {
          await handset.sync();
          if (
            handset.phone.engine.status.phase === "idle" &&
            handset.phone.engine.status.pending === 0 &&
            handset.pulledAtStep === this.step
          )
            break;
        }
        if (this.broken) throw this.broken;
        await handset.check();
      }
    }
    for (const arrive of this.latePushes) await arrive();
    for (const handset of this.handsets) {
      await handset.sync();
      await handset.expectSettled();
      handset.expectNoTraceOf(this.model.erased);
    }
    await this.model.expectStored(this.organisation.server.db);
  }

  private async happen(favourite?: Handset) {
    const { dice, organisation } = this;
    const { context } = organisation.server;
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
      timePasses: () => (organisation.clock.time += dice.pick([1, 1, 3, 14, 24, 48, 200, 800]) * HOUR_MS),
      scopeChanges: () =>
        changeUser(context, userId, {
          scopes: dice
            .some(organisation.scopes)
            .map((scope) => ({ schoolId: null, centerId: null, ...scope })),
        }),
      roleChanges: () =>
        changeUser(context, userId, { role: dice.pick(["tutor", "volunteer", "coordinator", "director"]) }),
      disabled: () => this.everDisabled.add(userId) && changeUser(context, userId, { status: "disabled" }),
      deletion: () => this.approveDeletion(),
      latePush: () => this.latePushes.shift()?.(),
    };
    await events[event]();
    if (this.broken) throw this.broken;
    await handset.signInIfSignedOut();
    await handset.check();
  }

  /** The admin may file a request too, and favours students whom a phone's discarded list names. */
  private async approveDeletion() {
    const { context, admin } = this.organisation.server;
    const listed = this.handsets.flatMap(({ phone }) =>
      phone.discarded.filter(({ table }) => table === "students"),
    );
    if (listed.length > 0) {
      const { row } = this.dice.pick<any>(listed);
      const payload = { id: this.dice.uuid(), studentId: row.id, reason: "The family asked" };
      await push(context, admin.user, [itemOf("deletionRequests", payload)]);
      this.model.unmodelled.add(`deletionRequests/${payload.id}`);
      this.tick();
    }
    const [request] = await context.db
      .select()
      .from(deletionRequests)
      .where(eq(deletionRequests.status, "open"))
      .orderBy(deletionRequests.id);
    if (!request) return;
    await decideRequest(context, request.id, "done");
    this.model.erased.add(request.studentId);
    this.count("deletion");
  }

  /** Takes one request to the server and its reply back, or fails to. */
  private async carry(handset: Handset, call: Call, deliver: () => Promise<any>) {
    const { timers, session } = handset.phone;
    const userId = session.user.id;
    if (handset.dead || call.path === "/auth/sign-out") throw new Error("Network Error");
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

  private observe(handset: Handset, userId: string, { method, path, body }: Call, reply) {
    const now = this.backend.now();
    if (reply.status >= 500) throw new Error(`${path} answered ${reply.status}`);
    if (path === "/sync/push" && reply.status === 200) {
      this.log(
        `    ${reply.body.results.map(({ result, reason }, at) => `${body.items[at].table} ${reason ?? result}`)}`,
      );
      for (const { result } of reply.body.results) this.count(result);
      this.model.pushed(userId, body.items, reply.body.results, now);
    } else if (path === "/sync/pull" && reply.status === 200) {
      handset.pulledAtStep = this.step;
      if (reply.body.nextPage) this.count("page");
      if (reply.body.removed.students) this.count("removal");
    } else if (method === "PUT" && reply.status !== 401) {
      this.model.photoSent(userId, body.subarray(3).toString(), reply.status === 200, now);
    }
    return reply;
  }
}

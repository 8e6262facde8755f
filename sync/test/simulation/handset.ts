// One phone in the simulation: what is done on it, what goes wrong with it, and what is checked after each.
import { DAY_MS, dayAt, mayWrite } from "@field/core";
import { InvalidChange, StorageError } from "@field/sync";
import { expect } from "vitest";
import { findUser } from "../../../server/src/access/viewer";
import { changeUser } from "../../../server/src/admin/users";
import { startSession } from "../../../server/src/auth/sessions";
import { users } from "../../../server/src/db/schema";
import { IST } from "../../../server/test/district";
import { eq } from "drizzle-orm";
import { jpegOf, Phone, shownBy } from "../phone";
import { decidedIn, nameOf } from "./model";
import { tagOf } from "./organisation";
import type { Simulation } from "./simulation";
import { chooseWork } from "./work";

export class Handset {
  readonly phone: Phone;
  /** An operation is under way, so the phone cannot start a sync of its own. */
  syncing = false;
  /** The simulation's step when the last pull was answered. */
  pulledAtStep = -1;
  private killed = false;
  private faulted = false;
  private faultedSinceStart = false;
  private signedInAt = 0;

  constructor(
    private readonly simulation: Simulation,
    readonly name: string,
    /** Those who share it. */
    readonly userIds: string[],
  ) {
    this.phone = new Phone(simulation.backend, { uuid: simulation.dice.uuid });
  }

  get dead() {
    return this.killed;
  }

  async signIn(userId: string) {
    const { simulation, phone } = this;
    const { context } = simulation.organisation.server;
    const user = await findUser(context.db, eq(users.id, userId));
    if (user.status === "disabled") await changeUser(context, userId, { status: "active" });
    simulation.tick();
    phone.session = { ...(await startSession(context, user)), serverUrl: "https://field.example.org" };
    this.signedInAt = context.now();
    await this.restart();
  }

  async restart() {
    this.killed = this.faultedSinceStart = false;
    this.phone.beforeWrite = () => {};
    this.phone.events.length = 0;
    await this.phone.start();
  }

  async switchUser() {
    const { engine, disk } = this.phone;
    await this.risking(() => engine.signOut().catch(() => expect(this.faulted).toBe(true)));
    for (const [name, db] of disk.files) {
      if (this.faulted || !name.startsWith(engine.user.id)) continue;
      expect(db.prepare("SELECT * FROM students").all(), "sign-out wipes the store").toEqual([]);
    }
    await this.signIn(this.simulation.dice.pick(this.userIds));
  }

  /** Android deletes AsyncStorage when it fails to open, and the session with it. */
  async loseAsyncStorage() {
    // After a failed write an item may have only one copy, and no promise covers losing that too.
    if (this.userIds.length > 1 || this.faultedSinceStart) return;
    this.phone.storage.values.clear();
    this.simulation.model.listLost(this.phone);
    await this.signIn(this.userIds[0]);
  }

  async work() {
    const { phone } = this;
    const { dice, organisation, model } = this.simulation;
    if (phone.engine.status.clockDoubtful) await this.confirmToday();
    const work = await chooseWork(phone.engine, dice, organisation);
    if (!work) return;
    this.simulation.log(`${this.name}: ${work.task}`);
    const before = await shownBy(phone.engine);
    const action = await this.saving(() => phone.engine.save(work.changes));
    if (!action) return;

    const wanted = new Map<string, any>(
      work.changes.map((change) => [nameOf(change.table, change.row ?? change.remove), change]),
    );
    const queued =
      action === "nothing"
        ? []
        : action.changes.map(({ table, row }) => {
            const name = nameOf(table, row);
            const { row: typed, remove } = wanted.get(name);
            wanted.delete(name);
            expect(row.updatedAt > (before[name]?.updatedAt ?? ""), "an edit beats what it saw").toBe(true);
            return {
              table,
              row: { ...row, ...(typed && decidedIn(table, typed)) },
              deletes: Boolean(remove),
            };
          });
    for (const [name, { table, row }] of wanted) {
      expect(before[name] && decidedIn(table, before[name]), `${name} was not queued`).toEqual(
        decidedIn(table, row),
      );
    }
    if (action !== "nothing") model.saved(phone, action.id, queued);
  }

  async takePhoto() {
    const { engine } = this.phone;
    const { dice, model } = this.simulation;
    const student = dice.pick((await engine.read("students")).sort((a, b) => a.id.localeCompare(b.id)));
    if (!student) return;
    if (dice.chance(0.4) || !mayWrite(engine.user.role, "students")) {
      return void (await engine.readPhoto(student).catch(() => null));
    }
    const text = `${tagOf(student.id)} ${dice.uuid()}`;
    const action = await this.saving(() => engine.savePhoto(student.id, jpegOf(text)));
    expect(action).not.toBe("nothing");
    if (action)
      model.saved(this.phone, action.id, [
        { table: "photos", row: { studentId: student.id, text }, deletes: false },
      ]);
  }

  async sync() {
    if (this.syncing) return;
    const { phone, simulation } = this;
    const { engine } = phone;
    this.syncing = true;
    await this.risking(() => engine.sync());
    this.syncing = false;
    if (await this.signInIfSignedOut()) return;
    if (engine !== phone.engine || engine.status.phase !== "idle" || this.pulledAtStep !== simulation.step)
      return;

    expect(Math.abs(engine.now() - simulation.backend.now()), "the clock is corrected").toBeLessThan(600_000);
    const [shown, fresh] = [await shownBy(engine), await simulation.withWholePages(() => phone.fresh())];
    for (const change of phone.pending as any[]) {
      for (const rows of [shown, fresh]) if (change.row) delete rows[nameOf(change.table, change.row)];
    }
    expect(shown, "same as fresh").toEqual(fresh);
    simulation.count("compared with fresh");
  }

  async signInIfSignedOut() {
    const { phone, simulation } = this;
    if (phone.eventsNamed("signedOut").length === 0) return false;
    const userId = phone.session.user.id;
    const lapsed = simulation.backend.now() - this.signedInAt > 90 * DAY_MS;
    expect(lapsed || simulation.everDisabled.has(userId), "signed out only for a reason").toBe(true);
    await this.signIn(userId);
    return true;
  }

  async check() {
    const { model, backend } = this.simulation;
    model.expectAccountedFor(this.phone, await shownBy(this.phone.engine), backend.now());
  }

  /** With nothing left to send, the phone has the server's photos, and no trace of a deleted student. */
  async expectSettled() {
    const { engine } = this.phone;
    expect(engine.status).toMatchObject({ phase: "idle", pending: 0 });
    for (const student of await engine.read("students")) {
      const text = student.status === "deleted" ? undefined : this.simulation.model.photos.get(student.id);
      expect(await engine.readPhoto(student)).toEqual(text ? jpegOf(text) : null);
    }
  }

  expectNoTraceOf(studentIds: Set<string>) {
    const found = [...studentIds].map(tagOf).filter((tag) => this.phone.holds(tag));
    expect(found, `deleted students on ${this.name}`).toEqual([]);
  }

  private confirmToday() {
    return this.phone.engine.confirmToday(dayAt(this.simulation.backend.now(), IST)).catch(() => {});
  }

  /** The action that a save queued: "nothing" if it succeeded without one, null if it failed without one. */
  private async saving(save: () => Promise<unknown>): Promise<any> {
    const known = new Set(this.phone.engine.pendingActions().map(({ id }) => id));
    let error;
    await this.risking(() => save().catch((thrown) => (error = thrown)));
    if (error && !(error instanceof InvalidChange || error instanceof StorageError)) throw error;
    const action = this.phone.engine.pendingActions().find(({ id }) => !known.has(id));
    if (error) expect(action, "a failed save leaves nothing behind").toBeUndefined();
    return action ?? (error ? null : "nothing");
  }

  /** Runs an operation during which the app may be killed, or the storage may fill, at any write. */
  private async risking(operation: () => Promise<unknown>) {
    const { phone, simulation } = this;
    const { dice } = simulation;
    const outer = phone.beforeWrite;
    const { engine } = phone;
    const fault = simulation.calm ? "none" : dice.weighted({ none: 12, killed: 3, full: 1 });
    let writesLeft = dice.below(dice.pick([2, 8, 24]));
    this.faulted = false;
    phone.beforeWrite = (step) => {
      if (this.killed) throw new Error("The app was killed");
      if (fault === "none" || writesLeft-- !== 0) return;
      simulation.count(fault);
      simulation.log(`${this.name}: ${fault} at ${step.slice(0, 40)}`);
      this.faulted = this.faultedSinceStart = true;
      this.killed = fault === "killed";
      throw new Error(fault);
    };
    await operation();
    if (engine === phone.engine) phone.beforeWrite = outer;
    if (this.killed) await this.restart();
  }
}

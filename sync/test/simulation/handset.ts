// One phone in the simulation: what is done on it, what goes wrong with it, and what is checked after each.
import { DAY_MS, dayAt, mayWrite } from "@field/core";
import { InvalidChange, StorageError } from "@field/sync";
import { deepEqual, equal, ok } from "node:assert/strict";
import { findUser } from "../../../server/src/access/viewer";
import { startSession } from "../../../server/src/auth/sessions";
import { users } from "../../../server/src/db/schema";
import { IST } from "../../../server/test/district";
import { eq } from "drizzle-orm";
import { jpegOf, Phone, shownBy } from "../phone";
import { tagOf } from "./organisation";
import { decidedIn, keysIn, nameOf, parentsOf, type Change } from "./server-model";
import type { Simulation } from "./simulation";
import { chooseWork } from "./work";

export class Handset {
  readonly phone: Phone;
  /** An operation is under way, so the phone cannot start a sync of its own. */
  syncing = false;
  /** The simulation's step when the last pull was answered. */
  pulledAtStep = -1;
  /** Those who have signed in on it. */
  readonly usedBy = new Set<string>();
  private killed = false;
  private faulted = false;
  private faultedSinceStart = false;
  private signedInAt = 0;
  private restoresBeforeSignIn = 0;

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
    if (user.status === "disabled") await simulation.admin.letBackIn(userId);
    simulation.tick();
    phone.session = { ...(await startSession(context, user)), serverUrl: "https://field.example.org" };
    this.usedBy.add(userId);
    this.signedInAt = context.now();
    this.restoresBeforeSignIn = simulation.restores;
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
    this.simulation.model.sentWorkWiped(this.phone);
    await this.risking(() => engine.signOut().catch(() => ok(this.faulted)));
    for (const [name, db] of disk.files) {
      if (this.faulted || !name.startsWith(engine.user.id)) continue;
      const left = db.prepare("SELECT key FROM students UNION ALL SELECT id FROM sent WHERE NOT due").all();
      deepEqual(left, [], "sign-out wipes the store and the sent work");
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

  /** Makes the store one that an app left which knew neither follow-ups nor breaks, and opens it with this one. */
  async upgrade() {
    const { disk, session } = this.phone;
    const [, db] = [...disk.files].find(([name]) => name.startsWith(session.user.id));
    if (db.inTransaction) return;
    db.exec(`DROP TABLE followUps;
      UPDATE enrolments SET json = json_remove(json, '$.breaks');
      UPDATE notes SET value = '"older"' WHERE name = 'signature'`);
    await this.restart();
    for (const [name, row] of Object.entries(await shownBy(this.phone.engine)))
      if (name.startsWith("enrolments/")) ok(row.breaks, "new fields have their defaults at once");
  }

  async work() {
    const { phone } = this;
    const { dice, organisation, model } = this.simulation;
    if (phone.engine.status.clockDoubtful) await this.confirmToday();
    const work = await chooseWork(phone.engine, dice, organisation, this.simulation.isSteady);
    if (!work) return;
    this.simulation.log(`${this.name}: ${work.task}`);
    const before = await shownBy(phone.engine);
    const action = await this.saving(() => phone.engine.save(work.changes));
    if (!action) return;

    const queued = new Map<string, any>(
      action === "nothing" ? [] : action.changes.map(({ table, row }) => [nameOf(table, row), row]),
    );
    const meant = work.changes.flatMap((change) => meaningOf(change, before, queued));
    deepEqual(
      [...queued.keys()],
      meant.map(({ table, keys }) => nameOf(table, keys)),
      "queued as it was meant",
    );
    for (const [name, { updatedAt }] of queued)
      ok(updatedAt > (before[name]?.updatedAt ?? ""), "an edit beats what it saw");
    if (action !== "nothing") model.saved(phone, action.id, meant);
  }

  async takePhoto() {
    const { engine } = this.phone;
    const { dice, model } = this.simulation;
    if (!mayWrite(engine.user.role, "attendance")) return;
    const students = (await engine.read("students")).sort((a, b) => a.id.localeCompare(b.id));
    const student = dice.chance(0.5) ? students[0] : dice.pick(students);
    if (!student) return;
    if (dice.chance(0.4) || !mayWrite(engine.user.role, "students")) {
      return void (await engine.readPhoto(student).catch(() => null));
    }
    const text = dice.chance(0.2) ? null : `${tagOf(student.id)} ${dice.uuid()}`;
    const action = await this.saving(() =>
      text ? engine.savePhoto(student.id, jpegOf(text)) : engine.removePhoto(student.id),
    );
    ok(action !== "nothing");
    const keys = keysIn({ studentId: student.id });
    if (action)
      model.saved(this.phone, action.id, [
        { table: "photos", keys, kind: "new", values: { savedAt: action.savedAt }, text },
      ]);
  }

  /** A first download is most of a seed's cost, so only some syncs are compared with one. */
  async sync(compares = this.simulation.dice.chance(0.3)) {
    if (this.syncing) return;
    const { phone, simulation } = this;
    const { engine } = phone;
    this.syncing = true;
    await this.risking(() => engine.sync());
    this.syncing = false;
    if (await this.signInIfSignedOut()) return;
    if (engine !== phone.engine || engine.status.phase !== "idle") return;
    const shown = await shownBy(engine);
    simulation.model.expectToldOfReplacedMarks(phone, shown, simulation.backend.now());
    if (!compares || this.pulledAtStep !== simulation.step) return;

    ok(Math.abs(engine.now() - simulation.backend.now()) < 600_000, "the clock is corrected");
    const fresh = await simulation.freshFor(phone);
    deepEqual(...withoutPending(phone.pending, shown, fresh), "same as fresh");
    simulation.count("compared with fresh");
  }

  /** On a calm link. The first try may only find that the session has ended. */
  async syncToTheEnd(compares?: boolean) {
    let engine;
    while (engine !== this.phone.engine) {
      engine = this.phone.engine;
      await this.sync(compares);
    }
    if (this.simulation.broken) throw this.simulation.broken;
    equal(engine.status.failure, null);
  }

  async signInIfSignedOut() {
    const { phone, simulation } = this;
    const [ending] = phone.eventsNamed("signedOut");
    if (!ending) return false;
    const userId = phone.session.user.id;
    const lapsed = simulation.backend.now() - this.signedInAt > 90 * DAY_MS;
    const restored = simulation.restores > this.restoresBeforeSignIn;
    ok(lapsed || restored || simulation.everDisabled.has(userId), "signed out only for a reason");
    this.noteWipeIfDisabled();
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
    deepEqual([engine.status.phase, engine.status.pending], ["idle", 0]);
    if (!mayWrite(engine.user.role, "attendance")) return;
    for (const student of await engine.read("students")) {
      const text = student.status !== "deleted" && this.simulation.model.server.photos.get(student.id)?.text;
      deepEqual(await engine.readPhoto(student), text ? jpegOf(text) : null, "the latest photo stands");
    }
  }

  expectNoTraceOf(studentIds: string[]) {
    const found = studentIds.map(tagOf).filter((tag) => this.phone.holds(tag));
    deepEqual(found, [], `deleted students on ${this.name}`);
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
    if (error) equal(action, undefined, "a failed save leaves nothing behind");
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
    if (!this.killed) return;
    this.noteWipeIfDisabled();
    await this.restart();
  }

  private noteWipeIfDisabled() {
    const [ending] = this.phone.eventsNamed("signedOut");
    if (ending?.reason === "disabled") this.simulation.model.sentWorkWiped(this.phone);
  }
}

/** What the person meant, judged by what they were shown. Nothing, if the row was already so. */
function meaningOf(
  { table, row, edit, remove }: any,
  shown: Record<string, any>,
  queued: Map<string, any>,
): Change[] {
  const keys = keysIn(row ?? edit ?? remove);
  const seen = shown[nameOf(table, keys)];
  if (remove)
    return [
      {
        table,
        keys: keysIn(seen),
        kind: "remove",
        values: {},
        seen: { by: seen.markedBy, at: Date.parse(seen.updatedAt) },
      },
    ];
  const typed = decidedIn(table, row ?? edit);
  if (!seen)
    return [
      {
        table,
        keys,
        kind: "new",
        values: { ...decidedIn(table, queued.get(nameOf(table, keys)) ?? {}), ...typed },
      },
    ];
  const differing = Object.entries(typed).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(seen[field]),
  );
  if (table === "enrolments" && row) return [];
  if (differing.length === 0 && !edit?.leftAt) return [];
  const values = table === "enrolments" ? typed : Object.fromEntries(differing);
  return [{ table, keys: keysIn(seen), kind: edit ? "edit" : "new", values }];
}

/** Both sets of rows, less what pending changes hide or alter. A pending edit alters only its own fields. */
function withoutPending(pending: any[], ...sets: Record<string, any>[]) {
  const copies = sets.map((rows) => structuredClone(rows));
  for (const { table, row, op, changed } of pending) {
    if (!row) continue;
    const name = nameOf(table, row);
    const isEdit = op === "update" && changed && copies.every((rows) => rows[name]);
    for (const rows of copies) {
      if (isEdit) for (const field of [...changed, "updatedAt"]) delete rows[name][field];
      else delete rows[name];
      if (op !== "delete") continue;
      for (const [other, child] of Object.entries(rows))
        if (parentsOf(other.split("/")[0], child).includes(name)) delete rows[other];
    }
  }
  return copies as [object, object];
}

// Head office in the simulation: an admin whose phone has a good link.
import { DAY_MS, type UserChange } from "@field/core";
import { eq, ne } from "drizzle-orm";
import { deepEqual, ok } from "node:assert/strict";
import { findUser } from "../../../server/src/access/viewer";
import { changeUser } from "../../../server/src/admin/users";
import { startSession } from "../../../server/src/auth/sessions";
import { deletionRequests, students, users } from "../../../server/src/db/schema";
import { mergeStudents } from "../../../server/src/merge/merge";
import { push } from "../../../server/src/sync/push/push";
import { itemOf } from "../../../server/test/client";
import { Phone } from "../phone";
import type { Simulation } from "./simulation";

export class Admin {
  private readonly phone: Phone;
  /** Each call that the server has, by what it did. */
  private calls: { what: string; at: number }[] = [];
  /** Those that a restore undid within 14 days. */
  private owed: string[] = [];

  private constructor(private readonly simulation: Simulation) {
    this.phone = new Phone(simulation.backend, { uuid: simulation.dice.uuid });
    this.phone.link.interference = async ({ method, path, body }, deliver) => {
      const reply = await deliver();
      if (!path.startsWith("/admin") || [401, 409].includes(reply.status)) return reply;
      const studentId = reply.body.studentId ?? body.studentId;
      const what =
        method === "PATCH"
          ? `${path} ${JSON.stringify({ ...body, updatedAt: undefined })}`
          : `erase ${studentId}`;
      simulation.log(`  admin: ${what}: ${reply.status}`);
      this.owed = this.owed.filter((owed) => owed !== what);
      if (reply.status !== 200) return reply;
      this.calls.push({ what, at: this.context.now() });
      if (studentId) simulation.model.erased(studentId);
      return reply;
    };
  }

  static async open(simulation: Simulation) {
    const admin = new Admin(simulation);
    await admin.signIn();
    return admin;
  }

  private get context() {
    return this.simulation.organisation.server.context;
  }

  private get user() {
    return this.simulation.organisation.server.admin.user;
  }

  backUp() {
    const kept = [...this.calls];
    return () => {
      const lost = this.calls.filter(
        (call) => !kept.includes(call) && this.context.now() - call.at < 14 * DAY_MS,
      );
      this.owed.push(...lost.map(({ what }) => what));
      this.calls = [...kept];
    };
  }

  sync() {
    return this.signedIn(() => this.phone.engine.sync());
  }

  changeUser(id: string, change: UserChange) {
    return this.signedIn(() => this.phone.engine.admin.changeUser(id, change));
  }

  /** Not from the phone, whose own call might first disable them again after a restore. */
  async letBackIn(id: string) {
    this.simulation.writes += 1;
    await changeUser(this.context, id, { status: "active" });
  }

  /** The admin may file a request too, and favours students whom a phone's discarded list names. */
  async approveDeletion(phones: Phone[]) {
    const { context, simulation } = this;
    const listed = phones.flatMap(({ discarded }) => discarded.filter(({ table }) => table === "students"));
    if (simulation.restores > 0) await this.sync();
    if (listed.length > 0) {
      const { row } = simulation.dice.pick<any>(listed);
      const payload = { id: simulation.dice.uuid(), studentId: row.id, reason: "The family asked" };
      const { results } = await push(context, this.user, [itemOf("deletionRequests", payload)]);
      if (results[0].result === "ok")
        simulation.model.server.put("deletionRequests", payload, {}, context.now());
      simulation.tick();
    }
    const isOpen = eq(deletionRequests.status, "open");
    const [request] = await context.db
      .select()
      .from(deletionRequests)
      .where(isOpen)
      .orderBy(deletionRequests.id);
    if (!request) return;
    await this.signedIn(() => this.phone.engine.admin.decide(request.id, "approve"));
    simulation.count("deletion");
  }

  async merge() {
    const { context, simulation } = this;
    const ids = await context.db
      .select({ id: students.id })
      .from(students)
      .where(ne(students.status, "deleted"))
      .orderBy(students.id);
    const [{ id }, { id: into }] =
      ids.length > 3 ? [simulation.dice.pick(ids), simulation.dice.pick(ids)] : [{ id: "" }, { id: "" }];
    if (id === into) return;
    simulation.log(`  ${id} into ${into}`);
    await mergeStudents(context, this.user, id, into);
    simulation.model.server.merge(id, into);
    simulation.count("merge");
  }

  expectNothingOwed() {
    deepEqual(this.owed, [], "the admin's calls were made again");
  }

  private async signIn() {
    const { context, phone } = this;
    const user = await findUser(context.db, eq(users.id, this.user.id));
    phone.session = { ...(await startSession(context, user)), serverUrl: "https://field.example.org" };
    phone.events.length = 0;
    await phone.start();
  }

  /** A restore or a long wait may have ended the session. */
  private async signedIn(task: () => Promise<unknown>) {
    const failure = await task().then(
      () => null,
      (error) => error,
    );
    if (this.phone.eventsNamed("signedOut").length === 0) return ok(!failure, failure);
    await this.signIn();
    await task();
  }
}

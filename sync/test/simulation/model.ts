// What must be true, worked out from two records alone: what staff were told was saved, and what the server received.
import { DAY_MS, keyOf } from "@field/core";
import { expect } from "vitest";
import type { Db } from "../../../server/src/db/database";
import * as schema from "../../../server/src/db/schema";
import type { Phone } from "../phone";

/** The fields that people decide. The server may close a membership, so its `leftAt` is checked apart. */
const DECIDED = {
  attendance: ["status"],
  sessionLogs: ["minutes"],
  students: ["grade", "schoolId"],
  assessments: ["score"],
  enrolments: ["completion"],
  groupMembers: ["joinedAt"],
  batches: ["tutorIds"],
  groups: ["volunteerIds"],
  deletionRequests: ["studentId"],
};

export const decidedIn = (table: string, row: object) =>
  Object.fromEntries((DECIDED[table] ?? []).map((field) => [field, row[field]]));

export const nameOf = (table, row) => `${table}/${table === "photos" ? row.studentId : keyOf(table, row)}`;

/** One change that a user was told was saved. */
interface Saved {
  phone: Phone;
  userId: string;
  actionId: string;
  table: string;
  /** For a photo, the student and the bytes as text. */
  row: any;
  deletes: boolean;
  itemId?: string;
  result?: string;
  cause?: string;
  receivedAt?: number;
  /** AsyncStorage, and the discarded list in it, was lost after the server answered. */
  listLost?: boolean;
}

const sameAction = (itemId: string, actionId: string) => itemId.slice(0, 24) === actionId.slice(0, 24);
const personOf = ({ table, row }: Saved) => (table === "students" ? row.id : row.studentId);

export class Model {
  readonly erased = new Set<string>();
  readonly photos = new Map<string, string>();
  /** Rows that no phone wrote. */
  readonly unmodelled = new Set<string>();
  private readonly saves: Saved[] = [];
  /** What the server must hold: null for a deleted enrolment. */
  private rows = new Map<string, { updatedAt: number; fields: object | null }>();

  static async of(db: Db) {
    const model = new Model();
    model.rows = await storedRows(db);
    return model;
  }

  savesOf(phone: Phone) {
    return this.saves.filter((save) => save.phone === phone && save.userId === phone.session.user.id);
  }

  saved(phone: Phone, actionId: string, changes: Pick<Saved, "table" | "row" | "deletes">[]) {
    this.saves.push(
      ...changes.map((change) => ({ phone, userId: phone.session.user.id, actionId, ...change })),
    );
  }

  listLost(phone: Phone) {
    for (const save of this.saves) if (save.phone === phone && save.result) save.listLost = true;
  }

  /** Takes the server's word on what is forbidden. Everything else it works out. */
  pushed(userId: string, items: any[], results: any[], now: number) {
    for (const [index, { id, table, op, payload }] of items.entries()) {
      const name = nameOf(table, payload);
      const save = this.saves.find(
        (made) => sameAction(id, made.actionId) && nameOf(made.table, made.row) === name,
      );
      expect(save, `saved means kept: ${name} was sent, but never saved`).toBeDefined();
      expect([userId, op === "delete", decidedIn(table, payload)], "sent as it was saved").toEqual([
        save.userId,
        save.deletes,
        decidedIn(table, save.row),
      ]);
      const { result, reason } = results[index];
      if (save.itemId) {
        expect([id, result], "once: a repeat has the same id and result").toEqual([save.itemId, save.result]);
        continue;
      }
      Object.assign(save, { itemId: id, result, cause: reason ?? result, receivedAt: now });
      if (result === "forbidden") continue;
      const updatedAt = Math.min(Date.parse(payload.updatedAt), now);
      const wins = updatedAt >= (this.rows.get(name)?.updatedAt ?? 0);
      expect(result, `last write wins on ${name}`).toBe(wins ? "ok" : "conflict");
      if (wins) this.rows.set(name, { updatedAt, fields: save.deletes ? null : decidedIn(table, payload) });
    }
  }

  photoSent(userId: string, text: string, accepted: boolean, now: number) {
    const sent = this.saves.find(({ row }) => row.text === text);
    expect(sent?.userId, "a photo is sent by whoever saved it").toBe(userId);
    if (accepted) this.photos.set(sent.row.studentId, text);
    if (sent.result !== "ok") Object.assign(sent, { result: accepted ? "ok" : "forbidden", receivedAt: now });
    for (const earlier of this.saves.slice(0, this.saves.indexOf(sent))) {
      const superseded =
        earlier.phone === sent.phone && earlier.userId === userId && earlier.table === "photos";
      if (superseded && earlier.row.studentId === sent.row.studentId) earlier.result = "ok";
    }
  }

  /** Every saved change is pending, accepted or listed as discarded, and one not yet sent is on screen. */
  expectAccountedFor(phone: Phone, shown: Record<string, object>, now: number) {
    const index = (actions) =>
      new Map<string, any>(
        actions.flatMap(({ id, changes }) =>
          changes.map((change) => [`${id} ${nameOf(change.table, change.row ?? change)}`, change]),
        ),
      );
    const pending = index(phone.engine.pendingActions());
    const listed = index(phone.engine.discardedActions());
    const unsent = new Map<string, Saved>();

    for (const save of this.savesOf(phone)) {
      const name = nameOf(save.table, save.row);
      const label = `${save.actionId} ${name}`;
      const [waits, discard] = [pending.delete(label), listed.get(label)];
      listed.delete(label);
      if (waits) unsent.delete(name);
      if (waits && !save.result && save.table !== "photos") unsent.set(name, save);
      const doomed =
        this.erased.has(personOf(save)) && !["attendance", "enrolments", "groupMembers"].includes(save.table);
      if (discard && !(doomed && discard.cause === "student_deleted") && save.table !== "photos") {
        expect([discard.cause, decidedIn(save.table, discard.row)], `${label} is listed truly`).toEqual([
          save.cause,
          decidedIn(save.table, save.row),
        ]);
      }
      // The phone itself discards what a deleted student's record could no longer take.
      if (doomed && discard) save.receivedAt ??= now;
      if (doomed && discard) save.result ??= "forbidden";
      const mayBeUnlisted = save.listLost || now - save.receivedAt > 29 * DAY_MS;
      if (!waits && !discard && save.result !== "ok" && !mayBeUnlisted) expect.fail(`${label} vanished`);
    }
    expect([...pending.keys(), ...listed.keys()], "only this user's own saves are listed").toEqual([]);
    for (const [name, { table, row, deletes }] of unsent) {
      expect(shown[name] && decidedIn(table, shown[name]), `unsent ${name} is on screen`).toEqual(
        deletes ? undefined : decidedIn(table, row),
      );
    }
  }

  async expectStored(db: Db) {
    const stored = await storedRows(db);
    for (const name of this.unmodelled) stored.delete(name);
    expect(stored, "once: the server holds what the accepted changes add up to").toEqual(this.rows);
    const active = (await db.select().from(schema.groupMembers)).filter(({ leftAt }) => !leftAt);
    expect(new Set(active.map(({ studentId }) => studentId)).size, "one group each").toBe(active.length);
  }
}

async function storedRows(db: Db) {
  const rows = new Map<string, { updatedAt: number; fields: object | null }>();
  for (const table of Object.keys(DECIDED)) {
    for (const row of (await db.select().from(schema[table])) as any[]) {
      const fields = row.deleted ? null : decidedIn(table, row);
      rows.set(nameOf(table, row), { updatedAt: Date.parse(row.updatedAt), fields });
    }
  }
  return rows;
}

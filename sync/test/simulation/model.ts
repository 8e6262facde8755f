// What must be true, worked out from two records alone: what staff were told was saved, and what the server received.
import { sql } from "drizzle-orm";
import { deepEqual, equal, fail, ok } from "node:assert/strict";
import type { Db } from "../../../server/src/db/database";
import * as schema from "../../../server/src/db/schema";
import type { Phone } from "../phone";
import {
  DECIDED,
  decidedIn,
  nameOf,
  parentsOf,
  ServerModel,
  type Change,
  type Circumstances,
} from "./server-model";

const DAY_MS = 86_400_000;

/** One change that a user was told was saved. */
interface Saved extends Change {
  phone: Phone;
  userId: string;
  actionId: string;
  name: string;
  /** A photo's bytes, or null for its removal. */
  text?: string | null;
  itemId?: string;
  /** The server's standing answer. A restore takes it away. */
  receipt?: string;
  /** Every answer that it ever had. */
  answers: Set<string>;
  answeredAt?: number;
  /** The time that the server gave it when it stored it. */
  storedAs?: number;
  /** It has left the Outbox once. */
  left?: boolean;
  /** By its last answer, the user must be told. */
  mustTell?: boolean;
  /** A restore took it from the server, and its phone must bring it back. */
  owed?: boolean;
  /** The phone's sent work was wiped since. */
  forgotten?: boolean;
  disowned?: boolean;
  /** AsyncStorage, and the discarded list in it, was lost since. */
  listLost?: boolean;
}

const sameAction = (itemId: string, actionId: string) => itemId.slice(0, 24) === actionId.slice(0, 24);
const PERSONAL = ["students", "assessments", "followUps", "deletionRequests", "photos"];

export class Model {
  readonly server = new ServerModel();
  readonly everErased = new Set<string>();
  private readonly saves: Saved[] = [];

  static async of(db: Db) {
    const model = new Model();
    for (const { table, row } of await storedRows(db))
      model.server.put(table, row, decidedIn(table, row), Date.parse(row.updatedAt), row.markedBy);
    return model;
  }

  saved(phone: Phone, actionId: string, changes: (Change & Pick<Saved, "text">)[]) {
    const userId = phone.session.user.id;
    for (const change of changes)
      this.saves.push({
        ...change,
        phone,
        userId,
        actionId,
        name: nameOf(change.table, change.keys),
        answers: new Set(),
      });
  }

  listLost(phone: Phone) {
    for (const save of this.saves) if (save.phone === phone && save.answers.size > 0) save.listLost = true;
  }

  sentWorkWiped(phone: Phone) {
    for (const save of this.savesOf(phone)) if (save.answers.size > 0) save.forgotten = true;
  }

  erased(studentId: string) {
    const id = this.server.survivor(studentId);
    this.server.erased.add(id);
    for (const known of this.recordsOf(id)) this.everErased.add(known);
  }

  /** A child's record, and those merged into it. */
  recordsOf(id: string) {
    return [id, ...[...this.server.mergedInto].flatMap(([merged, into]) => (into === id ? merged : []))];
  }

  /** Gives a function that restores the server to this moment. */
  backUp() {
    const restoreServer = this.server.backUp();
    const receipts = new Map(this.saves.map((save) => [save, save.receipt]));
    return (now: number) => {
      restoreServer();
      for (const save of this.saves) {
        const lost = save.receipt && !receipts.get(save) && save.storedAs;
        if (lost && save.receipt === "ok") save.owed = now - save.answeredAt < 14 * DAY_MS;
        save.receipt = receipts.get(save);
      }
    };
  }

  /** Takes the server's word on what is forbidden. Everything else it works out. */
  pushed(items: any[], results: any[], sender: Omit<Circumstances, "time">, now: number) {
    for (const [index, { id, table, op, payload, changed }] of items.entries()) {
      const name = nameOf(table, payload);
      const save = this.saves.find((made) => made.name === name && sameAction(id, made.actionId));
      ok(save, `saved means kept: ${name} was sent, but never saved`);
      deepEqual(
        [sender.userId, op === "delete", id],
        [save.userId, save.kind === "remove", save.itemId ?? id],
        "sent as it was saved",
      );
      // After a restore, the fields that lost are not sent again.
      const sent = op === "delete" ? {} : decidedIn(table, payload);
      const values = Object.fromEntries(Object.entries(save.values).filter(([field]) => field in sent));
      deepEqual(
        sent,
        save.answers.has("conflict") ? values : save.values,
        `${name} changes only what was touched`,
      );

      const { result, reason, retry, row } = results[index];
      const agrees =
        result === "conflict" && table === "attendance" && row?.status === (save.values.status ?? null);
      if (agrees) save.mustTell = false;
      if (save.receipt) {
        equal(result, save.receipt, "once: a repeat has the same result");
        continue;
      }
      const time = Math.min(Date.parse(payload.updatedAt), now);
      const enrols = table === "enrolments" && save.kind === "new";
      if (save.left && save.owed && !enrols)
        equal(time, save.storedAs, `${name} is sent again with the time that it had`);
      save.itemId = id;
      this.answered(save, retry ? undefined : result, reason ?? result, now);
      if (agrees) save.mustTell = false;
      if (result === "forbidden") continue;
      const expected = this.server.apply({ ...save, values }, { ...sender, time });
      if (table !== "groupMembers" || !changed) equal(result, expected, `last write wins on ${name}`);
      if (result === "ok") save.storedAs = time;
    }
  }

  photoSent(
    phone: Phone,
    userId: string,
    studentId: string,
    text: string | null,
    savedAt: string,
    reply,
    now: number,
  ) {
    const own = this.saves.filter(
      (save) => save.phone === phone && save.userId === userId && save.name === `photos/${studentId}`,
    );
    const candidates = own.filter((save) => save.text === text);
    const sent = candidates.findLast((save) =>
      [Date.parse(save.values.savedAt), save.storedAs].includes(Date.parse(savedAt)),
    );
    ok(sent, "a photo is sent by whoever saved it, with its time");
    const result = reply.status !== 200 ? "forbidden" : reply.body.lost ? "conflict" : "ok";
    const time = Math.min(Date.parse(savedAt), now);
    if (result !== "forbidden") this.server.photo(studentId, text, time);
    this.answered(sent, result, result, now);
    if (result === "ok") sent.storedAs = time;
    for (const earlier of own.slice(0, own.indexOf(sent))) {
      earlier.answers.add("superseded");
      Object.assign(earlier, { receipt: "superseded", mustTell: false, owed: false });
    }
  }

  /** Every saved change is pending, stored or listed as discarded, and one not yet sent is on screen. */
  expectAccountedFor(phone: Phone, shown: Record<string, object>, now: number) {
    const [pending, listed] = [
      byLabel(phone.engine.pendingActions()),
      byLabel(phone.engine.discardedActions()),
    ];
    const unsent = new Map<string, Saved>();
    const removing = new Set<string>();

    for (const save of this.savesOf(phone)) {
      const { name, table } = save;
      const label = `${save.actionId} ${name}`;
      const [waits, discard] = [pending.delete(label), listed.get(label)];
      listed.delete(label);
      if (waits) unsent.delete(name);
      if (waits && save.kind === "remove") removing.add(name);
      if (waits && save.answers.size === 0 && table !== "photos") unsent.set(name, save);
      if (!waits && save.storedAs) save.left = true;
      // The phone itself discards what a deleted student's record could no longer take.
      if (discard?.cause === "student_deleted" && this.isOfErased(save))
        this.answered(save, save.receipt, discard.cause, save.answeredAt ?? now);
      if (discard && table !== "photos") expectListedTruly(save, discard);
      const mayBeUnlisted =
        save.listLost || now - save.answeredAt > 29 * DAY_MS || (save.storedAs && this.isOfErased(save));
      if (!waits && !discard && (save.mustTell || save.answers.size === 0) && !mayBeUnlisted)
        fail(`${label} vanished`);
    }
    deepEqual([...pending.keys(), ...listed.keys()], [], "only this user's own saves are listed");
    for (const [name, { table, keys, kind, values }] of unsent) {
      if (parentsOf(table, keys).some((parent) => removing.has(parent))) continue;
      if (phone.engine.user.role === "director" && !["batches", "groups", "deletionRequests"].includes(table))
        continue;
      equal(name in shown, kind !== "remove", `unsent ${name} is on screen`);
      if (kind !== "remove" && (table !== "enrolments" || kind !== "new"))
        deepEqual({ ...shown[name], ...values }, shown[name], `unsent ${name} is on screen`);
    }
  }

  /** After a sync, the user knows of each mark of theirs that someone else replaced or took back. */
  expectToldOfReplacedMarks(phone: Phone, shown: Record<string, any>, now: number) {
    const [pending, listed] = [
      byLabel(phone.engine.pendingActions()),
      byLabel(phone.engine.discardedActions()),
    ];
    const latest = new Map<string, Saved>();
    for (const save of this.savesOf(phone)) if (save.table === "attendance") latest.set(save.name, save);
    const firstDay = new Date(now - 43 * DAY_MS).toISOString().slice(0, 10);
    for (const [name, save] of latest) {
      const label = `${save.actionId} ${name}`;
      const isKept = !save.forgotten && !save.listLost && now - save.answeredAt < 14 * DAY_MS;
      if (save.receipt !== "ok" || save.kind === "remove" || !isKept || pending.has(label)) continue;
      const mark = shown[name];
      const enrolment = nameOf("enrolments", save.keys);
      // One with a pending change is shown even when it has left the user's reach.
      const isStored =
        enrolment in shown && ![...pending.keys()].some((waiting) => waiting.endsWith(enrolment));
      const isOnRoster = isStored && save.keys.date > firstDay;
      const isReplaced = mark
        ? mark.status !== save.values.status && mark.markedBy !== save.userId
        : isOnRoster;
      // Once a mark has been out of sight, or changed by its own maker elsewhere, it is no longer this phone's.
      if (mark ? mark.markedBy === save.userId && mark.status !== save.values.status : !isOnRoster)
        save.disowned = true;
      if (isReplaced && !save.disowned) ok(listed.has(label), `${label} was replaced, and nobody was told`);
    }
  }

  /**
   * The rows that must be the same in whatever order they are sent again. Two changes of one millisecond may
   * swap, and what is said of a student is refused, and listed, if they have left its maker's sight by then.
   */
  orderlessRows(rows: Record<string, object>) {
    const isTied = (save: Saved) =>
      this.saves.some(
        ({ name, phone, storedAs }) =>
          name === save.name && phone !== save.phone && storedAs === save.storedAs,
      );
    const isOvertaken = ({ table, kind, answers }: Saved) =>
      answers.has("out_of_reach") &&
      (table === "students" ? kind === "edit" : ["assessments", "deletionRequests"].includes(table));
    const unsure = this.saves.filter((save) => save.storedAs && (isTied(save) || isOvertaken(save)));
    return Object.fromEntries(
      Object.entries(rows).filter(([name]) => !unsure.some((save) => save.name === name)),
    );
  }

  expectNothingOwed() {
    const owed = this.saves.filter((save) => save.owed && !save.forgotten && !this.isOfErased(save));
    deepEqual(
      owed.map(({ name }) => name),
      [],
      "what a restore lost was sent again",
    );
  }

  async expectStored(db: Db) {
    const stored = await storedRows(db);
    const found = Object.fromEntries(
      stored.map(({ table, row }) => [nameOf(table, row), decidedIn(table, row)]),
    );
    deepEqual(found, this.server.live(), "the server holds what the accepted changes add up to");
    const rowsOf = (name: string) => stored.flatMap(({ table, row }) => (table === name ? row : []));
    const active = rowsOf("groupMembers").filter(({ leftAt }) => !leftAt);
    equal(new Set(active.map(({ studentId }) => studentId)).size, active.length, "one group each");
    const { rows } =
      await db.execute(sql`select coalesce(sum(present), 0)::int as present, coalesce(sum(absent), 0)::int as absent
      from mark_days where place_id in (select id from batches)`);
    const count = (status: string) =>
      rowsOf("attendance").filter((mark) => mark.batchId && mark.status === status).length;
    deepEqual(
      { ...rows[0] },
      { present: count("present"), absent: count("absent") },
      "the figures count the rows",
    );
  }

  private savesOf(phone: Phone) {
    return this.saves.filter((save) => save.phone === phone && save.userId === phone.session.user.id);
  }

  private isOfErased({ table, keys }: Saved) {
    return PERSONAL.includes(table) && this.everErased.has(table === "students" ? keys.id : keys.studentId);
  }

  private answered(save: Saved, receipt: string | undefined, cause: string, now: number) {
    // What is sent again after a restore and loses was overtaken by later work, which is ordinary.
    const mustTell = cause !== "ok" && !(cause === "conflict" && (save.storedAs || save.answers.has("ok")));
    Object.assign(save, { receipt, mustTell, owed: false, answeredAt: now });
    save.answers.add(cause);
  }
}

const byLabel = (actions) =>
  new Map<string, any>(
    actions.flatMap(({ id, changes }) =>
      changes.map((change) => [`${id} ${nameOf(change.table, change.row ?? change)}`, change]),
    ),
  );

function expectListedTruly({ name, table, kind, values, answers }: Saved, { cause, row, replacedBy }) {
  const wasReplaced = table === "attendance" && kind !== "remove" && cause === "conflict";
  ok(
    answers.has(cause) || (wasReplaced && answers.has("ok")),
    `${name} is listed as ${cause}, and had ${[...answers]}`,
  );
  deepEqual({ ...row, ...values }, row, `${name} is listed as it was saved`);
  if (wasReplaced) ok(replacedBy.status !== values.status, `${name} is listed though the marks agree`);
}

async function storedRows(db: Db) {
  const tables = Object.keys(DECIDED);
  const lists: any[][] = await Promise.all(tables.map((table) => db.select().from(schema[table])));
  return tables.flatMap((table, index) => lists[index].map((row) => ({ table, row })));
}

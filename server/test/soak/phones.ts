// Phones that mark rolls on the real engine and its own timers, and a record of what they were answered.
import { keyOf } from "@field/core";
import { openEngine, systemTimers, type SyncEngine } from "@field/sync";
import { create } from "axios";
import type { Staff } from "../client";
import { createDistrict } from "../district";
import { testPorts } from "../../../sync/test/device";
import type { Dice } from "../../../sync/test/dice";

const TUTORS_PER_BATCH = 10;
const STUDENTS_PER_BATCH = 15;
/** A timer may fire a moment early by the wall clock. */
const TIMER_SLACK_MS = 100;

export class Traffic {
  readonly answered = new Map<string, { result: string; payload: any }>();
  /** Replies by status, and by error where there is one. */
  readonly replies: Record<string, number> = {};
  readonly savedKeys = new Set<string>();
  withoutRetryAfter = 0;
  /** Requests that a phone made sooner than it had been told to. */
  tooSoon = 0;
  signedOut = 0;

  constructor(private readonly pickUrl: () => string) {}

  /** For one phone. */
  connect() {
    let notBefore = 0;
    const client = create({ proxy: false });
    client.interceptors.request.use((config) => {
      if (Date.now() < notBefore - TIMER_SLACK_MS) this.tooSoon += 1;
      return { ...config, baseURL: this.pickUrl() };
    });
    client.interceptors.response.use((reply) => {
      const { status, data, headers, config } = reply;
      const kind = `${status} ${data.error ?? ""}`.trim();
      this.replies[kind] = (this.replies[kind] ?? 0) + 1;
      if (status === 503) {
        const seconds = Number(headers["retry-after"]);
        if (seconds > 0) notBefore = Date.now() + 1000 * seconds;
        else this.withoutRetryAfter += 1;
      }
      const { items } = data.results ? JSON.parse(config.data) : { items: [] };
      for (const [at, { id, payload }] of items.entries())
        this.answered.set(id, { result: data.results[at].result, payload });
      return reply;
    });
    return { client, maySync: () => Date.now() >= notBefore };
  }
}

export interface MarkingPhone {
  engine: SyncEngine;
  batchId: string;
  /** False while a `Retry-After` lasts. */
  maySync(): boolean;
  /** Saves some of the roll of that many days ago. */
  mark(daysAgo: number): Promise<void>;
}

/** Ten tutors share each batch, so their marks collide. */
export async function openPhones(admin: Staff, count: number, traffic: Traffic, dice: Dice) {
  const district = await createDistrict(admin);
  const phones: MarkingPhone[] = [];
  while (phones.length < count) {
    const invite = () => admin.invite("tutor", [{ centerId: district.centers[0].id }]);
    const tutors = await Promise.all(Array.from({ length: TUTORS_PER_BATCH }, invite));
    const batch = await district.addBatch({ tutorIds: tutors.map(({ id }) => id) });
    const students = await district.addStudents(STUDENTS_PER_BATCH);
    await district.enrol(batch, students);
    for (const { session } of tutors) {
      const { client, maySync } = traffic.connect();
      const device = testPorts({ http: { client, nativeGzip: false }, timers: systemTimers });
      const engine = await openEngine(device, { ...session, serverUrl: "http://127.0.0.1" });
      engine.on("signedOut", () => (traffic.signedOut += 1));
      const mark = async (daysAgo: number) => {
        const rows = [students[0], ...dice.some(students.slice(1))].map(({ id }) => ({
          batchId: batch.id,
          studentId: id,
          date: district.day(-daysAgo),
          status: dice.pick(["present", "absent", "excused"] as const),
        }));
        await engine.save(rows.map((row) => ({ table: "attendance" as const, row })));
        for (const row of rows) traffic.savedKeys.add(keyOf("attendance", row));
      };
      phones.push({ engine, batchId: batch.id, maySync, mark });
    }
  }
  return phones;
}

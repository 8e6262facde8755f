// Who is writing: the user as they stand, or as they stood until an assignment or Scope ended.
import {
  DAY_MS,
  dayAt,
  GRACE_DAYS,
  hasScopeBeyond,
  reachOf,
  seesStudent,
  toInstant,
  type Batch,
  type Day,
  type Group,
  type Instant,
  type Reach,
  type StaffMember,
} from "@field/core";
import type { Moment } from "../../context";
import { beats } from "./field-times";
import type { Lapse, Merge, Stored, WorkingSet } from "./working-set";

type Holder = Pick<StaffMember, "id" | "role" | "scopes">;

export class Actor {
  constructor(
    private readonly set: WorkingSet,
    readonly user: Holder,
    readonly reach: Reach,
    /** For a former standing: the work is kept, but the user no longer sees it. */
    readonly former?: { merge?: Merge },
  ) {}

  reaches(list: "schoolIds" | "centerIds" | "groupIds" | "batchIds", id: string): boolean {
    return this.reach.everything || this.reach[list].includes(id);
  }

  sees(student: Stored["students"]): boolean {
    const { set, reach, former } = this;
    const enrolments = set.of("enrolments", student.id).filter((row) => set.isLive("enrolments", row));
    const records = former ? [student, ...(former.merge ? [former.merge] : [])] : [student];
    return records.some((record) =>
      seesStudent(
        reach,
        former ? { ...record, creatorLeft: false } : record,
        set.of("groupMembers", student.id),
        enrolments,
      ),
    );
  }

  /** Center staff may also enrol a child who is or was in any batch at their center. */
  finds(student: Stored["students"]): boolean {
    const centerOf = (batchId: string): string => this.set.require("batches", batchId).centerId;
    return (
      this.sees(student) ||
      this.set
        .of("enrolments", student.id)
        .some(({ batchId }) => this.reaches("centerIds", centerOf(batchId)))
    );
  }
}

export class Actors {
  private latest?: { version: number; actor: Actor };
  private readonly user: Holder;
  private readonly graceFrom: Instant;

  /** With `everywhere`, an admin is judged as a coordinator who reaches everything. */
  constructor(
    private readonly set: WorkingSet,
    user: Holder,
    private readonly moment: Moment,
    private readonly everywhere = false,
  ) {
    this.user = everywhere ? { ...user, role: "coordinator" } : user;
    this.graceFrom = toInstant(moment.now - GRACE_DAYS * DAY_MS);
  }

  get current(): Actor {
    const { set, user } = this;
    if (this.latest?.version !== set.placesVersion) {
      const reach = reachOf(user, set.all("groups"), set.all("batches"));
      const actor = new Actor(set, user, this.everywhere ? { ...reach, everything: true } : reach);
      this.latest = { version: set.placesVersion, actor };
    }
    return this.latest.actor;
  }

  /** The standings that the user still had at `madeAt` and lost within the days of grace, by endings that count. */
  former(
    madeAt: Instant,
    counts: (ending: { endedOn: Day; resent: boolean }) => boolean,
    merge?: Merge,
  ): Actor[] {
    const { set, user } = this;
    const lapses = this.lapsesAfter(madeAt).filter(({ endedAt, resent }) =>
      counts({ resent, endedOn: dayAt(Date.parse(endedAt), this.moment.utcOffsetMinutes) }),
    );
    const was = <Row>(table: Lapse["table"]): Row[] =>
      lapses.flatMap((lapse) => (lapse.table === table ? [lapse.was as Row] : []));
    const groups = [...set.all("groups"), ...was<Group>("groups")];
    const batches = [...set.all("batches"), ...was<Batch>("batches")];
    const former = { merge: merge && merge.mergedAt > this.graceFrom ? merge : undefined };
    if (lapses.length === 0 && !former.merge) return [];
    return [user, ...was<Holder>("users")].map(
      (holder) => new Actor(set, holder, reachOf(holder, groups, batches), former),
    );
  }

  /** Within the days of grace. */
  lostScopeAfter(madeAt: Instant): boolean {
    return this.lapsesAfter(madeAt).some(
      ({ table, was }) => table === "users" && hasScopeBeyond((was as Holder).scopes, this.user.scopes),
    );
  }

  private lapsesAfter(madeAt: Instant): Lapse[] {
    const now = toInstant(this.moment.now);
    return this.set.lapses.filter(({ endedAt }) => beats(endedAt, madeAt, now) && endedAt > this.graceFrom);
  }
}

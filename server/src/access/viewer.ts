import { reachOf, type Batch, type Group, type Reach, type User } from "@field/core";
import { eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { CLOCK, type ClockState } from "../db/clock";
import type { Db } from "../db/database";
import { asList, readList, readTogether, selectList } from "../db/json";
import { batches, groups, scopes, users } from "../db/schema";
import { rowsWhere } from "../db/synced";
import { ApiError } from "../http/api";

export interface Viewer {
  user: User;
  reach: Reach;
  resetStamp: number;
  /** As it stood when the reach was read. */
  clock: ClockState;
}

export async function findUser(db: Db, where: SQL | undefined): Promise<User | undefined> {
  return (await readList(db, rowsWhere("users", where)))[0];
}

const GROUP_FIELDS = selectList({
  id: groups.id,
  schoolId: groups.schoolId,
  tutorId: groups.tutorId,
  volunteerIds: groups.volunteerIds,
});
const BATCH_FIELDS = selectList({ id: batches.id, centerId: batches.centerId, tutorIds: batches.tutorIds });

/** Reads a user and their reach at one moment. */
export async function loadViewer(db: Db, userId: string): Promise<Viewer> {
  const scoped = (column: PgColumn): SQL =>
    sql`array(select ${column} from ${scopes} where ${scopes.userId} = ${userId})`;
  const found = await readTogether(db, {
    users: rowsWhere("users", eq(users.id, userId)),
    groups: asList<Group>(
      sql`select ${GROUP_FIELDS} from ${groups} where ${groups.schoolId} = any(${scoped(scopes.schoolId)})`,
    ),
    batches: asList<Batch>(
      sql`select ${BATCH_FIELDS} from ${batches} where ${batches.centerId} = any(${scoped(scopes.centerId)})`,
    ),
    resetStamp: sql<number>`(select to_json(${users.resetStamp}) from ${users} where ${users.id} = ${userId})`,
    clock: CLOCK,
  });
  const [user] = found.users;
  if (!user || user.status === "disabled") throw new ApiError(401, "unauthorized");
  return {
    user,
    reach: reachOf(user, found.groups, found.batches),
    resetStamp: found.resetStamp,
    clock: found.clock,
  };
}

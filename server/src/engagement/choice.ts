// Checks what a caller has asked for against what exists and what they may see.
import { firstHeldDay, reachOf, type User } from "@field/core";
import { sql } from "drizzle-orm";
import { todayOf, type Context } from "../context";
import { asList, prepareRead } from "../db/json";
import { centers, programs, skillClasses } from "../db/schema";
import { ApiError } from "../http/api";
import type { CountsQuery } from "./counts";

export interface Choice {
  programId: string;
  classId: string | null;
  centerId: string | null;
}

const readProgram = prepareRead<{ classes: { id: string; title: string }[]; hasCenter: boolean }>(
  "engagement_program",
  sql`select ${asList(sql`select id, title from ${skillClasses} where program_id = programs.id`)} as classes,
      exists (select from ${centers} where id = ${sql.placeholder("centerId")}) as "hasCenter"
    from ${programs} where id = ${sql.placeholder("programId")}`,
);

/** The centers and classes to read. Which of their batches the user sees is left to `seesBatch`, which saves a query. */
export async function resolveChoice(
  context: Context,
  user: User,
  { programId, classId, centerId }: Choice,
): Promise<{ query: CountsQuery; titles: Map<string, string> }> {
  const reach = reachOf(user, [], []);
  if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
  const [program] = await readProgram(context.db, { programId, centerId });
  if (!program) throw new ApiError(404, "unknown_program");
  const titles = new Map(program.classes.map(({ id, title }) => [id, title]));
  if (classId && !titles.has(classId)) throw new ApiError(404, "unknown_class");
  const reached = reach.everything ? null : reach.centerIds;
  if (centerId && reached && !reached.includes(centerId)) throw new ApiError(403, "out_of_reach");
  if (centerId && !program.hasCenter) throw new ApiError(404, "unknown_center");
  const today = todayOf(context);
  const query = {
    centerIds: centerId ? [centerId] : reached,
    classIds: classId ? [classId] : [...titles.keys()],
    today,
    firstHeldDay: firstHeldDay(today),
  };
  return { query, titles };
}

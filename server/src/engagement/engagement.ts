import { reachOf, THRESHOLDS, type DayRange, type User } from "@field/core";
import { todayOf, type Context } from "../context";
import { ApiError } from "../http/api";
import type { CenterRow, ClassRow } from "./counts";
import { entriesWriter } from "./entries";
import { countsReader, type ReadCounts } from "./reader";

interface Choice {
  programId: string;
  classId: string | null;
  centerId: string | null;
  range: DayRange | null;
  batches?: boolean;
}

/** The user's centers. Which of their batches the user sees is left to `seesBatch`, which saves a query. */
async function countsInReach(
  readCounts: ReadCounts,
  user: User,
  choice: Choice,
): Promise<{ classes: ClassRow[]; centers: CenterRow[] }> {
  const reach = reachOf(user, [], []);
  if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
  const { programId, classId, centerId } = choice;
  const reached = reach.everything ? null : reach.centerIds;
  const chosen = centerId ? [centerId].filter((id) => !reached || reached.includes(id)) : reached;
  const { classes, centers } = await readCounts(programId, chosen);
  if (!classes) throw new ApiError(404, "unknown_program");
  if (classId && !classes.some(({ id }) => id === classId)) throw new ApiError(404, "unknown_class");
  if (centerId && centers.length === 0)
    throw reach.everything ? new ApiError(404, "unknown_center") : new ApiError(403, "out_of_reach");
  return { classes, centers };
}

/** Gives the function that answers with a list of `CenterEngagement`, as JSON. */
export function engagementOf(context: Context): (user: User, choice: Choice) => Promise<string> {
  const readCounts = countsReader(context.db);
  const writeEntries = entriesWriter();
  return async (user, choice) => {
    const { classes, centers } = await countsInReach(readCounts, user, choice);
    return writeEntries(centers, {
      viewer: { id: user.id, role: user.role },
      range: choice.range,
      today: todayOf(context),
      utcOffsetMinutes: context.utcOffsetMinutes(),
      classes: classes.filter(({ id }) => !choice.classId || id === choice.classId),
      listsBatches: choice.batches ?? centers.length <= THRESHOLDS.centersWithBatches,
    });
  };
}

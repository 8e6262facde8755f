import { compareText, foldName, type ChildCounts, type ChildrenReport, type DayRange } from "@field/core";
import { and, eq, gte, lte, sql } from "drizzle-orm";
import { loadViewer } from "../access/viewer";
import { inReach } from "../access/visibility";
import type { Context } from "../context";
import { asList, readTogether } from "../db/json";
import { batches, centers, enrolments, programs, skillClasses, students } from "../db/schema";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";

interface Choice {
  programId: string;
  classId: string | null;
  /** Null is all time. */
  range: DayRange | null;
}

/** The children of one gender who were enrolled at exactly these centers. */
interface Cluster {
  centerIds: string[];
  gender: string;
  children: number;
}

const noChildren = (): ChildCounts => ({ children: 0, girls: 0, boys: 0 });

function add(counts: ChildCounts, { gender, children }: Cluster): void {
  counts.children += children;
  if (gender === "f") counts.girls += children;
  if (gender === "m") counts.boys += children;
}

/** A child counts once in each of the distinct areas that `areaOf` gives for their centers. */
function countByArea(clusters: Cluster[], areaOf: (centerId: string) => string): [string, ChildCounts][] {
  const counts = new Map<string, ChildCounts>();
  for (const cluster of clusters) {
    for (const area of new Set(cluster.centerIds.map(areaOf))) {
      const count = counts.get(area) ?? noChildren();
      add(count, cluster);
      counts.set(area, count);
    }
  }
  return [...counts].sort(([a], [b]) => compareText(a, b));
}

/** The distinct children behind Engagement's enrolled count. */
export function childrenReport(context: Context, userId: string, choice: Choice): Promise<ChildrenReport> {
  const { programId, classId, range } = choice;
  return snapshot(context.db, async (tx) => {
    const { reach } = await loadViewer(tx, userId);
    if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
    const classes = sql`select id from ${skillClasses}
      where ${and(eq(skillClasses.programId, programId), classId ? eq(skillClasses.id, classId) : undefined)}`;
    const counted = and(
      sql`${batches.classId} in (${classes})`,
      inReach(reach, "batchIds", batches.id),
      range
        ? and(
            lte(batches.startDate, range.to),
            gte(batches.endDate, range.from),
            lte(enrolments.enrolledOn, range.to),
          )
        : undefined,
    );
    const found = await readTogether(tx, {
      hasProgram: sql<boolean>`exists (select from ${programs} where id = ${programId})`,
      hasClass: sql<boolean>`exists (${classes})`,
      centers: asList<{ id: string; district: string }>(
        sql`select id, district from ${centers} where ${inReach(reach, "centerIds", centers.id)} order by district desc`,
      ),
      clusters: asList<Cluster>(sql`select "centerIds", gender, count(*) as children
        from (select student_id, array_agg(center_id) as "centerIds"
          from ${enrolments} join ${batches} on ${batches.id} = batch_id where ${counted} group by student_id) child
        join ${students} on id = student_id group by 1, 2`),
    });
    if (!found.hasProgram) throw new ApiError(404, "unknown_program");
    if (classId && !found.hasClass) throw new ApiError(404, "unknown_class");

    // Each center's district is typed on its own, so spellings that fold alike are one district, as in Engagement.
    const spellings = new Map(found.centers.map(({ district }) => [foldName(district), district]));
    const districtOf = new Map(
      found.centers.map(({ id, district }) => [id, spellings.get(foldName(district))]),
    );
    const total = noChildren();
    for (const cluster of found.clusters) add(total, cluster);
    return {
      total,
      districts: countByArea(found.clusters, (id) => districtOf.get(id) ?? "").map(([district, counts]) => ({
        district,
        ...counts,
      })),
      centers: countByArea(found.clusters, (id) => id).map(([centerId, counts]) => ({
        centerId,
        ...counts,
      })),
    };
  });
}

import {
  daysOf,
  isEnrolledOn,
  isMemberOn,
  seesGroupReport,
  type Day,
  type DayRange,
  type Language,
  type MarkStatus,
} from "@field/core";
import { eq, sql } from "drizzle-orm";
import { loadViewer, type Viewer } from "../access/viewer";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { asList, isAmong, readList, readTogether } from "../db/json";
import {
  attendance,
  batches,
  centers,
  enrolments,
  groupMembers,
  groups,
  schools,
  skillClasses,
  students,
} from "../db/schema";
import { rowsWhere } from "../db/synced";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { registerSheet, type Register } from "./register-sheet";

interface Choice {
  kind: Register["kind"];
  id: string;
  range: DayRange;
  language: Language;
}

/** A batch or group that the user may report on. */
interface Reported extends Pick<Register, "name" | "site"> {
  /** Those who belonged to it on any of the days. */
  studentIds: string[];
}

async function readBatch(db: Db, { reach }: Viewer, id: string, days: Day[]): Promise<Reported> {
  const found = await readTogether(db, {
    names: asList<
      Omit<Reported, "studentIds">
    >(sql`select concat_ws(' · ', title, batch.name) as name, center.name as site
      from ${batches} batch join ${centers} center on center.id = center_id
      join ${skillClasses} on ${skillClasses.id} = class_id where batch.id = ${id}`),
    enrolments: rowsWhere("enrolments", eq(enrolments.batchId, id)),
  });
  const [names] = found.names;
  if (!names) throw new ApiError(404, "unknown_batch");
  if (!reach.everything && !reach.batchIds.includes(id)) throw new ApiError(403, "out_of_reach");
  const belonged = found.enrolments.filter((row) => days.some((day) => isEnrolledOn(row, day)));
  return { ...names, studentIds: belonged.map(({ studentId }) => studentId) };
}

async function readGroup(db: Db, { user, reach }: Viewer, id: string, days: Day[]): Promise<Reported> {
  const found = await readTogether(db, {
    groups: rowsWhere("groups", eq(groups.id, id)),
    site: sql<string>`(select name from ${schools} where id = (select school_id from ${groups} where id = ${id}))`,
    members: rowsWhere("groupMembers", eq(groupMembers.groupId, id)),
  });
  const [group] = found.groups;
  if (!group) throw new ApiError(404, "unknown_group");
  const isReached = reach.everything || reach.groupIds.includes(id);
  if (!isReached || !seesGroupReport(user, group)) throw new ApiError(403, "out_of_reach");
  const belonged = found.members.filter((row) => days.some((day) => isMemberOn(row, day)));
  return { name: group.name, site: found.site, studentIds: belonged.map(({ studentId }) => studentId) };
}

/** Lists those who belonged on any of the days, and anyone who was marked on one. */
export function registerCsv(context: Context, userId: string, choice: Choice): Promise<string> {
  const { kind, id, range, language } = choice;
  return snapshot(context.db, async (tx) => {
    const viewer = await loadViewer(tx, userId);
    if (!viewer.reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
    const days = daysOf(range);
    const { name, site, studentIds } = await (kind === "batch" ? readBatch : readGroup)(tx, viewer, id, days);
    const marked = await readList(
      tx,
      asList<{ studentId: string; marks: Record<Day, MarkStatus> }>(
        sql`select student_id as "studentId", json_object_agg(date, status) as marks from ${attendance}
          where place_id = ${id} and date between ${range.from} and ${range.to} group by student_id`,
      ),
    );
    const marksOf = new Map(marked.map(({ studentId, marks }) => [studentId, marks]));
    const listed = await readList(
      tx,
      asList<Register["students"][number]>(
        sql`select id, name, status from ${students} where ${isAmong(students.id, [...studentIds, ...marksOf.keys()])}`,
      ),
    );

    return registerSheet({ kind, name, site, days, students: listed, marksOf }, language);
  });
}

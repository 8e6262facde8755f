import type { OpenRange, ProgramCode, Reach } from "@field/core";
import { sql } from "drizzle-orm";
import { loadViewer } from "../access/viewer";
import type { Db } from "../db/database";
import { asList, readTogether } from "../db/json";
import { centers, programs, schools } from "../db/schema";
import { ApiError } from "../http/api";

/** Null does not filter. */
export interface DashboardFilter extends OpenRange {
  /** An id or a code. */
  program: string | null;
  school: string | null;
}

/** The filters as ids, with the reach. They only ever narrow it. */
export interface ResolvedFilters extends OpenRange {
  reach: Reach;
  /** Several programs can share a code. */
  program: { code: ProgramCode; ids: string[] } | null;
  /** With the centers that are held in it. */
  school: { id: string; centerIds: string[] } | null;
}

export async function resolveFilters(
  db: Db,
  userId: string,
  { program, school, from, to }: DashboardFilter,
): Promise<ResolvedFilters> {
  const { reach } = await loadViewer(db, userId);
  if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
  const found = await readTogether(db, {
    programs: asList<{ id: string; code: ProgramCode }>(
      sql`select id, code from ${programs} where ${program}::text in (id::text, code)`,
    ),
    schools: asList<{ id: string; centerIds: string[] }>(
      sql`select id, array(select id from ${centers} where school_id = ${school}) as "centerIds" from ${schools} where id = ${school}`,
    ),
  });
  const [chosenProgram] = found.programs;
  const [chosenSchool = null] = found.schools;
  if (program && !chosenProgram) throw new ApiError(404, "unknown_program");
  if (school && !chosenSchool) throw new ApiError(404, "unknown_school");
  return {
    reach,
    from,
    to,
    school: chosenSchool,
    program: chosenProgram ? { code: chosenProgram.code, ids: found.programs.map(({ id }) => id) } : null,
  };
}

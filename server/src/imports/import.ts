import {
  IMPORT_ACTIONS,
  type ImportAction,
  type ImportProgress,
  type ImportReply,
  type ImportRow,
  type PushResult,
  type User,
} from "@field/core";
import { createHash, randomUUID } from "node:crypto";
import { loadViewer } from "../access/viewer";
import { todayOf, type Context } from "../context";
import { ApiError } from "../http/api";
import { push } from "../sync/push/push";
import { loadChildren } from "./children";
import { loadDirectory } from "./directory";
import { readEntries } from "./entries";
import { matchEntries } from "./match";
import { inPieces } from "./pieces";
import { COLUMN_OF_FIELD, planRow, type Plan, type PlannedWrite } from "./plan";

export interface ImportOptions {
  dryRun: boolean;
  schoolId?: string;
  consent: boolean;
  addDuplicates: boolean;
  onProgress(progress: ImportProgress): void;
}

type Results = Map<PlannedWrite, PushResult>;

/** Pushes the sound rows. One that the server refuses takes all its writes with it, and the rest go again. */
async function pushPlans(context: Context, user: User, plans: Plan[], dryRun: boolean): Promise<Results> {
  const sound = plans.filter(({ problems }) => problems.length === 0);
  const writes = sound.flatMap((plan) => plan.writes);
  if (writes.length === 0) return new Map();
  const items = writes.map((write) => ({ ...write, id: randomUUID() }));
  const reply = await push(context, user, items, { asCoordinator: true, allOrNothing: true, dryRun });
  const results: Results = new Map(writes.map((write, at) => [write, reply.results[at] as PushResult]));
  for (const plan of sound) {
    // Only the first, since a refused student fails all that names them.
    const refused = plan.writes.find((write) => results.get(write)?.result === "forbidden");
    if (!refused) continue;
    const { reason = "invalid", field = "" } = results.get(refused) ?? {};
    const isSchool = refused.table === "students" && reason === "out_of_reach";
    const column = COLUMN_OF_FIELD[isSchool ? "schoolId" : field] ?? refused.columns[0] ?? "name";
    plan.problems.push({ column, reason });
  }
  return sound.some(({ problems }) => problems.length > 0)
    ? pushPlans(context, user, sound, dryRun)
    : results;
}

function outcomeOf({ row, writes, problems, outdated }: Plan, results: Results): ImportRow {
  const said = { line: row.line, fields: row.fields, problems };
  if (problems.length > 0) return { ...said, action: "refused" };
  if (row.kind === "new") return { ...said, action: "added" };
  const lost = writes.flatMap((write) => {
    const { result, lost = [] } = results.get(write) ?? {};
    if (result !== "conflict") return [];
    return write.table === "students" ? lost.flatMap((field) => COLUMN_OF_FIELD[field] ?? []) : write.columns;
  });
  const changed = [...new Set(writes.flatMap(({ columns }) => columns))].filter(
    (column) => !lost.includes(column),
  );
  return {
    ...said,
    ...(changed.length > 0 ? { action: "changed", changed } : { action: "unchanged" }),
    ...(outdated.length + lost.length > 0 && { outdated: [...outdated, ...lost] }),
  };
}

/** A preview takes every step of the real run, and only its pushes store nothing. */
export async function importStudents(
  context: Context,
  user: User,
  bytes: Buffer,
  { dryRun, schoolId, consent, addDuplicates, onProgress }: ImportOptions,
): Promise<ImportReply> {
  const { db } = context;
  const { columns, entries } = await readEntries(bytes);
  const { reach } = await loadViewer(db, user.id);
  const today = todayOf(context);
  const directory = await loadDirectory(db, reach, today);
  if (schoolId && !directory.schools.has(schoolId))
    throw new ApiError(400, "unknown_reference", { field: "schoolId" });
  const fingerprint = createHash("sha256")
    .update(bytes)
    .update(schoolId ?? "")
    .digest("hex");
  const matched = await matchEntries(db, reach, directory, entries, { schoolId, addDuplicates, fingerprint });

  const rows: ImportRow[] = [];
  for await (const piece of inPieces(matched)) {
    onProgress({ done: rows.length, total: matched.length });
    const storedIds = piece.flatMap(({ kind, studentId }) => (kind === "stored" ? studentId : []));
    const children = await loadChildren(db, reach, storedIds);
    const plans = piece.map((row) =>
      planRow(row, children.get(row.studentId), { directory, today, consent }),
    );
    const results = await pushPlans(context, user, plans, dryRun);
    rows.push(...plans.map((plan) => outcomeOf(plan, results)));
  }
  const counts = IMPORT_ACTIONS.map((action) => [action, rows.filter((row) => row.action === action).length]);
  return { ...(Object.fromEntries(counts) as Record<ImportAction, number>), columns, rows };
}

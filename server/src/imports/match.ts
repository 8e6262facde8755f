// Which child each entry is. The whole file is matched before anything is written, as its preview was.
import {
  duplicateKeysOf,
  foldName,
  shortId,
  type Day,
  type ImportProblem,
  type Reach,
  type Student,
} from "@field/core";
import { and, sql } from "drizzle-orm";
import { createHash } from "node:crypto";
import { visibleTo } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, isAmong, readTogether, selectList } from "../db/json";
import { merges, students } from "../db/schema";
import type { Directory } from "./directory";
import { STUDENT_ID, type Entry } from "./entries";
import { inPieces } from "./pieces";

export interface MatchOptions {
  /** For rows that name none. */
  schoolId?: string;
  addDuplicates: boolean;
  /** Tells this file, sent for this school, from every other. */
  fingerprint: string;
}

export interface Matched extends Entry {
  studentId: string;
  /** `gone`: this very row added a child before, who has since been renamed, moved, merged or deleted. */
  kind: "new" | "stored" | "gone";
  schoolId?: string;
}

type Identity = Pick<Student, "name" | "dob" | "schoolId">;
type Known = Identity & Pick<Student, "id" | "status">;

const { id, name, dob, schoolId, status } = students;
const KNOWN_FIELDS = selectList({ id, name, dob, schoolId, status });

/** The same for every send of a file, so that two sends at once, or one after a restore, make the same rows. */
export function idFrom(...parts: (string | number)[]): string {
  const hex = createHash("sha256").update(parts.join("/")).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

function addTo<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

const exactKey = (child: Identity): string => `${child.schoolId}/${child.dob}/${foldName(child.name)}`;

/** Sets the row's school, or says why it has none. */
function placeAtSchool(row: Matched, directory: Directory, likelyId: string | undefined): void {
  const { school, udiseCode } = row.fields;
  const found = school || udiseCode ? directory.findSchool(school, udiseCode, likelyId) : undefined;
  row.schoolId = found ? found.row?.id : likelyId;
  if (!row.schoolId)
    row.problems.push({
      column: udiseCode && !school ? "udiseCode" : "school",
      reason: found?.reason ?? "school_required",
    });
}

function identityOf({ fields, problems, schoolId }: Matched): Identity | undefined {
  const isWhole = fields.name && fields.dob && schoolId && !problems.some(({ column }) => column === "dob");
  return isWhole && !fields.id
    ? { name: fields.name as string, dob: fields.dob as Day, schoolId }
    : undefined;
}

/** The children in reach whom these rows may mean, and the ids that they were given by an earlier send. */
function loadKnown(
  db: Db,
  reach: Reach,
  rows: Matched[],
): Promise<{ known: Known[]; used: { id: string }[] }> {
  const typedIds = rows.flatMap(({ fields }) =>
    STUDENT_ID.test(fields.id ?? "") ? shortId(fields.id ?? "").toLowerCase() : [],
  );
  const identities = rows.flatMap((row) => identityOf(row) ?? []);
  const list = (values: unknown[]): unknown => sql.param(values);
  const byId = sql`left(${id}::text, 8) in (select unnest(${list(typedIds)}::text[]))`;
  const byBirth = sql`(${schoolId}, ${dob}) in (select * from unnest(
    ${list(identities.map((child) => child.schoolId))}::uuid[], ${list(identities.map((child) => child.dob))}::date[]))`;
  const seen = (where: typeof byId): typeof byId =>
    sql`select ${KNOWN_FIELDS} from ${students} where ${and(where, visibleTo(reach, "students"))}`;
  const madeIds = rows.map(({ studentId }) => studentId);
  return readTogether(db, {
    known: asList<Known>(sql`${seen(byId)} union ${seen(byBirth)}`),
    used: asList<{ id: string }>(sql`select id from ${students} where ${isAmong(id, madeIds)}
      union all select id from ${merges} where ${isAmong(merges.id, madeIds)}`),
  });
}

export async function matchEntries(
  db: Db,
  reach: Reach,
  directory: Directory,
  entries: Entry[],
  options: MatchOptions,
): Promise<Matched[]> {
  const rows: Matched[] = [];
  for await (const piece of inPieces(entries)) {
    for (const entry of piece) {
      const row: Matched = { ...entry, kind: "new", studentId: idFrom(options.fingerprint, entry.line) };
      if (!row.fields.id) placeAtSchool(row, directory, options.schoolId);
      rows.push(row);
    }
  }

  const { known, used } = await loadKnown(db, reach, rows);
  const usedIds = new Set(used.map((row) => row.id));
  const [byShortId, byExactKey] = [new Map<string, Known[]>(), new Map<string, Known[]>()];
  const bySound = new Map<string, ImportProblem["other"]>();
  /** Lists a child under the sounds of their name, and returns an earlier one who looks the same. */
  function listBySound(child: Identity, line?: number): ImportProblem["other"] {
    const keys = duplicateKeysOf(child);
    const earlier = keys.map((key) => bySound.get(key)).find(Boolean);
    for (const key of keys) if (!bySound.has(key)) bySound.set(key, { name: child.name, line });
    return earlier;
  }
  for await (const piece of inPieces(known)) {
    for (const child of piece) {
      addTo(byShortId, shortId(child.id), child);
      addTo(byExactKey, exactKey(child), child);
      listBySound(child);
    }
  }

  /** The first row for a child stands for them even if it is refused, or a second send could end otherwise. */
  const firstLines = new Map<string, number>();
  function claim(row: Matched, key: string, column: "id" | "name"): ImportProblem | undefined {
    const line = firstLines.get(key);
    if (line) return { column, reason: "repeated", other: { line } };
    firstLines.set(key, row.line);
    return undefined;
  }

  function matchById(row: Matched, typed: string): ImportProblem | undefined {
    const fitting = STUDENT_ID.test(typed) ? byShortId.get(shortId(typed)) : [];
    const [child, rival] = fitting?.filter((child) => child.id.startsWith(typed)) ?? [];
    // Not new, so that its empty cells are not faults as well.
    row.kind = "gone";
    if (!child || rival) return { column: "id", reason: rival ? "ambiguous_id" : "unknown_id" };
    if (child.status === "deleted") return { column: "id", reason: "student_deleted" };
    Object.assign(row, { kind: "stored", studentId: child.id });
    placeAtSchool(row, directory, child.schoolId);
    return claim(row, child.id, "id");
  }

  function matchByIdentity(row: Matched, identity: Identity): ImportProblem | undefined {
    const key = exactKey(identity);
    const same = byExactKey.get(key) ?? [];
    const child = same.length === 1 ? same[0] : same.find(({ id }) => id === row.studentId);
    if (child) {
      Object.assign(row, { kind: "stored", studentId: child.id });
      return claim(row, child.id, "name");
    }
    if (same.length > 1) return { column: "name", reason: "ambiguous_child" };
    if (usedIds.has(row.studentId)) row.kind = "gone";
    const repeated = claim(row, key, "name");
    if (repeated || options.addDuplicates || row.kind === "gone") return repeated;
    const other = listBySound(identity, row.line);
    return other && { column: "name", reason: "likely_duplicate", other };
  }

  for await (const piece of inPieces(rows)) {
    for (const row of piece) {
      const identity = identityOf(row);
      const problem = row.fields.id
        ? matchById(row, row.fields.id.toLowerCase())
        : identity && matchByIdentity(row, identity);
      if (problem) row.problems.push(problem);
    }
  }
  return rows;
}

import { keyOf, TABLE_NAMES, type TableName, type User } from "@field/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { asList, isAmong, readTogether, selectList } from "../../db/json";
import { attendance, batches, enrolments, groupMembers, groups, receipts } from "../../db/schema";
import { hasKeyAmong, hasNaturalKey, SQL_TABLES, wireList } from "../../db/synced";
import { isFault, referencesOf, type Change, type ParsedItem } from "./parse";
import { WorkingSet, type HeldSets } from "./working-set";

export type Receipt = typeof receipts.$inferSelect;

const RECEIPT_FIELDS = selectList(getTableColumns(receipts));
const HELD_FIELDS = Object.fromEntries(TABLE_NAMES.map((table) => [table, wireList(table)]));
HELD_FIELDS.enrolments = sql`${HELD_FIELDS.enrolments}, ${enrolments.deleted}`;

/** The ids that the changes write or name, by table. */
function namedIds(changes: Change[]): Map<TableName, Set<string>> {
  const ids = new Map<TableName, Set<string>>();
  for (const { table, id } of changes.flatMap((change) => [change, ...referencesOf(change)])) {
    if (id) ids.set(table, (ids.get(table) ?? new Set<string>()).add(id));
  }
  return ids;
}

/** For each table, the conditions that find the rows which the rules will ask about. */
function wantedRows(changes: Change[]): [TableName, SQL][] {
  const ids = namedIds(changes);
  const wanted = [...ids].map(([table, named]): [TableName, SQL] => [
    table,
    isAmong(SQL_TABLES[table].id, named),
  ]);
  for (const table of TABLE_NAMES.filter(hasNaturalKey)) {
    const keys = changes.filter((change) => change.table === table).map(({ key }) => key);
    if (keys.length > 0) wanted.push([table, hasKeyAmong(table, keys)]);
  }
  // A group and a batch may not share an id.
  const placeIds = changes.flatMap(({ table, key }) =>
    table === "groups" || table === "batches" ? key : [],
  );
  if (placeIds.length > 0)
    wanted.push(["groups", isAmong(groups.id, placeIds)], ["batches", isAmong(batches.id, placeIds)]);
  const studentIds = ids.get("students");
  if (!studentIds) return wanted;
  // Where a student belongs decides who sees them.
  const memberships = isAmong(groupMembers.studentId, studentIds);
  const enrolled = isAmong(enrolments.studentId, studentIds);
  wanted.push(["groupMembers", memberships], ["enrolments", enrolled]);
  if (changes.every(({ table }) => table === "attendance")) return wanted;
  return [
    ...wanted,
    ["groups", sql`id in (select ${groupMembers.groupId} from ${groupMembers} where ${memberships})`],
    ["batches", sql`id in (select ${enrolments.batchId} from ${enrolments} where ${enrolled})`],
  ];
}

function markedAmong(enrolmentKeys: string[]): SQL<{ batchId: string; studentId: string }[]> {
  return asList(sql`select batch_id as "batchId", student_id as "studentId" from ${enrolments}
    where ${hasKeyAmong("enrolments", enrolmentKeys)} and exists (select from ${attendance}
      where ${attendance.placeId} = ${enrolments.batchId} and ${attendance.studentId} = ${enrolments.studentId})`);
}

/** Builds, ahead of the lock, the one statement that reads all that a push needs. */
export function planLoad(
  user: User,
  items: ParsedItem[],
): (tx: Db) => Promise<{ set: WorkingSet; earlier: Receipt[] }> {
  const changes = items.flatMap(({ change }) => (isFault(change) ? [] : change));
  const selects = new Map<TableName, SQL[]>();
  for (const [table, where] of wantedRows(changes)) {
    const select = sql`select ${HELD_FIELDS[table]} from ${SQL_TABLES[table]} where ${where}`;
    selects.set(table, [...(selects.get(table) ?? []), select]);
  }
  const deletedKeys = changes.filter(({ deletes }) => deletes).map(({ key }) => key);
  const itemIds = sql.param(items.map(({ id }) => id));
  const lists = {
    ...Object.fromEntries(
      [...selects].map(([table, parts]) => [table, asList(sql.join(parts, sql` union all `))]),
    ),
    marked: deletedKeys.length > 0 ? markedAmong(deletedKeys) : sql<never[]>`'[]'::json`,
    earlier: asList<Receipt>(sql`select ${RECEIPT_FIELDS} from ${receipts}
      where ${receipts.userId} = ${user.id} and ${receipts.itemId} = any(${itemIds}::text[])`),
  };
  return async (tx) => {
    const { marked, earlier, ...rows } = await readTogether(tx, lists);
    const markedKeys = new Set(marked.map((row) => keyOf("enrolments", row)));
    return { set: new WorkingSet(user, rows as HeldSets, markedKeys), earlier };
  };
}

import type { Fields } from "@field/core";
import { isFault, type ParsedItem } from "./parse";
import type { WorkingSet } from "./working-set";

/** A membership may come with no id. It then means the one with its group, student and joining day, if any. */
export function withKnownMembership(set: WorkingSet, item: ParsedItem): ParsedItem {
  const { change } = item;
  if (isFault(change) || change.table !== "groupMembers" || change.hasOwnId) return item;
  const { groupId, studentId, joinedAt } = change.fields as Fields<"groupMembers">;
  const same = set
    .membershipsOf(studentId)
    .filter((row) => row.groupId === groupId && row.joinedAt === joinedAt);
  const known = same.find(({ leftAt }) => !leftAt) ?? same[0];
  return known ? { ...item, key: known.id, change: { ...change, key: known.id, id: known.id } } : item;
}

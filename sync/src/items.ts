// One saved change, as it waits in the Outbox, is sent, and is kept afterwards.
import {
  blanksOf,
  declarationOf,
  fieldOf,
  personalTo,
  pickFields,
  type Instant,
  type PushItem,
  type Rows,
  type WritableTable,
} from "@field/core";

export interface RowContent {
  table: WritableTable;
  op: PushItem["op"];
  /** The whole row, as the user saw it after this change. */
  payload: Rows[WritableTable];
  /** For an edit of anything but a mark. */
  changed?: string[];
  /** For a mark's delete: the time of the mark that the user saw. */
  seenAt?: Instant;
  /** Outlasts the group or batch, which may have left the phone by the time this is listed. */
  placeName?: string;
}

/** The bytes wait in the store, under the item's id. */
interface PhotoContent {
  table: "photos";
  op: "update" | "delete";
  payload: { studentId: string };
}

export type Content = RowContent | PhotoContent;

interface Envelope {
  id: string;
  /** Its place in the queue. */
  number: number;
  /** Shared by the items of one user action. */
  actionId: string;
  savedAt: Instant;
  attempts: number;
  lastError: string | null;
  /** The server had stored it, and was then restored from a backup. */
  resent?: true;
}

export type RowItem = Envelope & RowContent;
export type PhotoItem = Envelope & PhotoContent;
export type Item = RowItem | PhotoItem;

/** The ids of one action differ only in their tail, so that they compress. */
export const itemId = (actionId: string, index: number): string =>
  actionId.slice(0, -6) + index.toString(16).padStart(6, "0");

/** An edit or a delete names its row and says no more. Only a mark's delete says which mark was seen. */
export function wireItem({ id, table, op, payload, changed, seenAt }: RowItem): PushItem {
  const stated = op === "delete" ? ["markedBy", "seenAt"] : table === "attendance" ? ["status"] : changed;
  if (!stated) return { id, table, op, payload };
  const naming = (declarationOf(table).fixed ?? []).filter((field) => fieldOf(payload, field) !== null);
  return {
    id,
    table,
    op,
    payload: pickFields({ ...payload, seenAt }, ["id", ...naming, ...stated, "updatedAt"]),
    changed,
  };
}

/** The student of whom an item says something personal. */
export const studentOf = ({ table, payload }: Content): string | null =>
  table === "photos" ? payload.studentId : personalTo(table, payload);

export const blanked = <Kept extends Item>(item: Kept): Kept =>
  item.table === "photos" ? item : { ...item, payload: { ...item.payload, ...blanksOf(item.table) } };

// What the server's answers to a push mean for the store, the sent work and the discarded list.
import {
  keyOf,
  withCompanions,
  writtenFields,
  type HistoryMark,
  type Mark,
  type PushResult,
} from "@field/core";
import type { Refusal } from "./discards";
import type { RowItem } from "./items";
import type { Local } from "./local";
import { editOf, type RowEdit } from "./overlay";
import { replacedMark } from "./replaced-marks";

export async function takeAnswers(
  local: Local,
  items: RowItem[],
  results: Map<string, PushResult>,
  history: HistoryMark,
): Promise<void> {
  const answered = items.flatMap((item) => {
    const answer = results.get(item.id);
    return answer ? [{ item: withStamp(item, answer), answer }] : [];
  });
  const settled = answered.filter(({ answer }) => !answer.retry);
  const refused = settled.flatMap(({ item, answer }) => refusalOf(item, answer) ?? []);
  // An earlier mark of this phone's must not be listed as well.
  await local.sent.stopWatching(
    refused.flatMap(({ replacedBy, payload }) => (replacedBy ? keyOf("attendance", payload) : [])),
  );
  await local.settle({
    edits: settled.flatMap(({ item, answer }) => storeEditOf(item, answer) ?? []),
    sent: settled.flatMap(({ item, answer }) => storedPartOf(item, answer) ?? []),
    refused,
    superseded: settled.flatMap(({ item, answer }) => (hasComeToAgree(item, answer) ? item : [])),
    history,
  });
  await local.outbox.noteFailure(
    answered.flatMap(({ item, answer }) => (answer.retry ? item : [])),
    "restored",
  );
}

/** Sent again with the time that it had, an item wins and loses as it did. */
function withStamp(item: RowItem, { updatedAt = item.payload.updatedAt, row }: PushResult): RowItem {
  // Enrolling again changed nothing, and must not come to outdate the status that it found.
  const found = item.table === "enrolments" && item.op === "insert" && row && row.updatedAt < updatedAt;
  return { ...item, payload: { ...item.payload, updatedAt: found ? row.updatedAt : updatedAt } };
}

function storeEditOf(item: RowItem, { result, row, gone }: PushResult): RowEdit | null {
  if (row) return { table: item.table, row: item.table === "attendance" ? withoutId(row as Mark) : row };
  if (gone) return { ...editOf(item), gone };
  // A refused change never reached the store's rows, so there is nothing to undo.
  return result === "ok" ? editOf(item) : null;
}

const withoutId = ({ id, ...mark }: Mark): Mark => mark;

function storedPartOf(item: RowItem, { result, lost }: PushResult): RowItem | null {
  if (result === "forbidden") return null;
  if (result === "ok" || item.resent) return item;
  if (!lost || item.op === "delete" || item.table === "attendance") return null;
  const changed = (item.changed ?? writtenFields(item.table)).filter(
    (field) => !withCompanions(item.table, lost).includes(field),
  );
  return changed.length > 0 ? { ...item, changed } : null;
}

/** A mark that lost, though the server's `row`, which is as it stands now, says the same. */
function hasComeToAgree({ table, op, payload }: RowItem, { result, row }: PushResult): boolean {
  const agrees = (row as Mark | undefined)?.status === (payload as Mark).status;
  return result === "conflict" && table === "attendance" && op !== "delete" && agrees;
}

function refusalOf(item: RowItem, answer: PushResult): Refusal | null {
  const { result, reason = "invalid", field, lost, row } = answer;
  if (result === "forbidden") return { ...item, cause: reason, field: field ?? null };
  // What is sent again and loses was overtaken after it was stored, which is ordinary work.
  if (result === "ok" || item.resent) return null;
  if (item.table === "attendance")
    return hasComeToAgree(item, answer) ? null : replacedMark(item, row as Mark | undefined);
  return { ...item, cause: "conflict", field: null, lost };
}

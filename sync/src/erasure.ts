// Takes deleted students out of everything but the store's rows, which the server replaces.
import { fieldOf, sameValue, withoutName, type Student } from "@field/core";
import { blanked, studentOf, type Item } from "./items";
import type { Local } from "./local";

/** Free text that may name any child. */
const FREE_TEXT: Partial<Record<Item["table"], string>> = {
  sessionLogs: "notes",
  deletionRequests: "reason",
};

/** Says whether the phone had anything of theirs. If not, it has written nothing. */
export async function eraseStudents(local: Local, studentIds: string[]): Promise<boolean> {
  const { store, outbox, sent, discards, slices } = local;
  const ids = new Set(studentIds);
  for (const id of ids) local.erased.add(id);
  const isTheirs = (item: Item): boolean => ids.has(studentOf(item) ?? "");
  const sentItems = await sent.itemsWithText();
  const items = [...outbox.unsentItems, ...discards.items, ...sentItems].filter(isTheirs);
  const records = [
    ...(await store.read("students", { id: studentIds })),
    ...studentIds.flatMap((id) => slices.rowAt("students", id) ?? []),
    ...items.flatMap(({ table, payload }) => (table === "students" ? payload : [])),
  ] as Student[];
  if (records.length + items.length === 0) return false;

  // Notes go first, while the phone still knows the names.
  const names = [...new Set(records.map(({ name }) => name))];
  await rewriteItems(local, (item) => withoutNames(item, names));
  // The server would refuse these.
  const refused = outbox.unsentItems.filter((item) => isTheirs(item) && item.op !== "delete");
  await local.settle({
    refused: refused.map((item) => ({ ...item, cause: "student_deleted", field: null })),
  });
  // Blank, these would be of no use to a restored server.
  await sent.remove(
    sentItems.filter((item) => isTheirs(item) && item.table !== "assessments" && item.table !== "followUps"),
  );
  await rewriteItems(local, (item) => (isTheirs(item) ? blanked(item) : item));
  await local.photos.keepOwn(outbox.photoItems);
  return true;
}

function withoutNames<Kept extends Item>(item: Kept, names: string[]): Kept {
  const field = FREE_TEXT[item.table] ?? "";
  const text = fieldOf(item.payload, field);
  if (typeof text !== "string") return item;
  return { ...item, payload: { ...item.payload, [field]: names.reduce(withoutName, text) } };
}

async function rewriteItems(
  { outbox, sent, discards }: Local,
  rewrite: <Kept extends Item>(item: Kept) => Kept,
): Promise<void> {
  const rewritten = <Kept extends Item>(items: Kept[]): Kept[] =>
    items.map(rewrite).filter((item, index) => !sameValue(item, items[index]));
  await outbox.replace(rewritten(outbox.unsentItems));
  await discards.put(rewritten(discards.items));
  await sent.replace(rewritten(await sent.itemsWithText()));
  outbox.sendFirst(await sent.dueItems());
}

// Photos queue in the Outbox like any change, but go up one by one, after the pull, so that none holds back a mark.
import { LIMITS, mayWrite, toInstant, type PhotoReply, type Student } from "@field/core";
import type { Connection } from "./connection";
import { InvalidChange, isRefusal, RequestError, StorageError } from "./errors";
import { TRANSFER_TIMEOUT_MS } from "./http";
import { itemId, type PhotoItem } from "./items";
import type { Local } from "./local";
import { isAfterRestore } from "./restore";
import type { DiscardCause } from "./types";

const FINAL_STATUSES = [400, 403, 404, 413, 415];

const itemsOf = (local: Local, studentId: string): PhotoItem[] =>
  local.outbox.photoItems.filter(({ payload }) => payload.studentId === studentId);

/** Null removes the photo. */
export async function savePhoto(
  local: Local,
  actionId: string,
  studentId: string,
  jpeg: Uint8Array | null,
): Promise<void> {
  if (!mayWrite(local.user.role, "students")) throw new InvalidChange("students", "role_not_allowed");
  if (jpeg && jpeg.length > LIMITS.photoBytes) throw new InvalidChange("students", "too_long", "photo");
  const [student] = await local.store.read("students", { id: studentId });
  if (local.erased.has(studentId) || student?.status === "deleted")
    throw new InvalidChange("students", "student_deleted");
  try {
    if (jpeg) await local.photos.addOwn(itemId(actionId, 0), jpeg);
    await local.outbox.add(actionId, toInstant(local.clock.now()), [
      { table: "photos", op: jpeg ? "update" : "delete", payload: { studentId } },
    ]);
  } catch (error) {
    throw new StorageError(error);
  }
  local.announce(["photos"]);
}

export async function readPhoto(
  local: Local,
  connection: Connection,
  { id, photoPath }: Pick<Student, "id" | "photoPath">,
): Promise<Uint8Array | null> {
  const pending = itemsOf(local, id).at(-1);
  if (local.erased.has(id) || pending?.op === "delete") return null;
  const onPhone = await local.inTurn(
    async () => (pending && (await local.photos.own(pending.id))) ?? local.photos.copy(id, photoPath ?? ""),
  );
  if (onPhone || !photoPath) return onPhone;
  const jpeg = new Uint8Array(
    await connection.fetch<ArrayBuffer>({
      method: "GET",
      path: photoPath,
      wants: "image/jpeg",
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
  );
  // A full phone can still show it.
  await local.inTurn(() => local.photos.addCopy(id, photoPath, jpeg).catch(() => undefined));
  return local.erased.has(id) ? null : jpeg;
}

/** `elsewhere`: one was for a record that is gone, and may have landed on the one that it was merged into. */
export async function uploadPhotos(
  local: Local,
  connection: Connection,
  onProgress: () => void,
): Promise<{ elsewhere: boolean }> {
  let elsewhere = false;
  let failure: RequestError | undefined;
  // Those that failed most go last, so that one that always times out cannot starve the rest.
  const waiting = [...local.outbox.photoItems].sort((a, b) => a.attempts - b.attempts);
  for (const studentId of new Set(waiting.map(({ payload }) => payload.studentId))) {
    // The server must know the student first.
    if (local.outbox.edits.get("students")?.has(studentId)) continue;
    const items = itemsOf(local, studentId);
    try {
      await upload(local, connection, items);
      const students = await local.inTurn(() => local.store.read("students", { id: studentId }));
      elsewhere ||= students.length === 0;
      onProgress();
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      await local.inTurn(() => local.outbox.noteFailure(items, error.failure));
      if ((error.failure !== "server" && error.failure !== "garbled") || error.retryAfterMs > 0) throw error;
      failure = error;
    }
  }
  if (failure) throw failure;
  return { elsewhere };
}

/** Sends only the latest of one student's photos, which settles the earlier ones too. */
async function upload(local: Local, connection: Connection, items: PhotoItem[]): Promise<void> {
  const latest = items.at(-1);
  if (!latest) return;
  const { studentId } = latest.payload;
  const superseded = items.slice(0, -1);
  const discard = (cause: DiscardCause): Promise<void> =>
    local.inTurn(() => local.settle({ superseded, refused: [{ ...latest, cause, field: null }] }));

  const jpeg = await local.inTurn(() => local.photos.own(latest.id));
  if (!jpeg && latest.op !== "delete") return discard("photo_lost");
  let reply: PhotoReply;
  try {
    reply = await connection.fetch({
      ...(jpeg ? { method: "PUT", file: { type: "image/jpeg", bytes: jpeg } } : { method: "DELETE" }),
      path: `/students/${studentId}/photo`,
      params: {
        updatedAt: latest.savedAt,
        history: local.store.notes.history,
        afterRestore: isAfterRestore(local) || undefined,
      },
      timeoutMs: 2 * TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    if (!isRefusal(error) || !FINAL_STATUSES.includes(error.status ?? 0)) throw error;
    // The registration may still be on another phone.
    if (error.code === "out_of_reach" && isAfterRestore(local)) return;
    return discard(error.code === "student_deleted" ? "student_deleted" : "photo_refused");
  }
  const { photoPath, lost, updatedAt: savedAt = latest.savedAt, history } = reply;
  if (photoPath === undefined) throw new RequestError("garbled");

  await local.inTurn(async () => {
    const students = await local.store.read("students", { id: studentId });
    const edits = students.map((row) => ({ table: "students" as const, row: { ...row, photoPath } }));
    const outcome =
      lost && !latest.resent
        ? { refused: [{ ...latest, cause: "conflict" as const, field: null }] }
        : { sent: [{ ...latest, savedAt }] };
    await local.settle({ edits, superseded, history, ...outcome });
    await local.photos.dropStaleCopies();
    if (jpeg && photoPath && !lost) await local.photos.addCopy(studentId, photoPath, jpeg);
  });
}

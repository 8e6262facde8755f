// Photos queue in the Outbox like any change, but go up one by one, after the pull, so that none holds back a mark.
import { LIMITS, mayWrite, toInstant, type Student } from "@field/core";
import type { Connection } from "./connection";
import { ApiError, InvalidChange, StorageError } from "./errors";
import { TRANSFER_TIMEOUT_MS } from "./http";
import type { Local } from "./local";
import { itemId, type PhotoItem } from "./outbox";
import { isDeleted } from "./save";
import type { DiscardCause } from "./types";

const FINAL_STATUSES = [400, 403, 404, 413, 415];

const itemsOf = (local: Local, studentId: string): PhotoItem[] =>
  local.outbox.photoItems.filter(({ payload }) => payload.studentId === studentId);

export async function savePhoto(
  local: Local,
  actionId: string,
  studentId: string,
  jpeg: Uint8Array,
): Promise<void> {
  if (!mayWrite(local.user.role, "students")) throw new InvalidChange("students", "role_not_allowed");
  if (jpeg.length > LIMITS.photoBytes) throw new InvalidChange("students", "too_long", "photo");
  if (await isDeleted(local, studentId)) throw new InvalidChange("students", "student_deleted");
  try {
    await local.photos.addUnsent(itemId(actionId, 0), jpeg);
    await local.outbox.add(actionId, toInstant(local.clock.now()), [
      { table: "photos", op: "update", payload: { studentId } },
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
  if (local.erased.has(id)) return null;
  const held = await local.inTurn(async () => {
    const unsent = itemsOf(local, id).at(-1);
    return (unsent && (await local.photos.unsent(unsent.id))) ?? local.photos.copy(id, photoPath ?? "");
  });
  if (held || !photoPath) return held;
  const jpeg = new Uint8Array(
    await connection.fetch<ArrayBuffer>({
      method: "GET",
      path: photoPath,
      wantsJpeg: true,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
  );
  // A full phone can still show it.
  await local.inTurn(() => local.photos.addCopy(id, photoPath, jpeg).catch(() => undefined));
  return local.erased.has(id) ? null : jpeg;
}

export async function uploadPhotos(
  local: Local,
  connection: Connection,
  onProgress: () => void,
): Promise<void> {
  let failure: ApiError | undefined;
  // Those that failed most go last, so that one that always times out cannot starve the rest.
  const waiting = [...local.outbox.photoItems].sort((a, b) => a.attempts - b.attempts);
  for (const studentId of new Set(waiting.map(({ payload }) => payload.studentId))) {
    // The server must know the student first.
    if (local.outbox.edits.get("students")?.has(studentId)) continue;
    const items = itemsOf(local, studentId);
    try {
      await upload(local, connection, studentId, items);
      onProgress();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await local.inTurn(() => local.outbox.noteFailure(items, error.failure));
      if (error.failure !== "server" && error.failure !== "garbled") throw error;
      failure = error;
    }
  }
  if (failure) throw failure;
}

/** Sends only the student's latest photo, which settles the earlier ones too. */
async function upload(
  local: Local,
  connection: Connection,
  studentId: string,
  items: PhotoItem[],
): Promise<void> {
  const latest = items.at(-1);
  if (!latest) return;
  const discard = (cause: DiscardCause): Promise<void> =>
    local.inTurn(() => local.settle([], items.slice(0, -1), [{ ...latest, cause, field: null }]));

  const jpeg = await local.inTurn(() => local.photos.unsent(latest.id));
  if (!jpeg) return discard("photo_lost");
  let photoPath: unknown;
  try {
    ({ photoPath } = await connection.fetch<{ photoPath: unknown }>({
      method: "PUT",
      path: `/students/${studentId}/photo`,
      jpeg,
      timeoutMs: 2 * TRANSFER_TIMEOUT_MS,
    }));
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    return discard(error.code === "student_deleted" ? "student_deleted" : "photo_refused");
  }
  if (typeof photoPath !== "string") throw new ApiError("garbled");
  const path = photoPath;

  await local.inTurn(async () => {
    const students = await local.store.read("students", { id: studentId });
    const edits = students.map((row) => ({
      table: "students" as const,
      row: { ...row, photoPath: path },
      gone: false,
    }));
    await local.settle(edits, items, []);
    await local.photos.addCopy(studentId, path, jpeg);
  });
}

const isFinalRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.failure === "refused" && FINAL_STATUSES.includes(error.status ?? 0);

// Android may kill the app while the camera is in front. The student form is kept here until it closes.
import type { Draft } from "@field/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/contexts/openServices";
import { deleteCameraFiles } from "@/utils/cameraFiles";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "studentDraft";

export interface StudentDraft {
  /** Of the student being edited, or the one that saving will make. */
  id: string;
  studentId?: string;
  batchId?: string;
  values: Partial<Draft<"students">>;
}

type Account = Pick<Services, "serverUrl" | "engine">;

const ownerOf = ({ serverUrl, engine }: Account): string => `${serverUrl} ${engine.user.id}`;

export function keepStudentDraft(account: Account, draft: StudentDraft): Promise<unknown> {
  return bestEffort(writeJson(KEY, { owner: ownerOf(account), draft }));
}

export async function readStudentDraft(account: Account): Promise<StudentDraft | null> {
  const kept = await readJson<{ owner: string; draft: StudentDraft }>(KEY).catch(() => null);
  return kept?.owner === ownerOf(account) ? kept.draft : null;
}

export function dropStudentDraft(): Promise<unknown> {
  return bestEffort(AsyncStorage.removeItem(KEY));
}

/** At sign-out, with any picture that the camera left behind. */
export function wipeStudentDraft(): Promise<unknown> {
  return bestEffort(dropStudentDraft().then(deleteCameraFiles));
}

// A small phone kills the app while its user reads the mail. The code that they bring back must still have a field.
import { MINUTE_MS } from "@field/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "code sent";
const CODE_LASTS_MS = 10 * MINUTE_MS;

interface CodeSent {
  /** Where a sign-in code has just been sent. */
  email: string | null;
  /** Set when the server will send no further code for this long. */
  waitMinutes?: number;
}

export const useCodeSent = create<CodeSent>(() => ({ email: null }));

export function noteCodeSent(email: string, waitMinutes?: number): void {
  useCodeSent.setState({ email, waitMinutes });
  void bestEffort(writeJson(KEY, { email, sentAt: Date.now() }));
}

export function forgetCodeSent(): void {
  useCodeSent.setState({ email: null });
  void bestEffort(AsyncStorage.removeItem(KEY));
}

export async function restoreCodeSent(): Promise<void> {
  const sent = await readJson<{ email: string; sentAt: number }>(KEY);
  if (sent && Date.now() - sent.sentAt < CODE_LASTS_MS) useCodeSent.setState({ email: sent.email });
  else forgetCodeSent();
}

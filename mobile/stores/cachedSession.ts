// The session between launches: its tokens in the secure store, the rest in AsyncStorage.
import type { Session, Tokens } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SignOutReason } from "@/contexts/services";
import { secrets } from "@/utils/secrets";
import { readJson, writeJson } from "@/utils/storage";

const PROFILE = "session";
const TOKENS = "tokens";
const REASON = "signed out";

export type Profile = Pick<Session, "serverUrl" | "user" | "utcOffsetMinutes">;

export const readProfile = (): Promise<Profile | null> => readJson(PROFILE);

export const readTokens = async (): Promise<Tokens | null> =>
  JSON.parse((await secrets.get(TOKENS)) ?? "null");

export function keepProfile({ serverUrl, user, utcOffsetMinutes }: Profile): Promise<void> {
  return writeJson(PROFILE, { serverUrl, user, utcOffsetMinutes });
}

export function keepTokens({ token, refreshToken }: Tokens): Promise<void> {
  return secrets.set(TOKENS, JSON.stringify({ token, refreshToken }));
}

/** Why the last user left, until the next signs in. */
export const readSignOutReason = async (): Promise<SignOutReason> =>
  (await readJson<SignOutReason>(REASON)) ?? "chosen";

export const keepSignOutReason = (reason: SignOutReason): Promise<void> => writeJson(REASON, reason);

export const forgetSignOutReason = (): Promise<void> => AsyncStorage.removeItem(REASON);

export const forgetProfile = (): Promise<void> => AsyncStorage.removeItem(PROFILE);

export const forgetTokens = (): Promise<void> => secrets.remove(TOKENS);

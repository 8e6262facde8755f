// The session between launches: its tokens in the secure store, the rest in AsyncStorage.
import type { Session, Tokens } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { secrets } from "@/utils/secrets";
import { readJson, writeJson } from "@/utils/storage";

const PROFILE = "session";
const TOKENS = "tokens";

type Profile = Pick<Session, "serverUrl" | "user" | "utcOffsetMinutes">;

export async function readSession(): Promise<Session | null> {
  const profile = await readJson<Profile>(PROFILE);
  const tokens = profile && (await secrets.get(TOKENS));
  return tokens ? { ...profile, ...(JSON.parse(tokens) as Tokens) } : null;
}

export function keepProfile({ serverUrl, user, utcOffsetMinutes }: Profile): Promise<void> {
  return writeJson(PROFILE, { serverUrl, user, utcOffsetMinutes });
}

export function keepTokens({ token, refreshToken }: Tokens): Promise<void> {
  return secrets.set(TOKENS, JSON.stringify({ token, refreshToken }));
}

export async function forgetSession(): Promise<void> {
  await AsyncStorage.removeItem(PROFILE);
  await secrets.remove(TOKENS);
}

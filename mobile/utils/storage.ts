import { StorageError } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;
}

export async function writeJson(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw new StorageError(cause);
  }
}

/** For writes that only spare the user some waiting or a tap: a full phone must not make them an error. */
export function bestEffort(write: Promise<unknown>): Promise<unknown> {
  return write.catch(() => undefined);
}

import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** Encrypted with a key in the Android Keystore. */
export const secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };

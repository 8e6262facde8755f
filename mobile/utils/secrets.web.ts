import AsyncStorage from "@react-native-async-storage/async-storage";

/** A browser has no keystore: these lie in the origin's own storage. */
export const secrets = {
  get: AsyncStorage.getItem,
  set: AsyncStorage.setItem,
  remove: AsyncStorage.removeItem,
};

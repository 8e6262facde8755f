import { systemTimers, type Ports } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { deleteDatabase, openDatabase } from "./database";

/** The device's services, as the sync engine asks for them. */
export const ports: Ports = {
  storage: AsyncStorage,
  openDatabase,
  deleteDatabase,
  http: { client: axios.create(), nativeGzip: Platform.OS === "android" },
  timers: systemTimers,
  uuid: randomUUID,
};

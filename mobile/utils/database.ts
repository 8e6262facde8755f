export { deleteDatabaseAsync as deleteDatabase, openDatabaseAsync as openDatabase } from "expo-sqlite";

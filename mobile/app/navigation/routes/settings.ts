import { ChangesScreen } from "@/app/settings/ChangesScreen";
import { RequestDeletionScreen } from "@/app/settings/RequestDeletionScreen";
import { SettingsScreen } from "@/app/settings/SettingsScreen";
import type { Routes } from "@/navigation/params";

export const settingsRoutes: Routes = {
  Settings: SettingsScreen,
  Changes: ChangesScreen,
  RequestDeletion: RequestDeletionScreen,
};

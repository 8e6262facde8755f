import { DeletionsScreen } from "../../screens/admin/DeletionsScreen";
import { MetadataFormScreen } from "../../screens/admin/MetadataFormScreen";
import { MetadataListScreen } from "../../screens/admin/MetadataListScreen";
import { MetadataScreen } from "../../screens/admin/MetadataScreen";
import { UserFormScreen } from "../../screens/admin/UserFormScreen";
import { UsersScreen } from "../../screens/admin/UsersScreen";
import { DashboardScreen } from "../../screens/dashboard/DashboardScreen";
import type { Routes } from "@/navigation/params";

export const adminRoutes: Routes = {
  Dashboard: DashboardScreen,
  AdminUsers: UsersScreen,
  AdminUserForm: UserFormScreen,
  AdminMetadata: MetadataScreen,
  AdminMetadataList: MetadataListScreen,
  AdminMetadataForm: MetadataFormScreen,
  AdminDeletions: DeletionsScreen,
};

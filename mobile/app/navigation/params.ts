import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { MetadataTable } from "@/components/admin/metadataKinds";

export type TabParams = { Home: undefined; Literacy: undefined; Skills: undefined; More: undefined };

/** A roll or a session log belongs to exactly one of these. */
export type GroupOrBatch =
  { groupId: string; batchId?: undefined } | { batchId: string; groupId?: undefined };

/** Every screen that is pushed over the tabs. A form without its id makes a new record. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Changes: undefined;
  RequestDeletion: { studentId?: string } | undefined;

  Engagement: undefined;
  EngagementCenter: { centerId: string };
  EngagementBatch: { centerId: string; batchId: string };

  ClassForm: { classId?: string } | undefined;
  Batch: { batchId: string };
  BatchForm: { classId?: string; batchId?: string } | undefined;
  Enrol: { batchId: string };
  Enrolment: { batchId: string; studentId: string };
  Attendance: GroupOrBatch & { date?: string };
  SessionLog: GroupOrBatch & { date?: string; logId?: string };

  Students: undefined;
  StudentForm: { studentId?: string; batchId?: string } | undefined;
  StudentReport: { studentId: string };
  Assessment: { studentId: string; type: "baseline" | "level" };
  Groups: undefined;
  Group: { groupId: string };
  GroupForm: { groupId?: string; schoolId?: string } | undefined;
  GroupReport: { groupId: string };

  Dashboard: undefined;
  AdminUsers: undefined;
  AdminUserForm: { userId?: string } | undefined;
  AdminMetadata: undefined;
  AdminMetadataList: { table: MetadataTable };
  AdminMetadataForm: { table: MetadataTable; id?: string };
  AdminDeletions: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** One feature's screens, by route name. */
export type Routes = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

export const useNav = (): NativeStackNavigationProp<StackParams> => useNavigation();

export const navigationRef = createNavigationContainerRef<StackParams>();

import type { GroupOrBatch, Subject } from "@field/core";
import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { MetadataTable } from "@/queries/metadata";

export type TabParams = { Home: undefined; Literacy: undefined; Skills: undefined; More: undefined };

/** Every screen that is pushed over the tabs. A form without its id makes a new record. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Changes: undefined;
  RequestDeletion: { studentId?: string } | undefined;

  Engagement: undefined;
  EngagementCenter: { centerId: string };
  EngagementBatch: { centerId: string; batchId: string };

  Slipping: { centerId?: string; classId?: string } | undefined;
  FunderReport: undefined;
  Register: GroupOrBatch;

  ClassForm: { classId?: string } | undefined;
  Batch: { batchId: string };
  BatchForm: { classId?: string; batchId?: string } | undefined;
  CloseBatch: { batchId: string };
  Enrol: { batchId: string };
  Enrolment: { batchId: string; studentId: string };
  Attendance: GroupOrBatch & { date?: string };
  SessionLog: GroupOrBatch & { date?: string; logId?: string };

  Students: undefined;
  StudentForm: { studentId?: string; batchId?: string; enrolledOn?: string; schoolId?: string } | undefined;
  ImportStudents: { schoolId?: string } | undefined;
  MergeStudent: { studentId: string };
  StudentReport: { studentId: string };
  Assessment: { studentId: string; type: "baseline" | "level"; subject?: Subject; assessmentId?: string };
  Group: { groupId: string };
  GroupForm: { groupId?: string; schoolId?: string } | undefined;
  GroupAdd: { groupId: string; suggested: boolean };
  AssessGroup: { groupId: string };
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

import { AttendanceScreen } from "../../screens/roll/AttendanceScreen";
import { SessionLogScreen } from "../../screens/roll/SessionLogScreen";
import { BatchFormScreen } from "../../screens/skills/BatchFormScreen";
import { BatchScreen } from "../../screens/skills/BatchScreen";
import { ClassFormScreen } from "../../screens/skills/ClassFormScreen";
import { CloseBatchScreen } from "../../screens/skills/CloseBatchScreen";
import { EnrolmentScreen } from "../../screens/skills/EnrolmentScreen";
import { EnrolScreen } from "../../screens/skills/EnrolScreen";
import type { Routes } from "@/navigation/params";

export const skillsRoutes: Routes = {
  Attendance: AttendanceScreen,
  SessionLog: SessionLogScreen,
  ClassForm: ClassFormScreen,
  Batch: BatchScreen,
  BatchForm: BatchFormScreen,
  CloseBatch: CloseBatchScreen,
  Enrol: EnrolScreen,
  Enrolment: EnrolmentScreen,
};

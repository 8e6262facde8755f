import { AssessGroupScreen } from "../../screens/literacy/AssessGroupScreen";
import { AssessmentScreen } from "../../screens/literacy/AssessmentScreen";
import { GroupAddScreen } from "../../screens/literacy/GroupAddScreen";
import { GroupFormScreen } from "../../screens/literacy/GroupFormScreen";
import { GroupReportScreen } from "../../screens/literacy/GroupReportScreen";
import { GroupScreen } from "../../screens/literacy/GroupScreen";
import { MergeStudentScreen } from "../../screens/literacy/MergeStudentScreen";
import { StudentFormScreen } from "../../screens/literacy/StudentFormScreen";
import { StudentReportScreen } from "../../screens/literacy/StudentReportScreen";
import { StudentsScreen } from "../../screens/literacy/StudentsScreen";
import type { Routes } from "@/navigation/params";

export const literacyRoutes: Routes = {
  Students: StudentsScreen,
  StudentForm: StudentFormScreen,
  StudentReport: StudentReportScreen,
  MergeStudent: MergeStudentScreen,
  Assessment: AssessmentScreen,
  Group: GroupScreen,
  GroupForm: GroupFormScreen,
  GroupAdd: GroupAddScreen,
  AssessGroup: AssessGroupScreen,
  GroupReport: GroupReportScreen,
};

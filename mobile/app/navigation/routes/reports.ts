import { FunderReportScreen } from "@/app/screens/reports/FunderReportScreen";
import { RegisterScreen } from "@/app/screens/reports/RegisterScreen";
import type { Routes } from "@/navigation/params";

export const reportRoutes: Routes = { FunderReport: FunderReportScreen, Register: RegisterScreen };

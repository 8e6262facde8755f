import { RegisterScreen } from "@/app/screens/reports/RegisterScreen";
import type { Routes } from "../params";

export const reportRoutes: Routes = { Register: RegisterScreen };

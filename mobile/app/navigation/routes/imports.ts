import { ImportScreen } from "../../screens/imports/ImportScreen";
import type { Routes } from "@/navigation/params";

export const importRoutes: Routes = { ImportStudents: ImportScreen };

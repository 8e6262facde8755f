import { ImportScreen } from "../../screens/imports/ImportScreen";
import type { Routes } from "../params";

export const importRoutes: Routes = { ImportStudents: ImportScreen };

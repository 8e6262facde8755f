import type { Routes } from "../params";

export const settingsRoutes: Routes = {};

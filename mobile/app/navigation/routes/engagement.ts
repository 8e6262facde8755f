import type { Routes } from "../params";

export const engagementRoutes: Routes = {};

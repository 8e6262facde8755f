import type { Routes } from "../params";

export const reportRoutes: Routes = {};

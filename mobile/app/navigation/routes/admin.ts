import type { Routes } from "../params";

export const adminRoutes: Routes = {};

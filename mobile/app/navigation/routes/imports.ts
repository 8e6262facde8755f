import type { Routes } from "../params";

export const importRoutes: Routes = {};

import type { Routes } from "../params";

export const literacyRoutes: Routes = {};

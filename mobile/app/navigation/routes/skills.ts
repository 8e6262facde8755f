import type { Routes } from "../params";

export const skillsRoutes: Routes = {};

import { adminRoutes } from "./admin/routes";
import { ownAccountRoutes } from "./auth/routes";
import { dashboardRoutes } from "./dashboards/routes";
import { engagementRoutes } from "./engagement/routes";
import { importRoutes } from "./imports/routes";
import { mergeRoutes } from "./merge/routes";
import { photoRoutes } from "./photos/routes";
import { reportRoutes } from "./reports/routes";
import { syncRoutes } from "./sync/routes";

export const SIGNED_IN_ROUTES = [
  ownAccountRoutes,
  syncRoutes,
  engagementRoutes,
  dashboardRoutes,
  reportRoutes,
  importRoutes,
  photoRoutes,
  mergeRoutes,
  adminRoutes,
];

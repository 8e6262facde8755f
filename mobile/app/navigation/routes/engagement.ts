import { BatchScreen } from "@/app/screens/engagement/BatchScreen";
import { CenterScreen } from "@/app/screens/engagement/CenterScreen";
import { ProgramScreen } from "@/app/screens/engagement/ProgramScreen";
import { SlippingScreen } from "@/app/screens/engagement/SlippingScreen";
import type { Routes } from "../params";

export const engagementRoutes: Routes = {
  Engagement: ProgramScreen,
  EngagementCenter: CenterScreen,
  EngagementBatch: BatchScreen,
  Slipping: SlippingScreen,
};

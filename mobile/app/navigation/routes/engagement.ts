import { BatchEngagementScreen } from "@/app/screens/engagement/BatchEngagementScreen";
import { CenterScreen } from "@/app/screens/engagement/CenterScreen";
import { ProgramScreen } from "@/app/screens/engagement/ProgramScreen";
import { SlippingScreen } from "@/app/screens/engagement/SlippingScreen";
import type { Routes } from "@/navigation/params";

export const engagementRoutes: Routes = {
  Engagement: ProgramScreen,
  EngagementCenter: CenterScreen,
  EngagementBatch: BatchEngagementScreen,
  Slipping: SlippingScreen,
};

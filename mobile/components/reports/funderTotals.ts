// Sets the children beside Engagement's figures. Nothing is counted again.
import { foldName, overviewOf, type ChildCounts, type EngagementFigures } from "@field/core";
import type { FunderFigures } from "@/queries/reports";

export type ReportLine = ChildCounts & { name: string; figures: EngagementFigures };

export interface FunderTotals {
  total: Omit<ReportLine, "name">;
  /** By name. Centers with nothing in the period are left out. */
  districts: (ReportLine & { centers: ReportLine[] })[];
  centerCount: number;
  /** Centers with recent class days that have no attendance yet. */
  behindCount: number;
}

const NOBODY: ChildCounts = { children: 0, girls: 0, boys: 0 };

const hasWork = ({ enrolled, present, absent, excused }: EngagementFigures): boolean =>
  enrolled + present + absent + excused > 0;

export function funderTotals({ entries, children }: FunderFigures): FunderTotals {
  const overview = overviewOf(entries);
  const inDistrict = new Map(children.districts.map((counts) => [foldName(counts.district), counts]));
  const atCenter = new Map(children.centers.map((counts) => [counts.centerId, counts]));
  const districts = overview.districts
    .filter(({ total }) => hasWork(total))
    .map(({ name, total, centers }) => ({
      ...(inDistrict.get(foldName(name)) ?? NOBODY),
      name,
      figures: total,
      centers: centers.filter(hasWork).map((center) => ({
        ...(atCenter.get(center.centerId) ?? NOBODY),
        name: center.name,
        figures: center,
      })),
    }));
  return {
    total: { ...children.total, figures: overview.total },
    districts,
    centerCount: districts.reduce((sum, { centers }) => sum + centers.length, 0),
    behindCount: overview.behind.length,
  };
}

// What the program's screen, its CSV and the funder's page show of a reply.
import { foldName } from "../text";
import { hasGaps } from "./freshness";
import { sortByFigures, sortCenters, type CenterSort } from "./sorting";
import { totalOf } from "./totals";
import type { CenterEngagement, EngagementFigures } from "./types";

export interface DistrictEngagement {
  name: string;
  total: EngagementFigures;
  centers: CenterEngagement[];
}

export interface EngagementOverview {
  total: EngagementFigures;
  /** Those to list. */
  centers: CenterEngagement[];
  districts: DistrictEngagement[];
  /** Worst first. */
  toCall: CenterEngagement[];
  /** Those that should have marks of late, and those among them that lack some. */
  checked: CenterEngagement[];
  behind: CenterEngagement[];
}

export interface OverviewOptions {
  /** Leaves centers that have no batch to show out of the lists. */
  hideIdle?: boolean;
  sort?: CenterSort;
  reversed?: boolean;
}

/** Totals always take every entry: a center with no batch in the period may have had one in the period before. */
export function overviewOf(
  entries: readonly CenterEngagement[],
  { hideIdle = false, sort = "name", reversed = false }: OverviewOptions = {},
): EngagementOverview {
  const isListed = ({ batchCount, flags }: CenterEngagement): boolean =>
    !hideIdle || batchCount > 0 || flags.length > 0;
  const sorted = sortCenters(entries, sort, reversed);
  const byDistrict = new Map<string, { name: string; all: CenterEngagement[] }>();
  for (const center of sorted) {
    // Each center's district is typed on its own.
    const key = foldName(center.district);
    const district = byDistrict.get(key) ?? { name: center.district, all: [] };
    district.all.push(center);
    byDistrict.set(key, district);
  }
  const districts = [...byDistrict.values()]
    .map(({ name, all }) => ({ name, total: totalOf(all), centers: all.filter(isListed) }))
    .filter(({ centers }) => centers.length > 0);
  const checked = entries.filter((center) => center.running > 0 || hasGaps(center));
  return {
    total: totalOf(entries),
    centers: sorted.filter(isListed),
    districts:
      sort === "attention" ? districts : sortByFigures(districts, ({ total }) => total, sort, reversed),
    toCall: sortCenters(
      entries.filter(({ flags }) => flags.length > 0),
      "attention",
    ),
    checked,
    behind: sortCenters(checked.filter(hasGaps), "attention"),
  };
}

/** By name or district. */
export function searchCenters(centers: CenterEngagement[], query: string): CenterEngagement[] {
  const wanted = foldName(query);
  return wanted
    ? centers.filter(({ name, district }) => foldName(`${name} ${district}`).includes(wanted))
    : centers;
}

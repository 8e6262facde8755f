import { foldName, sortedByName } from "../text";
import { FLAGS } from "./flags";
import { isUpToDate } from "./freshness";
import type { BatchEngagement, CenterEngagement, Standing } from "./types";

export const CENTER_SORTS = ["attention", "attendance", "completion", "enrolled", "name"] as const;
export type CenterSort = (typeof CENTER_SORTS)[number];

const AFTER_ANY_PERCENT = 101;

/** Lowest first, and "—" last. */
export function byPercent(a: number | null, b: number | null): number {
  return (a ?? AFTER_ANY_PERCENT) - (b ?? AFTER_ANY_PERCENT);
}

/** The worst flag's rank; after every flag comes a gap too short to raise one. */
function urgency(standing: Standing): number {
  const [worst] = standing.flags;
  return worst ? FLAGS.indexOf(worst) : FLAGS.length + Number(isUpToDate(standing));
}

const ORDERS: Record<CenterSort, (a: Standing, b: Standing) => number> = {
  attention: (a, b) => urgency(a) - urgency(b) || byPercent(a.avgAttendancePct, b.avgAttendancePct),
  attendance: (a, b) => byPercent(a.avgAttendancePct, b.avgAttendancePct),
  completion: (a, b) => byPercent(a.completionPct, b.completionPct),
  enrolled: (a, b) => b.enrolled - a.enrolled,
  name: () => 0,
};

/** Ties go by name. */
export function sortCenters(centers: readonly CenterEngagement[], sort: CenterSort): CenterEngagement[] {
  return sortedByName(centers, ({ name }) => name).sort(ORDERS[sort]);
}

/** By name or district. */
export function searchCenters(centers: CenterEngagement[], query: string): CenterEngagement[] {
  const wanted = foldName(query);
  return wanted
    ? centers.filter(({ name, district }) => foldName(`${name} ${district}`).includes(wanted))
    : centers;
}

/** Those that need attention, then running batches before ended ones. Ties keep their order, the newest first. */
export function sortBatches({ batches = [], asOf }: CenterEngagement): BatchEngagement[] {
  const hasEnded = ({ endDate }: BatchEngagement): number => Number(endDate < asOf);
  const rank = (batch: BatchEngagement): number =>
    batch.flags.length > 0 ? urgency(batch) : FLAGS.length + hasEnded(batch);
  return [...batches].sort((a, b) => rank(a) - rank(b));
}

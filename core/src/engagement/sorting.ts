import { attendancePct, completionPct } from "../formulas";
import { sortedByName } from "../text";
import { FLAGS } from "./flags";
import { hasGaps } from "./freshness";
import { changeInPoints } from "./totals";
import type { BatchEngagement, CenterEngagement, EngagementFigures, EngagementSummary } from "./types";

/** What each order goes by, lowest first. */
const SORT_VALUES = {
  attention: ({ recent }) => attendancePct(recent.latest),
  attendance: ({ avgAttendancePct }) => avgAttendancePct,
  change: changeInPoints,
  completion: completionPct,
  finished: ({ finished }) => completionPct(finished),
  enrolled: ({ enrolled }) => -enrolled,
  slipping: ({ slipping }) => -slipping,
  name: () => 0,
} satisfies Record<string, (figures: EngagementFigures) => number | null>;

export type CenterSort = keyof typeof SORT_VALUES;

/** Lowest first, or with `direction` -1 highest first. "—" is always last. */
export function byFigure(a: number | null, b: number | null, direction = 1): number {
  return a === null || b === null ? Number(a === null) - Number(b === null) : direction * (a - b);
}

/** The worst flag's rank. After every flag come a gap too short to raise one, all well, and nothing running. */
function urgency(summary: EngagementSummary): number {
  const [worst] = summary.flags;
  if (worst) return FLAGS.indexOf(worst);
  return FLAGS.length + (hasGaps(summary) ? 0 : summary.running > 0 ? 1 : 2);
}

/** Ties go by name. */
export function sortCenters(
  centers: readonly CenterEngagement[],
  sort: CenterSort,
  reversed = false,
): CenterEngagement[] {
  const sorted = sortByFigures(centers, (center) => center, sort, reversed);
  return sort === "attention"
    ? sorted.sort((a, b) => (reversed ? -1 : 1) * (urgency(a) - urgency(b)))
    : sorted;
}

export function sortByFigures<Item extends { name: string }>(
  items: readonly Item[],
  figuresOf: (item: Item) => EngagementFigures,
  sort: CenterSort,
  reversed: boolean,
): Item[] {
  const byName = sortedByName(items, ({ name }) => name);
  if (sort === "name" && reversed) return byName.reverse();
  const valueOf = (item: Item): number | null => SORT_VALUES[sort](figuresOf(item));
  return byName.sort((a, b) => byFigure(valueOf(a), valueOf(b), reversed ? -1 : 1));
}

/** Those that need attention, then running batches before ended ones. Ties keep their order, the newest first. */
export function sortBatches({ batches = [], asOf }: CenterEngagement): BatchEngagement[] {
  const hasEnded = ({ endDate }: BatchEngagement): number => Number(endDate < asOf);
  const rank = (batch: BatchEngagement): number =>
    batch.flags.length > 0 ? urgency(batch) : FLAGS.length + hasEnded(batch);
  return [...batches].sort((a, b) => rank(a) - rank(b));
}

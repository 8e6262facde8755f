/** Every number that the engagement view judges by. Percentages are compared as they are shown. */
export const THRESHOLDS = {
  /** Class days are checked for marks over this many days, ending yesterday. */
  freshnessDays: 7,
  /** A batch is flagged from this many unknown class days, or this many unmarked ones. */
  missingDays: 2,
  /** Fewer present and absent marks than this raise no attendance flag. */
  countedMarks: 20,
  goodPct: 75,
  lowPct: 60,
  fallPoints: 10,
  absencesInARow: 3,
  /** For all time, the change compares this many days with as many before them. */
  comparedDays: 28,
  trendWeeks: 13,
  stripDays: 14,
  /** Up to this many centers, one reply holds every batch, so each center opens offline. */
  centersWithBatches: 60,
} as const;

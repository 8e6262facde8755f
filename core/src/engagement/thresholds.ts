/** Every number that the engagement view judges by. Percentages are compared as they are shown. */
export const THRESHOLDS = {
  /** Class days are checked for marks over this many days, ending yesterday. */
  freshnessDays: 7,
  /** A batch is flagged from this many class days unsent, or unmarked. At least as many are always checked. */
  missingDays: 2,
  /** Fewer present and absent marks than this raise no attendance flag, and are shown beside their percentage. */
  countedMarks: 20,
  /** So are marks of which this share or more is excused. */
  excusedShare: 0.25,
  goodPct: 75,
  lowPct: 60,
  fallPoints: 10,
  /** The database's `absent_from` function holds this number too. */
  absencesInARow: 3,
  /** Attendance flags, and the change for all time, compare this many days with as many before them. */
  comparedDays: 28,
  trendWeeks: 13,
  stripDays: 14,
  /** Up to this many centers, one reply holds every batch, so each center opens offline. */
  centersWithBatches: 60,
} as const;

export * from "./entries";
export { attendanceBand, FLAGS } from "./flags";
export { isUpToDate, mergeGaps } from "./freshness";
export * from "./periods";
export * from "./thresholds";
export * from "./totals";
export type * from "./types";

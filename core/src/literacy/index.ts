export * from "./assessment-sheet";
export * from "./duplicates";
export * from "./groups";
export * from "./labels";
export * from "./names";
export * from "./progression";
export * from "./reports";
export * from "./search";

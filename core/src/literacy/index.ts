export * from "./duplicates";
export * from "./groups";
export * from "./names";
export * from "./progression";
export * from "./reports";
export * from "./search";

export * from "./bookkeeping";
export * from "./fieldwork";
export * from "./organisation";
export * from "./staff";

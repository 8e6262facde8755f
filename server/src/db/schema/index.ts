export * from "./bookkeeping";
export * from "./counts";
export * from "./fieldwork";
export * from "./organisation";
export * from "./sign-in";
export * from "./staff";
export * from "./steps";

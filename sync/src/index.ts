export * from "./errors";
export * from "./ports";
export type * from "./types";

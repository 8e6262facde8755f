export * from "./errors";
export * from "./ports";
export type * from "./types";
export { openEngine } from "./engine";
export { requestCode, verifyCode } from "./sign-in";

export * from "./ports";
export type * from "./types";
export { openEngine } from "./engine";
export { InvalidChange, RequestError, StorageError, type Failure } from "./errors";
export { revokeSignedOut } from "./revocations";
export { requestCode, verifyCode } from "./sign-in";

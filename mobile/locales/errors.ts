import { RequestError, InvalidChange, StorageError } from "@field/sync";
import type { ParseKeys } from "i18next";
import { SetupError } from "@/utils/setupError";
import { errors } from "./en/errors";
import { i18n } from "./i18n";

type ErrorCode = keyof typeof errors;

/** A failure of the app's own, with words for the user. */
export class AppError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

const isKnown = (code: string | null | undefined): code is ErrorCode => Object.hasOwn(errors, code ?? "");

export function errorCode(error: unknown): ErrorCode {
  if (error instanceof RequestError) return isKnown(error.code) ? error.code : error.failure;
  if (error instanceof InvalidChange) return error.reason;
  if (error instanceof StorageError) return "storage";
  return error instanceof AppError || error instanceof SetupError ? error.code : "unexpected";
}

/** Anything thrown, in the user's language. */
export const errorText = (error: unknown): string => i18n.t(`errors.${errorCode(error)}`);

/** A schema's message, which is a code or a translation key, in the user's language. */
export function reasonText(message: string | undefined): string {
  if (isKnown(message)) return i18n.t(`errors.${message}`);
  return i18n.t(message?.includes(".") && i18n.exists(message) ? (message as ParseKeys) : "errors.invalid");
}

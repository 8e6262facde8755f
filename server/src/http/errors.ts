import { asReason } from "@field/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { randomInt } from "node:crypto";
import { DatabaseUnavailable } from "../db/unavailable";
import { ApiError } from "./api";

const CODE_OF_FAULT: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: "invalid_json",
  FST_ERR_CTP_EMPTY_JSON_BODY: "empty_body",
  FST_ERR_CTP_BODY_TOO_LARGE: "body_too_large",
  FST_ERR_CTP_INVALID_MEDIA_TYPE: "unsupported_media_type",
  FST_CP_ERR_INVALID_CONTENT_ENCODING: "unsupported_encoding",
  FST_CP_ERR_INVALID_CONTENT: "invalid_gzip",
  FST_ERR_BAD_URL: "invalid_url",
};
const MOST_ISSUES = 10;

function asRefusal(error: FastifyError | ApiError): ApiError | null {
  if (error instanceof ApiError) return error;
  const unavailable = DatabaseUnavailable.behind(error);
  if (unavailable) {
    // Spread out, so that phones which were refused together do not return together.
    const retryAfterSeconds = randomInt(5, 31);
    return new ApiError(503, unavailable.fault ? "database_unavailable" : "overloaded", {
      retryAfterSeconds,
    });
  }
  if (error.validation) {
    const issues = error.validation.slice(0, MOST_ISSUES).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll("/", ".") || error.validationContext,
      reason: asReason(message),
      message,
    }));
    return new ApiError(400, "invalid_request", { issues });
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new ApiError(status, CODE_OF_FAULT[error.code] ?? "bad_request", { message: error.message })
    : null;
}

/** A failed query's message quotes its values, children's names among them: log the kind and the place alone. */
export function withoutValues(error: Error): object {
  const cause: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim();
  return { type: cause.constructor.name, code: cause.code, frames };
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal || refusal.code === "database_unavailable")
    request.log.error({ fault: withoutValues(error), route: request.routeOptions.url }, "request failed");
  const { status, code, details } = refusal ?? new ApiError(500, "server_error");
  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  reply
    .code(status)
    .header("cache-control", "no-store")
    .send({ error: code, ...details });
}

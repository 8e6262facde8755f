import type { FastifyReply } from "fastify";
import { createHash } from "node:crypto";

/** Sends JSON tagged with its hash, or 304 to a caller that already holds it. */
export function sendIfChanged(reply: FastifyReply, body: object): FastifyReply {
  const json = JSON.stringify(body);
  const tag = `"${createHash("sha256").update(json).digest("base64url").slice(0, 22)}"`;
  // Weak, because the same figures go out both plain and compressed.
  reply.header("etag", `W/${tag}`);
  return reply.request.headers["if-none-match"]?.includes(tag)
    ? reply.code(304).send()
    : reply.type("application/json").send(json);
}

import { createHash, randomBytes } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashOf(secret: string | Uint8Array): string {
  return createHash("sha256").update(secret).digest("base64url");
}

import { codeAnswerSchema, codeRequestSchema, fields, LANGUAGES } from "@field/core";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { users } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import type { Api } from "../http/api";
import { redeemCode, sendSignInCode } from "./codes";
import { endSession, refreshSession, startSession } from "./sessions";

const refreshBody = z.object({ refreshToken: z.string().max(200) });

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    "/auth/code",
    {
      schema: { summary: "Send a one-time code to an invited email", security: [], body: codeRequestSchema },
    },
    async ({ body }, reply) => {
      await sendSignInCode(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    "/auth/verify",
    { schema: { summary: "Exchange a code for a session", security: [], body: codeAnswerSchema } },
    async ({ body, ip }) => startSession(context, await redeemCode(context, body, ip)),
  );

  api.post(
    "/auth/refresh",
    { schema: { summary: "Get a new token", security: [], body: refreshBody } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    "/auth/sign-out",
    { schema: { summary: "End a session", security: [], body: refreshBody } },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  );
}

export function ownAccountRoutes(api: Api, context: Context): void {
  api.patch(
    "/me",
    { schema: { summary: "Set your language", body: z.object({ language: fields.oneOf(LANGUAGES) }) } },
    ({ user, body: { language } }) =>
      writeTransaction(context.db, context.now(), async (tx, stamp) => {
        await tx.update(users).set({ language, stamp }).where(eq(users.id, user.id));
        return { ...user, language };
      }),
  );
}

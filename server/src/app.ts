import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { MINUTE_MS } from "@field/core";
import { sql } from "drizzle-orm";
import Fastify, { LogController, type FastifyServerOptions } from "fastify";
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { signInRoutes } from "./auth/routes";
import { identifyCaller, requireSignIn } from "./auth/sessions";
import type { Context } from "./context";
import { quickLane } from "./db/transactions";
import { ApiError, type Api } from "./http/api";
import { replyWithError } from "./http/errors";
import { acceptPlainJson } from "./http/json-body";
import { SIGNED_IN_ROUTES } from "./routes";

export interface AppOptions {
  /** Logging, TLS and proxy settings, passed to Fastify. */
  server?: FastifyServerOptions;
  /** For each user, and for each address without a live token, where a training room shares one. */
  requestsPerMinute?: number;
}

const QUIET = { "x-ratelimit-limit": false, "x-ratelimit-remaining": false, "x-ratelimit-reset": false };

/** The whole API, not yet listening. */
export async function buildApp(
  context: Context,
  { server, requestsPerMinute = 1200 }: AppOptions = {},
): Promise<Api> {
  const app = Fastify({
    bodyLimit: 256 * 1024,
    // Fastify's own lines hold the URL, and a search puts a child's name there.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: replyWithError,
    // Long enough for the largest push on a 2G link.
    requestTimeout: 5 * MINUTE_MS,
    // Fastify's own refusal has no Retry-After, and the database stays open until the last reply.
    return503OnClosing: false,
    ...server,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  acceptPlainJson(app);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, "not_found");
  });

  await app.register(compress, {
    encodings: ["gzip"],
    requestEncodings: ["gzip", "identity"],
    threshold: 300,
    // Up to here, setting up a stream costs about as much as the compressing.
    syncThreshold: 128 * 1024,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Field Staff API", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
  });

  await app.register(async (api: Api) => {
    await api.register(rateLimit, {
      global: false,
      max: requestsPerMinute,
      timeWindow: MINUTE_MS,
      keyGenerator: (request) => request.user?.id ?? request.ip,
      addHeadersOnExceeding: QUIET,
      errorResponseBuilder: () => new ApiError(429, "too_many_requests"),
    });
    api.addHook("onRequest", async (_request, reply) => {
      // Android would keep children's data in its HTTP cache past sign-out.
      reply.header("cache-control", "no-store");
    });
    api.addHook("preParsing", api.rateLimit());
    api.addHook("preValidation", async (request) => {
      // A blank parameter, as in `?since=`, counts as left out.
      request.query = Object.fromEntries(
        Object.entries(request.query as object).filter(([, value]) => value),
      );
    });
    api.addHook("onResponse", async ({ log, method, routeOptions, user }, { statusCode, elapsedTime }) => {
      log.info({
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
        userId: user?.id,
      });
    });

    api.get(
      "/health",
      { logLevel: "warn", schema: { summary: "200 while the database answers", security: [] } },
      async () => {
        await quickLane(context.db).execute(sql`select 1`);
        return { status: "ok" };
      },
    );
    api.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
    signInRoutes(api, context);

    await api.register(async (signedIn: Api) => {
      signedIn.addHook("onRequest", identifyCaller(context));
      // A count of its own, so that stale tokens at an address do not use up its sign-ins.
      signedIn.addHook("onRequest", api.rateLimit({}));
      signedIn.addHook("onRequest", requireSignIn);
      for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(signedIn, context);
    });
  });
  return app;
}

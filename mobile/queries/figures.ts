import { toInstant, type Instant } from "@field/core";
import type { QueryParams } from "@field/sync";
import { hashKey, useQuery, type QueryFunction, type QueryKey } from "@tanstack/react-query";
import { useServices, type Services } from "@/contexts/services";
import type { Figures } from "@/utils/figureCache";
import { FIGURES } from "./freshness";

/**
 * The only replies that are saved between launches: none of them names a child. Raise a reply's number when the app
 * comes to need a new field of it, so that copies saved before are not read.
 */
const SAVED_FORMATS: Partial<Record<string, number>> = {
  "/engagement": 2,
  "/dashboards": 2,
  "/reports/children": 1,
  "/sync/staff": 1,
};

function figuresQuery<Data>(
  { engine, figures }: Services,
  path: string,
  params: QueryParams,
  savedAs: object,
): { queryKey: QueryKey; queryFn: QueryFunction<Figures<Data>> } {
  const queryKey = [FIGURES, path, params];
  const format = SAVED_FORMATS[path];
  const name = format && hashKey([path, format, savedAs]);
  return {
    queryKey,
    async queryFn({ client, signal }) {
      let known = client.getQueryData<Figures<Data>>(queryKey) ?? null;
      if (!known && name) {
        known = await figures.read<Data>(name);
        // Paint the cached figures while the request is out.
        if (known && !signal.aborted) client.setQueryData(queryKey, known);
      }
      const reply = (await engine.api.getIfChanged<Data>(path, params, known?.etag ?? null)) ?? known;
      if (!reply) throw new Error(`${path} answered "not modified" to a first request`);
      const fresh = { data: reply.data, etag: reply.etag, updatedAt: toInstant(engine.now()) };
      if (name) void figures.write(name, fresh);
      return fresh;
    },
  };
}

export interface ServerFigures<Data> {
  data: Data | undefined;
  error: unknown;
  updatedAt: Instant | undefined;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * A GET of figures that the server computes: the cached copy first, then a refresh, and again after each sync.
 * A failed refresh sets `error` and keeps `data`. `savedAs` lets questions that move with the calendar share one
 * saved copy, so the reply must then say which it answers.
 */
export function useServerFigures<Data>(
  path: string,
  params: QueryParams = {},
  { enabled = true, savedAs = params }: { enabled?: boolean; savedAs?: object } = {},
): ServerFigures<Data> {
  const { data, error, isFetching, refetch } = useQuery({
    ...figuresQuery<Data>(useServices(), path, params, savedAs),
    enabled,
  });
  return { data: data?.data, updatedAt: data?.updatedAt, error, isFetching, refetch: () => refetch() };
}

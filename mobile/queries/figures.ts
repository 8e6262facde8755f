import { toInstant, type Instant } from "@field/core";
import type { QueryParams } from "@field/sync";
import { hashKey, useQuery, type QueryFunction, type QueryKey } from "@tanstack/react-query";
import type { Loadable } from "@/components/ui";
import type { Services } from "@/contexts/openServices";
import { useServices } from "@/contexts/services";
import type { Figures } from "./figureCache";
import { FIGURES } from "./freshness";

function figuresQuery<Data>(
  { engine, figures }: Services,
  path: string,
  params: QueryParams,
  persist: boolean,
): { queryKey: QueryKey; queryFn: QueryFunction<Figures<Data>> } {
  const queryKey = [FIGURES, path, params];
  const name = hashKey(queryKey);
  return {
    queryKey,
    async queryFn({ client, signal }) {
      let held = client.getQueryData<Figures<Data>>(queryKey) ?? null;
      if (!held && persist) {
        held = await figures.read<Data>(name);
        // Paint the cached figures while the request is out.
        if (held && !signal.aborted) client.setQueryData(queryKey, held);
      }
      const reply = (await engine.api.getIfChanged<Data>(path, params, held?.etag ?? null)) ?? held;
      if (!reply) throw new Error(`${path} answered "not modified" to a first request`);
      const fresh = { data: reply.data, etag: reply.etag, updatedAt: toInstant(engine.now()) };
      if (persist) void figures.write(name, fresh);
      return fresh;
    },
  };
}

export interface ServerFigures<Data> extends Loadable<Data> {
  updatedAt: Instant | undefined;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * A GET of figures that the server computes: the cached copy first, then a refresh, and again after each sync.
 * A failed refresh sets `error` and keeps `data`. Pass `persist: false` for a reply that names people.
 */
export function useServerFigures<Data>(
  path: string,
  params: QueryParams = {},
  { enabled = true, persist = true } = {},
): ServerFigures<Data> {
  const { data, error, isFetching, refetch } = useQuery({
    ...figuresQuery<Data>(useServices(), path, params, persist),
    enabled,
  });
  return { data: data?.data, updatedAt: data?.updatedAt, error, isFetching, refetch: () => refetch() };
}

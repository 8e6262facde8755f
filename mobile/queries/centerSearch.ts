import { foldName, type Student } from "@field/core";
import { useQuery } from "@tanstack/react-query";
import { useEngine } from "@/contexts/services";
import { SLICE } from "./freshness";
import { SERVER_SEARCH_FROM, useAfterPause } from "./studentSearch";

/** Finds on the server the children of the user's centers, whose other batches a tutor's phone does not hold. */
export function useCenterSearch(text: string): { students: Student[]; searching: boolean; failed: boolean } {
  const engine = useEngine();
  const q = text.trim();
  const wanted = foldName(q).length >= SERVER_SEARCH_FROM;
  const stillTyping = useAfterPause(q) !== q;
  const { data, error } = useQuery({
    queryKey: [SLICE, "centerSearch", q],
    queryFn: async () => (await engine.slice({ q, tables: ["students"] })).read("students"),
    enabled: wanted && !stillTyping,
  });
  return { students: data ?? [], searching: wanted && !data && !error, failed: Boolean(error) };
}

import { sameValue } from "@field/core";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { createContext, use, useEffect, useState, type Dispatch, type SetStateAction } from "react";
import type { Drafts } from "@/stores/drafts";

export const DraftsContext = createContext<Drafts | null>(null);

/** What this screen held under `part` when the app last stopped. */
export function useRestored<Value>(part: string): Value | undefined {
  const drafts = use(DraftsContext);
  const route = use(NavigationRouteContext);
  return useState(() => route && (drafts?.read(route, part) as Value | undefined))[0];
}

/** Keeps `value` as JSON until the screen closes. While any part is defined, the next launch reopens the screen. */
export function useKept(part: string, value: unknown): void {
  const drafts = use(DraftsContext);
  const route = use(NavigationRouteContext);
  const navigation = use(NavigationContext);
  const json = JSON.stringify(value) as string | undefined;
  useEffect(() => {
    const depth = navigation?.getState().routes.findIndex(({ key }) => key === route?.key) ?? -1;
    // A screen that is sliding away has left the stack, and must not come back.
    if (route && depth >= 0) drafts?.keep({ route, part, depth, value: json && JSON.parse(json) });
  }, [drafts, navigation, route, part, json]);
}

/** `useState` for unsaved work: unless it is `empty`, it is there again after a kill or an ended session. */
export function useDraft<Value>(part: string, empty: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(useRestored<Value>(part) ?? empty);
  useKept(part, sameValue(value, empty) ? undefined : value);
  return [value, setValue];
}

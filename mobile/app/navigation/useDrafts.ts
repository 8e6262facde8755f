import { useEffect, useState } from "react";
import type { Services } from "@/contexts/services";
import { Drafts } from "@/stores/drafts";

/** The signed-in user's drafts, or null while they are being read. */
export function useDrafts({ serverUrl, engine }: Services): Drafts | null {
  const [drafts, setDrafts] = useState<Drafts | null>(null);
  useEffect(() => void Drafts.open({ serverUrl, user: engine.user }).then(setDrafts), [serverUrl, engine]);
  useEffect(() => {
    const dropErased = (): void => void drafts?.dropErased(engine);
    const subscriptions = [
      engine.on("forget", dropErased),
      engine.on("changed", (tables) => tables.includes("students") && dropErased()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [drafts, engine]);
  return drafts;
}

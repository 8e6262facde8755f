import type { ReactElement } from "react";
import { Notice } from "@/components/ui";
import { useSyncStatus } from "@/contexts/services";

/** Marks the few screens whose changes cannot wait in the Outbox. */
export function NeedsConnection({ message }: { message: string }): ReactElement {
  const { phase, failure } = useSyncStatus();
  const offline = phase === "offline" || failure === "offline";
  return <Notice icon="wifi" tone={offline ? "watch" : "muted"} message={message} />;
}

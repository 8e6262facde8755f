import { RequestError, type SyncEngine } from "@field/sync";
import { toast } from "@/stores/toast";
import { useEngine } from "@/contexts/services";

/** Runs a change that only the server can make, and says `done` once this phone has tried to fetch its result. */
export function useAdminCall(): (
  call: (engine: SyncEngine) => Promise<unknown>,
  done: string,
) => Promise<void> {
  const engine = useEngine();
  return async (call, done) => {
    // The call may name a school or a request that is still in the Outbox.
    if (engine.status.pending > 0) await engine.sync();
    try {
      await call(engine);
    } catch (error) {
      // Another admin may have acted first. With no connection, a sync would only delay the message.
      if (error instanceof RequestError && error.failure === "refused") await engine.sync();
      throw error;
    }
    await engine.sync();
    toast(done);
  };
}

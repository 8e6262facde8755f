import { useRef, useState } from "react";
import { errorText } from "@/locales/errors";

interface Attempt {
  /** Runs one step at a time, whether a button or the keyboard started it. */
  run(step: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last step failed, in words. */
  error: string | undefined;
}

export function useAttempt(): Attempt {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });
  function run(step: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    step()
      .then(
        () => setState({ busy: false }),
        (failure: unknown) => setState({ busy: false, failure }),
      )
      .finally(() => (running.current = false));
  }
  return { run, busy: state.busy, error: state.failure ? errorText(state.failure) : undefined };
}

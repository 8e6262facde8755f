import { RequestError } from "@field/sync";
import { useRef, useState } from "react";
import { errorText } from "@/locales/errors";
import { i18n } from "@/locales/i18n";

interface Attempt {
  /** Runs one step at a time, whether a button or the keyboard started it. */
  run(step: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last step failed, in words. */
  error: string | undefined;
}

/** Someone who is turned away is told for how long. */
function failureText(failure: unknown): string {
  if (!(failure instanceof RequestError && failure.failure === "busy" && failure.retryAfterMs > 0))
    return errorText(failure);
  // The engine caps `retryAfterMs` at an hour, and wrong codes can cost a day.
  const seconds = Number(failure.reply?.retryAfterSeconds ?? failure.retryAfterMs / 1000);
  const minutes = Math.ceil(seconds / 60);
  const wait =
    minutes < 60
      ? i18n.t("auth.minutes", { count: minutes })
      : i18n.t("auth.hours", { count: Math.ceil(minutes / 60) });
  return i18n.t(failure.code === "too_many_tries" ? "auth.tooManyWrongCodes" : "auth.tooManyTries", { wait });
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
  return { run, busy: state.busy, error: state.failure ? failureText(state.failure) : undefined };
}

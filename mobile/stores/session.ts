import { create } from "zustand";
import type { Services, SignOutReason } from "@/contexts/services";
import { bestEffort } from "@/utils/storage";
import { forgetProfile, forgetTokens, keepSignOutReason } from "./cachedSession";
import { useLanguage } from "./language";

type State =
  | { phase: "opening" }
  | { phase: "failed"; error: unknown }
  | { phase: "signedOut"; reason: SignOutReason }
  | { phase: "signedIn"; services: Services };

export const useSession = create<State>(() => ({ phase: "opening" }));

export const setSession = (state: State): void => useSession.setState(state, true);

/** Wipes what was downloaded. Unsent work stays, for this user's next sign-in to this server. */
export async function signOut(reason: SignOutReason = "chosen"): Promise<void> {
  const state = useSession.getState();
  if (state.phase !== "signedIn") return;
  setSession({ phase: "opening" });
  useLanguage.setState({ unsent: false });
  try {
    if (reason !== "chosen") await bestEffort(keepSignOutReason(reason));
    // The tokens go at once and the profile last: killed in between, the app starts signed out and wipes then.
    await Promise.all([forgetTokens(), state.services.signOut(reason)]).finally(forgetProfile);
    setSession({ phase: "signedOut", reason });
  } catch (error) {
    setSession({ phase: "failed", error });
  }
}

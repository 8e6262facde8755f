import type { Session } from "@field/sync";
import { create } from "zustand";
import { useQuestion } from "@/components/modals/confirm";
import { finishSignOut, openServices, type Services } from "@/contexts/openServices";
import { bestEffort } from "@/utils/storage";
import {
  forgetProfile,
  forgetTokens,
  keepProfile,
  keepTokens,
  readProfile,
  readTokens,
} from "./cachedSession";
import { restoreEngagementFilter } from "./engagementFilter";
import { adoptLanguage, restoreLanguage, useLanguage } from "./language";
import { restoreServer } from "./server";

type State =
  | { phase: "opening" }
  | { phase: "failed"; error: unknown }
  | { phase: "signedOut"; byServer: boolean }
  | { phase: "signedIn"; services: Services };

export const useSession = create<State>(() => ({ phase: "opening" }));

const become = (state: State): void => useSession.setState(state, true);

async function open(session: Session): Promise<void> {
  const services = await openServices(session, () => void signOut({ byServer: true }));
  become({ phase: "signedIn", services });
}

/** At launch. A cached session opens with no connection. */
export async function restoreSession(): Promise<void> {
  become({ phase: "opening" });
  try {
    await Promise.all([restoreLanguage(), restoreServer(), restoreEngagementFilter()]);
    const profile = await readProfile();
    const tokens = profile && (await readTokens());
    if (tokens) return await open({ ...profile, ...tokens });
    if (profile) await bestEffort(finishSignOut(profile)).then(forgetProfile);
    become({ phase: "signedOut", byServer: false });
  } catch (error) {
    become({ phase: "failed", error });
  }
}

/** The way out when a user's store will not open, so that the phone can still serve someone else. */
export const abandonSession = (): Promise<void> => forgetTokens().then(restoreSession);

export async function startSession(session: Session): Promise<void> {
  // In this order, a kill at any step cannot leave one user's profile beside another's tokens.
  await forgetProfile();
  await keepTokens(session);
  await keepProfile(session);
  adoptLanguage(session.user.language);
  await open(session).catch((error: unknown) => become({ phase: "failed", error }));
}

/** Wipes what was downloaded. Unsent work stays, for this user's next sign-in to this server. */
export async function signOut({ byServer = false } = {}): Promise<void> {
  const state = useSession.getState();
  if (state.phase !== "signedIn") return;
  become({ phase: "opening" });
  useLanguage.setState({ unsent: false });
  // An open question may name a child.
  useQuestion.getState().current?.answer(false);
  try {
    // The tokens go at once and the profile last: killed in between, the app starts signed out and wipes then.
    await Promise.all([forgetTokens(), state.services.close({ wipe: true })]).finally(forgetProfile);
    become({ phase: "signedOut", byServer });
  } catch (error) {
    become({ phase: "failed", error });
  }
}

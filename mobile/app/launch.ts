// The two ways into the app: a cached session, and a sign-in.
import type { Session } from "@field/sync";
import {
  forgetProfile,
  forgetSignOutReason,
  forgetTokens,
  keepProfile,
  keepTokens,
  readProfile,
  readSignOutReason,
  readTokens,
} from "@/stores/cachedSession";
import { forgetCodeSent, restoreCodeSent } from "@/stores/codeSent";
import { restoreEngagementFilter } from "@/stores/engagementFilter";
import { adoptLanguage, restoreLanguage } from "@/stores/language";
import { restoreServer } from "@/stores/server";
import { setSession } from "@/stores/session";
import { bestEffort } from "@/utils/storage";
import { finishSignOut, openServices } from "./openServices";

async function open(session: Session): Promise<void> {
  setSession({ phase: "signedIn", services: await openServices(session) });
}

/** At launch. A cached session opens with no connection. */
export async function restoreSession(): Promise<void> {
  setSession({ phase: "opening" });
  try {
    await Promise.all([restoreLanguage(), restoreServer(), restoreCodeSent(), restoreEngagementFilter()]);
    const profile = await readProfile();
    const tokens = profile && (await readTokens());
    if (tokens) return await open({ ...profile, ...tokens });
    const reason = await readSignOutReason();
    if (profile) await bestEffort(finishSignOut(profile, reason)).then(forgetProfile);
    setSession({ phase: "signedOut", reason });
  } catch (error) {
    setSession({ phase: "failed", error });
  }
}

/** The way out when a user's store will not open, so that the phone can still serve someone else. */
export const abandonSession = (): Promise<void> => forgetTokens().then(restoreSession);

export async function startSession(session: Session): Promise<void> {
  // In this order, a kill at any step cannot leave one user's profile beside another's tokens.
  await Promise.all([forgetProfile(), forgetSignOutReason()]);
  await keepTokens(session);
  await keepProfile(session);
  adoptLanguage(session.user.language);
  setSession({ phase: "opening" });
  forgetCodeSent();
  await open(session).catch((error: unknown) => setSession({ phase: "failed", error }));
}

// The app's wiring: one user's engine and caches, tied to the device and the stores.
import { openEngine, type Session, type SyncEngine } from "@field/sync";
import { QueryClient } from "@tanstack/react-query";
import { useQuestion } from "@/stores/confirm";
import { toast } from "@/stores/toast";
import type { Services, SignOutReason } from "@/contexts/services";
import { onSynced, useSyncBadge } from "@/contexts/syncBadge";
import { i18n } from "@/locales/i18n";
import { keepQueriesFresh } from "@/queries/freshness";
import { keepProfile, keepTokens, type Profile } from "@/stores/cachedSession";
import { wipeDrafts } from "@/stores/drafts";
import { forgetEngagementFilter } from "@/stores/engagementFilter";
import { sendLanguage, useLanguage } from "@/stores/language";
import { useLiteracyFilter } from "@/stores/literacyFilter";
import { signOut } from "@/stores/session";
import { deleteCameraFiles } from "@/utils/cameraFiles";
import { onConnectionChange } from "@/utils/connection";
import { FigureCache } from "@/utils/figureCache";
import { onBackground, onForeground } from "@/utils/foreground";
import { notifier } from "@/utils/notifier";
import { ports } from "@/utils/ports";
import { clearSharedFiles } from "@/utils/shareFile";
import { bestEffort } from "@/utils/storage";

type Account = Pick<Services, "serverUrl" | "engine" | "figures">;

const figuresOf = ({ serverUrl, user }: Profile): FigureCache => new FigureCache(`${serverUrl} ${user.id}`);

/** The file system throws at once, and a file that will not go must not stop the rest. */
const deleteFiles = (remove: () => void): Promise<unknown> => bestEffort(Promise.resolve().then(remove));

async function wipe({ serverUrl, engine, figures }: Account, reason: SignOutReason): Promise<void> {
  forgetEngagementFilter();
  await Promise.all([
    engine.signOut(),
    figures.close(),
    // Whoever's session merely ended will be back for their half-done forms.
    reason !== "ended" && wipeDrafts({ serverUrl, user: engine.user }),
    deleteFiles(deleteCameraFiles),
    deleteFiles(clearSharedFiles),
  ]);
}

/** Wipes what a sign-out left behind when the app was killed during it. */
export async function finishSignOut(profile: Profile, reason: SignOutReason): Promise<void> {
  const engine = await openEngine(ports, { ...profile, token: "", refreshToken: "" });
  await wipe({ serverUrl: profile.serverUrl, engine, figures: figuresOf(profile) }, reason);
}

/** Returns the functions that unsubscribe. */
function syncWhenUseful(engine: SyncEngine): (() => void)[] {
  const sync = (): void => void engine.sync();
  void notifier.register();
  return [
    onConnectionChange(({ online, improved }) => {
      engine.setOnline(online);
      if (improved) sync();
    }),
    onForeground(sync),
    // Android stops timers behind another app, and with them the one that follows a save.
    onBackground(() => engine.status.pending > 0 && sync()),
    notifier.onMessage(sync),
  ];
}

export async function openServices(session: Session): Promise<Services> {
  const { serverUrl } = session;
  const engine = await openEngine(ports, session);
  const figures = figuresOf(session);
  const queryClient = new QueryClient({
    // Reads must run with no connection, and the engine decides when to try again.
    defaultOptions: { queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false } },
  });
  const tellLanguage = (): void => void bestEffort(sendLanguage(engine.api));

  useSyncBadge.setState({ status: engine.status });
  const subscriptions = [
    engine.on("status", (status) => useSyncBadge.setState({ status })),
    engine.on("user", (profile) => void bestEffort(keepProfile({ serverUrl, ...profile }))),
    engine.on("tokens", (tokens) => void bestEffort(keepTokens(tokens))),
    engine.on("discarded", ({ refused }) =>
      toast(i18n.t(refused > 0 ? "settings.sync.refused" : "settings.sync.conflicts"), "low"),
    ),
    engine.on("signedOut", ({ reason }) => void signOut(reason)),
    engine.on("forget", () => void deleteFiles(clearSharedFiles)),
    ...keepQueriesFresh(engine, queryClient, figures),
    onSynced(tellLanguage),
    useLanguage.subscribe(tellLanguage),
    ...syncWhenUseful(engine),
  ];
  void engine.sync();

  function detach(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    // An open question may name a child.
    useQuestion.getState().current?.answer(false);
    useSyncBadge.setState({ status: null });
    useLiteracyFilter.setState({}, true);
    queryClient.clear();
  }

  return {
    serverUrl,
    engine,
    queryClient,
    figures,
    close() {
      detach();
      return engine.close();
    },
    signOut(reason) {
      detach();
      return wipe({ serverUrl, engine, figures }, reason);
    },
  };
}

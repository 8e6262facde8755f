import { openEngine, type Session, type SyncEngine } from "@field/sync";
import { QueryClient } from "@tanstack/react-query";
import { toast } from "@/components/modals/toast";
import { i18n } from "@/locales/i18n";
import { FigureCache } from "@/queries/figureCache";
import { keepQueriesFresh } from "@/queries/freshness";
import { keepProfile, keepTokens, type Profile } from "@/stores/cachedSession";
import { forgetEngagementFilter } from "@/stores/engagementFilter";
import { sendLanguage, useLanguage } from "@/stores/language";
import { useLiteracyFilter } from "@/stores/literacyFilter";
import { wipeStudentDraft } from "@/stores/studentDraft";
import { onSynced, useSyncBadge } from "@/stores/syncBadge";
import { onConnectionChange } from "@/utils/connection";
import { onForeground } from "@/utils/foreground";
import { notifier } from "@/utils/notifier";
import { ports } from "@/utils/ports";
import { bestEffort } from "@/utils/storage";

/** All that belongs to one user on one server. Nothing in it outlives their sign-out. */
export interface Services {
  serverUrl: string;
  engine: SyncEngine;
  queryClient: QueryClient;
  figures: FigureCache;
  /** Stops. With `wipe`, it also removes all but unsent work. */
  close(options?: { wipe: boolean }): Promise<void>;
}

const figuresOf = ({ serverUrl, user }: Profile): FigureCache => new FigureCache(`${serverUrl} ${user.id}`);

function wipeAll(engine: SyncEngine, figures: FigureCache): Promise<unknown> {
  forgetEngagementFilter();
  return Promise.all([engine.signOut(), figures.close(), wipeStudentDraft()]);
}

/** Wipes what a sign-out left behind when the app was killed during it. */
export async function finishSignOut(profile: Profile): Promise<void> {
  await wipeAll(await openEngine(ports, { ...profile, token: "", refreshToken: "" }), figuresOf(profile));
}

export async function openServices(session: Session, onSignedOut: () => void): Promise<Services> {
  const { serverUrl } = session;
  const engine = await openEngine(ports, session);
  const figures = figuresOf(session);
  const queryClient = new QueryClient({
    // Reads must run with no connection, and the engine decides when to try again.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  });
  const sync = (): void => void engine.sync();
  const tellLanguage = (): void => void bestEffort(sendLanguage(engine.api));

  useSyncBadge.setState({ status: engine.status });
  const subscriptions = [
    engine.on("status", (status) => useSyncBadge.setState({ status })),
    engine.on("user", (profile) => void bestEffort(keepProfile({ serverUrl, ...profile }))),
    engine.on("tokens", (tokens) => void bestEffort(keepTokens(tokens))),
    engine.on("discarded", ({ refused }) =>
      toast(i18n.t(refused > 0 ? "settings.sync.refused" : "settings.sync.conflicts"), "low"),
    ),
    engine.on("signedOut", onSignedOut),
    ...keepQueriesFresh(engine, queryClient, figures),
    onSynced(tellLanguage),
    useLanguage.subscribe(tellLanguage),
    onConnectionChange((online) => engine.setOnline(online)),
    onForeground(sync),
    notifier.onMessage(sync),
  ];
  void notifier.register();
  sync();

  async function close({ wipe = false } = {}): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    useSyncBadge.setState({ status: null });
    useLiteracyFilter.setState({}, true);
    queryClient.clear();
    await (wipe ? wipeAll(engine, figures) : engine.close());
  }

  return { serverUrl, engine, queryClient, figures, close };
}

import type { Language } from "@field/core";
import type { Api } from "@field/sync";
import { create } from "zustand";
import { i18n } from "@/locales/i18n";
import { declareLanguage } from "@/utils/pageLanguage";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "language";

interface Choice {
  language: Language;
  /** Chosen on this phone, and the server has not been told yet. */
  unsent: boolean;
}

export const useLanguage = create<Choice>(() => ({ language: "en", unsent: false }));

useLanguage.subscribe((choice) => {
  if (i18n.language !== choice.language) void i18n.changeLanguage(choice.language);
  declareLanguage(choice.language);
  void bestEffort(writeJson(KEY, choice));
});

export async function restoreLanguage(): Promise<void> {
  const stored = await readJson<Choice>(KEY);
  if (stored) useLanguage.setState(stored);
}

export function chooseLanguage(language: Language): void {
  useLanguage.setState({ language, unsent: true });
}

/** At sign-in the account's language applies, unless one was just chosen on the sign-in screen. */
export function adoptLanguage(language: Language): void {
  if (!useLanguage.getState().unsent) useLanguage.setState({ language });
}

/** The server writes its mail in this language. After a failure, the next sync tries again. */
export async function sendLanguage(api: Api): Promise<void> {
  const { language, unsent } = useLanguage.getState();
  if (!unsent) return;
  await api.patch("/me", { language });
  if (useLanguage.getState().language === language) useLanguage.setState({ unsent: false });
}

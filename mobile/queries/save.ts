import type { RowChange, Saved } from "@field/sync";
import { useTranslation } from "react-i18next";
import { toast } from "@/stores/toast";
import { useEngine } from "@/contexts/services";

type Save = <const Changes extends readonly RowChange[]>(
  changes: Changes,
  message?: string,
) => Promise<Saved<Changes>>;

/** Saves one user action, and only then says so. A failure is thrown: FormScreen and Button show it. */
export function useSave(): Save {
  const { t } = useTranslation();
  const engine = useEngine();
  return async (changes, message = t("common.saved")) => {
    const saved = await engine.save(changes);
    toast(message);
    return saved;
  };
}

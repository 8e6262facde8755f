import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "@/stores/confirm";
import { i18n } from "@/locales/i18n";

/** Whether unsaved work may be lost. */
export const confirmLeaving = (): Promise<boolean> =>
  confirm({
    title: i18n.t("common.leaveTitle"),
    message: i18n.t("common.leaveMessage"),
    confirmLabel: i18n.t("common.leave"),
    cancelLabel: i18n.t("common.keepEditing"),
    destructive: true,
  });

/**
 * Asks before a screen with unsaved work is left. Returns a wrapper for the save:
 * navigation from inside it passes without the question.
 */
export function useLeaveGuard(unsaved: boolean): <Result>(save: () => Promise<Result>) => Promise<Result> {
  const navigation = useNavigation();
  const saving = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (saving.current) return navigation.dispatch(data.action);
    void confirmLeaving().then((leave) => leave && navigation.dispatch(data.action));
  });
  return async (save) => {
    saving.current = true;
    try {
      return await save();
    } finally {
      saving.current = false;
    }
  };
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/modals/confirm";

/**
 * Asks before a screen with unsaved work is left. Returns a wrapper for the save:
 * navigation from inside it passes without the question.
 */
export function useLeaveGuard(unsaved: boolean): <Result>(save: () => Promise<Result>) => Promise<Result> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (saving.current) return navigation.dispatch(data.action);
    void confirm({
      title: t("common.leaveTitle"),
      message: t("common.leaveMessage"),
      confirmLabel: t("common.leave"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
    }).then((leave) => leave && navigation.dispatch(data.action));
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

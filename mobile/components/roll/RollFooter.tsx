import { MARK_STATUSES } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Notice, Text } from "@/components/ui";
import { errorText } from "@/locales/errors";
import { MARK_TONES } from "./RollLine";
import type { Roll } from "./useRoll";

/** The running count, and Save. */
export function RollFooter({ roll }: { roll: Roll }): ReactElement {
  const { t } = useTranslation();
  const { tally, lines, hasUnsaved, locked } = roll;
  const [failure, setFailure] = useState<unknown>(null);
  const saved = !hasUnsaved && tally.unmarked < lines.length;
  const save = (): Promise<void> => roll.save().then(() => setFailure(null), setFailure);
  return (
    <>
      {failure !== null && hasUnsaved && (
        <Notice tone="low" message={t("common.notSaved", { cause: errorText(failure) })} />
      )}
      <View aria-live="polite" className="flex-row flex-wrap justify-center gap-x-3">
        {[...MARK_STATUSES, "unmarked" as const]
          .filter((kind) => tally[kind] > 0)
          .map((kind) => (
            <Text
              key={kind}
              variant="label"
              weight="semibold"
              tone={kind === "unmarked" ? "muted" : MARK_TONES[kind]}
            >
              {t(`roll.tally.${kind}`, { count: tally[kind] })}
            </Text>
          ))}
      </View>
      {!locked && (
        <Button
          variant={hasUnsaved ? "primary" : "secondary"}
          icon={saved ? "checkmark-circle" : undefined}
          label={t(saved ? "roll.saved" : "common.save")}
          disabled={!hasUnsaved}
          onPress={save}
        />
      )}
    </>
  );
}

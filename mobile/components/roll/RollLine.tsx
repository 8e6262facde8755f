import { MARK_STATUSES, type MarkStatus, type RosterLine } from "@field/core";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToggleLine } from "./ToggleLine";
import type { Roll } from "./useRoll";

export const MARK_TONES = { present: "good", absent: "low", excused: "watch" } as const;

/** Memoised, so that a tap draws one line again and not the whole roll. Without `onMark` it is read-only. */
export const RollLine = memo(function RollLine(props: RosterLine & { onMark?: Roll["mark"] }): ReactElement {
  const { student, status, hasNamesake, onMark } = props;
  const { t } = useTranslation();
  return (
    <ToggleLine<MarkStatus>
      {...{ student, hasNamesake }}
      options={MARK_STATUSES.map((value) => ({
        value,
        label: t(`common.marks.${value}`),
        tone: MARK_TONES[value],
      }))}
      value={status}
      onChange={onMark && ((next) => onMark(student.id, next))}
    />
  );
});

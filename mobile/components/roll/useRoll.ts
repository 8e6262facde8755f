import {
  markDateFault,
  mayWrite,
  tallyOf,
  unsavedChoices,
  withChoices,
  type Choices,
  type Day,
  type MarkStatus,
  type Reason,
  type RosterLine,
  type Tally,
} from "@field/core";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import type { GroupOrBatch } from "@/app/navigation/params";
import { confirm } from "@/components/modals/confirm";
import { confirmLeaving, useLeaveGuard } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRoster, type RosterQuery } from "@/queries/roster";
import { useSave } from "@/queries/save";

const NO_CHOICES: Choices = new Map();

export interface Roll {
  date: Day;
  today: Day;
  /** As saved. */
  roster: RosterQuery;
  /** As shown: with the unsaved choices. */
  lines: RosterLine[];
  tally: Tally;
  hasUnsaved: boolean;
  /** Why this user cannot mark this date. */
  locked: Reason | null;
  goTo(date: Day): Promise<void>;
  mark(studentId: string, status: MarkStatus): void;
  allPresent(): Promise<void>;
  noClass(): Promise<void>;
  save(): Promise<void>;
}

/** One day's roll as it is being marked. Choices lie over the saved marks, so a pull shows through the rest. */
export function useRoll(place: GroupOrBatch, firstDate: Day | undefined): Roll {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const today = useToday();
  const saveChanges = useSave();
  // The date follows today, as when a wrong clock is corrected, until one is picked or a mark is set.
  const [picked, setPicked] = useState(firstDate);
  const date = picked ?? today;
  const roster = useRoster(place, date);
  const [choices, setChoices] = useState(NO_CHOICES);
  const unsaved = roster.data ? unsavedChoices(roster.data, choices) : choices;
  // Once saved, a choice is forgotten: it must not hide a later correction.
  if (unsaved.size < choices.size) setChoices(unsaved);
  const hasUnsaved = unsaved.size > 0;
  useLeaveGuard(hasUnsaved);
  const lines = withChoices(roster.data ?? [], unsaved);
  const tally = tallyOf(lines);

  const markAll = useCallback(
    (studentIds: string[], status: MarkStatus) => {
      setPicked(date);
      setChoices((before) => new Map([...before, ...studentIds.map((id) => [id, status] as const)]));
    },
    [date],
  );
  const mark = useCallback(
    (studentId: string, status: MarkStatus) => markAll([studentId], status),
    [markAll],
  );

  async function fill(targets: RosterLine[], status: "present" | "excused"): Promise<void> {
    const count = targets.filter((line) => line.status && line.status !== status).length;
    const question = {
      title: t(`roll.replace.${status}`),
      message: t("roll.replace.message", { count }),
      confirmLabel: t("roll.replace.confirm"),
    };
    if (count > 0 && !(await confirm(question))) return;
    markAll(
      targets.map(({ student }) => student.id),
      status,
    );
  }

  const saveAnyway = (warning: "future" | "notLoaded"): Promise<boolean> =>
    confirm({
      title: t(`roll.${warning}.title`),
      message: t(`roll.${warning}.message`, { date: format.fullDate(date) }),
      confirmLabel: t("roll.saveAnyway"),
    });

  return {
    date,
    today,
    roster,
    lines,
    tally,
    hasUnsaved,
    locked: mayWrite(role, "attendance") ? markDateFault(role, date, today) : "role_not_allowed",
    mark,
    allPresent: () => fill(tally.unmarked > 0 ? lines.filter(({ status }) => !status) : lines, "present"),
    noClass: () => fill(lines, "excused"),
    async goTo(next) {
      if (next === date || (hasUnsaved && !(await confirmLeaving()))) return;
      setChoices(NO_CHOICES);
      setPicked(next);
    },
    async save() {
      if (date > today && !(await saveAnyway("future"))) return;
      if (roster.marks !== "loaded" && !(await saveAnyway("notLoaded"))) return;
      await saveChanges(
        [...unsaved].map(([studentId, status]) => ({
          table: "attendance",
          row: { ...place, studentId, date, status },
        })),
        tally.unmarked > 0 ? t("roll.savedPartly", { count: tally.unmarked }) : undefined,
      );
    },
  };
}

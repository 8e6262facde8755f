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
  type RollTally,
  type RosterLine,
  type GroupOrBatch,
} from "@field/core";
import type { RowChange } from "@field/sync";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/stores/confirm";
import { confirmLeaving, useLeaveGuard } from "@/components/ui";
import { useKept, useRestored } from "@/components/ui/form/useDraft";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useRoster, type RosterQuery } from "@/queries/roster";
import { useSave } from "@/queries/save";

export interface Roll {
  date: Day;
  today: Day;
  /** As saved. */
  roster: RosterQuery;
  /** As shown: with the unsaved choices. */
  lines: RosterLine[];
  tally: RollTally;
  hasUnsaved: boolean;
  /** Why this user cannot mark this date. */
  locked: Reason | null;
  goTo(date: Day): Promise<void>;
  /** Null takes the mark back. */
  mark(studentId: string, status: MarkStatus | null): void;
  allPresent(): Promise<void>;
  noClass(): Promise<void>;
  save(): Promise<void>;
  /** Leaves the whole day unmarked, at once. */
  takeBack(): Promise<void>;
}

const countOf = (choices: Choices): number => Object.keys(choices).length;

/** One day's roll as it is being marked. Choices lie over the saved marks, so a pull shows through the rest. */
export function useRoll(place: GroupOrBatch, firstDate: Day | undefined): Roll {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const today = useToday();
  const saveChanges = useSave();
  const draft = useRestored<{ date: Day; choices: Choices }>("roll");
  // The date follows today, as when a wrong clock is corrected, until one is picked or a mark is set.
  const [picked, setPicked] = useState(draft?.date ?? firstDate);
  const date = picked ?? today;
  const roster = useRoster(place, date);
  const savedLines = roster.data ?? [];
  const [choices, setChoices] = useState(draft?.choices ?? {});
  const unsaved = unsavedChoices(savedLines, choices);
  // Once saved, a choice is forgotten: it must not hide a later correction.
  if (countOf(unsaved) < countOf(choices)) setChoices(unsaved);
  const lines = withChoices(savedLines, unsaved);
  const tally = tallyOf(lines);
  // A draft may name students who are still downloading, or who have left the roll.
  const changedLines = lines.filter(({ student }) => student.id in unsaved);
  const hasUnsaved = changedLines.length > 0;
  useLeaveGuard(hasUnsaved);
  useKept("roll", countOf(unsaved) > 0 ? { date, choices: unsaved } : undefined);

  const markAll = useCallback(
    (studentIds: string[], status: MarkStatus | null) => {
      setPicked(date);
      setChoices((before) => ({ ...before, ...Object.fromEntries(studentIds.map((id) => [id, status])) }));
    },
    [date],
  );
  const mark = useCallback<Roll["mark"]>((studentId, status) => markAll([studentId], status), [markAll]);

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

  const changeOf = (studentId: string, status: MarkStatus | null): RowChange =>
    status
      ? { table: "attendance", row: { ...place, studentId, date, status } }
      : { table: "attendance", remove: { ...place, studentId, date } };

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
      setChoices({});
      setPicked(next);
    },
    async save() {
      if (date > today && !(await saveAnyway("future"))) return;
      if (roster.marksState !== "loaded" && !(await saveAnyway("notLoaded"))) return;
      await saveChanges(
        changedLines.map(({ student, status }) => changeOf(student.id, status)),
        tally.unmarked > 0 ? t("roll.savedPartly", { count: tally.unmarked }) : undefined,
      );
      // A student who was listed only for their mark leaves the roster with it.
      setChoices((before) => Object.fromEntries(Object.entries(before).filter(([, status]) => status)));
    },
    async takeBack() {
      const sure = await confirm({
        title: t("roll.takeBack.title", { date: format.weekdayDate(date) }),
        message: t("roll.takeBack.message", { count: roster.marks.length }),
        confirmLabel: t("roll.takeBack.confirm"),
        destructive: true,
      });
      if (!sure) return;
      await saveChanges(
        roster.marks.map(({ studentId }) => changeOf(studentId, null)),
        t("roll.takeBack.done"),
      );
      setChoices({});
    },
  };
}

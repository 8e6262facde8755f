import { joiningDay, looksLikeSameChild, shortId, type Fields } from "@field/core";
import type { Change } from "@field/sync";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/modals/confirm";
import { toast } from "@/components/modals/toast";
import { useEngine } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useSave } from "@/queries/save";
import type { StudentFormRows } from "@/queries/studentForm";
import { dropStudentDraft } from "@/stores/studentDraft";

type SaveStudent = (row: Fields<"students"> & { id: string }, jpeg: Uint8Array | null) => Promise<boolean>;

/** Saves a student with their enrolment and photo. False when the user heeded the duplicate warning. */
export function useSaveStudent({ student, batch }: StudentFormRows): SaveStudent {
  const { t } = useTranslation();
  const engine = useEngine();
  const save = useSave();

  async function isWanted(row: Parameters<SaveStudent>[0]): Promise<boolean> {
    if (student && looksLikeSameChild(student, row)) return true;
    const schoolmates = await engine.read("students", { schoolId: row.schoolId });
    const twin = schoolmates.find((other) => other.id !== row.id && looksLikeSameChild(other, row));
    if (!twin) return true;
    return confirm({
      title: t("literacy.duplicate.title"),
      message: t("literacy.duplicate.message", {
        name: twin.name,
        id: shortId(twin.id),
        guardian: twin.guardianName,
      }),
      confirmLabel: t("literacy.duplicate.save"),
    });
  }

  return async (row, jpeg) => {
    if (!(await isWanted(row))) return false;
    const changes: Change[] = [{ table: "students", row }];
    if (batch) {
      const enrolledOn = joiningDay(batch, engine.today());
      changes.push({
        table: "enrolments",
        row: { batchId: batch.id, studentId: row.id, completion: "enrolled", enrolledOn },
      });
    }
    await save(changes);
    try {
      if (jpeg) await engine.savePhoto(row.id, jpeg);
    } catch (error) {
      // The student is saved, so the form must not say otherwise.
      toast(t("literacy.photo.notSaved", { cause: errorText(error) }), "low");
    }
    await dropStudentDraft();
    return true;
  };
}

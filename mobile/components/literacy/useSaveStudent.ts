import { joiningDay, looksLikeSameChild, shortId, type Day, type Fields } from "@field/core";
import type { RowChange } from "@field/sync";
import { toByteArray } from "base64-js";
import { useTranslation } from "react-i18next";
import { confirm } from "@/stores/confirm";
import { toast } from "@/stores/toast";
import { useEngine } from "@/contexts/services";
import { errorText } from "@/locales/errors";
import { useSave } from "@/queries/save";
import type { StudentFormRows } from "@/queries/studentForm";
import type { PhotoChoice } from "./PhotoField";

type Values = Fields<"students">;
type SaveStudent = (values: Values, touched: Partial<Values>, photo: PhotoChoice) => Promise<boolean>;

/** Saves a student with their enrolment and photo. False when the user heeded the duplicate warning. */
export function useSaveStudent(
  id: string,
  { student, batch }: StudentFormRows,
  enrolledOn?: Day,
): SaveStudent {
  const { t } = useTranslation();
  const engine = useEngine();
  const save = useSave();

  async function isWanted(row: Values): Promise<boolean> {
    const schoolmates = await engine.read("students", { schoolId: row.schoolId });
    const twin = schoolmates.find((other) => other.id !== id && looksLikeSameChild(other, row));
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

  return async (values, touched, photo) => {
    const identityChanged = !student || touched.name || touched.dob || touched.schoolId;
    if (identityChanged && !(await isWanted(values))) return false;
    const changes: RowChange[] = [
      student
        ? { table: "students", edit: { id, ...touched } }
        : { table: "students", row: { ...values, id } },
    ];
    if (batch) {
      const joined = enrolledOn ?? joiningDay(batch, engine.today());
      changes.push({
        table: "enrolments",
        row: { batchId: batch.id, studentId: id, completion: "enrolled", enrolledOn: joined },
      });
    }
    await save(changes);
    try {
      if (photo === "remove") await engine.removePhoto(id);
      else if (photo) await engine.savePhoto(id, toByteArray(photo.base64));
    } catch (error) {
      // The student is saved, so the form must not say otherwise.
      toast(t("literacy.photo.notSaved", { cause: errorText(error) }), "low");
    }
    return true;
  };
}

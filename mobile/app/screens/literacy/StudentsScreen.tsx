import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StudentList } from "@/components/literacy/StudentList";

/** The student list for staff who have no literacy tab. */
export function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  return <StudentList title={t("literacy.students.title")} />;
}

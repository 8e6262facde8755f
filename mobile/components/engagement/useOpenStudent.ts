import { mayWrite } from "@field/core";
import { useNav } from "@/navigation/params";
import { useUser } from "@/contexts/services";

/** Those who may edit go straight to the completion status; others to the student's report. */
export function useOpenStudent(): (batchId: string, studentId: string) => void {
  const navigation = useNav();
  const { role } = useUser();
  return (batchId, studentId) =>
    mayWrite(role, "enrolments")
      ? navigation.navigate("Enrolment", { batchId, studentId })
      : navigation.navigate("StudentReport", { studentId });
}

import { isHeadOffice, PROGRAM_CODES, reachOf, scopedIds, type ProgramCode, type Reach } from "@field/core";
import { useMemo } from "react";
import { useUser } from "@/contexts/services";
import { useTable } from "./rows";

/** What the user may see. Its lists of groups and batches are empty until the store has been read. */
export function useReach(): Reach {
  const user = useUser();
  const groups = useTable("groups").data;
  const batches = useTable("batches").data;
  return useMemo(() => reachOf(user, groups ?? [], batches ?? []), [user, groups, batches]);
}

/** The programs that the user works in. Field staff are not shown one that has been switched off. */
export function useProgramsInReach(): ProgramCode[] {
  const user = useUser();
  const programs = useTable("programs").data;
  if (isHeadOffice(user.role)) return [...PROGRAM_CODES];
  const scoped = {
    literacy_numeracy: scopedIds(user, "schoolId").length > 0,
    skills: reachOf(user, [], []).centerIds.length > 0,
  };
  const isOff = (code: ProgramCode): boolean => {
    const named = programs?.filter((program) => program.code === code) ?? [];
    return named.length > 0 && named.every((program) => !program.active);
  };
  return PROGRAM_CODES.filter((code) => scoped[code] && !isOff(code));
}

import type { Level } from "@field/core";
import { useEffect } from "react";

/** Clears a form's level once it is not on the ladder, as after a change of subject. */
export function useLevelFitsSubject(ladder: readonly Level[], levelId: string, clear: () => void): void {
  const stray = levelId !== "" && !ladder.some(({ id }) => id === levelId);
  useEffect(() => {
    if (stray) clear();
  }, [stray, clear]);
}

import { scopedIds, type NamedTutor } from "@field/core";
import { useMemo } from "react";
import { useUser } from "@/contexts/services";
import { useTable } from "./rows";

export interface Contact extends NamedTutor {
  /** Null for the user themself, and when their phone is not given the number. */
  phone: string | null;
}

/** Whom to ring about a center: the tutors concerned or, with none, its coordinators. No figure holds a number. */
export function useContacts(): (centerId: string, tutors: readonly NamedTutor[]) => Contact[] {
  const { id: ownId } = useUser();
  const staff = useTable("users").data;
  return useMemo(() => {
    const others = (staff ?? []).filter(({ id, status }) => id !== ownId && status === "active");
    const phones = new Map(others.map(({ id, phone }) => [id, phone]));
    const coordinators = others.filter(({ role }) => role === "coordinator");
    const coordinatorsOf = (centerId: string): NamedTutor[] =>
      coordinators
        .filter((member) => scopedIds(member, "centerId").includes(centerId))
        .map(({ id, name }) => ({ userId: id, name }));
    return (centerId, tutors) =>
      (tutors.length > 0 ? tutors : coordinatorsOf(centerId)).map(({ userId, name }) => ({
        userId,
        name,
        phone: phones.get(userId) ?? null,
      }));
  }, [staff, ownId]);
}

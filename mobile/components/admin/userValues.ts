// The user form's values, and the calls that they become.
import {
  fields,
  invitationSchema,
  isHeadOffice,
  scopedIds,
  type Invitation,
  type Role,
  type StaffMember,
  type UserChange,
} from "@field/core";
import { z } from "zod";

export const userFormSchema = invitationSchema.omit({ scopes: true }).extend({
  id: fields.id,
  phone: fields.orElse(fields.phone, null),
  schools: z.array(fields.id),
  centers: z.array(fields.id),
});
export type UserValues = z.output<typeof userFormSchema>;

export function valuesOf(user: StaffMember): UserValues {
  const { id, name, email = "", phone = null, role } = user;
  return {
    id,
    name,
    email,
    phone,
    role,
    schools: scopedIds(user, "schoolId"),
    centers: scopedIds(user, "centerId"),
  };
}

/** Head office reads everything, and a volunteer works only in groups. */
export function scopeTablesOf(role: Role): ("schools" | "centers")[] {
  if (isHeadOffice(role)) return [];
  return role === "volunteer" ? ["schools"] : ["schools", "centers"];
}

export function scopesOf(values: Pick<UserValues, "role" | "schools" | "centers">): Invitation["scopes"] {
  return scopeTablesOf(values.role).flatMap((table) =>
    values[table].map((id) => ({
      schoolId: table === "schools" ? id : null,
      centerId: table === "centers" ? id : null,
    })),
  );
}

/** Only what was touched, over the user as they now stand, so that another admin's change to the rest is kept. */
export function changeOf(user: StaffMember, touched: Partial<UserValues>): UserChange {
  const { id: _id, schools, centers, ...change } = touched;
  const scopes = scopesOf({ ...valuesOf(user), ...touched });
  return schools || centers || (change.role && scopes.length < user.scopes.length)
    ? { ...change, scopes }
    : change;
}

/** The user as a change would leave them, or null if it takes neither their role nor a Scope away. */
export function afterLosingAccess(user: StaffMember, change: UserChange): StaffMember | null {
  const { role = user.role, scopes = user.scopes } = change;
  const keptIds = new Set(scopes.map(({ schoolId, centerId }) => schoolId ?? centerId));
  const kept = user.scopes.filter(({ schoolId, centerId }) => keptIds.has(schoolId ?? centerId));
  return role === user.role && kept.length === user.scopes.length ? null : { ...user, role, scopes: kept };
}

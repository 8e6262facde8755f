import { z } from "zod";
import type { Instant } from "./dates";
import { digits, email, id, instant, oneOf, orElse, personName, phone } from "./fields";
import { LIMITS } from "./limits";

export const ROLES = ["tutor", "volunteer", "coordinator", "director", "admin"] as const;
export const USER_STATUSES = ["invited", "active", "disabled"] as const;
export const LANGUAGES = ["en", "hi"] as const;

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];

export interface Scope {
  id: string;
  userId: string;
  schoolId: string | null;
  centerId: string | null;
}

/** What every phone knows of a member of staff. Only an admin's also gets the email, and only a coordinator's or head office's the number. */
export interface StaffMember {
  id: string;
  name: string;
  role: Role;
  status: (typeof USER_STATUSES)[number];
  scopes: Scope[];
  updatedAt: Instant;
  email?: string;
  phone?: string | null;
}

export interface User extends StaffMember {
  authId: string;
  email: string;
  phone: string | null;
  language: Language;
  createdAt: Instant;
}

const scopes = z
  .array(
    z
      .object({ schoolId: orElse(id, null), centerId: orElse(id, null) })
      .refine(({ schoolId, centerId }) => !schoolId !== !centerId, "one_place_required"),
  )
  .max(LIMITS.scopes, "too_long");

export const invitationSchema = z.object({
  /** Makes a repeat harmless, and keeps the id through a restore. */
  id: id.optional(),
  email,
  name: personName,
  phone: phone.nullish(),
  role: oneOf(ROLES),
  scopes: scopes.default([]),
});

/** `updatedAt` is for a change that is sent again after a restore: it yields to any later one. */
export const userChangeSchema = z
  .object({
    name: personName,
    role: oneOf(ROLES),
    status: oneOf(USER_STATUSES),
    scopes,
    email,
    phone: phone.nullable(),
    updatedAt: instant,
  })
  .partial();

export const codeRequestSchema = z.object({ email });
export const codeAnswerSchema = z.object({ email, code: digits.min(1, "required").max(20, "invalid") });

export type Invitation = z.output<typeof invitationSchema>;
export type UserChange = z.output<typeof userChangeSchema>;

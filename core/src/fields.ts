// The kinds of field that rows are made of. Each takes input as people type it, and fails with a Reason.
import { z } from "zod";
import { toInstant } from "./dates";
import { LIMITS } from "./limits";
import type { Reason } from "./reasons";
import { asciiDigits } from "./text";

const isBlank = (value: unknown): boolean => value == null || (typeof value === "string" && !value.trim());

/** Blank input is `required`; anything else fails with `reason`. */
const failing = (reason: Reason): { error: (issue: { input?: unknown }) => Reason } => ({
  error: ({ input }) => (isBlank(input) ? "required" : reason),
});

// Unpaired surrogates (Cs) cannot be stored as UTF-8.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const length = (text: string): number => [...text].length;
const tidy = z.string(failing("invalid")).trim().normalize("NFC");

const line = tidy
  .min(1, "required")
  .refine((text) => !UNPRINTABLE.test(text), "invalid_characters")
  .overwrite((text) => text.replace(/\s+/g, " "));

export const personName = line
  .refine((name) => length(name) >= 2 && length(name) <= LIMITS.nameLength, "name_length")
  .refine((name) => /\p{L}/u.test(name), "name_without_letter");

export const label = line.refine((text) => length(text) <= LIMITS.labelLength, "too_long");

export const paragraph = tidy
  .refine((text) => !UNPRINTABLE.test(text.replace(/[\t\n\r]/g, "")), "invalid_characters")
  .refine((text) => length(text) <= LIMITS.notesLength, "too_long");

export const id = z.guid(failing("invalid")).toLowerCase();

export const email = z
  .string(failing("invalid_email"))
  .trim()
  .toLowerCase()
  .max(254, "too_long")
  .pipe(z.email(failing("invalid_email")));

export const day = z.iso
  .date(failing("invalid_date"))
  .refine((date) => date >= "1900" && date < "2200", "invalid_date");

export const instant = z.iso
  .datetime({ offset: true, ...failing("invalid_date") })
  .refine((text) => text >= "1900" && text < "9999", "invalid_date")
  .transform((text) => toInstant(Date.parse(text)));

/** Typed digits in either script, without spaces or the invisible marks that keyboards add. */
export const digits = z
  .string(failing("invalid"))
  .overwrite((text) => asciiDigits(text).replace(/[\s\p{Cf}]/gu, ""));

/** An Indian number, stored as its ten digits. Ten that start with a single 0 are one short. */
export const phone = digits
  .overwrite((text) => text.replace(/[\p{Pd}().]/gu, "").replace(/^(\+91|0091|91)?0?(?=\d{10}$)/, ""))
  .regex(/^(?!0[1-9])\d{10}$/, "invalid_phone");

export function wholeNumber(min: number, max: number, reason: Reason): z.ZodType<number, number | string> {
  const typed = digits.transform((text) => (/^\d+$/.test(text) ? Number(text) : text));
  return z
    .union([z.number(), typed], failing(reason))
    .pipe(z.int(failing(reason)).min(min, reason).max(max, reason));
}

export function oneOf<const Option extends string>(
  options: readonly Option[],
): z.ZodEnum<{ [O in Option]: O }> {
  return z.enum(options, failing("invalid"));
}

/** Left out, null or blank input becomes `fallback`. */
export function orElse<Field extends z.ZodType, const Fallback>(
  field: Field,
  fallback: Fallback,
): z.ZodPipe<
  z.ZodOptional<z.ZodType<z.output<Field> | null, z.input<Field> | null>>,
  z.ZodTransform<NonNullable<z.output<Field>> | Fallback, z.output<Field> | null | undefined>
> {
  const blankAsNull = z.preprocess((value) => (isBlank(value) ? null : value), field.nullable());
  return (blankAsNull as z.ZodType<z.output<Field> | null, z.input<Field> | null>)
    .optional()
    .transform((value) => value ?? fallback);
}

/** Holds each value once. */
export function listOf<Value, Input>(field: z.ZodType<Value, Input>): z.ZodType<Value[], Input[]> {
  return z
    .array(field, failing("invalid"))
    .max(LIMITS.listLength, "too_long")
    .transform((values) => [...new Set(values)]);
}

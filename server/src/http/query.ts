// Query parameters that the figures' calls share.
import { endingAt, fields, inOrder, type DayRange, type OpenRange } from "@field/core";
import { z } from "zod";

export const optionalId = fields.orElse(fields.id, null);
const optionalDay = fields.orElse(fields.day, null);

/** Either end may be left out. */
export const openPeriod = z
  .object({ from: optionalDay, to: optionalDay })
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

/** Both ends, or neither for all time. */
export const period = openPeriod
  .refine(({ from, to }) => from || !to, { error: "required", path: ["from"] })
  .refine(({ from, to }) => to || !from, { error: "required", path: ["to"] });

export const rangeAsked = ({ from, to }: OpenRange): DayRange | null => (from && to ? { from, to } : null);

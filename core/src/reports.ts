// What the calls under `/reports` answer with and accept.
import { daysBetween, type DayRange } from "./dates";

/** Distinct children. Those of another gender are in neither `girls` nor `boys`. */
export interface ChildCounts {
  children: number;
  girls: number;
  boys: number;
}

/** A child counts once in each total, so centers need not add up to their district. Places with no child are left out. */
export interface ChildrenReport {
  total: ChildCounts;
  districts: (ChildCounts & { district: string })[];
  centers: (ChildCounts & { centerId: string })[];
}

/** Two years: a register has a column for each day. */
export const MOST_REGISTER_DAYS = 731;

export function fitsRegister({ from, to }: DayRange): boolean {
  return daysBetween(from, to) < MOST_REGISTER_DAYS;
}

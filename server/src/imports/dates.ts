// Dates as staff write them: day first, unless the file shows otherwise.
import { addDays, fields, type Day } from "@field/core";
import { vocabulary } from "./words";

const monthNamed = vocabulary({
  1: "Jan, January, जनवरी",
  2: "Feb, February, फ़रवरी",
  3: "Mar, March, मार्च",
  4: "Apr, April, अप्रैल",
  5: "May, मई",
  6: "Jun, June, जून",
  7: "Jul, July, जुलाई",
  8: "Aug, August, अगस्त",
  9: "Sep, Sept, September, सितंबर, सितम्बर",
  10: "Oct, October, अक्टूबर, अक्तूबर",
  11: "Nov, November, नवंबर, नवम्बर",
  12: "Dec, December, दिसंबर, दिसम्बर",
});

/** The day before a spreadsheet's day 1, allowing for the 29 February 1900 that it counts. */
const SERIAL_ZERO = "1899-12-30";
const TIME = /[T ]\d{1,2}:\d\d.*$/;
const YEAR_LAST = /^(\d{1,2})[\p{P} ]+(\d{1,2})[\p{P} ]+(\d{4}|\d\d)$/u;
/** How a workbook's own date cell arrives. */
const DATE_CELL = /^\d{4}-\d\d-(\d\d)T00:00:00\.000Z$/;

function dayOf(year = "", month = "", day = ""): Day | undefined {
  const date = [year.length === 2 ? `20${year}` : year, month.padStart(2, "0"), day.padStart(2, "0")];
  return fields.day.safeParse(date.join("-")).data;
}

/** `typed` has ASCII digits. */
export function readDate(typed: string, monthFirst: boolean): Day | undefined {
  const text = typed.replace(TIME, "");
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text)) return addDays(SERIAL_ZERO, parseInt(text));
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return monthFirst ? dayOf(year, first, second) : dayOf(year, second, first);

  const [a = "", b = "", c, extra] =
    text.replace(/(?<=\d)(st|nd|rd|th)/i, "").match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  if (extra || !c) return undefined;
  if (a.length === 4 && /^\d/.test(a)) return dayOf(a, monthNamed(b) ?? b, c);
  return monthNamed(a) ? dayOf(c, monthNamed(a), b) : dayOf(c, monthNamed(b), a);
}

export interface DateOrder {
  /** A line that can only be day first, and one that can only be month first. */
  dayFirstLine?: number;
  monthFirstLine?: number;
  maybeSwapped: boolean;
}

export function dateOrderOf(cells: { line: number; text: string }[]): DateOrder {
  const typed = cells.flatMap(({ line, text }) => {
    const [, first, second] = YEAR_LAST.exec(text.replace(TIME, "")) ?? [];
    return first ? { line, text, first: Number(first), second: Number(second) } : [];
  });
  const dayFirstLine = typed.find(({ text, first }) => first > 12 && readDate(text, false))?.line;
  const monthFirstLine = typed.find(({ text, second }) => second > 12 && readDate(text, true))?.line;
  // An Excel set to American dates turns a typed 4/3/2016 into 3 April, and leaves 25/3/2016 as text.
  const converted = cells.flatMap(({ text }) => DATE_CELL.exec(text)?.[1] ?? []);
  const maybeSwapped =
    dayFirstLine !== undefined &&
    converted.length > 0 &&
    converted.every((day) => Number(day) <= 12) &&
    typed.every(({ first }) => first > 12);
  return { dayFirstLine, monthFirstLine, maybeSwapped };
}

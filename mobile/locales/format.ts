import type { BatchTag, Day, DayRange, Language } from "@field/core";
import dayjs from "dayjs";
import "dayjs/locale/hi";
import { useTranslation } from "react-i18next";
import { i18n } from "./i18n";

type Labelled = { label_en: string; label_hi: string } | { name_en: string; name_hi: string };

export interface Format {
  language: Language;
  /** 6 Jan */
  date(day: Day): string;
  /** 6 Jan 2027 */
  fullDate(day: Day): string;
  /** Wednesday, 6 Jan */
  weekdayDate(day: Day): string;
  /** 6 Jan – 4 Feb 2027 */
  range(range: DayRange): string;
  /** Jan */
  month(day: Day): string;
  /** Mon, for 1 */
  weekday(isoWeekday: number): string;
  /** Mon – Sat, or Mon, Wed */
  weekdays(isoWeekdays: readonly number[]): string;
  /** Digital basics · Morning */
  batchName(classTitle: string, tag: BatchTag | null | undefined): string;
  /** 66.7%, or "—" for null */
  percent(value: number | null): string;
  /** 1,50,000 */
  count(value: number): string;
  spokenPercent(value: number | null): string;
  spokenCount(value: number | null): string;
  /** A program's, level's or activity's name; English where the Hindi is empty. */
  label(row: Labelled): string;
  /** A deleted student has no name. */
  studentName(student: { name: string; status: string }): string;
}

const indianGrouping = new Intl.NumberFormat("en-IN");
const A_SUNDAY = dayjs("2023-01-01");

function formatFor(language: Language): Format {
  const t = i18n.getFixedT(language);
  // Hindi months are not shortened.
  const month = language === "hi" ? "MMMM" : "MMM";
  const as = (pattern: string) => (day: Day) => dayjs(day).locale(language).format(pattern);
  const date = as(`D ${month}`);
  const fullDate = as(`D ${month} YYYY`);
  const range = ({ from, to }: DayRange): string =>
    `${from.slice(0, 4) === to.slice(0, 4) ? date(from) : fullDate(from)} – ${fullDate(to)}`;
  const weekday = (isoWeekday: number): string =>
    A_SUNDAY.add(isoWeekday, "day").locale(language).format("ddd");
  function weekdays(days: readonly number[]): string {
    if (days.length === 7) return t("common.everyDay");
    const names = [...days].sort().map(weekday);
    const inARow = days.length > 2 && Math.max(...days) - Math.min(...days) === days.length - 1;
    return inARow ? `${names[0]} – ${names.at(-1)}` : names.join(", ");
  }
  function tagWords(tag: BatchTag): string {
    if ("name" in tag) return tag.name;
    if ("dates" in tag) return range(tag.dates);
    return "weekdays" in tag ? weekdays(tag.weekdays) : `#${tag.number}`;
  }
  return {
    language,
    date,
    fullDate,
    weekdayDate: as(`dddd, D ${month}`),
    range,
    month: as(month),
    weekday,
    weekdays,
    batchName: (classTitle, tag) => inOneLine([classTitle, tag && tagWords(tag)]),
    percent: (value) => (value === null ? "—" : `${value}%`),
    count: (value) => indianGrouping.format(value),
    spokenPercent: (value) => (value === null ? t("common.noFigure") : `${value}%`),
    spokenCount: (value) => (value === null ? t("common.noFigure") : `${value}`),
    label(row) {
      const [english, hindi] = "label_en" in row ? [row.label_en, row.label_hi] : [row.name_en, row.name_hi];
      return (language === "hi" && hindi) || english;
    },
    studentName: ({ name, status }) => (status === "deleted" ? t("common.deletedStudent") : name),
  };
}

const FORMATS = { en: formatFor("en"), hi: formatFor("hi") };

export const formatIn = (language: Language): Format => FORMATS[language];

export const useFormat = (): Format => FORMATS[useTranslation().i18n.language as Language];

/** Details side by side, less those that are missing. */
export const inOneLine = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

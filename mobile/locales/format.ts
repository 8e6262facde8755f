import type { Day, DayRange, Language } from "@field/core";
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
  return {
    language,
    date,
    fullDate,
    weekdayDate: as(`dddd, D ${month}`),
    range: ({ from, to }) =>
      `${from.slice(0, 4) === to.slice(0, 4) ? date(from) : fullDate(from)} – ${fullDate(to)}`,
    month: as(month),
    weekday: (isoWeekday) => A_SUNDAY.add(isoWeekday, "day").locale(language).format("ddd"),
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

export const useFormat = (): Format => FORMATS[useTranslation().i18n.language as Language];

/** Details side by side, less those that are missing. */
export const inOneLine = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

import { RequestError, InvalidChange, StorageError } from "@field/sync";
import { act, renderHook } from "@testing-library/react-native";
import { en } from "./en";
import { errorText, reasonText } from "./errors";
import { useFormat } from "./format";
import { hi } from "./hi";
import { i18n } from "./i18n";

const flatten = (strings, prefix = ""): [string, string][] =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const english = new Map(flatten(en));
const hindi = new Map(flatten(hi));

const slotsOf = (strings: Map<string, string>) =>
  Object.fromEntries(
    [...strings].map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}|<.*?>/g))].sort()]),
  );

afterEach(() => act(() => i18n.changeLanguage("en")));

test("every string has a Hindi twin with the same placeholders and tags", () => {
  expect(slotsOf(hindi)).toEqual(slotsOf(english));
});

test("no Hindi string is blank or left in English", () => {
  const wordsOf = (text) => text.replace(/{{.*?}}|<.*?>|\b[A-Z]{2,}\b/g, "");
  const untranslated = [...hindi].filter(
    ([, text]) => !text.trim() || (/[a-z]/i.test(wordsOf(text)) && !/\p{Script=Devanagari}/u.test(text)),
  );
  expect(untranslated).toEqual([]);
});

test("every plural has both forms", () => {
  const stems = (suffix) =>
    [...english.keys()].filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(stems("_one")).toEqual(stems("_other"));
});

test("plurals work without Intl.PluralRules, as on Hermes", () => {
  expect(Intl.PluralRules).toBeUndefined();
  const hours = (lng) => [1, 2].map((count) => i18n.t("common.time.hoursAgo", { count, lng }));
  expect(hours("en")).toEqual(["1 hour ago", "2 hours ago"]);
  expect(hours("hi")).toEqual(["1 घंटा पहले", "2 घंटे पहले"]);
});

test("dates, figures and labels follow the language, and a label falls back to English", async () => {
  const { result } = renderHook(useFormat);
  expect(result.current.range({ from: "2026-12-28", to: "2027-01-03" })).toBe("28 Dec 2026 – 3 Jan 2027");
  expect([75, 66.7, 0, null].map(result.current.percent)).toEqual(["75%", "66.7%", "0%", "—"]);
  expect(result.current.count(150000)).toBe("1,50,000");
  expect([1, 7].map(result.current.weekday)).toEqual(["Mon", "Sun"]);

  await act(() => i18n.changeLanguage("hi"));
  expect(result.current.weekdayDate("2026-10-12")).toBe("सोमवार, 12 अक्टूबर");
  expect(result.current.label({ label_en: "Word", label_hi: "शब्द" })).toBe("शब्द");
  expect(result.current.label({ name_en: "Skills", name_hi: "" })).toBe("Skills");
});

test("an error is worded by its most exact known cause", () => {
  expect(errorText(new RequestError("refused", 404, { error: "not_invited" }))).toBe(en.errors.not_invited);
  expect(errorText(new RequestError("server", 500, { error: "constructor" }))).toBe(en.errors.server);
  expect(errorText(new InvalidChange("students", "age_range"))).toBe(en.errors.age_range);
  expect(errorText(new StorageError(null))).toBe(en.errors.storage);
  expect(errorText(new TypeError("undefined is not a function"))).toBe(en.errors.unexpected);
  expect(reasonText("Invalid input: expected string.")).toBe(en.errors.invalid);
});

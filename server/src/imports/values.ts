// What a cell means, by its column.
import { asciiDigits, fields, type ImportProblem, type StudentColumn } from "@field/core";
import { readDate } from "./dates";
import { vocabulary } from "./words";

/** What people and spreadsheets put in a cell that has no value. */
const NO_VALUE = /^([\p{Pd}.]+|#[A-Z/0]+[!?]|#?n\/a)$/iu;
const NO_VALUE_WORD = /^(n\.?a\.?|nil|null|nan|none|0)$/i;

export function isBlank(text: string, column: StudentColumn): boolean {
  // A child may be called Nil.
  return !text || NO_VALUE.test(text) || (column !== "name" && NO_VALUE_WORD.test(text));
}

export const plainDigits = (text: string): string => asciiDigits(text.normalize("NFKC"));

/** Reads 5.0 and 5E+00 as 5, but leaves 9.88E+09, whose last digits a spreadsheet has dropped. */
export function wholeDigits(typed: string): string {
  const text = plainDigits(typed);
  const [, decimals = "", power] = /^\d(?:\.(\d+))?e\+?(\d\d?)$/i.exec(text) ?? [];
  return power && decimals.length >= Number(power) ? String(Number(text)) : text.replace(/^(\d+)\.0+$/, "$1");
}

const genderNamed = vocabulary({
  f: "F, Female, G, Girl, लड़की, महिला, बालिका, छात्रा, स्त्री",
  m: "M, Male, B, Boy, लड़का, पुरुष, पुरूष, बालक, छात्र",
  other: "Other, Others, O, Transgender, T, अन्य, ट्रांसजेंडर",
});
const consentNamed = vocabulary({
  yes: "Yes, Y, True, ✓, ✔, हाँ, हा, जी हाँ",
  no: "No, N, False, नहीं, नही, ना",
});
const statusNamed = vocabulary({
  active: "Active, Enrolled, Studying, सक्रिय, पढ़ रहा है, पढ़ रही है",
  dropped: "Dropped, Dropout, Dropped out, Left, Inactive, छोड़ दिया, ड्रॉपआउट",
});
const gradeNamed = vocabulary({
  1: "I, one, first, पहली, प्रथम",
  2: "II, two, second, दूसरी, द्वितीय",
  3: "III, three, third, तीसरी, तृतीय",
  4: "IV, four, fourth, चौथी, चतुर्थ",
  5: "V, five, fifth, पाँचवीं, पाँचवी, पंचम",
  6: "VI, six, sixth, छठी, छठवीं",
  7: "VII, seven, seventh, सातवीं, सातवी",
  8: "VIII, eight, eighth, आठवीं, आठवी",
  9: "IX, nine, ninth, नौवीं, नौवी, नवीं",
  10: "X, ten, tenth, दसवीं, दसवी",
  11: "XI, eleven, eleventh, ग्यारहवीं",
  12: "XII, twelve, twelfth, बारहवीं",
});

function readGrade(typed: string): number | undefined {
  const text = wholeDigits(typed)
    .replace(/(class|grade|standard|std|कक्षा|क्लास)[\p{P} ]*/iu, "")
    // A section, as in 5-A or V (B).
    .replace(/((?<=\d)|[\p{P} ]+)[A-H]\)?$/iu, "")
    .trim();
  const digits = /^(\d{1,2}) ?(st|nd|rd|th|वीं|वी|री|ली|थी|ठी)?\.?$/i.exec(text)?.[1];
  const grade = digits ?? gradeNamed(text.replace(/(?<=^[IVX]+) ?(st|nd|rd|th)$/i, ""));
  return grade ? Number(grade) : undefined;
}

/** Of several numbers, the first. Text that is none is judged with the rest of the student. */
function readPhone(typed: string): string {
  const text = wholeDigits(typed);
  return (
    [text, ...text.split(/[,;/]/, 1)].map((part) => fields.phone.safeParse(part).data).find(Boolean) ?? text
  );
}

interface Reader {
  read(text: string, monthFirst: boolean): string | number | undefined;
  /** Why a row is refused when `read` gives nothing. */
  reason: ImportProblem["reason"];
}

const LONGEST_VALUE = 60;
const DATE: Reader = {
  read: (text, monthFirst) => readDate(plainDigits(text), monthFirst),
  reason: "invalid_date",
};

/** Other columns are read as they stand. */
const READERS: { [Column in StudentColumn]?: Reader } = {
  // Government lists write "2-Female".
  gender: { read: (text) => genderNamed(text.replace(/^\d ?- ?/, "")), reason: "unknown_gender" },
  dob: DATE,
  grade: { read: readGrade, reason: "grade_range" },
  guardianPhone: { read: readPhone, reason: "invalid_phone" },
  consent: { read: consentNamed, reason: "unknown_consent" },
  status: { read: statusNamed, reason: "unknown_status" },
  assessedOn: DATE,
  joinedOn: DATE,
  exportedAt: { read: (text) => fields.instant.safeParse(text).data, reason: "invalid_date" },
};

/** A cell that cannot be read keeps its text, beside the reason. */
export function readValue(
  column: StudentColumn,
  text: string,
  monthFirst: boolean,
): { value: string | number; reason?: ImportProblem["reason"] } {
  const reader = READERS[column];
  if (!reader) return { value: text };
  const value = text.length > LONGEST_VALUE ? undefined : reader.read(text, monthFirst);
  return value === undefined ? { value: text, reason: reader.reason } : { value };
}

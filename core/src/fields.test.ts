import { expect, test } from "vitest";
import { day, email, instant, label, orElse, paragraph, personName, phone, wholeNumber } from "./fields";
import { schoolSchema } from "./schemas";
import { foldName } from "./text";
import { codeAnswerSchema } from "./users";

const minutes = wholeNumber(1, 240, "minutes_range");

test.each([
  [minutes, "४५", 45],
  [minutes, " 45 ", 45],
  [orElse(minutes, null), " ", null],
  [personName, "  Asha \u00a0 Verma ", "Asha Verma"],
  [personName, "Rene\u0301", "Ren\u00e9"],
  [paragraph, "one\ntwo", "one\ntwo"],
  [email, " Asha@Example.ORG ", "asha@example.org"],
  [instant, "2027-01-06T05:30:00+05:30", "2027-01-06T00:00:00.000Z"],
  [codeAnswerSchema.shape.code, "१२३ ४५६", "123456"],
])("typed input gives the clean value (%#)", (field, typed, clean) => {
  expect(field.parse(typed)).toBe(clean);
});

test.each([
  [minutes, 241, "minutes_range"],
  [minutes, "4.5", "minutes_range"],
  [minutes, "", "required"],
  [personName, "A", "name_length"],
  [personName, "क".repeat(81), "name_length"],
  [personName, "A\u0000B", "invalid_characters"],
  [label, "half \ud83d", "invalid_characters"],
  [paragraph, "x".repeat(1001), "too_long"],
  [day, "2027-02-29", "invalid_date"],
  [day, "0000-01-01", "invalid_date"],
  [day, undefined, "required"],
  [email, "asha@example.org\nBcc: x@example.org", "invalid_email"],
])("bad input names its cause (%#)", (field, typed, reason) => {
  expect(field.safeParse(typed).error.issues[0].message).toBe(reason);
});

test.each([
  ["\u095bोया", "ज\u093cोया"],
  ["\u095bोया", "जोया"],
  ["चाँदनी", "चांदनी"],
  [" ASHA  verma", "Asha Verma"],
])("%s and %s are one name", (a, b) => expect(foldName(a)).toBe(foldName(b)));

test.each([
  "0000012345",
  "+91 00000 12345",
  "+91-00000-12345",
  "0 (00000) 12345",
  "910000012345",
  "0091 0000012345",
  "००००० १२३४५\u200d",
])("the phone number %s is stored as its ten digits", (typed) =>
  expect(phone.parse(typed)).toBe("0000012345"),
);

test.each(["12345", "0123456789", "+44 0000012345", "=1+1", "00000123456789"])(
  "%s is no phone number",
  (typed) => {
    expect(phone.safeParse(typed).error.issues[0].message).toBe("invalid_phone");
  },
);

test("a number may end in a joiner, and a name needs a letter", () => {
  expect(wholeNumber(0, 100, "score_range").parse("४५\u200d")).toBe(45);
  for (const name of ["12", "..", "\u200d\u200d"])
    expect(personName.safeParse(name).error.issues[0].message).toBe("name_without_letter");
});

test("a UDISE code has 11 digits", () => {
  const { udiseCode } = schoolSchema.shape;
  expect([udiseCode.parse("०९ 240 100101"), udiseCode.safeParse("abc").error.issues[0].message]).toEqual([
    "09240100101",
    "invalid_udise",
  ]);
});

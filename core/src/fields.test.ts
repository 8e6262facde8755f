import { expect, test } from "vitest";
import { day, email, instant, label, orElse, paragraph, personName, wholeNumber } from "./fields";
import { foldName, matchesSearch } from "./text";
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

test("search finds part of a name or the start of an ID, and nothing else", () => {
  const student = { id: "3fa85f64-5717-4562-b3fc-2c963f66afa6", name: "मीना कुमारी" };
  const queries = ["कुमारी", "3FA8", "३fa८", "5717", "मोना"];
  expect(queries.map((query) => matchesSearch(student, query))).toEqual([true, true, true, false, false]);
});

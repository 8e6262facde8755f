import { expect, test } from "vitest";
import { student } from "../../test/literacy";
import { looksLikeSameChild, studentFinder } from "./students";

const SPELLINGS = [
  ["a nukta typed as one letter or two", "\u095Bोया", "\u091C\u093Cोया"],
  ["a nukta left out", "\u095Bोया", "जोया"],
  ["anusvara for chandrabindu", "चाँदनी", "चांदनी"],
  ["case and spaces", "Asha Verma", "  asha   VERMA "],
];

test.each(SPELLINGS)("search and the duplicate warning see through %s", (_, one, other) => {
  for (const [held, typed] of [
    [one, other],
    [other, one],
  ]) {
    const child = student("a", { name: held });
    expect(studentFinder([child, student("b", { name: "Ravi" })])(typed)).toEqual([child]);
    expect(looksLikeSameChild(child, { ...child, name: typed })).toBe(true);
  }
});

test.each([{ name: "Asha Varma" }, { dob: "2017-11-02" }, { schoolId: "other" }])(
  "a child with %o is no duplicate",
  (difference) => {
    const child = student("a", { name: "Asha Verma" });
    expect(looksLikeSameChild(child, { ...child, ...difference })).toBe(false);
  },
);

test("search takes part of a name or the start of an ID, and lists deleted students last", () => {
  const find = studentFinder([
    student("00000000-gone", { name: "", status: "deleted" }),
    student("12ab34cd-ravi", { name: "रवि" }),
    student("99912ab0-asha", { name: "Asha Verma" }),
  ]);
  const found = (query) => find(query).map(({ id }) => id.slice(9));
  expect(found("")).toEqual(["asha", "ravi", "gone"]);
  expect(found("verm")).toEqual(["asha"]);
  expect(found("१२AB")).toEqual(["ravi"]);
});

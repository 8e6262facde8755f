import { expect, test } from "vitest";
import { student } from "../../test/literacy";
import { looksLikeSameChild } from "./duplicates";
import { studentFinder } from "./search";

const namesFound = (names: string[], typed: string) =>
  studentFinder(names.map((name, at) => student(`0000000${at}`, { name })))(typed).map(({ name }) => name);

const ONE_NAME = [
  ["\u095Bोया", "\u091C\u093Cोया"],
  ["\u095Bोया", "जोया"],
  ["चाँदनी", "चांदनी"],
  ["गोविन्द", "गोविंद"],
  ["Asha Verma", "  asha   VERMA "],
  ["Mohd. Arif", "Mohd Arif"],
  ["Mohd. Arif", "मोहम्मद आरिफ़"],
  ["Anita D’Souza", "Anita D'Souza"],
  ["Priya Sharma", "sharma priya"],
  ["Ram Kumar", "Ramkumar"],
  ["Ram Kumar", "रामकुमार"],
  ["rahul", "राहुल"],
  ["Aarti Devi", "Arti Devi"],
  ["Aarti Devi", "आरती देवी"],
  ["Asha Verma", "आशा वर्मा"],
  ["Pooja Singh", "पूजा सिंह"],
  ["Laxmi", "लक्ष्मी"],
  ["Gyan", "ज्ञान"],
  ["Gudiya", "गुड़िया"],
  ["Neha Arora", "नेहा अरोड़ा"],
  ["Zoë", "Zoe"],
  ["கவிதா", "கவிதா"],
];

test.each(ONE_NAME)("%s and %s find each other, and look like one child", (one, other) => {
  for (const [name, typed] of [
    [one, other],
    [other, one],
  ]) {
    expect(namesFound(["Sunil Yadav", name, "सीता"], typed)).toEqual([name]);
    expect(looksLikeSameChild(student("a", { name }), student("b", { name: typed }))).toBe(true);
  }
});

test.each([
  ["Mina", "Mona"],
  ["Rina", "रानी"],
  ["Seeta Devi", "Geeta Devi"],
  ["Rahul Verma", "Rohit Verma"],
  ["Child 1", "Child 22"],
])("%s is not %s", (name, other) => {
  expect(namesFound([other], name)).toEqual([]);
  expect(looksLikeSameChild(student("a", { name }), student("b", { name: other }))).toBe(false);
});

test.each([{ dob: "2017-11-02" }, { schoolId: "other" }])(
  "a namesake with %o is no duplicate",
  (difference) => {
    const child = student("a", { name: "Asha Verma" });
    expect(looksLikeSameChild(child, { ...child, ...difference })).toBe(false);
  },
);

test("exact matches come first, then those that begin so, then those that sound so", () => {
  const nearestFirst = ["Ram", "Anu Ram", "Ramesh", "राम", "Vikram", "रमेश"];
  expect(namesFound([...nearestFirst].reverse(), "ram")).toEqual(nearestFirst);
});

test("the start of a word finds it in the other script", () => {
  expect(namesFound(["राहुल वर्मा", "राहुल यादव", "Sita"], "rah v")).toEqual(["राहुल वर्मा"]);
});

test("an ID is found by its start, as it is shown, or in full", () => {
  const id = "69b6f3cd-5717-4562-b3fc-2c963f66afa6";
  const find = studentFinder([student(id, { name: "मीना" }), student("99969b60", { name: "Asha" })]);
  for (const typed of ["69B6", "६९b६", "ID 69b6f3cd", "id: 69b6", id])
    expect(find(typed)).toMatchObject([{ id }]);
  expect(find("5717")).toEqual([]);
});

test("with nothing typed, everyone is listed by name, and deleted students last", () => {
  const names = ["Asha", "Asha 2", "Asha 10", "Asha Verma", "Ashanti", "रवि", ""];
  expect(namesFound([...names].reverse(), " ")).toEqual(names);
});

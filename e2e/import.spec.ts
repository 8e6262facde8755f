import { readFileSync } from "node:fs";
import { csvOf, rowsOf, workbookOf } from "../server/test/spreadsheets";
import { createDistrict, expect, test } from "./harness";
import { layoutFaults } from "./harness/layout";

async function chooseFile(phone, button, name, buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap(button)]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}

async function download(phone, button) {
  const [saved] = await Promise.all([phone.page.waitForEvent("download"), phone.tap(button)]);
  return readFileSync(await saved.path(), "utf8");
}

test("A coordinator imports a workbook, fixes its bad rows, and a tutor has every child", async ({
  phone,
  newPhone,
  server,
}) => {
  const district = await createDistrict(server.admin);
  await district.addGroup();
  const year = Number(district.day().slice(0, 4)) - 9;
  const workbook = workbookOf([
    ["प्राथमिक विद्यालय खैराबाद: छात्र सूची"],
    [],
    ["क्रम", "छात्र का नाम", "लिंग", "जन्म तिथि", "कक्षा", "पिता का नाम", "जाति", "पढ़ना-लिखना", "समूह"],
    [1, "मीना रावत", "लड़की", `4/3/${year}`, 4, "सुरेश रावत", "अन्य", "शब्द", "Sunflowers"],
    [2, "Gopal", "M", `25/11/${year}`, "IV", "Hari Lal", "अन्य", "Letter", "Sunflowers"],
    [3, "तारा", "लड़की", `31/2/${year}`, 4, "मोहन", "अन्य", "अक्षर", "Sunflowers"],
    [4, "Bilal", "M", `5/6/${year}`, 14, "Salim", "अन्य", "Word", "Sunflowers"],
    [5, "Uma", "F", `7/8/${year}`, 4, "Raju", "अन्य", "Story", "Sunflower"],
  ]);

  await phone.signIn(district.coordinator);
  await phone.tab("Literacy");
  await phone.tap("Import or export");
  await chooseFile(phone, "Choose a file", "सूची.xlsx", workbook);
  await expect(phone.text(/जन्म तिथि → Date of birth/)).toBeVisible();
  await expect(phone.text("Ignored and not stored: क्रम, जाति")).toBeVisible();
  await phone.tap(/^I confirm/, "checkbox");
  await phone.tap("To add: 2", "radio");
  await expect(phone.text(new RegExp(`4 Mar ${year}`))).toBeVisible();
  expect(await phone.page.evaluate(layoutFaults)).toEqual([]);
  await phone.expectAccessible();
  expect(await district.coordinator.synced("students")).toEqual([]);

  await phone.tap("Import 2 rows");
  await expect(phone.text("Imported: 2 added, 0 changed.")).toBeVisible();
  const refused = rowsOf(await download(phone, "Get the 3 refused rows"));
  expect(refused.map((row) => [row.Name, row["Why it was refused"]])).toEqual([
    ["तारा", "Date of birth: Enter a real date."],
    ["Bilal", "Grade: Enter a grade from 1 to 12."],
    ["Uma", "Group: The app has none by this name. Check the spelling, or add it first."],
  ]);

  const fixes = [{ "Date of birth": `21/2/${year}` }, { Grade: 4 }, { Group: "Sunflowers" }];
  const fixed = csvOf(refused.map((row, at) => ({ ...row, ...fixes[at] })));
  await chooseFile(phone, "Choose another file", "refused-rows.csv", fixed);
  await phone.tap(/^I confirm/, "checkbox");
  await phone.tap("Import 3 rows");
  await expect(phone.text("Imported: 3 added, 0 changed.")).toBeVisible();

  const tutor = await newPhone();
  await tutor.signIn(district.teacher);
  await tutor.goOffline();
  await tutor.tab("Literacy");
  await tutor.tap("Groups", "radio");
  await tutor.tap(/Sunflowers/);
  const baselines = { "मीना रावत": "Word", Gopal: "Letter", तारा: "Letter", Bilal: "Word", Uma: "Story" };
  for (const [name, level] of Object.entries(baselines))
    await expect(tutor.control(new RegExp(name)).last()).toContainText(level);
});

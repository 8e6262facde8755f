import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import { createDistrict, expect, test } from "./harness";

const FORMULA = "=SUM(6,7)&N(A1)";
const HINDI = "श्रीलक्ष्मी, क्षेत्र";

/** Opens each CSV of a folder in LibreOffice Calc, and gives the sheets as XML, by file name. */
function openInCalc(folder: string): Record<string, string> {
  const names = readdirSync(folder).filter((name) => name.endsWith(".csv"));
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, "profile"))}`;
  // Commas, quotes and UTF-8, as its import dialog proposes for these files, and with formulas allowed to run.
  const reading = "--infilter=CSV:44,34,76,1,,0,false,true,false,false,false,0,true";
  execFileSync("soffice", [profile, "--headless", reading, "--convert-to", "fods", ...names], {
    cwd: folder,
  });
  return Object.fromEntries(
    names.map((name) => [name, readFileSync(join(folder, name.replace(/csv$/, "fods")), "utf8")]),
  );
}

test("LibreOffice opens every kind of CSV with Hindi intact, and runs no formula", async ({ phone, server }, {
  outputDir: folder,
}) => {
  const district = await createDistrict(server.admin, [FORMULA, HINDI]);
  const { admin, coordinator, day } = district;
  await admin.edit("schools", district.school, { name: FORMULA, district: HINDI });
  const students = await district.addStudents([FORMULA, HINDI]);
  const batch = await district.addBatch();
  await district.addBatch({ centerId: district.centers[1].id });
  await district.enrol(batch, students);
  await coordinator.save("attendance", {
    batchId: batch.id,
    studentId: students[0].id,
    date: day(),
    status: "present",
  });
  await coordinator.save("assessments", {
    studentId: students[0].id,
    subject: "literacy",
    type: "baseline",
    levelId: district.level(1).id,
    assessedAt: day(),
  });

  mkdirSync(folder, { recursive: true });
  async function download(name: string, button: string | RegExp) {
    const [file] = await Promise.all([phone.page.waitForEvent("download"), phone.tap(button)]);
    await file.saveAs(join(folder, `${name}.csv`));
  }

  await phone.signIn(coordinator);
  await phone.tap(/^Engagement/);
  for (const by of ["center", "batch"]) {
    await phone.tap("Share report");
    await download(`by-${by}`, `CSV by ${by}`);
  }

  await phone.home();
  await phone.tab("Skills");
  await phone.tap(/=SUM/);
  await phone.tap(/^Attendance register/);
  await download("register", "Share the register (CSV)");

  await phone.home();
  await phone.tab("More");
  await phone.tap(/^Dashboard/);
  await download("levels-by-school", "Share by school (CSV)");

  await phone.home();
  await phone.tab("Literacy");
  await phone.tap("Import or export");
  await download("exported-students", "Export all children");
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Choose a file")]);
  const sheet = `Name,Gender,Date of birth,Grade,Guardian\n"${FORMULA}",F,never,4,"${HINDI}"\n`;
  await chooser.setFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(sheet) });
  await download("refused-rows", /refused row/);

  // The running server holds its own folder.
  const dataDir = join(folder, "data");
  cpSync(server.dataDir, dataDir, { recursive: true, filter: (path) => basename(path) !== "server.lock" });
  execFileSync(process.execPath, ["dist/bin/field-staff.js", "export", join(folder, "export")], {
    env: { DATA_DIR: dataDir },
  });
  cpSync(join(folder, "export"), folder, { recursive: true });

  writeFileSync(join(folder, "unguarded.csv"), `"${FORMULA}"\n`);
  const { "unguarded.csv": unguarded, ...sheets } = openInCalc(folder);
  expect(unguarded, "the same text, unguarded, does run").toContain("table:formula=");
  expect(Object.keys(sheets).filter((name) => sheets[name].includes("table:formula="))).toEqual([]);
  const withNames = [
    "by-center",
    "by-batch",
    "register",
    "levels-by-school",
    "exported-students",
    "refused-rows",
    "students",
    "enrolments",
  ];
  for (const name of withNames.map((stem) => `${stem}.csv`)) {
    const cells = [...sheets[name].matchAll(/<text:p>(.*?)<\/text:p>/g)].map(([, text]) => text);
    expect(cells, name).toEqual(expect.arrayContaining([HINDI, `&apos;${FORMULA.replace("&", "&amp;")}`]));
    expect([...readFileSync(join(folder, name)).subarray(0, 3)], `${name} tells Excel of UTF-8`).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  }
});

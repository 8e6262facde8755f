import { IMPORT_LIMITS } from "@field/core";
import { act, screen, waitFor } from "@testing-library/react-native";
import { i18n } from "@/locales/i18n";
import { choose, chooseDocument, createDistrict, link, openApp, server, setOnline, tap } from "@/test/app";
import { shareFile } from "@/utils/shareFile";
import { only } from "../../../../sync/test/link";

jest.mock("@/utils/shareFile", () => ({ shareFile: jest.fn() }));

async function openWith(...rows) {
  const district = await createDistrict(server.admin);
  await openApp(district.coordinator, "ImportStudents", { schoolId: district.school.id });
  const lines = rows.map((row) => `${row},${district.day(-3500)},F,Suresh,Yes`);
  if (rows.length > 0)
    chooseDocument("list.csv", ["Name,Class,DOB,Sex,Guardian,Consent", ...lines].join("\n"));
  return district;
}

afterEach(() => act(() => i18n.changeLanguage("en")));

test("a likely duplicate is added only when the importer says so", async () => {
  const { coordinator } = await openWith("Pooja,4", "Puja,4");
  await tap("Choose a file");
  await screen.findByText(/Looks like Pooja \(Row 2\)/);
  await tap(/^Also add/, "checkbox");
  await tap("Import 2 rows");
  await screen.findByText("Imported: 2 added, 0 changed.");
  expect(await coordinator.synced("students")).toHaveLength(2);
});

test("another school for the file gives another preview", async () => {
  const other = await server.admin.save("schools", { name: "PS Ambarpur", district: "Hardoi", state: "UP" });
  const { coordinator } = await openWith("Pooja,4");
  await tap("Choose a file");
  await screen.findByText("Import 1 row");
  await choose("School", "PS Ambarpur, Hardoi");
  await tap("Import 1 row");
  await screen.findByText(/^Imported/);
  expect(await coordinator.synced("students")).toMatchObject([{ schoolId: other.id }]);
});

test("an import that loses its connection can be sent again", async () => {
  const { coordinator } = await openWith("Pooja,4");
  await tap("Choose a file");
  await screen.findByText("Import 1 row");
  await setOnline(false);
  await tap("Import 1 row");
  await screen.findByText(/No connection.*safe to send the same file again/);
  await setOnline(true);
  await tap("Try again");
  await screen.findByText("Imported: 1 added, 0 changed.");
  expect(await coordinator.synced("students")).toHaveLength(1);
});

test("a file that is refused whole says what to do", async () => {
  await openWith();
  for (const [content, message] of [
    ["Name,Class\nPooja,4", "The file needs a column headed “Date of birth”."],
    [new Uint8Array(IMPORT_LIMITS.bytes + 1), "The file is over 10 MB. Split it into smaller files."],
  ] as const) {
    chooseDocument("list.csv", content);
    await tap("Choose a file");
    await screen.findByText(message);
  }
});

test("the refused rows come back in Hindi, as a file that the import reads", async () => {
  await openWith("Pooja,14");
  await act(() => i18n.changeLanguage("hi"));
  await tap("फ़ाइल चुनें");
  await tap("गलती वाली लाइन की फ़ाइल लें");
  const text = jest.mocked(shareFile).mock.lastCall[1];
  expect(text).toContain(`कक्षा: ${i18n.t("errors.grade_range")}`);
  chooseDocument("fixed.csv", text.replace(",14,", ",4,"));
  await tap("दूसरी फ़ाइल चुनें");
  await screen.findByText("1 लाइन इम्पोर्ट करें");
});

test("an export is shared with the mark that Excel needs for Hindi", async () => {
  const district = await openWith();
  await district.addStudents(["सीमा"]);
  // The link hands a file over as bytes, where a phone's HTTP client gives text.
  link.interference = only("/reports/students", async (_call, deliver) => {
    const reply = await deliver();
    return { ...reply, body: reply.body.toString() };
  });
  await tap("Export GPS Khairabad");
  await waitFor(() =>
    expect(shareFile).toHaveBeenLastCalledWith(
      expect.stringMatching(/^students-/),
      expect.stringMatching(/^\ufeffID,Name,.*\r\n.*,सीमा,/),
      "text/csv",
    ),
  );
});

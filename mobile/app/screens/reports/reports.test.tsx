import { screen, waitFor } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import {
  choose,
  createDistrict,
  engine,
  goTo,
  openApp,
  pickDate,
  restartApp,
  server,
  setOnline,
  tap,
} from "@/test/app";
import { cachedFiles } from "@/test/cacheFolder";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
beforeEach(() => jest.mocked(shareAsync).mockClear());

const MARKUP = '<img src="x"> & Sons';

let district, batch, students;
beforeAll(async () => {
  district = await createDistrict(server.admin, ["Rampur", MARKUP, "Idle"]);
  const { coordinator, centers, day } = district;
  students = await district.addStudents(["Asha Verma", "Bela Rani", "Chetan Lal"]);
  await coordinator.edit("students", students[2], { gender: "m" });
  batch = await district.addBatch();
  const ended = await district.addBatch({ centerId: centers[1].id, endDate: day(-40) });
  await district.enrol(batch, students);
  await district.enrol(ended, [students[0]], { completion: "completed" });
  await coordinator.saveAll(
    "attendance",
    ["present", "present", "absent"].map((status, at) => ({
      batchId: batch.id,
      studentId: students[at].id,
      date: day(-1),
      status,
    })),
  );
  await coordinator.save("sessionLogs", {
    batchId: batch.id,
    date: day(-50),
    minutes: 45,
    activities: [],
    notes: "Opened the laptops",
  });
});

/** Taps a button, and gives the file that it hands to the share sheet. */
async function shared(button) {
  await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  jest.mocked(shareAsync).mockClear();
  return { name: uri.split("/").at(-1), mimeType, text: String(cachedFiles.get(uri)) };
}

const rowsOf = (html) =>
  html.match(/<tr class.*?<\/tr>/gs).map((row) => row.replace(/<.*?>/gs, " ").replace(/\s+/g, " ").trim());

test("the funder's page counts a child once, keeps names as text and names no person", async () => {
  await openApp(district.coordinator, "FunderReport");
  await screen.findByText("3 children");
  const { name, mimeType, text } = await shared("Make the PDF");
  expect([name, mimeType]).toEqual([`report-${district.day()}-en.pdf`, "application/pdf"]);
  expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  expect(rowsOf(text)).toEqual([
    "Sitapur 3 2 1 4 66.7% 25.0% 100.0%",
    "&#60;img src=&#34;x&#34;&#62; &#38; Sons 1 1 0 1 — 100.0% 100.0%",
    "Rampur 3 2 1 3 66.7% 0.0% —",
    "Total 3 2 1 4 66.7% 25.0% 100.0%",
  ]);
  expect(text).not.toMatch(/Asha|Bela|Chetan|Test tutor/);
});

test("it follows the period, is made in the other language, and works offline from saved figures", async () => {
  await openApp(district.coordinator, "FunderReport");
  await choose("Period", "Last 30 days");
  await screen.findByText("1 center · 1 district");
  await setOnline(false);
  await restartApp();
  await goTo("FunderReport");
  await tap("हिन्दी", "radio");
  const { text } = await shared("Make the PDF");
  expect(rowsOf(text).at(-1)).toBe("कुल 3 2 1 3 66.7% 0.0% —");
  expect(text).toContain("आँकड़े रोज़ बदलते हैं");
  await choose("Period", "Last week");
  await screen.findByText("Not loaded on this phone");
  expect(screen.queryByText("Make the PDF")).toBeNull();
});

test("with nothing in reach there is nothing to print", async () => {
  await openApp((await createDistrict(server.admin)).coordinator, "FunderReport");
  await screen.findByText("Nothing to report for this period");
  expect(screen.queryByText("Make the PDF")).toBeNull();
});

test("the register warns of names, shows old logs, and holds this phone's unsent marks", async () => {
  const { tutor, day } = district;
  await openApp(tutor, "Register", { batchId: batch.id });
  await screen.findByText(/^The register holds children's names/);
  await screen.findByText("Opened the laptops");

  await pickDate("From", day(-800));
  await tap("Share the register (CSV)");
  await screen.findByText("Choose two years or less.");

  await pickDate("From", day(-1));
  await screen.findByText("No session was logged on these days.");
  await setOnline(false);
  await engine().save([
    {
      table: "attendance",
      row: { batchId: batch.id, studentId: students[0].id, date: day(), status: "excused" },
    },
  ]);
  await tap("Share the register (CSV)");
  await screen.findByText(/^No connection/);

  await setOnline(true);
  const { name, text } = await shared("Share the register (CSV)");
  expect(name).toBe(`register-${day(-1)}-to-${day()}.csv`);
  expect(text).toMatch(/^\ufeffName,ID,.*\r\nAsha Verma,[\w-]+,P,E,1,0,1,100,/);
});

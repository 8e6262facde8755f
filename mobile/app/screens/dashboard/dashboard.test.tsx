import { DAY_MS } from "@field/core";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { formatIn } from "@/locales/format";
import { cachedFiles } from "@/test/cacheFolder";
import {
  choose,
  createRunningBatch,
  engine,
  goTo,
  openApp,
  pickDate,
  restartApp,
  server,
  setOnline,
  tap,
} from "@/test/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

let district;
beforeAll(async () => {
  district = await createRunningBatch(server.admin, 2);
  const { coordinator, markOf, students, day, level } = district;
  await server.admin.saveAll("schools", [
    { name: "GPS Far", district: "Hardoi", state: "UP", udiseCode: "09250100102" },
    { name: "GPS Closed", district: "Hardoi", state: "UP", archived: true },
    { name: "GPS Far", district: "Hardoi", state: "UP", udiseCode: "09250100101" },
  ]);
  const year = { name: "This year", startDate: day(-100), endDate: day(100) };
  await server.admin.saveAll("cohorts", [
    { ...year, programId: district.programId },
    { ...year, programId: district.literacyProgramId },
  ]);
  const [pupil] = await district.addStudents(1);
  const group = await district.addGroup();
  await district.addToGroup(group, [pupil]);
  await coordinator.saveAll("attendance", [
    markOf(students[0]),
    markOf(students[1], { status: "excused" }),
    markOf(students[1], { status: "absent", date: day(-40) }),
    { groupId: group.id, studentId: pupil.id, date: day(), status: "present" },
  ]);
  const taken = { studentId: pupil.id, subject: "literacy" };
  await coordinator.saveAll("assessments", [
    { ...taken, type: "baseline", levelId: level(1).id, assessedAt: day(-9) },
    { ...taken, type: "level", levelId: level(2).id, assessedAt: day() },
  ]);
});

const shows = async (...labels) => {
  for (const label of labels) await screen.findByLabelText(label);
};

test("each of the three filters changes the figures", async () => {
  await openApp(await server.admin.invite("director"), "Dashboard");
  await shows("Schools: 4", "Cohorts: 2", "Students: 3", "Active tutors: 2", "Attendance: 66.7%");
  await screen.findByText("Cohorts in Skills program: This year");
  await screen.findByText(/^Cohorts in Literacy.*: This year$/);
  await screen.findByText("Present 2 of 3 times");
  await screen.findByText("1 excused, not counted");
  await screen.findByText("1 student moved up a level");
  await shows(/^Attendance by week: .* 0%, .*no figure.* 100%$/);

  await choose("Program", "Skills program");
  await shows("Students: 2", "Attendance: 50%");
  expect(screen.queryByText("Progression")).toBeNull();

  await tap("Last 30 days", "radio");
  await shows("Attendance: 100%");

  await tap(/^School:/);
  await screen.findByRole("radio", { name: "GPS Khairabad" });
  await screen.findByRole("radio", { name: "GPS Far · 09250100101" });
  await screen.findByRole("radio", { name: "GPS Far · 09250100102" });
  await tap("GPS Closed · Archived", "radio");
  await shows("Students: 0", "Attendance: no figure");
});

test("a coordinator starts unfiltered, is told of their reach, and is offered only their schools", async () => {
  await openApp(district.coordinator, "Dashboard");
  await shows("Schools: 1", "Students: 3");
  await screen.findByText("Only your own schools and centers are counted.");
  await tap("School: All schools");
  await screen.findByRole("radio", { name: "GPS Khairabad" });
  expect(screen.queryByText(/GPS Far/)).toBeNull();
});

test("offline after a restart the cached figures show with their time, and never under another filter", async () => {
  await openApp(district.coordinator, "Dashboard");
  await shows("Students: 3");
  await setOnline(false);
  await restartApp();
  await goTo("Dashboard");
  await shows("Students: 3");
  await screen.findByText(/^Last updated /);
  await screen.findByText(/figures saved on this phone. No connection/);

  await choose("Program", "Skills program");
  await screen.findByText("Not loaded on this phone");
  expect(screen.queryByLabelText(/^Students/)).toBeNull();
});

test("children per level are shown by subject, and shared by school", async () => {
  await openApp(district.coordinator, "Dashboard");
  await shows(/^At baseline: Beginner 1, Letter 0, .* Now: Beginner 0, Letter 1, /);
  await tap("Numeracy", "radio");
  await screen.findByText("Nobody was assessed in this subject in this period.");
  await tap("Share by school (CSV)");
  const file = `file:///cache/Shared/levels-by-school-${district.day()}.csv`;
  await waitFor(() =>
    expect(String(cachedFiles.get(file))).toMatch(/^\ufeffDistrict,.*Literacy,2,Letter,0,1/s),
  );
});

test("a short period is drawn by day, and children are counted in whole numbers", async () => {
  await openApp(district.coordinator, "Dashboard");
  const chart = await screen.findByLabelText(/^Students who moved up, by week/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 280 } } });
  const axis = await within(chart).findAllByText(/\d/);
  expect(axis.map(({ children }) => children.join("")).sort()).toEqual(["0", "1", "2", "3", "4"]);

  await tap("Custom", "radio");
  await pickDate("From", district.day(-6));
  await tap("Show these dates");
  await shows(/^Attendance by day: ([^,]+, ){6}[^,]+ 100%$/);
});

test("offline after midnight, a moving period shows its last figures under their own dates", async () => {
  await openApp(district.coordinator, "Dashboard");
  await tap("Last 30 days", "radio");
  await shows("Attendance: 100%");
  const dates = formatIn("en").range({ from: district.day(-29), to: district.day() });
  const tomorrow = district.day(1);
  await setOnline(false);
  const now = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + DAY_MS);
  try {
    await restartApp();
    await goTo("Dashboard");
    await tap("Last 30 days", "radio");
    await shows("Attendance: 100%");
    await screen.findByText(dates);
    expect(engine().today()).toBe(tomorrow);
  } finally {
    clock.mockRestore();
  }
});

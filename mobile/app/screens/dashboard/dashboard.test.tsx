import { screen } from "@testing-library/react-native";
import { choose, createRunningBatch, goTo, openApp, restartApp, server, setOnline, tap } from "@/test/app";

let district;
beforeAll(async () => {
  district = await createRunningBatch(server.admin, 2);
  const { coordinator, markOf, students, day, level } = district;
  await server.admin.saveAll("schools", [
    { name: "GPS Far", district: "Hardoi", state: "UP" },
    { name: "GPS Closed", district: "Hardoi", state: "UP", archived: true },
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
  await shows("Schools: 3", "Cohorts: 0", "Students: 3", "Active tutors: 2", "Attendance: 66.7%");
  await screen.findByText("2 present of 3");
  await screen.findByText("1 excused, not counted");
  await screen.findByText("1 student moved up a level");
  await shows(/^Attendance by week: .* 0%, .*no figure.* 100%$/);

  await choose("Program", "Skills program");
  await shows("Students: 2", "Attendance: 50%");
  expect(screen.queryByText("Progression")).toBeNull();

  await tap("Last 30 days", "radio");
  await shows("Attendance: 100%");

  await tap(/^School:/);
  await screen.findByRole("radio", { name: "GPS Khairabad, Sitapur" });
  expect(screen.queryByText(/GPS Closed/)).toBeNull();
  await tap("GPS Far, Hardoi", "radio");
  await shows("Students: 0", "Attendance: no figure");
});

test("a coordinator starts unfiltered, is told of their reach, and is offered only their schools", async () => {
  await openApp(district.coordinator, "Dashboard");
  await shows("Schools: 1", "Students: 3");
  await screen.findByText("Only your own schools and centers are counted.");
  await tap("School: All schools");
  await screen.findByRole("radio", { name: "GPS Khairabad, Sitapur" });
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

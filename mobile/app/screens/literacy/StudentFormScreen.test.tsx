import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/params";
import { signOut } from "@/stores/session";
import {
  createDistrict,
  engine,
  goTo,
  openApp,
  pickDate,
  recreateActivity,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";
import { recoverPhoto, takePhoto } from "@/utils/camera";

jest.mock("@/utils/camera", () => ({ takePhoto: jest.fn(), recoverPhoto: jest.fn() }));

const JPEG = Uint8Array.from({ length: 2000 }, (_, at) => [0xff, 0xd8, 0xff][at] ?? 0);
let district;

beforeEach(async () => {
  district = await createDistrict(server.admin);
  jest.mocked(takePhoto).mockReset().mockResolvedValue(JPEG);
  jest.mocked(recoverPhoto).mockReset().mockResolvedValue(null);
});

async function fill({ name = "Asha Verma", dob = district.day(-4000) } = {}) {
  await type("Name", name);
  await tap("Girl", "radio");
  await pickDate("Date of birth", dob);
  await type("Grade", "५");
  await type("Guardian's name", "Kamla Verma");
  await tap("Consent confirmed", "checkbox");
}

async function saveAndSync() {
  await tap("Save");
  await screen.findByRole("heading", { name: "Baseline" });
  await syncNow();
  return district.coordinator.synced("students");
}

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function reopenAs(staff) {
  screen.unmount();
  await openApp(staff);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

test("with the camera denied, the form says so and registers without a photo", async () => {
  jest.mocked(takePhoto).mockResolvedValue("denied");
  await openApp(district.teacher, "StudentForm");
  await fill();
  await type("Guardian's phone (optional)", "+91 ००००० 12345");
  await tap("Take photo");
  await screen.findByText("Photo skipped; you can add it later");
  expect(await saveAndSync()).toMatchObject([
    { name: "Asha Verma", grade: 5, guardianPhone: "0000012345", photoPath: null },
  ]);
});

test("the form and its photo come back after Android kills the app behind the camera, and once more", async () => {
  await openApp(district.teacher, "StudentForm");
  await fill();
  jest.mocked(takePhoto).mockReturnValue(new Promise(() => {}));
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Take photo" })));
  jest.mocked(recoverPhoto).mockResolvedValueOnce(JPEG);
  for (const interrupt of [restartApp, recreateActivity]) {
    await interrupt();
    await screen.findByDisplayValue("Asha Verma");
    await screen.findByRole("button", { name: "Retake photo" });
  }
  expect(recoverPhoto).toHaveBeenCalledTimes(1);
  const [student] = await saveAndSync();
  expect(student).toMatchObject({
    gender: "f",
    dob: district.day(-4000),
    grade: 5,
    guardianName: "Kamla Verma",
  });
  expect(await district.coordinator.call("GET", student.photoPath)).toHaveLength(2000);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("draft"))).toEqual([]);
});

test.each([
  ["signing out", () => act(() => signOut())],
  ["a disabled account", () => act(() => signOut("disabled"))],
  ["leaving the form", () => tap("Back").then(() => tap("Leave"))],
  ["the child's deletion", (student) => district.deleteStudent(student).then(syncNow)],
])("%s wipes the draft", async (_, leave) => {
  const [student] = await district.addStudents(1);
  await openApp(district.teacher, "StudentForm", { studentId: student.id });
  await type("Guardian's name", "Sunita");
  expect(await stored()).toContain("Sunita");
  await leave(student);
  await waitFor(async () => expect(await stored()).not.toContain("Sunita"));
});

test("after a session ends, a draft waits for its own user, and lies over the row as it then stands", async () => {
  const { teacher, coordinator } = district;
  const [student] = await district.addStudents(1);
  await openApp(teacher, "StudentForm", { studentId: student.id });
  await type("Grade", "7");
  await act(() => signOut("ended"));
  await coordinator.edit("students", student, { guardianName: "Sunita" });

  await reopenAs(coordinator);
  expect(navigationRef.getCurrentRoute().name).toBe("Home");
  await act(() => signOut());
  await reopenAs(teacher);
  await screen.findByDisplayValue("Sunita");
  await tap("Save");
  await screen.findByText("Saved on this phone");
  await syncNow();
  expect(await coordinator.synced("students")).toMatchObject([{ grade: 7, guardianName: "Sunita" }]);
});

test("a form that was open while a colleague dropped the child saves only what was touched", async () => {
  const { teacher, coordinator } = district;
  const [student] = await district.addStudents(1);
  await openApp(teacher, "StudentForm", { studentId: student.id });
  await type("Guardian's name", " Kamla Verma ");
  await coordinator.edit("students", student, { status: "dropped", guardianName: "Sunita" });
  await syncNow();
  await type("Grade", "6");
  await tap("Save");
  await screen.findByText("Saved on this phone");
  await syncNow();
  expect(await coordinator.synced("students")).toMatchObject([
    { grade: 6, status: "dropped", guardianName: "Sunita" },
  ]);
});

test("a photo can be removed offline", async () => {
  await openApp(district.teacher, "StudentForm");
  await fill();
  await tap("Take photo");
  const [student] = await saveAndSync();
  await setOnline(false);
  await goTo("StudentForm", { studentId: student.id });
  await tap("Remove photo");
  await tap("Save");
  await waitFor(() => expect(engine().status.pending).toBe(1));
  await setOnline(true);
  await syncNow();
  expect(student.photoPath).not.toBeNull();
  expect(await district.coordinator.synced("students")).toMatchObject([{ photoPath: null }]);
});

test("an age outside 3 to 18 is refused beside the field", async () => {
  await openApp(district.teacher, "StudentForm");
  await fill({ dob: district.day(-365 * 2) });
  await tap("Save");
  await screen.findByText("The age must be from 3 to 18.");
  expect(await engine().read("students")).toEqual([]);
});

test("a duplicate in another spelling is warned of offline, and can still be saved", async () => {
  await district.addStudents(["ज़ोया"]);
  await openApp(district.teacher, "StudentForm");
  await setOnline(false);
  await fill({ name: "जोया" });
  await tap("Save");
  await tap("Cancel");
  expect(engine().status.pending).toBe(0);
  await tap("Save");
  await tap("Save anyway");
  await screen.findByRole("heading", { name: "Baseline" });
  expect(await engine().read("students")).toHaveLength(2);
});

test("registering from a batch enrols in the same save, at any school and from the day given", async () => {
  const batch = await district.addBatch();
  // With nine or more, the picker has a search box.
  const names = ["Inter College", ...[..."ABCDEFGH"].map((letter) => `School ${letter}`)];
  const [school] = await server.admin.saveAll(
    "schools",
    names.map((name) => ({ name, district: "Hardoi", state: "UP" })),
  );
  await openApp(district.tutor, "Enrol", { batchId: batch.id });
  await setOnline(false);
  await pickDate("Enrolled on", district.day(-5));
  await tap("Register a new student");
  await fill();
  await tap(/^School:/);
  await type("Search", "Inter");
  await tap("Inter College", "radio");
  await tap("Save");
  await tap("Skip");
  expect(engine().pendingActions()).toMatchObject([
    { changes: [{ table: "students" }, { table: "enrolments" }] },
  ]);

  await setOnline(true);
  await syncNow();
  expect(await district.tutor.synced("students")).toMatchObject([{ schoolId: school.id }]);
  expect(district.tutor.rows("enrolments")).toMatchObject([
    { batchId: batch.id, completion: "enrolled", enrolledOn: district.day(-5) },
  ]);
});

test("a student can be marked as dropped, with no warning about themselves", async () => {
  const [student] = await district.addStudents(1);
  await openApp(district.teacher, "StudentForm", { studentId: student.id });
  await tap("Dropped", "radio");
  await tap("Save");
  await screen.findByText("Saved on this phone");
  await syncNow();
  expect(await district.coordinator.synced("students")).toMatchObject([
    { id: student.id, status: "dropped" },
  ]);
});

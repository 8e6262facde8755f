import { LIMITS } from "@field/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { signOut } from "@/stores/session";
import {
  choose,
  createDistrict,
  engine,
  openApp,
  pickDate,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";
import { deleteCameraFiles } from "@/utils/cameraFiles";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("@/utils/cameraFiles");

const SHOT: any = { canceled: false, assets: [{ uri: "file:///cache/ImagePicker/shot.jpg" }] };
const jpegOf = (bytes) => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(bytes - 3)]);
const resize = jest.fn();
let district;

beforeEach(async () => {
  district = await createDistrict(server.admin);
  jest.mocked(deleteCameraFiles).mockClear();
  jest.mocked(launchCameraAsync).mockReset().mockResolvedValue(SHOT);
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as any);
  // An upright picture that is over the limit at the best quality.
  const saveAsync = async ({ compress }) => ({
    base64: jpegOf(compress > 0.6 ? LIMITS.photoBytes + 1 : 2000).toString("base64"),
  });
  const image = { width: 3000, height: 4000, saveAsync, release() {} };
  const context: any = { resize, renderAsync: async () => image, release() {} };
  resize.mockReset().mockReturnValue(context);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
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

async function leaveCameraOpen() {
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Take photo" })));
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
}

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test("with the camera denied, the form says so and registers without a photo", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as any);
  await openApp(district.teacher, "StudentForm");
  await fill();
  await tap("Take photo");
  await screen.findByText("Photo skipped; you can add it later");
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await saveAndSync()).toMatchObject([{ name: "Asha Verma", grade: 5, photoPath: null }]);
});

test("storage denied on an old Android is told as a denied camera is", async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await openApp(district.teacher, "StudentForm");
  await tap("Take photo");
  await screen.findByText("Photo skipped; you can add it later");
});

test("the form and its photo come back after Android kills the app behind the camera", async () => {
  await openApp(district.teacher, "StudentForm");
  await fill();
  await leaveCameraOpen();
  jest.mocked(getPendingResultAsync).mockResolvedValue(SHOT);
  await restartApp();

  await screen.findByDisplayValue("Asha Verma");
  await screen.findByRole("button", { name: "Retake photo" });
  expect(resize).toHaveBeenCalledWith({ height: 800 });
  expect(deleteCameraFiles).toHaveBeenCalled();
  const [student] = await saveAndSync();
  expect(student).toMatchObject({
    gender: "f",
    dob: district.day(-4000),
    grade: 5,
    guardianName: "Kamla Verma",
  });
  expect(await district.coordinator.call("GET", student.photoPath)).toHaveLength(2000);
  expect(await stored()).not.toContain("Kamla");
});

test.each([
  ["signing out", () => act(() => signOut())],
  ["leaving the form", () => tap("Back").then(() => tap("Leave"))],
])("%s wipes the draft", async (_, leave) => {
  await openApp(district.teacher, "StudentForm");
  await fill();
  await leaveCameraOpen();
  expect(await stored()).toContain("Kamla");
  await leave();
  await waitFor(async () => expect(await stored()).not.toContain("Kamla"));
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

test("registering from a batch enrols in the same save, at any school", async () => {
  const batch = await district.addBatch();
  const school = await server.admin.save("schools", {
    name: "Inter College",
    district: "Hardoi",
    state: "UP",
  });
  await openApp(district.tutor, "StudentForm", { batchId: batch.id });
  await setOnline(false);
  await fill();
  await choose("School", "Inter College");
  await tap("Save");
  await tap("Skip");
  expect(engine().pendingActions()).toMatchObject([
    { changes: [{ table: "students" }, { table: "enrolments" }] },
  ]);

  await setOnline(true);
  await syncNow();
  expect(await district.tutor.synced("students")).toMatchObject([{ schoolId: school.id }]);
  expect(district.tutor.rows("enrolments")).toMatchObject([
    { batchId: batch.id, completion: "enrolled", enrolledOn: district.day() },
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

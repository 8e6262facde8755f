import { createDistrict, expect, test } from "./harness";
import { phoneStorage, placesWithPhoto, placesWithText, serverTables } from "./harness/traces";

const NAME = "Zubeida Qureshi";
const GUARDIAN = "Wajahat Siddiqui";
const photoOn = (phone) => phone.page.getByAltText("The student's photo");

async function openStudent(phone) {
  await phone.tab("Literacy");
  await phone.tap(new RegExp(`^${NAME}`));
}

/** A pupil with a group, a mark and a step up. Their tutor takes their photo, and later asks for deletion. */
async function photographPupil(server, phone) {
  const district = await createDistrict(server.admin);
  const { teacher, day, level } = district;
  const student = await teacher.save(
    "students",
    district.studentFields({ name: NAME, guardianName: GUARDIAN, dob: day(-3333) }),
  );
  const group = await district.addGroup();
  await district.addToGroup(group, [student, ...(await district.addStudents(["Ravi Kumar"]))]);
  await teacher.save("attendance", {
    groupId: group.id,
    studentId: student.id,
    date: day(),
    status: "present",
  });
  const taken = { studentId: student.id, subject: "literacy", notes: `${NAME} reads slowly` };
  await teacher.saveAll("assessments", [
    { ...taken, type: "baseline", levelId: level(1).id, assessedAt: day(-9) },
    { ...taken, type: "level", levelId: level(2).id, assessedAt: day() },
  ]);

  await phone.signIn(teacher);
  await openStudent(phone);
  await expect(phone.text(GUARDIAN)).toBeVisible();
  const buffer = await phone.page.screenshot();
  await phone.tap("Edit student");
  const [camera] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Take photo")]);
  await camera.setFiles({ name: "photo.png", mimeType: "image/png", buffer });
  await expect(phone.control("Retake photo")).toBeEnabled();
  await phone.tap("Save");
  await phone.tap("Request data deletion");
  await phone.field("Reason").fill(`${GUARDIAN} asked us to forget ${NAME}`);
  await phone.tap("Send request");
  await expect(phone.text(/is waiting for an admin/)).toBeVisible();
  await phone.sync();

  const { photoPath } = (await teacher.synced("students")).find(({ id }) => id === student.id);
  return { ...district, student, photoPath, jpeg: await teacher.call("GET", photoPath) };
}

/** Looks at the student, and then approves. */
async function approve(office, afterLooking = async () => {}) {
  await office.home();
  await office.tab("More");
  await office.tap(/^Deletion requests/);
  await office.tap("Open student");
  await expect(office.text(GUARDIAN)).toBeVisible();
  await expect(photoOn(office)).toBeVisible();
  await office.tap("Back");
  await afterLooking();
  await office.tap("Approve");
  await office.tap("Delete for good");
  await expect(office.text("No open requests")).toBeVisible();
}

test("Deletion request", async ({ server, phone, newPhone }) => {
  const { student, teacher, photoPath } = await photographPupil(server, phone);
  const office = await newPhone();
  async function expectDashboard() {
    await office.home();
    await office.tab("More");
    await office.tap(/^Dashboard/);
    const refreshed = office.page.waitForResponse(/\/dashboards/);
    await office.tap("Refresh");
    await refreshed;
    for (const count of ["Schools: 1", "Cohorts: 0", "Students: 2", "Active tutors: 2"])
      await expect(office.control(count, "group")).toBeVisible();
    await expect(office.text("Present 1 of 1 times")).toBeVisible();
    await expect(office.text("1 student moved up a level")).toBeVisible();
  }
  await office.signIn(server.admin);
  await expectDashboard();
  await office.expectAccessible();
  const figures = await server.admin.get("/dashboards");

  await approve(office, () => office.expectAccessible());

  await office.tap("Decided", "radio");
  await office.tap("Open student");
  await expect(office.control("Deleted student", "heading")).toBeVisible();
  await expect(office.text(/Zubeida|Wajahat|\(age \d+\)/)).toHaveCount(0);
  await expect(photoOn(office)).toHaveCount(0);
  expect(await teacher.synced("students")).toContainEqual(
    expect.objectContaining({
      id: student.id,
      status: "deleted",
      name: "",
      guardianName: "",
      dob: null,
      photoPath: null,
    }),
  );
  expect((await teacher.request("GET", photoPath)).status).toBe(404);
  await expectDashboard();
  expect(await server.admin.get("/dashboards")).toEqual(figures);
});

test("after a deletion, no server table and no synced phone holds the name or the photo", async ({
  server,
  phone,
  newPhone,
}) => {
  const { student, coordinator, jpeg } = await photographPupil(server, phone);
  const [colleague, office] = [await newPhone(), await newPhone()];
  await colleague.signIn(coordinator);
  await openStudent(colleague);
  await expect(photoOn(colleague)).toBeVisible();
  await office.signIn(server.admin);

  const texts = { name: "Zubeida", guardian: "Wajahat", dob: student.dob, classmate: "Ravi Kumar" };
  const foundIn = (stored) => [
    ...Object.keys(texts).filter((what) => placesWithText(stored, texts[what]).length > 0),
    ...(placesWithPhoto(stored, jpeg).length > 0 ? ["photo"] : []),
  ];
  const search = async () => ({
    server: foundIn(await serverTables(server)),
    tutor: foundIn(await phoneStorage(phone)),
    coordinator: foundIn(await phoneStorage(colleague)),
    admin: foundIn(await phoneStorage(office)),
  });

  await approve(office, async () => {
    const all = ["name", "guardian", "dob", "classmate", "photo"];
    // Head office stores no students: the names are those in the request's reason.
    expect(await search()).toEqual({
      server: all,
      tutor: all,
      coordinator: all,
      admin: ["name", "guardian"],
    });
  });
  await phone.sync();
  await colleague.sync();

  const classmate = ["classmate"];
  expect(await search()).toEqual({ server: classmate, tutor: classmate, coordinator: classmate, admin: [] });
});

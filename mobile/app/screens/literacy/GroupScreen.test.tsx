import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { chooseLanguage } from "@/stores/language";
import {
  choose,
  createDistrict,
  goTo,
  openApp,
  pickDate,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";

let district;
beforeEach(async () => void (district = await createDistrict(server.admin)));

const assess = (student, order, fields = {}, assessor = district.coordinator) =>
  assessor.save("assessments", {
    studentId: student.id,
    subject: "literacy",
    type: "level",
    levelId: district.level(order).id,
    assessedAt: district.day(),
    ...fields,
  });

async function openMemberships() {
  await syncNow();
  return (await district.coordinator.synced("groupMembers")).filter(({ leftAt }) => !leftAt);
}

test("a coordinator forms a group with its staff, and fills it from Suggest", async () => {
  const volunteer = await server.admin.invite("volunteer", [{ schoolId: district.school.id }], "Rohit");
  const [fits, grouped, movedOn] = await district.addStudents(["Asha", "Mina", "Ravi", "Zoya"]);
  for (const student of [fits, grouped, movedOn]) await assess(student, 2, { assessedAt: district.day(-5) });
  await assess(movedOn, 3);
  await district.addToGroup(await district.addGroup(), [grouped]);

  await openApp(district.coordinator, "GroupForm");
  await type("Name", "Marigolds");
  await tap("Letter", "radio");
  await choose("Tutor", "Test teacher");
  await tap("Rohit", "checkbox");
  await tap("Save");
  await tap("Suggest");
  await screen.findByText("In other groups, and now at this level");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Select all" })[0]));
  await pickDate("Joined on", district.day(-3));
  await tap("Add 1 student");
  await screen.findByText("1 student added to Marigolds");
  await syncNow();
  expect(await volunteer.synced("students")).toMatchObject([{ name: "Asha" }]);
  expect(volunteer.rows("groupMembers")).toMatchObject([{ joinedAt: district.day(-3) }]);
  expect(volunteer.rows("groups")).toMatchObject([{ name: "Marigolds", tutorId: district.teacher.id }]);
});

test("a member is moved or removed, and archiving lets the rest go", async () => {
  const students = await district.addStudents(["Asha", "Mina", "Ravi"]);
  const [group, other] = [await district.addGroup(), await district.addGroup({ name: "Marigolds" })];
  await district.addToGroup(group, students);
  await openApp(district.coordinator, "Group", { groupId: group.id });

  await tap("Move or remove Asha");
  await tap("Marigolds · Beginner");
  await screen.findByText("1 student added to Marigolds");
  await tap("Move or remove Mina");
  await tap("Remove from group");
  await screen.findByText("Removed from the group");
  expect(await openMemberships()).toHaveLength(2);

  await tap("Edit group");
  await tap("Archived", "checkbox");
  await tap("Save");
  await tap("Archive");
  await screen.findByText("This group is archived. Its past attendance is kept.");
  expect(await openMemberships()).toMatchObject([{ groupId: other.id, studentId: students[0].id }]);
});

test("a tutor gets the report of their own group only", async () => {
  const [own, other] = [
    await district.addGroup(),
    await district.addGroup({ name: "Marigolds", tutorId: null }),
  ];
  await openApp(district.teacher, "Group", { groupId: other.id });
  await screen.findByRole("heading", { name: "Marigolds" });
  expect(screen.queryByRole("button", { name: /Progress report|Edit group|Add students/ })).toBeNull();
  await goTo("Group", { groupId: own.id });
  await tap("Progress report");
  await screen.findByText("0 of 0 progressed");
});

test("a director reads a report through a slice, with its regression flagged", async () => {
  const [student] = await district.addStudents(["Asha"]);
  const group = await district.addGroup();
  await district.addToGroup(group, [student]);
  await assess(student, 3, { type: "baseline", assessedAt: district.day(-5) });
  await assess(student, 2);
  await openApp(await server.admin.invite("director"), "GroupReport", { groupId: group.id });
  await screen.findByText("1 regressed");
  await tap(/^Asha/);
  await screen.findByText("Word → Letter");
  expect(screen.queryByRole("button", { name: /Edit|Record|^Literacy: / })).toBeNull();
});

test("a mistyped level is corrected from the report, and stops counting as progression", async () => {
  const [student] = await district.addStudents(1);
  await assess(student, 2, { type: "baseline", assessedAt: district.day(-9) });
  const mistyped = await assess(student, 4, { assessedAt: district.day(-2), score: 40 }, district.teacher);
  await openApp(district.teacher, "StudentReport", { studentId: student.id });
  await screen.findByText("Letter → Paragraph");
  await tap(/^Literacy: Paragraph/);
  await screen.findByRole("heading", { name: "Edit level assessment" });
  await tap("Letter", "radio");
  await screen.findByText(/Still at Letter/);
  await district.coordinator.save("assessments", { id: mistyped.id, notes: "Shy" });
  await tap("Save");
  await screen.findByText("Same level");
  expect(screen.queryByText("Letter → Paragraph")).toBeNull();

  await syncNow();
  const saved = await district.coordinator.synced("assessments");
  expect(saved).toHaveLength(2);
  expect(saved).toContainEqual({
    ...mistyped,
    levelId: district.level(2).id,
    notes: "Shy",
    assessorId: district.teacher.id,
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});

test("a baseline at an archived level opens for correction, in Hindi too", async () => {
  const [student] = await district.addStudents(1);
  const { programId } = district.level(1);
  const old = await server.admin.save("levels", {
    programId,
    subject: "literacy",
    order: 9,
    label_en: "Essay",
  });
  await assess(student, 1, { type: "baseline", levelId: old.id }, district.teacher);
  await server.admin.save("levels", { ...old, archived: true, updatedAt: undefined });
  await openApp(district.teacher, "StudentReport", { studentId: student.id });
  await tap(/^Literacy: Essay/);
  expect(await screen.findByRole("radio", { name: "Essay" })).toBeChecked();
  expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
  await act(async () => chooseLanguage("hi"));
  await screen.findByRole("heading", { name: "बेसलाइन सुधारें" });
});

test("changing the subject clears the level, so an assessment never holds the other subject's", async () => {
  const [student] = await district.addStudents(1);
  await openApp(district.teacher, "Assessment", { studentId: student.id, type: "baseline" });
  await tap("Letter", "radio");
  await tap("Numeracy", "radio");
  await tap("Save");
  await screen.findByText("This is required.");
  await tap("Division", "radio");
  await tap("Save");
  await waitFor(async () =>
    expect(await district.coordinator.synced("assessments")).toMatchObject([
      { levelId: district.level(5, "numeracy").id },
    ]),
  );
});

test("choosing another school drops the first school's tutor", async () => {
  const other = await server.admin.save("schools", { name: "GPS Dewa", district: "Barabanki", state: "UP" });
  const scopes = [{ schoolId: district.school.id }, { schoolId: other.id }];
  await openApp(await server.admin.invite("coordinator", scopes), "GroupForm", scopes[0]);
  await choose("Tutor", "Test teacher");
  await screen.findByRole("button", { name: "Tutor: Test teacher" });
  await choose("School", "GPS Dewa");
  await screen.findByRole("button", { name: "Tutor: No tutor" });
});

test("a tutor takes back their own assessment, and cannot open a colleague's", async () => {
  const [student] = await district.addStudents(1);
  await assess(student, 1, { type: "baseline", assessedAt: district.day(-9) });
  await assess(student, 3, {}, district.teacher);
  await openApp(district.teacher, "StudentReport", { studentId: student.id });
  await screen.findByText("Literacy: Beginner");
  expect(screen.queryByRole("button", { name: /^Literacy: Beginner/ })).toBeNull();
  await tap(/^Literacy: Word/);
  await tap("Remove assessment");
  await tap("Remove");
  await screen.findByText("Assessment removed");
  await syncNow();
  expect(await district.coordinator.synced("assessments")).toMatchObject([{ type: "baseline" }]);
});

test("a second baseline is saved as a level assessment, and its fall is flagged", async () => {
  const [student] = await district.addStudents(1);
  await assess(student, 3, { type: "baseline", assessedAt: district.day(-9) });
  await openApp(district.teacher, "Assessment", { studentId: student.id, type: "baseline" });
  await tap("Letter", "radio");
  await screen.findByText(/Regressed to Letter/);
  await tap("Save");
  await screen.findByText("Saved on this phone");
  await syncNow();
  const types = (await district.coordinator.synced("assessments")).map(({ type }) => type);
  expect(types.sort()).toEqual(["baseline", "level"]);
});

test("a half-assessed group is there again after a kill, and saves baselines beside level assessments", async () => {
  const [asha, mina, ravi] = await district.addStudents(["Asha", "Mina", "Ravi"]);
  const group = await district.addGroup();
  await district.addToGroup(group, [asha, mina, ravi]);
  await assess(asha, 1, { type: "baseline", assessedAt: district.day(-9) });
  const chooseLevel = async (child, name) => {
    const level = within(await screen.findByLabelText(child)).getByRole("radio", { name });
    await act(async () => fireEvent.press(level));
  };
  await openApp(district.teacher, "AssessGroup", { groupId: group.id });
  await setOnline(false);
  await chooseLevel("Asha", "Word");
  await chooseLevel("Ravi", "Story");
  await chooseLevel("Ravi", "Story");
  await restartApp();
  await screen.findByText("1 of 3 assessed");
  await chooseLevel("Mina", "Letter");
  await tap("Save");
  await screen.findByText("Saved on this phone");

  await setOnline(true);
  await syncNow();
  const saved = await district.coordinator.synced("assessments");
  expect(saved).toHaveLength(3);
  const today = (student) =>
    saved.find((row) => row.studentId === student.id && row.assessedAt === district.day());
  expect(today(asha)).toMatchObject({ type: "level", levelId: district.level(3).id });
  expect(today(mina)).toMatchObject({ type: "baseline", levelId: district.level(2).id });
});

test("a member's joining date is corrected", async () => {
  const group = await district.addGroup();
  await district.addToGroup(group, await district.addStudents(["Asha"]), { joinedAt: district.day() });
  await openApp(district.coordinator, "Group", { groupId: group.id });
  await tap("Move or remove Asha");
  await pickDate("Joined on", district.day(-6));
  await tap("Save");
  await screen.findByText("Saved on this phone");
  expect(await openMemberships()).toMatchObject([{ joinedAt: district.day(-6) }]);
});

test("a group whose tutor was disabled says so, and an edit of its name leaves a colleague's change", async () => {
  const group = await district.addGroup();
  await district.addGroup({ name: "Sun", tutorId: null });
  await server.admin.call("PATCH", `/admin/users/${district.teacher.id}`, { status: "disabled" });
  await openApp(district.coordinator, "Group", { groupId: group.id });
  await screen.findByText("No tutor");
  await tap("Edit group");
  await screen.findByText(/no longer teach at this school/);
  await type("Name", " sun");
  await screen.findByText(/already has a group of this name/);
  await district.coordinator.save("groups", { id: group.id, levelId: district.level(2).id });
  await tap("Save");
  await screen.findByText("Saved on this phone");
  await syncNow();
  const saved = (await district.coordinator.synced("groups")).find(({ id }) => id === group.id);
  expect(saved).toMatchObject({ name: "sun", levelId: district.level(2).id });
});

test("head office sees progress stay with the group that a child was moved from", async () => {
  const students = await district.addStudents(1);
  const [from, to] = [await district.addGroup(), await district.addGroup({ name: "Marigolds" })];
  await district.addToGroup(from, students, { leftAt: district.day() });
  await district.addToGroup(to, students, { joinedAt: district.day() });
  await assess(students[0], 1, { type: "baseline", assessedAt: district.day(-5) });
  await assess(students[0], 2);
  await openApp(await server.admin.invite("director"), "GroupReport", { groupId: to.id });
  await screen.findByText("0 of 1 progressed");
  await goTo("GroupReport", { groupId: from.id });
  await screen.findByText("1 of 1 progressed");
});

test.each(["coordinator", "admin"])(
  "two records of one child are merged by the %s, only with a connection",
  async (role) => {
    const [kept, other] = await district.addStudents([`Aarti ${role}`, `आरती ${role}`]);
    await assess(other, 3, { type: "baseline" });
    await openApp(district[role], "StudentReport", { studentId: kept.id });
    await tap("Merge with another record");
    await tap(`आरती ${role}`);
    await screen.findByText(`ID ${other.id.slice(0, 8)}`);
    await setOnline(false);
    await tap("Merge");
    await tap("Merge for good");
    await screen.findByText("No connection to the server.");

    await setOnline(true);
    await tap("Merge");
    await tap("Merge for good");
    await screen.findByText("Literacy: Word");
    expect(await district.coordinator.synced("students")).toMatchObject([{ id: kept.id }]);
  },
);

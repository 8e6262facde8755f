import { act, screen, waitFor } from "@testing-library/react-native";
import { chooseLanguage } from "@/stores/language";
import { choose, createDistrict, goTo, openApp, server, syncNow, tap, type } from "@/test/app";

let district;
beforeEach(async () => void (district = await createDistrict(server.admin)));

const assess = (student, order, fields = {}) =>
  district.coordinator.save("assessments", {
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
  await tap("Select all");
  await tap("Add 1 student");
  await screen.findByText("1 student added to Marigolds");
  await syncNow();
  expect(await volunteer.synced("students")).toMatchObject([{ name: "Asha" }]);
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
  const mistyped = await assess(student, 4, { assessedAt: district.day(-2), score: 40, notes: "Shy" });
  await openApp(district.teacher, "StudentReport", { studentId: student.id });
  await screen.findByText("Letter → Paragraph");
  await tap(/^Literacy: Paragraph/);
  await screen.findByRole("heading", { name: "Edit level assessment" });
  await tap("Letter", "radio");
  await screen.findByText(/Still at Letter/);
  await tap("Save");
  await screen.findByText("Same level");
  expect(screen.queryByText("Letter → Paragraph")).toBeNull();

  await syncNow();
  const saved = await district.coordinator.synced("assessments");
  expect(saved).toHaveLength(2);
  expect(saved).toContainEqual({
    ...mistyped,
    levelId: district.level(2).id,
    assessorId: district.coordinator.user.id,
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
  await assess(student, 1, { type: "baseline", levelId: old.id });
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
  await screen.findByRole("button", { name: "Tutor: None" });
});
